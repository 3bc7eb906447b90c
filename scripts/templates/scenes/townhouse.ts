import type { Object3D } from 'three';

import { createPottedPlant } from '../builders/house-plants';
import { createIronRailing } from '../builders/ironwork';
import { createCasedWindow, createGlazing, createPanelDoor } from '../builders/joinery';
import { createWallLantern } from '../builders/lamps';
import { createColumn, createSteps, createWindowBox } from '../builders/porch';
import { createDownspout } from '../builders/roofs';
import { createBoxwood, createFloweringShrub, createPlantRow } from '../builders/shrubs';
import { type Bond, createCourses, createPaving } from '../builders/tiling';
import { createGrove, createShadeTree } from '../builders/trees';
import { createDoubleHungSashes, createSash } from '../builders/windows';
import {
  BLACK_METAL,
  createMatte,
  createPaint,
  createStone,
  createWallPlane,
  SOIL,
  WHITE_PAINT,
} from '../materials/materials';
import { getAppTexture, GRANULES } from '../materials/textures';
import { createBox, createWall, type Opening } from '../modeling/boxes';
import { createGroup, createRange, getMidpoint, insetRange, setPose, splitRange } from '../modeling/part';
import { createMolding } from '../modeling/surfaces';
import type { Material, Paint, Pair, TemplateScene, Texture } from '../modeling/types';
import { createOutdoorLighting } from './lighting';

const WIDTH = 6;
const FACADE_X = createRange(0, WIDTH);
const [STOOP_HEIGHT, BAND_HEIGHT, WALL_HEIGHT] = [0.72, 3.96, 9.7];
const BAY_CENTERS = [-1.85, 0, 1.85];
const DOOR_X = 1.75;

const FACADE_PLANE = createWallPlane([FACADE_X[0], 0], [FACADE_X[1], 0], WALL_HEIGHT);
const UPPER_WALL: Paint = { ...createPaint('Upper wall', '#CDD0C6', FACADE_PLANE), shadeVariation: 0.05 };
const LOWER_WALL = createPaint('Lower wall', '#D8D4C9', FACADE_PLANE);
const TRIM = createPaint('Trim', '#E4E3DF');
const CORNICE = createPaint('Cornice', '#DAD8D2');
const FRONT_DOOR = createPaint('Front door', '#7F929E', FACADE_PLANE);

const LIMESTONE = createStone('#C2B9A8');
const BRICK_BOND: Bond = {
  unitSize: [0.235, 0.082],
  thickness: 0.009,
  jointWidth: 0.012,
  stagger: 0.5,
  edgeRadius: 0,
  unevenness: 0.02,
};
const RUSTICATION_BOND: Bond = {
  unitSize: [40, 0.36],
  thickness: 0.03,
  jointWidth: 0.03,
  stagger: 0,
  edgeRadius: 0.01,
  unevenness: 0,
};
const FLAGSTONE_BOND: Bond = {
  unitSize: [1.1, 0.75],
  thickness: 0.04,
  jointWidth: 0.016,
  stagger: 0.5,
  edgeRadius: 0.008,
  unevenness: 0.004,
};
const CORNICE_PROFILE: Pair[] = [
  [-0.3, -0.1],
  [0.07, -0.1],
  [0.07, -0.03],
  [0.04, -0.02],
  [0.04, 0.4],
  [0.36, 0.42],
  [0.36, 0.5],
  [0.4, 0.52],
  [0.47, 0.63],
  [0.47, 0.68],
  [-0.3, 0.68],
];
const BRACKET_PROFILE: Pair[] = [
  [0, 0.02],
  [0.1, 0.02],
  [0.14, 0.1],
  [0.15, 0.2],
  [0.22, 0.27],
  [0.31, 0.3],
  [0.32, 0.42],
  [0, 0.42],
];
const UPPER_WINDOWS = BAY_CENTERS.flatMap((x): Opening[] => [
  { x: createRange(x, 0.84), y: [4.7, 6.4] },
  { x: createRange(x, 0.84), y: [7.5, 8.9] },
]);

function createCornice(material: Material, height: number): Object3D {
  const brackets = splitRange(FACADE_X, 0.55).map((bay) =>
    createMolding(material, BRACKET_PROFILE, createRange(getMidpoint(bay), 0.13)),
  );
  return setPose(createGroup(createMolding(material, CORNICE_PROFILE, FACADE_X), brackets), [0, height, 0]);
}

function createEntrance({ x, y }: Opening): Object3D {
  const transom: Opening = { x, y: [2.9, y[1]] };
  const stoopX = createRange(DOOR_X, 1.9);
  return createGroup(
    createPanelDoor(FRONT_DOOR, { x, y: [y[0], transom.y[0]] }, -0.03),
    createSash(TRIM, transom, [-0.06, 0], [3, 1]),
    createGlazing(transom, -0.05),
    insetRange(x, -0.12).map((columnX) =>
      setPose(createColumn(TRIM, 0.22, y[1] - y[0]), [columnX, y[0], 0.04]),
    ),
    createBox(TRIM, insetRange(x, -0.26), [y[1], y[1] + 0.26], [0, 0.18]),
    createBox(TRIM, insetRange(x, -0.36), [y[1] + 0.26, y[1] + 0.35], [0, 0.32], 0.012),
    createBox(LIMESTONE, stoopX, [0, STOOP_HEIGHT], [-0.1, 1], 0.012),
    setPose(createSteps(LIMESTONE, LIMESTONE, stoopX, STOOP_HEIGHT), [0, 0, 1]),
    insetRange(stoopX, 0.06).flatMap((railX) => [
      createIronRailing([railX, STOOP_HEIGHT, 0.1], [railX, STOOP_HEIGHT, 0.95], 0.85),
      createIronRailing([railX, STOOP_HEIGHT, 0.951], [railX, 0.2, 1.82], 0.85),
    ]),
    setPose(createWallLantern(), [0.62, 2.55, 0.03]),
  );
}

function createFacade(): Object3D {
  const doorway: Opening = { x: createRange(DOOR_X, 1.1), y: [STOOP_HEIGHT, 3.24] };
  const lowerWindows = [-1.95, -0.35].map((x): Opening => ({ x: createRange(x, 0.9), y: [1.44, 3.2] }));
  const lowerOpenings = [doorway, ...lowerWindows];
  const shiftedOpenings = lowerOpenings.map(({ x, y }): Opening => ({ x: [x[0] + WIDTH, x[1] + WIDTH], y }));
  return createGroup(
    createWall(LOWER_WALL, FACADE_X, [0, BAND_HEIGHT], [-0.05, 0], lowerOpenings),
    // Modeled right of x = 0, where the bond has its only vertical joint.
    setPose(
      createCourses(
        LOWER_WALL,
        RUSTICATION_BOND,
        createRange(WIDTH, WIDTH),
        [0, BAND_HEIGHT],
        shiftedOpenings,
      ),
      [-WIDTH, 0, 0],
    ),
    createWall(UPPER_WALL, FACADE_X, [BAND_HEIGHT, WALL_HEIGHT], [-0.05, 0], UPPER_WINDOWS),
    createCourses(UPPER_WALL, BRICK_BOND, FACADE_X, [BAND_HEIGHT, WALL_HEIGHT], UPPER_WINDOWS),
    createBox(TRIM, FACADE_X, [BAND_HEIGHT - 0.06, BAND_HEIGHT + 0.1], [0, 0.07]),
    createBox(TRIM, FACADE_X, [BAND_HEIGHT + 0.1, BAND_HEIGHT + 0.15], [0, 0.13], 0.01),
    [...lowerWindows, ...UPPER_WINDOWS].map((opening) => createCasedWindow(TRIM, opening)),
    UPPER_WINDOWS.filter(({ y }) => y[0] < 5).map((opening) =>
      createWindowBox(BLACK_METAL, opening, ['#D8566A', '#F7D9DC']),
    ),
    createCornice(CORNICE, WALL_HEIGHT),
    createEntrance(doorway),
    createDownspout(BLACK_METAL, 3.12, 9.2, 0.2),
  );
}

function createNeighbor(texture: Texture, corniceHex: string, height: number): Object3D {
  const windows = [
    ...UPPER_WINDOWS,
    ...BAY_CENTERS.map((x): Opening => ({ x: createRange(x, 0.84), y: [1.44, 3.2] })),
  ];
  return createGroup(
    createWall({ ...createMatte('#F2F2F2'), texture }, FACADE_X, [0, height], [-0.14, 0], windows),
    windows.flatMap(({ x, y }) => [
      createDoubleHungSashes(WHITE_PAINT, { x, y }, -0.06, [2, 1]),
      createGlazing({ x, y }, -0.12),
      createBox(LIMESTONE, insetRange(x, -0.12), [y[1] - 0.002, y[1] + 0.22], [-0.1, 0.025]),
      createBox(LIMESTONE, insetRange(x, -0.08), [y[0] - 0.1, y[0] + 0.002], [-0.1, 0.07]),
    ]),
    createCornice(createMatte(corniceHex), height),
    createIronRailing([FACADE_X[0], 0.05, 1.6], [FACADE_X[1], 0.05, 1.6], 0.9),
    createPlantRow(createBoxwood(0.55), [-2.4, 0.8], [2.4, 0.8], 7),
  );
}

function createStreet(): Object3D {
  const curbZ = 4.4;
  const streetTree = createShadeTree();
  streetTree.scale.set(0.62, 0.85, 0.62);
  return createGroup(
    createBox({ ...createMatte('#7A7977'), texture: GRANULES }, [-80, 80], [-0.3, -0.13], [-20, 80], 0),
    createPaving(createStone('#BAB5AB'), createMatte('#55524A'), FLAGSTONE_BOND, [-14, 10], [-0.2, curbZ]),
    splitRange([-14, 10], 1.5).map((x) =>
      createBox(createStone('#A9A7A2'), insetRange(x, 0.005), [-0.2, 0.005], [curbZ, curbZ + 0.18], 0.02),
    ),
    createBox(LIMESTONE, [-2.95, 0.78], [0, 0.12], [1.5, 1.7], 0.012),
    createIronRailing([-2.9, 0.12, 1.6], [0.7, 0.12, 1.6], 0.83),
    createPlantRow(createFloweringShrub(0.55, 0.095, ['#DDE3C4', '#FAF6EE']), [-2.35, 0.8], [0.1, 0.8], 3),
    setPose(createPottedPlant(createStone('#B07A58'), 0.22, 0.42, createBoxwood(0.28)), [0.45, 0, 2.05]),
    createBox(SOIL, createRange(-3.6, 1.3), [0, 0.012], [3.1, 4.2], 0),
    setPose(streetTree, [-3.6, 0, 3.65], 40),
    createGrove([
      [-9, 24, 1.9],
      [-1, 27, 2.1],
      [-18, 26, 2],
    ]),
  );
}

export const TOWNHOUSE: TemplateScene = {
  id: 'townhouse',
  name: 'Townhouse',
  kind: 'exterior',
  paints: [UPPER_WALL, LOWER_WALL, TRIM, CORNICE, FRONT_DOOR],
  camera: { position: [4.6, 1.7, 14.6], yawDegrees: 17.3, focalLength: 42, verticalShift: 0.29 },
  lighting: createOutdoorLighting([0.64, 0.48, 0.62]),
  createObjects: () => [
    createFacade(),
    setPose(createNeighbor(getAppTexture('brick-red'), '#4A4642', 9.3), [WIDTH, 0, -0.06]),
    setPose(createNeighbor(getAppTexture('brick-reclaimed'), '#59605A', 9.4), [-WIDTH, 0, -0.06]),
    createBox(LIMESTONE, [-9, 9], [0, 9.3], [-9, -1], 0),
    createStreet(),
  ],
};
