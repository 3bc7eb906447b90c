import type { Rectangle } from '../core/geometry/types';

/** Pixels, ascending. */
const EDGE_CLASSES = [128, 512, 1024, 1536];

/**
 * Grows `bounds` to one of a few sizes, within `clip`, which contains it. Skia keeps the texture of a
 * disposed image, up to 256 MB in all, and reuses it only for an image of exactly the same size.
 */
export function growToSizeClass(bounds: Rectangle, clip: Rectangle): Rectangle {
  const [width, height] = (['width', 'height'] as const).map((key) =>
    Math.min(clip[key], EDGE_CLASSES.find((edge) => edge >= bounds[key]) ?? Infinity),
  );
  return {
    x: Math.min(bounds.x, clip.x + clip.width - width),
    y: Math.min(bounds.y, clip.y + clip.height - height),
    width,
    height,
  };
}
