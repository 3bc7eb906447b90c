export interface Point {
  readonly x: number;
  readonly y: number;
}

declare const coordinateSpace: unique symbol;

/** A position in base-image pixels. (0, 0) is the top-left corner of the first pixel. */
export type ImagePoint = Point & { readonly [coordinateSpace]: 'image' };

/** A position in density-independent pixels from the top-left corner of a canvas view. */
export type ViewportPoint = Point & { readonly [coordinateSpace]: 'viewport' };

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Rectangle extends Point, Size {}

/** Corners in the order top-left, top-right, bottom-right, bottom-left. */
export type Quadrilateral = readonly [ImagePoint, ImagePoint, ImagePoint, ImagePoint];

/** Row-major 8-bit sRGB pixels, 4 bytes each (RGBA), without row padding. */
export interface RgbaImage extends Size {
  readonly pixels: Uint8Array;
}

export function createImagePoint(x: number, y: number): ImagePoint {
  'worklet';
  return { x, y } as ImagePoint;
}

export function createViewportPoint(x: number, y: number): ViewportPoint {
  'worklet';
  return { x, y } as ViewportPoint;
}
