import type { Patch } from './patches';
import type { Superpixels } from './superpixels';

/** Evidence for or against a wall that does not depend on any tap. Each fraction is of the perimeter. */
export interface SegmentLayout {
  /** Cracks. */
  readonly perimeter: number;
  readonly topBorderFraction: number;
  readonly bottomBorderFraction: number;
  readonly sideBorderFraction: number;
  /** Straight lines above minus those below: a wall is below the ceiling line. */
  readonly upperLineFraction: number;
}

export function measureLayouts(
  superpixels: Superpixels,
  segments: readonly Patch[],
  segmentByLabel: readonly Patch[],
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
  return segments.map(({ index, links }) => {
    const sideLength = left[index] + right[index];
    const perimeter = links.reduce(
      (sum, { length }) => sum + length,
      top[index] + bottom[index] + sideLength,
    );
    return {
      perimeter,
      topBorderFraction: top[index] / perimeter,
      bottomBorderFraction: bottom[index] / perimeter,
      sideBorderFraction: sideLength / perimeter,
      upperLineFraction: links.reduce((sum, { upperLineLength }) => sum + upperLineLength, 0) / perimeter,
    };
  });
}
