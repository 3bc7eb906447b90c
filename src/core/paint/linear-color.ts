import { convertHexToRgb } from '../color/hex';
import { computeLuminance, LINEAR_BY_BYTE } from '../color/lab';
import { GOLDEN_RATIO } from '../golden-ratio';

/** Linear-light sRGB. It holds a pixel, an albedo or an illumination, so channels can exceed 1. */
export type LinearColor = readonly [red: number, green: number, blue: number];

/** Natural-logarithm opponent coordinates. Neutral shading changes only `level`. */
export interface LogColor {
  readonly level: number;
  /** Red against blue: the axis along which light sources differ. */
  readonly warmth: number;
  /** Magenta against green. */
  readonly magenta: number;
}

/** Added before a logarithm, so that sensor noise near black stays small. */
const LOG_OFFSET = 0.006;
/** Added to a pixel before it enters a ratio, so that pure black still takes paint. */
export const BLACK_LEVEL = 0.002;

export function createColor(getChannel: (channel: number) => number): LinearColor {
  return [getChannel(0), getChannel(1), getChannel(2)];
}

export function scaleColor(color: LinearColor, factor: number): LinearColor {
  return [color[0] * factor, color[1] * factor, color[2] * factor];
}

/** Divides a color of the photo by an albedo to give its illumination, or the reverse. */
export function dividePixel(pixel: LinearColor, divisor: LinearColor): LinearColor {
  return createColor((channel) => (pixel[channel] + BLACK_LEVEL) / divisor[channel]);
}

export function getLuminance(color: LinearColor): number {
  return computeLuminance(color[0], color[1], color[2]);
}

/** True for a color of the photo that is at the sensor's limit in every channel. */
export function isClipped(color: LinearColor): boolean {
  return Math.min(color[0], color[1], color[2]) > 0.95;
}

export function setLuminance(color: LinearColor, luminance: number): LinearColor {
  return scaleColor(color, luminance / getLuminance(color));
}

export function convertHexToLinear(hex: string): LinearColor {
  const bytes = convertHexToRgb(hex);
  return createColor((channel) => LINEAR_BY_BYTE[bytes[channel]]);
}

export function convertLinearToLog(color: LinearColor): LogColor {
  const red = Math.log(color[0] + LOG_OFFSET);
  const green = Math.log(color[1] + LOG_OFFSET);
  const blue = Math.log(color[2] + LOG_OFFSET);
  return { level: (red + green + blue) / 3, warmth: red - blue, magenta: (red + blue) / 2 - green };
}

/** The color of luminance 1 that has the given `LogColor` chromaticity. */
export function createTint(warmth: number, magenta: number): LinearColor {
  return setLuminance([Math.exp(warmth / 2), Math.exp(-magenta), Math.exp(-warmth / 2)], 1);
}

/** Sorting is slow in Hermes, so a quantile of more values is taken from a sample of this size. */
const MAX_SAMPLE_COUNT = 255;

/** `items` is not empty, and `fraction` ranges from 0 to 1. */
export function estimateQuantile<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
  fraction: number,
): number {
  const { length } = items;
  const values = new Float64Array(Math.min(length, MAX_SAMPLE_COUNT));
  for (let index = 0; index < values.length; index++) {
    values[index] = getValue(
      items[length > MAX_SAMPLE_COUNT ? Math.floor(index * GOLDEN_RATIO * length) % length : index],
    );
  }
  return values.sort()[Math.round(fraction * (values.length - 1))];
}

export function getMedianColor(colors: readonly LinearColor[]): LinearColor {
  return createColor((channel) => estimateQuantile(colors, (color) => color[channel], 0.5));
}

export function getWeightedMeanColor(
  colors: readonly LinearColor[],
  weights: readonly number[],
): LinearColor {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return createColor(
    (channel) => colors.reduce((sum, color, index) => sum + color[channel] * weights[index], 0) / totalWeight,
  );
}
