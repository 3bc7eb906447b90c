import { createSampler, PIXEL_COUNT, RESOLUTION, type Sampler, standardizeField } from './field';
import { clamp, drawNormal, drawUniform } from './math';

interface NoiseOptions {
  /** Feature width over feature height. The wavelength is that of the shorter axis. */
  readonly aspectRatio?: number;
  /** By default, octaves are added down to the size of a pixel. */
  readonly octaveCount?: number;
  /** Amplitude of an octave relative to the previous one. */
  readonly persistence?: number;
}

/** For each pixel, the four lattice nodes of a periodic cubic B-spline and their weights. */
function createSplineTaps(nodeCount: number): { nodes: Int32Array; weights: Float32Array } {
  const nodes = new Int32Array(RESOLUTION * 4);
  const weights = new Float32Array(RESOLUTION * 4);
  const phase = drawUniform();
  for (let pixel = 0; pixel < RESOLUTION; pixel++) {
    const position = (pixel * nodeCount) / RESOLUTION + phase;
    const fraction = position % 1;
    const complement = 1 - fraction;
    weights[pixel * 4] = complement ** 3 / 6;
    weights[pixel * 4 + 1] = 2 / 3 - fraction ** 2 + fraction ** 3 / 2;
    weights[pixel * 4 + 2] = 2 / 3 - complement ** 2 + complement ** 3 / 2;
    weights[pixel * 4 + 3] = fraction ** 3 / 6;
    for (let tap = 0; tap < 4; tap++) nodes[pixel * 4 + tap] = (Math.floor(position) + tap) % nodeCount;
  }
  return { nodes, weights };
}

function addOctave(field: Float32Array, columnCount: number, rowCount: number, amplitude: number): void {
  const size = RESOLUTION;
  const horizontal = createSplineTaps(columnCount);
  const vertical = createSplineTaps(rowCount);
  const latticeRow = new Float32Array(columnCount);
  const expandedRows = new Float32Array(rowCount * size);
  for (let row = 0; row < rowCount; row++) {
    for (let node = 0; node < columnCount; node++) latticeRow[node] = drawNormal() * amplitude;
    for (let tap = 0; tap < size * 4; tap++) {
      expandedRows[row * size + (tap >> 2)] += latticeRow[horizontal.nodes[tap]] * horizontal.weights[tap];
    }
  }
  for (let tap = 0; tap < size * 4; tap++) {
    const targetOffset = (tap >> 2) * size;
    const sourceOffset = vertical.nodes[tap] * size;
    const weight = vertical.weights[tap];
    for (let column = 0; column < size; column++) {
      field[targetOffset + column] += expandedRows[sourceOffset + column] * weight;
    }
  }
}

/** Periodic fractal noise with mean 0 and deviation 1. `tileSize` and `wavelength` are millimeters. */
export function createNoise(
  tileSize: number,
  wavelength: number,
  { aspectRatio = 1, octaveCount = Infinity, persistence = 0.6 }: NoiseOptions = {},
): Sampler {
  const field = new Float32Array(PIXEL_COUNT);
  for (let octave = 0; octave < octaveCount; octave++) {
    const nodeCount = (tileSize / wavelength) * 2 ** octave;
    if (octave > 0 && nodeCount > RESOLUTION * 1.4) break;
    const columnCount = clamp(Math.round(nodeCount / Math.max(aspectRatio, 1)), 1, RESOLUTION);
    const rowCount = clamp(Math.round(nodeCount * Math.min(aspectRatio, 1)), 1, RESOLUTION);
    addOctave(field, columnCount, rowCount, persistence ** octave);
  }
  return createSampler(standardizeField(field), tileSize);
}
