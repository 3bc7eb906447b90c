import { convertHexToOklch, convertOklchToHex } from '../../src/core/color/oklch';
import type { NamedColor } from './source-colors';

/** For each tint's name stem, the Ridgway color that gives its undertone. */
const SOURCE_NAME_BY_STEM = {
  Ivory: 'Ivory Yellow',
  Straw: 'Straw Yellow',
  Honey: 'Honey Yellow',
  Maize: 'Maize Yellow',
  Chamois: 'Chamois',
  Amber: 'Ochraceous-Buff',
  Fawn: 'Fawn Color',
  Apricot: 'Apricot Buff',
  Shell: 'Shell Pink',
  Coral: 'Coral Pink',
  Cameo: 'Cameo Pink',
  Ecru: 'Ecru-Drab',
  Smoke: 'Smoke Gray',
  Pearl: 'Pearl Gray',
  Silver: 'French Gray',
  Flax: 'Deep Olive-Buff',
  Olive: 'Olive',
  Primrose: 'Chalcedony Yellow',
  Tea: 'Tea Green',
  Apple: 'Apple Green',
  Sage: 'Sage Green',
  Malachite: 'Fluorite Green',
  Artemisia: 'Artemisia Green',
  Verdigris: 'Verdigris Green',
  Nile: 'Nile Blue',
  Porcelain: 'Porcelain Blue',
  Sky: 'Sky Blue',
  Slate: 'Slate-Blue',
  Cornflower: 'Campanula Blue',
  Lavender: 'Deep Lavender',
  Lilac: 'Lilac',
};

/** OKLCH lightness, and chroma as a fraction of the source color's. The LRVs are about 89, 80, 71 and 61. */
const TINT_LEVELS = [
  { suffix: 'White', lightness: 0.962, chromaRatio: 0.17 },
  { suffix: 'Tint', lightness: 0.93, chromaRatio: 0.26 },
  { suffix: 'Mist', lightness: 0.892, chromaRatio: 0.24 },
  { suffix: 'Haze', lightness: 0.85, chromaRatio: 0.26 },
];

/** The source lists describe plumage and minerals, so they lack the near-whites that most walls are painted. */
export function deriveTints(ridgwayColors: readonly NamedColor[]): NamedColor[] {
  return Object.entries(SOURCE_NAME_BY_STEM).flatMap(([stem, sourceName]) => {
    const source = ridgwayColors.find(({ name }) => name === sourceName);
    if (!source) throw new Error(`ridgwayColors has no color named "${sourceName}".`);
    const { chroma, hue } = convertHexToOklch(source.hex);
    return TINT_LEVELS.map(({ suffix, lightness, chromaRatio }) => ({
      name: `${stem} ${suffix}`,
      hex: convertOklchToHex({ lightness, chroma: chroma * chromaRatio, hue }),
    }));
  });
}
