import { convertRgbToLab, createLab } from '../../color/lab';
import { computeDeltaE76 } from '../../color/lab-difference';
import { TILE_HEIGHT, TILE_WIDTH, type TileGrid } from './tile-grid';

/** Returns the mask of a tile's pixels that are within `tolerance` of the seed color and on no barrier. */
export type TileClassifier = (tileIndex: number, tolerance: number) => number;

const { ceil } = Math;

/**
 * `pixels` holds one little-endian RGBA word for each pixel, and `blockedMasks` one mask for each tile.
 * Colors and tiles are evaluated on first use, so the work is proportional to the filled area.
 *
 * A color's similarity is 255 minus the lowest tolerance that accepts it, and at least 1. The scale is
 * inverted so that the 0 in a new typed array fails every comparison and can mean "not computed yet".
 */
export function createTileClassifier(
  grid: TileGrid,
  pixels: Int32Array,
  seedColor: number,
  blockedMasks: Int32Array,
): TileClassifier {
  const { width, height, stride, tileCount } = grid;
  const seedLab = convertRgbToLab(seedColor & 255, (seedColor >> 8) & 255, (seedColor >> 16) & 255);
  const lab = createLab();
  const similarityByColor = new Uint8Array(1 << 24);
  // acceptedMasks[i] is valid for each threshold with highestRejected[i] < threshold ≤ lowestAccepted[i].
  const acceptedMasks = new Int32Array(tileCount);
  const lowestAccepted = new Uint8Array(tileCount);
  const highestRejected = new Uint8Array(tileCount);

  function computeSimilarity(color: number): number {
    convertRgbToLab(color & 255, (color >> 8) & 255, color >> 16, lab);
    // A tolerance accepts a ΔE76 of up to half its value.
    const tolerance = ceil(2 * computeDeltaE76(lab, seedLab));
    return (similarityByColor[color] = tolerance < 255 ? 255 - tolerance : 1);
  }

  function scanTile(tileIndex: number, threshold: number): number {
    // Hermes keeps locals in registers, but reloads a captured variable on each use.
    const colors = pixels;
    const similarities = similarityByColor;
    const tileRow = (tileIndex / stride) | 0;
    const left = (tileIndex - tileRow * stride) * TILE_WIDTH;
    const top = (tileRow - 1) * TILE_HEIGHT;
    const columnCount = left + TILE_WIDTH <= width ? TILE_WIDTH : width - left;
    const rowCount = top < 0 || left >= width ? 0 : top + TILE_HEIGHT <= height ? TILE_HEIGHT : height - top;
    let mask = 0;
    let lowest = 255;
    let highest = 0;
    for (let row = 0; row < rowCount; row++) {
      const start = (top + row) * width + left;
      const end = start + columnCount;
      let rowMask = (1 << columnCount) - 1;
      for (let index = start; index < end; index++) {
        let similarity = similarities[colors[index] & 0xffffff];
        if (similarity >= lowest) continue;
        if (similarity === 0) similarity = computeSimilarity(colors[index] & 0xffffff);
        if (similarity < threshold) {
          rowMask -= 1 << (index - start);
          if (similarity > highest) highest = similarity;
        } else if (similarity < lowest) {
          lowest = similarity;
        }
      }
      mask |= rowMask << (row * TILE_WIDTH);
    }
    lowestAccepted[tileIndex] = lowest;
    highestRejected[tileIndex] = highest;
    return (acceptedMasks[tileIndex] = mask & ~blockedMasks[tileIndex]);
  }

  return function getAcceptedMask(tileIndex, tolerance) {
    const threshold = 255 - tolerance;
    return threshold <= lowestAccepted[tileIndex] && threshold > highestRejected[tileIndex]
      ? acceptedMasks[tileIndex]
      : scanTile(tileIndex, threshold);
  };
}
