import { clampValue } from '../clamp';
import type { Point } from '../geometry/types';
import { CELL_EDGE, getPixelColor, type Cell, type CellGrid } from './cell-grid';
import { BLACK_LEVEL, convertLinearToLog, getLuminance, isClipped } from './linear-color';
import { MODEL_PARAMETERS } from './model-parameters';
import type { PhotoAnalysis } from './photo-analysis';
import type { Surface } from './surface';

const DIRECTIONS: readonly Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
];
/** Pixels of the analyzed copy. */
const RAY_LENGTH = 12;
/** Per pixel along a ray: nearer objects share more of the wall's light. */
const DISTANCE_PENALTY = 0.014;

const LARGE_OBJECT_CELL_COUNT = 60;
/** Ratios of the weakest to the strongest channel, between which a color becomes a candidate for white. */
const NEUTRALITY_RANGE = { colored: 0.55, neutral: 0.75 };

/** A smaller log ratio is within the variation of the wall itself. */
const MIN_BRIGHTER_LOG_RATIO = 0.1;
/** Samples within this distance of `whiteQuantile` are averaged. */
const QUANTILE_RADIUS = 0.15;
/** The total sample weight at which confidence is one half. */
const HALF_CONFIDENCE_WEIGHT = 2;

/** The whitest thing next to a wall, usually trim. */
export interface WhiteReference {
  /** The log of its luminance divided by the adjacent wall's. 0 when the wall is the whitest thing. */
  readonly logRatio: number;
  /** Its `LogColor` warmth, under the light at the wall's median. */
  readonly warmth: number;
  readonly magenta: number;
  /** From 0 to 1. */
  readonly confidence: number;
}

/** The pixel with the brightest weakest channel on a ray from the center of `cell`. */
function findWhitestPixel({ image }: CellGrid, cell: Cell, direction: Point): Point {
  const { pixels, width, height } = image;
  let whitest = { x: 0, y: 0, whiteness: -1 };
  for (let distance = 0; distance <= RAY_LENGTH; distance++) {
    const x = clampValue((cell.column + 0.5) * CELL_EDGE + direction.x * distance, 0, width - 1);
    const y = clampValue((cell.row + 0.5) * CELL_EDGE + direction.y * distance, 0, height - 1);
    const offset = (y * width + x) * 4;
    const whiteness =
      Math.min(pixels[offset], pixels[offset + 1], pixels[offset + 2]) * (1 - DISTANCE_PENALTY * distance);
    if (whiteness > whitest.whiteness) whitest = { x, y, whiteness };
  }
  return whitest;
}

function sampleRay(analysis: PhotoAnalysis, surface: Surface, cell: Cell, direction: Point): WhiteReference {
  const { grid, surfaceByCell, segmentByCell, outdoorLikelihood } = analysis;
  const { x, y } = findWhitestPixel(grid, cell, direction);
  const color = getPixelColor(grid.image, y * grid.image.width + x);
  const luminance = getLuminance(color);
  const logRatio = Math.max(
    0,
    Math.log((luminance + BLACK_LEVEL) / (getLuminance(cell.color) + BLACK_LEVEL)),
  );

  const hitIndex = Math.floor(y / CELL_EDGE) * grid.width + Math.floor(x / CELL_EDGE);
  const isThin = luminance > 1.2 * getLuminance(grid.cells[hitIndex].color);
  const isLargeObject = !isThin && (segmentByCell[hitIndex]?.cells.length ?? 0) >= LARGE_OBJECT_CELL_COUNT;
  const isCeilingOrSky = surfaceByCell[hitIndex] !== surface && surfaceByCell[hitIndex]?.outline.topRow === 0;
  const neutrality =
    Math.min(color[0], color[1], color[2]) / Math.max(color[0], color[1], color[2], BLACK_LEVEL);
  const { colored, neutral } = NEUTRALITY_RANGE;
  let confidence = clampValue((neutrality - colored) / (neutral - colored), 0, 1);
  // In a room, a clipped pixel is a window or a lamp.
  if (isClipped(color)) confidence *= outdoorLikelihood;
  if (isLargeObject) confidence *= MODEL_PARAMETERS.largeObjectWeight;
  if (isCeilingOrSky) confidence *= MODEL_PARAMETERS.largeObjectWeight;
  if (logRatio < MIN_BRIGHTER_LOG_RATIO) confidence *= MODEL_PARAMETERS.dimSampleWeight;

  const { warmth, magenta } = convertLinearToLog(color);
  return {
    logRatio,
    warmth: warmth - cell.logColor.warmth + surface.logColor.warmth,
    magenta,
    confidence,
  };
}

/** Casts a ray outward from each border cell of the segments of `surface`. */
function sampleSurroundings(analysis: PhotoAnalysis, surface: Surface): WhiteReference[] {
  const { grid, segmentByCell } = analysis;
  const mainIndices = new Set(surface.cells.map(({ index }) => index));

  const samples: WhiteReference[] = [];
  for (const cell of [...surface.cells, ...surface.sideCells]) {
    const segment = segmentByCell[cell.index];
    for (const direction of DIRECTIONS) {
      const column = cell.column + direction.x;
      const row = cell.row + direction.y;
      if (column < 0 || row < 0 || column >= grid.width || row >= grid.height) continue;
      const neighborIndex = row * grid.width + column;
      const isInterior = segment ? segmentByCell[neighborIndex] === segment : mainIndices.has(neighborIndex);
      if (!isInterior) samples.push(sampleRay(analysis, surface, cell, direction));
    }
  }
  return samples;
}

/** Looks around the border of `surface`, not of a mask, so a patch in mid-wall finds the same white. */
export function findWhiteReference(analysis: PhotoAnalysis, surface: Surface): WhiteReference {
  const samples = sampleSurroundings(analysis, surface).sort(
    (first, second) => first.logRatio - second.logRatio,
  );
  const totalWeight = samples.reduce((sum, { confidence }) => sum + confidence, Number.EPSILON);
  const firstQuantile = MODEL_PARAMETERS.whiteQuantile - QUANTILE_RADIUS;
  const getWindowFraction = (weight: number): number =>
    clampValue((weight / totalWeight - firstQuantile) / (2 * QUANTILE_RADIUS), 0, 1);
  const reference = { logRatio: 0, warmth: 0, magenta: 0 };
  let cumulativeWeight = 0;
  for (const { logRatio, warmth, magenta, confidence } of samples) {
    const fraction = getWindowFraction(cumulativeWeight + confidence) - getWindowFraction(cumulativeWeight);
    cumulativeWeight += confidence;
    reference.logRatio += fraction * logRatio;
    reference.warmth += fraction * warmth;
    reference.magenta += fraction * magenta;
  }
  return { ...reference, confidence: totalWeight / (totalWeight + HALF_CONFIDENCE_WEIGHT) };
}
