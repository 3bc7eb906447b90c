import { CELL_EDGE, getPixelColor, type Cell, type CellGrid } from './cell-grid';
import {
  BLACK_LEVEL,
  estimateQuantile,
  getLuminance,
  getMedianColor,
  type LinearColor,
} from './linear-color';
import type { Surface } from './surface';

/** In cells: two paints are adjacent across a chair rail or a corner board of this width. */
const ADJACENCY_RADIUS = 3;
/** The least size of both segments at a paint edge, and the least log ratio of their colors. */
const MIN_SEGMENT_CELL_COUNT = 60;
const MIN_LOG_RATIO = Math.LN2;
/** The least length of a horizontal edge, as a fraction of the photo's width, and its largest slope. */
const MIN_EDGE_LENGTH = 0.25;
const MAX_EDGE_SLOPE = 0.25;
/** Fractions of the photo's height. A higher edge can be the ceiling line, or end a shadow cast from above. */
const MIN_EDGE_POSITION = { darkerBelow: 0.3, darkerAbove: 0.55 };
/** Pixels of the analyzed copy, from the middle of a wall's lowest cell to the floor. */
const BASEBOARD_RAY_LENGTH = 12;
const MIN_BASEBOARD_TO_FLOOR_RATIO = 1.3;
/** A fraction of the photo's height. Two walls on one baseboard end at about the same row. */
const MAX_FLOOR_OFFSET = 0.15;

/** The colors of the `cells` that are within `ADJACENCY_RADIUS` of `otherCells` in their row or column. */
function listColorsNear(grid: CellGrid, cells: readonly Cell[], otherCells: readonly Cell[]): LinearColor[] {
  const { width } = grid;
  const isNearByCell = new Uint8Array(grid.cells.length);
  for (const { index, column } of otherCells) {
    for (let distance = 1; distance <= ADJACENCY_RADIUS; distance++) {
      if (column >= distance) isNearByCell[index - distance] = 1;
      if (column + distance < width) isNearByCell[index + distance] = 1;
      if (index >= distance * width) isNearByCell[index - distance * width] = 1;
      if (index + distance * width < isNearByCell.length) isNearByCell[index + distance * width] = 1;
    }
  }
  return cells.filter(({ index }) => isNearByCell[index]).map(({ color }) => color);
}

/** The colors of two areas where they meet, and so share their light. Null when they do not meet. */
export function measureBorderColors(
  grid: CellGrid,
  firstCells: readonly Cell[],
  secondCells: readonly Cell[],
): [LinearColor, LinearColor] | null {
  const firstColors = listColorsNear(grid, firstCells, secondCells);
  if (firstColors.length === 0) return null;
  return [getMedianColor(firstColors), getMedianColor(listColorsNear(grid, secondCells, firstCells))];
}

function computeLogRatio(first: LinearColor, second: LinearColor): number {
  return Math.log((getLuminance(first) + BLACK_LEVEL) / (getLuminance(second) + BLACK_LEVEL));
}

/** True when `upper` meets `lower` in a long, sharp, horizontal edge, as a wall meets its wainscot. */
function hasWainscotEdge({ cells, width, height }: CellGrid, upper: Surface, lower: Surface): boolean {
  const sign = Math.sign(upper.logColor.level - lower.logColor.level);
  const minRow = height * (sign > 0 ? MIN_EDGE_POSITION.darkerBelow : MIN_EDGE_POSITION.darkerAbove);
  const { topRows } = lower.outline;
  const edgeRows: number[] = [];
  for (const { index, column, row, color } of upper.cells) {
    // One cell between the two leaves room for a chair rail, which is not darker than both as a tabletop is.
    if (row + 2 !== topRows[column] || row < minRow) continue;
    const lowerColor = cells[index + 2 * width].color;
    const isTabletop = Math.min(...cells[index + width].color) < 0.9 * Math.min(...color, ...lowerColor);
    if (!isTabletop && sign * computeLogRatio(color, lowerColor) >= MIN_LOG_RATIO) edgeRows.push(row);
  }
  return (
    edgeRows.length >= MIN_EDGE_LENGTH * width &&
    Math.max(...edgeRows) - Math.min(...edgeRows) <= MAX_EDGE_SLOPE * edgeRows.length
  );
}

/** The median log ratio of a light baseboard to `segment`. Null when most of its columns show none. */
function measureBaseboardRatio({ cells, image, width }: CellGrid, segment: Surface): number | null {
  const logRatios: number[] = [];
  const { bottomRows } = segment.outline;
  bottomRows.forEach((row, column) => {
    const top = (row + 0.5) * CELL_EDGE;
    if (row < 0 || top + BASEBOARD_RAY_LENGTH >= image.height) return;
    const getRayColor = (distance: number): LinearColor =>
      getPixelColor(image, (top + distance) * image.width + column * CELL_EDGE);
    let brightestColor = getRayColor(0);
    for (let distance = 1; distance < BASEBOARD_RAY_LENGTH; distance++) {
      const color = getRayColor(distance);
      if (getLuminance(color) > getLuminance(brightestColor)) brightestColor = color;
    }
    const floorLuminance = getLuminance(getRayColor(BASEBOARD_RAY_LENGTH));
    if (getLuminance(brightestColor) > MIN_BASEBOARD_TO_FLOOR_RATIO * floorLuminance) {
      logRatios.push(computeLogRatio(brightestColor, cells[row * width + column].color));
    }
  });
  if (2 * logRatios.length <= bottomRows.filter((row) => row >= 0).length) return null;
  return estimateQuantile(logRatios, (logRatio) => logRatio, 0.5);
}

/** True when the step from `light` to `dark` is absent from their baseboard. A shadow would darken both. */
function hasEvenlyLitBaseboard(grid: CellGrid, light: Surface, dark: Surface): boolean {
  if (Math.abs(light.outline.bottomRow - dark.outline.bottomRow) > MAX_FLOOR_OFFSET * grid.height)
    return false;
  const darkRatio = measureBaseboardRatio(grid, dark);
  if (darkRatio === null) return false;
  const lightRatio = measureBaseboardRatio(grid, light);
  if (lightRatio === null || darkRatio - lightRatio < MIN_LOG_RATIO) return false;
  const borderColors = measureBorderColors(grid, light.cells, dark.cells);
  const wallStep = borderColors ? computeLogRatio(...borderColors) : 0;
  const baseboardStep = wallStep + lightRatio - darkRatio;
  return wallStep >= MIN_LOG_RATIO && Math.abs(baseboardStep) < wallStep / 4;
}

/** True when two segments have different paints although shade could explain their colors. */
export function hasPaintEdge(grid: CellGrid, first: Surface, second: Surface): boolean {
  const [light, dark] = first.logColor.level > second.logColor.level ? [first, second] : [second, first];
  return (
    Math.min(light.cells.length, dark.cells.length) >= MIN_SEGMENT_CELL_COUNT &&
    computeLogRatio(light.color, dark.color) >= MIN_LOG_RATIO &&
    (hasWainscotEdge(grid, light, dark) ||
      hasWainscotEdge(grid, dark, light) ||
      hasEvenlyLitBaseboard(grid, light, dark))
  );
}
