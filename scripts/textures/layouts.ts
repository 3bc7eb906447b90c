import { GOLDEN_RATIO } from '../../src/core/golden-ratio';
import { drawNormal, drawUniform, euclideanModulo } from './math';

/** The random parameters of one brick, stone, board or tile. */
interface Piece {
  /** Uniform, 0 to 1. */
  readonly tone: number;
  /** Uniform, 0 to 1. */
  readonly wear: number;
  /** Radians. */
  readonly angle: number;
  /** Added to local coordinates, so that each piece samples a different part of a noise. */
  readonly offsetX: number;
  readonly offsetY: number;
  /** This and the following parameters have mean 0 and deviation 1. */
  readonly brightness: number;
  readonly warmth: number;
  readonly protrusion: number;
  readonly tiltX: number;
  readonly tiltY: number;
}

export interface PiecePosition {
  readonly piece: Piece;
  /** Millimeters from the piece's center. */
  readonly localX: number;
  readonly localY: number;
  readonly width: number;
  readonly height: number;
  /** Millimeters to the center line of the nearest joint. */
  readonly edgeDistance: number;
}

/** Finds the piece under a position. Repeats with the tile. */
export type Layout = (x: number, y: number) => PiecePosition;

export function createPiece(): Piece {
  return {
    tone: drawUniform(),
    wear: drawUniform(),
    angle: drawUniform(0, 2 * Math.PI),
    offsetX: drawUniform(0, 5000),
    offsetY: drawUniform(0, 5000),
    // Uniform, because one outlier would mark every repeat of the tile.
    brightness: drawUniform(-1, 1) * Math.sqrt(3),
    warmth: drawNormal(),
    protrusion: drawNormal(),
    tiltX: drawNormal(),
    tiltY: drawNormal(),
  };
}

function locateInRectangle(
  piece: Piece,
  localX: number,
  localY: number,
  width: number,
  height: number,
  cornerRadius: number,
): PiecePosition {
  const excessX = Math.abs(localX) - width / 2 + cornerRadius;
  const excessY = Math.abs(localY) - height / 2 + cornerRadius;
  const excess = excessX > 0 && excessY > 0 ? Math.hypot(excessX, excessY) : Math.max(excessX, excessY);
  return { piece, localX, localY, width, height, edgeDistance: cornerRadius - excess };
}

/** `count` random relative lengths within `1 ± spread`. */
export function drawLengths(count: number, spread = 0): number[] {
  return Array.from({ length: count }, () => drawUniform(1 - spread, 1 + spread));
}

/** The boundaries, from 0 to `total`, of intervals in proportion to `lengths`. */
function computeBoundaries(lengths: readonly number[], total: number): number[] {
  const lengthSum = lengths.reduce((sum, length) => sum + length);
  let position = 0;
  return [0, ...lengths.map((length) => (position += (length * total) / lengthSum))];
}

function findInterval(boundaries: readonly number[], position: number): number {
  let index = 0;
  while (index < boundaries.length - 2 && position >= boundaries[index + 1]) index++;
  return index;
}

export interface CourseOptions {
  /** Relative heights, scaled to fill the tile. */
  readonly courseHeights: readonly number[];
  /** Relative lengths of a course's pieces, scaled to fill the tile. */
  readonly getPieceLengths: (courseIndex: number) => readonly number[];
  /** A course's horizontal shift as a fraction of the tile. By default, joints of nearby courses avoid each other. */
  readonly getShift?: (courseIndex: number) => number;
  readonly cornerRadius?: number;
}

/** Rectangles in horizontal courses. */
export function createCourseLayout(
  tileSize: number,
  {
    courseHeights,
    getPieceLengths,
    getShift = (courseIndex) => courseIndex * GOLDEN_RATIO + drawUniform(0, 0.2),
    cornerRadius = 0,
  }: CourseOptions,
): Layout {
  const courseBoundaries = computeBoundaries(courseHeights, tileSize);
  const courses = courseHeights.map((_, courseIndex) => {
    const lengths = getPieceLengths(courseIndex);
    return {
      boundaries: computeBoundaries(lengths, tileSize),
      pieces: lengths.map(createPiece),
      shift: getShift(courseIndex) * tileSize,
    };
  });
  return (x, y) => {
    const wrappedY = euclideanModulo(y, tileSize);
    const courseIndex = findInterval(courseBoundaries, wrappedY);
    const { boundaries, pieces, shift } = courses[courseIndex];
    const wrappedX = euclideanModulo(x + shift, tileSize);
    const pieceIndex = findInterval(boundaries, wrappedX);
    const width = boundaries[pieceIndex + 1] - boundaries[pieceIndex];
    const height = courseBoundaries[courseIndex + 1] - courseBoundaries[courseIndex];
    const localX = wrappedX - boundaries[pieceIndex] - width / 2;
    const localY = wrappedY - courseBoundaries[courseIndex] - height / 2;
    return locateInRectangle(pieces[pieceIndex], localX, localY, width, height, cornerRadius);
  };
}

/** Equal rectangles. `stagger` shifts every second course by that fraction of a piece. */
export function createGridCourses(columnCount: number, rowCount: number, stagger = 0): CourseOptions {
  return {
    courseHeights: new Array<number>(rowCount).fill(1),
    getPieceLengths: () => drawLengths(columnCount),
    getShift: (courseIndex) => ((courseIndex % 2) * stagger) / columnCount,
  };
}

/** Rectangles of `aspectRatio` to 1 at 45 degrees, with `zigzagCount` periods across the tile. */
export function createHerringboneLayout(tileSize: number, aspectRatio: number, zigzagCount: number): Layout {
  const rowCount = aspectRatio * zigzagCount;
  const pieceWidth = tileSize / rowCount / Math.SQRT2;
  const pieceLength = pieceWidth * aspectRatio;
  const period = 2 * rowCount;
  const pieces = Array.from({ length: period * period }, createPiece);
  return (x, y) => {
    const gridX = ((x + y) * rowCount) / tileSize;
    const gridY = ((y - x) * rowCount) / tileSize;
    const phase = euclideanModulo(Math.floor(gridX) - Math.floor(gridY), 2 * aspectRatio);
    const isAlongX = phase < aspectRatio;
    const originX = Math.floor(gridX) - (isAlongX ? phase : 0);
    const originY = Math.floor(gridY) - (isAlongX ? 0 : 2 * aspectRatio - 1 - phase);
    const piece =
      pieces[
        euclideanModulo(originX + originY, period) * period + euclideanModulo(originX - originY, period)
      ];
    const along = (isAlongX ? gridX - originX : gridY - originY) * pieceWidth - pieceLength / 2;
    const across = (isAlongX ? gridY - originY : gridX - originX) * pieceWidth - pieceWidth / 2;
    return locateInRectangle(piece, along, across, pieceLength, pieceWidth, 3);
  };
}
