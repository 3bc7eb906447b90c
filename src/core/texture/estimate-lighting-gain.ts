import { clampValue } from '../clamp';
import type { RgbaImage } from '../geometry/types';

/** The gain that level 255 encodes in the result of `estimateLightingGain`. Level 128 is exactly 1. */
export const MAX_LIGHTING_GAIN = 255 / 128;

const SAMPLES_PER_SIDE = 64;
const GAIN_MAP_SIZE = 32;
/** Added before the logarithm, so that black pixels do not dominate the fit. */
const BLACK_LEVEL = 8;

/**
 * Products of the Legendre polynomials up to degree 2, without the constant. They are orthonormal on the unit square,
 * so the least-squares coefficient of each is its mean product with the samples.
 */
function evaluateBasis(unitX: number, unitY: number): number[] {
  const linearX = Math.sqrt(3) * (2 * unitX - 1);
  const linearY = Math.sqrt(3) * (2 * unitY - 1);
  const quadraticX = (Math.sqrt(5) / 2) * (linearX * linearX - 1);
  const quadraticY = (Math.sqrt(5) / 2) * (linearY * linearY - 1);
  return [
    linearX,
    linearY,
    quadraticX,
    quadraticY,
    linearX * linearY,
    linearX * quadraticY,
    quadraticX * linearY,
  ];
}

/**
 * Returns a small map of the RGB factors that cancel a light gradient, mixed light or vignetting in `image`.
 * The fit is a low-order polynomial in the logarithm, so only motifs nearly as large as the image disturb it.
 */
export function estimateLightingGain({ pixels, width, height }: RgbaImage): RgbaImage {
  const sampleCount = SAMPLES_PER_SIDE ** 2;
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    // A sheared grid visits every row and column, whereas a square one can fall on the mortar joints.
    const unitX = ((index % SAMPLES_PER_SIDE) + (index + 0.5) / sampleCount) / SAMPLES_PER_SIDE;
    const unitY = (index + 0.5) / sampleCount;
    const offset = 4 * (Math.floor(unitY * height) * width + Math.floor(unitX * width));
    return { offset, basis: evaluateBasis(unitX, unitY) };
  });
  const coefficientsByChannel = [0, 1, 2].map((channel) => {
    const logLevels = samples.map(({ offset }) => Math.log(pixels[offset + channel] + BLACK_LEVEL));
    const mean = logLevels.reduce((sum, logLevel) => sum + logLevel) / sampleCount;
    return samples[0].basis.map(
      (_, term) =>
        samples.reduce((sum, { basis }, index) => sum + (logLevels[index] - mean) * basis[term], 0) /
        sampleCount,
    );
  });

  const gainPixels = new Uint8Array(4 * GAIN_MAP_SIZE ** 2).fill(255);
  for (let row = 0; row < GAIN_MAP_SIZE; row++) {
    for (let column = 0; column < GAIN_MAP_SIZE; column++) {
      const basis = evaluateBasis((column + 0.5) / GAIN_MAP_SIZE, (row + 0.5) / GAIN_MAP_SIZE);
      const gainLevels = coefficientsByChannel.map((coefficients) => {
        const logLighting = basis.reduce((sum, value, term) => sum + value * coefficients[term], 0);
        const gain = clampValue(Math.exp(-logLighting), 1 / MAX_LIGHTING_GAIN, MAX_LIGHTING_GAIN);
        return Math.round((255 * gain) / MAX_LIGHTING_GAIN);
      });
      gainPixels.set(gainLevels, 4 * (row * GAIN_MAP_SIZE + column));
    }
  }
  return { pixels: gainPixels, width: GAIN_MAP_SIZE, height: GAIN_MAP_SIZE };
}
