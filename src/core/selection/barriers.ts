import type { SelectionBarrier } from '../design/types';
import type { Size } from '../geometry/types';

/**
 * Returns the row-major indices of the cells of `gridSize` that lie on `barriers`, possibly with repeats.
 * Each barrier becomes an 8-connected line, which a 4-connected fill cannot cross. The grid spans
 * `imageSize`, the coordinate space of `barriers`; parts outside it are clipped.
 */
export function rasterizeBarriers(
  barriers: readonly SelectionBarrier[],
  gridSize: Size,
  imageSize: Size = gridSize,
): number[] {
  const { width, height } = gridSize;
  const scaleX = width / imageSize.width;
  const scaleY = height / imageSize.height;
  const cellIndices: number[] = [];
  for (const { start, end } of barriers) {
    const deltaX = (end.x - start.x) * scaleX;
    const deltaY = (end.y - start.y) * scaleY;
    // Each step is shorter than one cell on both axes, so consecutive cells touch.
    const stepCount = Math.ceil(Math.max(Math.abs(deltaX), Math.abs(deltaY))) + 1;
    for (let step = 0; step <= stepCount; step++) {
      const column = Math.floor(start.x * scaleX + (deltaX * step) / stepCount);
      const row = Math.floor(start.y * scaleY + (deltaY * step) / stepCount);
      if (column >= 0 && column < width && row >= 0 && row < height) cellIndices.push(row * width + column);
    }
  }
  return cellIndices;
}
