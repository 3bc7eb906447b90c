import type { SkImage } from '@shopify/react-native-skia';

import type { SelectionBarrier, SelectionRequest, StrokeShape } from '../../core/design/types';
import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import { createQuickSelector } from '../../core/selection/quick/quick-selector';
import { getImageSize, readRgbaImage } from '../image-sampling';
import { createRasterMask, type RasterMask } from '../raster-mask';
import { rasterizeMask } from '../rasterize-mask';
import { featherQuickMask } from './quick-mask';

/** Pixels. */
const QUICK_SELECT_MAX_EDGE = 1024;

export interface SelectionResult {
  /** The caller disposes its image. */
  readonly mask: RasterMask;
  /** The selected fraction of the photo, from 0 to 1. */
  readonly coverageRatio: number;
}

export interface PhotoSelector {
  select(
    request: SelectionRequest,
    barriers: readonly SelectionBarrier[],
    options?: { readonly isPreview?: boolean },
  ): Promise<SelectionResult | null>;
  selectInsideEdges(
    stroke: StrokeShape,
    barriers: readonly SelectionBarrier[],
  ): Promise<SelectionResult | null>;
  dispose(): void;
}

export function createPhotoSelector(photo: SkImage): PhotoSelector {
  const photoSize = getImageSize(photo);
  const workingCopy = readRgbaImage(photo, QUICK_SELECT_MAX_EDGE);
  const quickSelector = createQuickSelector(workingCopy, photoSize);
  let isDisposed = false;
  return {
    async select(request, barriers) {
      if (isDisposed) return null;
      const seeds = request.tool === 'smart' ? request.seeds : [{ operation: 'add', points: [request.seed] }];
      const tolerance = request.tool === 'smart' ? request.selectionThreshold / 2 : request.tolerance;
      const coverage = new Uint8Array(workingCopy.width * workingCopy.height);
      for (const { operation, points } of seeds) {
        quickSelector.select(points[0], tolerance, barriers).coverage.forEach((value, index) => {
          if (value) coverage[index] = operation === 'add' ? 255 : 0;
        });
      }
      const coverageRatio = coverage.reduce((sum, value) => sum + value, 0) / 255 / coverage.length;
      if (coverageRatio === 0) return null;
      const fill = createRasterMask(coverage, workingCopy, createRectangleAtOrigin(photoSize));
      const mask = featherQuickMask(fill, createRectangleAtOrigin(workingCopy), photoSize);
      fill.image.dispose();
      return { mask, coverageRatio };
    },
    async selectInsideEdges(stroke) {
      const mask = rasterizeMask(null, [{ operation: 'add', shape: stroke }], photoSize, new Map());
      return mask && { mask, coverageRatio: 0 };
    },
    dispose() {
      isDisposed = true;
    },
  };
}
