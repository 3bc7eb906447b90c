import path from 'node:path';
import sharp from 'sharp';

import {
  BUILT_IN_TEXTURE_DEFINITIONS,
  type BuiltInTextureId,
} from '../../../src/core/texture/built-in-definitions';
import type { Pair, Texture } from '../modeling/types';

/** The width and height of the SVG coordinate system, and of the image in pixels. */
const SVG_SIZE = 600;

/** One of the textures that the app offers, at its physical size. */
export function getAppTexture(id: BuiltInTextureId): Texture {
  return {
    name: id,
    sizeMeters: BUILT_IN_TEXTURE_DEFINITIONS.find((definition) => definition.id === id)!.widthMeters,
    createImage: () => sharp(path.join(import.meta.dirname, `../../../assets/textures/${id}.jpg`)),
  };
}

/** `elements` are drawn over white in a 600 by 600 coordinate system. */
export function createSvgTexture(name: string, sizeMeters: number, ...elements: string[]): Texture {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SVG_SIZE}" height="${SVG_SIZE}"
    color-interpolation-filters="sRGB">${drawBackground('#FFFFFF')}${elements.join('')}</svg>`;
  return { name, sizeMeters, createImage: () => sharp(Buffer.from(svg)) };
}

export function drawBackground(colorHex: string): string {
  return `<rect width="100%" height="100%" fill="${colorHex}"/>`;
}

/** Multiplies by seamless noise with `cycles` features along x and y, mapped through the gray `levels`. */
export function drawNoise(cycles: Pair, octaveCount: number, levels: readonly number[]): string {
  const id = `noise-${cycles.join('-')}`;
  const transfer = ['R', 'G', 'B'].map(
    (channel) => `<feFunc${channel} type="table" tableValues="${levels.join(' ')}"/>`,
  );
  return `<filter id="${id}" x="0" y="0" width="1" height="1">
    <feTurbulence type="fractalNoise" stitchTiles="stitch" numOctaves="${octaveCount}"
      baseFrequency="${cycles.map((count) => count / SVG_SIZE).join(' ')}"/>
    <feColorMatrix values="${'0 0 0 2 -0.5 '.repeat(3)} 0 0 0 0 1"/>
    <feComponentTransfer>${transfer.join('')}</feComponentTransfer></filter>
    <rect width="100%" height="100%" filter="url(#${id})" style="mix-blend-mode:multiply"/>`;
}

const GROWTH_RING_LEVELS = [0.9, 1, 0.86, 0.98, 1, 0.84, 0.97, 1, 0.87, 1, 0.95, 0.85, 1, 0.92];

export const WOOD_GRAIN: Texture = {
  ...createSvgTexture(
    'wood-grain',
    0.9,
    drawNoise([1, 9], 2, GROWTH_RING_LEVELS),
    drawNoise([8, 190], 2, [0.82, 0.98, 1]),
  ),
  followsGrain: true,
};
export const WEAVE = createSvgTexture(
  'weave',
  0.34,
  drawNoise([16, 140], 2, [0.85, 0.98, 1]),
  drawNoise([140, 16], 2, [0.85, 0.98, 1]),
);
export const BOUCLE = createSvgTexture('boucle', 0.42, drawNoise([80, 80], 2, [0.82, 0.96, 1]));
export const MOTTLE = createSvgTexture(
  'mottle',
  0.8,
  drawNoise([5, 5], 5, [0.86, 0.97, 1]),
  drawNoise([110, 110], 2, [0.89, 0.99, 1]),
);
export const GRANULES = createSvgTexture('granules', 1.6, drawNoise([60, 60], 3, [0.4, 0.9, 1]));
/** Nearly white, so that a paint keeps its nominal albedo. */
export const STUCCO = createSvgTexture(
  'stucco',
  1.9,
  drawNoise([4, 4], 4, [0.975, 1, 1]),
  drawNoise([120, 120], 2, [0.93, 1, 1]),
);
