import type { Rectangle, RgbaImage } from './types';

/** Copies the pixels of a rectangle, which has integer edges and lies inside `image`. */
export function cropRgbaImage(image: RgbaImage, { x, y, width, height }: Rectangle): RgbaImage {
  const pixels = new Uint8Array(width * height * 4);
  for (let row = 0; row < height; row++) {
    const offset = ((y + row) * image.width + x) * 4;
    pixels.set(image.pixels.subarray(offset, offset + width * 4), row * width * 4);
  }
  return { width, height, pixels };
}
