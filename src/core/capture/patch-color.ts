import { clampValue } from '../clamp';
import { convertRgbToHex } from '../color/hex';
import { cropRgbaImage } from '../geometry/crop-rgba-image';
import type { Point, Rectangle, RgbaImage, Size } from '../geometry/types';

/** Pixels on each side of the center pixel, which gives a 9x9 patch. */
const PATCH_RADIUS = 4;

/** The 9x9 patch around the pixel nearest to `center`, clipped to the image. It is never empty. */
export function getPatchBounds({ width, height }: Size, center: Point): Rectangle {
  const column = clampValue(Math.floor(center.x), 0, width - 1);
  const row = clampValue(Math.floor(center.y), 0, height - 1);
  const x = Math.max(0, column - PATCH_RADIUS);
  const y = Math.max(0, row - PATCH_RADIUS);
  return {
    x,
    y,
    width: Math.min(width, column + PATCH_RADIUS + 1) - x,
    height: Math.min(height, row + PATCH_RADIUS + 1) - y,
  };
}

/** The mean of all pixels as `#RRGGBB`. */
export function averageImageColor({ pixels }: RgbaImage): string {
  let red = 0;
  let green = 0;
  let blue = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    red += pixels[offset];
    green += pixels[offset + 1];
    blue += pixels[offset + 2];
  }
  const pixelCount = pixels.length / 4;
  return convertRgbToHex([red / pixelCount, green / pixelCount, blue / pixelCount]);
}

/** The mean of the 9x9 patch around `center` as `#RRGGBB`. */
export function averagePatchColor(image: RgbaImage, center: Point): string {
  return averageImageColor(cropRgbaImage(image, getPatchBounds(image, center)));
}
