import { Skia, type SkImage, VertexMode } from '@shopify/react-native-skia';

import type { MaskOperation } from '../../../core/design/types';
import { createRectangleAtOrigin } from '../../../core/geometry/rectangle';
import { runInDisposalScope } from '../../../rendering/disposal-scope';
import { renderDesign } from '../../../rendering/draw-design';
import type { Layer } from '../../../rendering/finishes/draw-layer';
import { createRasterMask, type RasterMask } from '../../../rendering/raster-mask';
import type { Scene } from '../../../rendering/scene';

/**
 * Renders `scene` as if one stroke on the layer of `mask` had covered the whole photo. The layer keeps
 * its light model. The caller disposes the result.
 */
export function renderStrokeResult(
  scene: Scene,
  mask: RasterMask | null,
  operation: MaskOperation,
  maxEdge: number,
): SkImage {
  return runInDisposalScope((track) => {
    function extendLayer(layer: Layer): Layer {
      const corners = [0, scene.height].flatMap((y) => [0, scene.width].map((x) => ({ x, y })));
      const interior = track(Skia.MakeVertices(VertexMode.TriangleStrip, corners));
      const fullMask = createRasterMask(
        Uint8Array.of(255),
        { width: 1, height: 1 },
        createRectangleAtOrigin(scene),
      );
      track(fullMask.image);
      return { ...layer, mask: fullMask, mesh: { ...layer.mesh, interior, edge: null } };
    }

    const layers = scene.layers.flatMap((layer) => {
      if (layer.mask !== mask) return layer;
      return operation === 'add' ? extendLayer(layer) : [];
    });
    return renderDesign({ ...scene, layers }, maxEdge);
  });
}
