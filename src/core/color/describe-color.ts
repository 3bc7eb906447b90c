import { classifyColorFamily } from './color-family';
import { convertHexToOklch, type OklchColor } from './oklch';
import type { PaintColor } from './types';

function describeUndertone({ chroma, hue }: OklchColor): string {
  if (chroma < 0.006) return '';
  return hue < 120 || hue >= 340 ? 'warm' : 'cool';
}

function describeLightness({ lightness }: OklchColor): string {
  if (lightness >= 0.8) return 'light';
  return lightness < 0.48 ? 'dark' : '';
}

function describeChroma({ chroma }: OklchColor): string {
  if (chroma >= 0.16) return 'bright';
  return chroma < 0.055 ? 'muted' : '';
}

function listAppearanceWords(color: OklchColor): string[] {
  const family = classifyColorFamily(color);
  switch (family) {
    case 'black':
      return [color.lightness < 0.25 ? 'black' : 'charcoal'];
    case 'white':
      return [describeUndertone(color), family];
    case 'gray':
      return [describeLightness(color), describeUndertone(color), family];
    case 'beige':
    case 'brown':
      return [describeLightness(color), family];
    default:
      return [describeChroma(color), color.chroma >= 0.16 ? '' : describeLightness(color), family];
  }
}

/** The paint's name, else its code, else its appearance in words, such as "Muted light green". */
export function describeColor(color: PaintColor): string {
  const label = color.name ?? color.code;
  if (label !== undefined) return label;
  const phrase = listAppearanceWords(convertHexToOklch(color.hex)).filter(Boolean).join(' ');
  return phrase[0].toUpperCase() + phrase.slice(1);
}

/** The fields that `describeColor` omits: brand, code and hex. */
export function listColorDetails({ hex, name, brand = '', code = '' }: PaintColor): string[] {
  return [brand, name === undefined ? '' : code, hex].filter(Boolean);
}

/** For example "Acme · A-12 · #4A7C59". */
export function formatColorDetails(color: PaintColor): string {
  return listColorDetails(color).join(' · ');
}
