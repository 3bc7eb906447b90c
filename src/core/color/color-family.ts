import type { OklchColor } from './oklch';

/** In the order of a paint fan deck. */
export const COLOR_FAMILIES = [
  'white',
  'gray',
  'beige',
  'green',
  'blue',
  'yellow',
  'orange',
  'red',
  'pink',
  'purple',
  'brown',
  'black',
] as const;

export type ColorFamily = (typeof COLOR_FAMILIES)[number];

/** Classifies a color as paint catalogs group them, by OKLCH thresholds. */
export function classifyColorFamily({ lightness, chroma, hue }: OklchColor): ColorFamily {
  // A warm tint still reads as neutral at a chroma where a cool one reads as a color.
  const isWarm = hue >= 38 && hue < 105;
  if (lightness >= 0.9 && chroma < (isWarm ? 0.034 : 0.018)) return 'white';
  if (chroma < (isWarm || lightness < 0.8 ? 0.02 : 0.014)) return lightness < 0.41 ? 'black' : 'gray';
  if (hue >= 355 || hue < 38) {
    if (lightness >= 0.68) return 'pink';
    return chroma < 0.06 && hue >= 25 && hue < 38 ? 'brown' : 'red';
  }
  if (isWarm) {
    if (lightness < 0.64 && hue >= 93) return 'green';
    if (lightness < (chroma >= 0.095 && hue < 65 ? 0.56 : 0.66)) return 'brown';
    if (chroma < 0.06) return 'beige';
    return hue < 76 ? 'orange' : 'yellow';
  }
  if (hue < 112 && lightness >= 0.85 && chroma >= 0.06) return 'yellow';
  if (hue < 198) return 'green';
  if (hue < 280) return 'blue';
  return hue >= 335 && lightness >= 0.68 ? 'pink' : 'purple';
}
