import { Color } from 'three';
import { blurField, getWrappedIndex, PIXEL_COUNT, RESOLUTION } from './field';
import { clamp, computeFalloff, smoothstep } from './math';
import { Texel, type TexelShader } from './texel';

/** Unit vector toward the key light, above and to the left of the viewer. y points down. */
const LIGHT = { x: -0.33, y: -0.66, z: 0.675 };
const LIGHT_SLOPE = LIGHT.z / Math.hypot(LIGHT.x, LIGHT.y);
/** Fraction of a flat surface's illumination that comes from the key light. The rest is ambient. */
const KEY_LIGHT_FRACTION = 0.55;
const SHADOW_STEP_COUNT = 14;
/** Pixels. */
const OCCLUSION_RADII = [2, 6, 16];

/** The fraction of ambient light that reaches each pixel, from its depth below its surroundings. */
function computeAmbientVisibility(heights: Float32Array, pixelSize: number): Float32Array {
  const visibility = new Float32Array(PIXEL_COUNT).fill(1);
  for (const radius of OCCLUSION_RADII) {
    const meanHeights = blurField(heights, radius);
    for (let index = 0; index < visibility.length; index++) {
      visibility[index] /=
        1 + (0.9 * Math.max(0, meanHeights[index] - heights[index])) / (radius * pixelSize);
    }
  }
  return visibility;
}

/** The fraction of the key light, a broad source, that is above the horizon of a pixel. */
function computeKeyVisibility(heights: Float32Array, pixelSize: number, column: number, row: number): number {
  const height = heights[getWrappedIndex(column, row)];
  let horizonSlope = 0;
  for (let step = 1; step <= SHADOW_STEP_COUNT; step++) {
    const columnStep = (step + 1) >> 1;
    const rise = heights[getWrappedIndex(column - columnStep, row - step)] - height;
    if (rise > 0)
      horizonSlope = Math.max(horizonSlope, rise / (Math.sqrt(step ** 2 + columnStep ** 2) * pixelSize));
  }
  return 1 - smoothstep(horizonSlope, LIGHT_SLOPE * 0.45, LIGHT_SLOPE * 1.7);
}

/** The radiance that a glossy surface mirrors: a window beside the viewer, and the key light. */
function computeReflection(normalX: number, normalY: number): number {
  const windowDistance = Math.sqrt((normalX + 0.09) ** 2 + (normalY + 0.1) ** 2);
  const keyLightDistance = Math.sqrt((normalX + 0.18) ** 2 + (normalY + 0.36) ** 2);
  return (
    0.05 * computeFalloff(windowDistance, 0.12) +
    0.17 * (1 - smoothstep(windowDistance, 0.045, 0.085)) +
    0.3 * computeFalloff(keyLightDistance, 0.2)
  );
}

/** Lights the surface so that a flat, matte area keeps its albedo. Returns 8-bit sRGB, three bytes a pixel. */
export function renderMaterial(shadeTexel: TexelShader, tileSize: number): Uint8ClampedArray {
  const size = RESOLUTION;
  const pixelSize = tileSize / size;
  const albedos = new Float32Array(PIXEL_COUNT * 3);
  const heights = new Float32Array(PIXEL_COUNT);
  const glosses = new Float32Array(PIXEL_COUNT);
  const texel = new Texel();
  for (let index = 0; index < heights.length; index++) {
    shadeTexel(texel, (index % size) * pixelSize, Math.floor(index / size) * pixelSize);
    texel.color.toArray(albedos, index * 3);
    heights[index] = texel.height;
    glosses[index] = texel.gloss;
  }

  const ambientVisibility = computeAmbientVisibility(heights, pixelSize);
  const pixels = new Uint8ClampedArray(PIXEL_COUNT * 3);
  const color = new Color();
  for (let index = 0; index < heights.length; index++) {
    const column = index % size;
    const row = Math.floor(index / size);
    const dropX = heights[getWrappedIndex(column - 1, row)] - heights[getWrappedIndex(column + 1, row)];
    const dropY = heights[getWrappedIndex(column, row - 1)] - heights[getWrappedIndex(column, row + 1)];
    const normalLength = Math.sqrt(dropX * dropX + dropY * dropY + 4 * pixelSize * pixelSize);
    const normalX = dropX / normalLength;
    const normalY = dropY / normalLength;
    const normalZ = (2 * pixelSize) / normalLength;
    const keyVisibility = computeKeyVisibility(heights, pixelSize, column, row);
    const keyLight = clamp(normalX * LIGHT.x + normalY * LIGHT.y + normalZ * LIGHT.z, 0, 1) / LIGHT.z;
    const ambientLight = ambientVisibility[index] * (0.6 + 0.4 * normalZ - 0.2 * normalY);
    color
      .fromArray(albedos, index * 3)
      .multiplyScalar(KEY_LIGHT_FRACTION * keyLight * keyVisibility + (1 - KEY_LIGHT_FRACTION) * ambientLight)
      .addScalar(glosses[index] * keyVisibility * computeReflection(normalX, normalY))
      .convertLinearToSRGB()
      .multiplyScalar(255)
      .toArray(pixels, index * 3);
  }
  return pixels;
}
