import type { Object3D } from 'three';

import { BLACK_METAL, BRASS, createGlaze, OAK } from '../materials/materials';
import { createBox, createFrame } from '../modeling/boxes';
import {
  createArray,
  createGroup,
  createRange,
  getMidpoint,
  insetRange,
  setPose,
  splitRange,
} from '../modeling/part';
import { createDisc, createLathe, createPrism, createRod } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';
import { createBarHandle } from './cabinets';

const STEEL: Material = { colorHex: '#C4C4C2', roughness: 0.32, metallic: 1 };

function createCasserole(enamel: Material): Object3D {
  return createGroup(
    createLathe(enamel, [
      [0.08, 0],
      [0.112, 0.012],
      [0.122, 0.06],
      [0.124, 0.11],
    ]),
    createLathe(enamel, [
      [0.122, 0.11],
      [0.129, 0.116],
      [0.11, 0.132],
      [0.06, 0.146],
      [0, 0.15],
    ]),
    createBox(enamel, [-0.16, 0.16], [0.088, 0.102], [-0.04, 0.04], 0.007),
    createRod(BRASS, [0, 0.145, 0], [0, 0.175, 0], 0.008, 0.022),
  );
}

/** A gas range 0.76 m wide, centered on x = 0, with its back at z = 0. */
export function createRangeCooker(): Object3D {
  const x = createRange(0, 0.755);
  const grates = splitRange(insetRange(x, 0.02), 0.24).flatMap((grate) => [
    createFrame(BLACK_METAL, insetRange(grate, 0.003), [-0.57, -0.07], [0, 0.028], 0.012),
    createBox(BLACK_METAL, createRange(getMidpoint(grate), 0.012), [-0.57, -0.07], [0.016, 0.029]),
    ...[-0.45, -0.32, -0.19].map((y) => createBox(BLACK_METAL, grate, createRange(y, 0.012), [0.016, 0.03])),
  ]);
  return createGroup(
    createBox(BLACK_METAL, insetRange(x, 0.005), [0, 0.9], [0, 0.56]),
    createBox(STEEL, x, [0.07, 0.2], [0.55, 0.6], 0.005),
    createBox(STEEL, x, [0.21, 0.76], [0.55, 0.62], 0.008),
    createBox(createGlaze('#121314'), insetRange(x, 0.13), [0.33, 0.6], [0.6, 0.622]),
    createBox(STEEL, x, [0.775, 0.915], [0, 0.635], 0.014),
    createBarHandle(insetRange(x, 0.05), 0.7, 0.62),
    splitRange(insetRange(x, 0.03), 0.115).map((bay) =>
      setPose(createDisc(BRASS, 0.021, [0, 0.035]), [getMidpoint(bay), 0.84, 0.635], [90, 0, 0]),
    ),
    setPose(createGroup(grates), [0, 0.915, 0], [-90, 0, 0]),
    setPose(createCasserole(createGlaze('#8A4D35')), [0.17, 0.945, 0.4], 15),
  );
}

/** A plaster hood with concave sides and an oak band, centered on x = 0. */
export function createRangeHood(plaster: Material, [bottom, top]: Pair): Object3D {
  const rightSide = createArray(25, (index): Pair => [
    0.27 + 0.15 * (1 - index / 24) ** 2.6,
    bottom + 0.1 + ((top - bottom - 0.1) * index) / 24,
  ]);
  return createGroup(
    createPrism(plaster, [...rightSide, ...rightSide.map(([x, y]): Pair => [-x, y]).reverse()], [0, 0.42]),
    createBox(OAK, [-0.435, 0.435], [bottom, bottom + 0.1], [0, 0.44], 0.004),
    createBox(STEEL, [-0.38, 0.38], [bottom - 0.004, bottom], [0.04, 0.4], 0),
  );
}
