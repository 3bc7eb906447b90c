import { useCallback } from 'react';

import { useUserTextures } from '../../storage/library-context';
import { findTexture } from '../textures/use-textures';

/** Returns the function that names a built-in or user texture. */
export function useTextureNames(): (textureId: string) => string {
  const userTextures = useUserTextures();
  return useCallback((textureId) => findTexture(userTextures, textureId)?.name ?? 'Texture', [userTextures]);
}
