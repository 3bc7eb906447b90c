import type { Object3D } from 'three';

import { createPottedPlant } from '../builders/house-plants';
import { createCasedWindow, createCasing, createPanelDoor, createShutters } from '../builders/joinery';
import { createWallLantern } from '../builders/lamps';
import { createLawn, type GroundArea } from '../builders/lawn';
import { createColumn, createRailing, createSteps } from '../builders/porch';
import {
  createDownspout,
  createGableRoof,
  createGableWall,
  createRoofSlope,
  createShingles,
  type Gable,
  getGableSpan,
  getRidgeHeight,
} from '../builders/roofs';
import { createLoungeChair } from '../builders/seating';
import {
  createBoxwood,
  createFloweringShrub,
  createFlowerSpikes,
  createHedgerow,
  createPlantRow,
} from '../builders/shrubs';
import { type Bond, createCourses, createPaving } from '../builders/tiling';
import { createGrove } from '../builders/trees';
import { createSash } from '../builders/windows';
import {
  createFabric,
  createGlaze,
  createMatte,
  createPaint,
  createStone,
  createWallPlane,
  createWood,
} from '../materials/materials';
import { getAppTexture } from '../materials/textures';
import { createBox, createWall, type Opening } from '../modeling/boxes';
import { createGroup, createRange, insetRange, setPose } from '../modeling/part';
import { createMolding } from '../modeling/surfaces';
import type { Material, Pair, TemplateScene } from '../modeling/types';
import { createOutdoorLighting } from './lighting';

const HALF_WIDTH = 3.5;
const DEPTH = 8;
const FLOOR_HEIGHT = 0.56;
const EAVE_HEIGHT = 6.6;
const FRONT_X = createRange(0, 2 * HALF_WIDTH);

const FRONT_PLANE = createWallPlane([-HALF_WIDTH, 0], [HALF_WIDTH, 0], EAVE_HEIGHT);
const FRONT_SIDING = createPaint('Front siding', '#C5CBCC', FRONT_PLANE);
const SIDE_SIDING = createPaint(
  'Side siding',
  '#C5CBCC',
  createWallPlane([HALF_WIDTH, 0], [HALF_WIDTH, -DEPTH], EAVE_HEIGHT),
);
const GABLE_SIDING = createPaint('Gable', '#B1BBC0', FRONT_PLANE);
const TRIM = createPaint('Trim', '#E4E3DF');
const SHUTTERS = createPaint('Shutters', '#7F8A92');
const FRONT_DOOR = createPaint('Front door', '#C9AE82', FRONT_PLANE);

const BRICK: Material = { ...createMatte('#FFFFFF'), texture: getAppTexture('brick-reclaimed') };
const DECKING = createWood('#96826C');
const GABLE: Gable = {
  halfWidth: HALF_WIDTH,
  eaveHeight: EAVE_HEIGHT,
  pitchDegrees: 39,
  shingles: createShingles('#77777A'),
  trim: TRIM,
};
const LAP_BOND: Bond = {
  unitSize: [4.2, 0.16],
  thickness: 0.022,
  jointWidth: 0.002,
  stagger: 'random',
  edgeRadius: 0,
  unevenness: 0.0012,
  lapAngle: 0.11,
};
const SHAKE_BOND: Bond = {
  ...LAP_BOND,
  unitSize: [0.17, 0.19],
  jointWidth: 0.008,
  stagger: 0.5,
  unevenness: 0.02,
};
const PAVER_BOND: Bond = {
  unitSize: [0.75, 0.5],
  thickness: 0.04,
  jointWidth: 0.018,
  stagger: 0.5,
  edgeRadius: 0.008,
  unevenness: 0.004,
};

const DOOR: Opening = { x: createRange(1.5, 1.05), y: [FLOOR_HEIGHT, 2.75] };
const WALKWAY: GroundArea = { x: [0.5, 2.5], z: [2, 16] };

function createSidedWall(
  paint: Material,
  x: Pair,
  windows: readonly Opening[],
  doors: readonly Opening[],
): Object3D {
  const y: Pair = [FLOOR_HEIGHT, EAVE_HEIGHT];
  const openings = [...windows, ...doors];
  return createGroup(
    createBox(BRICK, insetRange(x, 0.01), [0, FLOOR_HEIGHT], [-0.2, 0], 0),
    createWall(paint, insetRange(x, 0.01), y, [-0.05, 0], openings),
    createCourses(paint, LAP_BOND, x, y, openings),
    insetRange(x, 0.045).map((cornerX) => createBox(TRIM, createRange(cornerX, 0.186), y, [0, 0.05])),
    createBox(TRIM, x, [FLOOR_HEIGHT - 0.16, FLOOR_HEIGHT], [0, 0.06]),
    createBox(TRIM, insetRange(x, -0.05), [EAVE_HEIGHT - 0.26, EAVE_HEIGHT], [0, 0.062]),
    windows.map((opening) => createCasedWindow(TRIM, opening)),
    windows.map((opening) => createShutters(SHUTTERS, opening, 0.42)),
  );
}

function createFrontWall(): Object3D {
  const windows: Opening[] = [
    { x: createRange(-1.5, 1), y: [1.25, 2.75] },
    ...[-1.5, 1.5].map((x): Opening => ({ x: createRange(x, 0.92), y: [4.45, 5.85] })),
  ];
  const atticWindow: Opening = { x: createRange(0, 0.62), y: [7.3, 8.05] };
  return createGroup(
    createSidedWall(FRONT_SIDING, FRONT_X, windows, [DOOR]),
    createCasing(TRIM, DOOR),
    createPanelDoor(FRONT_DOOR, DOOR, 0),
    [0.55, 2.45].map((x) => setPose(createWallLantern(), [x, 2.25, 0.02])),
    createGableWall(GABLE_SIDING, GABLE),
    createCourses(
      GABLE_SIDING,
      SHAKE_BOND,
      (y) => getGableSpan(GABLE, y),
      [EAVE_HEIGHT, getRidgeHeight(GABLE)],
      [atticWindow],
    ),
    createBox(TRIM, FRONT_X, [EAVE_HEIGHT - 0.02, EAVE_HEIGHT + 0.03], [0, 0.12]),
    createCasing(TRIM, atticWindow),
    createSash(TRIM, atticWindow, [0.005, 0.04], [2, 2]),
    createBox(createGlaze('#2A343E'), atticWindow.x, atticWindow.y, [0, 0.006], 0),
  );
}

function createSideWall(): Object3D {
  const windows = [2.1, 5.9].flatMap((x): Opening[] => [
    { x: createRange(x, 0.92), y: [1.25, 2.75] },
    { x: createRange(x, 0.92), y: [4.45, 5.85] },
  ]);
  return createGroup(
    createSidedWall(SIDE_SIDING, [0, DEPTH], windows, []),
    createDownspout(TRIM, 0.28, EAVE_HEIGHT - 0.36, 0.52),
  );
}

function createPorch(): Object3D {
  const depth = 1.6;
  const columnZ = depth - 0.16;
  const beamY: Pair = [3.08, 3.32];
  const topiary = createPottedPlant(createStone('#55565A'), 0.23, 0.45, createBoxwood(0.28));
  return createGroup(
    createBox(BRICK, insetRange(FRONT_X, 0.04), [0, 0.36], [0, depth - 0.04], 0),
    createBox(TRIM, FRONT_X, [0.34, FLOOR_HEIGHT - 0.04], [0, depth]),
    createBox(
      DECKING,
      insetRange(FRONT_X, -0.04),
      [FLOOR_HEIGHT - 0.04, FLOOR_HEIGHT + 0.01],
      [0, depth + 0.04],
      0.01,
    ),
    setPose(createSteps(DECKING, TRIM, [0.3, 2.7], FLOOR_HEIGHT), [0, 0, depth]),
    [-3.33, 0, 3.33].map((x) =>
      setPose(createColumn(TRIM, 0.19, beamY[0] - FLOOR_HEIGHT), [x, FLOOR_HEIGHT, columnZ]),
    ),
    setPose(createRailing(TRIM, [-3.3, 0]), [0, FLOOR_HEIGHT, columnZ]),
    [-3.33, 3.33].map((x) => setPose(createRailing(TRIM, [0, columnZ]), [x, FLOOR_HEIGHT, 0], -90)),
    createBox(TRIM, [-3.44, 3.44], beamY, createRange(columnZ, 0.2)),
    [-3.33, 3.33].map((x) =>
      createMolding(
        TRIM,
        [
          [0, beamY[0]],
          [columnZ - 0.1, beamY[0]],
          [columnZ + 0.09, 3.4],
          [0, 3.95],
        ],
        createRange(x, 0.18),
      ),
    ),
    setPose(createRoofSlope({ ...GABLE, pitchDegrees: 21 }, [-3.68, 3.68], depth + 0.16), [
      0,
      3.3,
      depth + 0.16,
    ]),
    setPose(createLoungeChair(createFabric('#D9D2C2'), DECKING), [-0.75, FLOOR_HEIGHT, 0.7], 10),
    setPose(topiary, [2.75, FLOOR_HEIGHT, 0.55]),
    createBox(
      createMatte('#8A6F4A'),
      createRange(1.5, 0.9),
      [FLOOR_HEIGHT, FLOOR_HEIGHT + 0.03],
      [0.15, 0.7],
    ),
  );
}

function createGarden(): Object3D {
  const hydrangea = createFloweringShrub(0.58, 0.1, ['#DDE3C4', '#FAF6EE']);
  const lavender = createFlowerSpikes(0.55, ['#877DA6', '#BFB3CE']);
  const boxwood = createBoxwood(0.5);
  return createGroup(
    createLawn({ x: [-9, 11], z: [-9, 13] }, [
      WALKWAY,
      { x: [-4.5, 5], z: [-8.5, 3.5] },
      { x: [-0.5, 0.5], z: [3, 10] },
      { x: [7, 9], z: [7.5, 9.5] },
    ]),
    setPose(
      createPaving(createStone('#BDB4A0'), createMatte('#5C5748'), PAVER_BOND, WALKWAY.x, WALKWAY.z),
      [0, 0.04, 0],
    ),
    createPlantRow(hydrangea, [-3.6, 2.4], [-0.5, 2.4], 4),
    createPlantRow(hydrangea, [4.3, 1.2], [4.3, -0.1], 2),
    createPlantRow(boxwood, [3.35, 2.4], [4.3, 2.5], 2),
    createPlantRow(boxwood, [4.3, -1.4], [4.3, -7.6], 6),
    createPlantRow(lavender, [0, 3.4], [0, 9.5], 10),
    createPlantRow(lavender, [3.2, 3.15], [4.6, 3.15], 3),
    createPlantRow(createFloweringShrub(0.42, 0.04, ['#E39AA8', '#F8DADD']), [7.5, 8.6], [8.2, 8.3], 2),
    createHedgerow([-24, -2], [-6, -12]),
    createHedgerow([-4, -17], [14, -14]),
    createHedgerow([-26, 22], [-6, 28]),
    createGrove([
      [-9.5, -4, 1.15],
      [6.5, -15, 1.35],
      [-16, -14, 1.5],
      [1, -24, 1.5],
      [-6.5, 20, 0.85],
      [-22, 36, 1.5],
      [-15, 40, 1.5],
      [18, -22, 1.4],
    ]),
  );
}

export const TWO_STORY_HOUSE: TemplateScene = {
  id: 'two-story-house',
  name: 'Two-story house',
  kind: 'exterior',
  paints: [FRONT_SIDING, SIDE_SIDING, GABLE_SIDING, TRIM, SHUTTERS, FRONT_DOOR],
  camera: { position: [9.3, 1.7, 15], yawDegrees: 29.7, focalLength: 42.5, verticalShift: 0.2 },
  lighting: createOutdoorLighting([-0.66, 0.38, 0.64]),
  createObjects: () => [
    createFrontWall(),
    setPose(createSideWall(), [HALF_WIDTH, 0, 0], 90),
    createBox(createMatte('#C5CBCC'), [-HALF_WIDTH, HALF_WIDTH - 1], [0, EAVE_HEIGHT], [-DEPTH, -1], 0),
    createGableRoof(GABLE, DEPTH, 0.4),
    createPorch(),
    createGarden(),
  ],
};
