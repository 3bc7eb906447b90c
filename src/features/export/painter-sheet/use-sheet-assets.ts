import { useCallback, useState } from 'react';

import { type ResourceState, useSkiaResource } from '../../../components/use-skia-resource';
import type { DesignContent } from '../../../core/design/types';
import { usePlatform } from '../../../platform/platform-context';
import type { SheetAssets } from '../../../rendering/export/painter-sheet';
import { useSession } from '../../editor/session/session-context';
import { useTextureSource } from '../../textures/use-texture-source';
import { loadPrintFonts } from '../print-fonts';
import { loadSheetAssets } from './sheet-assets';

/** Loads the assets of the first `content` that it receives. Also returns the function that loads them again. */
export function useSheetAssets(content: DesignContent): [ResourceState<SheetAssets>, () => void] {
  const platform = usePlatform();
  const { loader } = useSession();
  const { readTexture } = useTextureSource();
  const [request, setRequest] = useState({ content });
  const assets = useSkiaResource(
    useCallback(
      async () =>
        loadSheetAssets({ loader, readTexture, fonts: await loadPrintFonts(platform) }, request.content),
      [loader, platform, readTexture, request],
    ),
  );
  return [assets, () => setRequest({ content })];
}
