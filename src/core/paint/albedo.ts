import { clampValue } from '../clamp';
import type { Point } from '../geometry/types';
import {
  BLACK_LEVEL,
  convertHexToLinear,
  createColor,
  createTint,
  dividePixel,
  getLuminance,
  getMedianColor,
  scaleColor,
  type LinearColor,
} from './linear-color';
import { MODEL_PARAMETERS } from './model-parameters';
import type { PhotoAnalysis } from './photo-analysis';
import { measureLitLuminance, type Surface } from './surface';
import { findWhiteReference, type WhiteReference } from './white-reference';

/** The reflectance of a `WhiteSample`, such as paper, and that of glossy white trim. */
const WHITE_ALBEDO = 0.85;
const TRIM_ALBEDO = 0.88;
/** White paints are slightly warm. */
const WHITE_PAINT_WARMTH = 0.07;
/** The log chroma beyond which a wall's tint is its paint rather than its light. */
const NEUTRAL_WALL_CHROMA = 0.28;
/** Cameras expose a sunlit facade at about its own color. */
const SUNNY_ILLUMINATION = 1;
/** The highest illumination at which a camera exposes a black wall, and a white one. */
export const MAX_ILLUMINATION = 1.8;
const MAX_WHITE_WALL_ILLUMINATION = 1.1;
/** Linear luminances between which the whitest thing near a wall becomes credible as white. */
const CREDIBLE_WHITE_RANGE = { minimum: 0.1, maximum: 0.2 };
/** The number of wall cells nearest to a `WhiteSample` that are assumed to share its light. */
const CALIBRATION_CELL_COUNT = 24;

/** Something that the user identified as white. */
export interface WhiteSample {
  /** In cells. */
  readonly position: Point;
  readonly color: LinearColor;
}

/** The reflectance of a coat of paint: its pigment and its sheen. */
export function convertHexToAlbedo(hex: string): LinearColor {
  const pigment = convertHexToLinear(hex);
  return createColor((channel) => pigment[channel] + MODEL_PARAMETERS.specularReflectance);
}

/** Shrinks toward neutral: the camera's white balance has already removed most of the light's tint. */
function estimateLightTint({ logColor }: Surface, white: WhiteReference): LinearColor {
  const { whiteTintWeight, wallTintWeight } = MODEL_PARAMETERS;
  const wallWarmth = logColor.warmth - WHITE_PAINT_WARMTH;
  const wallWeight =
    wallTintWeight / (1 + (Math.hypot(wallWarmth, logColor.magenta) / NEUTRAL_WALL_CHROMA) ** 4);
  const whiteWeight = (1 - wallWeight) * white.confidence * whiteTintWeight;
  return createTint(
    whiteWeight * (white.warmth - WHITE_PAINT_WARMTH) + wallWeight * wallWarmth,
    whiteWeight * white.magenta + wallWeight * logColor.magenta,
  );
}

/** The reflectance of the old paint on `surface`, from the photo alone. */
export function estimateAlbedo(analysis: PhotoAnalysis, surface: Surface): LinearColor {
  const { maxAlbedo, typicalIllumination, whiteLevelWeight, whiteRatioExponent, specularReflectance } =
    MODEL_PARAMETERS;
  const litLuminance = measureLitLuminance(surface.cells) + BLACK_LEVEL;
  const white = findWhiteReference(analysis, surface);
  const { minimum, maximum } = CREDIBLE_WHITE_RANGE;
  const credibility = clampValue(
    (litLuminance * Math.exp(white.logRatio) - minimum) / (maximum - minimum),
    0,
    1,
  );
  const confidence = white.confidence * credibility;

  const measuredAlbedo = TRIM_ALBEDO / Math.exp(white.logRatio * whiteRatioExponent);
  const priorAlbedo = litLuminance / (analysis.isSunny ? SUNNY_ILLUMINATION : typicalIllumination);
  const blendedAlbedo = priorAlbedo * (measuredAlbedo / priorAlbedo) ** (confidence * whiteLevelWeight);

  // No channel of a paint reflects less than its sheen or more than the lightest paint does.
  const luminance = getLuminance(surface.color) + BLACK_LEVEL;
  const lowestAlbedo =
    (specularReflectance * getLuminance(surface.color)) / (Math.min(...surface.color) + 2 * BLACK_LEVEL);
  const highestAlbedo = (maxAlbedo * luminance) / (Math.max(...surface.color) + BLACK_LEVEL);
  const maxIllumination = MAX_ILLUMINATION + (MAX_WHITE_WALL_ILLUMINATION - MAX_ILLUMINATION) * litLuminance;
  const albedo = Math.min(
    Math.max(blendedAlbedo, lowestAlbedo, litLuminance / maxIllumination),
    highestAlbedo,
  );
  const tint = estimateLightTint(surface, { ...white, confidence });
  return dividePixel(surface.color, scaleColor(tint, luminance / albedo));
}

/** The reflectance of the old paint on `surface`, by comparison with `whiteSample`. */
export function calibrateAlbedo(surface: Surface, { position, color }: WhiteSample): LinearColor {
  const nearestColors = surface.cells
    .map((cell) => ({
      cell,
      distance: Math.hypot(cell.column + 0.5 - position.x, cell.row + 0.5 - position.y),
    }))
    .sort((first, second) => first.distance - second.distance)
    .slice(0, CALIBRATION_CELL_COUNT)
    .map(({ cell }) => cell.color);
  const illumination = dividePixel(color, [WHITE_ALBEDO, WHITE_ALBEDO, WHITE_ALBEDO]);
  const albedo = dividePixel(getMedianColor(nearestColors), illumination);
  // A sample in deep shade, or on a dark object, would imply a wall that reflects more light than it receives.
  return scaleColor(albedo, 1 / Math.max(1, ...albedo));
}
