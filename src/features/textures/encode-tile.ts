import type { RgbaImage } from '../../core/geometry/types';
import { encodeRgbaAsJpeg } from '../../rendering/image-codec';

/** High, because JPEG encodes a tile's opposite edges independently. */
const TILE_JPEG_QUALITY = 98;

export function encodeTile(tile: RgbaImage): Uint8Array {
  return encodeRgbaAsJpeg(tile, TILE_JPEG_QUALITY);
}
