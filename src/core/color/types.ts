/** A color with the identity of its paint. It is copied by value, so it outlives its catalog. */
export interface PaintColor {
  /** Uppercase `#RRGGBB` in sRGB. */
  readonly hex: string;
  readonly name?: string;
  readonly brand?: string;
  readonly code?: string;
}
