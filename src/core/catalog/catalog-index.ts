import { classifyColorFamily, type ColorFamily } from '../color/color-family';
import { createNearestColorIndex, type NearestColorIndex } from '../color/nearest-color';
import { convertHexToOklch } from '../color/oklch';
import type { PaintColor } from '../color/types';

/** Indexing one segment takes about one frame under Hermes. */
export const SEGMENT_COLOR_COUNT = 1000;

/** Consecutive colors of a catalog, with parallel arrays of what a query compares. */
export interface CatalogSegment {
  readonly colors: readonly PaintColor[];
  /** The normalized name, code and brand, each enclosed in `|`. */
  readonly searchTexts: readonly string[];
  readonly families: readonly ColorFamily[];
  readonly nearestColorIndex: NearestColorIndex<PaintColor>;
}

/** Removes case, accents, spaces and punctuation, so that "sw7008" finds "SW 7008" and "grey" finds "Gray". */
export function normalizeSearchText(text: string): string {
  // On Android, Hermes normalizes through a slow Java call, which ASCII does not need.
  const unaccentedText = /[^ -~]/.test(text) ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '') : text;
  return unaccentedText
    .toLowerCase()
    .replace(/grey/g, 'gray')
    .replace(/[\s\-–_.,'’/#]/g, '');
}

export function createCatalogSegment(colors: readonly PaintColor[]): CatalogSegment {
  return {
    colors,
    searchTexts: colors.map(({ name = '', code = '', brand = '' }) =>
      normalizeSearchText(`|${name}|${code}|${brand}|`),
    ),
    families: colors.map(({ hex }) => classifyColorFamily(convertHexToOklch(hex))),
    nearestColorIndex: createNearestColorIndex(colors),
  };
}

/** Yields to the event loop between segments, so that a large catalog does not block input. */
export async function indexCatalog(colors: readonly PaintColor[]): Promise<CatalogSegment[]> {
  const segments: CatalogSegment[] = [];
  for (let startIndex = 0; startIndex < colors.length; startIndex += SEGMENT_COLOR_COUNT) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve));
    segments.push(createCatalogSegment(colors.slice(startIndex, startIndex + SEGMENT_COLOR_COUNT)));
  }
  return segments;
}
