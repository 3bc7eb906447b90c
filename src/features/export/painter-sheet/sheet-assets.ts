import type { SkImage } from '@shopify/react-native-skia';

import type { DesignContent } from '../../../core/design/types';
import { createFinishSchedule } from '../../../core/handover/finish-schedule';
import type { SystemFonts } from '../../../platform/types';
import { renderDesign } from '../../../rendering/draw-design';
import type { SheetAssets } from '../../../rendering/export/painter-sheet';
import { decodeImage } from '../../../rendering/image-codec';
import type { SceneLoader, SceneSource } from '../../../rendering/scene-loader';
import { findMarkerPositions } from './marker-positions';

interface AssetSources extends Pick<SceneSource, 'readTexture'> {
  readonly loader: SceneLoader;
  readonly fonts: SystemFonts;
}

/** Does the slow work of a sheet, which no detail of the form changes. The caller disposes the result. */
export async function loadSheetAssets(
  { loader, fonts, readTexture }: AssetSources,
  content: DesignContent,
): Promise<SheetAssets> {
  const positionByRegionId = await findMarkerPositions(loader, content.regions);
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
