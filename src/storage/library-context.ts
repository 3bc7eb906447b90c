import { createContext, use, useSyncExternalStore } from 'react';

import type { PaintColor } from '../core/color/types';
import type { ColorCatalog, DesignSummary, Palette, UserTexture } from '../core/library/types';
import type { Library } from './open-library';
import type { LiveList } from './tables';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  const library = use(LibraryContext);
  if (!library) throw new Error('useLibrary requires a LibraryContext provider.');
  return library;
}

function useLiveList<Item>({ subscribe, getItems }: LiveList<Item>): readonly Item[] {
  return useSyncExternalStore(subscribe, getItems);
}

export function useDesignSummaries(): readonly DesignSummary[] {
  return useLiveList(useLibrary().designs);
}

export function usePalettes(): readonly Palette[] {
  return useLiveList(useLibrary().palettes);
}

export function useRecentColors(): readonly PaintColor[] {
  return useLiveList(useLibrary().recentColors);
}

export function useUserTextures(): readonly UserTexture[] {
  return useLiveList(useLibrary().userTextures);
}

export function useCatalogs(): readonly ColorCatalog[] {
  return useLiveList(useLibrary().catalogs);
}
