import { computeCompositeEdge } from './composite-size';

test('the composite covers the screen’s pixels, takes few sizes and never exceeds the photo', () => {
  const computeEdge = (zoom, pixelRatio) =>
    computeCompositeEdge({ width: 2048, height: 1536 }, { width: 390, height: 500 }, zoom, pixelRatio);
  expect([1, 1.1, 8].map((zoom) => computeEdge(zoom, 3))).toEqual([1280, 2048, 2048]);
  expect([1, 1.1, 2, 2.1].map((zoom) => computeEdge(zoom, 1))).toEqual([512, 1024, 1024, 2048]);
});
