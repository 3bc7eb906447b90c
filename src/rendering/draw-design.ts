import { Skia, type SkCanvas, type SkColorFilter, type SkImage } from '@shopify/react-native-skia';

import { MAX_IMAGE_EDGE } from '../core/design/defaults';
import type { Matrix3 } from '../core/geometry/matrix3';
import { createRectangleAtOrigin, intersectRectangles, limitSize } from '../core/geometry/rectangle';
import { runInDisposalScope } from './disposal-scope';
import { MAX_NEIGHBOR_COUNT, type NeighborMask } from './finishes/layer-shader';
import { createPaintShader } from './finishes/paint-shader';
import { createTextureShader } from './finishes/texture-shader';
import { drawScaledImage, getPixelSize } from './image-sampling';
import type { Scene, SceneLayer } from './scene';
import { renderImage } from './shared-surface';

/** The other layers whose bounds overlap those of `layers[layerIndex]` most. */
function findNeighbors(layers: readonly SceneLayer[], layerIndex: number): NeighborMask[] {
  return layers
    .flatMap(({ mask }, index) => {
      const overlap = intersectRectangles(mask.bounds, layers[layerIndex].mask.bounds);
      if (!overlap || index === layerIndex) return [];
      return { mask, isAbove: index > layerIndex, overlapExtent: overlap.width + overlap.height };
    })
    .sort((first, second) => second.overlapExtent - first.overlapExtent)
    .slice(0, MAX_NEIGHBOR_COUNT);
}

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
  const photoBounds = createRectangleAtOrigin(scene);
  const pixelSize = Math.max(1, getPixelSize(canvas));
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    // Masks carry their own anti-aliasing; that of their bounds would open a seam between regions.
    paint.setAntiAlias(false);
    if (adaptation) paint.setColorFilter(track(createAdaptationFilter(adaptation)));
    drawScaledImage(canvas, photo, photoBounds, paint);
    layers.forEach(({ mask, shading, weight }, index) => {
      const geometry = {
        photo,
        photoBounds,
        mask,
        neighbors: findNeighbors(layers, index),
        weight,
        pixelSize,
      };
      paint.setShader(
        track(
          shading.type === 'paint'
            ? createPaintShader(geometry, shading)
            : createTextureShader(geometry, shading),
        ),
      );
      canvas.drawRect(mask.bounds, paint);
    });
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
