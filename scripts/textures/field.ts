/** Pixels along a tile's side. A power of two, so that a bit mask wraps coordinates. */
export const RESOLUTION = 1024;
export const PIXEL_COUNT = RESOLUTION * RESOLUTION;
const COORDINATE_MASK = RESOLUTION - 1;

/** A function of a position in millimeters that repeats with the tile. */
export type Sampler = (x: number, y: number) => number;

export function getWrappedIndex(column: number, row: number): number {
  return (row & COORDINATE_MASK) * RESOLUTION + (column & COORDINATE_MASK);
}

/** Interpolates `field` bilinearly over a tile of `tileSize` millimeters. */
export function createSampler(field: Float32Array, tileSize: number): Sampler {
  const pixelsPerMillimeter = RESOLUTION / tileSize;
  return (x, y) => {
    const pixelX = x * pixelsPerMillimeter;
    const pixelY = y * pixelsPerMillimeter;
    const column = Math.floor(pixelX);
    const row = Math.floor(pixelY);
    const fractionX = pixelX - column;
    const topLeft = field[getWrappedIndex(column, row)];
    const bottomLeft = field[getWrappedIndex(column, row + 1)];
    const top = topLeft + (field[getWrappedIndex(column + 1, row)] - topLeft) * fractionX;
    const bottom = bottomLeft + (field[getWrappedIndex(column + 1, row + 1)] - bottomLeft) * fractionX;
    return top + (bottom - top) * (pixelY - row);
  };
}

/** Rescales `field` in place to mean 0 and standard deviation 1. */
export function standardizeField(field: Float32Array): Float32Array {
  let sum = 0;
  let squareSum = 0;
  for (let index = 0; index < PIXEL_COUNT; index++) {
    sum += field[index];
    squareSum += field[index] * field[index];
  }
  const mean = sum / PIXEL_COUNT;
  const deviation = Math.sqrt(squareSum / PIXEL_COUNT - mean * mean);
  for (let index = 0; index < PIXEL_COUNT; index++) field[index] = (field[index] - mean) / deviation;
  return field;
}

function blurRowsAndTranspose(field: Float32Array, radius: number): Float32Array {
  const result = new Float32Array(PIXEL_COUNT);
  for (let row = 0; row < RESOLUTION; row++) {
    let sum = 0;
    for (let column = -radius; column <= radius; column++) sum += field[getWrappedIndex(column, row)];
    for (let column = 0; column < RESOLUTION; column++) {
      result[column * RESOLUTION + row] = sum / (2 * radius + 1);
      sum += field[getWrappedIndex(column + radius + 1, row)] - field[getWrappedIndex(column - radius, row)];
    }
  }
  return result;
}

/** A wrapping box blur of `radius` pixels. */
export function blurField(field: Float32Array, radius: number): Float32Array {
  return blurRowsAndTranspose(blurRowsAndTranspose(field, radius), radius);
}
