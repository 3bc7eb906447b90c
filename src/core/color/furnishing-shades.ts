import type { RgbaImage } from '../geometry/types';
import { extractShades } from './extract-shades';
import { convertRgbToLab, createLab } from './lab';

/** CIELAB. Most walls and ceilings are grayer. */
const MIN_CHROMA = 16;
/** CIELAB. Sky, windows and lamps are lighter. */
const MAX_LIGHTNESS = 72;
const MIN_PIXEL_FRACTION = 0.005;

/** The `#RRGGBB` shades of a photo's colorful objects, or of the whole photo if it has none. Pass a thumbnail. */
export function extractFurnishingShades(image: RgbaImage): string[] {
  const { pixels } = image;
  const colorfulPixels = new Uint8Array(pixels.length);
  const lab = createLab();
  let pixelCount = 0;
  for (let offset = 0; offset < pixels.length; offset += 4) {
    const { l, a, b } = convertRgbToLab(pixels[offset], pixels[offset + 1], pixels[offset + 2], lab);
    if (l <= MAX_LIGHTNESS && a * a + b * b >= MIN_CHROMA * MIN_CHROMA) {
      colorfulPixels.set(pixels.subarray(offset, offset + 4), 4 * pixelCount++);
    }
  }
  const edge = Math.floor(Math.sqrt(pixelCount));
  const isColorful = pixelCount > MIN_PIXEL_FRACTION * image.width * image.height;
  const source = isColorful
    ? { width: edge, height: edge, pixels: colorfulPixels.subarray(0, 4 * edge * edge) }
    : image;
  return extractShades(source).map(({ hex }) => hex);
}
