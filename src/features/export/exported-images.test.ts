import type { SkImage } from '@shopify/react-native-skia';
import sharp from 'sharp';

import { createPhotoLoader, loadTestFonts, readBuiltInTexture } from '../../../test/export-fixtures';
import { createFinishedRegion } from '../../../test/region-fixtures';
import { convertHexToRgb, convertRgbToHex } from '../../core/color/hex';
import { EMPTY_CONTENT } from '../../core/design/defaults';
import { createSheetPages } from '../../core/handover/sheet-pages';
import type { SystemFonts } from '../../platform/types';
import { renderDesign } from '../../rendering/draw-design';
import { renderComparison } from '../../rendering/export/comparison-sheet';
import { encodeExport } from '../../rendering/export/page';
import { renderSheetPage } from '../../rendering/export/painter-sheet';
import { renderSideBySide } from '../../rendering/export/side-by-side';
import { findLabelPositions } from '../../rendering/label-positions';
import type { SceneLoader } from '../../rendering/scene-loader';
import { loadSheetAssets } from './painter-sheet/sheet-assets';

// A wide photo covers little of a page, which keeps the CPU shader's work small.
const PHOTO_SIZE = { width: 480, height: 120 };
const WALL_HEX = '#D8C8A8';
const RED_CONTENT = {
  ...EMPTY_CONTENT,
  regions: [createFinishedRegion('wall', { hex: '#C03020' }, { x: 0, y: 0, width: 60, height: 60 })],
};
let fonts: SystemFonts;
let loader: SceneLoader;

beforeAll(async () => {
  fonts = await loadTestFonts();
  const photo = sharp({ create: { ...PHOTO_SIZE, channels: 3, background: WALL_HEX } }).withExif({
    IFD3: { GPSLatitudeRef: 'N' },
  });
  loader = await createPhotoLoader(await photo.jpeg().toBuffer());
});

afterAll(() => loader.dispose());

const isRed = ([red, green]: number[]) => red - green > 110;
const isDark = (color: number[]) => Math.max(...color) < 50;

function createColorMatcher(hex: string) {
  const expected = convertHexToRgb(hex);
  return (color: number[]) => expected.every((value, channel) => Math.abs(value - color[channel]) <= 3);
}

async function decodeExport(image: SkImage) {
  const { data, info } = await sharp(encodeExport(image)).raw().toBuffer({ resolveWithObject: true });
  const getColor = (x: number, y: number) =>
    [0, 1, 2].map((channel) => data[(y * info.width + x) * 3 + channel]);
  const samples: { x: number; y: number; color: number[] }[] = [];
  for (let y = 0; y < info.height; y += 8) {
    for (let x = 0; x < info.width; x += 8) samples.push({ x, y, color: getColor(x, y) });
  }
  return {
    ...info,
    getColor,
    findSamples: (isMatch: (color: number[]) => boolean) => samples.filter(({ color }) => isMatch(color)),
  };
}

test('a photo is exported at its own size and quality 90, without EXIF', async () => {
  const jpeg = Buffer.from(encodeExport(renderDesign(await loader.loadScene(RED_CONTENT))));
  const metadata = await sharp(jpeg).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', ...PHOTO_SIZE });
  expect(metadata.exif).toBeUndefined();
  // The start of the standard luminance quantization table, scaled for quality 90.
  const tableOffset = jpeg.indexOf(Buffer.from([0xff, 0xdb])) + 5;
  expect([...jpeg.subarray(tableOffset, tableOffset + 15)]).toEqual([
    3, 2, 2, 3, 2, 2, 3, 3, 3, 3, 4, 3, 3, 4, 5,
  ]);
});

test('side by side shows the original on the left and the design on the right', async () => {
  const { width, height, getColor } = await decodeExport(
    renderSideBySide(await loader.loadScene(RED_CONTENT)),
  );
  expect([width, height]).toEqual([968, 120]);
  expect([getColor(30, 30), getColor(900, 30)].every(createColorMatcher(WALL_HEX))).toBe(true);
  expect(isRed(getColor(518, 30))).toBe(true);
});

test('a comparison shows each candidate, with text under each', async () => {
  const candidates = [
    { id: 'original', name: 'Original', content: EMPTY_CONTENT, details: [] },
    { id: 'red', name: 'Red '.repeat(10), content: RED_CONTENT, details: ['W'.repeat(400)] },
  ];
  const { width, height, findSamples } = await decodeExport(
    await renderComparison(loader, fonts, { title: 'Room', candidates }),
  );
  expect(Math.max(width, height)).toBe(2048);
  const secondTop = findSamples(isRed)[0].y;
  const photoRows = findSamples(createColorMatcher(WALL_HEX)).map(({ y }) => y);
  const firstBottom = photoRows.findLast((y) => y < secondTop - 16)!;
  const textRows = findSamples(isDark).map(({ y }) => y);
  expect(textRows.some((y) => y > firstBottom && y < secondTop)).toBe(true);
  expect(textRows.some((y) => y > photoRows.at(-1)!)).toBe(true);
});

test('twelve paints with the longest names fit one sheet, each with its exact swatch', async () => {
  const colors = Array.from({ length: 12 }, (_, index) => ({
    hex: convertRgbToHex([index * 20, 120, 200]),
    name: 'Heritage 青 '.repeat(7),
    code: 'W'.repeat(80),
  }));
  const regions = colors.map((color, index) =>
    createFinishedRegion(`Wall ${index}`, color, { x: index * 40, y: 50, width: 12, height: 12 }),
  );
  const content = {
    ...EMPTY_CONTENT,
    regions,
    painterBrief: { ...EMPTY_CONTENT.painterBrief, note: 'word '.repeat(120) },
  };
  const [page] = createSheetPages('Room', content, {
    format: { unitSystem: 'us', decimalSeparator: '.' },
    getTextureName: String,
  });
  const assets = await loadSheetAssets({ loader, fonts, readTexture: readBuiltInTexture }, content);
  const { width, height, findSamples } = await decodeExport(renderSheetPage(assets, page));

  expect(height).toBe(2048);
  const photoRows = findSamples(createColorMatcher(WALL_HEX)).map(({ y }) => y);
  for (const { hex } of colors) {
    expect(
      findSamples(createColorMatcher(hex)).filter(({ y }) => y > photoRows.at(-1)!).length,
    ).toBeGreaterThan(30);
  }
  const markerSamples = findSamples(isDark).filter(({ y }) => y > photoRows[0] && y < photoRows.at(-1)!);
  expect(markerSamples.length).toBeGreaterThan(12 * 3);
  const markedSamples = findSamples((color) => Math.min(...color) < 240);
  expect(markedSamples.filter(({ x, y }) => Math.min(x, y, width - x, height - y) < 16)).toEqual([]);
});

test('a marker stands on the part of its region that later regions leave visible', async () => {
  const regions = [
    createFinishedRegion('covered', 'oak', { x: 201, y: 30, width: 30, height: 30 }),
    createFinishedRegion('wall', 'oak', { x: 0, y: 0, ...PHOTO_SIZE }),
    createFinishedRegion('panel', 'oak', { x: 0, y: 0, width: 360, height: 120 }),
  ];
  const positions = await findLabelPositions(loader, regions, { width: 30, height: 30 });
  expect(Math.hypot(positions.get('panel')!.x - 180, positions.get('panel')!.y - 60)).toBeLessThan(25);
  expect(positions.get('wall')!.x).toBeGreaterThan(380);
  expect(positions.has('covered')).toBe(false);
});

test('the labels of narrow neighboring regions do not overlap', async () => {
  const regions = [0, 40].map((x) =>
    createFinishedRegion(`strip-${x}`, 'oak', { x, y: 0, width: 40, height: PHOTO_SIZE.height }),
  );
  const [first, second] = (await findLabelPositions(loader, regions, { width: 100, height: 40 })).values();
  expect(Math.abs(first.y - second.y)).toBeGreaterThanOrEqual(40);
});
