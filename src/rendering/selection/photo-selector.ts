import type { SkImage } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import { MAX_IMAGE_EDGE } from '../../core/design/defaults';
import type { SelectionBarrier, SelectionRequest, SelectionSeed, StrokeShape } from '../../core/design/types';
import { createRectangleAtOrigin, limitSize } from '../../core/geometry/rectangle';
import type { ImagePoint, Rectangle } from '../../core/geometry/types';
import { createQuickSelector, type QuickSelector } from '../../core/selection/quick/quick-selector';
import { WORKING_MAX_EDGE } from '../../core/selection/smart/segment-photo';
import { prepareSmartSelector, type SmartSelector } from '../../core/selection/smart/smart-selector';
import { runInSlices } from '../../core/selection/smart/time-slicing';
import { createImageFromRgba } from '../image-codec';
import { getImageSize, readRgbaImage } from '../image-sampling';
import { createRasterMask, type RasterMask } from '../raster-mask';
import { rasterizeMask } from '../rasterize-mask';
import { intersectMasks } from './intersect-masks';
import { renderQuickMask } from './quick-mask';
import { refineOutlines } from './refine-outlines';

/** Pixels on the long edge of Quick select's working copy. */
const QUICK_SELECT_MAX_EDGE = 1024;
/** Pixels on the long edge of a Smart select preview. */
const PREVIEW_MAX_EDGE = 512;
/** The `selectionThreshold` of "Stay inside edges". It is low, because the brush repairs what a tap got wrong. */
const INSIDE_EDGES_THRESHOLD = 35;

export interface SelectionResult {
  /** The caller disposes its image. */
  readonly mask: RasterMask;
  /** The selected fraction of the photo, from 0 to 1. */
  readonly coverageRatio: number;
}

/** Results depend only on the arguments. They are null when nothing is selected, and after `dispose`. */
export interface PhotoSelector {
  /** Waits for the preparation. With `isPreview`, the mask may have a lower resolution than its bounds. */
  select(
    request: SelectionRequest,
    barriers: readonly SelectionBarrier[],
    options?: { readonly isPreview?: boolean },
  ): Promise<SelectionResult | null>;
  /** The part of `stroke` that lies on the same surface as its center line. */
  selectInsideEdges(
    stroke: StrokeShape,
    barriers: readonly SelectionBarrier[],
  ): Promise<SelectionResult | null>;
  /** Makes Quick select's taps faster, for about 17 MB. Later calls do nothing. */
  prepareQuickSelect(): void;
  dispose(): void;
}

/** Starts preparing in time slices. Everything runs on the JavaScript thread; `photo` must outlive the result. */
export function createPhotoSelector(photo: SkImage): PhotoSelector {
  const photoBounds = createRectangleAtOrigin(getImageSize(photo));
  const workingCopy = readRgbaImage(photo, WORKING_MAX_EDGE);
  const workingImage = createImageFromRgba(workingCopy);
  let quickSelector: QuickSelector | undefined;
  let isDisposed = false;

  // Barriers shape the superpixels, so each set needs its own preparation. The second entry serves Undo.
  const preparationByBarriers = new LRUCache<
    string,
    Promise<SmartSelector | null>,
    readonly SelectionBarrier[]
  >({
    max: 2,
    memoMethod: (_key, _staleValue, { context: barriers }) =>
      runInSlices(prepareSmartSelector(workingCopy, photoBounds, barriers), () => isDisposed),
  });

  function getSmartSelector(barriers: readonly SelectionBarrier[]): Promise<SmartSelector | null> {
    return preparationByBarriers.memo(JSON.stringify(barriers), { context: barriers });
  }

  function getQuickSelector(): QuickSelector {
    return (quickSelector ??= createQuickSelector(readRgbaImage(photo, QUICK_SELECT_MAX_EDGE), photoBounds));
  }

  function selectQuick(
    seed: ImagePoint,
    tolerance: number,
    barriers: readonly SelectionBarrier[],
    isPreview: boolean,
  ): SelectionResult | null {
    const fill = getQuickSelector().select(seed, tolerance, barriers);
    if (fill.filledCount === 0) return null;
    const workingSize = limitSize(photoBounds, QUICK_SELECT_MAX_EDGE);
    return {
      mask: isPreview
        ? createRasterMask(fill.coverage, workingSize, photoBounds)
        : renderQuickMask(fill, workingSize, photoBounds),
      coverageRatio: fill.filledCount / fill.coverage.length,
    };
  }

  async function selectSmart(
    seeds: readonly SelectionSeed[],
    selectionThreshold: number,
    barriers: readonly SelectionBarrier[],
    clip: Rectangle,
    maxEdge: number,
  ): Promise<SelectionResult | null> {
    const smartSelector = await getSmartSelector(barriers);
    if (!smartSelector || isDisposed) return null;
    const { outlines, coverageRatio } = smartSelector.select(seeds, selectionThreshold);
    const mask = refineOutlines({ photo, workingImage, outlines, barriers }, clip, maxEdge);
    return mask && { mask, coverageRatio };
  }

  void getSmartSelector([]);

  return {
    async select(request, barriers, { isPreview = false } = {}) {
      if (isDisposed) return null;
      if (request.tool === 'quick') return selectQuick(request.seed, request.tolerance, barriers, isPreview);
      return selectSmart(
        request.seeds,
        request.selectionThreshold,
        barriers,
        photoBounds,
        isPreview ? PREVIEW_MAX_EDGE : MAX_IMAGE_EDGE,
      );
    },
    async selectInsideEdges(stroke, barriers) {
      const strokeMask = rasterizeMask(null, [{ operation: 'add', shape: stroke }], photoBounds, new Map());
      if (!strokeMask) return null;
      const seeds = [{ operation: 'add', points: stroke.points }] as const;
      let surface: SelectionResult | null = null;
      try {
        surface = await selectSmart(
          seeds,
          INSIDE_EDGES_THRESHOLD,
          barriers,
          strokeMask.bounds,
          MAX_IMAGE_EDGE,
        );
        if (!surface) return null;
        const { mask, coveredArea } = intersectMasks(surface.mask, strokeMask);
        return { mask, coverageRatio: coveredArea / (photoBounds.width * photoBounds.height) };
      } finally {
        surface?.mask.image.dispose();
        strokeMask.image.dispose();
      }
    },
    prepareQuickSelect() {
      if (!quickSelector && !isDisposed) void runInSlices(getQuickSelector().prepare(), () => isDisposed);
    },
    dispose() {
      if (!isDisposed) workingImage.dispose();
      isDisposed = true;
    },
  };
}
