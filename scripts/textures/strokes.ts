import {
  createSampler,
  getWrappedIndex,
  PIXEL_COUNT,
  RESOLUTION,
  type Sampler,
  standardizeField,
} from './field';
import { drawUniform, smoothstep } from './math';
import { createNoise } from './noise';

export interface StrokeOptions {
  readonly strokeCount: number;
  /** Typical size in millimeters. */
  readonly length: number;
  readonly width: number;
  /** Width of the fade on a stroke's crisp side as a fraction of the stroke: small for a trowel, large for a brush. */
  readonly softness: number;
  /** Strength of the streaks along a stroke. */
  readonly streakStrength: number;
}

/** Overlapping arcs of a trowel or brush, as a periodic field with mean 0 and deviation 1. */
export function createStrokes(tileSize: number, options: StrokeOptions): Sampler {
  const field = new Float32Array(PIXEL_COUNT);
  const pixelSize = tileSize / RESOLUTION;
  const sampleOutline = createNoise(tileSize, options.width / 2, { aspectRatio: 1.6, persistence: 0.76 });
  const sampleStreaks = createNoise(tileSize, 12, { aspectRatio: 14, persistence: 0.8 });
  for (let strokeIndex = 0; strokeIndex < options.strokeCount; strokeIndex++) {
    const centerColumn = Math.floor(drawUniform(0, RESOLUTION));
    const centerRow = Math.floor(drawUniform(0, RESOLUTION));
    const scale = drawUniform(0.5, 1.4);
    const halfLength = (options.length * scale) / 2;
    const halfWidth = (options.width * scale) / 2;
    const angle = drawUniform(0, 2 * Math.PI);
    const cosine = Math.cos(angle) * pixelSize;
    const sine = Math.sin(angle) * pixelSize;
    const curvature = drawUniform(-0.35, 0.35) / halfLength;
    const value = drawUniform(-1.3, 1.3);
    const noiseOffset = drawUniform(0, tileSize);
    const pixelRadius = Math.ceil((halfLength * 1.15) / pixelSize);
    for (let row = -pixelRadius; row <= pixelRadius; row++) {
      for (let column = -pixelRadius; column <= pixelRadius; column++) {
        const along = column * cosine + row * sine;
        const across = row * cosine - column * sine + curvature * along * along;
        const side = across / halfWidth;
        const pressure = 1 - (along * along) / (halfLength * halfLength);
        const interior = pressure - side * side;
        if (interior <= 0) continue;
        const outline =
          interior * (1 + 0.35 * sampleOutline(along + noiseOffset, across + 3 * noiseOffset)) - 0.3;
        const opacity =
          0.5 * pressure * smoothstep(outline, 0, options.softness + 2 * Math.max(0, 0.4 - side));
        const streak = options.streakStrength * sampleStreaks(along + noiseOffset, across + 3 * noiseOffset);
        const index = getWrappedIndex(centerColumn + column, centerRow + row);
        field[index] += (value + streak - field[index]) * opacity;
      }
    }
  }
  return createSampler(standardizeField(field), tileSize);
}
