import type { RgbaImage } from '../geometry/types';
import { getNearbyCells, type Cell } from './cell-grid';
import { dividePixel, getMedianColor, type LinearColor, type LogColor } from './linear-color';
import type { MaskedCell, OldPaint } from './old-paints';
import { measurePaintDistance } from './paint-distance';
import type { PhotoAnalysis } from './photo-analysis';

/** The illumination that byte 255 of `PaintMaps.illumination` stands for. */
export const ILLUMINATION_MAP_RANGE = 4;
/** In cells. It covers pixels of a paint that lie in a cell where another paint has the majority. */
const PRESENCE_RADIUS = 1;

/** One pixel per cell. They tell the shader where each of several old paints is. */
export interface PaintMaps {
  /** Channel `i` is 255 in and around the cells of paint `i`. */
  readonly presence: RgbaImage;
  /** The square root of the local illumination, for pixels that mix two paints. */
  readonly illumination: RgbaImage;
}

/** The index into `paints` of each masked cell, by cell index. Other cells hold -1. */
function labelCells(
  analysis: PhotoAnalysis,
  maskedCells: readonly MaskedCell[],
  paints: readonly OldPaint[],
): Int8Array {
  const { grid, segmentByCell, shadeLimits } = analysis;
  const labels = new Int8Array(grid.cells.length).fill(-1);
  paints.forEach(({ cells }, label) => cells.forEach(({ index }) => (labels[index] = label)));
  const findNearestPaint = (logColor: LogColor): number => {
    const distances = paints.map(({ surface }) =>
      measurePaintDistance(surface.logColor, logColor, shadeLimits),
    );
    return distances.indexOf(Math.min(...distances));
  };
  for (const { index, logColor, coverage } of maskedCells) {
    if (labels[index] >= 0 || coverage < 0.25) continue;
    // A whole segment takes one label, so that no border runs through a smooth gradient.
    const segment = logColor === grid.cells[index].logColor ? segmentByCell[index] : null;
    labels[index] = findNearestPaint(segment?.logColor ?? logColor);
  }
  return labels;
}

export function createPaintMaps(
  analysis: PhotoAnalysis,
  maskedCells: readonly MaskedCell[],
  paints: readonly OldPaint[],
  albedos: readonly LinearColor[],
): PaintMaps {
  const { grid } = analysis;
  const labels = labelCells(analysis, maskedCells, paints);
  const lightByCell = new Map<number, LinearColor>();
  for (const { index, color } of maskedCells) {
    if (labels[index] >= 0) lightByCell.set(index, dividePixel(color, albedos[labels[index]]));
  }

  const presence = new Uint8Array(grid.cells.length * 4);
  const illumination = new Uint8Array(grid.cells.length * 4);
  const filledCells: Cell[] = grid.cells.filter(({ index }) => labels[index] >= 0);
  for (const cell of filledCells) {
    const offset = cell.index * 4;
    const nearbyCells = getNearbyCells(grid, cell, PRESENCE_RADIUS).filter(({ index }) => labels[index] >= 0);
    for (const { index } of nearbyCells) presence[offset + labels[index]] = 255;
    const light = getMedianColor(nearbyCells.map(({ index }) => lightByCell.get(index)!));
    for (let channel = 0; channel < 3; channel++) {
      illumination[offset + channel] = Math.round(
        255 * Math.sqrt(Math.min(1, light[channel] / ILLUMINATION_MAP_RANGE)),
      );
    }
    presence[offset + 3] = illumination[offset + 3] = 255;
  }

  // Breadth-first search copies the nearest labeled cell into all others, for the mask's thin parts.
  const [presenceWords, illuminationWords] = [
    new Uint32Array(presence.buffer),
    new Uint32Array(illumination.buffer),
  ];
  for (const cell of filledCells) {
    for (const neighbor of getNearbyCells(grid, cell, 1)) {
      if (presenceWords[neighbor.index] !== 0) continue;
      presenceWords[neighbor.index] = presenceWords[cell.index];
      illuminationWords[neighbor.index] = illuminationWords[cell.index];
      filledCells.push(neighbor);
    }
  }
  const { width, height } = grid;
  return {
    presence: { width, height, pixels: presence },
    illumination: { width, height, pixels: illumination },
  };
}
