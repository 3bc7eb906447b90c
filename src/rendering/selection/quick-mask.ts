import {
  createRectangleAtOrigin,
  getBoundingRectangle,
  intersectRectangles,
  roundRectangleOutward,
} from '../../core/geometry/rectangle';
import type { Rectangle, Size } from '../../core/geometry/types';
import { runInDisposalScope } from '../disposal-scope';
import { createImageShader } from '../image-sampling';
import { createRasterMask, renderCoverage, type RasterMask } from '../raster-mask';
import { defineShader, fillWithShader } from '../runtime-effect';

/** Four bilinear samples at the pixel's corners form a tent filter with a radius of 1 px. */
const createFeatherShader = defineShader(`
uniform shader mask;

half4 main(float2 position) {
  float sum = mask.eval(position + float2(-0.5, -0.5)).a + mask.eval(position + float2(0.5, -0.5)).a +
    mask.eval(position + float2(-0.5, 0.5)).a + mask.eval(position + float2(0.5, 0.5)).a;
  return half4(sum / 4.0);
}`);

/**
 * Scales `fill`, a mask that spans the photo, up to the photo's resolution and feathers it by 1 px.
 * `filledBounds` is in pixels of `fill.image`. The caller disposes the result's image.
 */
export function featherQuickMask(fill: RasterMask, filledBounds: Rectangle, photoSize: Size): RasterMask {
  const scaleX = photoSize.width / fill.image.width();
  const scaleY = photoSize.height / fill.image.height();
  const { x, y, width, height } = filledBounds;
  const corners = [
    { x: x * scaleX, y: y * scaleY },
    { x: (x + width) * scaleX, y: (y + height) * scaleY },
  ];
  const featheredBounds = roundRectangleOutward(getBoundingRectangle(corners, Math.max(scaleX, scaleY)));
  const bounds = intersectRectangles(featheredBounds, createRectangleAtOrigin(photoSize))!;
  const coverage = runInDisposalScope((track) =>
    renderCoverage(bounds, (canvas) => {
      canvas.translate(-bounds.x, -bounds.y);
      fillWithShader(
        canvas,
        track(createFeatherShader({}, [track(createImageShader(fill.image, fill.bounds))])),
      );
    }),
  );
  return createRasterMask(coverage, bounds, bounds);
}
