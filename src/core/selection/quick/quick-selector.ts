import { clampValue } from '../../clamp';
import type { SelectionBarrier } from '../../design/types';
import type { ImagePoint, Rectangle, RgbaImage, Size } from '../../geometry/types';
import { rasterizeBarriers } from '../barriers';
import { createIndexedImage } from './indexed-image';
import { createSpanFill, setFillTolerance, type SpanFill } from './span-fill';

export const DEFAULT_TOLERANCE = 30;
export const MAX_TOLERANCE = 100;

export interface QuickSelection {
  /** One byte for each pixel of the working copy, row-major: 255 if selected, else 0. The caller owns it. */
  readonly coverage: Uint8Array;
  /** The smallest rectangle around the selection, in working-copy pixels. */
  readonly bounds: Rectangle;
  readonly filledCount: number;
}

export interface QuickSelector {
  /**
   * Converts the photo's colors to Lab ahead of the first tap, yielding after each row. Optional: `select`
   * may run before, between or after its steps, with the same result.
   */
  prepare(): Generator<void, void>;
  /**
   * Selects the pixels that are 4-connected to `seed` and within a ΔE76 of `tolerance` ÷ 2 of its color.
   * `tolerance` is rounded to an integer. Pixels on `barriers` are never selected, so a seed on one selects
   * nothing. A call with the previous seed and barriers computes only the difference.
   */
  select(seed: ImagePoint, tolerance: number, barriers: readonly SelectionBarrier[]): QuickSelection;
}

function convertToPixelIndex(coordinate: number, imageLength: number, pixelCount: number): number {
  return clampValue(Math.floor((coordinate * pixelCount) / imageLength), 0, pixelCount - 1);
}

/** `workingCopy` spans `imageSize`, the coordinate space of seeds and barriers. */
export function createQuickSelector(workingCopy: RgbaImage, imageSize: Size = workingCopy): QuickSelector {
  const image = createIndexedImage(workingCopy);
  let cached:
    { readonly key: string; readonly fill: SpanFill; readonly barrierIndices: number[] } | undefined;
  return {
    *prepare() {
      for (let row = 0; row < image.height; row++) yield image.indexRow(row);
    },
    select(seed, tolerance, barriers) {
      const seedPixel = {
        x: convertToPixelIndex(seed.x, imageSize.width, image.width),
        y: convertToPixelIndex(seed.y, imageSize.height, image.height),
      };
      const key = JSON.stringify([seedPixel, barriers]);
      if (cached?.key !== key) {
        const barrierIndices = rasterizeBarriers(barriers, image, imageSize);
        cached = { key, fill: createSpanFill(image, seedPixel, barrierIndices), barrierIndices };
      }
      const { left, top, right, bottom, filledCount } = setFillTolerance(
        cached.fill,
        clampValue(Math.round(tolerance), 0, MAX_TOLERANCE),
      );
      const coverage = cached.fill.closed.slice();
      for (const index of cached.barrierIndices) coverage[index] = 0;
      return {
        coverage,
        bounds: { x: left, y: top, width: right - left, height: bottom - top },
        filledCount,
      };
    },
  };
}
