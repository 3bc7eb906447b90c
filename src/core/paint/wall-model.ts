import {
  calibrateAlbedo,
  convertHexToAlbedo,
  estimateAlbedo,
  measureLitLuminance,
  type WhiteSample,
} from './albedo';
import {
  createColor,
  dividePixel,
  getLuminance,
  getQuantile,
  getWeightedMeanColor,
  type LinearColor,
} from './linear-color';
import { MODEL_PARAMETERS } from './model-parameters';
import {
  createSinglePaint,
  findOldPaints,
  measureBorderColors,
  type MaskedCell,
  type OldPaint,
} from './old-paints';
import { createPaintMaps, type PaintMaps } from './paint-maps';
import type { PhotoAnalysis } from './photo-analysis';
import { isBesideOutline, type Surface } from './surfaces';

/** Shares of the photo: a smaller surface is furniture, and larger walls enclose the room. */
const MIN_WALL_EXTENT = 0.04;
const ENCLOSING_EXTENT = 0.17;
/** The median log step between adjacent cells of brick or stone is above this, and of plaster below. */
const ROUGH_LEVEL_STEP = 0.035;

export interface PaintEstimate {
  /** The median color in the photo. */
  readonly color: LinearColor;
  readonly albedo: LinearColor;
}

/** The old paint and the light under a mask. It does not depend on the new finish. */
export interface WallModel {
  /** The most extensive first. */
  readonly paints: readonly PaintEstimate[];
  /** Null for a single paint. */
  readonly paintMaps: PaintMaps | null;
  /** The luminance of the illumination on the well-lit part of the first paint. */
  readonly litIllumination: number;
  /** The fraction of the light leaving the wall that returns to it. */
  readonly bounce: number;
  /** The mean albedo of the walls that take part in that exchange. */
  readonly roomAlbedo: LinearColor;
  readonly isRough: boolean;
}

function getAlbedo(analysis: PhotoAnalysis, surface: Surface, whiteSample: WhiteSample | null): LinearColor {
  if (whiteSample) return calibrateAlbedo(surface, whiteSample);
  const { albedoCache } = analysis;
  if (!albedoCache.has(surface)) albedoCache.set(surface, estimateAlbedo(analysis, surface));
  return albedoCache.get(surface)!;
}

/** Adjusts `albedos` in place so that the illumination is continuous where two paints meet. */
function reconcileAlbedos(
  analysis: PhotoAnalysis,
  paints: readonly OldPaint[],
  albedos: LinearColor[],
): void {
  const reconciledIndices = [0];
  for (const first of reconciledIndices) {
    for (let second = 1; second < paints.length; second++) {
      if (reconciledIndices.includes(second)) continue;
      // Two sides of a house differ in light as well as in paint.
      if (analysis.isSunny && isBesideOutline(paints[second].cells, paints[first].surface.outline)) continue;
      const borderColors = measureBorderColors(analysis.grid, paints[first], paints[second]);
      if (!borderColors) continue;
      const firstLight = dividePixel(borderColors[0], albedos[first]);
      const secondLight = dividePixel(borderColors[1], albedos[second]);
      // The estimate for a lighter or larger paint is the more reliable one, and moves less.
      const [firstWeight, secondWeight] = [first, second].map(
        (index) => getLuminance(albedos[index]) * paints[index].cells.length,
      );
      reconciledIndices.push(second);
      for (const index of reconciledIndices) {
        const exponent = (index === second ? firstWeight : -secondWeight) / (firstWeight + secondWeight);
        albedos[index] = createColor(
          (channel) => albedos[index][channel] * (secondLight[channel] / firstLight[channel]) ** exponent,
        );
      }
    }
  }
}

function measureLevelStep({ grid }: PhotoAnalysis, cells: readonly MaskedCell[]): number {
  const steps = cells.map(({ index, logColor }) =>
    Math.abs(logColor.level - grid.cells[Math.max(0, index - grid.width)].logColor.level),
  );
  return getQuantile(steps, 0.5);
}

/** `maskedCells` is not empty. `albedoHex` is the old paint when it is known, as in a template. */
export function createWallModel(
  analysis: PhotoAnalysis,
  maskedCells: readonly MaskedCell[],
  albedoHex: string | null,
  whiteSample: WhiteSample | null,
): WallModel {
  const { grid, surfaces, outdoorLikelihood } = analysis;
  const oldPaints = albedoHex ? [createSinglePaint(grid, maskedCells)] : findOldPaints(analysis, maskedCells);
  const albedos = oldPaints.map(({ surface }) =>
    albedoHex ? convertHexToAlbedo(albedoHex) : getAlbedo(analysis, surface, whiteSample),
  );
  reconcileAlbedos(analysis, oldPaints, albedos);

  const mainSurface = oldPaints[0].surface;
  const otherWalls = surfaces.filter(
    ({ cells }) =>
      !albedoHex &&
      cells.length >= MIN_WALL_EXTENT * grid.cells.length &&
      isBesideOutline(cells, mainSurface.outline),
  );
  const walls = [...new Set([...oldPaints.map(({ surface }) => surface), ...otherWalls])];
  const wallAlbedos = walls.map((wall, index) => albedos[index] ?? getAlbedo(analysis, wall, whiteSample));
  // A dark wall among light ones is usually an accent wall, so the unseen walls are the light ones.
  const wallWeights = walls.map(
    ({ cells }, index) => cells.length * Math.cbrt(getLuminance(wallAlbedos[index])),
  );
  const extent = walls.reduce((sum, { cells }) => sum + cells.length, 0) / grid.cells.length;
  const enclosure = Math.min(1, extent / ENCLOSING_EXTENT) * (1 - outdoorLikelihood);
  const { indoorBounce, outdoorBounce } = MODEL_PARAMETERS;
  return {
    paints: oldPaints.map(({ surface }, index) => ({ color: surface.color, albedo: albedos[index] })),
    paintMaps: oldPaints.length > 1 ? createPaintMaps(analysis, maskedCells, oldPaints, albedos) : null,
    litIllumination: measureLitLuminance(mainSurface) / getLuminance(albedos[0]),
    bounce: outdoorBounce + (indoorBounce - outdoorBounce) * enclosure,
    roomAlbedo: getWeightedMeanColor(wallAlbedos, wallWeights),
    isRough: !albedoHex && measureLevelStep(analysis, maskedCells) > ROUGH_LEVEL_STEP,
  };
}
