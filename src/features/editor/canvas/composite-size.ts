import type { Size } from '../../../core/geometry/types';
import { computeViewTransform, FITTED_CAMERA } from '../../../core/geometry/viewport';

/** Pixels. */
const EDGE_STEP = 256;

/**
 * The long edge, in pixels, of a composite that has at least the screen's resolution. It takes few values,
 * because each change composites again and Skia keeps textures of every size that it has drawn.
 */
export function computeCompositeEdge(
  imageSize: Size,
  viewportSize: Size,
  zoom: number,
  pixelRatio: number,
): number {
  const longEdge = Math.max(imageSize.width, imageSize.height);
  const { scale } = computeViewTransform(FITTED_CAMERA, imageSize, viewportSize);
  const fittedEdge = EDGE_STEP * Math.ceil((longEdge * scale * pixelRatio) / EDGE_STEP);
  return Math.min(longEdge, fittedEdge * 2 ** Math.ceil(Math.log2(zoom)));
}
