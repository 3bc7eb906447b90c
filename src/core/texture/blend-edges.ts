import { cropRgbaImage } from '../geometry/crop-rgba-image';
import { createRectangleAtOrigin } from '../geometry/rectangle';
import type { RgbaImage } from '../geometry/types';
import { GOLDEN_RATIO } from '../golden-ratio';
import { findMinimumCostSeam } from './minimum-cost-seam';

/** Fractions of the image's side. */
const OVERLAP_FRACTION = 0.12;
const MIN_PERIOD_FRACTION = 0.5;
const FEATHER_FRACTION = 0.004;

const PERIOD_SAMPLE_COUNT = 1500;
/** A tile of half the side must match this much better than a whole one, because a short tile repeats visibly. */
const SHORT_PERIOD_PENALTY = 0.15;

/** Addresses pixels as lines along one axis: pixel index = line * lineStride + position * positionStride. */
interface AxisView {
  readonly pixels: Uint8Array;
  readonly lineCount: number;
  readonly lineLength: number;
  readonly lineStride: number;
  readonly positionStride: number;
}

type Axis = 'width' | 'height';

function createAxisView({ pixels, width, height }: RgbaImage, axis: Axis): AxisView {
  return axis === 'width'
    ? { pixels, lineCount: height, lineLength: width, lineStride: width, positionStride: 1 }
    : { pixels, lineCount: width, lineLength: height, lineStride: 1, positionStride: width };
}

/** Returns the shift at which the image best resembles its first `overlap` pixels, such as a whole number of bricks. */
function findPeriod(
  { pixels, lineCount, lineLength, lineStride, positionStride }: AxisView,
  overlap: number,
): number {
  const sampleOffsets = Int32Array.from({ length: PERIOD_SAMPLE_COUNT }, (_, index) => {
    const line = Math.floor(((index * GOLDEN_RATIO) % 1) * lineCount);
    return 4 * (line * lineStride + Math.floor((index * overlap) / PERIOD_SAMPLE_COUNT) * positionStride);
  });
  const sampleValues = sampleOffsets.map(
    (offset) => pixels[offset] + pixels[offset + 1] + pixels[offset + 2],
  );
  let bestPeriod = lineLength - overlap;
  let bestCost = Infinity;
  for (let period = bestPeriod; period >= MIN_PERIOD_FRACTION * lineLength; period--) {
    const shift = 4 * period * positionStride;
    const weight = 1 + 2 * SHORT_PERIOD_PENALTY * (1 - period / lineLength);
    let cost = 0;
    for (let index = 0; index < PERIOD_SAMPLE_COUNT && cost < bestCost; index++) {
      const offset = sampleOffsets[index] + shift;
      const difference = pixels[offset] + pixels[offset + 1] + pixels[offset + 2] - sampleValues[index];
      cost += weight * difference * difference;
    }
    if (cost < bestCost) [bestPeriod, bestCost] = [period, cost];
  }
  return bestPeriod;
}

/** For each line, the mean of `channel` in the trailing overlap less that in the leading one, smoothed cyclically. */
function measureToneSteps(view: AxisView, period: number, overlap: number, channel: number): Float32Array {
  const { pixels, lineCount, lineStride, positionStride } = view;
  const shift = 4 * period * positionStride;
  const lineSums = new Float32Array(lineCount).map((_, line) => {
    let sum = 0;
    let offset = 4 * line * lineStride + channel;
    for (let position = 0; position < overlap; position++, offset += 4 * positionStride) {
      sum += pixels[offset + shift] - pixels[offset];
    }
    return sum;
  });
  const radius = Math.floor((OVERLAP_FRACTION * lineCount) / 2);
  let windowSum = 0;
  for (let line = -radius - 1; line < radius; line++) windowSum += lineSums[(line + lineCount) % lineCount];
  return lineSums.map((_, line) => {
    windowSum +=
      lineSums[(line + radius) % lineCount] - lineSums[(line - radius - 1 + lineCount) % lineCount];
    return windowSum / (overlap * (2 * radius + 1));
  });
}

/** For each line, the position in the overlap where its two layers differ least, `margin` or more from its ends. */
function findCut(
  view: AxisView,
  period: number,
  overlap: number,
  margin: number,
  toneSteps: Float32Array[],
): Int32Array {
  const { pixels, lineCount, lineStride, positionStride } = view;
  const shift = 4 * period * positionStride;
  const candidateCount = overlap - 2 * margin;
  const costs = new Float32Array(lineCount * candidateCount);
  for (let line = 0; line < lineCount; line++) {
    const [redStep, greenStep, blueStep] = toneSteps.map((steps) => steps[line]);
    for (let candidate = 0; candidate < candidateCount; candidate++) {
      const offset = 4 * (line * lineStride + (margin + candidate) * positionStride);
      const red = pixels[offset + shift] - pixels[offset] - redStep;
      const green = pixels[offset + shift + 1] - pixels[offset + 1] - greenStep;
      const blue = pixels[offset + shift + 2] - pixels[offset + 2] - blueStep;
      costs[line * candidateCount + candidate] = red * red + green * green + blue * blue;
    }
  }
  return findMinimumCostSeam(costs, candidateCount).map((candidate) => margin + candidate);
}

function blendAxis(image: RgbaImage, axis: Axis): RgbaImage {
  const source = createAxisView(image, axis);
  const overlap = Math.floor(OVERLAP_FRACTION * source.lineLength);
  const featherRadius = Math.ceil(FEATHER_FRACTION * source.lineLength);
  if (overlap <= 2 * featherRadius) return image;

  const period = findPeriod(source, overlap);
  const toneSteps = [0, 1, 2].map((channel) => measureToneSteps(source, period, overlap, channel));
  const cut = findCut(source, period, overlap, featherRadius, toneSteps);
  const tile = cropRgbaImage(image, { ...createRectangleAtOrigin(image), [axis]: period });
  const target = createAxisView(tile, axis);
  const sourcePixels = source.pixels;
  const targetPixels = new Uint8ClampedArray(tile.pixels.buffer);
  const [sourceStride, targetStride] = [4 * source.positionStride, 4 * target.positionStride];
  const shift = period * sourceStride;
  for (let line = 0; line < source.lineCount; line++) {
    const [featherStart, featherEnd] = [cut[line] - featherRadius, cut[line] + featherRadius];
    for (let channel = 0; channel < 3; channel++) {
      const toneStep = toneSteps[channel][line];
      let sourceOffset = 4 * line * source.lineStride + channel;
      let targetOffset = 4 * line * target.lineStride + channel;
      for (let position = 0; position < overlap; position++) {
        let value =
          position < featherEnd ? sourcePixels[sourceOffset + shift] : sourcePixels[sourceOffset] + toneStep;
        if (position > featherStart && position < featherEnd) {
          value +=
            ((sourcePixels[sourceOffset] + toneStep - value) * (position - featherStart)) /
            (2 * featherRadius);
        }
        targetPixels[targetOffset] = value - (toneStep * position) / overlap;
        sourceOffset += sourceStride;
        targetOffset += targetStride;
      }
    }
  }
  return tile;
}

/**
 * Returns a smaller tile whose opposite edges continue each other. On each axis the image is cut at its period, and the
 * strip beyond the cut is laid over the start. Detail switches between the layers along a minimum-error seam, so nothing
 * shows twice as it would in a cross-fade, while tone changes gradually across the overlap.
 */
export function blendEdges(image: RgbaImage): RgbaImage {
  return blendAxis(blendAxis(image, 'width'), 'height');
}
