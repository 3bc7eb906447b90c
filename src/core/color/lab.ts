/**
 * sRGB, linear sRGB and CIELAB (D65) conversions for per-pixel loops, where culori is too slow under
 * Hermes. A function with a `target` parameter allocates nothing when the caller passes one.
 */

import { convertHexToRgb, convertRgbToHex } from './hex';

export interface Lab {
  l: number;
  a: number;
  b: number;
}

const WHITE_X = 0.3127 / 0.329;
const WHITE_Z = (1 - 0.3127 - 0.329) / 0.329;
const { cbrt } = Math;

/** Both ranges are 0 to 1. */
function convertSrgbToLinear(encoded: number): number {
  return encoded <= 0.04045 ? encoded / 12.92 : Math.pow((encoded + 0.055) / 1.055, 2.4);
}

/** Both ranges are 0 to 1. Does not clamp. */
export function convertLinearToSrgb(linear: number): number {
  return linear <= 0.0031308 ? linear * 12.92 : 1.055 * Math.pow(linear, 1 / 2.4) - 0.055;
}

/** The linear value of each sRGB byte. */
export const LINEAR_BY_BYTE: readonly number[] = Array.from({ length: 256 }, (_, byte) =>
  convertSrgbToLinear(byte / 255),
);

/** Encodes a linear value as the nearest sRGB byte, clamped to 0..255. */
export function convertLinearToByte(linear: number): number {
  return linear <= 0 ? 0 : linear >= 1 ? 255 : Math.round(255 * convertLinearToSrgb(linear));
}

/** Relative luminance (CIE Y) of linear sRGB channels. */
export function computeLuminance(red: number, green: number, blue: number): number {
  return 0.2126390058715102 * red + 0.715168678767756 * green + 0.0721923153607337 * blue;
}

export function createLab(): Lab {
  return { l: 0, a: 0, b: 0 };
}

function convertLinearToLab(red: number, green: number, blue: number, target?: Lab): Lab {
  const x = (0.4123907992659593 * red + 0.357584339383878 * green + 0.1804807884018343 * blue) / WHITE_X;
  const y = computeLuminance(red, green, blue);
  const z = (0.0193308187155918 * red + 0.119194779794626 * green + 0.9505321522496607 * blue) / WHITE_Z;
  const compressedX = x > 216 / 24389 ? cbrt(x) : x * (841 / 108) + 4 / 29;
  const compressedY = y > 216 / 24389 ? cbrt(y) : y * (841 / 108) + 4 / 29;
  const compressedZ = z > 216 / 24389 ? cbrt(z) : z * (841 / 108) + 4 / 29;
  const lab = target ?? createLab();
  lab.l = 116 * compressedY - 16;
  lab.a = 500 * (compressedX - compressedY);
  lab.b = 200 * (compressedY - compressedZ);
  return lab;
}

/** `red`, `green` and `blue` are sRGB bytes: integers from 0 to 255. */
export function convertRgbToLab(red: number, green: number, blue: number, target?: Lab): Lab {
  return convertLinearToLab(LINEAR_BY_BYTE[red], LINEAR_BY_BYTE[green], LINEAR_BY_BYTE[blue], target);
}

function expandLabComponent(compressed: number): number {
  return compressed > 6 / 29 ? compressed * compressed * compressed : (compressed - 4 / 29) * (108 / 841);
}

/** `hex` is `#RRGGBB`, in either case. */
export function convertHexToLab(hex: string, target?: Lab): Lab {
  const [red, green, blue] = convertHexToRgb(hex);
  return convertRgbToLab(red, green, blue, target);
}

/** Returns uppercase `#RRGGBB`, with each channel clamped to the sRGB gamut. */
export function convertLabToHex(lab: Readonly<Lab>): string {
  const compressedY = (lab.l + 16) / 116;
  const x = expandLabComponent(compressedY + lab.a / 500) * WHITE_X;
  const y = expandLabComponent(compressedY);
  const z = expandLabComponent(compressedY - lab.b / 200) * WHITE_Z;
  return convertRgbToHex([
    convertLinearToByte(3.2409699419045226 * x - 1.5373831775700939 * y - 0.4986107602930034 * z),
    convertLinearToByte(-0.9692436362808796 * x + 1.8759675015077204 * y + 0.0415550574071756 * z),
    convertLinearToByte(0.0556300796969936 * x - 0.2039769588889765 * y + 1.0569715142428784 * z),
  ]);
}
