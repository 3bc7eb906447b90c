import type { Region } from '../core/design/types';
import { limitSize } from '../core/geometry/rectangle';
import { createImagePoint, type ImagePoint, type Size } from '../core/geometry/types';
import { drawScaledImage, getImageSize } from './image-sampling';
import { renderCoverage } from './raster-mask';
import type { SceneLoader } from './scene-loader';

const GRID_EDGE = 64;
/** Of 255. Reducing a mask leaves a few levels of rounding error under it. */
const MIN_CELL_COVERAGE = 16;
/** Grid cells. A position scores by the region's coverage at these distances along both axes. */
const SAMPLE_OFFSETS = [-6, -4, -2, -1, 1, 2, 4, 6];
/** Weights a position near another label, so that it is chosen only when the region has no other. */
const CROWDED_WEIGHT = 0.01;
/** Moves the label of a plain rectangle from a corner to the center. */
const CENTER_BIAS = 0.1;

interface Candidate {
  readonly position: ImagePoint;
  readonly score: number;
}

function listCandidates(coverage: Uint8Array, grid: Size, photo: Size): Candidate[] {
  const candidates: Candidate[] = [];
  coverage.forEach((cellCoverage, index) => {
    if (cellCoverage < MIN_CELL_COVERAGE) return;
    const [column, row] = [index % grid.width, Math.floor(index / grid.width)];
    let neighborCoverage = cellCoverage;
    for (const offset of SAMPLE_OFFSETS) {
      if (column + offset >= 0 && column + offset < grid.width) neighborCoverage += coverage[index + offset];
      if (row + offset >= 0 && row + offset < grid.height)
        neighborCoverage += coverage[index + offset * grid.width];
    }
    const position = createImagePoint(
      ((column + 0.5) * photo.width) / grid.width,
      ((row + 0.5) * photo.height) / grid.height,
    );
    candidates.push({ position, score: cellCoverage * neighborCoverage });
  });
  const [centerX, centerY] = (['x', 'y'] as const).map(
    (axis) => candidates.reduce((sum, { position }) => sum + position[axis], 0) / candidates.length,
  );
  return candidates.map(({ position, score }) => {
    const centerDistance = Math.hypot(
      (position.x - centerX) / photo.width,
      (position.y - centerY) / photo.height,
    );
    return { position, score: score * (1 - CENTER_BIAS * centerDistance) };
  });
}

/**
 * Finds a label position for each region, by id, well inside a part that no later region covers.
 * Where possible, labels of `labelSize` image pixels do not overlap. A wholly covered region gets none.
 */
export async function findLabelPositions(
  loader: SceneLoader,
  regions: readonly Region[],
  labelSize: Size,
): Promise<Map<string, ImagePoint>> {
  const photo = getImageSize(loader.photo);
  const grid = limitSize(photo, GRID_EDGE);
  const uncovered = new Uint8Array(grid.width * grid.height).fill(255);
  const entries: { regionId: string; candidates: Candidate[] }[] = [];
  for (const region of [...regions].reverse()) {
    const mask = await loader.getMask(region.mask);
    if (!mask) continue;
    const visibleCoverage = renderCoverage(grid, (canvas) => {
      canvas.scale(grid.width / photo.width, grid.height / photo.height);
      drawScaledImage(canvas, mask.image, mask.bounds);
    }).map((cellCoverage, index) => Math.min(cellCoverage, uncovered[index]));
    visibleCoverage.forEach((cellCoverage, index) => (uncovered[index] -= cellCoverage));
    const candidates = listCandidates(visibleCoverage, grid, photo);
    if (candidates.length > 0) entries.push({ regionId: region.id, candidates });
  }

  const positionByRegionId = new Map<string, ImagePoint>();
  // Small regions have the fewest positions, so they choose first.
  entries.sort((first, second) => first.candidates.length - second.candidates.length);
  for (const { regionId, candidates } of entries) {
    const usedPositions = [...positionByRegionId.values()];
    const scores = candidates.map(({ position, score }) => {
      const isCrowded = usedPositions.some(
        ({ x, y }) =>
          Math.abs(x - position.x) < labelSize.width && Math.abs(y - position.y) < labelSize.height,
      );
      return isCrowded ? score * CROWDED_WEIGHT : score;
    });
    positionByRegionId.set(regionId, candidates[scores.indexOf(Math.max(...scores))].position);
  }
  return positionByRegionId;
}
