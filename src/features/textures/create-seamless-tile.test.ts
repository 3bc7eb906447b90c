import path from 'node:path';
import sharp from 'sharp';

import { readRgba } from '../../../test/rgba-image-fixture';
import { measureWrapEdgeRatio } from '../../../test/texture-fixtures';
import { blendEdges } from '../../core/texture/blend-edges';
import { createSeamlessTile } from './create-seamless-tile';
import { encodeTile } from './encode-tile';

const PHOTO_SIZE = 400;
/** A blended wrap edge is a pair of adjacent lines of the photo, so one in twenty exceeds the default quantile. */
const INTERIOR_QUANTILE = 0.99;

/** A crop that does not wrap, lit from the right: its left edge is 45 % darker. */
async function createUnevenPhoto(textureId) {
  const imagePath = path.join(__dirname, `../../../assets/textures/${textureId}.jpg`);
  const photo = await readRgba(
    sharp(imagePath).extract({ left: 37, top: 91, width: 610, height: 610 }).resize(PHOTO_SIZE),
  );
  const pixels = photo.pixels.map((value, offset) =>
    offset % 4 === 3 ? value : value * (0.55 + (0.45 * ((offset >> 2) % PHOTO_SIZE)) / PHOTO_SIZE),
  );
  return { ...photo, pixels };
}

function createGrayImage(size, computeLevel) {
  const pixels = new Uint8Array(4 * size * size).fill(255);
  for (let index = 0; index < size * size; index++) {
    pixels.fill(computeLevel(index % size, Math.floor(index / size)), 4 * index, 4 * index + 3);
  }
  return { pixels, width: size, height: size };
}

function readGreenChannel({ pixels }) {
  return pixels.filter((_, offset) => offset % 4 === 1);
}

/** The brightest over the darkest of four vertical bands. */
function measureUnevenness(image) {
  const bandWidth = Math.floor(image.width / 4);
  const bandSums = new Float64Array(4);
  readGreenChannel(image).forEach(
    (level, index) => (bandSums[Math.floor((index % image.width) / bandWidth)] += level),
  );
  return Math.max(...bandSums) / Math.min(...bandSums);
}

test.each(['brick-red', 'stone-fieldstone', 'wood-oak-plank', 'plaster-limewash', 'wallpaper-botanical'])(
  'a blended photo of %s differs no more across its wrap edges than between interior lines',
  async (textureId) => {
    const photo = await createUnevenPhoto(textureId);
    expect(await measureWrapEdgeRatio(encodeTile(photo), INTERIOR_QUANTILE)).toBeGreaterThan(1.5);
    expect(
      await measureWrapEdgeRatio(encodeTile(createSeamlessTile(photo)), INTERIOR_QUANTILE),
    ).toBeLessThanOrEqual(1);
  },
);

test('the blend removes a light gradient without mutating its input', async () => {
  const photo = await createUnevenPhoto('plaster-stucco');
  expect(measureUnevenness(createSeamlessTile(photo))).toBeLessThan(1.03);
  expect(measureUnevenness(photo)).toBeGreaterThan(1.5);
});

test('an evenly lit photo keeps its level', () => {
  const levels = new Set(readGreenChannel(createSeamlessTile(createGrayImage(64, () => 200))));
  expect(levels).toEqual(new Set([200]));
});

test('a regular pattern is cut at a whole number of periods', () => {
  const tile = blendEdges(createGrayImage(300, (x, y) => (x % 47 < 4 || y % 29 < 4 ? 60 : 200)));
  expect([tile.width, tile.height]).toEqual([5 * 47, 9 * 29]);
});

test('motifs that do not line up are not superimposed', () => {
  const computeLevel = (x, y) =>
    Math.sin(x ** 1.3 / 23 + y / 31) + Math.sin(y ** 1.3 / 27 - x / 43) > 0.9 ? 30 : 230;
  const levels = readGreenChannel(blendEdges(createGrayImage(400, computeLevel)));
  const intermediateLevels = levels.filter((level) => level > 80 && level < 180);
  expect(intermediateLevels.length / levels.length).toBeLessThan(0.002);
});

test.each([1, 2, 9, 25, 40])('a photo of %i pixels a side gives an opaque tile', (size) => {
  const { pixels, width, height } = createSeamlessTile(
    createGrayImage(size, (x, y) => (x * 37 + y * 91) % 256),
  );
  expect(Math.min(width, height)).toBeGreaterThanOrEqual(size / 2);
  expect(pixels.filter((value, offset) => offset % 4 === 3 && value === 255)).toHaveLength(width * height);
});
