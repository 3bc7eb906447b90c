import { useDeferredValue, useMemo, useState } from 'react';

import { searchCatalog } from '../../core/catalog/search-catalog';
import type { ColorFamily } from '../../core/color/color-family';
import type { PaintColor } from '../../core/color/types';
import { type CatalogScope, type IndexedCatalog, useIndexedCatalogs } from './use-indexed-catalogs';

interface CatalogFilter {
  readonly query: string;
  readonly family: ColorFamily | null;
  readonly catalogId: string | null;
}

export interface CatalogSearch {
  readonly filter: CatalogFilter;
  readonly catalogs: readonly IndexedCatalog[];
  readonly results: readonly PaintColor[];
  readonly isLoading: boolean;
  setFilter(filter: CatalogFilter): void;
}

export function useCatalogSearch(scope: CatalogScope): CatalogSearch {
  const [filter, setFilter] = useState<CatalogFilter>({ query: '', family: null, catalogId: null });
  const { catalogs, isLoading } = useIndexedCatalogs(scope);
  const { query, family, catalogId } = useDeferredValue(filter);
  const results = useMemo(() => {
    const segments =
      catalogs.find(({ id }) => id === catalogId)?.segments ??
      catalogs.flatMap((catalog) => catalog.segments);
    return searchCatalog(segments, query, family);
  }, [catalogs, catalogId, query, family]);
  return { filter, catalogs, results, isLoading, setFilter };
}
