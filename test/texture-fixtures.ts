import sharp from 'sharp';

import { readRgba } from './rgba-image-fixture';

/**
 * Measures the mean absolute RGB difference between adjacent columns, and between adjacent rows, of an encoded tile.
 * Returns the larger ratio of the wrap edge's difference to the `quantile` of the interior ones. The maximum would
 * let one mortar joint excuse any seam.
 */
export async function measureWrapEdgeRatio(tile: string | Uint8Array, quantile = 0.95) {
  const { pixels, width, height } = await readRgba(sharp(tile));
  const columnDifferences = new Float64Array(width);
  const rowDifferences = new Float64Array(height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = 4 * (row * width + column);
      const rightOffset = 4 * (row * width + ((column + 1) % width));
      const lowerOffset = 4 * (((row + 1) % height) * width + column);
      for (let channel = 0; channel < 3; channel++) {
        columnDifferences[column] += Math.abs(pixels[offset + channel] - pixels[rightOffset + channel]);
        rowDifferences[row] += Math.abs(pixels[offset + channel] - pixels[lowerOffset + channel]);
      }
    }
  }
  const ratios = [columnDifferences, rowDifferences].map((differences) => {
    const interiorDifferences = differences.slice(0, -1).sort();
    return (
      differences[differences.length - 1] /
      interiorDifferences[Math.floor(quantile * interiorDifferences.length)]
    );
  });
  return Math.max(...ratios);
}
