import type { Object3D } from 'three';

import {
  BASE_CABINET_DEPTH,
  BASE_CABINET_Y,
  createCounter,
  createDoorPair,
  createDrawerStack,
  createShakerFront,
  MARBLE,
} from '../builders/cabinets';
import {
  createBookStack,
  createFramedArt,
  createFruitBowl,
  createRug,
  createVessel,
} from '../builders/decor';
import { createDrapedCloth } from '../builders/drapery';
import { createCutStems, createPottedPlant, createTrailingVines } from '../builders/house-plants';
import { createDomePendant } from '../builders/lamps';
import { createFaucet } from '../builders/plumbing';
import { createRangeCooker, createRangeHood } from '../builders/range-cooker';
import { createGardenView, createRoom, mountOnSideWall } from '../builders/room';
import { createStool } from '../builders/seating';
import { type Bond, createCourses, createPaving, FLOORBOARD_BOND } from '../builders/tiling';
import { BOTANICAL_PRINT } from '../materials/artwork';
import {
  BLACK_METAL,
  createCeilingPlane,
  createFabric,
  createGlaze,
  createMatte,
  createPaint,
  createStone,
  createWallPlane,
  createWood,
  OAK,
  PORCELAIN,
  WALNUT,
} from '../materials/materials';
import { KILIM, TICKING_STRIPE } from '../materials/patterns';
import { createBox, createFrame } from '../modeling/boxes';
import { createArray, createGroup, createRange, insetRange, setPose, splitRange } from '../modeling/part';
import { createDisc, createEllipsoid, createRod } from '../modeling/surfaces';
import type { Pair, TemplateScene } from '../modeling/types';
import { createIndoorLighting } from './lighting';

const HEIGHT = 2.9;
const COUNTER_HEIGHT = 0.915;
const RANGE_X = 1.28;
const SINK_X: Pair = [2.1, 2.84];

const BACK_WALL = createPaint('Back wall', '#D9D4C8', createWallPlane([0, 0], [3, 0], HEIGHT));
const SIDE_WALL = createPaint('Side wall', '#D9D4C8', createWallPlane([0, 3], [0, 0], HEIGHT));
const CABINETS = createPaint('Cabinets', '#A7AFA2', createWallPlane([0, 0.6], [3, 0.6], HEIGHT));
const ISLAND = createPaint('Island', '#939B91', createWallPlane([2.18, 2.37], [3.18, 2.37], COUNTER_HEIGHT));
const CEILING = createPaint('Ceiling', '#E0DFDB', createCeilingPlane([0, 3], HEIGHT));
const TRIM = createPaint('Trim', '#DEDDD8');

const STONEWARE = createGlaze('#DCD5C6');
const TERRACOTTA = createStone('#B07A58');
const TILE_BOND: Bond = {
  unitSize: [0.2, 0.066],
  thickness: 0.01,
  jointWidth: 0.003,
  stagger: 0.5,
  edgeRadius: 0.003,
  unevenness: 0.016,
};

function createBacksplash(x: Pair, top: number): Object3D {
  return createGroup(
    createBox(createMatte('#BDB7AB'), x, [COUNTER_HEIGHT, top], [0, 0.006], 0),
    createCourses({ ...createGlaze('#E6E2D9'), shadeVariation: 0.14 }, TILE_BOND, x, [COUNTER_HEIGHT, top]),
  );
}

function createCabinetRun(): Object3D {
  return createGroup(
    createDoorPair(CABINETS, [0.02, 0.9], BASE_CABINET_Y, BASE_CABINET_DEPTH, 0.76),
    createCounter(CABINETS, [0, 0.9]),
    setPose(createRangeCooker(), [RANGE_X, 0, 0.01]),
    createDrapedCloth(
      createFabric('#E2DBCD', TICKING_STRIPE),
      [1.02, 1.19],
      [
        [0.65, 0.52],
        [0.655, 0.68],
        [0.675, 0.712],
        [0.69, 0.68],
        [0.69, 0.38],
      ],
      0.008,
    ),
    createDrawerStack(CABINETS, [1.66, SINK_X[0]]),
    createCounter(CABINETS, [1.66, SINK_X[0]]),
    createDoorPair(CABINETS, SINK_X, [0.1, 0.66], BASE_CABINET_DEPTH, 0.56),
    setPose(createFrame(PORCELAIN, SINK_X, [-0.64, -0.14], [0.66, 0.905], 0.025), [0, 0, 0], [-90, 0, 0]),
    createBox(MARBLE, SINK_X, [0.66, COUNTER_HEIGHT], [0, 0.14]),
    setPose(createFaucet(0.26, 0.19), [2.47, COUNTER_HEIGHT, 0.09], -12),
    createDrawerStack(CABINETS, [SINK_X[1], 3.6]),
    createCounter(CABINETS, [SINK_X[1], 3.6]),
    createBacksplash([0, 1.8], COUNTER_HEIGHT + 8 * 0.066),
    createBacksplash([1.8, 3.6], COUNTER_HEIGHT + 2 * 0.066),
    setPose(createRangeHood(BACK_WALL, [1.66, HEIGHT]), [RANGE_X, 0, 0]),
    createDoorPair(CABINETS, [0.02, 0.74], [1.445, 2.3], 0.32, 1.55),
    createBox(CABINETS, [0, 0.765], [2.3, 2.34], [0, 0.365], 0.008),
  );
}

function createCounterAccessories(): Object3D {
  const spoons = createArray(5, (index) =>
    setPose(
      createGroup(
        createRod(OAK, [0, 0, 0], [0, 0.25, 0], 0.005),
        createEllipsoid(OAK, [0, 0.27, 0], [0.022, 0.036, 0.006]),
      ),
      [0, index * 0.008, 0],
      [12, index * 75, 0],
    ),
  );
  return createGroup(
    setPose(
      createGroup(
        createBox(WALNUT, [-0.12, 0.12], [0, 0.34], [0, 0.02], 0.009),
        createBox(WALNUT, [-0.022, 0.022], [0.3, 0.44], [0, 0.02], 0.009),
      ),
      [0.3, 0, 0.09],
      [-9, 0, 0],
    ),
    setPose(createDisc(OAK, 0.13, [0, 0.018]), [0.43, 0.13, 0.12], [78, 0, 0]),
    setPose(createGroup(createVessel(STONEWARE, 'crock', 0.16), spoons), [0.73, 0, 0.2]),
    setPose(createVessel(createGlaze('#3C4420'), 'bottle', 0.26), [1.77, 0, 0.16]),
    setPose(createPottedPlant(TERRACOTTA, 0.065, 0.11, createCutStems(7, 0.2)), [1.94, 0, 0.26]),
  );
}

function createOpenShelves(): Object3D {
  const createShelf = (y: number, ...items: Object3D[]): Object3D =>
    setPose(createGroup(createBox(OAK, [-0.42, 0.42], [-0.04, 0], [-0.11, 0.11], 0.004), items), [
      -1.02,
      y,
      0.11,
    ]);
  return createGroup(
    createShelf(
      1.48,
      ...createArray(6, (index) => setPose(createVessel(STONEWARE, 'plate', 0.02), [0.27, index * 0.011, 0])),
      ...createArray(3, (index) =>
        setPose(createVessel(createGlaze('#7E8C8A'), 'bowl', 0.058), [0, index * 0.02, 0]),
      ),
      ...[-0.2, -0.32].map((x) => setPose(createVessel(STONEWARE, 'crock', 0.1), [x, 0, 0.03])),
    ),
    createShelf(
      1.88,
      setPose(createVessel(TERRACOTTA, 'jar', 0.2), [0.27, 0, 0.01]),
      setPose(createFramedArt(BOTANICAL_PRINT, WALNUT, [0.24, 0.32], 0.01), [0, 0.16, -0.08], [-7, 0, 0]),
      setPose(createPottedPlant(STONEWARE, 0.07, 0.12, createTrailingVines(0.075, 0.42)), [-0.28, 0, 0.03]),
    ),
  );
}

function createIsland(): Object3D {
  const [x, z] = [createRange(0, 1.6), createRange(0, 0.7)];
  const vase = createGroup(createVessel(createStone('#A89A86'), 'jar', 0.22), createCutStems(5, 0.5));
  return createGroup(
    createBox(ISLAND, x, [0, 0.88], z),
    createBox(ISLAND, insetRange(x, -0.03), [0, 0.11], insetRange(z, -0.03), 0.006),
    splitRange(x, 0.5).map((panel) => createShakerFront(ISLAND, panel, BASE_CABINET_Y, z[1])),
    createBox(MARBLE, insetRange(x, -0.05), [0.88, 0.92], [z[0] - 0.04, z[1] + 0.14], 0.004),
    setPose(createFruitBowl(WALNUT, '#E2BC3E'), [-0.6, 0.92, 0.12]),
    setPose(vase, [-0.14, 0.92, -0.12]),
    setPose(createBookStack(['#B9A88C']), [-0.2, 0.92, 0.25], 12),
    setPose(createStool(WALNUT, 0.64), [-0.4, 0, 0.62], 10),
  );
}

export const KITCHEN: TemplateScene = {
  id: 'kitchen',
  name: 'Kitchen',
  kind: 'interior',
  paints: [BACK_WALL, SIDE_WALL, CABINETS, ISLAND, CEILING, TRIM],
  camera: { position: [3.1, 1.4, 5.3], yawDegrees: 20.3, focalLength: 40, verticalShift: -0.05 },
  lighting: createIndoorLighting(
    [1, 0.2, 0.33],
    [
      { position: [4.9, 1.7, 3], target: [0, 1.5, 1.4], size: [1.5, 1.6], radiance: 10.5 },
      { position: [1.1, 1.6, 5.4], target: [0.6, 1.5, 0], size: [1.8, 1.8], radiance: 7 },
      { position: [2.47, 1.75, 0.1], target: [2.3, 1.4, 2], size: [0.8, 1], radiance: 3.5 },
    ],
  ),
  createObjects: () => [
    createRoom({
      side: 'left',
      width: 5.2,
      depth: 5.7,
      height: HEIGHT,
      backWall: { material: BACK_WALL, windows: [{ x: [2.04, 2.9], y: [1.15, 2.3] }] },
      sideWall: { material: SIDE_WALL, windows: [] },
      oppositeWindows: [{ x: [1.6, 3.2], y: [0.9, 2.3] }],
      ceiling: CEILING,
      trim: TRIM,
    }),
    createPaving(
      { ...createWood('#B89A76'), shadeVariation: 0.28 },
      WALNUT,
      FLOORBOARD_BOND,
      [0, 5.2],
      [0, 5.7],
    ),
    setPose(createGardenView(), [2.5, 0, -3], 4),
    createCabinetRun(),
    setPose(createCounterAccessories(), [0, COUNTER_HEIGHT, 0]),
    mountOnSideWall('left', createOpenShelves()),
    setPose(createIsland(), [2.98, 0, 2]),
    setPose(createRug(createFabric('#E4DCD2', KILIM), [0.75, 2.25]), [1.5, 0, 1.16], 90),
    setPose(createDomePendant(BLACK_METAL, 0.72), [2.6, HEIGHT, 2]),
  ],
};
