import type { Cell, CellGrid } from './cell-grid';
import {
  convertLinearToLog,
  estimateQuantile,
  getLuminance,
  getMedianColor,
  type LinearColor,
  type LogColor,
} from './linear-color';

/** An area of the photo that appears to have one paint. It depends on the photo alone, never on a mask. */
export interface Surface {
  /** The cells of the main segments, from which the paint is measured. */
  readonly cells: readonly Cell[];
  /** The cells of other sizable segments beside the main ones, which have trim of their own. */
  readonly sideCells: readonly Cell[];
  /** The median of `cells`. */
  readonly color: LinearColor;
  readonly logColor: LogColor;
  readonly outline: Outline;
  /** Adjacent surfaces that have another paint although shade could explain their color. */
  readonly otherPaints: Surface[];
}

/** The first and last row in each column. An empty column holds Infinity and -Infinity. */
interface Outline {
  readonly topRows: readonly number[];
  readonly bottomRows: readonly number[];
  readonly topRow: number;
  readonly bottomRow: number;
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
export function measureRowOverlap(first: Outline, second: Outline): number {
  const sharedRowCount =
    Math.min(first.bottomRow, second.bottomRow) - Math.max(first.topRow, second.topRow) + 1;
  return sharedRowCount / (Math.max(first.bottomRow - first.topRow, second.bottomRow - second.topRow) + 1);
}

/** The luminance of the well-lit part of `cells`. */
export function measureLitLuminance(cells: readonly Cell[]): number {
  return estimateQuantile(cells, ({ color }) => getLuminance(color), 0.85);
}

export function createSurface(grid: CellGrid, cells: readonly Cell[]): Surface {
  const color = getMedianColor(cells.map((cell) => cell.color));
  return {
    cells,
    sideCells: [],
    otherPaints: [],
    color,
    logColor: convertLinearToLog(color),
    outline: traceOutline(cells, grid.width),
  };
}
