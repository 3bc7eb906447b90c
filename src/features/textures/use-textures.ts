import { useCallback, useEffect, useEffectEvent } from 'react';

import type { UserTexture } from '../../core/library/types';
import type { TextureCategory } from '../../core/texture/categories';
import { useLibrary, useUserTextures } from '../../storage/library-context';
import { BUILT_IN_TEXTURES, type BuiltInTexture } from './built-in-textures';

export type Texture = BuiltInTexture | UserTexture;

export function isUserTexture(texture: Texture): texture is UserTexture {
  return 'imagePath' in texture;
}

export function findTexture(userTextures: readonly UserTexture[], textureId: string | null): Texture | null {
  return [...BUILT_IN_TEXTURES, ...userTextures].find(({ id }) => id === textureId) ?? null;
}

/** Returns null for an unknown or deleted `textureId`. */
export function useTexture(textureId: string | null): Texture | null {
  return findTexture(useUserTextures(), textureId);
}

/** Returns the function that names a built-in or user texture. */
export function useTextureNames(): (textureId: string) => string {
  const userTextures = useUserTextures();
  return useCallback((textureId) => findTexture(userTextures, textureId)?.name ?? 'Texture', [userTextures]);
}

/** Returns the user's textures, newest first, and then the built-in ones. */
export function useCategoryTextures(category: TextureCategory): readonly Texture[] {
  const userTextures = useUserTextures();
  if (category === 'custom') return userTextures;
  return [...userTextures, ...BUILT_IN_TEXTURES].filter((texture) => texture.category === category);
}

/** Calls `onCreate` when a texture is added to the library while the component is mounted. */
export function useTextureCreationListener(onCreate: (texture: UserTexture) => void): void {
  const { userTextures } = useLibrary();
  const handleCreation = useEffectEvent(onCreate);
  useEffect(() => {
    let previousTextures = userTextures.getItems();
    return userTextures.subscribe(() => {
      const previousIds = new Set(previousTextures.map(({ id }) => id));
      previousTextures = userTextures.getItems();
      const newTexture = previousTextures.find(({ id }) => !previousIds.has(id));
      if (newTexture) handleCreation(newTexture);
    });
  }, [userTextures]);
}
