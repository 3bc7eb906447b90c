import { MathUtils, Vector3 } from 'three';
import { ImprovedNoise } from 'three/examples/jsm/math/ImprovedNoise.js';

const perlinNoise = new ImprovedNoise();

export function setRandomSeed(seed: number): void {
  MathUtils.seededRandom(seed);
}

export function sampleRange(minimum: number, maximum: number): number {
  return MathUtils.lerp(minimum, maximum, MathUtils.seededRandom());
}

export function sampleJitter(amplitude: number): number {
  return sampleRange(-amplitude, amplitude);
}

export function sampleItem<Item>(items: readonly Item[]): Item {
  return items[Math.floor(sampleRange(0, items.length))];
}

/** A uniformly distributed unit vector. */
export function sampleDirection(): Vector3 {
  return new Vector3().setFromSphericalCoords(1, Math.acos(sampleJitter(1)), sampleJitter(Math.PI));
}

/** Smooth noise in about -1 to 1, with features one unit wide. */
export function sampleNoise(x: number, y: number, z: number): number {
  return perlinNoise.noise(x, y, z);
}

/** Curved ridges in 0 to 1 that fade in and out, like the creases of cloth. */
export function sampleCreases(x: number, y: number, seed: number): number {
  const warp = sampleNoise(x * 0.6, y * 0.6, seed + 7.3) * 0.7;
  const distance = Math.hypot(sampleNoise(x + warp, y - warp, seed), 0.04);
  const strength = MathUtils.smoothstep(sampleNoise(x * 0.8, y * 0.8, seed + 3.7), -0.3, 0.4);
  return Math.exp(-distance * 6) * strength;
}
