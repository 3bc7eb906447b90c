import * as fc from 'fast-check';

import { createPngWithHeaderSize, createQuadrantImage } from '../../../test/image-format-fixtures';
import { ImageImportError } from './image-import-error';
import { inspectImage, validateByteCount } from './inspect-image';

const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'avif'] as const;

function getFailure(validate: () => unknown) {
  try {
    validate();
    return null;
  } catch (error) {
    if (error instanceof ImageImportError) return error.failure;
    throw error;
  }
}

describe.each(FORMATS)('%s', (format) => {
  const createFile = () => createQuadrantImage().toFormat(format, { effort: 1 }).toBuffer();

  test('is identified by its content', async () => {
    expect(inspectImage(await createFile())).toEqual({ format, width: 96, height: 64 });
  });

  test('is refused when truncated at any length', async () => {
    const bytes = await createFile();
    const acceptedLengths = [...bytes.keys()].filter(
      (length) => !getFailure(() => inspectImage(bytes.subarray(0, length))),
    );
    expect(acceptedLengths).toEqual([]);
  });

  test('throws only ImageImportError for a corrupted byte', async () => {
    const bytes = await createFile();
    fc.assert(
      fc.property(fc.nat(bytes.length - 1), fc.nat(255), (offset, value) => {
        const corrupted = Uint8Array.from(bytes).fill(value, offset, offset + 1);
        expect(() => getFailure(() => inspectImage(corrupted))).not.toThrow();
      }),
    );
  });
});

test('identifies a HEIC container and detects its truncation', async () => {
  const avif = await createQuadrantImage().avif({ effort: 0 }).toBuffer();
  const heic = Buffer.from(avif.toString('latin1').replaceAll('avif', 'heic'), 'latin1');
  expect(inspectImage(heic).format).toBe('heic');
  expect(inspectImage(Buffer.concat([heic, Buffer.from('camera trailer, not a box')])).format).toBe('heic');
  expect(getFailure(() => inspectImage(heic.subarray(0, -1)))).toBe('truncated');
});

test('accepts a progressive JPEG with a video after it', async () => {
  const jpeg = await createQuadrantImage().jpeg({ progressive: true }).toBuffer();
  expect(inspectImage(Buffer.concat([jpeg, Buffer.from('....ftypmp42')])).format).toBe('jpeg');
});

test("does not mistake a thumbnail's end marker for the JPEG's", async () => {
  const jpeg = await createQuadrantImage().jpeg().toBuffer();
  const thumbnailSegment = Buffer.from('ffe10006ffd8ffd9', 'hex');
  const truncated = Buffer.concat([jpeg.subarray(0, 2), thumbnailSegment, jpeg.subarray(2, -10)]);
  expect(getFailure(() => inspectImage(truncated))).toBe('truncated');
});

test.each([
  [20000, 12500, null],
  [20000, 12501, 'too-many-pixels'],
  [0, 100, 'unknown-format'],
])('gives a %ix%i header the failure %s', async (width, height, expectedFailure) => {
  const bytes = await createPngWithHeaderSize({ width, height });
  expect(getFailure(() => inspectImage(bytes))).toBe(expectedFailure);
});

test.each([
  [0, 'empty'],
  [100_000_000, null],
  [100_000_001, 'too-many-bytes'],
])('gives %i bytes the failure %s', (byteCount, expectedFailure) => {
  expect(getFailure(() => validateByteCount(byteCount))).toBe(expectedFailure);
});
