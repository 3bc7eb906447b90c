import { createRectangleAtOrigin, limitSize } from '../../../core/geometry/rectangle';
import { createImagePoint, type ImagePoint } from '../../../core/geometry/types';
import { drawScaledImage } from '../../../rendering/image-sampling';
import { type RasterMask, renderCoverage } from '../../../rendering/raster-mask';

const GRID_EDGE = 32;
/** Grid cells. */
const WINDOW_RADIUS = 3;

/** Returns a position well inside the widest part of `mask`, where a label can stand. */
export function findMaskAnchor({ image, bounds }: RasterMask): ImagePoint {
  const grid = limitSize(bounds, GRID_EDGE);
  const coverage = renderCoverage(grid, (canvas) =>
    drawScaledImage(canvas, image, createRectangleAtOrigin(grid)),
  );
  const scores = Array.from(coverage, (cellCoverage, index) => {
    const column = index % grid.width;
    let windowSum = 0;
    for (let rowOffset = -WINDOW_RADIUS; rowOffset <= WINDOW_RADIUS; rowOffset++) {
      for (
        let offset = Math.max(-WINDOW_RADIUS, -column);
        offset <= Math.min(WINDOW_RADIUS, grid.width - 1 - column);
        offset++
      ) {
        windowSum += coverage[index + rowOffset * grid.width + offset] ?? 0;
      }
    }
    return cellCoverage * windowSum;
  });
  const bestIndex = scores.indexOf(Math.max(...scores));
  return createImagePoint(
    bounds.x + (((bestIndex % grid.width) + 0.5) / grid.width) * bounds.width,
    bounds.y + ((Math.floor(bestIndex / grid.width) + 0.5) / grid.height) * bounds.height,
  );
}
