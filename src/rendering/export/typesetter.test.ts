import { loadTestFonts } from '../../../test/export-fixtures';
import type { SystemFonts } from '../../platform/types';
import { runInDisposalScope } from '../disposal-scope';
import { renderCoverage } from '../raster-mask';
import { createSpans, createTypesetter, drawParagraphs, type PrintStyle } from './typesetter';

const SIZE = { width: 300, height: 50 };
const STYLE: PrintStyle = { family: 'Print Sans', fontSize: 30, color: '#000000' };
let fonts: SystemFonts;

beforeAll(async () => {
  fonts = await loadTestFonts();
});

/** Returns the summed coverage of each pixel column. */
function renderColumns(texts: string[], alignment: 'left' | 'natural' = 'left') {
  const coverage = runInDisposalScope((track) => {
    const paragraph = createTypesetter(fonts, track)(createSpans(texts, STYLE), { alignment });
    return renderCoverage(SIZE, (canvas) => drawParagraphs(canvas, [paragraph], { x: 0, y: 0, ...SIZE }));
  });
  const columns = new Array(SIZE.width).fill(0);
  coverage.forEach((value, index) => (columns[index % SIZE.width] += value));
  return columns;
}

test('each script has its own glyphs, none of them the missing-glyph box', () => {
  const unassignedCharacter = '\u0378';
  const characters = ['青', 'せ', '청', 'ش', 'ש', 'Ж', 'Ω', 'ż', '🌞', unassignedCharacter, ''];
  expect(new Set(characters.map((character) => renderColumns([character]).join())).size).toBe(
    characters.length,
  );
});

test('a right-to-left brand stays to the left of its numeric code', () => {
  const brand = renderColumns(['טמבור']);
  const brandWidth = brand.findLastIndex(Boolean);
  expect(brandWidth).toBeGreaterThan(40);
  expect(renderColumns(['טמבור', '8469']).slice(0, brandWidth)).toEqual(brand.slice(0, brandWidth));
});

test('natural alignment follows the first letter', () => {
  expect(renderColumns(['2 طبقات'], 'natural').findIndex(Boolean)).toBeGreaterThan(SIZE.width / 2);
  expect(renderColumns(['2 coats'], 'natural').findLastIndex(Boolean)).toBeLessThan(SIZE.width / 2);
});
