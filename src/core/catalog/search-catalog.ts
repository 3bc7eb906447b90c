import type { ColorFamily } from '../color/color-family';
import { parseHexColor } from '../color/hex';
import type { PaintColor } from '../color/types';
import { type CatalogSegment, normalizeSearchText } from './catalog-index';
import { findNearestColors } from './paint-matches';

const HEX_QUERY_RESULT_COUNT = 12;

/** Without `#`, three characters such as "700" or "fad" are more likely the start of a code or a name. */
function parseHexQuery(query: string): string | null {
  const result = parseHexColor(query);
  return result.isValid && query.trim().length > 3 ? result.hex : null;
}

/**
 * Returns the colors of `family` whose name, code or brand contains each word of `query`: whole-field matches,
 * then prefix matches, then the rest. A hex query also returns the nearest colors of any family.
 */
export function searchCatalog(
  segments: readonly CatalogSegment[],
  query: string,
  family: ColorFamily | null,
): PaintColor[] {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  const fieldPrefix = `|${words.join('')}`;
  const wholeField = `${fieldPrefix}|`;
  const wholeMatches: PaintColor[] = [];
  const prefixMatches: PaintColor[] = [];
  const otherMatches: PaintColor[] = [];

  for (const { colors, searchTexts, families } of segments) {
    for (let index = 0; index < colors.length; index++) {
      if (family !== null && families[index] !== family) continue;
      const text = searchTexts[index];
      let matchedWordCount = 0;
      while (matchedWordCount < words.length && text.includes(words[matchedWordCount])) matchedWordCount++;
      if (matchedWordCount < words.length) continue;
      if (words.length === 0 || !text.includes(fieldPrefix)) otherMatches.push(colors[index]);
      else (text.includes(wholeField) ? wholeMatches : prefixMatches).push(colors[index]);
    }
  }

  const textMatches = wholeMatches.concat(prefixMatches, otherMatches);
  const hex = parseHexQuery(query);
  if (hex === null) return textMatches;
  const nearestColors = findNearestColors(segments, hex, HEX_QUERY_RESULT_COUNT).map(({ color }) => color);
  return [...new Set([...textMatches, ...nearestColors])];
}
