import { TileMode, type SkImage, type SkShader, type Uniforms } from '@shopify/react-native-skia';

import { createRectangleAtOrigin } from '../../core/geometry/rectangle';
import { runInDisposalScope } from '../disposal-scope';
import { createImageShader, getImageSize } from '../image-sampling';
import type { RasterMask } from '../raster-mask';
import { defineShader, SRGB_SKSL } from '../runtime-effect';

/** With the layer's own images, this stays within the 16 samplers of OpenGL ES 3 and Metal. */
export const MAX_NEIGHBOR_COUNT = 6;

/** Another layer that draws along this one's edge. */
export interface NeighborMask {
  readonly mask: RasterMask;
  readonly isAbove: boolean;
}

/** Where a finish is drawn. */
export interface LayerGeometry {
  readonly photo: SkImage;
  readonly mask: RasterMask;
  /** Null selects the cheaper shader, which does not treat edge pixels. */
  readonly neighbors: readonly NeighborMask[] | null;
  /** The finish's fraction of the result, from 0 to 1. */
  readonly weight: number;
  /** Image pixels per output pixel. */
  readonly pixelSize: number;
}

/** Adds one mask to `others`. Red sums the coverage of the layers above, and green that of all. */
const createNeighborShader = defineShader(`
uniform shader others;
uniform shader mask;
uniform float isAbove;

half4 main(float2 position) {
  return half4(others.eval(position).rg + mask.eval(position).a * float2(isAbove, 1.0), 0.0, 1.0);
}`);

const createEmptyShader = defineShader('half4 main(float2 position) { return half4(0.0); }');

// Skia selects a mipmap level reliably only for a child that main() samples at its own position and
// outside any branch. Other samples use the edge* children, which have no mipmaps.
const LAYER_DECLARATIONS = `
uniform shader photo;
uniform shader mask;
uniform float weight;
uniform float pixelSize;
${SRGB_SKSL}`;

const INTERIOR_MAIN = `
half4 main(float2 position) {
  return half4(getFinishColor(position, position, photo.eval(position).rgb), 1.0) * weight * mask.eval(position).a;
}`;

const EDGE_MAIN = `
uniform shader neighbors;
uniform shader edgePhoto;
uniform shader edgeMask;

// In output pixels.
const float MAX_EDGE_DISTANCE = 4.0;

half4 main(float2 position) {
  float coverage = mask.eval(position).a;
  float3 pixel = photo.eval(position).rgb;
  float2 neighborCoverage = neighbors.eval(position).rg;
  if (coverage == 0.0) return half4(0.0);

  float2 wallPosition = position;
  float3 wallPixel = pixel;
  float4 background = float4(0.0);
  if (coverage < 0.99) {
    // An edge pixel mixes the old paint with its surroundings. Both are sampled along the mask's normal.
    float2 offset = float2(pixelSize, 0.0);
    float2 gradient = 0.5 * float2(
      edgeMask.eval(position + offset.xy).a - edgeMask.eval(position - offset.xy).a,
      edgeMask.eval(position + offset.yx).a - edgeMask.eval(position - offset.yx).a);
    float slope = length(gradient) + 0.001;
    float2 normal = pixelSize * gradient / slope;
    float2 inside = position + normal * min(0.75 + (1.0 - coverage) / slope, MAX_EDGE_DISTANCE);
    float2 outside = position - normal * min(0.75 + coverage / slope, MAX_EDGE_DISTANCE);
    if (edgeMask.eval(inside).a > coverage) {
      wallPosition = inside;
      wallPixel = edgePhoto.eval(inside).rgb;
    }

    // The old paint is subtracted from the uncovered part, unless another layer covers that part.
    float3 outsidePixel = edgePhoto.eval(outside).rgb;
    float3 contrast = wallPixel - outsidePixel;
    float wallFraction = saturate(dot(pixel - outsidePixel, contrast) / (dot(contrast, contrast) + 0.0001));
    float strength = saturate(32.0 * coverage) * saturate(10.0 * length(contrast));
    strength *= saturate(1.0 - 16.0 * neighborCoverage.g);
    background = strength * float4(saturate(pixel - wallFraction * contrast), 1.0);

    // Adjacent regions cover disjoint parts of a pixel: this layer fills what those above leave.
    coverage = saturate(coverage / max(1.0 - neighborCoverage.r, 0.004));
  }
  return half4(weight * mix(background, float4(getFinishColor(position, wallPosition, wallPixel), 1.0), coverage));
}`;

/** The caller disposes the result and its `children`. */
type LayerShaderFactory = (geometry: LayerGeometry, uniforms: Uniforms, children: SkShader[]) => SkShader;

/**
 * Composites a finish through a mask. `finishSksl` defines
 * `float3 getFinishColor(float2 position, float2 wallPosition, float3 wallPixel)`, where `wallPixel`
 * is the photo at `wallPosition`, the nearest fully covered position. Both colors are encoded sRGB.
 */
export function defineLayerShader(finishSksl: string): LayerShaderFactory {
  const createInteriorShader = defineShader(LAYER_DECLARATIONS + finishSksl + INTERIOR_MAIN);
  const createEdgeShader = defineShader(LAYER_DECLARATIONS + finishSksl + EDGE_MAIN);
  return ({ photo, mask, neighbors, weight, pixelSize }, finishUniforms, finishChildren) =>
    runInDisposalScope((track) => {
      const photoBounds = createRectangleAtOrigin(getImageSize(photo));
      const hasMipmaps = pixelSize > 1;
      const uniforms = { ...finishUniforms, weight, pixelSize };
      const children = [
        track(createImageShader(photo, photoBounds, TileMode.Clamp, hasMipmaps)),
        track(createImageShader(mask.image, mask.bounds, TileMode.Clamp, hasMipmaps)),
        ...finishChildren,
      ];
      if (!neighbors) return createInteriorShader(uniforms, children);

      let neighborShader = track(createEmptyShader({}));
      for (const neighbor of neighbors) {
        const { image, bounds } = neighbor.mask;
        const maskShader = track(createImageShader(image, bounds, TileMode.Decal, hasMipmaps));
        neighborShader = track(
          createNeighborShader({ isAbove: Number(neighbor.isAbove) }, [neighborShader, maskShader]),
        );
      }
      return createEdgeShader(uniforms, [
        ...children,
        neighborShader,
        track(createImageShader(photo, photoBounds)),
        track(createImageShader(mask.image, mask.bounds)),
      ]);
    });
}
