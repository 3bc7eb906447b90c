import sharp, { type Sharp } from 'sharp';

import { convertHexToRgb } from '../src/core/color/hex';
import type { RgbaImage, Size } from '../src/core/geometry/types';

/** Top-left, top-right, bottom-left, bottom-right. Saturated, so that an ignored ICC profile shows. */
export const QUADRANT_COLORS = ['#F38845', '#2E9E5B', '#3A63B0', '#E8D04A'];
const GRAY_COLORS = ['#202020', '#606060', '#A0A0A0', '#E0E0E0'];
const PRINTABLE_COLORS = ['#D08860', '#7AA080', '#7888B0', '#E0D080'];
const DEFAULT_SIZE = { width: 96, height: 64 };

export interface ImageFixture {
  readonly fileName: string;
  readonly createBytes: () => Promise<Buffer>;
  readonly expectedSize: Size;
  readonly expectedColors: readonly string[];
  /** The largest accepted channel error, 0 to 255. */
  readonly tolerance: number;
}

/** `colors` are `#RRGGBB` or `#RRGGBBAA`. */
export function createQuadrantImage(size: Size = DEFAULT_SIZE, colors = QUADRANT_COLORS): Sharp {
  const pixels = Buffer.from(colors.map((hex) => hex.slice(1)).join(''), 'hex');
  const raw = { width: 2, height: 2, channels: (pixels.length / 4) as 3 | 4 };
  return sharp(pixels, { raw }).resize({ ...size, fit: 'fill', kernel: 'nearest' });
}

/** The largest channel difference between the quadrant centers of `image` and `expectedColors`. */
export function measureQuadrantError(
  { width, height, pixels }: RgbaImage,
  expectedColors: readonly string[],
): number {
  const errors = expectedColors.flatMap((hex, index) => {
    const x = Math.floor(width * (index % 2 === 0 ? 0.25 : 0.75));
    const y = Math.floor(height * (index < 2 ? 0.25 : 0.75));
    return convertHexToRgb(hex).map((value, channel) =>
      Math.abs(value - pixels[(y * width + x) * 4 + channel]),
    );
  });
  return Math.max(...errors);
}

function defineFixture(
  fileName: string,
  createFile: () => Sharp | Promise<Buffer>,
  overrides: Partial<ImageFixture> = {},
): ImageFixture {
  const createBytes = async () => {
    const file = await createFile();
    return 'toBuffer' in file ? file.toBuffer() : file;
  };
  return {
    fileName,
    createBytes,
    expectedSize: DEFAULT_SIZE,
    expectedColors: QUADRANT_COLORS,
    tolerance: 4,
    ...overrides,
  };
}

/** For EXIF orientations 1 to 8, the upright quadrant that each stored quadrant shows. */
const STORED_QUADRANT_INDICES = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];

const ORIENTATION_FIXTURES = STORED_QUADRANT_INDICES.map((indices, index) => {
  const orientation = index + 1;
  const storedSize =
    orientation < 5 ? DEFAULT_SIZE : { width: DEFAULT_SIZE.height, height: DEFAULT_SIZE.width };
  const storedColors = [...indices].map((quadrantIndex) => QUADRANT_COLORS[Number(quadrantIndex)]);
  return defineFixture(`orientation-${orientation}.jpg`, () =>
    createQuadrantImage(storedSize, storedColors).withMetadata({ orientation }).jpeg(),
  );
});

/** Swaps red and blue in both the pixels and the ICC profile, so only a color-managed decoder shows the right colors. */
async function createSwappedProfileJpeg(): Promise<Buffer> {
  const swappedColors = QUADRANT_COLORS.map((hex) => hex.replace(/#(..)(..)(..)/, '#$3$2$1'));
  const bytes = await createQuadrantImage(DEFAULT_SIZE, swappedColors)
    .withIccProfile('srgb')
    .jpeg()
    .toBuffer();
  const [redOffset, blueOffset] = [bytes.indexOf('rXYZ'), bytes.indexOf('bXYZ')];
  bytes.write('b', redOffset);
  bytes.write('r', blueOffset);
  return bytes;
}

const GPS_TAGS = {
  IFD0: { Make: 'FixtureCamera' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 20/1 30/1' },
};
const createGrayImage = () => createQuadrantImage(DEFAULT_SIZE, GRAY_COLORS);

export const VALID_FIXTURES: readonly ImageFixture[] = [
  ...ORIENTATION_FIXTURES,
  defineFixture('gps.jpg', () => createQuadrantImage().withExif(GPS_TAGS).jpeg({ progressive: true })),
  defineFixture('display-p3.jpg', () => createQuadrantImage().withIccProfile('p3').jpeg({ quality: 100 })),
  defineFixture('swapped-profile.jpg', createSwappedProfileJpeg),
  // Decoders differ in rendering intent and black point compensation. An ignored profile gives an error of 35.
  defineFixture(
    'cmyk.jpg',
    () => createQuadrantImage(DEFAULT_SIZE, PRINTABLE_COLORS).withIccProfile('cmyk').jpeg(),
    { expectedColors: PRINTABLE_COLORS, tolerance: 20 },
  ),
  defineFixture('grayscale.jpg', () => createGrayImage().toColourspace('b-w').jpeg(), {
    expectedColors: GRAY_COLORS,
  }),
  defineFixture('gain-map.jpg', async () =>
    Buffer.concat([await createQuadrantImage().jpeg().toBuffer(), await createGrayImage().jpeg().toBuffer()]),
  ),
  defineFixture(
    'alpha.png',
    () => createQuadrantImage(DEFAULT_SIZE, ['#F38845FF', '#00000000', '#00000080', '#FF000040']).png(),
    {
      expectedColors: ['#F38845', '#FFFFFF', '#7F7F7F', '#FFBFBF'],
    },
  ),
  defineFixture('16-bit.png', () => createQuadrantImage().toColourspace('rgb16').png()),
  defineFixture('interlaced-palette.png', () =>
    createQuadrantImage().png({ palette: true, progressive: true }),
  ),
  defineFixture('lossy.webp', () => createQuadrantImage().webp({ quality: 95 })),
  defineFixture('lossless.webp', () => createQuadrantImage().webp({ lossless: true })),
  defineFixture('10-bit.avif', () => createQuadrantImage().avif({ bitdepth: 10, quality: 90, effort: 0 })),
  defineFixture('still.gif', () => createQuadrantImage().gif()),
  defineFixture('png-with-wrong-extension.jpg', () => createQuadrantImage().png()),
  defineFixture(
    'one-pixel.png',
    () => sharp({ create: { width: 1, height: 1, channels: 3, background: '#F38845' } }).png(),
    {
      expectedSize: { width: 1, height: 1 },
      expectedColors: ['#F38845'],
    },
  ),
  defineFixture('panorama.jpg', () => createQuadrantImage({ width: 12000, height: 1000 }).jpeg(), {
    expectedSize: { width: 2048, height: 171 },
  }),
];

export const LARGE_PHOTO_FIXTURE = defineFixture(
  '108-megapixels.jpg',
  () => createQuadrantImage({ width: 12000, height: 9000 }).jpeg({ optimiseCoding: false }),
  { expectedSize: { width: 2048, height: 1536 } },
);

/** A complete PNG whose header claims `size`. */
export async function createPngWithHeaderSize({ width, height }: Size): Promise<Buffer> {
  const bytes = await createQuadrantImage().png().toBuffer();
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}
