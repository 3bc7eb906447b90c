import { clampValue } from '../../clamp';
import type { SelectionBarrier, SelectionSeed } from '../../design/types';
import { computeDistance } from '../../geometry/polyline';
import {
  createImagePoint,
  type ImagePoint,
  type Point,
  type RgbaImage,
  type Size,
} from '../../geometry/types';
import { segmentPhoto } from './segment-photo';
import { applySeed } from './apply-seed';
import { createBarrierLine } from './lines';
import { traceOutlines } from './outline';
import { createEmptyState, locateSeed, type SelectionState } from './seed';
import type { SlicedTask } from './time-slicing';

interface SmartSelection {
  /** Closed polygons, filled by the even-odd rule. They are accurate to about one pixel of the working copy. */
  readonly outlines: ImagePoint[][];
  /** The selected fraction of the photo, from 0 to 1. */
  readonly coverageRatio: number;
}

export interface SmartSelector {
  /** Applies `seeds` in order. A call that extends the previous call's seeds computes only the new ones. */
  select(seeds: readonly SelectionSeed[], selectionThreshold: number): SmartSelection;
}

/** Inserts points so that consecutive ones are at most one unit apart. */
function subdividePolyline(points: readonly Point[]): Point[] {
  return points.flatMap((end, index) => {
    const start = points[Math.max(0, index - 1)];
    const stepCount = Math.max(1, Math.ceil(computeDistance(start, end)));
    return Array.from({ length: stepCount }, (_, step) => ({
      x: start.x + ((end.x - start.x) * (step + 1)) / stepCount,
      y: start.y + ((end.y - start.y) * (step + 1)) / stepCount,
    }));
  });
}

/** `workingCopy` is the photo of size `imageSize`, reduced to WORKING_MAX_EDGE. */
export function* prepareSmartSelector(
  workingCopy: RgbaImage,
  imageSize: Size,
  barriers: readonly SelectionBarrier[],
): SlicedTask<SmartSelector> {
  const { width, height } = workingCopy;
  const scaleX = imageSize.width / width;
  const scaleY = imageSize.height / height;
  const convertToWorkingPoint = ({ x, y }: ImagePoint): Point => ({ x: x / scaleX, y: y / scaleY });
  const clampPoint = ({ x, y }: Point): Point => ({
    x: clampValue(x, 0.5, width - 0.5),
    y: clampValue(y, 0.5, height - 0.5),
  });

  const barrierLines = barriers.map(({ start, end }) =>
    createBarrierLine(convertToWorkingPoint(start), convertToWorkingPoint(end)),
  );
  const segmentation = yield* segmentPhoto(workingCopy, barrierLines);
  const cachedSteps: { readonly key: string; readonly state: SelectionState }[] = [];

  return {
    select(seeds, selectionThreshold) {
      const { selectedFlags } = seeds
        .filter(({ points }) => points.length > 0)
        .reduce((state, { operation, points }, index) => {
          const key = JSON.stringify([selectionThreshold, operation, points]);
          if (cachedSteps[index]?.key !== key) {
            const seed = locateSeed(
              segmentation,
              operation,
              subdividePolyline(points.map(convertToWorkingPoint).map(clampPoint)),
            );
            cachedSteps.splice(index, Infinity, {
              key,
              state: applySeed(segmentation, state, seed, selectionThreshold),
            });
          }
          return cachedSteps[index].state;
        }, createEmptyState(segmentation));
      const selectedArea = segmentation.superpixels.reduce(
        (sum, { index, area }) => sum + selectedFlags[index] * area,
        0,
      );
      return {
        outlines: traceOutlines(segmentation, selectedFlags).map((outline) =>
          outline.map(({ x, y }) => createImagePoint(x * scaleX, y * scaleY)),
        ),
        coverageRatio: selectedArea / (width * height),
      };
    },
  };
}
