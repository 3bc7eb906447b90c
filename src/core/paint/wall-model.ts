import { clampValue } from '../clamp';
import { convertHexToAlbedo, type WhiteSample } from './albedo';
import {
  BLACK_LEVEL,
  createColor,
  dividePixel,
  estimateQuantile,
  getLuminance,
  type LinearColor,
} from './linear-color';

import { createSinglePaint, findOldPaints, type MaskedCell, type OldPaint } from './old-paints';
import { measureBorderColors } from './paint-edges';
import { createPaintMaps, type PaintMaps } from './paint-maps';
import type { PhotoAnalysis } from './photo-analysis';
import { estimateInterreflection, poolAlbedo, type Interreflection } from './room';
import { isBesideOutline, measureLitLuminance } from './surface';

/** The median log step between adjacent cells of brick or stone is above this, and of plaster below. */
const ROUGH_LEVEL_STEP = 0.07;
/** Bounds on the ratio of two paints' median light, in luminance and then in each channel. */
const LIGHT_RATIO_RANGE = { minimum: 0.4, maximum: 1.7 };
const MAX_TINT_RATIO = 1.08;

interface PaintEstimate {
  /** The median color in the photo. */
  readonly color: LinearColor;
  readonly albedo: LinearColor;
}

/** The old paint and the light under a mask. It does not depend on the new finish. */
export interface WallModel extends Interreflection {
  /** The most extensive first. */
  readonly paints: readonly PaintEstimate[];
  /** Null for a single paint. */
  readonly paintMaps: PaintMaps | null;

  /** The luminance of the illumination on the well-lit part of the first paint. */
  readonly litIllumination: number;
  readonly isRough: boolean;
}

/** Keeps `light` plausible beside `mainLight`, in case it was measured at a shadow or a reflection. */
function limitLight(light: LinearColor, mainLight: LinearColor): LinearColor {
  const ratio = getLuminance(light) / getLuminance(mainLight);
  const limitedRatio = clampValue(ratio, LIGHT_RATIO_RANGE.minimum, LIGHT_RATIO_RANGE.maximum);
  return createColor((channel) => {
    const tintRatio = clampValue(
      light[channel] / mainLight[channel] / ratio,
      1 / MAX_TINT_RATIO,
      MAX_TINT_RATIO,
    );
    return mainLight[channel] * limitedRatio * tintRatio;
  });
}

/** Adjusts `albedos` after the first, in place, so that the illumination is continuous where two paints meet. */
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
      const borderColors = measureBorderColors(analysis.grid, paints[first].cells, paints[second].cells);
      if (!borderColors) continue;

      const continuousAlbedo = dividePixel(borderColors[1], dividePixel(borderColors[0], albedos[first]));
      const { color } = paints[second].surface;
      const mainLight = dividePixel(paints[0].surface.color, albedos[0]);
      albedos[second] = dividePixel(color, limitLight(dividePixel(color, continuousAlbedo), mainLight));
      reconciledIndices.push(second);
    }
  }
}

function measureLevelStep({ grid }: PhotoAnalysis, cells: readonly MaskedCell[]): number {
  const getStep = ({ index, logColor }: MaskedCell): number =>
    Math.abs(logColor.level - grid.cells[Math.max(0, index - grid.width)].logColor.level);
  return estimateQuantile(cells, getStep, 0.5);
}

/** `maskedCells` is not empty. `albedoHex` is the old paint when it is known, as in a template. */
export function createWallModel(
  analysis: PhotoAnalysis,
  maskedCells: readonly MaskedCell[],
  albedoHex: string | null,
  whiteSample: WhiteSample | null,
): WallModel {
  const oldPaints = albedoHex
    ? [createSinglePaint(analysis.grid, maskedCells)]
    : findOldPaints(analysis, maskedCells);
  const albedos = oldPaints.map(({ surface }) =>
    albedoHex ? convertHexToAlbedo(albedoHex) : poolAlbedo(analysis, surface, whiteSample),
  );
  reconcileAlbedos(analysis, oldPaints, albedos);

  const { bounce, roomAlbedo } = estimateInterreflection(analysis, albedos[0], whiteSample);
  return {
    paints: oldPaints.map(({ surface }, index) => ({ color: surface.color, albedo: albedos[index] })),
    paintMaps: oldPaints.length > 1 ? createPaintMaps(analysis, maskedCells, oldPaints, albedos) : null,
    litIllumination:
      (measureLitLuminance(oldPaints[0].surface.cells) + BLACK_LEVEL) / getLuminance(albedos[0]),
    bounce,
    roomAlbedo: albedoHex ? albedos[0] : roomAlbedo,
    isRough: !albedoHex && measureLevelStep(analysis, maskedCells) > ROUGH_LEVEL_STEP,
  };
}
