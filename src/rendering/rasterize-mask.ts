import {
  BlendMode,
  FillType,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
} from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import { MAX_IMAGE_EDGE } from '../core/design/defaults';
import { getShapeBounds } from '../core/design/masks';
import type { MaskEdit } from '../core/design/types';
import {
  createRectangleAtOrigin,
  intersectRectangles,
  roundRectangleOutward,
  uniteRectangles,
} from '../core/geometry/rectangle';
import type { Rectangle, Size } from '../core/geometry/types';
import { runInDisposalScope } from './disposal-scope';
import { drawScaledImage, getImageSize } from './image-sampling';
import { createRasterMask, readCoverage, renderCoverage, type RasterMask } from './raster-mask';
import { growToSizeClass } from './size-class';

/** One byte per pixel of `bounds`, whose edges are integers. */
interface CoverageBuffer {
  readonly coverage: Uint8Array;
  readonly bounds: Rectangle;
}

/** A slider replaces the last edit repeatedly, so the bytes of the mask under that edit are kept. */
const recentCoverageByMask = new LRUCache<RasterMask, Uint8Array>({ max: 1, memoMethod: readCoverage });

/** The pixels of `clip` that `edits` can change, or null when there are none. */
function getEditBounds(edits: readonly MaskEdit[], clip: Rectangle): Rectangle | null {
  const rectangles = edits.flatMap(({ shape }) => intersectRectangles(getShapeBounds(shape), clip) ?? []);
  return rectangles.length > 0 ? roundRectangleOutward(rectangles.reduce(uniteRectangles)) : null;
}

function copyOverlap(source: CoverageBuffer, destination: CoverageBuffer): void {
  const overlap = intersectRectangles(source.bounds, destination.bounds);
  if (!overlap) return;
  for (let y = overlap.y; y < overlap.y + overlap.height; y++) {
    const sourceOffset = (y - source.bounds.y) * source.bounds.width + overlap.x - source.bounds.x;
    destination.coverage.set(
      source.coverage.subarray(sourceOffset, sourceOffset + overlap.width),
      (y - destination.bounds.y) * destination.bounds.width + overlap.x - destination.bounds.x,
    );
  }
}

/** Crops `source` to `bounds`, or pads it with zero coverage. */
function resizeBuffer(source: CoverageBuffer | null, bounds: Rectangle): CoverageBuffer {
  const buffer = { coverage: new Uint8Array(bounds.width * bounds.height), bounds };
  if (source) copyOverlap(source, buffer);
  return buffer;
}

/** Pads the image of `mask` on the right and at the bottom. The caller disposes the result's image. */
function copyToSizeClass(mask: RasterMask): RasterMask {
  const pixelBounds = createRectangleAtOrigin(getImageSize(mask.image));
  const clip = uniteRectangles(pixelBounds, { x: 0, y: 0, width: MAX_IMAGE_EDGE, height: MAX_IMAGE_EDGE });
  const size = growToSizeClass(pixelBounds, clip);
  const { coverage } = resizeBuffer({ coverage: readCoverage(mask), bounds: pixelBounds }, size);
  return createRasterMask(coverage, size, {
    ...mask.bounds,
    width: (mask.bounds.width * size.width) / pixelBounds.width,
    height: (mask.bounds.height * size.height) / pixelBounds.height,
  });
}

function drawEdit(
  canvas: SkCanvas,
  { operation, shape }: MaskEdit,
  imageByPath: ReadonlyMap<string, SkImage>,
): void {
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    paint.setAntiAlias(true);
    paint.setBlendMode(operation === 'add' ? BlendMode.SrcOver : BlendMode.DstOut);
    if (shape.kind === 'raster') {
      const { image, bounds } = copyToSizeClass({
        image: imageByPath.get(shape.maskPath)!,
        bounds: shape.bounds,
      });
      drawScaledImage(canvas, track(image), bounds, paint);
    } else if (shape.kind === 'stroke' && shape.points.length === 1) {
      canvas.drawCircle(shape.points[0].x, shape.points[0].y, shape.radius, paint);
    } else {
      const builder = track(Skia.PathBuilder.Make());
      builder.addPoly([...shape.points], shape.kind === 'polygon');
      builder.setFillType(FillType.EvenOdd);
      // Skia would otherwise keep a texture of the path's coverage.
      builder.setIsVolatile(true);
      if (shape.kind === 'stroke') {
        paint.setStyle(PaintStyle.Stroke);
        paint.setStrokeWidth(2 * shape.radius);
        paint.setStrokeCap(StrokeCap.Round);
        paint.setStrokeJoin(StrokeJoin.Round);
      }
      canvas.drawPath(track(builder.build()), paint);
    }
  });
}

/**
 * Applies `edits` to `previous`, an earlier result or null for an empty mask, and renders only the
 * pixels that they touch. `imageByPath` holds the image of each raster shape in `edits`.
 * Returns a new mask cropped to a size class, whose image the caller disposes, or null when no added
 * shape intersects the photo.
 */
export function rasterizeMask(
  previous: RasterMask | null,
  edits: readonly MaskEdit[],
  photoSize: Size,
  imageByPath: ReadonlyMap<string, SkImage>,
): RasterMask | null {
  const additions = edits.filter(({ operation }) => operation === 'add');
  const photoBounds = createRectangleAtOrigin(photoSize);
  const addedBounds = getEditBounds(additions, photoBounds);
  const previousBounds = previous?.contentBounds ?? previous?.bounds ?? addedBounds;
  if (!previousBounds) return null;
  const contentBounds = uniteRectangles(previousBounds, addedBounds ?? previousBounds);
  const bounds = growToSizeClass(contentBounds, photoBounds);

  const previousBuffer = previous && {
    coverage: recentCoverageByMask.memo(previous),
    bounds: previous.bounds,
  };
  const buffer = resizeBuffer(previousBuffer, bounds);
  const editBounds = getEditBounds(edits, contentBounds);
  if (editBounds) {
    const dirtyBounds = growToSizeClass(editBounds, bounds);
    const coverage = runInDisposalScope((track) =>
      renderCoverage(dirtyBounds, (canvas) => {
        if (previous) {
          const dirtyCoverage = resizeBuffer(buffer, dirtyBounds).coverage;
          canvas.drawImage(track(createRasterMask(dirtyCoverage, dirtyBounds, dirtyBounds).image), 0, 0);
        }
        canvas.translate(-dirtyBounds.x, -dirtyBounds.y);
        for (const edit of edits) drawEdit(canvas, edit, imageByPath);
      }),
    );
    copyOverlap({ coverage, bounds: dirtyBounds }, buffer);
  }
  return { ...createRasterMask(buffer.coverage, bounds, bounds), contentBounds };
}
