import type { SkImage } from '@shopify/react-native-skia';

import { clampValue } from '../../core/clamp';
import type { ImagePoint, Point, Rectangle, Size } from '../../core/geometry/types';
import { layOutSheet } from '../../core/handover/sheet-layout';
import type { SheetPage } from '../../core/handover/sheet-pages';
import type { SystemFonts } from '../../platform/types';
import { runInDisposalScope } from '../disposal-scope';
import { drawScaledImage, getImageSize } from '../image-sampling';
import { renderPage } from './page';
import {
  createEntryBlock,
  createFooterBlock,
  createHeaderBlock,
  drawMarker,
  MARKER_RADIUS,
} from './sheet-blocks';
import { createTypesetter } from './typesetter';

export interface SheetAssets {
  readonly fonts: SystemFonts;
  /** The rendered design, at the size of its photo. */
  readonly picture: SkImage;
  /** Where each region's number stands. A region without a position gets no number. */
  readonly positionByRegionId: ReadonlyMap<string, ImagePoint>;
  readonly tileByTextureId: ReadonlyMap<string, SkImage>;
  dispose(): void;
}

/** Converts `position` to the page, and keeps the whole marker inside the picture. */
function locateMarker(position: ImagePoint, photo: Size, { x, y, width, height }: Rectangle): Point {
  const scale = width / photo.width;
  return {
    x: x + clampValue(position.x * scale, MARKER_RADIUS, width - MARKER_RADIUS),
    y: y + clampValue(position.y * scale, MARKER_RADIUS, height - MARKER_RADIUS),
  };
}

/** The caller disposes the result. */
export function renderSheetPage(
  { fonts, picture, positionByRegionId, tileByTextureId }: SheetAssets,
  page: SheetPage,
): SkImage {
  const photoSize = getImageSize(picture);
  return runInDisposalScope((track) => {
    const typeset = createTypesetter(fonts, track);
    const header = createHeaderBlock(typeset, page);
    const footer = createFooterBlock(typeset, page);
    const entries = page.entries.map((entry) => createEntryBlock(typeset, entry, tileByTextureId));
    const layout = layOutSheet(photoSize, {
      measureHeader: header.measureHeight,
      measureEntries: (width) => entries.map((entry) => entry.measureHeight(width)),
      measureFooter: footer.measureHeight,
    });
    return renderPage(layout.pixelSize, (canvas) => {
      canvas.scale(layout.scale, layout.scale);
      header.drawBlock(canvas, layout.header);
      drawScaledImage(canvas, picture, layout.picture);
      for (const [index, { number, regions }] of page.entries.entries()) {
        entries[index].drawBlock(canvas, layout.entries[index]);
        for (const position of regions.flatMap(({ id }) => positionByRegionId.get(id) ?? [])) {
          drawMarker(canvas, typeset, number, locateMarker(position, photoSize, layout.picture));
        }
      }
      footer.drawBlock(canvas, layout.footer);
    });
  });
}
