import { CELL_EDGE, getPixelColor, type Cell, type CellGrid } from './cell-grid';
import { convertLinearToLog, type LinearColor } from './linear-color';
import { measurePaintDistance, TEXTURE_LIMITS } from './paint-distance';
import { measureBorderColors } from './paint-edges';
import type { PhotoAnalysis } from './photo-analysis';
import { getPoolingDepth } from './room';
import { createSurface, type Surface } from './surface';

/** The paint shader keeps one old paint in each RGB channel of its presence map. */
export const MAX_OLD_PAINT_COUNT = 3;
/** A further paint covers at least this fraction of the mask, and this many cells. */
const MIN_PAINT_FRACTION = 0.03;
const MIN_PAINT_CELL_COUNT = 12;
/** Above the limit of 1, because flattening a shadow looks worse than keeping a faint old color. */
const MIN_PAINT_DISTANCE = 1.25;
/** Linear. Below it, sheen and noise change the hue of a wall as much as another paint would. */
const MIN_DISTINCT_LEVEL = 0.08;
/** A mask with less than this fraction on its largest surface is trim or clutter, and is measured by itself. */
const MIN_SURFACE_FRACTION = 0.15;

/** A cell under a mask, with the color of its covered part. */
export interface MaskedCell extends Cell {
  /** From 0 to 1. */
  readonly coverage: number;
}

export interface OldPaint {
  readonly surface: Surface;
  /** The cells with this paint under the mask. */
  readonly cells: readonly Cell[];
}

/** `coverage` has one byte for each pixel of `grid.image`. */
export function findMaskedCells({ cells, image }: CellGrid, coverage: Uint8Array): MaskedCell[] {
  const { width, height } = image;
  const maskedCells: MaskedCell[] = [];
  for (const cell of cells) {
    const { index, column, row } = cell;
    const rowLength = Math.min(CELL_EDGE, width - column * CELL_EDGE);
    const endOffset = Math.min(height, (row + 1) * CELL_EDGE) * width;
    let coverageSum = 0;
    let peakCoverage = 0;
    let peakIndex = 0;
    for (let start = (row * width + column) * CELL_EDGE; start < endOffset; start += width) {
      for (let offset = start; offset < start + rowLength; offset++) {
        const pixelCoverage = coverage[offset];
        coverageSum += pixelCoverage;
        if (pixelCoverage <= peakCoverage) continue;
        peakCoverage = pixelCoverage;
        peakIndex = offset;
      }
    }
    const meanCoverage = coverageSum / (255 * CELL_EDGE * CELL_EDGE);
    if (meanCoverage >= 0.75) {
      maskedCells.push({
        index,
        column,
        row,
        color: cell.color,
        logColor: cell.logColor,
        coverage: meanCoverage,
      });
    } else if (meanCoverage > 0) {
      const color = getPixelColor(image, peakIndex);
      // A partly covered pixel mixes in the color of its surroundings, so it counts for less.
      const purity = (peakCoverage / 255) ** 4;
      maskedCells.push({
        index,
        column,
        row,
        color,
        logColor: convertLinearToLog(color),
        coverage: meanCoverage * purity,
      });
    }
  }
  return maskedCells;
}

function sumCoverage(cells: readonly MaskedCell[]): number {
  return cells.reduce((sum, { coverage }) => sum + coverage, 0);
}

/** Treats `maskedCells`, which is not empty, as one paint whatever the photo's surfaces are. */
export function createSinglePaint(grid: CellGrid, maskedCells: readonly MaskedCell[]): OldPaint {
  const minCoverage = sumCoverage(maskedCells) / maskedCells.length / 2;
  const cells = maskedCells.filter(({ coverage }) => coverage >= minCoverage);
  return { surface: createSurface(grid, cells), cells };
}

function arePaintsDistinct(analysis: PhotoAnalysis, first: OldPaint, second: OldPaint): boolean {
  if (first.surface.otherPaints.includes(second.surface)) return true;
  const { grid, shadeLimits } = analysis;
  const areColorsDistinct = ([firstColor, secondColor]: LinearColor[]): boolean =>
    measurePaintDistance(convertLinearToLog(firstColor), convertLinearToLog(secondColor), shadeLimits) >
    MIN_PAINT_DISTANCE;
  const medianColors = [first.surface.color, second.surface.color];
  return (
    medianColors.some((color) => Math.max(...color) >= MIN_DISTINCT_LEVEL) &&
    areColorsDistinct(medianColors) &&
    areColorsDistinct(measureBorderColors(grid, first.cells, second.cells) ?? medianColors)
  );
}

/** The largest wall with the paint of `surface`. Masks on either one are then measured against the same color. */
function findMainSurface(analysis: PhotoAnalysis, surface: Surface): Surface {
  const { walls, isSunny, mainSurfaceCache } = analysis;
  // Shade under a blue sky has so many tints that different paints would be joined.
  if (isSunny) return surface;
  if (!mainSurfaceCache.has(surface)) {
    // A surface that is no wall can be a wall's shaded part. A brighter one is a door or the ceiling.
    const candidates = walls.includes(surface)
      ? walls.slice(0, walls.indexOf(surface))
      : walls.filter(({ logColor }) => logColor.level > surface.logColor.level);
    const mainWall = candidates.find(
      (wall) =>
        Math.abs(wall.logColor.level - surface.logColor.level) <= getPoolingDepth(wall, surface) &&
        !arePaintsDistinct(analysis, { surface: wall, cells: wall.cells }, { surface, cells: surface.cells }),
    );
    mainSurfaceCache.set(surface, mainWall ? findMainSurface(analysis, mainWall) : surface);
  }
  return mainSurfaceCache.get(surface)!;
}

/** The paints under a mask, the most extensive first. `maskedCells` is not empty. */
export function findOldPaints(analysis: PhotoAnalysis, maskedCells: readonly MaskedCell[]): OldPaint[] {
  const { grid, surfaceByCell } = analysis;
  const cellsBySurface = new Map<Surface, MaskedCell[]>();
  for (const cell of maskedCells) {
    const cellSurface = surfaceByCell[cell.index];
    const { logColor } = grid.cells[cell.index];
    const isOnSurface =
      cell.logColor === logColor || measurePaintDistance(cell.logColor, logColor, TEXTURE_LIMITS) <= 1;
    if (!cellSurface || !isOnSurface) continue;
    const surface = findMainSurface(analysis, cellSurface);
    if (!cellsBySurface.has(surface)) cellsBySurface.set(surface, []);
    cellsBySurface.get(surface)!.push(cell);
  }
  const candidates = Array.from(cellsBySurface, ([surface, cells]) => ({
    surface,
    cells,
    area: sumCoverage(cells),
  }));
  const [largest, ...others] = candidates.sort((first, second) => second.area - first.area);
  const maskArea = sumCoverage(maskedCells);
  if (!largest || largest.area < MIN_SURFACE_FRACTION * maskArea)
    return [createSinglePaint(grid, maskedCells)];

  const paints: OldPaint[] = [largest];
  const minArea = Math.max(MIN_PAINT_CELL_COUNT, MIN_PAINT_FRACTION * maskArea);
  for (const candidate of others) {
    if (candidate.area < minArea || paints.length === MAX_OLD_PAINT_COUNT) break;
    if (paints.every((paint) => arePaintsDistinct(analysis, paint, candidate))) paints.push(candidate);
  }
  return paints;
}
