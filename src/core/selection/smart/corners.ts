import type { Line } from './lines';
import type { LogColorImage } from './log-color-image';

// Measured with `npm run evaluate:selection`.
/** Horizontal pixels per vertical pixel. */
const MAX_SLOPE = 0.25;
/** Pixels. */
const MIN_LENGTH = 36;
/** Log units between the two walls. */
const MIN_STEP = 0.025;
/** The fraction of the line's extent within the selection that must show the step. */
const MIN_VISIBLE_SHARE = 0.7;
/** Pixels from the line to a sample. A thin groove or cable ends within this distance. */
const SAMPLE_DISTANCE = 3;
/** Pixels between two sampled rows. */
const ROW_STRIDE = 3;

interface CornerSample {
  readonly leftPixel: number;
  readonly rightPixel: number;
  /** The sign of the luminance step, or 0 if none is visible. */
  readonly stepSign: number;
}

/** A nearly vertical line, sampled over the whole height of the photo. */
export interface CornerCandidate {
  readonly line: Line;
  readonly samples: readonly CornerSample[];
}

function sampleLine({ luminance, width, height }: LogColorImage, { intercept, slope }: Line): CornerSample[] {
  const samples: CornerSample[] = [];
  for (let y = 0; y < height; y += ROW_STRIDE) {
    const x = Math.floor(intercept + slope * (y + 0.5));
    if (x < 2 * SAMPLE_DISTANCE || x >= width - 2 * SAMPLE_DISTANCE) continue;
    const leftPixel = y * width + x - SAMPLE_DISTANCE;
    const rightPixel = y * width + x + SAMPLE_DISTANCE;
    const step = luminance[rightPixel] - luminance[leftPixel];
    const wideStep = luminance[rightPixel + SAMPLE_DISTANCE] - luminance[leftPixel - SAMPLE_DISTANCE];
    const sign = step < 0 ? -1 : 1;
    // The step must persist at twice the distance, and exceed what a smooth gradient would give.
    const isVisible = sign * wideStep >= MIN_STEP && sign * (2 * step - wideStep) >= MIN_STEP;
    samples.push({ leftPixel, rightPixel, stepSign: isVisible ? sign : 0 });
  }
  return samples;
}

export function findCornerCandidates(image: LogColorImage, lines: readonly Line[]): CornerCandidate[] {
  return lines
    .filter(({ isSteep, slope }) => isSteep && Math.abs(slope) <= MAX_SLOPE)
    .map((line) => ({ line, samples: sampleLine(image, line) }));
}

/** A corner is a line that divides the selection from top to bottom with a luminance step of one sign. */
export function findCorners(
  candidates: readonly CornerCandidate[],
  labels: Uint16Array,
  selectedFlags: Uint8Array,
): Line[] {
  function isCorner({ samples }: CornerCandidate): boolean {
    let interiorCount = 0;
    let signSum = 0;
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index];
      if (!selectedFlags[labels[sample.leftPixel]] || !selectedFlags[labels[sample.rightPixel]]) continue;
      interiorCount++;
      signSum += sample.stepSign;
    }
    return Math.abs(signSum) >= Math.max(MIN_LENGTH / ROW_STRIDE, MIN_VISIBLE_SHARE * interiorCount);
  }
  return candidates.filter(isCorner).map(({ line }) => line);
}
