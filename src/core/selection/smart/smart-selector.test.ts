import * as fc from 'fast-check';

import { createRgbaImage } from '../../../../test/rgba-image-fixture';
import {
  createHouse,
  createRoom,
  createTap,
  getBrickColor,
  getCeilingY,
  getSidingColor,
  renderScene,
} from '../../../../test/selection-fixtures';
import { prepareSmartSelector } from './smart-selector';
import { DEFAULT_SELECTION_THRESHOLD } from './threshold';
import { runToCompletion } from './time-slicing';

const ROOM_PROBES = {
  wall: [200, 60],
  shadow: [40, 150],
  betweenLegs: [145, 178],
  sideWall: [280, 120],
  ceiling: [100, 12],
  picture: [115, 90],
  leaf: [190, 110],
  baseboard: [60, 195],
  floor: [60, 220],
};
const HOUSE_PROBES = {
  topLeft: [50, 85],
  bottomRight: [270, 194],
  window: [160, 135],
  frame: [142, 135],
  roof: [160, 60],
  sky: [15, 100],
  lawn: [160, 220],
};

const prepareSelector = (image, barriers = []) =>
  runToCompletion(prepareSmartSelector(image, image, barriers));

function isInsideOutlines(outlines, x, y) {
  const crossings = outlines.flatMap((outline) =>
    outline.filter((start, index) => {
      const end = outline[(index + 1) % outline.length];
      return (
        start.y > y !== end.y > y && x < start.x + ((end.x - start.x) * (y - start.y)) / (end.y - start.y)
      );
    }),
  );
  return crossings.length % 2 === 1;
}

function getSelectedProbes(selector, seeds, probes, threshold = DEFAULT_SELECTION_THRESHOLD) {
  const { outlines } = selector.select(seeds, threshold);
  return Object.keys(probes).filter((name) => isInsideOutlines(outlines, ...probes[name]));
}

describe('in a room', () => {
  const selector = prepareSelector(renderScene(createRoom()));
  const backWall = ['wall', 'shadow', 'betweenLegs'];

  test('one tap selects a wall with its shadow and enclosed patches, up to the corner', () => {
    expect(getSelectedProbes(selector, [createTap(60, 80)], ROOM_PROBES)).toEqual(backWall);
  });

  test.each([
    ['two neutral paints', [214, 200, 170], [190, 205, 195]],
    ['two saturated paints', [170, 50, 45], [190, 110, 40]],
    ['two dark paints', [35, 50, 95], [35, 70, 55]],
    ['a faint corner', [225, 225, 222], [214, 214, 211]],
  ])('one tap stops at the edge of %s', (_, wallColor, sideWallColor) => {
    const accentSelector = prepareSelector(renderScene(createRoom({ wallColor, sideWallColor })));
    expect(getSelectedProbes(accentSelector, [createTap(280, 120)], ROOM_PROBES)).toEqual(['sideWall']);
  });

  test('seeds apply in order, and removing the last one restores the previous result', () => {
    const seeds = [createTap(60, 80), createTap(280, 100), createTap(280, 100, 'subtract')];
    const firstResult = selector.select(seeds.slice(0, 1), DEFAULT_SELECTION_THRESHOLD);
    expect(getSelectedProbes(selector, seeds.slice(0, 2), ROOM_PROBES)).toEqual([...backWall, 'sideWall']);
    expect(getSelectedProbes(selector, seeds, ROOM_PROBES)).toEqual(backWall);
    expect(selector.select(seeds.slice(0, 1), DEFAULT_SELECTION_THRESHOLD)).toEqual(firstResult);
  });

  test('a second tap on the same wall still stops at the corner', () => {
    expect(getSelectedProbes(selector, [createTap(60, 80), createTap(210, 170)], ROOM_PROBES)).toEqual(
      backWall,
    );
  });

  test('a scribble selects every wall that it crosses', () => {
    const scribble = {
      operation: 'add',
      points: [
        { x: 210, y: 70 },
        { x: 260, y: 70 },
      ],
    };
    expect(getSelectedProbes(selector, [scribble], ROOM_PROBES)).toEqual([...backWall, 'sideWall']);
  });

  test('a higher threshold selects more', () => {
    const [low, middle, high] = [0, 50, 100].map(
      (threshold) => selector.select([createTap(60, 80)], threshold).coverageRatio,
    );
    expect(low).toBeLessThan(middle);
    expect(middle).toBeLessThan(high);
  });

  test('the ceiling line is one straight edge', () => {
    const { outlines } = selector.select([createTap(60, 80)], DEFAULT_SELECTION_THRESHOLD);
    const vertices = outlines.flat().filter(({ x, y }) => Math.abs(y - getCeilingY(x)) < 5);
    expect(vertices.filter(({ x }) => x > 10 && x < 220)).toEqual([]);
    expect([-0.5, 0.5].map((offset) => isInsideOutlines(outlines, 100, getCeilingY(100) + offset))).toEqual([
      false,
      true,
    ]);
  });
});

test.each([
  ['siding laps', getSidingColor],
  ['mortar joints', getBrickColor],
])('one tap crosses %s and stops at windows, roof and sky', (_, getWallColor) => {
  const selector = prepareSelector(renderScene(createHouse(getWallColor)));
  expect(getSelectedProbes(selector, [createTap(95, 131)], HOUSE_PROBES)).toEqual(['topLeft', 'bottomRight']);
});

describe('without a visible edge', () => {
  const image = renderScene(() => [230, 230, 228]);
  const probes = { top: [160, 5], above: [160, 68], below: [160, 72], bottom: [160, 235] };

  test.each([
    ['spans the photo', -160, 480],
    ['ends short of the borders', 8, 312],
  ])('a barrier that %s stops the selection', (_, left, right) => {
    const barrier = { start: { x: left, y: 60 + left / 16 }, end: { x: right, y: 60 + right / 16 } };
    const selector = prepareSelector(image, [barrier]);
    expect(getSelectedProbes(selector, [createTap(160, 150)], probes, 100)).toEqual(['below', 'bottom']);
  });

  test('a subtract tap splits the surface', () => {
    const seeds = [createTap(160, 200), createTap(160, 30, 'subtract')];
    expect(
      getSelectedProbes(prepareSelector(image), seeds, { top: probes.top, bottom: probes.bottom }),
    ).toEqual(['bottom']);
  });
});

test('any tap on a photo of any size gives a finite, nonempty outline', () => {
  const edge = fc.integer({ min: 1, max: 40 });
  const coordinate = fc.integer({ min: -10, max: 50 });
  fc.assert(
    fc.property(edge, edge, coordinate, coordinate, fc.nat(99), (width, height, x, y, frequency) => {
      const image = createRgbaImage(width, height, (column, row) => [
        (column * frequency) % 256,
        (row * frequency) % 256,
        0,
      ]);
      const { outlines, coverageRatio } = prepareSelector(image).select(
        [createTap(x, y)],
        DEFAULT_SELECTION_THRESHOLD,
      );
      expect(coverageRatio).toBeGreaterThan(0);
      expect(outlines.length).toBeGreaterThan(0);
      expect(outlines.flat().every((vertex) => Number.isFinite(vertex.x + vertex.y))).toBe(true);
    }),
    { numRuns: 40 },
  );
});
