import { Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import {
  createRectangleAtOrigin,
  limitSize,
  roundRectangleOutward,
  scaleRectangle,
  uniteRectangles,
} from '../../core/geometry/rectangle';
import type { Rectangle } from '../../core/geometry/types';
import { runInDisposalScope } from '../disposal-scope';
import { createImageShader, getImageSize } from '../image-sampling';
import { defineShader, fillWithShader } from '../runtime-effect';
import { renderImage } from '../shared-surface';
import { drawLayer, type Layer } from './draw-layer';
import { createPaintShader, type PaintShading } from './paint-shader';

/** A light map shows the wall in a gray of this albedo, which leaves room for illumination up to 3.4. */
export const LIGHT_MAP_ALBEDO = 0.25;
/** The long edge of the whole photo at the resolution of a light map, in pixels. */
const LIGHT_MAP_EDGE = 384;

/** The wall's light and shadows without its relief. Alpha is 0 where the masks are too thin to tell. */
export interface LightMap {
  readonly image: SkImage;
  /** Image pixels. */
  readonly bounds: Rectangle;
}

// A median removes lines narrower than half its window, such as mortar, and keeps the edge of a shadow.
const createMedianShader = defineShader(`
uniform shader source;
uniform float2 stride;

void sortPair(inout float3 low, inout float3 high) {
  float3 minimum = min(low, high);
  high = max(low, high);
  low = minimum;
}

half4 main(float2 position) {
  // The five lowest of nine samples, in order: the last one is their median.
  float3 first = float3(1.0), second = first, third = first, fourth = first, median = first;
  float filler = 0.0;
  float validity = 0.0;
  for (int offset = -4; offset <= 4; offset++) {
    float4 texel = source.eval(position + float(offset) * stride);
    // Samples outside the mask count alternately as black and white, which leaves the median unchanged.
    float isValid = step(0.9, texel.a);
    float3 value = mix(float3(filler), texel.rgb / max(texel.a, 0.9), isValid);
    filler = mix(1.0 - filler, filler, isValid);
    validity = max(validity, isValid);
    sortPair(first, value);
    sortPair(second, value);
    sortPair(third, value);
    sortPair(fourth, value);
    median = min(median, value);
  }
  return half4(median, 1.0) * validity;
}`);

/** `isRough` widens the filter to even out single bricks and stones. The caller disposes the result's `image`. */
export function createLightMap(
  photo: SkImage,
  masks: readonly Pick<Layer, 'mask' | 'mesh'>[],
  wallShading: Omit<PaintShading, 'albedo'>,
  isRough: boolean,
): LightMap {
  const photoBounds = createRectangleAtOrigin(getImageSize(photo));
  const pixelSize = photoBounds.width / limitSize(photoBounds, LIGHT_MAP_EDGE).width;
  const mapBounds = roundRectangleOutward(
    scaleRectangle(masks.map(({ mask }) => mask.bounds).reduce(uniteRectangles), 1 / pixelSize),
  );
  const shading: PaintShading = {
    ...wallShading,
    albedo: [LIGHT_MAP_ALBEDO, LIGHT_MAP_ALBEDO, LIGHT_MAP_ALBEDO],
  };
  let image = runInDisposalScope((track) =>
    renderImage(mapBounds, (canvas) => {
      const paint = track(Skia.Paint());
      canvas.translate(-mapBounds.x, -mapBounds.y);
      canvas.scale(1 / pixelSize, 1 / pixelSize);
      const createShader: Layer['createShader'] = (geometry) => createPaintShader(geometry, shading);
      for (const { mask, mesh } of masks) {
        drawLayer(canvas, paint, photo, { mask, mesh, neighbors: null, weight: 1, createShader });
      }
    }),
  );
  for (const length of isRough ? [1, 3] : [1]) {
    for (const stride of [
      [0, length],
      [length, 0],
    ]) {
      image = runInDisposalScope((track) => {
        const source = track(
          createImageShader(track(image), createRectangleAtOrigin(mapBounds), TileMode.Decal),
        );
        const shader = track(createMedianShader({ stride }, [source]));
        return renderImage(mapBounds, (canvas) => fillWithShader(canvas, shader));
      });
    }
  }
  return { image, bounds: scaleRectangle(mapBounds, pixelSize) };
}
