import type { Rectangle, Size } from '../geometry/types';

interface GridSpacing {
  readonly gap: number;
  /** Reserved under each picture. */
  readonly captionHeight: number;
}

/** Its size is that of the pictures and their captions, from the origin. */
interface PictureGrid extends Size {
  readonly frames: readonly Rectangle[];
}

/** Arranges equal pictures of `photo`'s shape in the number of columns that makes them largest in `bounds`. */
export function layOutPictureGrid(
  pictureCount: number,
  photo: Size,
  bounds: Size,
  { gap, captionHeight }: GridSpacing,
): PictureGrid {
  const { columnCount, rowCount, scale } = Array.from({ length: pictureCount }, (_, index) => {
    const columnCount = index + 1;
    const rowCount = Math.ceil(pictureCount / columnCount);
    const cellWidth = (bounds.width + gap) / columnCount - gap;
    const cellHeight = (bounds.height + gap) / rowCount - gap - captionHeight;
    return { columnCount, rowCount, scale: Math.min(cellWidth / photo.width, cellHeight / photo.height) };
  }).reduce((best, candidate) => (candidate.scale > best.scale ? candidate : best));
  const width = Math.max(1, Math.floor(photo.width * scale));
  const height = Math.max(1, Math.floor(photo.height * scale));
  const rowPitch = height + captionHeight + gap;
  return {
    width: columnCount * (width + gap) - gap,
    height: rowCount * rowPitch - gap,
    frames: Array.from({ length: pictureCount }, (_, index) => ({
      x: (index % columnCount) * (width + gap),
      y: Math.floor(index / columnCount) * rowPitch,
      width,
      height,
    })),
  };
}
