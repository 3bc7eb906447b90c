import type { Point } from '../../geometry/types';
import type { TileClassifier } from './tile-classifier';
import { getPixelBit, getTileIndex, TILE_HEIGHT, TILE_WIDTH, type TileGrid } from './tile-grid';

/** Pixel coordinates; `right` and `bottom` are exclusive. */
interface Extent {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The immutable result of a 4-connected flood fill at one tolerance. */
export interface TileFill {
  /** The filled pixels of each tile. */
  readonly masks: Int32Array;
  /** Pairs of a tile index and a mask of rejected pixels that touch the fill. A higher tolerance resumes there. */
  readonly frontier: readonly number[];
  readonly extent: Readonly<Extent>;
}

const { clz32 } = Math;

/** A fill without pixels, whose frontier is the pixel `seed`. */
export function createEmptyFill(grid: TileGrid, { x, y }: Point): TileFill {
  return {
    masks: new Int32Array(grid.tileCount),
    frontier: [getTileIndex(grid.stride, x, y), getPixelBit(x, y)],
    extent: { left: x, top: y, right: x, bottom: y },
  };
}

/** Extends `extent` over the nonzero `mask` of the tile whose top-left pixel is (`left`, `top`). */
function extendExtent(extent: Extent, left: number, top: number, mask: number): void {
  const columns = (mask | (mask >> 8) | (mask >> 16) | (mask >> 24)) & 255;
  extent.left = Math.min(extent.left, left + 31 - clz32(columns & -columns));
  extent.right = Math.max(extent.right, left + 32 - clz32(columns));
  extent.top = Math.min(extent.top, top + 3 - (clz32(mask & -mask) >> 3));
  extent.bottom = Math.max(extent.bottom, top + 4 - (clz32(mask) >> 3));
}

/** Continues `base`, a fill at a lower tolerance, to `tolerance`. */
export function growFill(
  { stride }: TileGrid,
  getAcceptedMask: TileClassifier,
  base: TileFill,
  tolerance: number,
): TileFill {
  const masks = base.masks.slice();
  const extent = { ...base.extent };
  const frontier: number[] = [];
  /** Pairs of a tile index and its newly filled pixels, whose neighbors in other tiles are still to visit. */
  const queue: number[] = [];
  let frontierLength = 0;
  let queueLength = 0;

  /** Fills one tile from `entryMask`, its unfilled pixels that touch the fill. */
  function fillTile(tileIndex: number, entryMask: number, previousMask: number): void {
    const acceptedMask = getAcceptedMask(tileIndex, tolerance);
    let addedMask = ~previousMask;
    if (acceptedMask !== -1) {
      const openMask = acceptedMask & addedMask;
      let reachedMask = entryMask;
      addedMask = 0;
      // Dilate until stable. The constants stop a horizontal shift from wrapping into the next row.
      for (let nextMask = entryMask & openMask; nextMask !== addedMask; nextMask = reachedMask & openMask) {
        addedMask = nextMask;
        reachedMask |=
          ((addedMask << 1) & ~0x01010101) |
          ((addedMask >>> 1) & 0x7f7f7f7f) |
          (addedMask << 8) |
          (addedMask >>> 8);
      }
      const rejectedMask = reachedMask & ~acceptedMask;
      if (rejectedMask !== 0) {
        frontier[frontierLength++] = tileIndex;
        frontier[frontierLength++] = rejectedMask;
      }
      if (addedMask === 0) return;
    }
    masks[tileIndex] = previousMask | addedMask;
    queue[queueLength++] = tileIndex;
    queue[queueLength++] = addedMask;
  }

  function visitTile(tileIndex: number, entryMask: number): void {
    const previousMask = masks[tileIndex];
    if (entryMask & ~previousMask) fillTile(tileIndex, entryMask, previousMask);
  }

  for (let index = 0; index < base.frontier.length; index += 2) {
    visitTile(base.frontier[index], base.frontier[index + 1]);
  }
  for (let index = 0; index < queueLength; index += 2) {
    const tileIndex = queue[index];
    const addedMask = queue[index + 1];
    visitTile(tileIndex - 1, (addedMask & 0x01010101) << 7);
    visitTile(tileIndex + 1, (addedMask >>> 7) & 0x01010101);
    visitTile(tileIndex - stride, addedMask << 24);
    visitTile(tileIndex + stride, addedMask >>> 24);

    const tileRow = (tileIndex / stride) | 0;
    const left = (tileIndex - tileRow * stride) * TILE_WIDTH;
    const top = (tileRow - 1) * TILE_HEIGHT;
    if (
      left < extent.left ||
      top < extent.top ||
      left + TILE_WIDTH > extent.right ||
      top + TILE_HEIGHT > extent.bottom
    ) {
      extendExtent(extent, left, top, addedMask);
    }
  }
  return { masks, frontier, extent };
}
