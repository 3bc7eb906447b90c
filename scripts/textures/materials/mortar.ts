import { Color } from 'three';
import { RESOLUTION } from '../field';
import { smoothstep } from '../math';
import { createNoise } from '../noise';
import type { TexelShader } from '../texel';

export interface MortarOptions {
  readonly hex: string;
  /** Depth of the joint's surface below the faces. */
  readonly depth: number;
  /** 1 for sandy mortar, near 0 for tile grout. */
  readonly roughness: number;
}

/** A shader to run last: it fills whatever lies below the joint's surface. */
export function createMortar(tileSize: number, { hex, depth, roughness }: MortarOptions): TexelShader {
  const baseColor = new Color(hex);
  const color = new Color();
  const sampleLumps = createNoise(tileSize, 40, { persistence: 0.62 });
  const sampleSand = createNoise(tileSize, 3, { persistence: 1.3 });
  const sampleStains = createNoise(tileSize, 200, { octaveCount: 4, persistence: 0.8 });
  const blendHeight = Math.min(depth, tileSize / RESOLUTION) * 0.6;
  return (texel, x, y) => {
    if (texel.height > 4 * roughness + blendHeight - depth) return;
    const sand = sampleSand(x, y);
    const height = roughness * (0.8 * sampleLumps(x, y) + 0.2 * sand) - depth;
    const coverage = smoothstep(height - texel.height, -blendHeight, blendHeight);
    color
      .copy(baseColor)
      .multiplyScalar(Math.exp((0.03 + 0.08 * roughness) * (sand + 0.8 * sampleStains(x, y))));
    texel.mixColor(color, coverage);
    texel.height = Math.max(texel.height, height);
    texel.gloss *= 1 - coverage;
  };
}
