import * as fc from 'fast-check';

import { createFinishedRegion } from '../../../test/region-fixtures';
import { EMPTY_CONTENT, MAX_NAME_LENGTH, NO_FINISH } from './defaults';
import { removeFinish, setColor, setOpacity, setTexture } from './finishes';
import { applyRecipe, type ContentRecipe } from './regions';
import type { DesignContent } from './types';
import {
  applyVariant,
  deleteVariant,
  explainSaveRefusal,
  getVariantRegions,
  isVariantApplied,
  MAX_VARIANT_COUNT,
  renameVariant,
  saveVariant,
  suggestVariantName,
} from './variants';

const CONTENT: DesignContent = {
  ...EMPTY_CONTENT,
  regions: [
    createFinishedRegion('left', { hex: '#A3B09A', name: 'Sage' }),
    createFinishedRegion('right', 'oak'),
  ],
};
const getTextureName = () => 'Oak';
const applyRecipes = (content: DesignContent, ...recipes: ContentRecipe[]) =>
  recipes.reduce(applyRecipe, content);

const regionIdsArbitrary = fc.subarray(['left', 'right']);
const editsArbitrary = fc.array(
  fc.oneof(
    fc
      .tuple(regionIdsArbitrary, fc.constantFrom('#111111', '#222222'))
      .map(([ids, hex]) => setColor(ids, { hex })),
    fc.tuple(regionIdsArbitrary, fc.nat(100)).map(([ids, opacity]) => setOpacity(ids, opacity)),
    regionIdsArbitrary.map((ids) => setTexture(ids, 'brick')),
    regionIdsArbitrary.map(removeFinish),
  ),
);

test('applying a variant restores its finishes after any edits, and a second time changes nothing', () => {
  fc.assert(
    fc.property(editsArbitrary, editsArbitrary, (earlierEdits, laterEdits) => {
      const saved = applyRecipes(CONTENT, ...earlierEdits, saveVariant('first', 'First'));
      const restored = applyRecipes(saved, ...laterEdits, applyVariant('first'));
      expect(restored).toEqual(saved);
      expect(isVariantApplied(restored.regions, restored.variants[0])).toBe(true);
      expect(applyRecipe(restored, applyVariant('first'))).toBe(restored);
    }),
  );
});

test('a variant uses the current masks and leaves a later region unpainted', () => {
  const [variant] = applyRecipe(CONTENT, saveVariant('first', 'First')).variants;
  const movedRegion = createFinishedRegion('left', 'brick', { x: 5, y: 5, width: 20, height: 20 });
  expect(getVariantRegions([movedRegion, createFinishedRegion('door', 'oak')], variant)).toMatchObject([
    { mask: movedRegion.mask, finish: CONTENT.regions[0].finish },
    { finish: NO_FINISH },
  ]);
});

test('renaming and deleting change only the given variant', () => {
  const content = applyRecipes(
    CONTENT,
    ...['a', 'b', 'c'].map((id) => saveVariant(id, id)),
    renameVariant('c', 'Calm'),
    deleteVariant('a'),
  );
  expect(content.variants.map(({ name }) => name)).toEqual(['b', 'Calm']);
  expect(content.regions).toEqual(CONTENT.regions);
});

test('saving is refused without a finish, for a saved combination and beyond twelve variants', () => {
  expect(explainSaveRefusal(CONTENT)).toBeNull();
  expect(explainSaveRefusal(EMPTY_CONTENT)).toMatch('Choose a wall');
  const full = applyRecipes(
    CONTENT,
    ...Array.from({ length: 13 }, (_, index) => saveVariant(`${index}`, `Look ${index}`)),
  );
  expect(full.variants).toHaveLength(MAX_VARIANT_COUNT);
  expect(explainSaveRefusal(full)).toMatch('saved as “Look 0”');
  expect(explainSaveRefusal(applyRecipe(full, setOpacity(['left'], 50)))).toMatch('holds 12 options');
});

test('suggested names come from the finishes, are unique and fit the limit', () => {
  expect(suggestVariantName(CONTENT, getTextureName)).toBe('Sage & Oak');
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80, size: 'max' }), (name) => {
      const content = applyRecipe(CONTENT, setColor(['left'], { hex: '#111111', name }));
      const firstName = suggestVariantName(content, getTextureName);
      const secondName = suggestVariantName(
        applyRecipe(content, saveVariant('first', firstName)),
        getTextureName,
      );
      expect(secondName).not.toBe(firstName);
      expect(Math.max([...firstName].length, [...secondName].length)).toBeLessThanOrEqual(MAX_NAME_LENGTH);
    }),
  );
});
