import { clampValue } from '../clamp';
import {
  createImagePoint,
  createViewportPoint,
  type ImagePoint,
  type Point,
  type Size,
  type ViewportPoint,
} from './types';

const MAX_ZOOM = 12;

/** What is in view, independent of the viewport's size, so that it survives a resize and can be shared. */
export interface Camera {
  /** 1 fits the whole image. */
  readonly zoom: number;
  /** The image position at the viewport's center, as fractions of the image size. */
  readonly center: Point;
}

/** viewport = image × scale + (x, y) */
export interface ViewTransform extends Point {
  readonly scale: number;
}

export const FITTED_CAMERA: Camera = { zoom: 1, center: { x: 0.5, y: 0.5 } };

/** Centers an image that is smaller than the viewport, and keeps a larger one covering it. */
function computeOffset(center: number, imageLength: number, viewportLength: number): number {
  'worklet';
  const unusedLength = viewportLength - imageLength;
  return unusedLength >= 0
    ? unusedLength / 2
    : clampValue(viewportLength / 2 - center * imageLength, unusedLength, 0);
}

export function computeViewTransform(camera: Camera, image: Size, viewport: Size): ViewTransform {
  'worklet';
  const scale = camera.zoom * Math.min(viewport.width / image.width, viewport.height / image.height);
  return {
    scale,
    x: computeOffset(camera.center.x, image.width * scale, viewport.width),
    y: computeOffset(camera.center.y, image.height * scale, viewport.height),
  };
}

export function convertToImagePoint(point: ViewportPoint, transform: ViewTransform): ImagePoint {
  'worklet';
  return createImagePoint(
    (point.x - transform.x) / transform.scale,
    (point.y - transform.y) / transform.scale,
  );
}

export function convertToViewportPoint(point: ImagePoint, transform: ViewTransform): ViewportPoint {
  'worklet';
  return createViewportPoint(
    point.x * transform.scale + transform.x,
    point.y * transform.scale + transform.y,
  );
}

/** Zooms by `zoomFactor` and brings the image position that was at `from` to `to`. */
export function moveCamera(
  camera: Camera,
  image: Size,
  viewport: Size,
  { from, to, zoomFactor }: { from: ViewportPoint; to: ViewportPoint; zoomFactor: number },
): Camera {
  'worklet';
  const transform = computeViewTransform(camera, image, viewport);
  const anchor = convertToImagePoint(from, transform);
  const zoom = clampValue(camera.zoom * zoomFactor, 1, MAX_ZOOM);
  const scale = (transform.scale * zoom) / camera.zoom;
  return {
    zoom,
    center: {
      x: (anchor.x + (viewport.width / 2 - to.x) / scale) / image.width,
      y: (anchor.y + (viewport.height / 2 - to.y) / scale) / image.height,
    },
  };
}
