import { clampValue } from '../clamp';
import { convertHexToOklch, convertOklchToHex } from './oklch';

// All lightness and chroma values are in OKLCH.
const MAX_PAINT_LIGHTNESS = 0.965;
const MIN_PAINT_LIGHTNESS = 0.28;
const STEP_COUNT = 6;
/** Below this chroma a color is perceived as neutral, and its hue is unreliable. */
const NEUTRAL_CHROMA = 0.025;

/** Seven colors of one hue from light to dark, as on a paint strip. `hex` is one of them. */
export function listLightnessSteps(hex: string): string[] {
  const color = convertHexToOklch(hex);
  const position = (MAX_PAINT_LIGHTNESS - color.lightness) / (MAX_PAINT_LIGHTNESS - MIN_PAINT_LIGHTNESS);
  // An off-white keeps one lighter step and a near-black one darker step while there is room for it.
  const [minCount, maxCount] = [position > 0.03 ? 1 : 0, position < 0.97 ? STEP_COUNT - 1 : STEP_COUNT];
  const lighterCount = clampValue(Math.round(position * STEP_COUNT), minCount, maxCount);

  // Pale paints are compared in finer steps, and turn muddy unless they gain chroma as they darken.
  const [maxStepSize, darkChromaRatio] = color.lightness > 0.84 ? [0.045, 2] : [0.075, 0.75];

  function listSteps(count: number, endLightness: number, endChromaRatio: number): string[] {
    const stepFraction = Math.min(1 / count, maxStepSize / Math.abs(endLightness - color.lightness));
    return Array.from({ length: count }, (_, index) => {
      const fraction = (index + 1) * stepFraction;
      return convertOklchToHex({
        lightness: color.lightness + (endLightness - color.lightness) * fraction,
        chroma: color.chroma * (1 + (endChromaRatio - 1) * fraction),
        hue: color.hue,
      });
    });
  }

  return [
    ...listSteps(lighterCount, MAX_PAINT_LIGHTNESS, 0.25).reverse(),
    hex,
    ...listSteps(STEP_COUNT - lighterCount, MIN_PAINT_LIGHTNESS, darkChromaRatio),
  ];
}

/** The accents that decorators use. Rotating a hue by a fixed angle would also give lime and magenta. */
const ACCENT_TONES = [
  { hue: 18, chroma: 0.058, deepLightness: 0.48, paleLightness: 0.8 }, // rose
  { hue: 44, chroma: 0.092, deepLightness: 0.58, paleLightness: 0.7 }, // terracotta
  { hue: 82, chroma: 0.095, deepLightness: 0.69, paleLightness: 0.79 }, // ochre
  { hue: 118, chroma: 0.052, deepLightness: 0.52, paleLightness: 0.78 }, // olive
  { hue: 160, chroma: 0.04, deepLightness: 0.43, paleLightness: 0.76 }, // forest
  { hue: 210, chroma: 0.045, deepLightness: 0.5, paleLightness: 0.8 }, // teal
  { hue: 255, chroma: 0.048, deepLightness: 0.39, paleLightness: 0.74 }, // navy
];

function computeHueDistance(firstHue: number, secondHue: number): number {
  return Math.abs(((firstHue - secondHue + 540) % 360) - 180);
}

/** Five muted colors for a feature wall or a door, from the most contrasting hue: deep beside a light wall, else pale. */
export function suggestAccentColors(hex: string): string[] {
  const color = convertHexToOklch(hex);
  return [...ACCENT_TONES]
    .sort(
      (first, second) => computeHueDistance(second.hue, color.hue) - computeHueDistance(first.hue, color.hue),
    )
    .slice(0, 5)
    .map(({ hue, chroma, deepLightness, paleLightness }) =>
      convertOklchToHex({
        lightness: color.lightness > 0.6 ? deepLightness : paleLightness,
        // A grayer wall gets grayer accents.
        chroma: chroma * clampValue(0.75 + 4 * color.chroma, 0.75, 1.05),
        hue,
      }),
    );
}

/** Colors for woodwork and ceilings that share the wall's undertone: a white, an off-white and a near-black. */
export function suggestTrimColors(hex: string): string[] {
  const { chroma, hue } = convertHexToOklch(hex);
  return [
    { lightness: 0.975, maxChroma: 0.006 },
    { lightness: 0.91, maxChroma: 0.014 },
    { lightness: 0.33, maxChroma: 0.016 },
  ].map(({ lightness, maxChroma }) =>
    convertOklchToHex({ lightness, chroma: Math.min(chroma, maxChroma), hue }),
  );
}

/** Up to seven wall colors: a pale and a deep tone of the three most colorful hues of `photoShades`, and a contrast. */
export function suggestColorsFromPhoto(photoShades: readonly string[]): string[] {
  const shades = photoShades.map(convertHexToOklch).sort((first, second) => second.chroma - first.chroma);
  const distinctShades = shades.filter(
    ({ hue }, index) => !shades.slice(0, index).some((other) => computeHueDistance(other.hue, hue) < 25),
  );
  const suggestions = distinctShades.slice(0, 3).flatMap(({ chroma, hue }) => [
    { lightness: 0.86, chroma: Math.min(chroma, 0.028), hue },
    { lightness: 0.54, chroma: Math.min(chroma, 0.062), hue },
  ]);
  if (shades[0]?.chroma >= NEUTRAL_CHROMA)
    suggestions.push({ lightness: 0.74, chroma: 0.036, hue: shades[0].hue + 180 });
  return [...new Set(suggestions.map(convertOklchToHex))];
}
