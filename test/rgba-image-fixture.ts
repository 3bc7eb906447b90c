import type { Sharp } from 'sharp';

/** An opaque `RgbaImage`. `getColor(x, y)` returns sRGB channels, which are rounded and clamped to bytes. */
export function createRgbaImage(width, height, getColor) {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index++) {
    pixels.set(getColor(index % width, Math.floor(index / width)), index * 4);
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

export async function readRgba(image: Sharp) {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { pixels: new Uint8Array(data), width: info.width, height: info.height };
}
