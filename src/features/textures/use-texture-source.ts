import { useMemo } from 'react';

import { usePlatform } from '../../platform/platform-context';
import type { SceneSource } from '../../rendering/scene-loader';
import { useLibrary } from '../../storage/library-context';
import { findTexture, isUserTexture } from './use-textures';

interface TextureSource extends Pick<SceneSource, 'readTexture'> {
  hasTexture: (textureId: string) => boolean;
}

/** Returns a stable object that reads the built-in textures and the library's current user textures. */
export function useTextureSource(): TextureSource {
  const platform = usePlatform();
  const library = useLibrary();
  return useMemo<TextureSource>(
    () => ({
      readTexture: async (textureId) => {
        const texture = findTexture(library.userTextures.getItems(), textureId);
        if (!texture) return null;
        if (isUserTexture(texture)) return library.readUserTexture(textureId);
        return { bytes: await platform.readAsset(texture.asset), widthMeters: texture.widthMeters };
      },
      hasTexture: (textureId) => findTexture(library.userTextures.getItems(), textureId) !== null,
    }),
    [platform, library],
  );
}
