import type { TextureFinish, WallPerspective } from '../design/types';
import { createHomography, type Homography } from '../geometry/homography';
import { invertMatrix, multiplyMatrices } from '../geometry/matrix3';
import type { Quadrilateral, Size } from '../geometry/types';

/** A phone's main camera (27 mm equivalent), as a fraction of the photo's long edge. */
const TYPICAL_FOCAL_LENGTH = 0.75;
/** Standard deviation of the log focal length, over zoom settings and crops. */
const FOCAL_LENGTH_DEVIATION = 0.5;
/** Standard deviation of the cosine of a wall's right angle, when a finger places the corners. */
const COSINE_DEVIATION = 0.03;
/** The distance from the camera to a wall of unknown size. */
const WALL_DISTANCE_METERS = { indoor: 3, outdoor: 9 };

/**
 * Returns the size of the rectangle that projects to `corners`, with its center at depth 1. The focal
 * length is the most probable one at which its sides are perpendicular.
 */
function estimateRectangleSize(corners: Quadrilateral, photoSize: Size): Size {
  const homography = createHomography(corners);
  const centerDepth = 1 + (homography[6] + homography[7]) / 2;
  let best = { cost: Infinity, width: 1, height: 1 };
  for (let deviations = -3; deviations <= 3; deviations += 1 / 16) {
    const longEdge = Math.max(photoSize.width, photoSize.height);
    const focalLength = TYPICAL_FOCAL_LENGTH * longEdge * Math.exp(deviations * FOCAL_LENGTH_DEVIATION);
    const [horizontal, vertical] = [0, 1].map((column) => [
      (homography[column] - (homography[6 + column] * photoSize.width) / 2) / focalLength,
      (homography[3 + column] - (homography[6 + column] * photoSize.height) / 2) / focalLength,
      homography[6 + column],
    ]);
    const [width, height] = [Math.hypot(...horizontal), Math.hypot(...vertical)];
    const cosine =
      horizontal.reduce((sum, value, axis) => sum + value * vertical[axis], 0) / (width * height);
    const cost = deviations ** 2 + (cosine / COSINE_DEVIATION) ** 2;
    if (cost < best.cost) best = { cost, width, height };
  }
  return { width: best.width / centerDepth, height: best.height / centerDepth };
}

/** Maps meters on the wall to image pixels. Without `perspective`, the wall faces the camera. */
export function createWallProjection(
  perspective: WallPerspective | null,
  photoSize: Size,
  outdoorLikelihood: number,
): Homography {
  const distance = WALL_DISTANCE_METERS[outdoorLikelihood > 0.5 ? 'outdoor' : 'indoor'];
  if (!perspective) {
    const pixelsPerMeter = (TYPICAL_FOCAL_LENGTH * Math.max(photoSize.width, photoSize.height)) / distance;
    return [pixelsPerMeter, 0, photoSize.width / 2, 0, pixelsPerMeter, photoSize.height / 2, 0, 0, 1];
  }
  const { corners, physicalSize } = perspective;
  const { width, height } = physicalSize ?? estimateRectangleSize(corners, photoSize);
  const scale = physicalSize ? 1 : distance;
  return multiplyMatrices(createHomography(corners), [
    1 / (width * scale),
    0,
    0,
    0,
    1 / (height * scale),
    0,
    0,
    0,
    1,
  ]);
}

/** Maps image pixels to tile coordinates, in which one tile of `tileSize` meters is the unit square. */
export function createTileMapping(
  wallProjection: Homography,
  tileSize: Size,
  { scale, rotation }: TextureFinish,
): Homography {
  const [width, height] = [(tileSize.width * scale) / 100, (tileSize.height * scale) / 100];
  const [cosine, sine] = [Math.cos((rotation * Math.PI) / 180), Math.sin((rotation * Math.PI) / 180)];
  const tileToWall: Homography = [
    width * cosine,
    -height * sine,
    0,
    width * sine,
    height * cosine,
    0,
    0,
    0,
    1,
  ];
  return invertMatrix(multiplyMatrices(wallProjection, tileToWall));
}
