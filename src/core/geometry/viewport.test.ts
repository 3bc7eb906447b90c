import * as fc from 'fast-check';

import { createViewportPoint } from './types';
import { computeViewTransform, convertToImagePoint, FITTED_CAMERA, moveCamera } from './viewport';

const IMAGE = { width: 1200, height: 1600 };
const VIEWPORT = { width: 300, height: 400 };
const viewportPoint = fc
  .tuple(fc.nat(VIEWPORT.width), fc.nat(VIEWPORT.height))
  .map(([x, y]) => createViewportPoint(x, y));

test('the fitted camera centers the whole image', () => {
  expect(computeViewTransform(FITTED_CAMERA, IMAGE, { width: 500, height: 400 })).toEqual({
    scale: 0.25,
    x: 100,
    y: 0,
  });
});

test('zooming in keeps the image position under the fingers', () => {
  fc.assert(
    fc.property(viewportPoint, fc.double({ min: 1, max: 20, noNaN: true }), (point, zoomFactor) => {
      const camera = moveCamera(FITTED_CAMERA, IMAGE, VIEWPORT, { from: point, to: point, zoomFactor });
      expect(convertToImagePoint(point, computeViewTransform(camera, IMAGE, VIEWPORT))).toEqual({
        x: expect.closeTo(4 * point.x),
        y: expect.closeTo(4 * point.y),
      });
    }),
  );
});

test('no sequence of pans and zooms uncovers the viewport', () => {
  const movement = fc.record({
    from: viewportPoint,
    to: viewportPoint,
    zoomFactor: fc.double({ min: 0.2, max: 5, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.array(movement), (movements) => {
      const camera = movements.reduce(
        (current, next) => moveCamera(current, IMAGE, VIEWPORT, next),
        FITTED_CAMERA,
      );
      const { x, y, scale } = computeViewTransform(camera, IMAGE, VIEWPORT);
      const margins = [
        x,
        y,
        VIEWPORT.width - x - IMAGE.width * scale,
        VIEWPORT.height - y - IMAGE.height * scale,
      ];
      expect(Math.max(...margins)).toBeLessThan(1e-6);
    }),
  );
});
