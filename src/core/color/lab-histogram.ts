import type { RgbaImage } from '../geometry/types';
import { GOLDEN_RATIO } from '../golden-ratio';
import { convertRgbToLab, type Lab } from './lab';

export interface WeightedLab extends Lab {
  /** The number of sampled pixels that the color stands for. */
  weight: number;
}

/** k-means keeps its current assignment in each color. */
export interface HistogramColor extends WeightedLab {
  centerIndex: number;
  /** The squared ΔE76 from that center. */
  squaredDistance: number;
}

/** Limits the standard error of a shade's area fraction to 1.1 percentage points. */
const MAX_SAMPLE_COUNT = 2048;

/** Samples `image` evenly, and returns the mean color of each occupied cell of a 32×32×32 sRGB grid. */
export function buildLabHistogram({ pixels, width, height }: RgbaImage): HistogramColor[] {
  const sampleCount = Math.min(width * height, MAX_SAMPLE_COUNT);
  const interval = (width * height) / sampleCount;
  /** 1-based positions in `sums`; 0 marks an empty cell. */
  const positionByCell = new Uint16Array(1 << 15);
  const sums: { red: number; green: number; blue: number; count: number }[] = [];
  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    // An aperiodic offset within each interval keeps stripes from aliasing.
    const phase = sampleIndex * GOLDEN_RATIO;
    const offset = ((sampleIndex + phase - (phase | 0)) * interval) << 2;
    const red = pixels[offset];
    const green = pixels[offset + 1];
    const blue = pixels[offset + 2];
    const cell = (red >> 3) * 1024 + (green >> 3) * 32 + (blue >> 3);
    const position = positionByCell[cell];
    if (position === 0) {
      positionByCell[cell] = sums.push({ red, green, blue, count: 1 });
    } else {
      const sum = sums[position - 1];
      sum.red += red;
      sum.green += green;
      sum.blue += blue;
      sum.count++;
    }
  }
  const { round } = Math;
  return sums.map(({ red, green, blue, count }) => {
    const color = { l: 0, a: 0, b: 0, weight: count, centerIndex: 0, squaredDistance: 0 };
    convertRgbToLab(round(red / count), round(green / count), round(blue / count), color);
    return color;
  });
}
