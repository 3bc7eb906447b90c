import * as fc from 'fast-check';

import {
  computeCropBounds,
  computeDecodeEdge,
  createInitialCrop,
  rotateCrop,
  rotateSize,
  type PhotoCrop,
} from './crop';
import { dragCrop } from './crop-drag';

const SIZE = { width: 400, height: 200 };
const INSET_CROP: PhotoCrop = {
  shape: 'free',
  quarterTurnCount: 0,
  frame: { x: 0.25, y: 0.1, width: 0.5, height: 0.5 },
};

describe('dragCrop', () => {
  test.each([
    ['a corner resizes', [100, 20], [120, 40], [120, 40, 180, 80]],
    ['an edge resizes one axis', [300, 70], [350, 150], [100, 20, 250, 100]],
    ['the interior moves', [200, 70], [230, 90], [130, 40, 200, 100]],
    ['a move stops at the border', [200, 70], [900, -900], [200, 0, 200, 100]],
    ['a corner cannot cross the opposite one', [300, 120], [0, 0], [100, 20, 56, 56]],
    ['a distant touch does nothing', [10, 190], [50, 100], [100, 20, 200, 100]],
  ])('%s', (_, [fromX, fromY], [toX, toY], [x, y, width, height]) => {
    const crop = dragCrop(INSET_CROP, SIZE, { x: fromX, y: fromY }, { x: toX, y: toY });
    expect(computeCropBounds(crop, SIZE, 2048)).toEqual({ x, y, width, height });
  });

  test('keeps the frame inside the photo, and a square frame square, through drags and rotations', () => {
    const edge = fc.integer({ min: 1, max: 600 });
    const point = fc.record({ x: fc.integer({ min: -50, max: 650 }), y: fc.integer({ min: -50, max: 650 }) });
    const steps = fc.array(fc.tuple(point, point, fc.boolean()), { minLength: 10, maxLength: 30 });
    fc.assert(
      fc.property(
        fc.record({ width: edge, height: edge }),
        fc.constantFrom('free', 'square'),
        steps,
        (size, shape, drags) => {
          let crop = createInitialCrop(size, shape);
          for (const [from, to, shouldRotate] of drags) {
            if (shouldRotate) crop = rotateCrop(crop);
            const displaySize = rotateSize(size, crop.quarterTurnCount);
            crop = dragCrop(crop, displaySize, from, to);
            const { x, y, width, height } = crop.frame;
            expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-1e-9);
            if (shape === 'square')
              expect(width * displaySize.width).toBeCloseTo(height * displaySize.height);
          }
          const bounds = computeCropBounds(crop, size, 2048);
          expect(Math.min(bounds.width, bounds.height)).toBeGreaterThanOrEqual(1);
          expect(
            Math.min(
              bounds.x,
              bounds.y,
              size.width - bounds.x - bounds.width,
              size.height - bounds.y - bounds.height,
            ),
          ).toBeGreaterThanOrEqual(0);
        },
      ),
    );
  });
});

test('covers the same source pixels after each quarter turn', () => {
  let crop = INSET_CROP;
  for (const expectedCount of [1, 2, 3, 0]) {
    crop = rotateCrop(crop);
    expect(crop.quarterTurnCount).toBe(expectedCount);
    expect(computeCropBounds(crop, SIZE, 2048)).toEqual({ x: 100, y: 20, width: 200, height: 100 });
  }
});

test('decodes enough pixels for the crop, up to 32 megapixels', () => {
  expect(computeDecodeEdge(INSET_CROP, SIZE, 2048)).toBe(4096);
  expect(
    computeDecodeEdge({ ...INSET_CROP, frame: { x: 0, y: 0, width: 0.05, height: 0.05 } }, SIZE, 2048),
  ).toBe(8000);
});
