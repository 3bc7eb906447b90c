import type { PainterBrief } from '../design/types';

export type UnitSystem = NonNullable<PainterBrief['unitSystem']>;

/** How the user reads and types quantities. */
export interface UnitFormat {
  readonly unitSystem: UnitSystem;
  readonly decimalSeparator: '.' | ',';
}

/** The fields that expo-localization reports for a locale. */
interface LocaleSettings {
  readonly measurementSystem: string | null;
  readonly regionCode: string | null;
  readonly decimalSeparator: string | null;
}

interface Unit {
  readonly symbol: string;
  /** The size of the unit in meters, square meters, liters or square meters per liter. */
  readonly metricValue: number;
}

export type Dimension = 'length' | 'area' | 'volume' | 'coverage';

export const INCHES_PER_FOOT = 12;
export const METERS_PER_INCH = 0.0254;
export const METERS_PER_FOOT = 0.3048;
export const LITERS_PER_GALLON = 3.785411784;

export const UNITS: Readonly<Record<UnitSystem, Readonly<Record<Dimension, Unit>>>> = {
  metric: {
    length: { symbol: 'm', metricValue: 1 },
    area: { symbol: 'm²', metricValue: 1 },
    volume: { symbol: 'L', metricValue: 1 },
    coverage: { symbol: 'm²/L', metricValue: 1 },
  },
  us: {
    length: { symbol: 'ft', metricValue: METERS_PER_FOOT },
    area: { symbol: 'sq ft', metricValue: METERS_PER_FOOT ** 2 },
    volume: { symbol: 'gal', metricValue: LITERS_PER_GALLON },
    coverage: { symbol: 'sq ft/gal', metricValue: METERS_PER_FOOT ** 2 / LITERS_PER_GALLON },
  },
};

/** The United Kingdom sells paint in liters, so its measurement system counts as metric. */
export function resolveUnitFormat(chosenSystem: UnitSystem | null, locale: LocaleSettings): UnitFormat {
  const isUsLocale = locale.measurementSystem
    ? locale.measurementSystem === 'us'
    : locale.regionCode === 'US';
  return {
    unitSystem: chosenSystem ?? (isUsLocale ? 'us' : 'metric'),
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
  };
}

/** Writes no trailing zeros, and no grouping that another locale could read as a decimal separator. */
export function formatDecimal(value: number, fractionDigitCount: number, format: UnitFormat): string {
  return String(Number(value.toFixed(fractionDigitCount))).replace('.', format.decimalSeparator);
}

/** Converts `metricValue` to the user's unit and writes it without the unit. */
export function formatAmount(metricValue: number, dimension: Dimension, format: UnitFormat): string {
  const value = metricValue / UNITS[format.unitSystem][dimension].metricValue;
  const integerDigitCount = String(Math.floor(value)).length;
  return formatDecimal(value, Math.max(0, 3 - integerDigitCount), format);
}

export function formatQuantity(metricValue: number, dimension: Dimension, format: UnitFormat): string {
  return `${formatAmount(metricValue, dimension, format)} ${UNITS[format.unitSystem][dimension].symbol}`;
}

/** Writes the text of a length field: meters without a unit, or feet and inches. */
export function formatLength(meters: number, format: UnitFormat): string {
  if (format.unitSystem === 'metric') return formatDecimal(meters, 3, format);
  const totalInches = Number((meters / METERS_PER_INCH).toFixed(2));
  const feet = Math.floor(totalInches / INCHES_PER_FOOT);
  const inches = formatDecimal(totalInches - feet * INCHES_PER_FOOT, 2, format);
  return [feet > 0 && `${feet}'`, inches !== '0' && `${inches}"`].filter(Boolean).join(' ');
}
