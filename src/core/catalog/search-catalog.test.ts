import { createNearestColorIndex } from '../color/nearest-color';
import { createCatalogSegment, indexCatalog } from './catalog-index';
import { describeCloseness, findNearestColors, findPaintMatches } from './paint-matches';
import { searchCatalog } from './search-catalog';

const SEGMENTS = [
  createCatalogSegment([
    { name: 'Dark Sage', hex: '#56654F' },
    { name: 'Sage Gray', hex: '#A0A2A0' },
    { name: 'Sage', hex: '#A3B09A' },
  ]),
  createCatalogSegment([
    { name: 'Crème', brand: 'Acme', code: 'AC 7008', hex: '#F0E4C8' },
    { name: '白磁', code: 'J-1', hex: '#F8FBF8' },
  ]),
];

const searchNames = (query, family = null) => searchCatalog(SEGMENTS, query, family).map(({ name }) => name);

test.each([
  ['sage', ['Sage', 'Sage Gray', 'Dark Sage']],
  ['grey SAGE', ['Sage Gray']],
  ['creme', ['Crème']],
  ['ac-7008', ['Crème']],
  ['700', ['Crème']],
  ['acme 7008', ['Crème']],
  ['白', ['白磁']],
  ['(.*', []],
])('the query %j finds %j', (query, expectedNames) => {
  expect(searchNames(query)).toEqual(expectedNames);
});

test('filters by family', () => {
  expect(searchNames('', 'green')).toEqual(['Dark Sage', 'Sage']);
});

test('a hex query lists the nearest color first', () => {
  expect(searchNames('f0e4c9')[0]).toBe('Crème');
});

test('a segmented index finds the same nearest colors as a single index', async () => {
  const colors = Array.from({ length: 2500 }, (_, index) => ({
    hex: `#${(0x100000 + index * 6151).toString(16)}`,
  }));
  const matches = findNearestColors(await indexCatalog(colors), '#8A7C59', 5);
  const expectedMatches = createNearestColorIndex(colors).findNearest('#8A7C59', 5);
  expect(matches.map(({ color }) => color)).toEqual(expectedMatches.map(({ color }) => color));
});

test('an imported paint precedes bundled colors only when it is similar', () => {
  const importedSegments = [
    createCatalogSegment([
      { code: 'G-1', hex: '#A6B39C' },
      { code: 'R-1', hex: '#AA0000' },
    ]),
  ];
  const matches = findPaintMatches(importedSegments, SEGMENTS, '#A3B09A', 2);
  expect(
    matches.map(({ color, distance }) => [color.code ?? color.name, describeCloseness(distance)]),
  ).toEqual([
    ['G-1', 'Looks the same'],
    ['Sage', 'Exact match'],
  ]);
});
