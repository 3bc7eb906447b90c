import { Skia } from '@shopify/react-native-skia';
import sharp from 'sharp';

import {
  createPngWithHeaderSize,
  createQuadrantImage,
  measureQuadrantError,
  QUADRANT_COLORS,
  VALID_FIXTURES,
} from '../../../test/image-format-fixtures';
import { createMemoryPlatform } from '../../../test/memory-platform';
import { createInitialCrop, rotateCrop } from '../../core/capture/crop';
import { importPhoto, openPhoto } from './import-photo';

const SOURCE_URI = 'file:///ImagePicker/source';
const platform = createMemoryPlatform();
const mockManipulate = jest.fn();
let unreleasedCount = 0;

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate: (...parameters) => mockManipulate(...parameters) },
}));

function createNativeObject(properties) {
  unreleasedCount++;
  return { ...properties, release: () => unreleasedCount-- };
}

/** Like iOS, the stand-in writes Display P3. Like Android, it rejects a crop outside the bitmap. */
function createManipulatorContext(source, options) {
  const pipeline = sharp(source.bytes ?? platform.externalFiles.get(source)).autoOrient();
  if (options)
    pipeline.resize(options.maxWidth, options.maxHeight, { fit: 'inside', withoutEnlargement: true });
  return createNativeObject({
    crop({ originX, originY, width, height }) {
      pipeline.extract({ left: originX, top: originY, width, height });
      return this;
    },
    async renderAsync() {
      const { data: bytes, info } = await pipeline
        .png({ compressionLevel: 0 })
        .toBuffer({ resolveWithObject: true });
      const { width, height } = info;
      async function saveAsync({ format }) {
        const uri = `file:///ImageManipulator/${mockManipulate.mock.calls.length}`;
        const encoder = sharp(bytes)
          .withIccProfile('p3')
          .toFormat(format, format === 'jpeg' ? { quality: 100 } : {});
        platform.externalFiles.set(uri, await encoder.toBuffer());
        return { uri, width, height };
      }
      return createNativeObject({ bytes, width, height, saveAsync });
    },
  });
}

/** A phone's surface has no color space unless it is Display P3, and its readPixels converts nothing. */
function createPhoneSurface(width, height, options) {
  const { CanvasKit } = globalThis;
  const colorSpace = options?.colorSpace === 'display-p3' ? CanvasKit.ColorSpace.DISPLAY_P3 : null;
  const format = {
    colorType: CanvasKit.ColorType.RGBA_8888,
    alphaType: CanvasKit.AlphaType.Premul,
    colorSpace,
  };
  const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
  const rasterSurface = CanvasKit.MakeRasterDirectSurface({ width, height, ...format }, memory, width * 4);
  const canvas = new (Skia.Surface.Make(1, 1).constructor)(CanvasKit, rasterSurface).getCanvas();
  canvas.readPixels = (x, y, imageInfo) =>
    rasterSurface.getCanvas().readPixels(x, y, { ...imageInfo, ...format });
  return { getCanvas: () => canvas };
}

beforeAll(() => {
  mockManipulate.mockImplementation(createManipulatorContext);
  jest.spyOn(Skia.Surface, 'MakeOffscreen').mockImplementation(createPhoneSurface);
});

beforeEach(() => mockManipulate.mockClear());

afterEach(() => {
  expect([...platform.externalFiles.keys()]).toEqual([]);
  expect(unreleasedCount).toBe(0);
});

test.each(VALID_FIXTURES)('imports $fileName upright, opaque and in sRGB', async (fixture) => {
  platform.externalFiles.set(SOURCE_URI, await fixture.createBytes());
  const image = await importPhoto(platform, SOURCE_URI, 2048);
  expect({ width: image.width, height: image.height }).toEqual(fixture.expectedSize);
  expect(measureQuadrantError(image, fixture.expectedColors)).toBeLessThanOrEqual(fixture.tolerance);
  expect(image.pixels.every((value, offset) => offset % 4 !== 3 || value === 255)).toBe(true);
});

test('cuts a crop from the original and rotates it clockwise', async () => {
  platform.externalFiles.set(
    SOURCE_URI,
    await createQuadrantImage({ width: 2000, height: 1000 }).jpeg().toBuffer(),
  );
  const photo = await openPhoto(platform, SOURCE_URI, 600);
  const frame = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
  const image = await photo.renderCrop(rotateCrop({ shape: 'free', quarterTurnCount: 0, frame }));
  await photo.close();

  expect([image.width, image.height]).toEqual([300, 600]);
  expect(
    measureQuadrantError(
      image,
      [2, 0, 3, 1].map((index) => QUADRANT_COLORS[index]),
    ),
  ).toBeLessThanOrEqual(4);
  const decodeOptions = mockManipulate.mock.calls
    .filter(([source]) => source === SOURCE_URI)
    .map(([, options]) => options);
  expect(decodeOptions).toEqual([600, 1200].map((edge) => ({ maxWidth: edge, maxHeight: edge })));
});

test('makes a square crop exactly square without enlarging it', async () => {
  platform.externalFiles.set(
    SOURCE_URI,
    await createQuadrantImage({ width: 333, height: 101 }).png().toBuffer(),
  );
  const photo = await openPhoto(platform, SOURCE_URI, 256);
  const image = await photo.renderCrop(createInitialCrop(photo.size, 'square'));
  await photo.close();
  expect([image.width, image.height]).toEqual([101, 101]);
});

test.each([
  ['empty', 0, async () => new Uint8Array()],
  ['unknown-format', 0, async () => Buffer.from('<html>Not found</html>')],
  ['truncated', 0, async () => (await createQuadrantImage().jpeg().toBuffer()).subarray(0, -40)],
  ['too-many-pixels', 0, () => createPngWithHeaderSize({ width: 30000, height: 30000 })],
  ['undecodable', 1, () => createPngWithHeaderSize({ width: 500, height: 500 })],
])('refuses a file as %s after %i decodes', async (failure, decodeCount, createBytes) => {
  platform.externalFiles.set(SOURCE_URI, await createBytes());
  await expect(importPhoto(platform, SOURCE_URI, 2048)).rejects.toMatchObject({ failure });
  expect(mockManipulate).toHaveBeenCalledTimes(decodeCount);
});

test('refuses a file above 100 MB without reading it', async () => {
  const reader = { size: 100_000_001, read: jest.fn(), close: jest.fn() };
  const readUri = jest.fn();
  const importing = importPhoto({ ...platform, readUri, openUri: async () => reader }, SOURCE_URI, 2048);
  await expect(importing).rejects.toMatchObject({ failure: 'too-many-bytes' });
  expect([readUri, reader.read, reader.close].map(({ mock }) => mock.calls.length)).toEqual([0, 0, 1]);
});
