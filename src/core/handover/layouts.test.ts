import * as fc from 'fast-check';

import { MAX_IMAGE_EDGE } from '../design/defaults';
import { intersectRectangles } from '../geometry/rectangle';
import type { Rectangle, Size } from '../geometry/types';
import { layOutPictureGrid } from './picture-grid';
import { layOutSheet } from './sheet-layout';
import { layOutSideBySide } from './side-by-side-layout';

const edgeArbitrary = fc.integer({ min: 1, max: MAX_IMAGE_EDGE });
const photoArbitrary = fc.record({ width: edgeArbitrary, height: edgeArbitrary });

function expectDisjointWithin(frames: readonly Rectangle[], bounds: Size) {
  for (const [index, frame] of frames.entries()) {
    expect(
      Math.min(
        frame.x,
        frame.y,
        bounds.width - frame.x - frame.width,
        bounds.height - frame.y - frame.height,
      ),
    ).toBeGreaterThanOrEqual(0);
    expect(Math.min(frame.width, frame.height)).toBeGreaterThan(0);
    const overlaps = frames.slice(index + 1).flatMap((other) => intersectRectangles(frame, other) ?? []);
    expect(overlaps.filter(({ height }) => height > 1e-6)).toEqual([]);
  }
}

test('a side-by-side image fits 2048 pixels and never upscales', () => {
  expect(layOutSideBySide({ width: 2048, height: 1536 })).toMatchObject({ width: 2048, height: 765 });
  fc.assert(
    fc.property(photoArbitrary, (photo) => {
      const layout = layOutSideBySide(photo);
      expect(Math.max(layout.width, layout.height)).toBeLessThanOrEqual(MAX_IMAGE_EDGE);
      expect(layout.after.width).toBeLessThanOrEqual(photo.width);
      expectDisjointWithin([layout.before, layout.after], layout);
    }),
  );
});

test('a grid fits its pictures and captions, and stacks landscape pictures on a phone', () => {
  const bounds = { width: 390, height: 640 };
  const spacing = { gap: 4, captionHeight: 32 };
  expect(layOutPictureGrid(2, { width: 4, height: 3 }, bounds, spacing).frames).toMatchObject([
    { x: 0 },
    { x: 0 },
  ]);
  fc.assert(
    fc.property(photoArbitrary, fc.integer({ min: 1, max: 4 }), (photo, pictureCount) => {
      const { frames } = layOutPictureGrid(pictureCount, photo, bounds, spacing);
      expect(frames).toHaveLength(pictureCount);
      expectDisjointWithin(
        frames.map((frame) => ({ ...frame, height: frame.height + spacing.captionHeight })),
        bounds,
      );
    }),
  );
});

test('a sheet fits up to twelve entries of any length without overlap or distortion', () => {
  const textAreaArbitrary = fc.integer({ min: 0, max: 600_000 });
  const entryAreasArbitrary = fc.array(textAreaArbitrary, { minLength: 1, maxLength: 12, size: 'max' });
  fc.assert(
    fc.property(photoArbitrary, entryAreasArbitrary, textAreaArbitrary, (photo, entryAreas, noteArea) => {
      const { pixelSize, scale, header, picture, entries, footer } = layOutSheet(photo, {
        measureHeader: () => 110,
        measureEntries: (width) => entryAreas.map((area) => 160 + area / width),
        measureFooter: (width) => 50 + noteArea / width,
      });
      expect(Math.max(pixelSize.width, pixelSize.height)).toBe(MAX_IMAGE_EDGE);
      expect(picture.width / picture.height).toBeCloseTo(photo.width / photo.height);
      expect(entries).toHaveLength(entryAreas.length);
      expectDisjointWithin([header, picture, ...entries, footer], {
        width: pixelSize.width / scale,
        height: pixelSize.height / scale,
      });
    }),
  );
});

test('with up to three paints and a note, body text stays above 10 points on a 390-point screen', () => {
  const bodyFontSize = 28;
  fc.assert(
    fc.property(photoArbitrary, fc.integer({ min: 1, max: 3 }), (photo, entryCount) => {
      const { pixelSize, scale } = layOutSheet(photo, {
        measureHeader: () => 115,
        measureEntries: () => new Array(entryCount).fill(205),
        measureFooter: () => 190,
      });
      expect((bodyFontSize * scale * 390) / pixelSize.width).toBeGreaterThan(10);
    }),
  );
});
