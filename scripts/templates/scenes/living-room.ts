import type { Object3D } from 'three';

import { createPillow } from '../builders/cushions';
import { BOOK_THICKNESS, createBookStack, createFramedArt, createRug, createVessel } from '../builders/decor';
import { createCurtains, createDrapedCloth } from '../builders/drapery';
import { createCutStems, createFigTree, createPottedPlant } from '../builders/house-plants';
import { createGlobeChandelier } from '../builders/lamps';
import { createGardenView, createRoom, mountOnSideWall } from '../builders/room';
import { createLoungeChair, createSofa } from '../builders/seating';
import { createRoundTable } from '../builders/tables';
import { createHerringboneFloor } from '../builders/tiling';
import { LANDSCAPE_PAINTING } from '../materials/artwork';
import {
  BRASS,
  createCeilingPlane,
  createFabric,
  createPaint,
  createStone,
  createWallPlane,
  createWood,
  LEATHER,
  OAK,
  WALNUT,
} from '../materials/materials';
import { TICKING_STRIPE, TRELLIS_RUG } from '../materials/patterns';
import { BOUCLE } from '../materials/textures';
import { createGroup, setPose } from '../modeling/part';
import type { TemplateScene } from '../modeling/types';
import { createIndoorLighting } from './lighting';

const HEIGHT = 2.9;
const BACK_WALL = createPaint('Back wall', '#D6D0C5', createWallPlane([0, 0], [3, 0], HEIGHT));
const SIDE_WALL = createPaint('Side wall', '#D6D0C5', createWallPlane([0, 3], [0, 0], HEIGHT));
const CEILING = createPaint('Ceiling', '#E0DFDB', createCeilingPlane([0, 3], HEIGHT));
const TRIM = createPaint('Trim', '#DEDDD8');

function createDressedSofa(): Object3D {
  const throwPath = [
    [0.1, 0.78],
    [0.15, 0.92],
    [0.28, 0.925],
    [0.385, 0.74],
    [0.43, 0.54],
    [0.56, 0.5],
    [0.84, 0.485],
    [0.965, 0.44],
    [0.98, 0.3],
    [0.975, 0.1],
  ] as const;
  return createGroup(
    createSofa(createFabric('#CCC1AF', BOUCLE), WALNUT, 2.1),
    setPose(createPillow(createFabric('#5E6349'), [0.54, 0.52, 0.2]), [-0.66, 0.71, 0.47], [-18, 22, 2]),
    setPose(
      createPillow(createFabric('#EDE6D8', TICKING_STRIPE), [0.44, 0.42, 0.17]),
      [-0.37, 0.67, 0.56],
      [-24, 6, -4],
    ),
    setPose(createPillow(createFabric('#8F5F43'), [0.5, 0.48, 0.19]), [0.68, 0.71, 0.53], [-20, -12, -2]),
    createDrapedCloth(createFabric('#84857E'), [0.16, 0.6], throwPath, 0.028),
  );
}

function createDressedCoffeeTable(): Object3D {
  const height = 0.39;
  return createGroup(
    createRoundTable(WALNUT, 0.46, height),
    setPose(createBookStack(['#3F4A4C', '#D9CDB8']), [0.15, height, 0.14], 18),
    setPose(createVessel(BRASS, 'bowl', 0.045), [0.15, height + 2 * BOOK_THICKNESS, 0.14]),
    setPose(createGroup(createVessel(createStone('#E4DCCE'), 'jar', 0.2), createCutStems(4, 0.4)), [
      -0.17,
      height,
      -0.03,
    ]),
    setPose(createVessel(createStone('#3B3835'), 'crock', 0.08), [0.1, height, -0.2]),
  );
}

export const LIVING_ROOM: TemplateScene = {
  id: 'living-room',
  name: 'Living room',
  kind: 'interior',
  paints: [BACK_WALL, SIDE_WALL, CEILING, TRIM],
  camera: { position: [4.15, 1.2, 4.6], yawDegrees: 35, focalLength: 36, verticalShift: 0.01 },
  lighting: createIndoorLighting(
    [-1, 0.17, 0.9],
    [
      { position: [0.25, 1.45, 2.05], target: [2, 1.2, 1.5], size: [1.3, 1.6], radiance: 5.5 },
      { position: [1.2, 1.6, 5.2], target: [2.2, 1.9, 0], size: [2, 2], radiance: 6 },
      { position: [5.3, 1.6, 1.6], target: [0, 1.9, 1.2], size: [1.8, 2], radiance: 3.6 },
    ],
  ),
  createObjects: () => [
    createRoom({
      side: 'left',
      width: 5.6,
      depth: 5.8,
      height: HEIGHT,
      backWall: { material: BACK_WALL, windows: [] },
      sideWall: { material: SIDE_WALL, windows: [{ x: [-2.85, -1.15], y: [0.6, 2.35] }] },
      ceiling: CEILING,
      trim: TRIM,
    }),
    createHerringboneFloor({ ...createWood('#B99872'), shadeVariation: 0.3 }, [0, 5.6], [0, 5.8]),
    setPose(createGardenView(), [0, 0, 1.6], 50),
    mountOnSideWall('left', createCurtains(createFabric('#EDE7DB'), [-3.15, -0.85], 2.6, 0.42)),
    setPose(createRug(createFabric('#DAD0BE', TRELLIS_RUG), [2.7, 1.9]), [2.05, 0, 1.6]),
    setPose(createDressedSofa(), [1.85, 0, 0.08]),
    setPose(createDressedCoffeeTable(), [2.25, 0.012, 1.75]),
    setPose(createLoungeChair(LEATHER, WALNUT), [0.98, 0.005, 1.85], 78),
    setPose(createFramedArt(LANDSCAPE_PAINTING, OAK, [1.05, 0.78], 0), [1.85, 1.68, 0]),
    setPose(createPottedPlant(createStone('#B99A7C'), 0.2, 0.4, createFigTree(1.65)), [0.42, 0, 0.45]),
    setPose(createGlobeChandelier(0.42), [2, HEIGHT, 1.75], 15),
  ],
};
