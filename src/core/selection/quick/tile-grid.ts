import type { Size } from '../../geometry/types';

/**
 * Quick select works on tiles of 8×4 pixels, so that one 32-bit operation handles 32 pixels. In a tile's
 * bit mask, bit `8 × y + x` stands for the pixel at (x, y) from the tile's top-left corner.
 */
export const TILE_WIDTH = 8;
export const TILE_HEIGHT = 4;

/** `width` and `height` are in pixels. Empty tiles surround the image, so every tile has four neighbors. */
export interface TileGrid extends Size {
  /** The index difference between vertically adjacent tiles. */
  readonly stride: number;
  readonly tileCount: number;
}

export function createTileGrid({ width, height }: Size): TileGrid {
  const stride = Math.ceil(width / TILE_WIDTH) + 1;
  return { width, height, stride, tileCount: stride * (Math.ceil(height / TILE_HEIGHT) + 2) };
}

/** The index of the tile that holds the pixel (`x`, `y`). */
export function getTileIndex(stride: number, x: number, y: number): number {
  return (((y / TILE_HEIGHT) | 0) + 1) * stride + ((x / TILE_WIDTH) | 0);
}

/** The mask of the pixel (`x`, `y`) within its tile. */
export function getPixelBit(x: number, y: number): number {
  return 1 << ((y % TILE_HEIGHT) * TILE_WIDTH + (x % TILE_WIDTH));
}
