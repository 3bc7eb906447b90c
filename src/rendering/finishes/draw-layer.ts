import {
  BlendMode,
  ClipOp,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkShader,
} from '@shopify/react-native-skia';

import { getPixelSize } from '../image-sampling';
import type { MaskMesh } from '../mask-mesh';
import type { RasterMask } from '../raster-mask';
import type { LayerGeometry, NeighborMask } from './layer-shader';

/** One region's finish, ready to draw. */
export interface Layer {
  readonly mask: RasterMask;
  readonly mesh: MaskMesh;
  /** Null composites by plain coverage, without any treatment of edge pixels. */
  readonly neighbors: readonly NeighborMask[] | null;
  /** The finish's fraction of the result, from 0 to 1. */
  readonly weight: number;
  readonly createShader: (geometry: LayerGeometry) => SkShader;
}

/** Draws `layer` in the pixels of `photo`. It replaces the shader of `paint`. */
export function drawLayer(canvas: SkCanvas, paint: SkPaint, photo: SkImage, layer: Layer): void {
  const { mask, mesh, weight } = layer;
  const pixelSize = Math.max(1, getPixelSize(canvas));
  canvas.save();
  canvas.clipRect(mask.bounds, ClipOp.Intersect, false);
  for (const vertices of [mesh.interior, mesh.edge]) {
    if (!vertices) continue;
    const neighbors = vertices === mesh.edge ? layer.neighbors : null;
    const shader = layer.createShader({ photo, mask, neighbors, weight, pixelSize });
    paint.setShader(shader);
    shader.dispose();
    canvas.drawVertices(vertices, BlendMode.Modulate, paint);
  }
  canvas.restore();
}
