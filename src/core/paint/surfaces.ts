import type { Cell, CellGrid } from './cell-grid';
import { convertLinearToLog, getMedianColor, type LinearColor, type LogColor } from './linear-color';
import { measurePaintDistance, TEXTURE_LIMITS, type ShadeLimits } from './paint-distance';
import { findSegments } from './segments';

/** Smaller segments belong to no surface. */
const MIN_SEGMENT_CELL_COUNT = 6;
/** Fractions of the area and of the rows of a surface's largest segment. */
const MIN_MAIN_SEGMENT_SHARE = 0.12;
const MIN_MAIN_SEGMENT_ROW_OVERLAP = 0.55;

/** An area of the photo that appears to have one paint. It depends on the photo alone, never on a mask. */
export interface Surface {
  /** The cells of the main segments, from which the paint is measured. */
  readonly cells: readonly Cell[];
  /** The median of `cells`. */
  readonly color: LinearColor;
  readonly logColor: LogColor;
  readonly outline: Outline;
}

/** The first and last row in each column. An empty column holds Infinity and -Infinity. */
interface Outline {
  readonly topRows: readonly number[];
  readonly bottomRows: readonly number[];
  readonly topRow: number;
  readonly bottomRow: number;
}

export interface SurfaceMap {
  readonly surfaces: readonly Surface[];
  /** By cell index. */
  readonly surfaceByCell: readonly (Surface | null)[];
  /** The connected part of its surface that each cell lies in. */
  readonly segmentByCell: readonly (Surface | null)[];
}

function traceOutline(cells: readonly Cell[], columnCount: number): Outline {
  const topRows = new Array<number>(columnCount).fill(Infinity);
  const bottomRows = new Array<number>(columnCount).fill(-Infinity);
  for (const { column, row } of cells) {
    if (row < topRows[column]) topRows[column] = row;
    if (row > bottomRows[column]) bottomRows[column] = row;
  }
  return { topRows, bottomRows, topRow: Math.min(...topRows), bottomRow: Math.max(...bottomRows) };
}

/**
 * True when most of `cells` lie beside or inside `outline`. Walls are side by side in a photo, whereas
 * the ceiling, sky and floor are above or below them.
 */
export function isBesideOutline(
  cells: readonly Cell[],
  { topRows, bottomRows, topRow, bottomRow }: Outline,
): boolean {
  const besideCells = cells.filter(({ column, row }) =>
    topRows[column] === Infinity
      ? row >= topRow && row <= bottomRow
      : row >= topRows[column] && row <= bottomRows[column],
  );
  return 2 * besideCells.length > cells.length;
}

/** The rows that two outlines share, as a fraction of the taller one. */
function measureRowOverlap(first: Outline, second: Outline): number {
  const sharedRowCount =
    Math.min(first.bottomRow, second.bottomRow) - Math.max(first.topRow, second.topRow) + 1;
  return sharedRowCount / (Math.max(first.bottomRow - first.topRow, second.bottomRow - second.topRow) + 1);
}

/** False for a segment that can be a door, a roof or a patch of sun rather than more of the wall. */
function isMainSegment(segment: Surface, largest: Surface): boolean {
  if (measurePaintDistance(segment.logColor, largest.logColor, TEXTURE_LIMITS) <= 1) return true;
  return (
    segment.cells.length >= MIN_MAIN_SEGMENT_SHARE * largest.cells.length &&
    measureRowOverlap(segment.outline, largest.outline) >= MIN_MAIN_SEGMENT_ROW_OVERLAP
  );
}

/** Groups segments across corners, shadow edges and doors. Each is compared with its group's largest. */
export function findSurfaces(grid: CellGrid, shadeLimits: ShadeLimits): SurfaceMap {
  const groups: Surface[][] = [];
  for (const cells of findSegments(grid)) {
    if (cells.length < MIN_SEGMENT_CELL_COUNT) break;
    const segment = createSurface(grid, cells);
    const matchingGroup = groups.find(
      ([largest]) =>
        measurePaintDistance(largest.logColor, segment.logColor, shadeLimits) <= 1 &&
        isBesideOutline(cells, largest.outline),
    );
    if (matchingGroup) matchingGroup.push(segment);
    else groups.push([segment]);
  }

  const surfaceByCell = new Array<Surface | null>(grid.cells.length).fill(null);
  const segmentByCell = [...surfaceByCell];
  const surfaces = groups.map((segments) => {
    const mainSegments = segments.filter((segment) => isMainSegment(segment, segments[0]));
    const surface =
      mainSegments.length === 1
        ? segments[0]
        : createSurface(
            grid,
            mainSegments.flatMap(({ cells }) => cells),
          );
    for (const segment of segments) {
      for (const { index } of segment.cells) {
        surfaceByCell[index] = surface;
        segmentByCell[index] = segment;
      }
    }
    return surface;
  });
  return { surfaces, surfaceByCell, segmentByCell };
}

export function createSurface(grid: CellGrid, cells: readonly Cell[]): Surface {
  const color = getMedianColor(cells.map((cell) => cell.color));
  return { cells, color, logColor: convertLinearToLog(color), outline: traceOutline(cells, grid.width) };
}
