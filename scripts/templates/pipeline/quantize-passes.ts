import { Color } from 'three';

import type { TemplateScene } from '../modeling/types';
import type { RenderPasses } from './render-passes';

/** Linear values between these two are encoded unchanged, so that repainting recovers the true shading. */
const TOE_END = 0.22;
const SHOULDER_START = 0.72;
/** The slope at black. Below 1, it deepens shadows as a camera's tone curve does. */
const TOE_SLOPE = 0.62;

/** Per-channel gains (exposure and white balance) under which the scene's first paint shows its albedo. */
export function measureGains(
  { radiance, coverages: [coverage] }: RenderPasses,
  scene: TemplateScene,
): number[] {
  return new Color(scene.paints[0].colorHex).toArray().map((albedo, channel) => {
    const values = coverage
      .map((_, pixel) => radiance[pixel * 3 + channel])
      .filter((_, pixel) => coverage[pixel] > 0.99)
      .sort();
    return (albedo * scene.lighting.exposure) / values[Math.floor(values.length / 2)];
  });
}

/** Has a continuous slope, and approaches 1 without reaching it. */
function applyToneCurve(value: number): number {
  if (value < TOE_END) return value * (1 - (1 - TOE_SLOPE) * (1 - value / TOE_END) ** 2);
  const excess = Math.max(0, value - SHOULDER_START);
  return value - excess + excess / (1 + excess / (1 - SHOULDER_START));
}

/** Converts linear RGB to 8-bit sRGB. */
export function quantizeRadiance(radiance: Float32Array, gains: readonly number[]): Uint8ClampedArray {
  const values = radiance.map((value, index) => applyToneCurve(value * gains[index % 3]));
  const color = new Color();
  for (let offset = 0; offset < values.length; offset += 3) {
    color.fromArray(values, offset).convertLinearToSRGB().toArray(values, offset);
  }
  return new Uint8ClampedArray(values.map((value) => value * 255));
}

/** Rounds running totals, so that the masks of a fully covered pixel sum to exactly 255. */
export function quantizeCoverages(coverages: readonly Float32Array[]): Uint8Array[] {
  const totals = new Float64Array(coverages[0].length);
  return coverages.map((coverage) =>
    new Uint8Array(coverage.length).map((_, pixel) => {
      const previousLevel = Math.round(totals[pixel]);
      totals[pixel] = Math.min(255, totals[pixel] + coverage[pixel] * 255);
      return Math.round(totals[pixel]) - previousLevel;
    }),
  );
}
