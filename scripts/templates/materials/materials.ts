import type { Material, Paint, Pair, Plane, Texture } from '../modeling/types';
import { GRANULES, MOTTLE, WEAVE, WOOD_GRAIN } from './textures';

/** A matte finish: repainting scales a pixel as if all of its light were diffuse. */
export function createPaint(regionName: string, colorHex: string, plane: Plane | null = null): Paint {
  return { regionName, colorHex, plane, roughness: 0.6, specular: 0.12 };
}

/** A vertical rectangle from `left` to `right`, which are [x, z] positions. */
export function createWallPlane(left: Pair, right: Pair, height: number): Plane {
  return {
    topLeft: [left[0], height, left[1]],
    topRight: [right[0], height, right[1]],
    bottomLeft: [left[0], 0, left[1]],
  };
}

/** A horizontal rectangle that extends one meter from the wall at z = 0. */
export function createCeilingPlane([left, right]: Pair, height: number): Plane {
  return { topLeft: [left, height, 1], topRight: [right, height, 1], bottomLeft: [left, height, 0] };
}

export function createFabric(colorHex: string, texture: Texture = WEAVE): Material {
  return { colorHex, texture, roughness: 0.9, specular: 0.1, sheen: 0.4 };
}

export function createWood(colorHex: string): Material {
  return { colorHex, texture: WOOD_GRAIN, roughness: 0.35, specular: 0.4, shadeVariation: 0.12 };
}

export function createGlaze(colorHex: string): Material {
  return { colorHex, roughness: 0.12 };
}

export function createMatte(colorHex: string): Material {
  return { colorHex, roughness: 0.65, specular: 0.25 };
}

export function createStone(colorHex: string): Material {
  return { colorHex, texture: MOTTLE, roughness: 0.75, specular: 0.25, shadeVariation: 0.15 };
}

export const OAK = createWood('#C9A377');
export const WALNUT = createWood('#7D5537');
export const LEATHER: Material = { colorHex: '#865737', texture: MOTTLE, roughness: 0.42 };
export const BRASS: Material = { colorHex: '#D6B378', roughness: 0.28, metallic: 1 };
export const BLACK_METAL: Material = { colorHex: '#232324', roughness: 0.42 };
export const PORCELAIN = createGlaze('#DEDDD9');
export const WHITE_PAINT = createMatte('#E6E4DF');
export const SOIL: Material = { colorHex: '#54473B', texture: GRANULES, roughness: 1, specular: 0 };
export const OPAL_GLASS: Material = { colorHex: '#F4EAD8', roughness: 0.15, emission: 0.35 };
