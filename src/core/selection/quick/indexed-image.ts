import { convertRgbToLab, createLab } from '../../color/lab';
import type { RgbaImage, Size } from '../../geometry/types';

/**
 * A pixel's level is 1 more than the lowest tolerance that accepts it, so that the 0 in a new typed array
 * can mean "not computed yet".
 */
export interface ColorLevels {
  readonly levelByColorIndex: Uint8Array;
  /** Computes the level of a pixel, and stores it for all pixels of that color. */
  readonly computeLevel: (pixelIndex: number) => number;
}

/** An image as indices into its distinct colors, each converted to Lab once. Pixels are indexed on first use. */
export interface IndexedImage extends Size {
  /** 0 for a pixel that is not indexed yet. */
  readonly colorIndices: Int32Array;
  indexRow(row: number): void;
  createColorLevels(seedIndex: number): ColorLevels;
}

export const LEVEL_COUNT = 256;

const { ceil, imul, sqrt } = Math;

export function createIndexedImage({ width, height, pixels }: RgbaImage): IndexedImage {
  const pixelCount = width * height;
  const alignedBytes = pixels.byteOffset % 4 === 0 ? pixels : new Uint8Array(pixels);
  const littleEndianWords = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, pixelCount);
  const colorIndices = new Int32Array(pixelCount);
  // A hash table with linear probing. It has more slots than the image has pixels, so it never fills up.
  const hashShift = Math.clz32(pixelCount * 1.25);
  const slotMask = -1 >>> hashShift;
  const colorIndexBySlot = new Int32Array(slotMask + 1);
  /** Four values for each color index: L, a, b and the packed color. */
  let palette = new Float64Array(1024);
  let colorCount = 0;
  const lab = createLab();

  function addColor(color: number): number {
    const offset = 4 * ++colorCount;
    if (offset === palette.length) {
      const previousPalette = palette;
      palette = new Float64Array(2 * offset);
      palette.set(previousPalette);
    }
    convertRgbToLab(color & 255, (color >> 8) & 255, color >> 16, lab);
    palette[offset] = lab.l;
    palette[offset + 1] = lab.a;
    palette[offset + 2] = lab.b;
    palette[offset + 3] = color;
    return colorCount;
  }

  function indexPixel(pixelIndex: number): number {
    const color = littleEndianWords[pixelIndex] & 0xffffff;
    for (let slot = imul(color, 0x61c88647) >>> hashShift; ; slot = (slot + 1) & slotMask) {
      const colorIndex = (colorIndexBySlot[slot] ||= addColor(color));
      if (palette[4 * colorIndex + 3] === color) return (colorIndices[pixelIndex] = colorIndex);
    }
  }

  function indexRow(row: number): void {
    for (let index = row * width, end = index + width; index < end; index++) indexPixel(index);
  }

  function createColorLevels(seedIndex: number): ColorLevels {
    const seedOffset = 4 * indexPixel(seedIndex);
    const [seedL, seedA, seedB] = palette.subarray(seedOffset, seedOffset + 3);
    const levelByColorIndex = new Uint8Array(pixelCount + 1);

    function computeLevel(pixelIndex: number): number {
      const colorIndex = colorIndices[pixelIndex] || indexPixel(pixelIndex);
      if (levelByColorIndex[colorIndex]) return levelByColorIndex[colorIndex];
      const offset = 4 * colorIndex;
      const deltaL = palette[offset] - seedL;
      const deltaA = palette[offset + 1] - seedA;
      const deltaB = palette[offset + 2] - seedB;
      // A tolerance accepts a ΔE76 of up to half its value.
      const level = 1 + ceil(2 * sqrt(deltaL * deltaL + deltaA * deltaA + deltaB * deltaB));
      return (levelByColorIndex[colorIndex] = level < LEVEL_COUNT ? level : LEVEL_COUNT - 1);
    }

    return { levelByColorIndex, computeLevel };
  }

  return { width, height, colorIndices, indexRow, createColorLevels };
}
