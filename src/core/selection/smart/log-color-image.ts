import type { RgbaImage, Size } from '../../geometry/types';
import { processInChunks, type SlicedTask } from './time-slicing';

/**
 * Opponent channels of the logarithms of red, green and blue. Their unit is the "log unit" of this
 * directory: 0.01 is about 1 %. Shading adds a constant to `luminance` and hardly changes the other two.
 */
export interface LogColorImage extends Size {
  readonly luminance: Float32Array;
  readonly redBlue: Float32Array;
  readonly greenMagenta: Float32Array;
}

/** 8-bit levels added before the logarithm, which would otherwise amplify the noise of dark pixels. */
const BLACK_OFFSET = 35;
const LOGARITHM_BY_BYTE = Float32Array.from({ length: 256 }, (_, byte) => Math.log(1 + byte / BLACK_OFFSET));

/** The factor that restores most of the chroma and contrast that BLACK_OFFSET removes at `luminance`. */
export function getContrastGain(luminance: number): number {
  return 1 / (1 - 0.85 * Math.exp(-luminance));
}

function convertPixels(pixels: Uint8Array, target: LogColorImage, start: number, end: number): void {
  const { luminance, redBlue, greenMagenta } = target;
  const logarithms = LOGARITHM_BY_BYTE;
  for (let index = start, offset = 4 * start; index < end; index++, offset += 4) {
    const red = logarithms[pixels[offset]];
    const doubleGreen = 2 * logarithms[pixels[offset + 1]];
    const blue = logarithms[pixels[offset + 2]];
    luminance[index] = (red + doubleGreen + blue) / 4;
    redBlue[index] = red - blue;
    greenMagenta[index] = doubleGreen - red - blue;
  }
}

export function* convertToLogColor({ pixels, width, height }: RgbaImage): SlicedTask<LogColorImage> {
  const pixelCount = width * height;
  const image = {
    width,
    height,
    luminance: new Float32Array(pixelCount),
    redBlue: new Float32Array(pixelCount),
    greenMagenta: new Float32Array(pixelCount),
  };
  yield* processInChunks(pixelCount, 1, (start, end) => convertPixels(pixels, image, start, end));
  return image;
}
