import { MathUtils } from 'three';

export const { clamp, lerp, smoothstep, euclideanModulo } = MathUtils;

const SEED_INCREMENT = 0x6d2b79f5;
let nextSeed = 0;

/** Restarts the sequence that every `draw…` function reads. */
export function seedRandom(seed: number): void {
  nextSeed = seed;
}

export function drawUniform(minimum = 0, maximum = 1): number {
  // The state inside three grows without bound and loses its low bits after five million draws.
  nextSeed = (nextSeed + SEED_INCREMENT) | 0;
  return lerp(minimum, maximum, MathUtils.seededRandom(nextSeed));
}

/** Approximately standard normal, and bounded by three deviations. */
export function drawNormal(): number {
  return drawUniform(-1, 1) + drawUniform(-1, 1) + drawUniform(-1, 1);
}

/** A Gaussian bump: 1 at `distance` 0 and 1/e at `radius`. */
export function computeFalloff(distance: number, radius: number): number {
  const ratio = distance / radius;
  return ratio * ratio > 9 ? 0 : Math.exp(-ratio * ratio);
}
