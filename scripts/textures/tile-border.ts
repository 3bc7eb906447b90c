import { getWrappedIndex, PIXEL_COUNT, RESOLUTION } from './field';
import { drawUniform } from './math';
import { Texel, type TexelShader } from './texel';

const PERIODICITY_SAMPLE_COUNT = 500;
const PERIODICITY_TOLERANCE = 1e-3;

/** Throws unless `shadeTexel` repeats every `tileSize` on both axes. */
export function assertPeriodicity(shadeTexel: TexelShader, tileSize: number): void {
  function sampleSurface(x: number, y: number): number[] {
    const texel = new Texel();
    shadeTexel(texel, x, y);
    return [...texel.color, texel.height];
  }
  for (let sampleIndex = 0; sampleIndex < PERIODICITY_SAMPLE_COUNT; sampleIndex++) {
    const [x, y] = [drawUniform(0, tileSize), drawUniform(0, tileSize)];
    const expected = sampleSurface(x, y);
    const isPeriodic = [sampleSurface(x + tileSize, y), sampleSurface(x, y + tileSize)].every((actual) =>
      actual.every((value, index) => Math.abs(value - expected[index]) < PERIODICITY_TOLERANCE),
    );
    if (!isPeriodic) throw new Error(`The shader does not repeat every ${tileSize} mm at (${x}, ${y})`);
  }
}

/**
 * Shifts a periodic RGB tile so that its border falls between the most similar rows and columns. JPEG and mipmaps treat
 * opposite edges independently, which would show on a joint that lay along the border.
 */
export function shiftBorderToFlatLines(pixels: Uint8ClampedArray): Uint8ClampedArray {
  const columnDifferences = new Float64Array(RESOLUTION);
  const rowDifferences = new Float64Array(RESOLUTION);
  for (let index = 0; index < PIXEL_COUNT; index++) {
    const [column, row] = [index % RESOLUTION, Math.floor(index / RESOLUTION)];
    const green = pixels[3 * index + 1];
    columnDifferences[column] += Math.abs(green - pixels[3 * getWrappedIndex(column - 1, row) + 1]);
    rowDifferences[row] += Math.abs(green - pixels[3 * getWrappedIndex(column, row - 1) + 1]);
  }
  const [firstColumn, firstRow] = [columnDifferences, rowDifferences].map((sums) =>
    sums.indexOf(Math.min(...sums)),
  );
  return pixels.map((_, offset) => {
    const index = Math.floor(offset / 3);
    return pixels[
      3 * getWrappedIndex(firstColumn + index, firstRow + Math.floor(index / RESOLUTION)) + (offset % 3)
    ];
  });
}
