import type { Cell, CellGrid } from './cell-grid';
import {
  convertLinearToLog,
  estimateQuantile,
  getLuminance,
  getMedianColor,
  isClipped,
  type LinearColor,
  type LogColor,
} from './linear-color';
import type { Environment } from './environment';
import { measurePaintDistance, TEXTURE_LIMITS, type ShadeLimits } from './paint-distance';
import { findSegments } from './segments';

/** Smaller segments belong to no surface. */
const MIN_SEGMENT_CELL_COUNT = 6;
/** Fractions of the area and of the rows of a surface's largest segment. */
const MIN_MAIN_SEGMENT_SHARE = 0.12;
const MIN_MAIN_SEGMENT_ROW_OVERLAP = 0.55;
/** The largest area, as the same fraction, and paint distance of a shadow that adjoins a wall. */
const MAX_SHADOW_SHARE = 0.6;
const MAX_SHADOW_DISTANCE = 2;
/** Fractions of the photo's height that a wall spans, unlike a ceiling, a floor or most furniture. */
const EYE_LEVEL = { top: 0.4, bottom: 0.45 };
/** A fraction of the photo's area. */
const MIN_WALL_EXTENT = 0.015;
const MIN_SIDE_SEGMENT_CELL_COUNT = 30;
/** Linear. In the sun, a brighter segment is the lit side of a house whatever its shape. */
const MAX_ROOF_LUMINANCE = 0.45;
/** A cell below this share of the lit luminance is in shade. */
const MIN_SUNLIT_SHARE = 0.4;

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
}

/** The first and last row in each column. An empty column holds Infinity and -Infinity. */
interface Outline {
  readonly topRows: readonly number[];
  readonly bottomRows: readonly number[];
  readonly topRow: number;
  readonly bottomRow: number;
}

/** The segments of one surface while they are collected. */
interface Group {
  readonly largest: Surface;
  readonly mainCells: Cell[];
  readonly sideCells: Cell[];
  readonly isWall: boolean;
}

export interface SurfaceMap {
  readonly surfaces: readonly Surface[];
  /** The surfaces that are walls by their size and position. */
  readonly walls: readonly Surface[];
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

/** False for a segment that can be a door, a window, a roof or a patch of sun rather than more of the wall. */
function isMainSegment(segment: Surface, largest: Surface, isSunny: boolean): boolean {
  if (measurePaintDistance(segment.logColor, largest.logColor, TEXTURE_LIMITS) <= 1) return true;
  if (segment.cells.length < MIN_MAIN_SEGMENT_SHARE * largest.cells.length) return false;
  if (isSunny && getLuminance(segment.color) > MAX_ROOF_LUMINANCE) return true;
  return (
    !isClipped(segment.color) &&
    measureRowOverlap(segment.outline, largest.outline) >= MIN_MAIN_SEGMENT_ROW_OVERLAP
  );
}

/** The wall that `segment` continues across a shadow's edge. */
function findAdjoiningWall(
  grid: CellGrid,
  segment: Surface,
  groupByCell: readonly (Group | null)[],
  limits: ShadeLimits,
): Group | undefined {
  const matchesByGroup = new Map<Group, number>();
  for (const cell of segment.cells) {
    for (const offset of [-1, 1, -grid.width, grid.width]) {
      const group = groupByCell[cell.index + offset];
      if (!group?.isWall || segment.cells.length > MAX_SHADOW_SHARE * group.largest.cells.length) continue;
      const { logColor, column } = grid.cells[cell.index + offset];
      if (Math.abs(column - cell.column) > 1) continue;
      const isMatch = measurePaintDistance(cell.logColor, logColor, limits) <= 1;
      matchesByGroup.set(group, (matchesByGroup.get(group) ?? 0) + (isMatch ? 1 : -1));
    }
  }
  return [...matchesByGroup]
    .filter(
      ([{ largest }, matchCount]) =>
        matchCount > 1 &&
        measurePaintDistance(largest.logColor, segment.logColor, limits) <= MAX_SHADOW_DISTANCE,
    )
    .sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** The luminance of the well-lit part of `cells`. */
export function measureLitLuminance(cells: readonly Cell[]): number {
  return estimateQuantile(cells, ({ color }) => getLuminance(color), 0.85);
}

/** A camera balances white for the sun, so a sunny surface is measured on its lit side only. */
function finishGroup(grid: CellGrid, { mainCells, sideCells }: Group, isSunny: boolean): Surface {
  const minLuminance = isSunny ? MIN_SUNLIT_SHARE * measureLitLuminance(mainCells) : 0;
  const isLit = ({ color }: Cell): boolean => getLuminance(color) >= minLuminance;
  const shadedCells = mainCells.filter((cell) => !isLit(cell));
  return { ...createSurface(grid, mainCells.filter(isLit)), sideCells: [...sideCells, ...shadedCells] };
}

/** Groups segments across corners, shadow edges and doors. Each is compared with its group's largest. */
export function findSurfaces(
  grid: CellGrid,
  { isSunny, outdoorLikelihood, shadeLimits }: Environment,
): SurfaceMap {
  const isOutdoors = outdoorLikelihood > 0.5;
  const isWallShaped = ({ outline: { topRow, bottomRow }, color }: Surface): boolean => {
    const isSkyOrWindow = isOutdoors ? topRow === 0 : isClipped(color);
    return (
      !isSkyOrWindow && topRow <= EYE_LEVEL.top * grid.height && bottomRow >= EYE_LEVEL.bottom * grid.height
    );
  };
  const groups: Group[] = [];
  const groupByCell = new Array<Group | null>(grid.cells.length).fill(null);
  const segmentByCell = new Array<Surface | null>(grid.cells.length).fill(null);
  for (const cells of findSegments(grid)) {
    if (cells.length < MIN_SEGMENT_CELL_COUNT) break;
    const segment = createSurface(grid, cells);
    const besideGroup = groups.find(
      ({ largest }) =>
        measurePaintDistance(largest.logColor, segment.logColor, shadeLimits) <= 1 &&
        isBesideOutline(cells, largest.outline),
    );
    let group = besideGroup?.isWall
      ? besideGroup
      : (findAdjoiningWall(grid, segment, groupByCell, shadeLimits) ?? besideGroup);
    if (!group) {
      group = { largest: segment, mainCells: [...cells], sideCells: [], isWall: isWallShaped(segment) };
      groups.push(group);
    } else if (group === besideGroup && isMainSegment(segment, group.largest, isSunny)) {
      group.mainCells.push(...cells);
    } else if (group === besideGroup && cells.length >= MIN_SIDE_SEGMENT_CELL_COUNT) {
      group.sideCells.push(...cells);
    }
    for (const { index } of cells) {
      groupByCell[index] = group;
      segmentByCell[index] = segment;
    }
  }

  const surfaceByGroup = new Map(groups.map((group) => [group, finishGroup(grid, group, isSunny)]));
  const surfaceByCell = groupByCell.map((group) => group && surfaceByGroup.get(group)!);
  const surfaces = [...surfaceByGroup.values()];
  const walls = surfaces.filter(
    (surface) => surface.cells.length >= MIN_WALL_EXTENT * grid.cells.length && isWallShaped(surface),
  );
  return { surfaces, walls, surfaceByCell, segmentByCell };
}

export function createSurface(grid: CellGrid, cells: readonly Cell[]): Surface {
  const color = getMedianColor(cells.map((cell) => cell.color));
  return {
    cells,
    sideCells: [],
    color,
    logColor: convertLinearToLog(color),
    outline: traceOutline(cells, grid.width),
  };
}
