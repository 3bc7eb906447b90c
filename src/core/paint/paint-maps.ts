import type { RgbaImage } from '../geometry/types';
import { getNearbyCells } from './cell-grid';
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

/** Copies the nearest filled pixel of both maps into the others, which the mask's thin parts sample. */
function fillTransparentPixels(presence: Uint32Array, illumination: Uint32Array, width: number): void {
  const queue: number[] = [];
  const copyPixel = (source: number, destination: number): void => {
    if (presence[destination] !== 0) return;
    presence[destination] = presence[source];
    illumination[destination] = illumination[source];
    queue.push(destination);
  };
  for (let index = 0; index < presence.length; index++) if (presence[index] !== 0) queue.push(index);
  for (const index of queue) {
    if (index % width > 0) copyPixel(index, index - 1);
    if ((index + 1) % width > 0) copyPixel(index, index + 1);
    if (index >= width) copyPixel(index, index - width);
    if (index + width < presence.length) copyPixel(index, index + width);
  }
}

export function createPaintMaps(
  analysis: PhotoAnalysis,
  maskedCells: readonly MaskedCell[],
  paints: readonly OldPaint[],
  albedos: readonly LinearColor[],
): PaintMaps {
  const { grid } = analysis;
  const labels = labelCells(analysis, maskedCells, paints);
  const lightByCell = new Array<LinearColor>(grid.cells.length);
  for (const { index, color } of maskedCells) {
    if (labels[index] >= 0) lightByCell[index] = dividePixel(color, albedos[labels[index]]);
  }

  const { width, height, cells } = grid;
  const presence = new Uint8Array(cells.length * 4);
  const illumination = new Uint8Array(cells.length * 4);
  for (const cell of cells) {
    if (labels[cell.index] < 0) continue;
    const offset = cell.index * 4;
    const lights: LinearColor[] = [];
    let isAmbiguous = false;
    for (const { index } of getNearbyCells(grid, cell, PRESENCE_RADIUS)) {
      if (labels[index] < 0) continue;
      presence[offset + labels[index]] = 255;
      lights.push(lightByCell[index]);
      isAmbiguous ||= labels[index] !== labels[cell.index];
    }
    const light = isAmbiguous ? getMedianColor(lights) : lightByCell[cell.index];
    for (let channel = 0; channel < 3; channel++) {
      illumination[offset + channel] = Math.round(
        255 * Math.sqrt(Math.min(1, light[channel] / ILLUMINATION_MAP_RANGE)),
      );
    }
    presence[offset + 3] = illumination[offset + 3] = 255;
  }
  fillTransparentPixels(new Uint32Array(presence.buffer), new Uint32Array(illumination.buffer), width);
  return {
    presence: { width, height, pixels: presence },
    illumination: { width, height, pixels: illumination },
  };
}
