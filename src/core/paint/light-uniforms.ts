import { MAX_ILLUMINATION } from './albedo';
import {
  convertLinearToLog,
  createColor,
  dividePixel,
  getLuminance,
  scaleColor,
  type LinearColor,
} from './linear-color';
import { MODEL_PARAMETERS } from './model-parameters';
import { MAX_OLD_PAINT_COUNT } from './old-paints';
import type { WallModel } from './wall-model';

/** Walls deepen their own color, but the eye adapts to part of that cast. At 1, off-white looks yellow. */
const BOUNCE_SATURATION = 0.65;
const MAX_BOUNCE_ALBEDO = 0.9;
/** The albedo at which half of `sheenContrast` applies. */
const SHEEN_ALBEDO = 0.05;

/** The inputs of the shader function `getIllumination`. Arrays have one entry per old paint. */
export type LightUniforms = {
  readonly oldColors: readonly LinearColor[];
  /** The illumination where the photo shows the old color. */
  readonly referenceLights: readonly LinearColor[];
  /** The exponent of the shading, and the share of the light's local tint that is kept. */
  readonly responses: readonly (readonly [number, number])[];
  /** The factor by which the new finish changes the room's light through interreflection. */
  readonly bounceGain: LinearColor;
  /** Bounced light fills shadows, so a higher gain has a lower exponent of shading. */
  readonly bounceExponent: LinearColor;
};

/** Two coats, each of which covers `opacity` percent. */
export function convertOpacityToWeight(opacity: number): number {
  return 1 - (1 - opacity / 100) ** 2;
}

/** The light on a wall once its finish has `newAlbedo`. `brightness` is in stops. */
export function computeLightUniforms(
  wall: WallModel,
  newAlbedo: LinearColor,
  brightness: number,
): LightUniforms {
  const { bounce, roomAlbedo } = wall;
  const { sheenContrast, tintFalloff, bounceUniformity } = MODEL_PARAMETERS;
  // Repeated reflection multiplies direct light by the geometric series 1 / (1 - bounce * albedo).
  const getBounceFactor = (albedo: LinearColor, channel: number): number => {
    const luminance = getLuminance(albedo);
    return (
      1 /
      (1 -
        bounce * Math.min(luminance + BOUNCE_SATURATION * (albedo[channel] - luminance), MAX_BOUNCE_ALBEDO))
    );
  };
  const bounceGain = createColor(
    (channel) => getBounceFactor(newAlbedo, channel) / getBounceFactor(roomAlbedo, channel),
  );
  const paints = Array.from(
    { length: MAX_OLD_PAINT_COUNT },
    (_, index) => wall.paints[index] ?? wall.paints[0],
  );
  const lights = paints.map(({ color, albedo }) => dividePixel(color, albedo));

  // A camera exposed for a dark wall would clip a light one. This curve lowers the exposure of light
  // paints and remains strictly increasing in albedo.
  const level = Math.sqrt(getLuminance(lights[0]) * wall.litIllumination) * getLuminance(bounceGain);
  const limitedLevel = Math.min(level, MAX_ILLUMINATION);
  const overexposure = Math.max(0, limitedLevel - 1) * getLuminance(newAlbedo);
  const exposure = (2 ** brightness * limitedLevel) / level / (1 + overexposure);
  return {
    oldColors: paints.map(({ color }) => color),
    referenceLights: lights.map((light) => scaleColor(light, exposure)),
    responses: paints.map(({ color, albedo }) => {
      const { warmth, magenta } = convertLinearToLog(color);
      return [
        1 - (sheenContrast * SHEEN_ALBEDO) / (SHEEN_ALBEDO + getLuminance(albedo)),
        1 / (1 + tintFalloff * (warmth ** 2 + magenta ** 2)),
      ];
    }),
    bounceGain,
    bounceExponent: createColor((channel) => bounceGain[channel] ** -bounceUniformity - 1),
  };
}
