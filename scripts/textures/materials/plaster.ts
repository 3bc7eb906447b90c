import { smoothstep } from '../math';
import { createNoise } from '../noise';
import { createStrokes, type StrokeOptions } from '../strokes';
import { type Material, parseColors } from '../texel';

interface PlasterOptions {
  /** From the darkest to the lightest patch. */
  readonly palette: readonly string[];
  readonly strokes: StrokeOptions;
  /** Height deviation between strokes. */
  readonly strokeRelief: number;
  /** Height deviation of the sand grain. */
  readonly sandRelief: number;
}

function definePlaster({ strokeRelief, sandRelief, ...options }: PlasterOptions): Material {
  return (tileSize) => {
    const palette = parseColors(...options.palette);
    const sampleStrokes = createStrokes(tileSize, options.strokes);
    const sampleClouds = createNoise(tileSize, 200, { persistence: 0.88 });
    const sampleSand = createNoise(tileSize, 5, { persistence: 1.2 });
    return (texel, x, y) => {
      const strokes = sampleStrokes(x, y);
      const clouds = sampleClouds(x, y);
      const sand = sampleSand(x, y) * (1.3 - smoothstep(strokes, -1, 1));
      texel.pickColor(palette, 0.5 + 0.115 * strokes + 0.06 * clouds + 0.035 * sand);
      texel.height = strokeRelief * strokes + sandRelief * sand;
    };
  };
}

/** A sand coat under a thin second coat, which the trowel has skipped over and flattened. */
export const STUCCO: Material = (tileSize) => {
  const [color] = parseColors('#e4dccd');
  const sampleStrokes = createStrokes(tileSize, {
    strokeCount: 1500,
    length: 130,
    width: 70,
    softness: 0.15,
    streakStrength: 0.25,
  });
  const samplePatches = createNoise(tileSize, 17, { aspectRatio: 1.4, persistence: 0.65 });
  const sampleSand = createNoise(tileSize, 4, { persistence: 0.8 });
  const sampleClouds = createNoise(tileSize, 160, { octaveCount: 4 });
  return (texel, x, y) => {
    const strokes = sampleStrokes(x, y);
    const topCoat = smoothstep(0.65 * strokes + 0.8 * samplePatches(x, y), -0.55, 0.1);
    const sand = sampleSand(x, y);
    texel.color.copy(color);
    texel.adjustBrightness(0.008 * sampleClouds(x, y) + 0.02 * topCoat + 0.012 * sand);
    texel.height = 0.85 * topCoat + 0.22 * strokes + (0.2 - 0.14 * topCoat) * sand;
  };
};

export const LIMEWASH = definePlaster({
  palette: ['#97a08d', '#adb4a2', '#c6cabb'],
  strokes: { strokeCount: 1700, length: 380, width: 150, softness: 0.7, streakStrength: 0.4 },
  strokeRelief: 0.05,
  sandRelief: 0.05,
});

export const VENETIAN_PLASTER = definePlaster({
  palette: ['#c2b7a7', '#d8cfc2', '#e8e2d8'],
  strokes: { strokeCount: 2600, length: 270, width: 150, softness: 0.06, streakStrength: 0.2 },
  strokeRelief: 0.07,
  sandRelief: 0.015,
});

export const CLAY_PLASTER = definePlaster({
  palette: ['#b58872', '#c39a83', '#d0ad97'],
  strokes: { strokeCount: 1100, length: 380, width: 180, softness: 0.12, streakStrength: 0.22 },
  strokeRelief: 0.4,
  sandRelief: 0.14,
});
