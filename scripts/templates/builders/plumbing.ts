import type { Object3D } from 'three';

import { BRASS, PORCELAIN } from '../materials/materials';
import { createArray, createGroup } from '../modeling/part';
import { createDisc, createRod, createSpline, createSurface, createTube } from '../modeling/surfaces';
import type { Pair, Triple } from '../modeling/types';

/** A gooseneck faucet on the origin whose spout reaches toward +z. */
export function createFaucet(stemHeight: number, projection: number): Object3D {
  const arc = createArray(9, (index): Triple => {
    const angle = (index * Math.PI) / 8;
    return [0, stemHeight + (projection / 2) * Math.sin(angle), (projection / 2) * (1 - Math.cos(angle))];
  });
  const valveY = Math.max(0.05, stemHeight - 0.17);
  return createGroup(
    createDisc(BRASS, 0.028, [0, 0.014]),
    createRod(BRASS, [0, 0, 0], arc[0], 0.012),
    createTube(BRASS, [...arc, [0, stemHeight - 0.03, projection]], 0.012),
    createRod(BRASS, [-0.08, valveY, 0], [0.08, valveY, 0], 0.011),
    [-1, 1].flatMap((side) => [
      createRod(BRASS, [side * 0.08, valveY - 0.05, 0], [side * 0.08, valveY + 0.04, 0], 0.017, 0.012),
      createRod(BRASS, [side * 0.08, valveY + 0.03, 0], [side * 0.14, valveY + 0.036, 0.02], 0.005),
    ]),
  );
}

/** A freestanding double-ended tub, centered on the origin, with its length along x. */
export function createBathtub(length: number, width: number): Object3D {
  const insetsAndHeights: Pair[] = [
    [0.19, 0],
    [0.14, 0.03],
    [0.075, 0.2],
    [0.035, 0.42],
    [0.018, 0.54],
    [0, 0.575],
    [0.012, 0.595],
    [0.04, 0.59],
    [0.06, 0.52],
    [0.11, 0.22],
    [0.22, 0.1],
    [width / 2, 0.09],
  ];
  const profile = createSpline(insetsAndHeights.map(([inset, y]) => [inset, y, 0]));
  return createSurface(PORCELAIN, [160, 90], [1, 1], (u, v) => {
    const { x: inset, y } = profile.getPoint(v);
    const [x, z] = [-Math.sin(u * 2 * Math.PI), -Math.cos(u * 2 * Math.PI)].map(
      (value) => Math.sign(value) * Math.abs(value) ** 0.78,
    );
    return [x * (length / 2 - inset * 1.7), y * (1 + 0.13 * x ** 4), z * (width / 2 - inset)];
  });
}
