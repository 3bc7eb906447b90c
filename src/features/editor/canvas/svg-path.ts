import type { ImagePoint } from '../../../core/geometry/types';

/** A drag formats the same points again on every move. */
const textByPoint = new WeakMap<ImagePoint, string>();

function formatPoint(point: ImagePoint): string {
  let text = textByPoint.get(point);
  if (!text) textByPoint.set(point, (text = `${point.x.toFixed(1)} ${point.y.toFixed(1)}`));
  return text;
}

export function formatSvgPath(points: readonly ImagePoint[], isClosed: boolean): string {
  // The first point repeats so that a single point gets round caps.
  return `M${[points[0], ...points].map(formatPoint).join('L')}${isClosed ? 'Z' : ''}`;
}
