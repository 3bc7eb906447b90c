import {
  BlendMode,
  FillType,
  PaintStyle,
  Skia,
  StrokeJoin,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPath,
  type SkShader,
} from '@shopify/react-native-skia';

import type { SelectionBarrier } from '../../core/design/types';
import { computeDistance } from '../../core/geometry/polyline';
import {
  createRectangleAtOrigin,
  getBoundingRectangle,
  intersectRectangles,
  limitSize,
  roundRectangleOutward,
} from '../../core/geometry/rectangle';
import type { ImagePoint, Rectangle, Size } from '../../core/geometry/types';
import { runInDisposalScope, type TrackResource } from '../disposal-scope';
import { createImageShader, getImageSize } from '../image-sampling';
import { createRasterMask, renderCoverage, type RasterMask } from '../raster-mask';
import { renderImage } from '../shared-surface';
import { createMattingShader, createNeighborhoodShader } from './refinement-shaders';

// Lengths in cells, which are pixels of the working copy.
/** The width of the band along the outline in which the shaders run. */
const BAND_WIDTH = 13;
/** An outline edge of this length is a straight line in the photo. */
const MIN_STRAIGHT_LENGTH = 10;
/** The width of the band along a barrier in which the outline is exact. */
const BARRIER_WIDTH = 6;
/** The spacing of the neighborhood statistics. */
const NEIGHBORHOOD_SPACING = 3;

type Polyline = readonly ImagePoint[];

interface RefinementInput {
  readonly photo: SkImage;
  /** `photo` at the resolution at which `outlines` were computed. */
  readonly workingImage: SkImage;
  readonly outlines: readonly Polyline[];
  readonly barriers: readonly SelectionBarrier[];
}

function createPath(polylines: readonly Polyline[], isClosed: boolean, track: TrackResource): SkPath {
  const builder = track(Skia.PathBuilder.Make());
  for (const points of polylines) builder.addPoly([...points], isClosed);
  builder.setFillType(FillType.EvenOdd);
  return track(builder.build());
}

function createStrokePaint(strokeWidth: number, blendMode: BlendMode, track: TrackResource): SkPaint {
  const paint = track(Skia.Paint());
  paint.setAntiAlias(false);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(strokeWidth);
  paint.setBlendMode(blendMode);
  return paint;
}

/** Makes `bounds`, in image pixels, fill a canvas of `size`. */
function mapBoundsToCanvas(canvas: SkCanvas, bounds: Rectangle, size: Size): void {
  canvas.scale(size.width / bounds.width, size.height / bounds.height);
  canvas.translate(-bounds.x, -bounds.y);
}

function findStraightEdges(outlines: readonly Polyline[], minLength: number): Polyline[] {
  return outlines
    .flatMap((outline) => outline.map((start, index) => [start, outline[(index + 1) % outline.length]]))
    .filter(([start, end]) => computeDistance(start, end) >= minLength);
}

/** The `guide` of the refinement shaders, blurred by one cell. */
function renderGuide(
  { photo, workingImage, outlines, barriers }: RefinementInput,
  outlinePath: SkPath,
  track: TrackResource,
): SkImage {
  const size = getImageSize(workingImage);
  const cellSize = photo.width() / size.width;
  const strokes = [
    {
      polylines: findStraightEdges(outlines, MIN_STRAIGHT_LENGTH * cellSize),
      width: BAND_WIDTH + 2,
      color: 'lime',
    },
    { polylines: barriers.map(({ start, end }) => [start, end]), width: BARRIER_WIDTH, color: 'blue' },
  ];
  return track(
    renderImage(size, (canvas) => {
      const blurPaint = track(Skia.Paint());
      blurPaint.setImageFilter(track(Skia.ImageFilter.MakeBlur(1, 1, TileMode.Clamp)));
      // With bounds, the blur clamps at the photo's border instead of fading to black.
      // They must be a Skia object: native saveLayer frees its copy of a plain object before reading it.
      canvas.saveLayer(blurPaint, Skia.XYWHRect(0, 0, size.width, size.height));
      canvas.drawColor(Skia.Color('black'));
      mapBoundsToCanvas(canvas, createRectangleAtOrigin(getImageSize(photo)), size);
      const fillPaint = track(Skia.Paint());
      fillPaint.setColor(Skia.Color('red'));
      canvas.drawPath(outlinePath, fillPaint);
      for (const { polylines, width, color } of strokes) {
        const paint = createStrokePaint(width * cellSize, BlendMode.Plus, track);
        paint.setColor(Skia.Color(color));
        canvas.drawPath(createPath(polylines, false, track), paint);
      }
      canvas.restore();
    }),
  );
}

/**
 * Rasterizes the part of `input.outlines` inside `clip` and fits its edge to the photo's pixels. The mask's
 * long edge is at most `maxEdge`. Returns null if that part is empty; the caller disposes the result's image.
 */
export function refineOutlines(input: RefinementInput, clip: Rectangle, maxEdge: number): RasterMask | null {
  const { photo, workingImage, outlines } = input;
  const photoBounds = createRectangleAtOrigin(getImageSize(photo));
  const cellSize = photo.width() / workingImage.width();
  const bandBounds = getBoundingRectangle(outlines.flat(), (BAND_WIDTH / 2) * cellSize);
  const bounds = intersectRectangles(roundRectangleOutward(bandBounds), clip);
  if (!bounds) return null;

  return runInDisposalScope((track) => {
    const stretchImage = (image: SkImage): SkShader => track(createImageShader(image, photoBounds));
    const outlinePath = createPath(outlines, true, track);
    const guide = stretchImage(renderGuide(input, outlinePath, track));

    function drawBand(canvas: SkCanvas, shader: SkShader, width: number): void {
      const paint = createStrokePaint(width * cellSize, BlendMode.Src, track);
      paint.setShader(track(shader));
      canvas.drawPath(outlinePath, paint);
    }

    const gridSize = limitSize(
      photoBounds,
      Math.ceil(Math.max(workingImage.width(), workingImage.height()) / NEIGHBORHOOD_SPACING),
    );
    const [wallColor, statistics] = [1, 0].map((isColorPass) => {
      const shader = createNeighborhoodShader({ cellSize, isColorPass }, [stretchImage(workingImage), guide]);
      const image = renderImage(gridSize, (canvas) => {
        mapBoundsToCanvas(canvas, photoBounds, gridSize);
        drawBand(canvas, shader, BAND_WIDTH + 3 * NEIGHBORHOOD_SPACING);
      });
      return stretchImage(track(image));
    });

    const size = limitSize(bounds, maxEdge);
    const uniforms = { cellSize, pixelSize: bounds.width / size.width };
    const coverage = renderCoverage(size, (canvas) => {
      mapBoundsToCanvas(canvas, bounds, size);
      // The band replaces the edge. With antialiasing, Skia would rasterize the whole path on the CPU.
      const interiorPaint = track(Skia.Paint());
      interiorPaint.setAntiAlias(false);
      canvas.drawPath(outlinePath, interiorPaint);
      drawBand(
        canvas,
        createMattingShader(uniforms, [stretchImage(photo), guide, wallColor, statistics]),
        BAND_WIDTH,
      );
    });
    return createRasterMask(coverage, size, bounds);
  });
}
