import { MAX_IMAGE_EDGE } from '../design/defaults';
import type { Rectangle, Size } from '../geometry/types';

// Lengths are page units. Text has a fixed size in them, so a wider page has relatively smaller text.
const MIN_PAGE_WIDTH = 900;
/** From this width on, the picture shrinks before the text does. */
const COMPACT_PAGE_WIDTH = 1000;
const PAGE_WIDTH_GROWTH = 1.05;
const MIN_COLUMN_WIDTH = 600;
const COLUMN_GAP = 40;
const MARGIN = 52;
const SECTION_GAP = 28;
/** Height over width of a page whose picture is inset. */
const COMPACT_ASPECT_RATIO = 16 / 9;
/** A page may be as tall as a phone's screen when that lets the picture span the margins. */
const MAX_ASPECT_RATIO = 2.1;
/** A fraction of a compact page's height. */
const MIN_PICTURE_HEIGHT_RATIO = 0.3;
/** A picture that is just narrower than the text looks misaligned. */
const MAX_INSET_PICTURE_RATIO = 0.85;

/** Each function returns the height of a block at `width`. */
interface SheetMeasurements {
  readonly measureHeader: (width: number) => number;
  readonly measureEntries: (width: number) => readonly number[];
  readonly measureFooter: (width: number) => number;
}

interface SheetLayout {
  readonly pixelSize: Size;
  /** Pixels per page unit. */
  readonly scale: number;
  readonly header: Rectangle;
  readonly picture: Rectangle;
  readonly entries: readonly Rectangle[];
  readonly footer: Rectangle;
}

/** Places the entries row by row, from y = 0. */
function layOutEntries(
  contentWidth: number,
  { measureEntries }: SheetMeasurements,
): { frames: Rectangle[]; height: number } {
  const columnCount = Math.max(1, Math.floor((contentWidth + COLUMN_GAP) / (MIN_COLUMN_WIDTH + COLUMN_GAP)));
  const width = (contentWidth - (columnCount - 1) * COLUMN_GAP) / columnCount;
  const heights = measureEntries(width);
  const frames: Rectangle[] = [];
  let y = 0;
  while (frames.length < heights.length) {
    const rowHeights = heights.slice(frames.length, frames.length + columnCount);
    for (const [column, height] of rowHeights.entries()) {
      frames.push({ x: MARGIN + column * (width + COLUMN_GAP), y, width, height });
    }
    y += Math.max(...rowHeights);
  }
  return { frames, height: y };
}

/** Gives the picture the height that the text leaves, which can be negative. */
function layOutPage(pageWidth: number, photo: Size, measurements: SheetMeasurements): SheetLayout {
  const width = pageWidth - 2 * MARGIN;
  const headerHeight = measurements.measureHeader(width);
  const footerHeight = measurements.measureFooter(width);
  const entries = layOutEntries(width, measurements);
  const usedHeight = 2 * MARGIN + 2 * SECTION_GAP + headerHeight + entries.height + footerHeight;
  const fullPictureHeight = (width * photo.height) / photo.width;
  const pictureHeight =
    usedHeight + fullPictureHeight <= pageWidth * MAX_ASPECT_RATIO
      ? fullPictureHeight
      : Math.min(fullPictureHeight * MAX_INSET_PICTURE_RATIO, pageWidth * COMPACT_ASPECT_RATIO - usedHeight);
  const pictureWidth = (pictureHeight * photo.width) / photo.height;
  const pictureTop = MARGIN + headerHeight + SECTION_GAP;
  const entriesTop = pictureTop + pictureHeight + SECTION_GAP;
  const pageHeight = usedHeight + pictureHeight;
  const scale = MAX_IMAGE_EDGE / Math.max(pageWidth, pageHeight);
  return {
    pixelSize: { width: Math.round(pageWidth * scale), height: Math.round(pageHeight * scale) },
    scale,
    header: { x: MARGIN, y: MARGIN, width, height: headerHeight },
    picture: { x: (pageWidth - pictureWidth) / 2, y: pictureTop, width: pictureWidth, height: pictureHeight },
    entries: entries.frames.map((frame) => ({ ...frame, y: entriesTop + frame.y })),
    footer: { x: MARGIN, y: entriesTop + entries.height, width, height: footerHeight },
  };
}

/** Finds the largest text that leaves the picture enough room. No text is truncated. */
export function layOutSheet(photo: Size, measurements: SheetMeasurements): SheetLayout {
  for (let pageWidth = MIN_PAGE_WIDTH; ; pageWidth *= PAGE_WIDTH_GROWTH) {
    const layout = layOutPage(pageWidth, photo, measurements);
    const spansMargins = Math.round(layout.picture.x) === MARGIN;
    const isLargeEnough =
      layout.picture.height >= pageWidth * COMPACT_ASPECT_RATIO * MIN_PICTURE_HEIGHT_RATIO;
    if (spansMargins || (isLargeEnough && pageWidth >= COMPACT_PAGE_WIDTH)) return layout;
  }
}
