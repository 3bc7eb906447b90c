import { LINEAR_BY_BYTE } from '../color/lab';
import type { RgbaImage, Size } from '../geometry/types';
import { convertLinearToLog, type LinearColor, type LogColor } from './linear-color';

/** The long edge, in pixels, of the copy of the photo that the paint model analyzes. */
export const ANALYSIS_EDGE = 256;
/** Pixels of the analyzed copy. */
export const CELL_EDGE = 4;

export interface Cell {
  readonly index: number;
  readonly column: number;
  readonly row: number;
  readonly color: LinearColor;
  readonly logColor: LogColor;
}

/** `width` and `height` count cells. */
export interface CellGrid extends Size {
  readonly image: RgbaImage;
  /** Row-major. */
  readonly cells: readonly Cell[];
}

export function getPixelColor({ pixels }: RgbaImage, pixelIndex: number): LinearColor {
  const offset = pixelIndex * 4;
  return [
    LINEAR_BY_BYTE[pixels[offset]],
    LINEAR_BY_BYTE[pixels[offset + 1]],
    LINEAR_BY_BYTE[pixels[offset + 2]],
  ];
}

/**
 * Averages the cell's pixels on the more populous side of its mean brightness. Unlike a plain mean,
 * this ignores mortar and siding lines and does not blend the two sides of an edge.
 */
function measureMajorityColor(
  { pixels, width, height }: RgbaImage,
  column: number,
  row: number,
): LinearColor {
  const rowStride = width * 4;
  const firstOffset = (row * width + column) * CELL_EDGE * 4;
  const endOffset = Math.min((row + 1) * CELL_EDGE, height) * rowStride;
  const rowLength = Math.min(CELL_EDGE, width - column * CELL_EDGE) * 4;
  const offsets: number[] = [];
  const brightnesses: number[] = [];
  let totalBrightness = 0;
  for (let rowOffset = firstOffset; rowOffset < endOffset; rowOffset += rowStride) {
    for (let offset = rowOffset; offset < rowOffset + rowLength; offset += 4) {
      const brightness = pixels[offset] + pixels[offset + 1] + pixels[offset + 2];
      offsets.push(offset);
      brightnesses.push(brightness);
      totalBrightness += brightness;
    }
  }
  const pixelCount = offsets.length;
  const meanBrightness = totalBrightness / pixelCount;
  let brightCount = 0;
  for (let index = 0; index < pixelCount; index++) if (brightnesses[index] >= meanBrightness) brightCount++;
  const isMajorityBright = 2 * brightCount >= pixelCount;
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let index = 0; index < pixelCount; index++) {
    if (brightnesses[index] >= meanBrightness !== isMajorityBright) continue;
    red += LINEAR_BY_BYTE[pixels[offsets[index]]];
    green += LINEAR_BY_BYTE[pixels[offsets[index] + 1]];
    blue += LINEAR_BY_BYTE[pixels[offsets[index] + 2]];
  }
  const majorityCount = isMajorityBright ? brightCount : pixelCount - brightCount;
  return [red / majorityCount, green / majorityCount, blue / majorityCount];
}

export function createCellGrid(image: RgbaImage): CellGrid {
  const width = Math.ceil(image.width / CELL_EDGE);
  const height = Math.ceil(image.height / CELL_EDGE);
  const cells: Cell[] = [];
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const color = measureMajorityColor(image, column, row);
      cells.push({ index: cells.length, column, row, color, logColor: convertLinearToLog(color) });
    }
  }
  return { image, width, height, cells };
}

/** The cells within `radius` columns and rows of `center`, including it. */
export function getNearbyCells({ cells, width, height }: CellGrid, center: Cell, radius: number): Cell[] {
  const nearbyCells: Cell[] = [];
  const lastRow = Math.min(height - 1, center.row + radius);
  const firstColumn = Math.max(0, center.column - radius);
  const lastColumn = Math.min(width - 1, center.column + radius);
  for (let row = Math.max(0, center.row - radius); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++)
      nearbyCells.push(cells[row * width + column]);
  }
  return nearbyCells;
}
