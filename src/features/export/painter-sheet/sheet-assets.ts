import type { SkImage } from '@shopify/react-native-skia';

import type { DesignContent } from '../../../core/design/types';
import { createFinishSchedule, hasVisibleFinish } from '../../../core/handover/finish-schedule';
import type { SystemFonts } from '../../../platform/types';
import { renderDesign } from '../../../rendering/draw-design';
import type { SheetAssets } from '../../../rendering/export/painter-sheet';
import { decodeImage } from '../../../rendering/image-codec';
import { findLabelPositions } from '../../../rendering/label-positions';
import type { SceneLoader, SceneSource } from '../../../rendering/scene-loader';

/** The distance between numbered markers, as a fraction of the picture's long edge. */
const MARKER_SPACING = 0.075;

interface AssetSources extends Pick<SceneSource, 'readTexture'> {
  readonly loader: SceneLoader;
  readonly fonts: SystemFonts;
}

/** Does the slow work of a sheet, which no detail of the form changes. The caller disposes the result. */
export async function loadSheetAssets(
  { loader, fonts, readTexture }: AssetSources,
  content: DesignContent,
): Promise<SheetAssets> {
  const spacing = MARKER_SPACING * Math.max(loader.photo.width(), loader.photo.height());
  const positionByRegionId = await findLabelPositions(loader, content.regions.filter(hasVisibleFinish), {
    width: spacing,
    height: spacing,
  });
  const picture = renderDesign(await loader.loadScene(content));
  const tileByTextureId = new Map<string, SkImage>();
  const disposeImages = (): void =>
    [picture, ...tileByTextureId.values()].forEach((image) => image.dispose());
  try {
    for (const { material } of createFinishSchedule(content.regions)) {
      if (material.type !== 'texture') continue;
      const texture = await readTexture(material.textureId);
      if (texture) tileByTextureId.set(material.textureId, decodeImage(texture.bytes));
    }
  } catch (error) {
    disposeImages();
    throw error;
  }
  return { fonts, picture, positionByRegionId, tileByTextureId, dispose: disposeImages };
}
