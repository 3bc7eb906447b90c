import { useEffect, useMemo } from 'react';
import { create } from 'zustand';

import { showErrorNotice } from '../../components/notices';
import { BUNDLED_COLORS } from '../../core/catalog/bundled-catalog';
import { type CatalogSegment, indexCatalog } from '../../core/catalog/catalog-index';
import { useCatalogs, useLibrary } from '../../storage/library-context';
import type { Library } from '../../storage/open-library';

export const BUNDLED_CATALOG = { id: 'bundled', name: 'Built-in colors', colorCount: BUNDLED_COLORS.length };

export interface IndexedCatalog {
  readonly id: string;
  readonly name: string;
  readonly segments: readonly CatalogSegment[];
}

/** A catalog's colors never change, so its index is shared by all screens. Null marks a load in progress. */
const useSegmentsById = create<Partial<Record<string, readonly CatalogSegment[] | null>>>(() => ({}));

async function loadCatalogIndex(library: Library, catalogId: string): Promise<void> {
  if (useSegmentsById.getState()[catalogId] !== undefined) return;
  useSegmentsById.setState({ [catalogId]: null });
  try {
    const colors =
      catalogId === BUNDLED_CATALOG.id ? BUNDLED_COLORS : await library.loadCatalogColors(catalogId);
    useSegmentsById.setState({ [catalogId]: await indexCatalog(colors) });
  } catch (error) {
    useSegmentsById.setState({ [catalogId]: [] });
    showErrorNotice(error, 'Can’t open one of your catalogs.');
  }
}

export function releaseCatalogIndex(catalogId: string): void {
  useSegmentsById.setState({ [catalogId]: undefined });
}

export interface CatalogScope {
  /** When false, the scope is empty and nothing is loaded. */
  readonly isEnabled?: boolean;
  /** Limits the scope to one catalog. */
  readonly catalogId?: string;
}

/** The catalogs in scope that are indexed so far, imported ones first. */
export function useIndexedCatalogs({ isEnabled = true, catalogId }: CatalogScope = {}): {
  catalogs: readonly IndexedCatalog[];
  isLoading: boolean;
} {
  const library = useLibrary();
  const importedCatalogs = useCatalogs();
  const segmentsById = useSegmentsById();
  const requestedCatalogs = useMemo(
    () => [...importedCatalogs, BUNDLED_CATALOG].filter(({ id }) => isEnabled && id === (catalogId ?? id)),
    [importedCatalogs, isEnabled, catalogId],
  );

  useEffect(() => {
    for (const { id } of requestedCatalogs) void loadCatalogIndex(library, id);
  }, [library, requestedCatalogs]);

  return useMemo(() => {
    const catalogs = requestedCatalogs.flatMap(({ id, name }) => {
      const segments = segmentsById[id];
      return segments ? [{ id, name, segments }] : [];
    });
    return { catalogs, isLoading: requestedCatalogs.length > catalogs.length };
  }, [requestedCatalogs, segmentsById]);
}
