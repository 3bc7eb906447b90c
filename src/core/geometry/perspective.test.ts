import * as fc from 'fast-check';

import { createRegion } from '../design/defaults';
import { createWallProjection } from '../paint/texture-mapping';
import { applyHomography, createHomography } from './homography';
import { invertMatrix } from './matrix3';
import { getRegionPerspective, isValidQuadrilateral, orderQuadrilateral } from './perspective';

const PHOTO_SIZE = { width: 2000, height: 1500 };
const UNIT_SQUARE = createPoints([0, 0], [1, 0], [1, 1], [0, 1]);

function createPoints(...coordinates) {
  return coordinates.map(([x, y]) => ({ x, y }));
}

/** The corners of a wall 2.5 m high whose center is 6 m from the camera. Angles are in degrees. */
function projectWall({ widthMeters, yaw, pitch, focalLength }) {
  const [yawRadians, pitchRadians] = [yaw, pitch].map((degrees) => (degrees * Math.PI) / 180);
  return UNIT_SQUARE.map((corner) => {
    const [along, down] = [(corner.x - 0.5) * widthMeters, (corner.y - 0.5) * 2.5];
    const away = along * Math.sin(yawRadians);
    const depth = 6 + away * Math.cos(pitchRadians) + down * Math.sin(pitchRadians);
    return {
      x: 1000 + (focalLength * along * Math.cos(yawRadians)) / depth,
      y: 750 + (focalLength * (down * Math.cos(pitchRadians) - away * Math.sin(pitchRadians))) / depth,
    };
  });
}

function estimateAspectRatio(corners) {
  const projection = createWallProjection({ corners, physicalSize: null }, PHOTO_SIZE, 0);
  const { x, y } = applyHomography(invertMatrix(projection), corners[2]);
  return x / y;
}

const arbitraryView = fc.record({
  widthMeters: fc.integer({ min: 1, max: 6 }),
  yaw: fc.integer({ min: -70, max: 70 }),
  pitch: fc.integer({ min: -15, max: 15 }),
  focalLength: fc.constant(1500),
});

test('a homography maps the unit square to the corners, and its inverse maps them back', () => {
  fc.assert(
    fc.property(arbitraryView.map(projectWall), (corners) => {
      const homography = createHomography(corners);
      const matchPoint = ({ x, y }) => ({ x: expect.closeTo(x, 5), y: expect.closeTo(y, 5) });
      expect(UNIT_SQUARE.map((point) => applyHomography(homography, point))).toEqual(corners.map(matchPoint));
      expect(corners.map((point) => applyHomography(invertMatrix(homography), point))).toEqual(
        UNIT_SQUARE.map(matchPoint),
      );
    }),
  );
});

test('a four-point polygon supplies its perspective in any order of its points', () => {
  fc.assert(
    fc.property(
      arbitraryView.map(projectWall),
      fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
      (corners, order) => {
        const region = createRegion('id', 'Wall', 'polygon', {
          kind: 'polygon',
          points: order.map((index) => corners[index]),
        });
        expect(getRegionPerspective(region)).toEqual({ corners, physicalSize: null });
      },
    ),
  );
});

test('a stored perspective takes precedence, and a triangle has none', () => {
  const region = createRegion('id', 'Wall', 'polygon', {
    kind: 'polygon',
    points: createPoints([0, 0], [90, 0], [0, 90]),
  });
  const perspective = { corners: UNIT_SQUARE, physicalSize: null };
  expect(getRegionPerspective(region)).toBeNull();
  expect(getRegionPerspective({ ...region, perspective })).toBe(perspective);
  expect(() => orderQuadrilateral(region.mask.base.points)).toThrow('Expected 4 points, received 3');
});

test.each([
  [
    'concave',
    [
      [0, 0],
      [100, 0],
      [30, 30],
      [0, 100],
    ],
  ],
  [
    'self-intersecting',
    [
      [0, 0],
      [100, 100],
      [100, 0],
      [0, 100],
    ],
  ],
  [
    'collinear',
    [
      [0, 0],
      [50, 0],
      [100, 1],
      [0, 100],
    ],
  ],
  [
    'collapsed',
    [
      [0, 0],
      [100, 0],
      [100, 0],
      [0, 100],
    ],
  ],
  [
    'mirrored',
    [
      [100, 0],
      [0, 0],
      [0, 100],
      [100, 100],
    ],
  ],
])('a %s quadrilateral is invalid', (_, coordinates) => {
  expect(isValidQuadrilateral(createPoints(...coordinates))).toBe(false);
});

test("the wall's aspect ratio is recovered from its corners", () => {
  fc.assert(
    fc.property(arbitraryView, (view) => {
      expect(estimateAspectRatio(projectWall(view))).toBeCloseTo(view.widthMeters / 2.5, 3);
    }),
  );
  for (const focalLength of [900, 2600]) {
    const aspectRatio = estimateAspectRatio(projectWall({ widthMeters: 5, yaw: 45, pitch: 15, focalLength }));
    expect(Math.abs(aspectRatio / 2 - 1)).toBeLessThan(0.05);
  }
});
