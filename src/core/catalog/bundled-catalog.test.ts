import { COLOR_FAMILIES } from '../color/color-family';
import { WALL_COLORS } from '../color/wall-colors';
import { BUNDLED_COLORS } from './bundled-catalog';
import { createCatalogSegment } from './catalog-index';
import { searchCatalog } from './search-catalog';

test('has at least 600 distinct colors, including every wall color', () => {
  expect(BUNDLED_COLORS.length).toBeGreaterThanOrEqual(600);
  expect(new Set(BUNDLED_COLORS.map(({ hex }) => hex)).size).toBe(BUNDLED_COLORS.length);
  expect(BUNDLED_COLORS).toEqual(expect.arrayContaining(WALL_COLORS));
});

test.each(COLOR_FAMILIES)('has at least 20 colors of the family %s', (family) => {
  expect(searchCatalog([createCatalogSegment(BUNDLED_COLORS)], '', family).length).toBeGreaterThanOrEqual(20);
});
