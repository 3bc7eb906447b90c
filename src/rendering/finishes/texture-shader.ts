import type { SkShader } from '@shopify/react-native-skia';

import type { Homography } from '../../core/geometry/homography';
import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import type { LinearColor } from '../../core/paint/linear-color';
import { MODEL_PARAMETERS } from '../../core/paint/model-parameters';
import { runInDisposalScope } from '../disposal-scope';
import { createImageShader, getImageSize } from '../image-sampling';
import { defineLayerShader, type LayerGeometry } from './layer-shader';
import { LIGHT_MAP_ALBEDO, type LightMap } from './light-map';
import { TONE_CURVE_SKSL } from './paint-shader';
import { TEXTURE_ATLAS_SKSL, type TextureAtlas } from './texture-atlas';

export interface TextureShading {
  readonly atlas: TextureAtlas;
  /** Maps image pixels to tile coordinates. */
  readonly tileMapping: Homography;
  readonly lightMap: LightMap;
  /** The illumination where `lightMap` is transparent. */
  readonly defaultLight: LinearColor;
  /** A linear factor on the illumination. */
  readonly exposure: number;
}

const createShader = defineLayerShader(`
${TEXTURE_ATLAS_SKSL}
uniform shader lightMap;
uniform float3x3 tileMapping;
uniform float3 defaultLight;
uniform float exposure;
uniform float specularReflectance;
${TONE_CURVE_SKSL}

// Anisotropic filtering: three trilinear samples along the long axis of the pixel's footprint.
float3 sampleTile(float2 position) {
  // The matrix is row-major, hence the row vector. Beyond the wall's horizon, z is negative.
  float3 projected = float3(position, 1.0) * tileMapping;
  float inverseDepth = max(projected.z, 0.001);
  float2 center = projected.xy / inverseDepth;
  float2 perX = (float2(tileMapping[0].x, tileMapping[1].x) - center * tileMapping[2].x) * pixelSize / inverseDepth;
  float2 perY = (float2(tileMapping[0].y, tileMapping[1].y) - center * tileMapping[2].y) * pixelSize / inverseDepth;
  float2 longAxis = dot(perX, perX) > dot(perY, perY) ? perX : perY;
  float footprint = max(min(length(perX), length(perY)), length(longAxis) / 3.0);
  float level = clamp(log2(footprint * tileEdge), 0.0, log2(tileEdge) - 0.01);
  float3 fine = getLevelBounds(floor(level));
  float3 coarse = getLevelBounds(floor(level) + 1.0);
  // A round footprint needs no spread, which would only blur it.
  float2 spread = longAxis * 0.5 * (1.0 - footprint / length(longAxis));
  float3 sum = float3(0.0);
  for (int offset = -1; offset <= 1; offset++) {
    float2 tilePosition = center + float(offset) * spread;
    sum += mix(sampleLevel(fine, tilePosition), sampleLevel(coarse, tilePosition), fract(level));
  }
  return sum / 3.0;
}

float3 getFinishColor(float2 position, float2 wallPosition, float3 wallPixel) {
  float4 mapped = lightMap.eval(position);
  float3 mappedLight = decodeSrgb(mapped.rgb / max(mapped.a, 0.001)) / ${LIGHT_MAP_ALBEDO};
  float3 albedo = decodeSrgb(sampleTile(position)) + specularReflectance;
  return encodeRadiance(albedo * exposure * mix(defaultLight, mappedLight, mapped.a));
}`);

/** The caller disposes the result. */
export function createTextureShader(geometry: LayerGeometry, shading: TextureShading): SkShader {
  const { atlas, tileMapping, lightMap, defaultLight, exposure } = shading;
  const { specularReflectance } = MODEL_PARAMETERS;
  return runInDisposalScope((track) =>
    createShader(
      geometry,
      { tileEdge: atlas.tileEdge, tileMapping, defaultLight, exposure, specularReflectance },
      [
        track(createImageShader(atlas.image, createRectangleAtOrigin(getImageSize(atlas.image)))),
        track(createImageShader(lightMap.image, lightMap.bounds)),
      ],
    ),
  );
}
