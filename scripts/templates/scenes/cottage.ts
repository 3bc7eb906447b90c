import { MathUtils, type Object3D } from 'three';

import { createCasedWindow, createCasing, createPanelDoor, createShutters } from '../builders/joinery';
import { createWallLantern } from '../builders/lamps';
import { createLawn, type GroundArea } from '../builders/lawn';
import { createPicketFence, createWindowBox } from '../builders/porch';
import {
  createDownspout,
  createGableRoof,
  createShingles,
  type Gable,
  getRidgeHeight,
} from '../builders/roofs';
import {
  createBoxwood,
  createFloweringShrub,
  createFlowerSpikes,
  createGarland,
  createHedgerow,
  createPlantRow,
} from '../builders/shrubs';
import { type Bond, createPaving } from '../builders/tiling';
import { createGrove } from '../builders/trees';
import { createMatte, createPaint, createStone, createWallPlane } from '../materials/materials';
import { getAppTexture } from '../materials/textures';
import { createBox, getSolidSpans, type Opening } from '../modeling/boxes';
import { createGroup, createRange, getMidpoint, insetRange, setPose, splitRange } from '../modeling/part';
import { createMolding, createPrism, createRod } from '../modeling/surfaces';
import type { Material, Pair, TemplateScene } from '../modeling/types';
import { createOutdoorLighting } from './lighting';

const HALF_WIDTH = 2.4;
const SILL_HEIGHT = 0.32;
const EAVE_HEIGHT = 3.3;
const WING_Z = -1.7;
const WING_RIGHT = 6;

const FRONT_PLANE = createWallPlane([-HALF_WIDTH, 0], [HALF_WIDTH, 0], EAVE_HEIGHT);
const FRONT_WALL = createPaint('Front wall', '#D6D0C0', FRONT_PLANE);
const SIDE_WALL = createPaint(
  'Side wall',
  '#D6D0C0',
  createWallPlane([HALF_WIDTH, 0], [HALF_WIDTH, WING_Z], EAVE_HEIGHT),
);
const WING_WALL = createPaint(
  'Wing wall',
  '#D6D0C0',
  createWallPlane([HALF_WIDTH, WING_Z], [WING_RIGHT, WING_Z], EAVE_HEIGHT),
);
const TRIM = createPaint('Trim', '#E4E3DF');
const SHUTTERS = createPaint('Shutters', '#939F94');
const FRONT_DOOR = createPaint('Front door', '#939F94', FRONT_PLANE);

const FIELDSTONE: Material = {
  ...createMatte('#FFFFFF'),
  texture: getAppTexture('stone-fieldstone'),
  bumpMeters: 0.03,
};
const GABLE: Gable = {
  halfWidth: HALF_WIDTH,
  eaveHeight: EAVE_HEIGHT,
  pitchDegrees: 50,
  shingles: createShingles('#9A8C7C'),
  trim: TRIM,
};
const BRICK_BOND: Bond = {
  unitSize: [0.22, 0.11],
  thickness: 0.04,
  jointWidth: 0.012,
  stagger: 0.5,
  edgeRadius: 0,
  unevenness: 0.025,
};
const PINK_PETALS = ['#D9748F', '#F6C5CE'] as const;
const DOOR_X = 1.2;
const PATH: GroundArea = { x: [0.5, 2], z: [0, 11] };

/** Board-and-batten siding whose top edge peaks at `peakHeight` in the middle of `x`. */
function createBattenWall(
  paint: Material,
  x: Pair,
  peakHeight: number,
  openings: readonly Opening[],
): Object3D {
  const centerX = getMidpoint(x);
  const outline: Pair[] = [
    [x[0], 0],
    [x[1], 0],
    [x[1], EAVE_HEIGHT],
    [centerX, peakHeight],
    [x[0], EAVE_HEIGHT],
  ];
  const holes = openings.map(({ x: [left, right], y: [bottom, top] }): Pair[] => [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ]);
  const transposedOpenings = openings.map((opening) => ({ x: opening.y, y: insetRange(opening.x, -0.03) }));
  const battens = splitRange(x, 0.3).flatMap(([battenX]) => {
    const top = MathUtils.lerp(peakHeight, EAVE_HEIGHT, Math.abs(battenX - centerX) / (x[1] - centerX));
    return getSolidSpans([SILL_HEIGHT, top], battenX, transposedOpenings).map((y) =>
      createBox(paint, createRange(battenX, 0.05), y, [0, 0.022]),
    );
  });
  return createGroup(
    createPrism(paint, outline, [-0.04, 0], holes),
    battens,
    createBox(FIELDSTONE, insetRange(x, -0.06), [0, SILL_HEIGHT], [0, 0.07], 0.01),
    insetRange(x, 0.03).map((cornerX) =>
      createBox(TRIM, createRange(cornerX, 0.136), [SILL_HEIGHT, EAVE_HEIGHT], [0, 0.04]),
    ),
  );
}

function createDressedWindow(opening: Opening): Object3D {
  return createGroup(
    createCasedWindow(TRIM, opening),
    createShutters(SHUTTERS, opening, 0.38),
    createWindowBox(TRIM, opening, PINK_PETALS),
  );
}

function createFrontWall(): Object3D {
  const door: Opening = { x: createRange(DOOR_X, 0.95), y: [SILL_HEIGHT, 2.38] };
  const windows: Opening[] = [
    { x: createRange(-1.05, 0.95), y: [1.15, 2.45] },
    { x: createRange(0, 0.75), y: [3.75, 4.75] },
  ];
  const bracketProfile: Pair[] = [
    [0, 2.05],
    [0.07, 2.05],
    [0.6, 2.6],
    [0.6, 2.68],
    [0, 2.68],
    [0, 2.6],
    [0.48, 2.6],
    [0, 2.12],
  ];
  return createGroup(
    createBattenWall(FRONT_WALL, [-HALF_WIDTH, HALF_WIDTH], getRidgeHeight(GABLE), [door, ...windows]),
    windows.map(createDressedWindow),
    createCasing(TRIM, door),
    createPanelDoor(FRONT_DOOR, door, 0),
    setPose(createGableRoof({ ...GABLE, halfWidth: 0.66, eaveHeight: 2.7, pitchDegrees: 36 }, 0.5, 0.12), [
      DOOR_X,
      0,
      0.52,
    ]),
    createRange(DOOR_X, 1.3).map((x) => createMolding(TRIM, bracketProfile, createRange(x, 0.07))),
    setPose(createWallLantern(), [0.25, 1.95, 0.02], 0, 0.85),
    createBox(createStone('#B0AA9E'), createRange(DOOR_X, 1.5), [0, 0.29], [0, 0.6], 0.02),
    createBox(createStone('#B0AA9E'), createRange(DOOR_X, 1.6), [0, 0.15], [0, 0.95], 0.02),
    createGarland(
      [
        [2.25, 0.2, 0.25],
        [2.3, 1.2, 0.15],
        [2.2, 2.2, 0.15],
        [2.1, 2.9, 0.2],
        [1.7, 3.35, 0.2],
      ],
      0.27,
      PINK_PETALS,
    ),
  );
}

function createWing(): Object3D {
  const opening: Opening = { x: createRange(4.1, 0.95), y: [1.15, 2.45] };
  const ridgeZ = -HALF_WIDTH;
  return createGroup(
    createBattenWall(WING_WALL, [HALF_WIDTH, WING_RIGHT], EAVE_HEIGHT, [opening]),
    createDressedWindow(opening),
    createDownspout(TRIM, 2.75, EAVE_HEIGHT - 0.36, 0.38),
    setPose(
      createGableRoof({ ...GABLE, pitchDegrees: 48 }, WING_RIGHT - 0.3, 0.28),
      [WING_RIGHT, 0, ridgeZ],
      90,
    ),
    createBox(FIELDSTONE, [2.9, 3.85], [4, 7], createRange(ridgeZ + 0.3, 0.75), 0.02),
    createBox(createStone('#B0AA9E'), [2.84, 3.91], [7, 7.1], createRange(ridgeZ + 0.3, 0.87), 0.015),
    [3.16, 3.6].map((x) =>
      createRod(createStone('#B5754F'), [x, 7.1, ridgeZ + 0.3], [x, 7.55, ridgeZ + 0.3], 0.13, 0.1),
    ),
  );
}

function createGarden(): Object3D {
  const hydrangea = createFloweringShrub(0.5, 0.095, ['#9CABCC', '#DCDCEA']);
  const rose = createFloweringShrub(0.42, 0.04, PINK_PETALS);
  const daisies = createFloweringShrub(0.3, 0.028, ['#F3E3A0', '#FFFFFF']);
  const lavender = createFlowerSpikes(0.55, ['#877DA6', '#BFB3CE']);
  const fenceZ = 4.4;
  return createGroup(
    createLawn({ x: [-9, 8], z: [-4, 11] }, [
      PATH,
      { x: [-3, 6.5], z: [-2, 1.5] },
      { x: [-5, 7], z: [4, 5.5] },
    ]),
    setPose(
      createPaving(
        { ...createStone('#A88A70'), shadeVariation: 0.45 },
        createMatte('#77705C'),
        BRICK_BOND,
        PATH.x,
        PATH.z,
      ),
      [0, 0.04, 0],
    ),
    setPose(createGroup(createPicketFence(TRIM, [-5, 0.4]), createPicketFence(TRIM, [3.4, 7])), [
      0,
      0,
      fenceZ,
    ]),
    createPlantRow(hydrangea, [-2.5, 0.8], [-0.2, 0.85], 3),
    createPlantRow(hydrangea, [3.3, -0.6], [5.8, -0.6], 3),
    createPlantRow(createBoxwood(0.36), [2.6, 0.9], [3.4, 0.8], 2),
    createPlantRow(rose, [-3.4, 4.95], [-0.9, 4.95], 3),
    createPlantRow(rose, [4.4, 4.9], [6.4, 4.9], 3),
    createPlantRow(lavender, [0.1, 1.8], [0.1, 5.2], 5),
    createPlantRow(lavender, [2.5, 4.8], [3.6, 5.1], 3),
    createPlantRow(daisies, [-2.8, 5.3], [-0.4, 5.3], 3),
    createPlantRow(daisies, [4, 5.35], [5.9, 5.35], 3),
    createHedgerow([-18, -2], [-3, -10]),
    createHedgerow([-18, 22], [6, 24]),
    createGrove([
      [-8, -5, 1.25],
      [3, -14, 1.65],
      [-13, -15, 1.4],
      [-5, -20, 1.6],
      [-12, 22, 1.4],
      [-1, 30, 1.2],
      [9.5, 16.5, 0.85],
    ]),
  );
}

export const COTTAGE: TemplateScene = {
  id: 'cottage',
  name: 'Cottage',
  kind: 'exterior',
  paints: [FRONT_WALL, SIDE_WALL, WING_WALL, TRIM, SHUTTERS, FRONT_DOOR],
  camera: { position: [5.6, 1.75, 12.4], yawDegrees: 19.6, focalLength: 44, verticalShift: 0.115 },
  lighting: createOutdoorLighting([0.58, 0.45, 0.66]),
  createObjects: () => [
    createFrontWall(),
    setPose(createBattenWall(SIDE_WALL, [0, -WING_Z], EAVE_HEIGHT, []), [HALF_WIDTH, 0, 0], 90),
    createGableRoof(GABLE, 6, 0.3),
    setPose(createWing(), [0, 0, WING_Z]),
    createBox(FIELDSTONE, [-HALF_WIDTH, WING_RIGHT], [0, EAVE_HEIGHT], [-6.5, -2.6], 0),
    createGarden(),
  ],
};
