import type { SkImage } from '@shopify/react-native-skia';

import { createRectangleAtOrigin, limitSize } from '../../core/geometry/rectangle';
import { runInDisposalScope } from '../disposal-scope';
import { createImageShader, drawScaledImage, getImageSize } from '../image-sampling';
import { defineShader, fillWithShader } from '../runtime-effect';
import { renderImage } from '../shared-surface';

/** With this reduction the filter spans 18 photo pixels: more than two JPEG blocks. */
const REDUCTION_FACTOR = 4;

const createBilateralShader = defineShader(`
uniform shader source;

// In encoded sRGB: a neighbor this far from the center has half the weight.
const float RANGE = 14.0 / 255.0;

half4 main(float2 position) {
  float3 center = source.eval(position).rgb;
  float4 sum = float4(0.0);
  for (int row = -1; row <= 1; row++) {
    for (int column = -1; column <= 1; column++) {
      float3 neighbor = source.eval(position + 1.5 * float2(column, row)).rgb;
      float3 difference = (neighbor - center) / RANGE;
      float squaredDistance = dot(difference, difference);
      sum += float4(neighbor, 1.0) / (1.0 + squaredDistance * squaredDistance);
    }
  }
  return half4(sum / sum.a);
}`);

/** A reduced copy of `photo` without sensor noise or JPEG blocks. The caller disposes it. */
export function createSmoothedPhoto(photo: SkImage): SkImage {
  const photoSize = getImageSize(photo);
  const bounds = createRectangleAtOrigin(
    limitSize(photoSize, Math.max(photoSize.width, photoSize.height) / REDUCTION_FACTOR),
  );
  return runInDisposalScope((track) => {
    const reducedPhoto = track(renderImage(bounds, (canvas) => drawScaledImage(canvas, photo, bounds)));
    const shader = track(createBilateralShader({}, [track(createImageShader(reducedPhoto, bounds))]));
    return renderImage(bounds, (canvas) => fillWithShader(canvas, shader));
  });
}
