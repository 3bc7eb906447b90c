import { createRgbaImage } from '../../test/rgba-image-fixture';
import {
  createBox,
  createPaintedRegion,
  createPolygon,
  createRoom,
  getRgb,
  HEIGHT,
  mapPixels,
  openPhoto,
  WIDTH,
  wrapInSharp,
} from '../../test/wall-scene';
import { clampValue } from '../core/clamp';
import { convertLinearToByte } from '../core/color/lab';
import { readCoverage } from './raster-mask';

const NAVY = '#27364F';
const WHITE_WALL = createRgbaImage(WIDTH, HEIGHT, () => [220, 220, 220]);
const TRIANGLE = createPolygon([30.3, 25.2], [150.6, 40.4], [70.1, 100.7]);

function createRaster(maskPath) {
  return { kind: 'raster', maskPath, bounds: { x: 0, y: 0, width: WIDTH, height: HEIGHT }, request: null };
}

/** The share of a pixel that lies left of a slanted line. */
function getLeftCoverage(x, y) {
  return clampValue(80 + 0.23 * y - x, 0, 1);
}

function createGrayImage(getLevel) {
  return createRgbaImage(WIDTH, HEIGHT, (x, y) => Array(3).fill(getLevel(x, y)));
}

const MASK_FILES = {
  left: createGrayImage((x, y) => 255 * getLeftCoverage(x, y)),
  right: createGrayImage((x, y) => 255 * (1 - getLeftCoverage(x, y))),
};

test('pixels outside every mask are identical to the photo', async () => {
  const photo = createRgbaImage(WIDTH, HEIGHT, (x, y) => [(x * 37) % 256, (y * 91) % 256, (x * y) % 256]);
  const { loader, renderRegions } = await openPhoto(photo);
  const region = createPaintedRegion(TRIANGLE, NAVY);
  const image = await renderRegions([region]);
  const mask = await loader.getMask(region.mask);
  const expected = photo.pixels.slice();
  readCoverage(mask).forEach((coverage, index) => {
    const { x, y, width } = mask.bounds;
    const offset = ((y + Math.floor(index / width)) * WIDTH + x + (index % width)) * 4;
    if (coverage > 0) expected.set(image.pixels.subarray(offset, offset + 4), offset);
  });
  expect(Buffer.compare(image.pixels, expected)).toBe(0);
  expect(Buffer.compare(image.pixels, photo.pixels)).not.toBe(0);
});

test('opacity mixes two coats in encoded sRGB, and a later region overlays an earlier one', async () => {
  const { renderRegions } = await openPhoto(WHITE_WALL);
  const patch = createBox(10, 10, 30, 30);
  const renderRed = async (...regions) => getRgb(await renderRegions(regions), 20, 20)[0];
  const opaqueNavy = createPaintedRegion(patch, NAVY, 100);
  const fullRed = await renderRed(opaqueNavy);

  expect(await renderRed(createPaintedRegion(patch, NAVY, 0))).toBe(220);
  expect(
    Math.abs((await renderRed(createPaintedRegion(patch, NAVY, 50))) - (0.75 * fullRed + 0.25 * 220)),
  ).toBeLessThan(1.1);
  expect(await renderRed(createPaintedRegion(patch, '#FF0000'), opaqueNavy)).toBe(fullRed);
  expect(await renderRed({ ...opaqueNavy, visible: false })).toBe(220);
});

test('adjacent anti-aliased regions leave no line of old paint', async () => {
  const { renderRegions } = await openPhoto(WHITE_WALL, MASK_FILES);
  const regions = [
    createPaintedRegion(createRaster('left'), NAVY),
    createPaintedRegion(createRaster('right'), '#283750'),
  ];
  for (const scale of [1, 0.5]) {
    const image = await renderRegions(regions, { maxEdge: WIDTH * scale });
    const reds = mapPixels(0, 0, image.width, image.height, (x, y) => getRgb(image, x, y)[0]);
    expect(Math.max(...reds)).toBeLessThanOrEqual(reds[image.width - 1] + 1);
  }
});

test('dark paint on a white wall leaves no light fringe beside a dark object', async () => {
  const photo = createGrayImage((x, y) => convertLinearToByte(0.02 + 0.68 * getLeftCoverage(x, y)));
  const { renderRegions } = await openPhoto(photo, MASK_FILES);
  const image = await renderRegions([createPaintedRegion(createRaster('left'), NAVY)]);
  const getGreen = (x, y) => getRgb(image, x, y)[1];
  expect(Math.max(...mapPixels(70, 2, 125, HEIGHT - 2, getGreen))).toBeLessThanOrEqual(
    Math.max(getGreen(10, 10), getGreen(180, 10)) + 3,
  );
});

test('a reduced render matches the full one', async () => {
  const { renderRegions } = await openPhoto(createRoom((_, y) => (y % 3 === 0 ? '#A09888' : '#D6C6AB')));
  const regions = [createPaintedRegion(TRIANGLE, '#4A7C59')];
  const reduced = await renderRegions(regions, { maxEdge: WIDTH / 4 });
  const expected = await wrapInSharp(await renderRegions(regions))
    .resize(WIDTH / 4, null, { kernel: 'linear' })
    .raw()
    .toBuffer();
  const totalError = expected.reduce(
    (sum, value, offset) => sum + Math.abs(value - reduced.pixels[offset]),
    0,
  );
  expect([reduced.width, reduced.height]).toEqual([WIDTH / 4, HEIGHT / 4]);
  expect(totalError / expected.length).toBeLessThan(2);
});
