import { clampValue } from '../clamp';
import { calibrateAlbedo, estimateAlbedo, type WhiteSample } from './albedo';
import {
  BLACK_LEVEL,
  convertLinearToLog,
  createColor,
  createTint,
  dividePixel,
  getLuminance,
  getWeightedMeanColor,
  scaleColor,
  type LinearColor,
} from './linear-color';
import { MODEL_PARAMETERS } from './model-parameters';
import { measurePaintDistance } from './paint-distance';
import type { PhotoAnalysis } from './photo-analysis';
import type { Surface } from './surface';

/** The paint distance at which another wall has half its weight. */
const POOLING_DISTANCE = 1.4;
/** The log depth of shade for a neutral color. Any deeper, and a charcoal wall would pool with a white door. */
const POOLING_DEPTH = 1;
/** The weight of a surface that is not a wall by its shape, such as the part of one below a table. */
const FRAGMENT_WEIGHT = 0.3;
/** Log units. White balance leaves a wall's light warm at times, but hardly blue, green or magenta. */
const MAX_RESIDUAL_TINT = 0.05;
/** Walls that fill this fraction of the photo enclose the room. */
const ENCLOSING_EXTENT = 0.17;

/** The exchange of light between walls. */
export interface Interreflection {
  /** The fraction of the light leaving a wall that returns to it. */
  readonly bounce: number;
  /** The mean albedo of the walls before painting. */
  readonly roomAlbedo: LinearColor;
}

function getOwnAlbedo(
  analysis: PhotoAnalysis,
  surface: Surface,
  whiteSample: WhiteSample | null,
): LinearColor {
  if (whiteSample) return calibrateAlbedo(surface, whiteSample);
  const { albedoCache } = analysis;
  if (!albedoCache.has(surface)) albedoCache.set(surface, estimateAlbedo(analysis, surface));
  return albedoCache.get(surface)!;
}

/** The largest log ratio between two walls that are assumed to share a paint. */
export function getPoolingDepth(first: Surface, second: Surface): number {
  const chromas = [first, second].map(({ logColor }) => Math.hypot(logColor.warmth, logColor.magenta));
  return POOLING_DEPTH * (1 + Math.min(1, ...chromas));
}

function limitTint(light: LinearColor): LinearColor {
  const { warmth, magenta } = convertLinearToLog(light);
  const tint = createTint(
    Math.max(warmth, -MAX_RESIDUAL_TINT),
    clampValue(magenta, -MAX_RESIDUAL_TINT, MAX_RESIDUAL_TINT),
  );
  return scaleColor(tint, getLuminance(light));
}

/** The geometric mean of the estimates for `surface` and for the walls that seem to share its paint. */
export function poolAlbedo(
  analysis: PhotoAnalysis,
  surface: Surface,
  whiteSample: WhiteSample | null,
): LinearColor {
  const members = [...new Set([surface, ...analysis.walls])].filter(
    (member) => !surface.otherPaints.includes(member),
  );
  const weights = members.map((member) => {
    const limits = { ...analysis.shadeLimits, maxDepth: getPoolingDepth(surface, member) };
    const affinity =
      1 / (1 + (measurePaintDistance(surface.logColor, member.logColor, limits) / POOLING_DISTANCE) ** 16);
    // A wall in shade, such as the one around a window, gives the less reliable estimate.
    const reliability = member.cells.length * (getLuminance(member.color) + BLACK_LEVEL);
    return affinity * reliability * (analysis.walls.includes(member) ? 1 : FRAGMENT_WEIGHT);
  });
  const albedos = members.map((member) => getOwnAlbedo(analysis, member, whiteSample));
  const logAlbedos = albedos.map((albedo) => createColor((channel) => Math.log(albedo[channel])));
  const meanLogAlbedo = getWeightedMeanColor(logAlbedos, weights);
  const albedo = createColor((channel) => Math.exp(meanLogAlbedo[channel]));
  return whiteSample ? albedo : dividePixel(surface.color, limitTint(dividePixel(surface.color, albedo)));
}

/**
 * Derives interreflection from the extent of the photo's walls, never from a mask's area.
 * `wallAlbedo`, that of the wall being painted, applies unless the other walls are lighter.
 */
export function estimateInterreflection(
  analysis: PhotoAnalysis,
  wallAlbedo: LinearColor,
  whiteSample: WhiteSample | null,
): Interreflection {
  const { walls, grid, outdoorLikelihood } = analysis;
  const { indoorBounce, outdoorBounce } = MODEL_PARAMETERS;
  const extent = walls.reduce((sum, { cells }) => sum + cells.length, 0) / grid.cells.length;
  const enclosure = Math.min(1, extent / ENCLOSING_EXTENT) * (1 - outdoorLikelihood);
  const albedos = walls.map((wall) => poolAlbedo(analysis, wall, whiteSample));
  // A dark wall among light ones is usually an accent wall, so the unseen walls are the light ones.
  const weights = walls.map(({ cells }, index) => cells.length * Math.cbrt(getLuminance(albedos[index])));
  const meanAlbedo = walls.length > 0 ? getWeightedMeanColor(albedos, weights) : wallAlbedo;
  return {
    bounce: outdoorBounce + (indoorBounce - outdoorBounce) * enclosure,
    roomAlbedo: getLuminance(meanAlbedo) > getLuminance(wallAlbedo) ? meanAlbedo : wallAlbedo,
  };
}
