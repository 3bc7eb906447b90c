import { clampValue } from '../clamp';
import type { Cell, CellGrid } from './cell-grid';
import { getLuminance } from './linear-color';
import { DIFFUSE_LIGHT_LIMITS, SUNLIGHT_LIMITS, type ShadeLimits } from './paint-distance';

/** Fractions of the photo. House plants stay below `indoor`; `overcast` tells a white sky from a white ceiling. */
const VEGETATION_FRACTIONS = { overcast: 0.01, indoor: 0.05, outdoor: 0.12 };
/** The least log difference between adjacent cells of foliage. A green wall is smoother. */
const MIN_FOLIAGE_STEP = 0.2;

/** Where a photo was taken. */
export interface Environment {
  readonly isSunny: boolean;
  /** From 0 for a room to 1 for a facade. */
  readonly outdoorLikelihood: number;
  readonly shadeLimits: ShadeLimits;
}

/** `position` ranges from 0 at the top to below 1 at the bottom. */
function getRow({ cells, width, height }: CellGrid, position: number): Cell[] {
  const firstIndex = Math.floor(position * height) * width;
  return cells.slice(firstIndex, firstIndex + width);
}

function isSkyBlue({ color, logColor }: Cell): boolean {
  return logColor.warmth < -0.5 && color[2] > 1.25 * color[1] && getLuminance(color) > 0.13;
}

/** True when bright blue fills much of the top row and, unlike a blue wall, does not continue downward. */
function hasClearSky(grid: CellGrid): boolean {
  const skyCount = getRow(grid, 0).filter(isSkyBlue).length;
  const lowBlueCount = getRow(grid, 0.6).filter(({ logColor }) => logColor.warmth < -0.8).length;
  return skyCount >= grid.width / 4 && lowBlueCount < skyCount / 2;
}

/** True when cool, nearly clipped white fills most of the top row and ends at a much darker roof. */
function hasOvercastSky(grid: CellGrid): boolean {
  const skyCells = getRow(grid, 0).filter(({ color, logColor }) => color[2] > 0.85 && logColor.warmth < 0.02);
  const roofCells = getRow(grid, 0.2).filter(({ color }) => getLuminance(color) < 0.45);
  return skyCells.length > 0.6 * grid.width && roofCells.length > grid.width / 3;
}

function isLeafGreen({ color, logColor }: Cell): boolean {
  return logColor.magenta < -0.3 && logColor.warmth > 0 && color[1] > color[0];
}

/** The fraction of the photo that is lawn or foliage. */
function measureVegetation(grid: CellGrid): number {
  const { cells, height } = grid;
  let vegetationCount = 0;
  for (const { index, row, logColor } of cells.filter(isLeafGreen)) {
    const levelStep = logColor.level - cells[Math.max(0, index - 1)].logColor.level;
    if (row > 0.8 * height || Math.abs(levelStep) > MIN_FOLIAGE_STEP) vegetationCount++;
    // Smooth green in the upper part of the photo is a painted wall.
    else if (row < 0.4 * height) vegetationCount--;
  }
  return vegetationCount / cells.length;
}

export function detectEnvironment(grid: CellGrid): Environment {
  const isSunny = hasClearSky(grid);
  const vegetationFraction = measureVegetation(grid);
  const { overcast, indoor, outdoor } = VEGETATION_FRACTIONS;
  const hasSky = isSunny || (hasOvercastSky(grid) && vegetationFraction > overcast);
  return {
    isSunny,
    outdoorLikelihood: hasSky ? 1 : clampValue((vegetationFraction - indoor) / (outdoor - indoor), 0, 1),
    shadeLimits: isSunny ? SUNLIGHT_LIMITS : DIFFUSE_LIGHT_LIMITS,
  };
}
