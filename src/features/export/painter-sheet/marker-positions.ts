import type { Region } from '../../../core/design/types';
import {
  createRectangleAtOrigin,
  intersectRectangles,
  limitSize,
  roundRectangleOutward,
} from '../../../core/geometry/rectangle';
import type { ImagePoint, Rectangle, Size } from '../../../core/geometry/types';
import { hasVisibleFinish } from '../../../core/handover/finish-schedule';
import { drawScaledImage, getImageSize } from '../../../rendering/image-sampling';
import { createRasterMask, type RasterMask, renderCoverage } from '../../../rendering/raster-mask';
import type { SceneLoader } from '../../../rendering/scene-loader';
import { findMaskAnchor } from '../../editor/canvas/mask-anchor';

const GRID_EDGE = 160;
/** Grid cells around a marker that other markers avoid. */
const MARKER_CLEARANCE = 12;
/** Weights a cell near another marker, so that it is chosen only when the region has no other. */
const CROWDED_CELL_WEIGHT = 0.1;
/** Moves the marker of a plain rectangle from a corner to the center. */
const CENTER_BIAS = 0.15;

function scaleRectangle({ x, y, width, height }: Rectangle, scale: number): Rectangle {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** Tracks which parts of the photo are not yet covered by a region or a marker. */
class MarkerGrid {
  private readonly size: Size;
  private readonly scale: number;
  private readonly visibility: Float32Array;
  private readonly crowding: Uint8Array;

  constructor(photo: Size) {
    this.size = limitSize(photo, GRID_EDGE);
    this.scale = Math.min(1, GRID_EDGE / Math.max(photo.width, photo.height));
    this.visibility = new Float32Array(this.size.width * this.size.height).fill(1);
    this.crowding = new Uint8Array(this.visibility.length);
  }

  /** Masks must arrive topmost first. Returns null when earlier masks cover `mask`. */
  placeMarker(mask: RasterMask): ImagePoint | null {
    const bounds = scaleRectangle(mask.bounds, this.scale);
    const cells = intersectRectangles(roundRectangleOutward(bounds), createRectangleAtOrigin(this.size));
    if (!cells) return null;
    const coverage = renderCoverage(cells, (canvas) => {
      canvas.translate(-cells.x, -cells.y);
      drawScaledImage(canvas, mask.image, bounds);
    });
    const weights = coverage.map((cellCoverage, index) => {
      const [column, row] = [index % cells.width, Math.floor(index / cells.width)];
      const gridIndex = (cells.y + row) * this.size.width + cells.x + column;
      const centerDistance = Math.hypot((column + 0.5) / cells.width - 0.5, (row + 0.5) / cells.height - 0.5);
      const weight = cellCoverage * this.visibility[gridIndex] * (1 - CENTER_BIAS * centerDistance);
      this.visibility[gridIndex] *= 1 - cellCoverage / 255;
      return this.crowding[gridIndex] ? weight * CROWDED_CELL_WEIGHT : weight;
    });
    if (!weights.some(Boolean)) return null;
    const weightMask = createRasterMask(weights, cells, scaleRectangle(cells, 1 / this.scale));
    const position = findMaskAnchor(weightMask);
    weightMask.image.dispose();
    this.reserveClearance(position);
    return position;
  }

  private reserveClearance({ x, y }: ImagePoint): void {
    const [column, row] = [x, y].map((coordinate) => Math.round(coordinate * this.scale));
    const left = Math.max(0, column - MARKER_CLEARANCE);
    const right = Math.min(this.size.width, column + MARKER_CLEARANCE);
    for (let rowIndex = Math.max(0, row - MARKER_CLEARANCE); rowIndex < row + MARKER_CLEARANCE; rowIndex++) {
      this.crowding.fill(1, rowIndex * this.size.width + left, rowIndex * this.size.width + right);
    }
  }
}

/** Finds a position for the number of each finished region, by id, on a part that no later region covers. */
export async function findMarkerPositions(
  loader: SceneLoader,
  regions: readonly Region[],
): Promise<Map<string, ImagePoint>> {
  const grid = new MarkerGrid(getImageSize(loader.photo));
  const positionByRegionId = new Map<string, ImagePoint>();
  for (const region of regions.filter(hasVisibleFinish).reverse()) {
    const mask = await loader.getMask(region.mask);
    const position = mask && grid.placeMarker(mask);
    if (position) positionByRegionId.set(region.id, position);
  }
  return positionByRegionId;
}
