import { clampValue } from '../clamp';
import { getNearbyCells, type Cell, type CellGrid } from './cell-grid';
import { convertLinearToLog, getMedianColor, type LogColor } from './linear-color';
import { measurePaintDistance, TEXTURE_LIMITS } from './paint-distance';

/** The largest mean differences between adjacent cells that count as a gradient of light, in log units. */
const MAX_LEVEL_STEP = 0.13;
const MAX_WARMTH_STEP = 0.08;
const MAX_MAGENTA_STEP = 0.045;
/** The limit of each merging round, as a fraction of the steps above. Similar cells merge first. */
const ROUND_LIMITS = [0.3, 0.3, 0.5, 0.5, 0.75, 0.75, 1, 1, 1, 1];
/** Brick, stone and siding break up into segments below this size. */
const MAX_FRAGMENT_CELL_COUNT = 24;

/** The border of two segments. Steps are signed sums, so that the differences of a rough wall cancel. */
interface Border {
  readonly first: number;
  readonly second: number;
  length: number;
  levelStep: number;
  warmthStep: number;
  magentaStep: number;
}

/** The part of the step from `start` to `end` that the slopes on both sides of it do not continue. */
function getUnexplainedStep(before: number, start: number, end: number, after: number): number {
  const firstSlope = start - before;
  const secondSlope = after - end;
  if (firstSlope * secondSlope <= 0) return end - start;
  const slope = Math.abs(firstSlope) < Math.abs(secondSlope) ? firstSlope : secondSlope;
  return end - start - clampValue(end - start, Math.min(0, slope), Math.max(0, slope));
}

/** `before` and `after` continue the line from `firstCell` to `secondCell`. */
function createBorder(before: LogColor, firstCell: Cell, secondCell: Cell, after: LogColor): Border {
  const start = firstCell.logColor;
  const end = secondCell.logColor;
  const saturation = Math.min(
    Math.abs(start.warmth) + Math.abs(start.magenta),
    Math.abs(end.warmth) + Math.abs(end.magenta),
  );
  const chromaScale = 1 + saturation / 2;
  return {
    first: firstCell.index,
    second: secondCell.index,
    length: 1,
    levelStep: getUnexplainedStep(before.level, start.level, end.level, after.level) / MAX_LEVEL_STEP,
    warmthStep:
      getUnexplainedStep(before.warmth, start.warmth, end.warmth, after.warmth) /
      (MAX_WARMTH_STEP * chromaScale),
    magentaStep:
      getUnexplainedStep(before.magenta, start.magenta, end.magenta, after.magenta) /
      (MAX_MAGENTA_STEP * chromaScale),
  };
}

function listCellBorders({ cells, width, height }: CellGrid): Border[] {
  const borders: Border[] = [];
  const addBorder = ({ index }: Cell, position: number, count: number, stride: number): void => {
    if (position + 1 >= count) return;
    const before = cells[position > 0 ? index - stride : index];
    const after = cells[index + (position + 2 < count ? 2 * stride : stride)];
    borders.push(createBorder(before.logColor, cells[index], cells[index + stride], after.logColor));
  };
  for (const cell of cells) {
    addBorder(cell, cell.column, width, 1);
    addBorder(cell, cell.row, height, width);
  }
  return borders;
}

/** Sums the borders between each pair of distinct roots. */
function mergeBorders(borders: readonly Border[], findRoot: (index: number) => number): Border[] {
  const borderByKey = new Map<number, Border>();
  for (const border of borders) {
    const start = findRoot(border.first);
    const end = findRoot(border.second);
    if (start === end) continue;
    const key = start < end ? (start << 16) | end : (end << 16) | start;
    const merged = borderByKey.get(key);
    if (!merged) {
      const { length, levelStep, warmthStep, magentaStep } = border;
      borderByKey.set(key, { first: start, second: end, length, levelStep, warmthStep, magentaStep });
      continue;
    }
    const sign = merged.first === start ? 1 : -1;
    merged.length += border.length;
    merged.levelStep += sign * border.levelStep;
    merged.warmthStep += sign * border.warmthStep;
    merged.magentaStep += sign * border.magentaStep;
  }
  return [...borderByKey.values()];
}

function sortBySize(segments: readonly Cell[][]): Cell[][] {
  return segments.filter(({ length }) => length > 0).sort((first, second) => second.length - first.length);
}

/** Partitions `grid` into connected areas without an internal edge, the largest first. */
function findSmoothSegments(grid: CellGrid): Cell[][] {
  const { cells } = grid;
  const parents = cells.map(({ index }) => index);
  const findRoot = (index: number): number => {
    while (parents[index] !== index) index = parents[index] = parents[parents[index]];
    return index;
  };
  let borders = listCellBorders(grid);

  // Each segment joins only its most similar neighbor in a round (Boruvka), and whole borders are
  // compared, so a short gap in an edge does not join two surfaces.
  for (const limit of ROUND_LIMITS) {
    const lowestContrasts = new Float64Array(cells.length).fill(limit ** 2);
    const nearestNeighbors = new Int32Array(cells.length).fill(-1);
    const offerNeighbor = (segment: number, neighbor: number, contrast: number): void => {
      if (contrast >= lowestContrasts[segment]) return;
      lowestContrasts[segment] = contrast;
      nearestNeighbors[segment] = neighbor;
    };
    for (const { first, second, length, levelStep, warmthStep, magentaStep } of borders) {
      const contrast =
        (levelStep * levelStep + warmthStep * warmthStep + magentaStep * magentaStep) / (length * length);
      offerNeighbor(first, second, contrast);
      offerNeighbor(second, first, contrast);
    }
    for (let index = 0; index < cells.length; index++) {
      if (nearestNeighbors[index] >= 0) parents[findRoot(index)] = findRoot(nearestNeighbors[index]);
    }
    borders = mergeBorders(borders, findRoot);
  }

  const segments = cells.map((): Cell[] => []);
  for (const cell of cells) segments[findRoot(cell.index)].push(cell);
  return sortBySize(segments);
}

/** Partitions `grid` into connected areas that are smooth or evenly textured, the largest first. */
export function findSegments(grid: CellGrid): Cell[][] {
  const segments = findSmoothSegments(grid);
  const fragmentByCell = new Array<Cell[] | null>(grid.cells.length).fill(null);
  const fragments = segments.filter(({ length }) => length <= MAX_FRAGMENT_CELL_COUNT);
  for (const fragment of fragments) for (const { index } of fragment) fragmentByCell[index] = fragment;

  for (const segment of segments) {
    if (segment.length < 2) continue;
    const logColor = convertLinearToLog(getMedianColor(segment.map(({ color }) => color)));
    for (const { index } of segment) fragmentByCell[index] = null;
    // The loop also visits the cells that it appends.
    for (let position = 0; position < segment.length; position++) {
      for (const neighbor of getNearbyCells(grid, segment[position], 1)) {
        const fragment = fragmentByCell[neighbor.index];
        if (fragment?.length && measurePaintDistance(logColor, neighbor.logColor, TEXTURE_LIMITS) <= 1) {
          segment.push(...fragment.splice(0));
        }
      }
    }
  }
  return sortBySize(segments);
}
