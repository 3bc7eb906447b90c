import type { WhiteSample } from './albedo';
import type { Cell, CellGrid } from './cell-grid';
import { invertMatrix, multiplyMatrices, type Matrix3 } from '../geometry/matrix3';
import { clampValue } from '../clamp';
import {
  convertLinearToLog,
  createColor,
  createTint,
  estimateQuantile,
  getMedianColor,
  scaleColor,
  type LinearColor,
} from './linear-color';

export const LIGHT_PREVIEWS = ['photographed', 'daylight', 'warm-lamp', 'evening'] as const;

export type LightPreview = (typeof LIGHT_PREVIEWS)[number];

export const LIGHT_PREVIEW_LABELS: Readonly<Record<LightPreview, string>> = {
  photographed: 'As photographed',
  daylight: 'Daylight',
  'warm-lamp': 'Warm lamp',
  evening: 'Evening',
};

/**
 * The color of white under each light, to an eye that has partly adapted: about 7500 K for daylight,
 * 4500 K for a 2700 K lamp, and 5200 K at less than half the level for the evening.
 */
const APPARENT_WHITES: Readonly<Record<Exclude<LightPreview, 'photographed'>, LinearColor>> = {
  daylight: scaleColor(createTint(-0.16, 0.01), 1.04),
  'warm-lamp': scaleColor(createTint(0.68, -0.03), 0.84),
  evening: scaleColor(createTint(0.36, 0), 0.42),
};

/** Linear sRGB to the Bradford cone space (row-major). */
const RGB_TO_CONES: Matrix3 = [0.4227, 0.4914, 0.0274, 0.0557, 0.9615, 0.0232, 0.0214, 0.0876, 0.9806];
/** The brightest colors of a photo also carry the tint of their material, so only this fraction is the light's. */
const HIGHLIGHT_TINT_WEIGHT = 0.5;
/** The `LogColor` chromaticities that a light can have after the camera's white balance. */
const MAX_CAST = { warmth: 0.7, magenta: 0.12 };

function convertToCones(color: LinearColor): LinearColor {
  return createColor((row) =>
    color.reduce((sum, value, column) => sum + RGB_TO_CONES[3 * row + column] * value, 0),
  );
}

function estimatePhotoWhite({ cells }: CellGrid, whiteSample: WhiteSample | null): LinearColor {
  const getWhiteness = ({ color }: Cell): number => Math.min(color[0], color[1], color[2]);
  const minWhiteness = estimateQuantile(cells, getWhiteness, 0.8);
  const highlights = cells.filter((cell) => getWhiteness(cell) >= minWhiteness).map(({ color }) => color);
  const { warmth, magenta } = convertLinearToLog(whiteSample?.color ?? getMedianColor(highlights));
  const weight = whiteSample ? 1 : HIGHLIGHT_TINT_WEIGHT;
  return createTint(
    weight * clampValue(warmth, -MAX_CAST.warmth, MAX_CAST.warmth),
    weight * clampValue(magenta, -MAX_CAST.magenta, MAX_CAST.magenta),
  );
}

/** The row-major matrix, in linear sRGB, that adapts the photo's light to `lightPreview`. */
export function computeAdaptationMatrix(
  lightPreview: Exclude<LightPreview, 'photographed'>,
  grid: CellGrid,
  whiteSample: WhiteSample | null,
): Matrix3 {
  const source = convertToCones(estimatePhotoWhite(grid, whiteSample));
  const target = convertToCones(APPARENT_WHITES[lightPreview]);
  const [long, medium, short] = createColor((cone) => target[cone] / source[cone]);
  const adaptedCones = multiplyMatrices([long, 0, 0, 0, medium, 0, 0, 0, short], RGB_TO_CONES);
  return multiplyMatrices(invertMatrix(RGB_TO_CONES), adaptedCones);
}
