import { createRgbaImage } from '../../../test/rgba-image-fixture';
import {
  createBox,
  createPaintedRegion,
  createPolygon,
  createRoom,
  createTexturedRegion,
  getLab,
  getRange,
  getRgb,
  HEIGHT,
  mapPixels,
  openPhoto,
  WHOLE_WALL,
  WIDTH,
} from '../../../test/wall-scene';
import { computeDeltaE2000 } from '../../core/color/lab-difference';
import { applyHomography, createHomography } from '../../core/geometry/homography';

const PLAIN_WALL = createRgbaImage(WIDTH, HEIGHT, () => [200, 200, 200]);
const OBLIQUE_WALL = createPolygon([10, 10], [180, 55], [180, 90], [10, 135]);
const TEXTURES = {
  plain: createRgbaImage(8, 8, () => [0xa3, 0xb0, 0x9a]),
  // Red, green and blue quadrants, clockwise from the top left, and a black one. 1 m by 0.5 m.
  quadrants: createRgbaImage(60, 30, (x, y) =>
    [x < 30 && y < 15, x >= 30 && y < 15, x >= 30 && y >= 15].map((isSet) => 200 * isSet),
  ),
  checks: createRgbaImage(128, 128, (x, y) => Array(3).fill(((x + y) % 2) * 200)),
  corrupt: new Uint8Array([1, 2, 3]),
};

function createObliqueRegion(textureId, options) {
  const perspective = { corners: OBLIQUE_WALL.points, physicalSize: { width: 4, height: 2 } };
  return { ...createTexturedRegion(OBLIQUE_WALL, textureId, options), perspective };
}

test.each([
  [
    'its physical size and aspect ratio',
    {},
    [
      [0.25, 0.125],
      [0.75, 0.125],
      [2.75, 1.375],
    ],
  ],
  [
    'a scale',
    { scale: 200 },
    [
      [0.75, 0.375],
      [1.25, 0.125],
      [3.5, 1.75],
    ],
  ],
  [
    'a clockwise rotation',
    { rotation: 90 },
    [
      [0.375, 0.25],
      [0.375, 0.75],
      [1.125, 1.75],
    ],
  ],
])('a tile follows the perspective with %s', async (_, options, redGreenBluePositions) => {
  const { renderRegions } = await openPhoto(PLAIN_WALL, TEXTURES);
  const image = await renderRegions([createObliqueRegion('quadrants', options)]);
  const litChannels = redGreenBluePositions.map(([xMeters, yMeters]) => {
    const { x, y } = applyHomography(createHomography(OBLIQUE_WALL.points), {
      x: xMeters / 4,
      y: yMeters / 2,
    });
    return getRgb(image, Math.floor(x), Math.floor(y)).map((value) => Number(value > 80));
  });
  expect(litChannels).toEqual([
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ]);
});

test('a pattern finer than a pixel averages out instead of shimmering', async () => {
  const { renderRegions } = await openPhoto(PLAIN_WALL, TEXTURES);
  const regions = [createObliqueRegion('checks')];
  const [full, reduced] = [
    await renderRegions(regions),
    await renderRegions(regions, { maxEdge: WIDTH / 4 }),
  ];
  expect(getRange(mapPixels(100, 60, 176, 85, (x, y) => getRgb(full, x, y)[1]))).toBeLessThanOrEqual(3);
  expect(getRange(mapPixels(5, 15, 42, 21, (x, y) => getRgb(reduced, x, y)[1]))).toBeLessThanOrEqual(3);
  expect(getRgb(full, 140, 70)[1]).toBeLessThan(120);
});

test('a texture takes the same light and shadows as paint, without the old color', async () => {
  const { renderRegions } = await openPhoto(
    createRoom(
      () => '#B5523B',
      (x) => (x < 120 ? 0.7 : 0.3),
    ),
    TEXTURES,
  );
  const textured = await renderRegions([createTexturedRegion(WHOLE_WALL, 'plain')], { brightness: 0.3 });
  const painted = await renderRegions([createPaintedRegion(WHOLE_WALL, '#A3B09A', 100)], { brightness: 0.3 });
  for (const x of [2, 116, 124, 190]) {
    expect(computeDeltaE2000(getLab(textured, x, 60), getLab(painted, x, 60))).toBeLessThan(1.5);
  }
  expect(getLab(textured, 116, 60).l - getLab(textured, 124, 60).l).toBeGreaterThan(10);
  expect(getLab(textured, 60, 60).a).toBeLessThan(-5);
});

test('a texture hides old mortar lines, which paint keeps', async () => {
  const isMortar = (x, y) => y % 8 === 0 || (x + 12 * Math.floor(y / 8)) % 24 < 2;
  const { renderRegions } = await openPhoto(
    createRoom(
      (x, y) => (isMortar(x, y) ? '#C8C4BC' : '#9A4A38'),
      () => 0.7,
    ),
    TEXTURES,
  );
  const patch = createBox(40, 40, 120, 90);
  const measureRelief = (image) => getRange(mapPixels(44, 44, 116, 86, (x, y) => getLab(image, x, y).l));
  expect(measureRelief(await renderRegions([createTexturedRegion(patch, 'plain')]))).toBeLessThan(3);
  expect(measureRelief(await renderRegions([createPaintedRegion(patch, '#A3B09A')]))).toBeGreaterThan(10);
});

test.each(['missing', 'corrupt'])('a %s texture renders as no finish', async (textureId) => {
  const { renderRegions } = await openPhoto(PLAIN_WALL, TEXTURES);
  const image = await renderRegions([createTexturedRegion(WHOLE_WALL, textureId)]);
  expect(Buffer.compare(image.pixels, PLAIN_WALL.pixels)).toBe(0);
});
