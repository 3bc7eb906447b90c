import type { SkImage, SkShader } from '@shopify/react-native-skia';

import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import type { Rectangle } from '../../core/geometry/types';
import type { LightUniforms } from '../../core/paint/light-uniforms';
import { BLACK_LEVEL, getLuminance, type LinearColor } from '../../core/paint/linear-color';
import { MAX_OLD_PAINT_COUNT } from '../../core/paint/old-paints';
import { ILLUMINATION_MAP_RANGE } from '../../core/paint/paint-maps';
import { runInDisposalScope } from '../disposal-scope';
import { createImageShader, getImageSize } from '../image-sampling';
import { defineLayerShader, type LayerGeometry } from './layer-shader';

/** `PaintMaps` as images, stretched to fill `bounds`. */
export interface PaintMapImages {
  readonly presence: SkImage;
  readonly illumination: SkImage;
  readonly bounds: Rectangle;
}

export interface PaintShading {
  readonly albedo: LinearColor;
  readonly light: LightUniforms;
  readonly smoothedPhoto: SkImage;
  readonly paintMaps: PaintMapImages | null;
}

/** Compresses highlights as a camera does, so that they approach white without clipping. */
export const TONE_CURVE_SKSL = `
const float HIGHLIGHT_KNEE = 0.85;

float3 encodeRadiance(float3 radiance) {
  float2 range = float2(min(radiance.r, min(radiance.g, radiance.b)), max(radiance.r, max(radiance.g, radiance.b)));
  float2 excess = max(range - HIGHLIGHT_KNEE, 0.0);
  float2 compressed = min(range, HIGHLIGHT_KNEE) + excess / (1.0 + excess / (1.0 - HIGHLIGHT_KNEE));
  // The middle channel is interpolated, which keeps the hue. Compressed by itself, it turns cream lemon yellow.
  return encodeSrgb(mix(compressed.xxx, compressed.yyy, (radiance - range.x) / max(range.y - range.x, 0.00001)));
}`;

const OLD_PAINT_SKSL = `
uniform shader smoothedPhoto;
uniform float3 oldColors[${MAX_OLD_PAINT_COUNT}];
uniform float3 referenceLights[${MAX_OLD_PAINT_COUNT}];
uniform float2 responses[${MAX_OLD_PAINT_COUNT}];

const float BLACK_LEVEL = ${BLACK_LEVEL};
// Linear. The hue of a darker channel is mostly noise.
const float TINT_FLOOR = 0.012;

// Undoes the shoulder of a phone's tone curve, which flattens the shading of a white wall.
float expandHighlight(float luminance) {
  return 1.0 + 0.3 * luminance * luminance * luminance * luminance;
}

// The illumination that makes an old paint appear as 'color'.
float3 divideByPaint(float3 color, float3 oldColor, float3 referenceLight, float2 response) {
  float luminance = getLuminance(color), oldLuminance = getLuminance(oldColor);
  float shading = (luminance + BLACK_LEVEL) / (oldLuminance + BLACK_LEVEL);
  float3 tint = (color + TINT_FLOOR) / (min(oldColor * shading, 1.0) + TINT_FLOOR) - 1.0;
  // Sheen and the tone curve desaturate the old paint. That is not light of the complementary color.
  float3 towardGray = (oldLuminance + TINT_FLOOR) / (oldColor + TINT_FLOOR) - 1.0;
  tint -= towardGray * max(dot(tint, towardGray), 0.0) / (dot(towardGray, towardGray) + 0.2);
  // Lens flare colors the darkest pixels. There, only warmth is kept: the axis along which lights differ.
  tint = mix(0.5 * (tint.r - tint.b) * float3(1.0, 0.0, -1.0), tint, smoothstep(0.02, 0.08, luminance));
  shading *= expandHighlight(luminance) / expandHighlight(oldLuminance);
  return referenceLight * pow(shading, response.x) * (1.0 + response.y * clamp(tint, -0.3, 0.4));
}`;

const SINGLE_PAINT_SKSL = `
float3 getIllumination(float2 position, float3 color) {
  return divideByPaint(color, oldColors[0], referenceLights[0], responses[0]);
}`;

// Where several paints are present, the one that best explains the pixel under the local light is
// chosen. A pixel that none explains is a mixture, and takes the local light itself.
const MULTIPLE_PAINTS_SKSL = `
uniform shader presenceMap;
uniform shader illuminationMap;

// The relative error at which a paint and the local light have equal weight.
const float MATCH_TOLERANCE = 0.1;

float3 getIllumination(float2 position, float3 color) {
  float3 presence = presenceMap.eval(position).rgb;
  float3 root = illuminationMap.eval(position).rgb;
  float3 localLight = root * root * ${ILLUMINATION_MAP_RANGE.toFixed(1)} + BLACK_LEVEL;
  float ambiguity = saturate(presence.r + presence.g + presence.b - 1.0);
  float4 matched = float4(0.0);
  float4 dominant = float4(localLight, 1.0) * 0.0001;
  float lowestLevel = 1000.0, highestLevel = 0.0;
  for (int index = 0; index < ${MAX_OLD_PAINT_COUNT}; index++) {
    float3 light = divideByPaint(color, oldColors[index], referenceLights[index], responses[index]);
    float3 error = (light - localLight) / (light + localLight) / MATCH_TOLERANCE;
    float squaredError = dot(error, error);
    matched += float4(light, 1.0) * presence[index] / (squaredError * squaredError + 0.01);
    dominant += float4(light, 1.0) * step(0.99, presence[index]);
    if (presence[index] > 0.0) {
      lowestLevel = min(lowestLevel, getLuminance(light));
      highestLevel = max(highestLevel, getLuminance(light));
    }
  }
  // A pixel that is too dark or too bright for every paint is no mixture, and keeps its contrast.
  float localLevel = getLuminance(localLight);
  matched += float4(localLight * min(max(localLevel, lowestLevel), highestLevel) / localLevel, 1.0);
  return mix(dominant.rgb / dominant.a, matched.rgb / matched.a, saturate(2.0 * ambiguity));
}`;

const NEW_PAINT_SKSL = `
uniform float3 albedo;
uniform float3 lightGain;
uniform float3 bounceExponent;
uniform float grainRetention;
${TONE_CURVE_SKSL}

// Encoded luminance differences from the smoothed photo: noise is below the first, detail above the second.
const float2 NOISE_RANGE = float2(5.0, 14.0) / 255.0;

float3 getFinishColor(float2 position, float2 wallPosition, float3 wallPixel) {
  float3 smoothed = smoothedPhoto.eval(wallPosition).rgb;
  float3 detail = wallPixel - smoothed;
  float grain = getLuminance(detail);
  float isDetail = smoothstep(NOISE_RANGE.x, NOISE_RANGE.y, max(abs(grain), 0.4 * length(detail)));
  float3 color = decodeSrgb(saturate(smoothed + mix(float3(grain * grainRetention), detail, isDetail)));
  float3 illumination = getIllumination(wallPosition, color);
  float shading = getLuminance(illumination) / getLuminance(referenceLights[0]);
  return encodeRadiance(albedo * illumination * lightGain * pow(float3(min(shading, 4.0)), bounceExponent));
}`;

const createSinglePaintShader = defineLayerShader(OLD_PAINT_SKSL + SINGLE_PAINT_SKSL + NEW_PAINT_SKSL);
const createMultiplePaintsShader = defineLayerShader(OLD_PAINT_SKSL + MULTIPLE_PAINTS_SKSL + NEW_PAINT_SKSL);

/** The factor that keeps the photo's grain at its original amplitude when a lighter paint amplifies it. */
function computeGrainRetention({ albedo, light }: PaintShading): number {
  const gains = light.oldColors.map(
    (oldColor, index) =>
      (getLuminance(albedo) * getLuminance(light.lightGain) * getLuminance(light.referenceLights[index])) /
      (getLuminance(oldColor) + BLACK_LEVEL),
  );
  return Math.max(1, ...gains) ** (-1 / 2.2);
}

/** The caller disposes the result. */
export function createPaintShader(geometry: LayerGeometry, shading: PaintShading): SkShader {
  const { albedo, light, smoothedPhoto, paintMaps } = shading;
  const uniforms = { ...light, albedo, grainRetention: computeGrainRetention(shading) };
  return runInDisposalScope((track) => {
    const smoothedShader = track(
      createImageShader(smoothedPhoto, createRectangleAtOrigin(getImageSize(geometry.photo))),
    );
    if (!paintMaps) return createSinglePaintShader(geometry, uniforms, [smoothedShader]);
    return createMultiplePaintsShader(geometry, uniforms, [
      smoothedShader,
      track(createImageShader(paintMaps.presence, paintMaps.bounds)),
      track(createImageShader(paintMaps.illumination, paintMaps.bounds)),
    ]);
  });
}
