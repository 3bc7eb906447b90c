import type { ImageType } from 'image-dimensions';

import { readFourCharacterCode } from '../four-character-code';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE_LENGTH = 8;
/** Bytes of the length, type and CRC fields. */
const PNG_CHUNK_OVERHEAD = 12;
/** Bytes of the size and type fields, in both RIFF and ISO base media files. */
const BOX_HEADER_LENGTH = 8;
/** The last block's terminator, then the trailer byte. */
const GIF_ENDING = 0x003b;

/** False for stuffed zero bytes, TEM, the restart markers, SOI, EOI and fill bytes. */
function hasJpegSegmentLength(marker: number): boolean {
  return marker > 0x01 && marker < JPEG_MARKER_PREFIX && (marker < 0xd0 || marker > JPEG_END_OF_IMAGE);
}

/** Segments are skipped by length, because an EXIF thumbnail has its own end marker. Gain maps and video may follow the end marker. */
function isCompleteJpeg(bytes: Uint8Array, view: DataView): boolean {
  // Fast path: most files end with the end marker.
  if (view.getUint16(bytes.length - 2) === ((JPEG_MARKER_PREFIX << 8) | JPEG_END_OF_IMAGE)) return true;
  let offset = 0;
  while (offset >= 0 && offset + 1 < bytes.length) {
    const marker = bytes[offset + 1];
    if (marker === JPEG_END_OF_IMAGE) return true;
    const skipCount = hasJpegSegmentLength(marker) ? 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]) : 1;
    offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset + skipCount);
  }
  return false;
}

function isCompletePng(bytes: Uint8Array, view: DataView): boolean {
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (readFourCharacterCode(bytes, offset + 4) === 'IEND') return true;
    offset += PNG_CHUNK_OVERHEAD + view.getUint32(offset);
  }
  return false;
}

function isCompleteWebp(bytes: Uint8Array, view: DataView): boolean {
  return BOX_HEADER_LENGTH + view.getUint32(4, true) <= bytes.length;
}

function isCompleteGif(bytes: Uint8Array, view: DataView): boolean {
  return view.getUint16(bytes.length - 2) === GIF_ENDING;
}

/** Checks the first media data box only, because some cameras append data that is not a box. */
function isCompleteIsoMedia(bytes: Uint8Array, view: DataView): boolean {
  let offset = 0;
  while (offset + 2 * BOX_HEADER_LENGTH <= bytes.length) {
    const sizeField = view.getUint32(offset);
    // Size 0 extends to the end of the file, and size 1 announces a 64-bit size.
    if (sizeField === 0) return true;
    const boxLength =
      sizeField === 1 ? view.getUint32(offset + 8) * 2 ** 32 + view.getUint32(offset + 12) : sizeField;
    if (boxLength < BOX_HEADER_LENGTH) return false;
    if (readFourCharacterCode(bytes, offset + 4) === 'mdat') return offset + boxLength <= bytes.length;
    offset += boxLength;
  }
  return false;
}

const COMPLETENESS_CHECKS: Record<ImageType, (bytes: Uint8Array, view: DataView) => boolean> = {
  jpeg: isCompleteJpeg,
  png: isCompletePng,
  webp: isCompleteWebp,
  gif: isCompleteGif,
  heic: isCompleteIsoMedia,
  avif: isCompleteIsoMedia,
};

/**
 * Detects truncation from the container structure. Decoders do not report it: they return an image
 * whose missing rows are gray or transparent. `bytes` must start with a valid `format` header.
 */
export function isCompleteFile(bytes: Uint8Array, format: ImageType): boolean {
  return COMPLETENESS_CHECKS[format](bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
}
