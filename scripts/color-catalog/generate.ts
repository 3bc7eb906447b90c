import { differenceCiede2000 } from 'culori';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { classifyColorFamily, COLOR_FAMILIES } from '../../src/core/color/color-family';
import { convertHexToOklch } from '../../src/core/color/oklch';
import { WALL_COLORS } from '../../src/core/color/wall-colors';
import { modernizeName } from './names';
import { type NamedColor, readSourceColors } from './source-colors';
import { deriveTints } from './tints';

const OUTPUT_PATH = path.resolve('src/core/catalog/bundled-colors.json');

const measureDifference = differenceCiede2000();

/** A large surface looks more saturated than a chip. Earth tones and dark colors tolerate the most chroma. */
function isSuitableForWalls({ hex }: NamedColor): boolean {
  const { lightness, chroma, hue } = convertHexToOklch(hex);
  const maxChroma = hue >= 20 && hue < 95 ? 0.128 : hue >= 270 && hue < 350 ? 0.065 : 0.092;
  return chroma <= maxChroma * (lightness > 0.8 ? 0.85 : 1) && lightness >= 0.23;
}

/** Keeps the first of colors that share a name or look alike. People compare near-whites more finely. */
function removeDuplicates(colors: readonly NamedColor[]): NamedColor[] {
  const distinctColors: NamedColor[] = [];
  for (const color of colors) {
    const minDifference = convertHexToOklch(color.hex).lightness >= 0.88 ? 1 : 1.8;
    const isDuplicate = distinctColors.some(
      ({ name, hex }) => name === color.name || measureDifference(hex, color.hex) < minDifference,
    );
    if (!isDuplicate) distinctColors.push(color);
  }
  return distinctColors;
}

/** Orders by family, then from muted to clear in bands, then from light to dark, as the strips of a fan deck. */
function computeSortKey({ hex }: NamedColor): number {
  const color = convertHexToOklch(hex);
  const chromaBand = Math.floor(color.chroma / 0.05);
  return COLOR_FAMILIES.indexOf(classifyColorFamily(color)) * 10 + chromaBand + (1 - color.lightness);
}

const ridgwayColors = readSourceColors('ridgway');
const sourceColors = [...readSourceColors('nbsIscc'), ...ridgwayColors].flatMap(
  ({ name: sourceName, hex }) => {
    const name = modernizeName(sourceName);
    return name === null ? [] : [{ name, hex }];
  },
);
const colors = removeDuplicates([
  ...WALL_COLORS,
  ...deriveTints(ridgwayColors),
  // Of two look-alike colors, the one with the shorter name is kept.
  ...sourceColors.filter(isSuitableForWalls).sort((first, second) => first.name.length - second.name.length),
]).sort((first, second) => computeSortKey(first) - computeSortKey(second));

const hexByName = Object.fromEntries(colors.map(({ name, hex }) => [name, hex]));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(hexByName, null, 2)}\n`);
console.log(`Wrote ${colors.length} colors to ${OUTPUT_PATH}`);
