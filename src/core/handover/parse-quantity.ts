import { UserFacingError } from '../user-facing-error';
import {
  type Dimension,
  formatDecimal,
  INCHES_PER_FOOT,
  METERS_PER_FOOT,
  METERS_PER_INCH,
  type UnitFormat,
  UNITS,
  type UnitSystem,
} from './units';

/** Typed text is ambiguous, out of range or not a quantity. The message stands beside its field. */
export class QuantityInputError extends UserFacingError {}

type InputDimension = Exclude<Dimension, 'volume'>;
type InputRange = readonly [minimum: number, maximum: number];

const MAX_OPENING_COUNT = 50;

/** In the units of each system, so that messages state round limits. Each US range contains the metric one. */
const INPUT_RANGES: Readonly<Record<UnitSystem, Readonly<Record<InputDimension, InputRange>>>> = {
  metric: { length: [0.05, 60], area: [0.1, 30], coverage: [1, 30] },
  us: { length: [0.1, 200], area: [1, 330], coverage: [40, 1250] },
};

const DECIMAL = String.raw`(?:\d+[.,]?\d*|[.,]\d+)`;
const NUMBER = String.raw`(?:(?:\d+[ -])?\d+/\d+|${DECIMAL})`;
const NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
const METRIC_LENGTH_PATTERN = new RegExp(`^(${NUMBER}) ?(mm|cm|m)$`);
const METERS_AND_CENTIMETERS_PATTERN = /^(\d+) ?m ?(?:(\d\d)|(\d\d?) ?cm)$/;
const FEET_AND_INCHES_PATTERN = new RegExp(`^(${NUMBER}) ?'(?:(?: ?-|,)? ?(${NUMBER}) ?"?)?$`);
const INCHES_PATTERN = new RegExp(`^(${NUMBER}) ?"$`);
const METERS_BY_SYMBOL: Readonly<Record<string, number>> = { m: 1, cm: 0.01, mm: 0.001 };

/** Reduces what keyboards produce to ASCII: smart quotes, fractions, full-width and Arabic digits. */
function normalizeInput(text: string): string {
  return text
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .replace(/[¼-¾⅓-⅞]/g, ' $&')
    .normalize('NFKC')
    .replace(/\u2044/g, '/')
    .replace(/\u066B/g, '.')
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** `text` matches `NUMBER`. */
function parseNumber(text: string, { decimalSeparator }: UnitFormat): number {
  const fraction = /^(?:(\d+)[ -])?(\d+)\/(\d+)$/.exec(text);
  if (fraction) {
    const ratio = Number(fraction[2]) / Number(fraction[3]);
    if (!(ratio < 1)) throw new QuantityInputError('A fraction must be less than 1, such as 1/2.');
    return Number(fraction[1] ?? 0) + ratio;
  }
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text) && !text.includes(decimalSeparator)) {
    const readings = [decimalSeparator, ''].map((separator) => text.replace(/[.,]/, separator));
    throw new QuantityInputError(`Is that ${readings.join(' or ')}? Type the one you mean.`);
  }
  return Number(text.replace(',', '.'));
}

function assertInRange(metricValue: number, dimension: InputDimension, format: UnitFormat): void {
  const { symbol, metricValue: unitValue } = UNITS[format.unitSystem][dimension];
  const range = INPUT_RANGES[format.unitSystem][dimension];
  const value = Number((metricValue / unitValue).toFixed(6));
  if (value >= range[0] && value <= range[1]) return;
  const limits = range.map((limit) => formatDecimal(limit, 2, format));
  throw new QuantityInputError(`Enter ${limits.join(' to ')} ${symbol}.`);
}

function convertToMeters(text: string, format: UnitFormat): number {
  if (NUMBER_PATTERN.test(text))
    return parseNumber(text, format) * UNITS[format.unitSystem].length.metricValue;

  const metric = METRIC_LENGTH_PATTERN.exec(text);
  if (metric) return parseNumber(metric[1], format) * METERS_BY_SYMBOL[metric[2]];
  const compound = METERS_AND_CENTIMETERS_PATTERN.exec(text);
  if (compound) return Number(compound[1]) + Number(compound[2] ?? compound[3]) * METERS_BY_SYMBOL.cm;

  const inchesOnly = INCHES_PATTERN.exec(text);
  if (inchesOnly) return parseNumber(inchesOnly[1], format) * METERS_PER_INCH;
  const imperial = FEET_AND_INCHES_PATTERN.exec(text);
  if (!imperial) {
    throw new QuantityInputError(
      format.unitSystem === 'us'
        ? `Enter one length, such as 12'6" or ${formatDecimal(12.5, 1, format)}.`
        : `Enter one length, such as ${formatDecimal(3.5, 1, format)}.`,
    );
  }
  // Spanish handwriting uses the apostrophe as a decimal separator.
  if (format.unitSystem === 'metric' && /^\d+'\d+$/.test(text)) {
    throw new QuantityInputError(
      `Is that ${text.replace("'", format.decimalSeparator)} m or ${text}"? Type the one you mean.`,
    );
  }
  const inches = parseNumber(imperial[2] ?? '0', format);
  if (inches >= INCHES_PER_FOOT) throw new QuantityInputError('After feet, inches must be less than 12.');
  return parseNumber(imperial[1], format) * METERS_PER_FOOT + inches * METERS_PER_INCH;
}

/** Returns meters. A bare number is in meters or feet, and a typed unit of either system overrides that. */
export function parseLength(text: string, format: UnitFormat): number {
  const abbreviatedText = normalizeInput(text)
    .replace(/feet|foot|ft\.?/g, "'")
    .replace(/inches|inch|in\.?/g, '"')
    .replace(/met(?:er|re)s?/g, 'm');
  const meters = convertToMeters(abbreviatedText, format);
  assertInRange(meters, 'length', format);
  return meters;
}

/** Reads a number in the user's unit of `dimension` and returns its metric value. */
export function parseAmount(text: string, dimension: 'area' | 'coverage', format: UnitFormat): number {
  const unit = UNITS[format.unitSystem][dimension];
  const numberText = normalizeInput(text).replace(new RegExp(` ?${normalizeInput(unit.symbol)}$`), '');
  if (!NUMBER_PATTERN.test(numberText)) throw new QuantityInputError(`Enter one number, in ${unit.symbol}.`);
  const metricValue = parseNumber(numberText, format) * unit.metricValue;
  assertInRange(metricValue, dimension, format);
  return metricValue;
}

/** Reads a number of doors or windows. */
export function parseOpeningCount(text: string): number {
  const count = Number(/^\d+$/.exec(normalizeInput(text))?.[0]);
  if (count <= MAX_OPENING_COUNT) return count;
  throw new QuantityInputError(`Enter a whole number up to ${MAX_OPENING_COUNT}.`);
}
