import { clampChroma, modeOklch, modeRgb, useMode as registerMode } from 'culori/fn';

import { convertHexToRgb, convertRgbToHex } from './hex';

/** OKLCH keeps the perceived hue constant when lightness or chroma changes, which CIELCh does not for blues. */
export interface OklchColor {
  /** 0 to 1. */
  readonly lightness: number;
  /** 0 to about 0.32 in sRGB. */
  readonly chroma: number;
  /** Degrees; 0 for a pure gray. */
  readonly hue: number;
}

const convertToRgb = registerMode(modeRgb);
const convertToOklch = registerMode(modeOklch);

export function convertHexToOklch(hex: string): OklchColor {
  const [red, green, blue] = convertHexToRgb(hex);
  const { l, c, h = 0 } = convertToOklch({ mode: 'rgb', r: red / 255, g: green / 255, b: blue / 255 });
  return { lightness: l, chroma: c, hue: h };
}

/** Reduces chroma until the color is inside the sRGB gamut. */
export function convertOklchToHex({ lightness, chroma, hue }: OklchColor): string {
  const { r, g, b } = convertToRgb(clampChroma({ mode: 'oklch', l: lightness, c: chroma, h: hue }, 'oklch'));
  return convertRgbToHex([r * 255, g * 255, b * 255]);
}
