import { getAxes, getLineOffset, type Line } from './lines';
import { getContrastGain, type LogColorImage } from './log-color-image';

// Measured with `npm run evaluate:selection`.
/** Horizontal pixels per vertical pixel of a corner between two walls. */
const MAX_SLOPE = 0.25;
/** Pixels. */
const MIN_LENGTH = 36;
/** Log units between the two surfaces. */
const MIN_STEP = 0.02;
/** The fraction of the line's extent within the selection that must show the step. */
const MIN_VISIBLE_FRACTION = 0.65;
/** Pixels from the line to a sample. A thin groove or cable ends within this distance. */
const SAMPLE_DISTANCE = 3;
/** Pixels between two samples along the line. */
const SAMPLE_SPACING = 3;

interface CornerSample {
  readonly beforePixel: number;
  readonly afterPixel: number;
  /** The sign of the luminance step, or 0 if none is visible. */
  readonly stepSign: number;
}

/** A line that may be a corner between two walls or a ceiling line, sampled across the whole photo. */
export interface CornerCandidate {
  readonly line: Line;
  /** Those with a visible step come first. */
  readonly samples: readonly CornerSample[];
}

function sampleLine(image: LogColorImage, { isSteep, intercept, slope }: Line): CornerSample[] {
  const { luminance } = image;
  const { majorStride, minorStride, majorSize, minorSize } = getAxes(image, isSteep);
  const offset = SAMPLE_DISTANCE * minorStride;
  const samples: CornerSample[] = [];
  for (let major = 0; major < majorSize; major += SAMPLE_SPACING) {
    const minor = (intercept + slope * (major + 0.5)) | 0;
    if (minor < 2 * SAMPLE_DISTANCE || minor >= minorSize - 2 * SAMPLE_DISTANCE) continue;
    const pixel = major * majorStride + minor * minorStride;
    const step = luminance[pixel + offset] - luminance[pixel - offset];
    const wideStep = luminance[pixel + 2 * offset] - luminance[pixel - 2 * offset];
    const sign = step < 0 ? -1 : 1;
    const minStep = MIN_STEP / getContrastGain(luminance[pixel]);
    // The step must persist at twice the distance, and exceed what a smooth gradient would give.
    const isVisible = sign * wideStep >= minStep && sign * (2 * step - wideStep) >= minStep;
    samples.push({ beforePixel: pixel - offset, afterPixel: pixel + offset, stepSign: isVisible ? sign : 0 });
  }
  return samples
    .filter(({ stepSign }) => stepSign !== 0)
    .concat(samples.filter(({ stepSign }) => stepSign === 0));
}

/** Strongest first. */
export function findCornerCandidates(image: LogColorImage, lines: readonly Line[]): CornerCandidate[] {
  const getStrength = ({ start, end, contrast }: Line): number => (end - start) * contrast;
  return lines
    .filter(({ isSteep, intercept, slope, start, end }) =>
      isSteep
        ? Math.abs(slope) <= MAX_SLOPE
        : end - start >= MIN_LENGTH && intercept + (slope * (start + end)) / 2 < image.height / 2,
    )
    .sort((first, second) => getStrength(second) - getStrength(first))
    .map((line) => ({ line, samples: sampleLine(image, line) }));
}

function isDuplicate(line: Line, { isSteep, intercept, slope, start, end }: Line): boolean {
  const major = (start + end) / 2;
  const minor = intercept + slope * major;
  const midpoint = isSteep ? { x: minor, y: major } : { x: major, y: minor };
  return line.isSteep === isSteep && Math.abs(getLineOffset(line, midpoint)) < 2 * SAMPLE_DISTANCE;
}

/** A corner is a line that divides the selection from end to end with a luminance step of one sign. */
export function findCorners(
  candidates: readonly CornerCandidate[],
  labels: Uint16Array,
  selectedFlags: Uint8Array,
): Line[] {
  const corners: Line[] = [];
  for (const { line, samples } of candidates) {
    let interiorCount = 0;
    let signSum = 0;
    for (let index = 0; index < samples.length; index++) {
      const sample = samples[index];
      if (sample.stepSign === 0 && Math.abs(signSum) < MIN_LENGTH / SAMPLE_SPACING) break;
      if (!selectedFlags[labels[sample.beforePixel]] || !selectedFlags[labels[sample.afterPixel]]) continue;
      interiorCount++;
      signSum += sample.stepSign;
    }
    const isCorner =
      Math.abs(signSum) >= Math.max(MIN_LENGTH / SAMPLE_SPACING, MIN_VISIBLE_FRACTION * interiorCount);
    if (isCorner && !corners.some((corner) => isDuplicate(line, corner))) corners.push(line);
  }
  return corners;
}
