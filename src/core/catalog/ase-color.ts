import { convertLabToRgb } from 'culori/fn';

import { convertHexToRgb, convertRgbToHex, type HexParseResult, type RgbChannels } from '../color/hex';

/** The usual sRGB values of solid process inks on coated paper. Index bit 0 is cyan, bit 1 magenta, bit 2 yellow. */
const OVERPRINT_COLORS = [
  '#FFFFFF',
  '#00AEEF',
  '#EC008C',
  '#2E3192',
  '#FFF200',
  '#00A651',
  '#ED1C24',
  '#363639',
].map(convertHexToRgb);
const BLACK_INK_COLOR = convertHexToRgb('#231F20');

/** Neugebauer interpolation between the solid inks. The formula 1 − ink would turn every paint neon. */
function convertCmykToRgb([cyan, magenta, yellow, black]: number[]): RgbChannels {
  const mixChannel = (channelIndex: number): number => {
    const value = OVERPRINT_COLORS.reduce((sum, color, inkBits) => {
      const area =
        (inkBits & 1 ? cyan : 1 - cyan) *
        (inkBits & 2 ? magenta : 1 - magenta) *
        (inkBits & 4 ? yellow : 1 - yellow);
      return sum + area * color[channelIndex];
    }, 0);
    return value * (1 - black + (black * BLACK_INK_COLOR[channelIndex]) / 255);
  };
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** ASE stores Lab relative to D50, with L* divided by 100. */
function convertAseLabToRgb([lightness, a, b]: number[]): RgbChannels {
  const color = convertLabToRgb({ l: lightness * 100, a, b });
  return [color.r * 255, color.g * 255, color.b * 255];
}

type ComponentRange = readonly [minimum: number, maximum: number];

interface AseColorModel {
  readonly ranges: readonly ComponentRange[];
  readonly convertToRgb: (components: number[]) => RgbChannels;
}

/** 0 to 1, with a margin for the writer's rounding. */
const UNIT_RANGE: ComponentRange = [-0.005, 1.005];
const OPPONENT_RANGE: ComponentRange = [-128, 128];

const COLOR_MODEL_BY_TAG = new Map<string, AseColorModel>([
  [
    'RGB',
    {
      ranges: [UNIT_RANGE, UNIT_RANGE, UNIT_RANGE],
      convertToRgb: ([red, green, blue]) => [red * 255, green * 255, blue * 255],
    },
  ],
  ['LAB', { ranges: [UNIT_RANGE, OPPONENT_RANGE, OPPONENT_RANGE], convertToRgb: convertAseLabToRgb }],
  ['CMYK', { ranges: [UNIT_RANGE, UNIT_RANGE, UNIT_RANGE, UNIT_RANGE], convertToRgb: convertCmykToRgb }],
  ['GRAY', { ranges: [UNIT_RANGE], convertToRgb: ([level]) => [level * 255, level * 255, level * 255] }],
]);

/** `components` may have more values than the model uses. */
export function convertAseColor(modelTag: string, components: number[]): HexParseResult {
  const model = COLOR_MODEL_BY_TAG.get(modelTag.trim().toUpperCase());
  if (!model) return { isValid: false, reason: 'Not an RGB, Lab, CMYK or gray color.' };
  const isInRange = model.ranges.every(
    ([minimum, maximum], index) => components[index] >= minimum && components[index] <= maximum,
  );
  return isInRange
    ? { isValid: true, hex: convertRgbToHex(model.convertToRgb(components)) }
    : { isValid: false, reason: 'A color value is missing or out of range.' };
}
