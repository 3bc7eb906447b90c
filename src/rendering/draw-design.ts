import { Skia, type SkCanvas, type SkColorFilter, type SkImage } from '@shopify/react-native-skia';

import { MAX_IMAGE_EDGE } from '../core/design/defaults';
import type { Matrix3 } from '../core/geometry/matrix3';
import { createRectangleAtOrigin, limitSize } from '../core/geometry/rectangle';
import { runInDisposalScope } from './disposal-scope';
import { drawLayer } from './finishes/draw-layer';
import { drawScaledImage } from './image-sampling';
import type { Scene } from './scene';
import { renderImage } from './shared-surface';

/** Applies `matrix` in linear light. The caller disposes the result. */
function createAdaptationFilter(matrix: Matrix3): SkColorFilter {
  const { ColorFilter } = Skia;
  const colorRows = [0, 3, 6].flatMap((offset) => [...matrix.slice(offset, offset + 3), 0, 0]);
  return runInDisposalScope((track) => {
    const matrixFilter = track(ColorFilter.MakeMatrix([...colorRows, 0, 0, 0, 1, 0]));
    const linearFilter = track(
      ColorFilter.MakeCompose(matrixFilter, track(ColorFilter.MakeSRGBToLinearGamma())),
    );
    return ColorFilter.MakeCompose(track(ColorFilter.MakeLinearToSRGBGamma()), linearFilter);
  });
}

/** Draws `scene` in image pixels from the origin of `canvas`, under its current transform. */
export function drawDesign(canvas: SkCanvas, scene: Scene): void {
  const { photo, layers, adaptation } = scene;
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    if (adaptation) paint.setColorFilter(track(createAdaptationFilter(adaptation)));
    drawScaledImage(canvas, photo, createRectangleAtOrigin(scene), paint);
    for (const layer of layers) drawLayer(canvas, paint, photo, layer);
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
