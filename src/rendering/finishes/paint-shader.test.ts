import { createRgbaImage } from '../../../test/rgba-image-fixture';
import {
  createBox,
  createPaintedRegion,
  createRoom,
  getLab,
  getRange,
  getRgb,
  HEIGHT,
  mapPixels,
  openPhoto,
  shadeSurface,
  WALL_BOTTOM,
  WALL_TOP,
  WHOLE_WALL,
  WIDTH,
  wrapInSharp,
} from '../../../test/wall-scene';
import { convertHexToRgb } from '../../core/color/hex';
import { convertHexToLab } from '../../core/color/lab';
import { computeDeltaE2000 } from '../../core/color/lab-difference';

const [OFF_WHITE, BEIGE, GRAY, SAGE, TERRACOTTA, NAVY] = [
  '#F1ECE0',
  '#D6C6AB',
  '#A0A2A2',
  '#A3B09A',
  '#BC7257',
  '#27364F',
];
/** CIEDE2000. */
const JUST_NOTICEABLE_DIFFERENCE = 1;
const MIDDLE = WIDTH / 2;
const LEFT_HALF = createBox(0, WALL_TOP, MIDDLE, WALL_BOTTOM);
const RIGHT_HALF = createBox(MIDDLE, WALL_TOP, WIDTH, WALL_BOTTOM);
const PATCH = createBox(140, 50, 160, 70);

function measureLargestDifference(first, second, ...rectangle) {
  return Math.max(
    ...mapPixels(...rectangle, (x, y) => computeDeltaE2000(getLab(first, x, y), getLab(second, x, y))),
  );
}

async function renderPatchColor({ renderRegions }, hex, options = {}) {
  return getLab(await renderRegions([createPaintedRegion(PATCH, hex)], options), 150, 60);
}

describe('illumination belongs to the photo', () => {
  test.each([
    [OFF_WHITE, NAVY],
    [NAVY, OFF_WHITE],
    [TERRACOTTA, SAGE],
  ])('%s painted %s: two halves and a patch match the whole wall', async (oldHex, newHex) => {
    const { renderRegions } = await openPhoto(createRoom(() => oldHex));
    const whole = await renderRegions([createPaintedRegion(WHOLE_WALL, newHex)]);
    const halves = await renderRegions(
      [LEFT_HALF, RIGHT_HALF].map((half) => createPaintedRegion(half, newHex)),
    );
    const patch = await renderRegions([createPaintedRegion(PATCH, newHex)]);

    expect(computeDeltaE2000(getLab(halves, MIDDLE - 2, 60), getLab(halves, MIDDLE + 1, 60))).toBeLessThan(1);
    expect(measureLargestDifference(whole, halves, 0, 56, WIDTH, 64)).toBeLessThan(1);
    expect(measureLargestDifference(whole, patch, 140, 50, 160, 70)).toBeLessThan(1);
  });

  test('a sunlit and a shaded wall keep their difference, even when painted one at a time', async () => {
    const { renderRegions } = await openPhoto(
      createRoom(
        () => BEIGE,
        (x) => (x < MIDDLE ? 0.95 : 0.25),
      ),
    );
    const sunlit = getLab(await renderRegions([createPaintedRegion(LEFT_HALF, SAGE)]), 40, 60);
    const shaded = getLab(await renderRegions([createPaintedRegion(RIGHT_HALF, SAGE)]), 150, 60);
    const luminanceRatio = ((sunlit.l + 16) / (shaded.l + 16)) ** 3;
    expect(luminanceRatio / (0.95 / 0.25)).toBeGreaterThan(0.8);
    expect(luminanceRatio / (0.95 / 0.25)).toBeLessThan(1.25);
  });

  test('a patch matches the whole room when its two walls are lit in different colors', async () => {
    const room = createRoom(
      () => SAGE,
      () => 0.6,
    );
    const { renderRegions } = await openPhoto(
      createRgbaImage(WIDTH, HEIGHT, (x, y) =>
        getRgb(room, x, y).map((value, channel) => value * (x < 120 ? 1 : [0.935, 1, 1.07][channel])),
      ),
    );
    const whole = await renderRegions([createPaintedRegion(WHOLE_WALL, OFF_WHITE)]);
    const patch = await renderRegions([createPaintedRegion(PATCH, OFF_WHITE)]);
    expect(measureLargestDifference(whole, patch, 140, 50, 160, 70)).toBeLessThan(1);
  });

  test('a diagonal shadow that crosses two regions leaves no seam', async () => {
    const { renderRegions } = await openPhoto(
      createRoom(
        () => BEIGE,
        (x, y) => (y < 30 + 0.4 * x ? 0.3 : 0.9),
      ),
    );
    const image = await renderRegions([LEFT_HALF, RIGHT_HALF].map((half) => createPaintedRegion(half, SAGE)));
    for (const y of [35, 100]) {
      expect(computeDeltaE2000(getLab(image, MIDDLE - 2, y), getLab(image, MIDDLE + 1, y))).toBeLessThan(1);
    }
    expect(getLab(image, MIDDLE, 100).l - getLab(image, MIDDLE, 35).l).toBeGreaterThan(15);
  });
});

test('dark to light amplifies neither noise nor JPEG blocks, and clips no highlight', async () => {
  const getLight = (x, y) => 0.45 + 0.9 * Math.exp(-((x - 30) ** 2 + (y - 60) ** 2) / 600);
  const room = createRoom(() => NAVY, getLight);
  const getNoise = (x, y) => 7 * ((Math.abs(Math.sin(x * 12.9898 + y * 78.233) * 43758.5453) % 1) - 0.5);
  const noisyRoom = createRgbaImage(WIDTH, HEIGHT, (x, y) =>
    getRgb(room, x, y).map((value) => value + getNoise(x, y)),
  );
  const { renderRegions } = await openPhoto(await wrapInSharp(noisyRoom).jpeg({ quality: 85 }).toBuffer());
  const [before, after] = [
    await renderRegions([]),
    await renderRegions([createPaintedRegion(WHOLE_WALL, OFF_WHITE)]),
  ];

  const measureRoughness = (image, distance) => {
    const steps = mapPixels(
      104,
      32,
      176,
      104,
      (x, y) => getRgb(image, x, y)[1] - getRgb(image, x + distance, y)[1],
    );
    return Math.hypot(...steps) / Math.sqrt(steps.length);
  };
  // The paint is 3.5 times as bright in encoded values, and a plain ratio scales noise alike.
  expect(measureRoughness(after, 1)).toBeLessThan(1.25 * measureRoughness(before, 1));
  expect(measureRoughness(after, 8)).toBeLessThan(1.25 * measureRoughness(before, 8));
  expect(getLab(after, 150, 60).l).toBeGreaterThan(80);
  expect(Math.max(...mapPixels(10, 40, 50, 80, (x, y) => Math.max(...getRgb(after, x, y))))).toBeLessThan(
    254,
  );
  expect(getLab(after, 30, 60).l).toBeGreaterThan(getLab(after, 60, 60).l + 0.5);
});

test.each([
  ['side by side', (x) => (x < 82 ? NAVY : OFF_WHITE)],
  ['one above the other', (_, y) => (y < 70 ? BEIGE : '#2F6670')],
  ['both saturated', (x, y) => (x + y < 150 ? TERRACOTTA : '#4F7396')],
  ['both neutral above one baseboard', (x) => (x < 110 ? OFF_WHITE : '#808080')],
  ['a gray wainscot', (_, y) => (y < 76 ? OFF_WHITE : '#808080')],
  ['a white wainscot', (_, y) => (y < 88 ? '#808080' : OFF_WHITE)],
])('a region over two old colors, %s, comes out as one paint', async (_, getWallHex) => {
  const { renderRegions } = await openPhoto(
    await wrapInSharp(createRoom(getWallHex, () => 0.6))
      .blur(0.6)
      .png()
      .toBuffer(),
  );
  const image = await renderRegions([createPaintedRegion(WHOLE_WALL, SAGE, 100)]);
  const differences = mapPixels(0, WALL_TOP + 4, WIDTH, WALL_BOTTOM - 4, (x, y) =>
    computeDeltaE2000(getLab(image, x, y), getLab(image, 20, 40)),
  );
  expect(computeDeltaE2000(getLab(image, 20, 40), getLab(image, 170, 100))).toBeLessThan(1.5);
  expect(differences.filter((difference) => difference > 3).length / differences.length).toBeLessThan(0.02);
  expect(Math.max(...differences)).toBeLessThan(8);
});

test('brightness leaves no line between two old colors', async () => {
  const { renderRegions } = await openPhoto(
    createRoom(
      (x) => (x < 82 ? BEIGE : '#4F7396'),
      () => 0.6,
    ),
  );
  const image = await renderRegions([createPaintedRegion(WHOLE_WALL, SAGE, 100)], { brightness: -1 });
  expect(getRange(mapPixels(60, 60, 104, 61, (x, y) => getLab(image, x, y).l))).toBeLessThan(2);
});

test.each(['#B03030', '#E08A90', '#2F8F7F'])('off-white over %s has no complementary cast', async (hex) => {
  const photo = await openPhoto(createRgbaImage(WIDTH, HEIGHT, () => convertHexToRgb(hex)));
  const swatch = convertHexToLab(OFF_WHITE);
  expect(
    computeDeltaE2000({ ...(await renderPatchColor(photo, OFF_WHITE)), l: swatch.l }, swatch),
  ).toBeLessThan(4);
});

test.each([SAGE, TERRACOTTA, '#F3DDD0'])(
  '%s is no more saturated than its swatch in a bright room',
  async (hex) => {
    const room = await openPhoto(
      createRoom(
        () => '#E4E4E4',
        () => 1,
      ),
    );
    const getSaturation = ({ l, a, b }) => Math.hypot(a, b) / (l + 16);
    expect(getSaturation(await renderPatchColor(room, hex))).toBeLessThan(
      1.05 * getSaturation(convertHexToLab(hex)),
    );
  },
);

test('off-white does not turn greenish on the way into a highlight', async () => {
  const { renderRegions } = await openPhoto(
    createRoom(
      () => '#A0A0A0',
      (x) => 1 - x / 400,
    ),
  );
  const image = await renderRegions([createPaintedRegion(WHOLE_WALL, OFF_WHITE)]);
  expect(getLab(image, 8, 60).l).toBeGreaterThan(95);
  expect(Math.min(...mapPixels(0, 60, WIDTH, 61, (x, y) => getLab(image, x, y).a))).toBeGreaterThan(-1.5);
});

describe.each([
  ['white and bright', OFF_WHITE, 1.05],
  ['beige and dim', BEIGE, 0.3],
  ['navy and overexposed', NAVY, 1.1],
])('on a wall that is %s', (_, oldHex, light) => {
  test('a lighter swatch renders lighter, and off-whites 2 apart stay distinguishable', async () => {
    const room = await openPhoto(
      createRoom(
        () => oldHex,
        () => light,
      ),
    );
    let previousLightness = 0;
    for (const hex of [
      '#000000',
      NAVY,
      '#4A7C59',
      TERRACOTTA,
      SAGE,
      BEIGE,
      '#E4E4E4',
      '#F2F2F2',
      '#FFFFFF',
    ]) {
      const { l: lightness } = await renderPatchColor(room, hex);
      expect(lightness).toBeGreaterThan(previousLightness);
      previousLightness = lightness;
    }
    for (const hex of ['#E7E2D6', '#F0ECE5']) {
      expect(computeDeltaE2000(convertHexToLab(hex), convertHexToLab(OFF_WHITE))).toBeCloseTo(2, 0);
      expect(
        computeDeltaE2000(await renderPatchColor(room, hex), await renderPatchColor(room, OFF_WHITE)),
      ).toBeGreaterThan(JUST_NOTICEABLE_DIFFERENCE);
    }
  });
});

test.each([NAVY, '#3A3B3F', '#181818', '#000000', '#FFFFFF'])(
  'a photo of nothing but %s can become off-white',
  async (hex) => {
    const photo = await openPhoto(createRgbaImage(WIDTH, HEIGHT, () => convertHexToRgb(hex)));
    expect(
      computeDeltaE2000(await renderPatchColor(photo, OFF_WHITE), convertHexToLab(OFF_WHITE)),
    ).toBeLessThan(6);
  },
);

test('a known albedo replaces the estimate: its own color leaves the wall as it is', async () => {
  const photo = createRgbaImage(WIDTH, HEIGHT, (x) => shadeSurface(GRAY, 0.9 + x / 1000));
  const { renderRegions } = await openPhoto(photo);
  const region = createPaintedRegion(PATCH, GRAY);
  expect(
    measureLargestDifference(await renderRegions([{ ...region, albedoHex: GRAY }]), photo, 140, 50, 160, 70),
  ).toBeLessThan(1);
  expect(measureLargestDifference(await renderRegions([region]), photo, 140, 50, 160, 70)).toBeGreaterThan(5);
});

test('Match lighting takes the level and tint of the light from a white object', async () => {
  const warmLight = [1, 0.86, 0.68];
  const isOnPaper = (x, y) => Math.abs(x - 100) < 4 && Math.abs(y - 60) < 4;
  const photo = createRgbaImage(WIDTH, HEIGHT, (x, y) =>
    warmLight.map((light, channel) => shadeSurface(isOnPaper(x, y) ? '#EBEBEB' : GRAY, 0.6 * light)[channel]),
  );
  const room = await openPhoto(photo);
  const whitePoint = { x: 100, y: 60 };
  const calibrated = await renderPatchColor(room, GRAY, { whitePoint });

  expect(computeDeltaE2000(calibrated, getLab(photo, 150, 60))).toBeLessThan(1);
  expect(computeDeltaE2000(await renderPatchColor(room, GRAY), getLab(photo, 150, 60))).toBeGreaterThan(2);
  const brightened = await renderPatchColor(room, GRAY, { whitePoint, brightness: 1 });
  expect(((brightened.l + 16) / (calibrated.l + 16)) ** 3).toBeCloseTo(2, 1);
});

test('a light preview adapts the painted and the unpainted parts alike', async () => {
  const { renderRegions } = await openPhoto(
    createRoom(
      () => GRAY,
      () => 0.7,
    ),
  );
  const regions = [{ ...createPaintedRegion(PATCH, GRAY), albedoHex: GRAY }];
  const colors = {};
  for (const lightPreview of ['photographed', 'daylight', 'warm-lamp', 'evening']) {
    const image = await renderRegions(regions, { lightPreview });
    colors[lightPreview] = getLab(image, 150, 60);
    expect(computeDeltaE2000(colors[lightPreview], getLab(image, 100, 60))).toBeLessThan(1);
  }
  expect(colors.daylight.b).toBeLessThan(colors.photographed.b - 2);
  expect(colors['warm-lamp'].b).toBeGreaterThan(colors.photographed.b + 8);
  expect(colors.evening.l).toBeLessThan(colors.photographed.l - 12);
});
