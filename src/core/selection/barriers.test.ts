import * as fc from 'fast-check';
import { createRgbaImage } from '../../../test/rgba-image-fixture';
import { createImagePoint } from '../geometry/types';
import { rasterizeBarriers } from './barriers';
import { createQuickSelector } from './quick/quick-selector';

test('a barrier between two image edges confines a 4-connected fill to one side', () => {
  const image = createRgbaImage(40, 30, () => [255, 255, 255]);
  const fractionArbitrary = fc.integer({ min: 200, max: 900 }).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(fractionArbitrary, fractionArbitrary, fc.boolean(), (fractionX, fractionY, isReversed) => {
      const endpoints = [createImagePoint(40 * fractionX, 0), createImagePoint(0, 30 * fractionY)];
      const [start, end] = isReversed ? endpoints.reverse() : endpoints;
      const { bounds, filledCount } = createQuickSelector(image).select(createImagePoint(0, 0), 100, [
        { start, end },
      ]);
      expect(filledCount).toBeGreaterThan(300 * fractionX * fractionY);
      expect(filledCount).toBeLessThanOrEqual(600 * fractionX * fractionY);
      expect(bounds.width).toBeLessThanOrEqual(40 * fractionX);
    }),
  );
});

test('scales a barrier to the grid and clips it without wrapping into other rows', () => {
  const barrier = { start: createImagePoint(-50, 15), end: createImagePoint(90, 15) };
  const cellIndices = rasterizeBarriers([barrier], { width: 4, height: 3 }, { width: 40, height: 30 });
  expect(new Set(cellIndices)).toEqual(new Set([4, 5, 6, 7]));
});
