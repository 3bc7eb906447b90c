import { createRgbaImage } from '../../../test/rgba-image-fixture';
import { createRoom, createTap, getCeilingY, isOnLeaf, renderScene } from '../../../test/selection-fixtures';
import { createImageFromRgba } from '../image-codec';
import { readCoverage } from '../raster-mask';
import { createPhotoSelector } from './photo-selector';

const SCALE = 4;
const scalePoint = (x, y) => ({ x: x * SCALE, y: y * SCALE });
const SMART_REQUEST = { tool: 'smart', seeds: [createTap(60 * SCALE, 80 * SCALE)], selectionThreshold: 50 };

const photo = createImageFromRgba(renderScene(createRoom(), SCALE));
const selector = createPhotoSelector(photo);
afterAll(() => selector.dispose());

/** Returns a function from scene coordinates to 8-bit coverage. */
function createCoverageReader({ mask }) {
  const { image, bounds } = mask;
  const coverage = readCoverage(mask);
  return (x, y) => {
    const column = Math.floor(((x * SCALE - bounds.x) / bounds.width) * image.width());
    const row = Math.floor(((y * SCALE - bounds.y) / bounds.height) * image.height());
    return column >= 0 && column < image.width() ? (coverage[row * image.width() + column] ?? 0) : 0;
  };
}

test('a tap during preparation is answered with edges that are accurate at full resolution', async () => {
  const getCoverage = createCoverageReader(await selector.select(SMART_REQUEST, []));
  const wrongPixels = [];
  for (let x = 175 + 0.5 / SCALE; x < 205; x += 1 / SCALE) {
    for (let y = 80 + 0.5 / SCALE; y < 140; y += 1 / SCALE) {
      if (Math.abs(getCoverage(x, y) - (isOnLeaf(x, y) ? 0 : 255)) > 64) wrongPixels.push([x, y]);
    }
  }
  expect(wrongPixels.length).toBeLessThan(10);
  for (let x = 0.1; x < 225; x += 7) {
    expect([getCoverage(x, getCeilingY(x) - 0.75), getCoverage(x, getCeilingY(x) + 0.75)]).toEqual([0, 255]);
  }
  expect(getCoverage(0.1, 100)).toBe(255);
});

test('a preview has a lower resolution and ends exactly at a barrier', async () => {
  const barrier = { start: scalePoint(80, 20), end: scalePoint(80, 210) };
  const result = await selector.select(SMART_REQUEST, [barrier], { isPreview: true });
  const getCoverage = createCoverageReader(result);
  expect(result.mask.image.height()).toBeLessThan(result.mask.bounds.height);
  expect([getCoverage(79.3, 130), getCoverage(80.7, 130), getCoverage(200, 60)]).toEqual([255, 0, 0]);
});

test('Quick select scales its fill up and feathers it', async () => {
  const result = await selector.select({ tool: 'quick', seed: scalePoint(115, 90), tolerance: 30 }, []);
  const getCoverage = createCoverageReader(result);
  const [outside, outerEdge, innerEdge, inside] = [93.3, 93.9, 94.1, 94.7].map((x) => getCoverage(x, 90));
  expect([outside, inside]).toEqual([0, 255]);
  expect(outerEdge).toBeGreaterThan(0);
  expect(innerEdge).toBeLessThan(255);
  expect(result.coverageRatio).toBeCloseTo((42 * 32) / (320 * 240), 2);
});

test('a stroke that stays inside edges skips the picture that it overlaps', async () => {
  const stroke = { kind: 'stroke', points: [scalePoint(80, 62), scalePoint(150, 62)], radius: 20 * SCALE };
  const getCoverage = createCoverageReader(await selector.selectInsideEdges(stroke, []));
  expect([getCoverage(115, 69), getCoverage(84, 78)]).toEqual([255, 255]);
  expect([getCoverage(115, 71), getCoverage(115, 78), getCoverage(62, 80)]).toEqual([0, 0, 0]);
});

test('an empty selection and a disposed selector give null', async () => {
  expect(await selector.select({ ...SMART_REQUEST, seeds: [createTap(9, 9, 'subtract')] }, [])).toBeNull();
  const disposedSelector = createPhotoSelector(photo);
  const pendingResult = disposedSelector.select(SMART_REQUEST, []);
  disposedSelector.dispose();
  expect(await pendingResult).toBeNull();
});

test.each([1, 2, 16])('one tap covers a flat photo of %i px up to its border', async (edge) => {
  const flatSelector = createPhotoSelector(
    createImageFromRgba(createRgbaImage(edge, edge, () => [200, 190, 180])),
  );
  const { mask } = await flatSelector.select({ ...SMART_REQUEST, seeds: [createTap(0, 0)] }, []);
  flatSelector.dispose();
  expect([...readCoverage(mask)]).toEqual(Array(edge * edge).fill(255));
});
