import type { Object3D } from 'three';

import { createDoorPair, MARBLE } from '../builders/cabinets';
import { createFramedArt, createRug, createVessel } from '../builders/decor';
import { createDrapedCloth } from '../builders/drapery';
import { createCutStems, createOliveTree, createPottedPlant } from '../builders/house-plants';
import { createPanelDoor } from '../builders/joinery';
import { createGlobeSconce } from '../builders/lamps';
import { createBeadboard } from '../builders/paneling';
import { createBathtub, createFaucet } from '../builders/plumbing';
import { createGardenView, createRoom, mountOnSideWall } from '../builders/room';
import { createStool } from '../builders/seating';
import { createLegs } from '../builders/tables';
import { ABSTRACT_PRINT, BOTANICAL_PRINT } from '../materials/artwork';
import {
  BRASS,
  createCeilingPlane,
  createFabric,
  createGlaze,
  createPaint,
  createStone,
  createWallPlane,
  OAK,
  PORCELAIN,
  WALNUT,
} from '../materials/materials';
import { JUTE } from '../materials/patterns';
import { BOUCLE, getAppTexture } from '../materials/textures';
import { createBox } from '../modeling/boxes';
import { createArray, createGroup, createRange, insetRange, setPose } from '../modeling/part';
import { createDisc, createPrism } from '../modeling/surfaces';
import type { Material, Pair, TemplateScene } from '../modeling/types';
import { createIndoorLighting } from './lighting';

const [WIDTH, DEPTH, HEIGHT] = [4.4, 4.6, 2.85];
const WAINSCOT_HEIGHT = 1.08;

const BACK_WALL = createPaint('Back wall', '#CCD1CE', createWallPlane([0, 0], [3, 0], HEIGHT));
const SIDE_WALL = createPaint('Side wall', '#CCD1CE', createWallPlane([0, 3], [0, 0], HEIGHT));
const WAINSCOT = createPaint('Wainscot', '#D8D6CF', BACK_WALL.plane);
const VANITY = createPaint('Vanity', '#959D9E', createWallPlane([1.95, 0.52], [2.77, 0.52], 0.79));
const CEILING = createPaint('Ceiling', '#E0DFDB', createCeilingPlane([0, 3], HEIGHT));
const TRIM = createPaint('Trim', '#DEDDD8');
const MIRROR: Material = { colorHex: '#F2F4F3', roughness: 0, metallic: 1 };
const TOWELING = createFabric('#B99C7C', BOUCLE);

function createCheckeredFloor(): Object3D {
  const [tileSize, tileCount] = [0.36, 18];
  const marbles = ['#E9E4DA', '#8A8884'].map((colorHex): Material => ({
    ...MARBLE,
    colorHex,
    roughness: 0.28,
    shadeVariation: 0.12,
    texture: { ...getAppTexture('stone-marble'), followsGrain: true },
  }));
  const tiles = createArray(tileCount ** 2, (index) => {
    const [column, row] = [index % tileCount, Math.floor(index / tileCount)];
    const [x, z] = [column, row].map((step) =>
      createRange((step - (tileCount - 1) / 2) * tileSize, tileSize - 0.001),
    );
    return createBox(marbles[(column + row) % 2], x, [-0.02, 0], z);
  });
  return setPose(createGroup(tiles), [WIDTH / 2, 0, DEPTH / 2], 45);
}

function createVanity(): Object3D {
  const x = createRange(0, 0.82);
  const top = 0.82;
  const mirrorY = 1.58;
  const mirrorOutline = createArray(96, (index): Pair => [
    0.31 * Math.cos((index * Math.PI) / 48),
    mirrorY + 0.31 * Math.sin((index * Math.PI) / 48),
  ]);
  return createGroup(
    createLegs(VANITY, insetRange(x, 0.04), [0.06, 0.44], 0.17, 0.028),
    createDoorPair(VANITY, x, [0.16, top - 0.03], 0.48, 0.62),
    createBox(MARBLE, insetRange(x, -0.02), [top - 0.03, top], [0, 0.525], 0.004),
    setPose(createVessel(PORCELAIN, 'bowl', 0.13), [0, top, 0.31]),
    setPose(createFaucet(0.21, 0.16), [0, top, 0.08]),
    setPose(createVessel(createGlaze('#5A3416'), 'bottle', 0.16), [0.3, top, 0.2]),
    setPose(
      createGroup(
        createVessel(createStone('#CDBFA9'), 'jar', 0.14),
        createCutStems(3, 0.36, ['#56735E', '#93AC94']),
      ),
      [-0.31, top, 0.17],
    ),
    setPose(createDisc(BRASS, 0.325, [0, 0.028]), [0, mirrorY, 0], [90, 0, 0]),
    createPrism(MIRROR, mirrorOutline, [0.02, 0.029]),
    [-0.16, 0.16].map((sconceX) => setPose(createGlobeSconce(), [sconceX, 2.2, 0], [0, 0, 180])),
  );
}

function createDressedTub(): Object3D {
  const towelPath: Pair[] = [
    [0.27, 0.38],
    [0.31, 0.55],
    [0.335, 0.602],
    [0.375, 0.603],
    [0.392, 0.56],
    [0.39, 0.42],
    [0.385, 0.2],
  ];
  return createGroup(
    createBathtub(1.62, 0.76),
    createDrapedCloth(TOWELING, [-0.02, 0.3], towelPath, 0.012),
    setPose(createFaucet(0.8, 0.22), [-0.1, 0, -0.42]),
  );
}

function createDressedStool(): Object3D {
  const height = 0.42;
  const linen = createFabric('#DDD8CD', BOUCLE);
  return createGroup(
    createStool(OAK, height),
    createArray(4, (index) =>
      setPose(
        createBox(linen, [-0.13, 0.13], [0, 0.03], [-0.1, 0.1], 0.015),
        [0, height + index * 0.026, 0],
        index < 2 ? 10 : 22,
      ),
    ),
  );
}

/** The mirror shows only this wall, so that no unpainted reflection of a region is visible. */
function createReflectedWall(): Object3D {
  return createGroup(
    createBox(
      { ...createGlaze('#FFFFFF'), roughness: 0.5, texture: getAppTexture('tile-subway-white') },
      [-WIDTH, 0],
      [0, HEIGHT],
      [0, 0.01],
      0,
    ),
    createPanelDoor(OAK, { x: [-1.3, -0.45], y: [0, 2.15] }, 0.07),
    setPose(createFramedArt(ABSTRACT_PRINT, WALNUT, [0.45, 0.6], 0.05), [-1.8, 1.85, 0.01]),
  );
}

export const BATHROOM: TemplateScene = {
  id: 'bathroom',
  name: 'Bathroom',
  kind: 'interior',
  paints: [BACK_WALL, SIDE_WALL, WAINSCOT, VANITY, CEILING, TRIM],
  camera: { position: [3.2, 1.25, 4.4], yawDegrees: 24.8, focalLength: 36, verticalShift: 0.005 },
  lighting: createIndoorLighting(
    [1, 0.3, 0.62],
    [
      { position: [4.2, 1.6, 2.3], target: [0, 1.4, 0.9], size: [1.4, 1.5], radiance: 10 },
      { position: [0.25, 1.7, 3.4], target: [3, 1.7, 1.6], size: [0.8, 1.7], radiance: 5 },
      { position: [1.05, 1.8, 0.1], target: [0.9, 1.4, 2], size: [0.8, 1], radiance: 3.5 },
    ],
  ),
  createObjects: () => [
    createRoom({
      side: 'left',
      width: WIDTH,
      depth: DEPTH,
      height: HEIGHT,
      backWall: { material: BACK_WALL, windows: [{ x: [0.64, 1.44], y: [1.19, 2.3] }] },
      sideWall: { material: SIDE_WALL, windows: [] },
      oppositeWindows: [{ x: [1.5, 3.1], y: [0.9, 2.3] }],
      ceiling: CEILING,
      trim: TRIM,
    }),
    createCheckeredFloor(),
    createBeadboard(WAINSCOT, [0, WIDTH], WAINSCOT_HEIGHT),
    mountOnSideWall(
      'left',
      createBeadboard(WAINSCOT, [-DEPTH, 0], WAINSCOT_HEIGHT - 0.0005),
      setPose(createFramedArt(BOTANICAL_PRINT, OAK, [0.42, 0.56], 0.05), [-0.45, 1.85, 0]),
    ),
    setPose(createGardenView(), [1, 0, -3], 22),
    setPose(createDressedTub(), [1, 0, 0.54]),
    setPose(createVanity(), [2.36, 0, 0.02]),
    setPose(createDressedStool(), [0.95, 0, 1.2]),
    setPose(createPottedPlant(createStone('#A98466'), 0.18, 0.36, createOliveTree(1.2)), [0.4, 0, 1.2]),
    setPose(createRug(createFabric('#CBB99B', JUTE), [1.25, 0.66]), [2.1, 0, 1.25], 2),
    setPose(createReflectedWall(), [0, 0, DEPTH], 180),
  ],
};
