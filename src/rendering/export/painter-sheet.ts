import type { SkImage } from '@shopify/react-native-skia';

import { clampValue } from '../../core/clamp';
import type { DesignContent } from '../../core/design/types';
import type { ImagePoint, Point, Rectangle, Size } from '../../core/geometry/types';
import { layOutSheet } from '../../core/handover/sheet-layout';
import type { SheetPage } from '../../core/handover/sheet-pages';
import type { SystemFonts } from '../../platform/types';
import { runInDisposalScope } from '../disposal-scope';
import { decodeImage } from '../image-codec';
import type { SceneLoader, SceneSource } from '../scene-loader';
import { drawDesignInFrame, renderPage } from './page';
import {
  createEntryBlock,
  createFooterBlock,
  createHeaderBlock,
  drawMarker,
  MARKER_RADIUS,
} from './sheet-blocks';
import { createTypesetter } from './typesetter';

interface SheetResources extends Pick<SceneSource, 'readTexture'> {
  readonly loader: SceneLoader;
  readonly fonts: SystemFonts;
  /** Where each region's number stands. A region without a position gets no number. */
  readonly positionByRegionId: ReadonlyMap<string, ImagePoint>;
}

/** Converts `position` to the page, and keeps the whole marker inside the picture. */
function locateMarker(position: ImagePoint, photo: Size, { x, y, width, height }: Rectangle): Point {
  const scale = width / photo.width;
  return {
    x: x + clampValue(position.x * scale, MARKER_RADIUS, width - MARKER_RADIUS),
    y: y + clampValue(position.y * scale, MARKER_RADIUS, height - MARKER_RADIUS),
  };
}

/** Renders one of the pages of `content`. The caller disposes the result. */
export async function renderSheetPage(
  { loader, fonts, readTexture, positionByRegionId }: SheetResources,
  content: DesignContent,
  page: SheetPage,
): Promise<SkImage> {
  const textures = await Promise.all(
    page.entries.map(async ({ material }) =>
      material.type === 'texture' ? readTexture(material.textureId) : null,
    ),
  );
  const scene = await loader.loadScene(content);

  return runInDisposalScope((track) => {
    const typeset = createTypesetter(fonts, track);
    const header = createHeaderBlock(typeset, page);
    const footer = createFooterBlock(typeset, page);
    const entries = textures.map((texture, index) =>
      createEntryBlock(typeset, page.entries[index], texture && track(decodeImage(texture.bytes))),
    );
    const layout = layOutSheet(scene, {
      measureHeader: header.measureHeight,
      measureEntries: (width) => entries.map((entry) => entry.measureHeight(width)),
      measureFooter: footer.measureHeight,
    });
    return renderPage(layout.pixelSize, (canvas) => {
      canvas.scale(layout.scale, layout.scale);
      header.drawBlock(canvas, layout.header);
      drawDesignInFrame(canvas, scene, layout.picture);
      for (const [index, { number, regions }] of page.entries.entries()) {
        entries[index].drawBlock(canvas, layout.entries[index]);
        for (const position of regions.flatMap(({ id }) => positionByRegionId.get(id) ?? [])) {
          drawMarker(canvas, typeset, number, locateMarker(position, scene, layout.picture));
        }
      }
      footer.drawBlock(canvas, layout.footer);
    });
  });
}
