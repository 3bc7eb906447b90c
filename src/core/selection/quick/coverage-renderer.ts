import type { Rectangle } from '../../geometry/types';
import type { TileFill } from './tile-fill';
import { getTileIndex, TILE_HEIGHT, TILE_WIDTH, type TileGrid } from './tile-grid';

export interface QuickSelection {
  /** One byte for each pixel of the working copy, row-major: 255 if selected, else 0. The caller owns it. */
  readonly coverage: Uint8Array;
  /** The smallest rectangle around the selection, in working-copy pixels. */
  readonly bounds: Rectangle;
  readonly filledCount: number;
}

/** For each 4-bit mask, its four coverage bytes as one little-endian word. */
const WORD_BY_NIBBLE = Array.from({ length: 16 }, (_, nibble) =>
  [0, 1, 2, 3].reduce((word, bit) => word | ((((nibble >> bit) & 1) * 255) << (8 * bit)), 0),
);

function countBits(mask: number): number {
  const pairSums = mask - ((mask >>> 1) & 0x55555555);
  const nibbleSums = (pairSums & 0x33333333) + ((pairSums >>> 2) & 0x33333333);
  return (((nibbleSums + (nibbleSums >>> 4)) & 0x0f0f0f0f) * 0x01010101) >>> 24;
}

/** Returns a function that expands a fill to bytes. It rewrites only the tiles that differ from the last fill. */
export function createCoverageRenderer(
  { width, height, stride }: TileGrid,
  emptyFill: TileFill,
): (fill: TileFill) => QuickSelection {
  // Whole tiles, so that each row starts on a word boundary.
  const bytesPerRow = stride * TILE_WIDTH;
  const paddedBytes = new Uint8Array(bytesPerRow * (height + TILE_HEIGHT));
  const paddedWords = new Int32Array(paddedBytes.buffer);
  let renderedFill = emptyFill;
  let filledCount = 0;

  function updateTiles({ masks, extent }: TileFill): void {
    const { masks: renderedMasks, extent: renderedExtent } = renderedFill;
    const words = paddedWords;
    const wordByNibble = WORD_BY_NIBBLE;
    const wordsPerRow = bytesPerRow / 4;
    const left = Math.min(extent.left, renderedExtent.left);
    const right = Math.max(extent.right, renderedExtent.right);
    const top = Math.min(extent.top, renderedExtent.top);
    const bottom = Math.max(extent.bottom, renderedExtent.bottom);
    for (let y = top - (top % TILE_HEIGHT); y < bottom; y += TILE_HEIGHT) {
      const rowStart = getTileIndex(stride, 0, y);
      const lastIndex = getTileIndex(stride, right - 1, y);
      for (let tileIndex = getTileIndex(stride, left, y); tileIndex <= lastIndex; tileIndex++) {
        const mask = masks[tileIndex];
        const renderedMask = renderedMasks[tileIndex];
        if (mask === renderedMask) continue;
        // Of two fills from one seed, one contains the other.
        filledCount +=
          mask & ~renderedMask ? countBits(mask ^ renderedMask) : -countBits(mask ^ renderedMask);
        let wordIndex = y * wordsPerRow + 2 * (tileIndex - rowStart);
        for (let shift = 0; shift < 32; shift += 8, wordIndex += wordsPerRow) {
          words[wordIndex] = wordByNibble[(mask >> shift) & 15];
          words[wordIndex + 1] = wordByNibble[(mask >> (shift + 4)) & 15];
        }
      }
    }
  }

  return function renderCoverage(fill) {
    updateTiles(fill);
    renderedFill = fill;
    const { left, top, right, bottom } = fill.extent;
    const coverage = new Uint8Array(width * height);
    for (let y = top; y < bottom; y++) {
      coverage.set(paddedBytes.subarray(y * bytesPerRow + left, y * bytesPerRow + right), y * width + left);
    }
    return { coverage, bounds: { x: left, y: top, width: right - left, height: bottom - top }, filledCount };
  };
}
