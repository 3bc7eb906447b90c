import { clampValue } from '../../clamp';
import type { SelectionBarrier } from '../../design/types';
import type { ImagePoint, Point, RgbaImage, Size } from '../../geometry/types';
import { rasterizeBarriers } from '../barriers';
import { createCoverageRenderer, type QuickSelection } from './coverage-renderer';
import { createTileClassifier } from './tile-classifier';
import { createEmptyFill, growFill, type TileFill } from './tile-fill';
import { createTileGrid, getPixelBit, getTileIndex } from './tile-grid';

export const DEFAULT_TOLERANCE = 30;
export const MAX_TOLERANCE = 100;

export interface QuickSelector {
  /**
   * Selects the pixels that are 4-connected to `seed` and within a ΔE76 of `tolerance` ÷ 2 of its color.
   * `tolerance` is rounded to an integer. Pixels on `barriers` are never selected, so a seed on one selects
   * nothing. A call with the previous seed and barriers computes only the difference.
   */
  select(seed: ImagePoint, tolerance: number, barriers: readonly SelectionBarrier[]): QuickSelection;
}

type SeedSelector = (tolerance: number) => QuickSelection;

function createSeedSelector(image: RgbaImage, seed: Point, blockedIndices: readonly number[]): SeedSelector {
  const { width, height } = image;
  const grid = createTileGrid(image);
  const alignedBytes = image.pixels.byteOffset % 4 === 0 ? image.pixels : new Uint8Array(image.pixels);
  const pixels = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, width * height);
  const blockedMasks = new Int32Array(grid.tileCount);
  for (const index of blockedIndices) {
    const x = index % width;
    const y = (index - x) / width;
    blockedMasks[getTileIndex(grid.stride, x, y)] |= getPixelBit(x, y);
  }
  const classifier = createTileClassifier(grid, pixels, pixels[seed.y * width + seed.x], blockedMasks);
  const emptyFill = createEmptyFill(grid, seed);
  const renderCoverage = createCoverageRenderer(grid, emptyFill);
  const fillByTolerance: (TileFill | undefined)[] = [];

  return function selectAtTolerance(tolerance) {
    let baseTolerance = tolerance;
    while (baseTolerance > 0 && !fillByTolerance[baseTolerance]) baseTolerance--;
    const baseFill = fillByTolerance[baseTolerance] ?? emptyFill;
    return renderCoverage((fillByTolerance[tolerance] ??= growFill(grid, classifier, baseFill, tolerance)));
  };
}

function convertToPixelIndex(coordinate: number, imageLength: number, pixelCount: number): number {
  return clampValue(Math.floor((coordinate * pixelCount) / imageLength), 0, pixelCount - 1);
}

/** `workingCopy` spans `imageSize`, the coordinate space of seeds and barriers. Needs no preparation. */
export function createQuickSelector(workingCopy: RgbaImage, imageSize: Size = workingCopy): QuickSelector {
  let cached: { readonly key: string; readonly selectAtTolerance: SeedSelector } | undefined;
  return {
    select(seed, tolerance, barriers) {
      const seedPixel = {
        x: convertToPixelIndex(seed.x, imageSize.width, workingCopy.width),
        y: convertToPixelIndex(seed.y, imageSize.height, workingCopy.height),
      };
      const key = JSON.stringify([seedPixel, barriers]);
      if (cached?.key !== key) {
        const blockedIndices = rasterizeBarriers(barriers, workingCopy, imageSize);
        cached = { key, selectAtTolerance: createSeedSelector(workingCopy, seedPixel, blockedIndices) };
      }
      return cached.selectAtTolerance(Math.round(tolerance));
    },
  };
}
