import {
  createRectangleAtOrigin,
  getBoundingRectangle,
  intersectRectangles,
  roundRectangleOutward,
} from '../../core/geometry/rectangle';
import type { Size } from '../../core/geometry/types';
import type { QuickSelection } from '../../core/selection/quick/quick-selector';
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

/** Scales a fill of the working copy up to the photo and feathers it by 1 px. The caller disposes the result's image. */
export function renderQuickMask(fill: QuickSelection, workingSize: Size, photoSize: Size): RasterMask {
  const photoBounds = createRectangleAtOrigin(photoSize);
  const scaleX = photoSize.width / workingSize.width;
  const scaleY = photoSize.height / workingSize.height;
  const { x, y, width, height } = fill.bounds;
  const corners = [
    { x: x * scaleX, y: y * scaleY },
    { x: (x + width) * scaleX, y: (y + height) * scaleY },
  ];
  const featheredBounds = roundRectangleOutward(getBoundingRectangle(corners, Math.max(scaleX, scaleY)));
  const bounds = intersectRectangles(featheredBounds, photoBounds)!;
  const coverage = runInDisposalScope((track) => {
    const fillImage = track(createRasterMask(fill.coverage, workingSize, photoBounds).image);
    return renderCoverage(bounds, (canvas) => {
      canvas.translate(-bounds.x, -bounds.y);
      fillWithShader(
        canvas,
        track(createFeatherShader({}, [track(createImageShader(fillImage, photoBounds))])),
      );
    });
  });
  return createRasterMask(coverage, bounds, bounds);
}
