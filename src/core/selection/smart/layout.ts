import type { Patch } from './patches';
import type { Boundary } from './region-graph';
import type { Superpixels } from './superpixels';

/** Log units of a luminance step that is clearly visible. */
const CLEAR_STEP = 0.05;
/** Pixels across a window frame or a corner board. */
const TRIM_WIDTH = 3;

/** Evidence for or against a wall that does not depend on any tap. Each fraction is of the perimeter. */
export interface SegmentLayout {
  /** Cracks. */
  readonly perimeter: number;
  readonly topBorderFraction: number;
  readonly bottomBorderFraction: number;
  readonly sideBorderFraction: number;
  /** Straight lines above minus those below: a wall is below the ceiling line. */
  readonly upperLineFraction: number;
  /** Positive for a narrow segment that is lighter than its neighbors, and negative for a wide, darker one. */
  readonly trimScore: number;
}

/** `boundaries` are those between `segments`. */
export function measureLayouts(
  superpixels: Superpixels,
  segments: readonly Patch[],
  segmentByLabel: readonly Patch[],
  boundaries: readonly Boundary[],
): SegmentLayout[] {
  const { labels, width, height } = superpixels;

  function countBorderPixels(firstPixel: number, stride: number, pixelCount: number): Uint16Array {
    const counts = new Uint16Array(segments.length);
    for (let step = 0; step < pixelCount; step++)
      counts[segmentByLabel[labels[firstPixel + step * stride]].index]++;
    return counts;
  }

  const top = countBorderPixels(0, 1, width);
  const bottom = countBorderPixels((height - 1) * width, 1, width);
  const left = countBorderPixels(0, width, height);
  const right = countBorderPixels(width - 1, width, height);
  const sums = segments.map(() => ({ length: 0, upperLineLength: 0, lighterLength: 0 }));
  for (const boundary of boundaries) {
    const { length, horizontalLineLength } = boundary;
    const first = sums[segmentByLabel[boundary.first.label].index];
    const second = sums[segmentByLabel[boundary.second.label].index];
    const upperLineLength = boundary.signedNormalYSum > 0 ? horizontalLineLength : -horizontalLineLength;
    const lighterLength = length * Math.tanh(boundary.signedLuminanceSum / length / CLEAR_STEP);
    first.length += length;
    second.length += length;
    first.upperLineLength += upperLineLength;
    second.upperLineLength -= upperLineLength;
    first.lighterLength += lighterLength;
    second.lighterLength -= lighterLength;
  }
  return segments.map(({ index, area }) => {
    const { length, upperLineLength, lighterLength } = sums[index];
    const sideLength = left[index] + right[index];
    const perimeter = length + top[index] + bottom[index] + sideLength;
    const meanWidth = (2 * area) / perimeter;
    return {
      perimeter,
      topBorderFraction: top[index] / perimeter,
      bottomBorderFraction: bottom[index] / perimeter,
      sideBorderFraction: sideLength / perimeter,
      upperLineFraction: upperLineLength / perimeter,
      trimScore: lighterLength / perimeter + Math.max(0, Math.log(TRIM_WIDTH / meanWidth)),
    };
  });
}
