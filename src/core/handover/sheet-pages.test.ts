import { createFinishedRegion } from '../../../test/region-fixtures';
import { WALL_COLORS } from '../color/wall-colors';
import { EMPTY_CONTENT, NO_FINISH } from '../design/defaults';
import { applyRecipe, type ContentRecipe } from '../design/regions';
import type { DesignContent, Region } from '../design/types';
import { isVariantApplied, saveVariant } from '../design/variants';
import { updateBrief, updateMeasurement, updatePaintIdentity, updateSpecification } from './brief-edits';
import { createSheetPages } from './sheet-pages';

const MOSS = { hex: '#4A7C59', name: 'Moss', brand: 'Acme', code: 'AC 7008' };
const MOSS_REGIONS = [createFinishedRegion('left', { hex: MOSS.hex }), createFinishedRegion('right', MOSS)];

function createContent(regions: Region[], ...recipes: ContentRecipe[]) {
  return recipes.reduce<DesignContent>(applyRecipe, { ...EMPTY_CONTENT, regions });
}

function createPages(regions: Region[], ...recipes: ContentRecipe[]) {
  return createSheetPages('Room', createContent(regions, ...recipes), {
    format: { unitSystem: 'metric', decimalSeparator: ',' },
    getTextureName: () => 'Oak',
  });
}

test('lists each visible paint and texture once', () => {
  const [{ entries, footnotes }] = createPages([
    ...MOSS_REGIONS,
    createFinishedRegion('floor', 'oak'),
    createFinishedRegion('door', { ...MOSS, code: 'AC 1' }),
    { ...createFinishedRegion('hidden', { hex: '#000000' }), visible: false },
    { ...createFinishedRegion('bare', MOSS), finish: NO_FINISH },
  ]);
  expect(entries).toMatchObject([
    {
      number: 1,
      title: 'Moss',
      identifiers: ['Acme', 'AC 7008', '#4A7C59'],
      regions: MOSS_REGIONS,
      application: ['2 coats'],
      quantity: null,
    },
    { number: 2, title: 'Oak' },
    { number: 3, identifiers: ['Acme', 'AC 1', '#4A7C59'] },
  ]);
  expect(footnotes).toEqual([expect.stringContaining('Test a real sample')]);
});

test('totals a paint over its regions before rounding, and says when one is not measured', () => {
  const recipes = [
    updateSpecification(MOSS, { sheen: 'satin', coatCount: 1 }),
    updateMeasurement('left', { widthMeters: 4, heightMeters: 2.5 }),
    updateMeasurement('right', { widthMeters: 5, heightMeters: 2.5, windowCount: 1 }),
  ];
  expect(createPages(MOSS_REGIONS, ...recipes)[0].entries[0]).toMatchObject({
    application: ['Satin', '1 coat'],
    quantity: { purchase: 'Buy 1 × 2,5 L', basis: '2,34 L for 21,3 m²' },
  });
  const [{ entries }] = createPages(MOSS_REGIONS, ...recipes, updateMeasurement('right', { doorCount: 9 }));
  expect(entries[0].quantity?.basis).toBe('1,1 L for 10 m² (only 1 of 2 areas measured)');
});

test('a page holds twelve paints and the whole note', () => {
  const regions = WALL_COLORS.slice(0, 13).map((color) => createFinishedRegion(color.hex, color));
  expect(createPages(regions.slice(0, 12))).toHaveLength(1);
  const [, page] = createPages(regions, updateBrief({ note: 'word\n\n'.repeat(40) }));
  expect(page).toMatchObject({ subtitle: 'Paint specification · Page 2 of 2', entries: [{ number: 13 }] });
  expect(page.noteLines).toHaveLength(12);
  expect(page.noteLines.join().match(/word/g)).toHaveLength(40);
});

test('a changed code reaches every region and variant that has the paint', () => {
  const regions = [...MOSS_REGIONS, createFinishedRegion('door', { ...MOSS, code: 'AC 1' })];
  const content = createContent(
    regions,
    saveVariant('first', 'First'),
    updatePaintIdentity('left', { code: ' X 9 ' }),
  );
  expect(content.regions).toMatchObject(
    ['X 9', 'X 9', 'AC 1'].map((code) => ({ finish: { color: { ...MOSS, code } } })),
  );
  expect(isVariantApplied(content.regions, content.variants[0])).toBe(true);
});

test('committing an unchanged field makes no undo step', () => {
  const content = createContent(
    [createFinishedRegion('left', MOSS)],
    updateMeasurement('left', { widthMeters: 4 }),
  );
  for (const recipe of [
    updatePaintIdentity('left', { brand: 'Acme' }),
    updateMeasurement('left', { widthMeters: 4 }),
    updateBrief({ note: '' }),
  ]) {
    expect(applyRecipe(content, recipe)).toBe(content);
  }
});

test('paints that share a hex keep their own row and sheen, also after a change of code', () => {
  const [wallWhite, trimWhite] = ['SW 7757', 'RAL 9016'].map((name) => ({ hex: '#FFFFFF', name }));
  const [{ entries }] = createPages(
    [createFinishedRegion('wall', wallWhite), createFinishedRegion('trim', trimWhite)],
    updateSpecification(trimWhite, { sheen: 'gloss', coatCount: 1 }),
    updatePaintIdentity('trim', { code: 'T2' }),
  );
  expect(entries.map(({ application }) => application)).toEqual([['2 coats'], ['Gloss', '1 coat']]);
});
