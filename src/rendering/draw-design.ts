import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { MAX_IMAGE_EDGE } from '../core/design/defaults';
import { createRectangleAtOrigin, limitSize } from '../core/geometry/rectangle';
import { runInDisposalScope } from './disposal-scope';
import { createImageShader, drawScaledImage } from './image-sampling';
import { defineShader, SRGB_SKSL } from './runtime-effect';
import type { Scene } from './scene';
import { renderImage } from './shared-surface';

const createPaintShader = defineShader(`
uniform shader photo;
uniform shader mask;
uniform float3 color;
uniform float weight;
${SRGB_SKSL}
half4 main(float2 position) {
  float shading = pow(getLuminance(decodeSrgb(photo.eval(position).rgb)) / 0.6, 0.5);
  return half4(encodeSrgb(decodeSrgb(color / 255.0) * shading), 1.0) * weight * mask.eval(position).a;
}`);

/** Draws `scene` in image pixels from the origin of `canvas`, under its current transform. */
export function drawDesign(canvas: SkCanvas, scene: Scene): void {
  const photoBounds = createRectangleAtOrigin(scene);
  drawScaledImage(canvas, scene.photo, photoBounds);
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    const photoShader = track(createImageShader(scene.photo, photoBounds));
    for (const { mask, color, weight } of scene.layers) {
      const maskShader = track(createImageShader(mask.image, mask.bounds));
      paint.setShader(track(createPaintShader({ color, weight }, [photoShader, maskShader])));
      canvas.drawRect(mask.bounds, paint);
    }
  });
}

/** Renders `scene` with a long edge of at most `maxEdge`. The caller disposes the non-texture result. */
export function renderDesign(scene: Scene, maxEdge = MAX_IMAGE_EDGE): SkImage {
  const size = limitSize(scene, maxEdge);
  return renderImage(size, (canvas) => {
    canvas.scale(size.width / scene.width, size.height / scene.height);
    drawDesign(canvas, scene);
  });
}
