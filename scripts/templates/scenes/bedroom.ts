import type { Object3D } from 'three';

import { createBed } from '../builders/bed';
import { BOOK_THICKNESS, createBookStack, createFramedArt, createRug, createVessel } from '../builders/decor';
import { createCurtains } from '../builders/drapery';
import { createCutStems } from '../builders/house-plants';
import { createPaperLantern, createTableLamp } from '../builders/lamps';
import { createPaneling } from '../builders/paneling';
import { createGardenView, createRoom, mountOnSideWall } from '../builders/room';
import { createBench } from '../builders/seating';
import { createNightstand, NIGHTSTAND_HEIGHT } from '../builders/tables';
import { createPaving, FLOORBOARD_BOND } from '../builders/tiling';
import { ABSTRACT_PRINT, BOTANICAL_PRINT } from '../materials/artwork';
import {
  createCeilingPlane,
  createFabric,
  createGlaze,
  createPaint,
  createStone,
  createWallPlane,
  createWood,
  LEATHER,
  OAK,
  WALNUT,
} from '../materials/materials';
import { JUTE } from '../materials/patterns';
import { createGroup, setPose } from '../modeling/part';
import type { TemplateScene } from '../modeling/types';
import { createIndoorLighting } from './lighting';

const HEIGHT = 2.85;
const BED_X = -1.68;
const BACK_PLANE = createWallPlane([-3, 0], [0, 0], HEIGHT);
const BACK_WALL = createPaint('Back wall', '#D7D0C8', BACK_PLANE);
const PANELING = createPaint('Paneling', '#C4B7AC', BACK_PLANE);
const SIDE_WALL = createPaint('Side wall', '#D7D0C8', createWallPlane([0, 0], [0, 3], HEIGHT));
const CEILING = createPaint('Ceiling', '#E0DFDB', createCeilingPlane([-3, 0], HEIGHT));
const TRIM = createPaint('Trim', '#DEDDD8');

function createDressedNightstand(...accessories: Object3D[]): Object3D {
  const lamp = setPose(createTableLamp(createStone('#8C7461')), [0.02, 0, 0.2]);
  return createGroup(
    createNightstand(WALNUT),
    setPose(createGroup(lamp, accessories), [0, NIGHTSTAND_HEIGHT, 0]),
  );
}

function createDressedBench(): Object3D {
  return createGroup(
    createBench(LEATHER, WALNUT, 1.25),
    setPose(createBookStack(['#D9CDB8', '#55605A']), [-0.25, 0.44, 0], -10),
    setPose(createVessel(createGlaze('#DDD6C8'), 'crock', 0.085), [-0.25, 0.44 + 2 * BOOK_THICKNESS, 0]),
  );
}

export const BEDROOM: TemplateScene = {
  id: 'bedroom',
  name: 'Bedroom',
  kind: 'interior',
  paints: [BACK_WALL, PANELING, SIDE_WALL, CEILING, TRIM],
  camera: { position: [-3.55, 1.3, 5], yawDegrees: -25, focalLength: 36, verticalShift: -0.015 },
  lighting: createIndoorLighting(
    [1, 0.33, 0.8],
    [
      { position: [-0.25, 1.55, 2.1], target: [-2, 1.4, 1.3], size: [1.3, 1.4], radiance: 6 },
      { position: [-1.1, 1.7, 5.3], target: [-2, 2, 0], size: [2, 1.9], radiance: 5 },
      { position: [-4.7, 1.7, 1.3], target: [0, 2, 0.8], size: [1.6, 1.8], radiance: 3.6 },
    ],
  ),
  createObjects: () => [
    createRoom({
      side: 'right',
      width: 5,
      depth: 5.7,
      height: HEIGHT,
      backWall: { material: BACK_WALL, windows: [] },
      sideWall: { material: SIDE_WALL, windows: [{ x: [1.1, 2.8], y: [0.75, 2.3] }] },
      ceiling: CEILING,
      trim: TRIM,
    }),
    createPaving(
      { ...createWood('#9B7B5A'), shadeVariation: 0.3 },
      WALNUT,
      FLOORBOARD_BOND,
      [-5, 0],
      [0, 5.7],
    ),
    createPaneling(PANELING, [-5, 0], 1.42),
    setPose(createGardenView(), [0, 0, 1.6], -36),
    mountOnSideWall('right', createCurtains(createFabric('#D9CFBE'), [0.82, 3.1], 2.55, 0.4)),
    setPose(createRug(createFabric('#CBB99B', JUTE), [2.7, 2.3]), [BED_X, 0, 1.95]),
    setPose(
      createBed({
        wood: WALNUT,
        headboard: createFabric('#9C917F'),
        shams: createFabric('#7B8270'),
        blanket: createFabric('#6F7663'),
      }),
      [BED_X, 0, 0.045],
    ),
    setPose(
      createDressedNightstand(
        setPose(
          createGroup(createVessel(createGlaze('#DDD6C8'), 'bottle', 0.16), createCutStems(2, 0.3)),
          [-0.17, 0, 0.33],
        ),
      ),
      [BED_X - 1.18, 0, 0.06],
    ),
    setPose(createDressedNightstand(), [BED_X + 1.18, 0, 0.06]),
    setPose(createDressedBench(), [BED_X, 0.012, 2.52]),
    setPose(createFramedArt(BOTANICAL_PRINT, OAK, [0.5, 0.66], 0.055), [BED_X - 0.3, 1.93, 0]),
    setPose(createFramedArt(ABSTRACT_PRINT, OAK, [0.5, 0.66], 0.055), [BED_X + 0.3, 1.93, 0]),
    setPose(createPaperLantern(0.3, 0.46), [BED_X, HEIGHT, 1.65]),
  ],
};
