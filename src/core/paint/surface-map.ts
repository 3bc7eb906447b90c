import type { Cell, CellGrid } from './cell-grid';
import type { Environment } from './environment';
import { getLuminance, isClipped } from './linear-color';
import { measurePaintDistance, TEXTURE_LIMITS, type ShadeLimits } from './paint-distance';
import { hasPaintEdge } from './paint-edges';
import { findSegments } from './segments';
import {
  createSurface,
  isBesideOutline,
  measureLitLuminance,
  measureRowOverlap,
  type Surface,
} from './surface';

/** Smaller segments belong to no surface. */
const MIN_SEGMENT_CELL_COUNT = 6;
/** Fractions of the area and of the rows of a surface's largest segment. */
const MIN_MAIN_SEGMENT_FRACTION = 0.12;
const MIN_MAIN_SEGMENT_ROW_OVERLAP = 0.55;
/** The largest area, as the same fraction, and paint distance of a shadow that adjoins a wall. */
const MAX_SHADOW_FRACTION = 0.6;
const MAX_SHADOW_DISTANCE = 2;
/** Fractions of the photo's height that a wall spans, unlike a ceiling, a floor or most furniture. */
const EYE_LEVEL = { top: 0.4, bottom: 0.45 };
/** The sky and the roof above a facade can fill this fraction of the photo's height. */
const MAX_FACADE_TOP = 0.5;
/** A fraction of the photo's area. */
const MIN_WALL_EXTENT = 0.015;
const MIN_SIDE_SEGMENT_CELL_COUNT = 30;
/** Linear. In the sun, a brighter segment is the lit side of a house whatever its shape. */
const MAX_ROOF_LUMINANCE = 0.45;
/** A cell below this fraction of the lit luminance is in shade. */
const MIN_SUNLIT_FRACTION = 0.4;

/** The segments of one surface while they are collected. */
interface Group {
  readonly largest: Surface;
  readonly mainCells: Cell[];
  readonly sideCells: Cell[];
  readonly isWall: boolean;
  readonly otherPaints: Group[];
}

export interface SurfaceMap {
  readonly surfaces: readonly Surface[];
  /** The surfaces that are walls by their size and position, the largest first. */
  readonly walls: readonly Surface[];
  /** By cell index. */
  readonly surfaceByCell: readonly (Surface | null)[];
  /** The connected part of its surface that each cell lies in. */
  readonly segmentByCell: readonly (Surface | null)[];
}

/** False for a segment that can be a door, a window, a roof or a patch of sun rather than more of the wall. */
function isMainSegment(segment: Surface, largest: Surface, isSunny: boolean): boolean {
  if (measurePaintDistance(segment.logColor, largest.logColor, TEXTURE_LIMITS) <= 1) return true;
  if (segment.cells.length < MIN_MAIN_SEGMENT_FRACTION * largest.cells.length) return false;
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
      if (!group?.isWall || segment.cells.length > MAX_SHADOW_FRACTION * group.largest.cells.length) continue;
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

/** A camera balances white for the sun, so a sunny surface is measured on its lit side only. */
function finishGroup(grid: CellGrid, { mainCells, sideCells }: Group, isSunny: boolean): Surface {
  const minLuminance = isSunny ? MIN_SUNLIT_FRACTION * measureLitLuminance(mainCells) : 0;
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
    const maxTop = isOutdoors && bottomRow < grid.height - 1 ? MAX_FACADE_TOP : EYE_LEVEL.top;
    return !isSkyOrWindow && topRow <= maxTop * grid.height && bottomRow >= EYE_LEVEL.bottom * grid.height;
  };
  const groups: Group[] = [];
  const groupByCell = new Array<Group | null>(grid.cells.length).fill(null);
  const segmentByCell = new Array<Surface | null>(grid.cells.length).fill(null);
  for (const cells of findSegments(grid)) {
    if (cells.length < MIN_SEGMENT_CELL_COUNT) break;
    const segment = createSurface(grid, cells);
    const isWall = isWallShaped(segment);
    const measureDistance = ({ largest }: Group): number =>
      measurePaintDistance(largest.logColor, segment.logColor, shadeLimits);
    const otherPaint = groups.find(
      (group) =>
        !isOutdoors &&
        (group.isWall || isWall) &&
        measureDistance(group) <= MAX_SHADOW_DISTANCE &&
        hasPaintEdge(grid, group.largest, segment),
    );
    const canJoinGroup = (group: Group): boolean =>
      group !== otherPaint &&
      group.otherPaints.every((other) => measureDistance(other) >= measureDistance(group));
    const besideGroup = groups.find(
      (group) =>
        measureDistance(group) <= 1 && canJoinGroup(group) && isBesideOutline(cells, group.largest.outline),
    );
    const adjoiningWall = besideGroup?.isWall
      ? undefined
      : findAdjoiningWall(grid, segment, groupByCell, shadeLimits);
    let group = adjoiningWall && canJoinGroup(adjoiningWall) ? adjoiningWall : besideGroup;
    if (!group) {
      group = { largest: segment, mainCells: [...cells], sideCells: [], isWall, otherPaints: [] };
      groups.push(group);
    } else if (group === besideGroup && isMainSegment(segment, group.largest, isSunny)) {
      group.mainCells.push(...cells);
    } else if (group === besideGroup && cells.length >= MIN_SIDE_SEGMENT_CELL_COUNT) {
      group.sideCells.push(...cells);
    }
    if (otherPaint) {
      group.otherPaints.push(otherPaint);
      otherPaint.otherPaints.push(group);
    }
    for (const { index } of cells) {
      groupByCell[index] = group;
      segmentByCell[index] = segment;
    }
  }

  const surfaceByGroup = new Map(groups.map((group) => [group, finishGroup(grid, group, isSunny)]));
  for (const [group, surface] of surfaceByGroup) {
    surface.otherPaints.push(...group.otherPaints.map((other) => surfaceByGroup.get(other)!));
  }
  const surfaceByCell = groupByCell.map((group) => group && surfaceByGroup.get(group)!);
  const surfaces = [...surfaceByGroup.values()];
  const walls = surfaces
    .filter((surface) => surface.cells.length >= MIN_WALL_EXTENT * grid.cells.length && isWallShaped(surface))
    .sort((first, second) => second.cells.length - first.cells.length);
  return { surfaces, walls, surfaceByCell, segmentByCell };
}
