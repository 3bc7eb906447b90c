import type { Object3D } from 'three';

import { BRASS } from '../materials/materials';
import { createBox, createFrame } from '../modeling/boxes';
import { createArray, createGroup, getMidpoint, insetRange, setPose, splitRange } from '../modeling/part';
import { createDisc, createRod } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';

/** Four tapered legs that splay outward from the corners of `x` by `z`. */
export function createLegs(wood: Material, x: Pair, z: Pair, height: number, radius: number): Object3D {
  const [footX, footZ] = [x, z].map((range) => insetRange(range, -height * 0.08));
  return createGroup(
    [0, 1].flatMap((column) =>
      [0, 1].map((row) =>
        createRod(wood, [footX[column], 0, footZ[row]], [x[column], height, z[row]], radius * 0.58, radius),
      ),
    ),
  );
}

export function createRoundTable(wood: Material, radius: number, height: number): Object3D {
  return createGroup(
    createDisc(wood, radius, [height - 0.03, height]),
    createDisc(wood, radius * 0.75, [height - 0.06, height - 0.03]),
    createArray(3, (index) =>
      setPose(
        createRod(wood, [radius * 0.82, 0, 0], [radius * 0.6, height - 0.04, 0], 0.014, 0.026),
        [0, 0, 0],
        index * 120,
      ),
    ),
  );
}

export const NIGHTSTAND_HEIGHT = 0.56;

/** Centered on x = 0, with its back at z = 0. */
export function createNightstand(wood: Material): Object3D {
  const x: Pair = [-0.26, 0.26];
  const y: Pair = [0.22, NIGHTSTAND_HEIGHT];
  return createGroup(
    createLegs(wood, insetRange(x, 0.05), [0.05, 0.35], y[0], 0.02),
    createFrame(wood, x, y, [0, 0.4], 0.02),
    splitRange(insetRange(y, 0.02), 0.15).flatMap((drawer) => [
      createBox(wood, insetRange(x, 0.023), insetRange(drawer, 0.003), [0.02, 0.394]),
      createRod(BRASS, [0, getMidpoint(drawer), 0.39], [0, getMidpoint(drawer), 0.42], 0.006, 0.014),
    ]),
  );
}
