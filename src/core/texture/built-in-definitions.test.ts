import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { measureWrapEdgeRatio } from '../../../test/texture-fixtures';
import { BUILT_IN_TEXTURE_DEFINITIONS } from './built-in-definitions';
import { MATERIAL_CATEGORIES } from './categories';

const ASSET_DIRECTORY = path.join(__dirname, '../../../assets/textures');
const fileNames = BUILT_IN_TEXTURE_DEFINITIONS.map(({ id }) => `${id}.jpg`);

test.each(MATERIAL_CATEGORIES)('category %s has at least four textures', (category) => {
  const definitions = BUILT_IN_TEXTURE_DEFINITIONS.filter((definition) => definition.category === category);
  expect(definitions.length).toBeGreaterThanOrEqual(4);
});

test('each texture has one image, and the images take at most 6 MB', () => {
  expect(readdirSync(ASSET_DIRECTORY).sort()).toEqual([...fileNames].sort());
  const byteCount = fileNames.reduce((sum, name) => sum + statSync(path.join(ASSET_DIRECTORY, name)).size, 0);
  expect(byteCount).toBeLessThanOrEqual(6_000_000);
});

test.each(fileNames)(
  '%s differs no more across its wrap edges than between interior lines',
  async (fileName) => {
    expect(await measureWrapEdgeRatio(path.join(ASSET_DIRECTORY, fileName))).toBeLessThanOrEqual(1);
  },
);

test.each(['brick-red.jpg', 'plaster-limewash.jpg', 'wood-oak-plank.jpg'])(
  'the wrap-edge measure rejects a crop of %s',
  async (fileName) => {
    const crop = sharp(path.join(ASSET_DIRECTORY, fileName)).extract({
      left: 0,
      top: 0,
      width: 500,
      height: 500,
    });
    expect(await measureWrapEdgeRatio(await crop.png({ compressionLevel: 0 }).toBuffer())).toBeGreaterThan(1);
  },
);
