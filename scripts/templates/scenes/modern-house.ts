import type { Object3D } from 'three';

import { createPottedPlant } from '../builders/house-plants';
import { createGlazing } from '../builders/joinery';
import { createLawn, type GroundArea } from '../builders/lawn';
import {
  createAgave,
  createBoxwood,
  createFlowerSpikes,
  createHedgerow,
  createOrnamentalGrass,
  createPlantRow,
} from '../builders/shrubs';
import { type Bond, createCourses } from '../builders/tiling';
import { createGrove } from '../builders/trees';
import { createSash } from '../builders/windows';
import {
  BLACK_METAL,
  createMatte,
  createPaint,
  createStone,
  createWallPlane,
  createWood,
} from '../materials/materials';
import { getAppTexture, GRANULES, STUCCO } from '../materials/textures';
import { createBox, createWall, type Opening } from '../modeling/boxes';
import { createArray, createGroup, createRange, insetRange, setPose, splitRange } from '../modeling/part';
import { createRod } from '../modeling/surfaces';
import type { Material, Paint, Pair, Plane, TemplateScene } from '../modeling/types';
import { createOutdoorLighting } from './lighting';

const [LEFT, TOWER_LEFT, RIGHT] = [-3.8, 1.3, 4];
const [SOFFIT_HEIGHT, ROOF_HEIGHT, TOWER_HEIGHT] = [3.15, 6.6, 8.2];
const [UPPER_Z, TOWER_Z] = [1, 0.5];
const DEPTH = 7;

function createStucco(regionName: string, colorHex: string, plane: Plane): Paint {
  return { ...createPaint(regionName, colorHex, plane), texture: STUCCO, bumpMeters: 0.008 };
}

const UPPER_WALL = createStucco(
  'Upper wall',
  '#DAD6CC',
  createWallPlane([LEFT, UPPER_Z], [TOWER_LEFT, UPPER_Z], ROOF_HEIGHT),
);
const LOWER_WALL = createStucco(
  'Lower wall',
  '#DAD6CC',
  createWallPlane([LEFT, 0], [TOWER_LEFT, 0], ROOF_HEIGHT),
);
const SIDE_WALL = createStucco(
  'Side wall',
  '#DAD6CC',
  createWallPlane([LEFT, -DEPTH], [LEFT, UPPER_Z], ROOF_HEIGHT),
);
const ENTRY_WALL = createStucco(
  'Entry wall',
  '#A6A49F',
  createWallPlane([TOWER_LEFT, TOWER_Z], [RIGHT, TOWER_Z], ROOF_HEIGHT),
);
const FASCIA = createPaint('Fascia', '#808182');
const FRONT_DOOR = createPaint(
  'Front door',
  '#B5987E',
  createWallPlane([TOWER_LEFT, 0.4], [RIGHT, 0.4], ROOF_HEIGHT),
);

const CEDAR: Material = { ...createWood('#BC8A58'), shadeVariation: 0.35, roughness: 0.6 };
const CONCRETE: Material = { ...createMatte('#FFFBF2'), texture: getAppTexture('concrete-smooth') };
const GRAVEL: Material = { ...createMatte('#A9A28F'), texture: { ...GRANULES, sizeMeters: 0.9 } };
const LEDGESTONE_BOND: Bond = {
  unitSize: [0.45, 0.075],
  thickness: 0.05,
  jointWidth: 0.008,
  stagger: 'random',
  edgeRadius: 0.006,
  unevenness: 0.06,
};

function createMetalWindow({ x, y }: Opening): Object3D {
  return createGroup(
    splitRange(x, 1).map((unit) => createSash(BLACK_METAL, { x: unit, y }, [-0.13, -0.07], [1, 1])),
    createBox(BLACK_METAL, insetRange(x, -0.02), [y[0] - 0.02, y[0] + 0.01], [-0.1, 0.04]),
    createGlazing({ x, y }, -0.11),
  );
}

/** Ends 1 mm short, so that at a corner each face shows its own paint. */
function createStuccoWall(
  paint: Paint,
  x: Pair,
  y: Pair,
  windows: readonly Opening[],
  doors: readonly Opening[] = [],
): Object3D {
  return createGroup(
    createWall(paint, insetRange(x, 0.001), y, [-0.14, 0], [...windows, ...doors]),
    windows.map(createMetalWindow),
  );
}

function createUpperStory(): Object3D {
  const windowY: Pair = [4.1, 5.65];
  const front = createGroup(
    createStuccoWall(
      UPPER_WALL,
      [LEFT, TOWER_LEFT],
      [SOFFIT_HEIGHT, ROOF_HEIGHT],
      [{ x: [-2.9, -0.7], y: windowY }],
    ),
    createBox(BLACK_METAL, [-0.7, 0.45], windowY, [0, 0.005], 0),
    splitRange([-0.7, 0.45], 0.09).map((slat) =>
      createBox(CEDAR, insetRange(slat, 0.008), windowY, [0, 0.035]),
    ),
    windowY.map((y) => createBox(BLACK_METAL, [-2.93, 0.48], createRange(y, 0.035), [0, 0.16])),
  );
  return createGroup(
    setPose(front, [0, 0, UPPER_Z]),
    splitRange([0, UPPER_Z - 0.14], 0.12).map((board) =>
      createBox(CEDAR, [LEFT + 0.14, TOWER_LEFT], createRange(SOFFIT_HEIGHT, 0.02), board),
    ),
    createBox(
      FASCIA,
      [LEFT - 0.3, TOWER_LEFT],
      [ROOF_HEIGHT, ROOF_HEIGHT + 0.22],
      [-DEPTH, UPPER_Z + 0.35],
      0.008,
    ),
    createBox(
      CEDAR,
      [LEFT - 0.26, TOWER_LEFT - 0.04],
      [ROOF_HEIGHT - 0.01, ROOF_HEIGHT],
      [-DEPTH, UPPER_Z + 0.31],
    ),
  );
}

function createSideWall(): Object3D {
  return createGroup(
    createStuccoWall(SIDE_WALL, [-DEPTH, 0], [0, SOFFIT_HEIGHT], [{ x: [-4.6, -1.6], y: [1.7, 2.5] }]),
    createStuccoWall(
      SIDE_WALL,
      [-DEPTH, UPPER_Z],
      [SOFFIT_HEIGHT, ROOF_HEIGHT],
      [-4.2, -2].map((x) => ({ x: createRange(x, 0.8), y: [4.1, 5.65] })),
    ),
    createRod(FASCIA, [-5.8, 0, 0.07], [-5.8, ROOF_HEIGHT, 0.07], 0.045),
  );
}

function createEntryTower(): Object3D {
  const door: Opening = { x: [1.85, 3], y: [0.3, 2.75] };
  const windows: Opening[] = [
    { x: [3, 3.45], y: door.y },
    { x: [2.3, 3.05], y: [4.1, 7.2] },
  ];
  return createGroup(
    createStuccoWall(ENTRY_WALL, [TOWER_LEFT, RIGHT], [0, TOWER_HEIGHT], windows, [door]),
    createBox(ENTRY_WALL, [TOWER_LEFT, TOWER_LEFT + 0.1], [0, TOWER_HEIGHT], [-DEPTH, -0.001], 0),
    createBox(FASCIA, [TOWER_LEFT - 0.04, RIGHT + 0.04], [TOWER_HEIGHT, TOWER_HEIGHT + 0.09], [-DEPTH, 0.04]),
    createBox(FRONT_DOOR, door.x, door.y, [-0.15, -0.12], 0),
    splitRange(door.y, 0.41).map((plank) =>
      createBox(FRONT_DOOR, door.x, insetRange(plank, 0.006), [-0.14, -0.1], 0.004),
    ),
    createRod(BLACK_METAL, [2.85, 0.9, -0.04], [2.85, 2.1, -0.04], 0.018),
    createBox(FASCIA, [TOWER_LEFT + 0.01, 3.85], [2.95, 3.12], [0, 1], 0.006),
    createBox(CEDAR, [TOWER_LEFT + 0.06, 3.8], [2.94, 2.95], [0, 0.95]),
    createRod(BLACK_METAL, [1.58, 1.9, 0.06], [1.58, 2.25, 0.06], 0.045),
    createBox(CONCRETE, [TOWER_LEFT, RIGHT], [0, 0.3], [-0.1, 1.3], 0.01),
    createBox(CONCRETE, [1, 3.5], [0, 0.16], [1.3, 1.8], 0.01),
    setPose(createPottedPlant(createStone('#4A4A4A'), 0.25, 0.6, createAgave(0.5)), [3.68, 0.3, 0.7]),
  );
}

function createGarden(): Object3D {
  const gravelBeds: GroundArea[] = [
    { x: [-5, 5.5], z: [-7, 4] },
    { x: [0.5, 5], z: [4, 6.5] },
    { x: [-3.5, 3], z: [6.5, 9] },
  ];
  const grass = createOrnamentalGrass(0.8);
  const stone: Material = { ...createStone('#B5A995'), shadeVariation: 0.45 };
  return createGroup(
    createLawn({ x: [-10, 10], z: [-8, 12] }, gravelBeds),
    gravelBeds.map(({ x, z }) => createBox(GRAVEL, x, [0, 0.025], z, 0)),
    createArray(4, (index) =>
      createBox(CONCRETE, [1, 3.5], [0, 0.07], createRange(2.9 + index * 0.95, 0.82), 0.01),
    ),
    createArray(10, (index) =>
      createBox(CONCRETE, createRange(0.4 - index * 1.1, 0.94), [0, 0.07], [4.6, 6.16], 0.01),
    ),
    createPlantRow(createFlowerSpikes(0.55, ['#877DA6', '#BFB3CE']), [-2.6, 7.6], [0.4, 7.1], 5),
    createPlantRow(createOrnamentalGrass(0.5), [-2.9, 8.5], [-1.5, 8.3], 3),
    setPose(createCourses(stone, LEDGESTONE_BOND, [-4.2, 0.3], [0, 0.5]), [0, 0, 2.4]),
    createBox(stone, [-4.2, 0.3], [0, 0.5], [2.15, 2.42]),
    createBox(CONCRETE, [-4.24, 0.34], [0.5, 0.56], [2.1, 2.5], 0.008),
    createPlantRow(grass, [-4.4, 3.2], [-2.4, 3.3], 3),
    createPlantRow(createAgave(0.65), [-1.3, 3.3], [0, 3.1], 2),
    createPlantRow(grass, [4.3, 2.4], [4.2, 5.4], 4),
    createPlantRow(createBoxwood(0.48), [-4.5, 0.8], [-4.5, -6.4], 7),
    createHedgerow([6.5, -6], [22, 4]),
    createHedgerow([0, 26], [24, 24]),
    createHedgerow([-14, -13], [4, -16]),
    createGrove([
      [9.5, -5, 1.35],
      [-3.5, -15, 1.7],
      [19, -9, 1.4],
      [3, -22, 1.5],
      [1.5, 17.5, 0.8],
      [-5, -26, 0.9],
      [13, 42, 1.5],
      [24, 38, 1.5],
      [-18, -20, 1.4],
    ]),
  );
}

export const MODERN_HOUSE: TemplateScene = {
  id: 'modern-house',
  name: 'Modern house',
  kind: 'exterior',
  paints: [UPPER_WALL, LOWER_WALL, SIDE_WALL, ENTRY_WALL, FASCIA, FRONT_DOOR],
  camera: { position: [-7.4, 1.7, 14.2], yawDegrees: -25.2, focalLength: 43, verticalShift: 0.17 },
  lighting: createOutdoorLighting([0.68, 0.42, 0.58]),
  createObjects: () => [
    createStuccoWall(
      LOWER_WALL,
      [LEFT, TOWER_LEFT],
      [0, SOFFIT_HEIGHT],
      [{ x: [-2.7, 0.1], y: [0.35, 2.6] }],
    ),
    createUpperStory(),
    setPose(createSideWall(), [LEFT, 0, 0], -90),
    setPose(createEntryTower(), [0, 0, TOWER_Z]),
    createBox(CONCRETE, [LEFT + 1, RIGHT], [0, ROOF_HEIGHT], [-DEPTH, -1], 0),
    createGarden(),
  ],
};
