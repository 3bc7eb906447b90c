import { clampValue } from '../clamp';

/** sRGB channels, 0 to 255. */
export type RgbChannels = readonly [red: number, green: number, blue: number];

export type HexParseResult =
  | { readonly isValid: true; readonly hex: string }
  /** `reason` is shown to the user. */
  | { readonly isValid: false; readonly reason: string };

/** Normalizes case, surrounding whitespace, a missing `#` and 3-digit shorthand to `#RRGGBB`. */
export function parseHexColor(text: string): HexParseResult {
  const digits = text.trim().replace(/^#/, '');
  if (digits === '') return { isValid: false, reason: 'Enter a hex color, such as #4A7C59.' };

  const invalidCharacter = /[^0-9a-fA-F]/u.exec(digits)?.[0];
  if (invalidCharacter !== undefined) {
    const description = /\s/.test(invalidCharacter) ? 'a space' : `“${invalidCharacter}”`;
    return { isValid: false, reason: `A hex color uses only 0–9 and A–F, not ${description}.` };
  }
  if (digits.length !== 3 && digits.length !== 6) {
    return { isValid: false, reason: `A hex color has 6 digits (or 3), not ${digits.length}.` };
  }
  const sixDigits = digits.length === 3 ? digits.replace(/./g, '$&$&') : digits;
  return { isValid: true, hex: `#${sixDigits.toUpperCase()}` };
}

/** `channelTexts` holds red, green and blue as decimal integers. */
export function parseRgbColor(channelTexts: readonly string[]): HexParseResult {
  const [red, green, blue] = channelTexts.map((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN));
  return channelTexts.length === 3 && Math.max(red, green, blue) <= 255
    ? { isValid: true, hex: convertRgbToHex([red, green, blue]) }
    : { isValid: false, reason: 'Red, green and blue must be whole numbers from 0 to 255.' };
}

/** `hex` must be `#RRGGBB`. */
export function convertHexToRgb(hex: string): RgbChannels {
  const packed = parseInt(hex.slice(1), 16);
  return [packed >> 16, (packed >> 8) & 0xff, packed & 0xff];
}

/** Rounds each channel and clamps it to 0 to 255. */
export function convertRgbToHex(channels: RgbChannels): string {
  const packed = channels.reduce(
    (accumulator, channel) => (accumulator << 8) | clampValue(Math.round(channel), 0, 255),
    0,
  );
  return `#${packed.toString(16).padStart(6, '0').toUpperCase()}`;
}
