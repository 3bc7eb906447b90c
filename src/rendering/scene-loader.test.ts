import { Skia } from '@shopify/react-native-skia';
import * as fc from 'fast-check';

import { createRgbaImage } from '../../test/rgba-image-fixture';
import {
  createBox,
  createPaintedRegion,
  createRoom,
  createTexturedRegion,
  getRgb,
  HEIGHT,
  openPhoto,
  WHOLE_WALL,
  WIDTH,
  wrapInSharp,
} from '../../test/wall-scene';
import { EMPTY_CONTENT } from '../core/design/defaults';
import { MaskCache } from './mask-cache';
import { createRasterMask, decodeMask, encodeMask, readCoverage } from './raster-mask';
import { DesignFileError, SceneLoaderDisposedError } from './scene-loader';

const ROOM = createRoom((x) => (x < 90 ? '#27364F' : '#EFECE3'));
const RAMP = Uint8Array.from({ length: 256 }, (_, index) => index);
const RAMP_BOUNDS = { x: 20, y: 30, width: 16, height: 16 };
const RAMP_SHAPE = { kind: 'raster', maskPath: 'ramp', bounds: RAMP_BOUNDS, request: null };

function createStroke(operation, radius, ...points) {
  return { operation, shape: { kind: 'stroke', radius, points } };
}

/** Returns a function that lists the images created from pixels since this call and not yet disposed. */
function watchImages() {
  const spy = jest.spyOn(Skia.Image, 'MakeImage');
  return () => spy.mock.results.map(({ value }) => value).filter((image) => !image.ref.isDeleted());
}

afterEach(() => jest.restoreAllMocks());

test('a mask survives encoding at every coverage level', () => {
  const bytes = encodeMask(createRasterMask(RAMP, RAMP_BOUNDS, RAMP_BOUNDS));
  expect(readCoverage(decodeMask(bytes, RAMP_BOUNDS))).toEqual(RAMP);
});

test('edits apply in order, polygons fill by the even-odd rule, and masks are cropped', async () => {
  const { loader } = await openPhoto(ROOM);
  const [outer, inner] = [createBox(-20, 10, 100, 100).points, createBox(40, 40, 60, 60).points];
  const mask = {
    base: { kind: 'polygon', points: [...outer, outer[0], ...inner, inner[0]] },
    edits: [
      createStroke('subtract', 6, { x: 80, y: 20 }, { x: 80, y: 90 }, { x: 80, y: 30 }),
      createStroke('add', 3, { x: 80, y: 50 }),
      createStroke('add', 5, { x: 120, y: 50 }, { x: 120, y: 50 }),
    ],
  };
  const points = [
    [20, 80],
    [50, 50],
    [80, 70],
    [80, 50],
    [120, 50],
    [150, 50],
  ];
  expect(await Promise.all(points.map(([x, y]) => loader.getCoverage(mask, { x, y })))).toEqual([
    1, 0, 0, 1, 1, 0,
  ]);
  expect(await loader.getMask(mask)).toMatchObject({
    contentBounds: { x: 0, y: 10, width: 125, height: 90 },
    bounds: { x: 0, y: 10, width: 128, height: 128 },
  });
  expect(await loader.getMask({ base: createBox(-30, 0, -5, 20), edits: [] })).toBeNull();
});

test('rasterizing edit by edit equals rasterizing at once', async () => {
  const { loader } = await openPhoto(ROOM);
  const arbitraryEdit = fc
    .tuple(fc.constantFrom('add', 'subtract'), fc.nat(WIDTH), fc.nat(HEIGHT), fc.integer({ min: 1, max: 40 }))
    .map(([operation, x, y, radius]) => ({
      operation,
      shape: createBox(x - radius, y - radius, x + radius + 0.5, y + radius + 0.5),
    }));
  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryEdit, { minLength: 1, maxLength: 6 }), async (edits) => {
      const base = createBox(40, 40, 90, 90);
      for (let count = 0; count < edits.length; count++)
        await loader.getMask({ base, edits: edits.slice(0, count) });
      const actual = readCoverage(await loader.getMask({ base, edits }));
      const expected = readCoverage(await loader.getMask({ base: { ...base }, edits }));
      return (
        actual.length === expected.length &&
        actual.every((value, index) => Math.abs(value - expected[index]) <= 2)
      );
    }),
    { numRuns: 20 },
  );
});

test('adding or replacing the 301st stroke draws that stroke alone', async () => {
  const { loader } = await openPhoto(ROOM);
  const createEraserStroke = (x) => createStroke('subtract', 2, { x, y: 30 }, { x, y: 50 });
  const edits = Array.from({ length: 300 }, (_, index) => createEraserStroke(index / 2));
  await loader.getMask({ base: WHOLE_WALL, edits });
  const pathSpy = jest.spyOn(Skia.PathBuilder, 'Make');
  for (const x of [160, 170, 180])
    await loader.getMask({ base: WHOLE_WALL, edits: [...edits, createEraserStroke(x)] });
  expect(pathSpy).toHaveBeenCalledTimes(3);
});

test('a registered mask renders before its file exists, and follows its bounds when moved', async () => {
  const { loader } = await openPhoto(ROOM);
  loader.registerMask('ramp', createRasterMask(RAMP, RAMP_BOUNDS, RAMP_BOUNDS));
  const moved = { ...RAMP_SHAPE, bounds: { ...RAMP_BOUNDS, x: -8 } };
  expect(await loader.getCoverage({ base: RAMP_SHAPE, edits: [] }, { x: 35, y: 45 })).toBe(1);
  expect(await loader.getCoverage({ base: moved, edits: [] }, { x: 7, y: 45 })).toBe(1);
  expect(await loader.getCoverage({ base: moved, edits: [] }, { x: 35, y: 45 })).toBe(0);
});

test('a one-pixel region and a fully erased region render', async () => {
  const { renderRegions } = await openPhoto(ROOM);
  const erased = createPaintedRegion(createBox(100, 50, 110, 60), '#00FF00');
  erased.mask = { ...erased.mask, edits: [createStroke('subtract', 30, { x: 105, y: 55 })] };
  const image = await renderRegions([createPaintedRegion(createBox(150, 60, 151, 61), '#FF0000'), erased]);
  expect(getRgb(image, 150, 60)[1]).toBeLessThan(60);
  expect(getRgb(image, 105, 55)).toEqual(getRgb(ROOM, 105, 55));
});

test('a change of color, opacity, scale, rotation or brightness creates no image', async () => {
  const { loader } = await openPhoto(ROOM, { tile: ROOM });
  const patch = createBox(10, 30, 60, 80);
  const loadRegions = (brightness, ...regions) =>
    loader.loadScene({ ...EMPTY_CONTENT, regions, lighting: { whitePoint: { x: 5, y: 115 }, brightness } });
  await loadRegions(0, createPaintedRegion(WHOLE_WALL, '#4A7C59'), createTexturedRegion(patch, 'tile'));
  const readbackSpy = jest.spyOn(CanvasKit.Canvas.prototype, 'readPixels');
  const imageSpy = jest.spyOn(Skia.Image, 'MakeImage');
  await loadRegions(
    0.5,
    createPaintedRegion(WHOLE_WALL, '#BC7257', 40),
    createTexturedRegion(patch, 'tile', { scale: 250, rotation: 30 }),
  );
  expect(readbackSpy).not.toHaveBeenCalled();
  expect(imageSpy).not.toHaveBeenCalled();
});

test('the mask cache holds at most 20 MB beyond the masks in use', async () => {
  const listLiveImages = watchImages();
  const bounds = { x: 0, y: 0, width: 2048, height: 1536 };
  const coverage = new Uint8Array(bounds.width * bounds.height);
  const cache = new MaskCache(bounds, async () => createRasterMask(coverage, bounds, bounds));
  const loadMask = (index) =>
    cache.loadMask({ base: { ...RAMP_SHAPE, maskPath: `mask-${index}`, bounds }, edits: [] });
  const retainedMask = await loadMask(0);
  for (let index = 1; index <= 50; index++) {
    await loadMask(index);
    cache.evictUnused(new Set([retainedMask]));
  }
  expect(listLiveImages()).toHaveLength(1 + Math.floor((20 * 2 ** 20) / coverage.length));
  expect(listLiveImages()).toContain(retainedMask.image);
  cache.dispose();
});

test('dispose releases every image and rejects later calls', async () => {
  const listLiveImages = watchImages();
  const { loader, renderRegions } = await openPhoto(ROOM, { tile: ROOM });
  loader.registerMask('ramp', createRasterMask(RAMP, RAMP_BOUNDS, RAMP_BOUNDS));
  await renderRegions(
    [createPaintedRegion(WHOLE_WALL, '#4A7C59'), createTexturedRegion(RAMP_SHAPE, 'tile')],
    { maxEdge: 32 },
  );
  expect(listLiveImages()).not.toHaveLength(0);
  loader.dispose();
  await expect(renderRegions([])).rejects.toThrow(SceneLoaderDisposedError);
  expect(listLiveImages()).toHaveLength(0);
});

test('a missing, corrupt or truncated file rejects with DesignFileError', async () => {
  const [jpeg, png] = [
    await wrapInSharp(ROOM).jpeg().toBuffer(),
    await wrapInSharp(ROOM).removeAlpha().png().toBuffer(),
  ];
  const truncateBytes = (bytes) => bytes.subarray(0, Math.floor(0.7 * bytes.length));
  await expect(openPhoto(null)).rejects.toThrow(DesignFileError);
  await expect(openPhoto(new Uint8Array(40))).rejects.toThrow(DesignFileError);
  await expect(openPhoto(truncateBytes(jpeg))).rejects.toThrow(DesignFileError);
  const { renderRegions } = await openPhoto(ROOM, {
    corrupt: new Uint8Array(40),
    truncated: truncateBytes(png),
  });
  for (const maskPath of ['missing', 'corrupt', 'truncated']) {
    await expect(
      renderRegions([createPaintedRegion({ ...RAMP_SHAPE, maskPath }, '#4A7C59')]),
    ).rejects.toThrow(DesignFileError);
  }
  expect((await renderRegions([])).width).toBe(WIDTH);
});

test('with onDamagedMask, the other regions render and the damaged one is reported once', async () => {
  const onDamagedMask = jest.fn();
  const { loader, renderRegions } = await openPhoto(ROOM, {}, onDamagedMask);
  const damaged = createPaintedRegion(RAMP_SHAPE, '#4A7C59');
  const image = await renderRegions([damaged, createPaintedRegion(createBox(140, 50, 160, 70), '#FF0000')]);
  expect(getRgb(image, 150, 60)[1]).toBeLessThan(60);
  expect(await loader.getMask(damaged.mask)).toBeNull();
  expect(onDamagedMask.mock.calls).toEqual([[damaged.mask]]);
});

test.each([
  [1, 1],
  [3, 5],
  [700, 2],
  [2, 700],
])('a %ix%i photo takes paint and texture', async (width, height) => {
  const tile = createRgbaImage(1, 1, () => [255, 0, 0]);
  const { renderRegions } = await openPhoto(
    createRgbaImage(width, height, () => [200, 200, 200]),
    { tile },
  );
  const base = createBox(0, 0, width, height);
  for (const region of [createPaintedRegion(base, '#FF0000'), createTexturedRegion(base, 'tile')]) {
    const [red, green] = getRgb(
      await renderRegions([region], { whitePoint: { x: 0, y: 0 } }),
      width - 1,
      height - 1,
    );
    expect(red - green).toBeGreaterThan(100);
  }
});
