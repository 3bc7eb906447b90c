import { clampValue } from '../clamp';
import { MAX_ILLUMINATION } from './albedo';
import {
  convertLinearToLog,
  createColor,
  createTint,
  dividePixel,
  getLuminance,
  scaleColor,
  setLuminance,
  type LinearColor,
} from './linear-color';
import { MODEL_PARAMETERS } from './model-parameters';
import { MAX_OLD_PAINT_COUNT } from './old-paints';
import type { WallModel } from './wall-model';

/** The series itself would give 2.3 for off-white, which then looks yellow. */
const MAX_BOUNCE_TINT = 1.5;
const MAX_BOUNCE_ALBEDO = 0.9;
/** The fraction of `bounce` that is removed in the brightest photos. */
const EXPOSURE_COMPENSATION = 0.3;
/** Log units. The estimate of the light's warmth is shrunk toward neutral by about this much. */
const WARMTH_MARGIN = 0.12;
/** The albedo at which half of `sheenContrast` applies. */
const SHEEN_ALBEDO = 0.05;

/** The inputs of the shader function `getIllumination`. Arrays have one entry per old paint. */
export type LightUniforms = {
  readonly oldColors: readonly LinearColor[];
  /** The illumination where the photo shows the old color. */
  readonly referenceLights: readonly LinearColor[];
  /** The exponent of the shading, and the fraction of the light's local tint that is kept. */
  readonly responses: readonly (readonly [number, number])[];
  /** The factor by which the new finish changes the light, through interreflection and exposure. */
  readonly lightGain: LinearColor;
  /** Bounced light fills shadows, so a higher gain has a lower exponent of shading. */
  readonly bounceExponent: LinearColor;
};

/** Two coats, each of which covers `opacity` percent. */
export function convertOpacityToWeight(opacity: number): number {
  return 1 - (1 - opacity / 100) ** 2;
}

/**
 * Repeated reflection multiplies direct light by the geometric series 1 / (1 - bounce * albedo). It also tints
 * that light. Both fade as `light` nears 1: a camera that exposes so brightly would compensate for them.
 */
function computeBounceFactor(albedo: LinearColor, bounce: number, light: LinearColor): LinearColor {
  const fade = Math.min(1, getLuminance(light)) ** 2;
  const neutralBounce = bounce * (1 - EXPOSURE_COMPENSATION * fade);
  const neutralFactor = 1 / (1 - neutralBounce * Math.min(getLuminance(albedo), MAX_BOUNCE_ALBEDO));
  const tintWeight = MAX_BOUNCE_TINT * bounce * (1 - fade);
  const tint = createColor((channel) => Math.exp(tintWeight * albedo[channel]));
  return setLuminance(tint, neutralFactor);
}

/**
 * The part of `light` that is due to the old paint. Its tint is limited to the one that `light` has:
 * removing more would turn white over a red wall mint green.
 */
function computeOldBounceFactor({ roomAlbedo, bounce }: WallModel, light: LinearColor): LinearColor {
  const factor = computeBounceFactor(roomAlbedo, bounce, light);
  const cast = convertLinearToLog(factor);
  const { warmth, magenta } = convertLinearToLog(light);
  const tint = createTint(
    clampValue(cast.warmth, Math.min(0, warmth), Math.max(0, warmth) + WARMTH_MARGIN),
    clampValue(cast.magenta, Math.min(0, magenta), Math.max(0, magenta)),
  );
  return scaleColor(tint, getLuminance(factor));
}

/**
 * A camera exposed for a dark wall would clip a light one, so the excess of `level` over 1 fades as
 * `albedo` approaches white. It fades with zero slope, which keeps the differences between off-whites.
 */
function computeExposure(level: number, albedo: number): number {
  if (level <= 1) return 1;
  return (1 + (Math.min(level, MAX_ILLUMINATION) - 1) * Math.max(0, 1 - albedo) ** 1.5) / level;
}

/** The light on a wall once its finish has `newAlbedo`. `brightness` is in stops. */
export function computeLightUniforms(
  wall: WallModel,
  newAlbedo: LinearColor,
  brightness: number,
): LightUniforms {
  const { sheenContrast, tintFalloff, bounceUniformity } = MODEL_PARAMETERS;
  const paints = Array.from(
    { length: MAX_OLD_PAINT_COUNT },
    (_, index) => wall.paints[index] ?? wall.paints[0],
  );
  const lights = paints.map(({ color, albedo }) => dividePixel(color, albedo));
  const oldFactor = computeOldBounceFactor(wall, lights[0]);
  const newFactor = computeBounceFactor(newAlbedo, wall.bounce, lights[0]);
  const bounceGain = createColor((channel) => newFactor[channel] / oldFactor[channel]);
  // The wall is metered a third of the way from its median to its well-lit part.
  const level = Math.cbrt(getLuminance(lights[0]) ** 2 * wall.litIllumination) * getLuminance(bounceGain);
  const exposure = 2 ** brightness * computeExposure(level, getLuminance(newAlbedo));
  return {
    oldColors: paints.map(({ color }) => color),
    referenceLights: lights,
    responses: paints.map(({ color, albedo }) => {
      const { warmth, magenta } = convertLinearToLog(color);
      return [
        1 - (sheenContrast * SHEEN_ALBEDO) / (SHEEN_ALBEDO + getLuminance(albedo)),
        1 / (1 + tintFalloff * (warmth ** 2 + magenta ** 2)),
      ];
    }),
    lightGain: scaleColor(bounceGain, exposure),
    bounceExponent: createColor((channel) => bounceGain[channel] ** -bounceUniformity - 1),
  };
}
