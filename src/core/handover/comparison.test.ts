import { createFinishedRegion } from '../../../test/region-fixtures';
import { EMPTY_CONTENT } from '../design/defaults';
import { applyRecipe } from '../design/regions';
import { saveVariant } from '../design/variants';
import {
  chooseInitialIds,
  describeMaterials,
  listCandidates,
  replacePairId,
  toggleSelectedId,
} from './comparison';

const CONTENT = {
  ...EMPTY_CONTENT,
  regions: [createFinishedRegion('wall', { hex: '#4A7C59', name: 'Moss', brand: 'Acme', code: 'AC 7008' })],
};

test('the current finishes are a candidate until a variant holds them', () => {
  const candidates = listCandidates(CONTENT);
  expect(chooseInitialIds(candidates)).toEqual(['original', 'current']);
  expect(describeMaterials(candidates[1], String)).toEqual(['Moss, Acme AC 7008']);
  const savedCandidates = listCandidates(applyRecipe(CONTENT, saveVariant('moss', 'Moss')));
  expect(savedCandidates.map(({ id }) => id)).toEqual(['original', 'moss']);
  expect(describeMaterials(savedCandidates[1], String)).toEqual(['Acme AC 7008']);
});

test('a grid keeps two to four candidates, and a pair keeps two different ones', () => {
  expect(toggleSelectedId(['a', 'b'], 'a')).toEqual(['a', 'b']);
  expect(toggleSelectedId(['a', 'b', 'c'], 'b')).toEqual(['a', 'c']);
  expect(toggleSelectedId(['a', 'b', 'c', 'd'], 'e')).toEqual(['b', 'c', 'd', 'e']);
  expect(replacePairId(['a', 'b'], 0, 'c')).toEqual(['c', 'b']);
  expect(replacePairId(['a', 'b'], 0, 'b')).toEqual(['b', 'a']);
});
