import type { Object3D } from 'three';

import { createBox } from '../modeling/boxes';
import { createGroup, createRange, splitRange } from '../modeling/part';
import type { Material, Pair } from '../modeling/types';

function createCapRail(material: Material, x: Pair, height: number): Object3D {
  return createGroup(
    createBox(material, x, [height - 0.1, height - 0.01], [0, 0.019]),
    createBox(material, x, [height - 0.022, height], [0, 0.042], 0.005),
  );
}

/** Board-and-batten wainscot on a wall at z = 0. */
export function createPaneling(material: Material, x: Pair, height: number): Object3D {
  return createGroup(
    createBox(material, x, [0, height - 0.02], [0, 0.003], 0),
    splitRange(x, 0.42).map(([start]) =>
      createBox(material, createRange(start, 0.075), [0, height - 0.1], [0, 0.0185]),
    ),
    createCapRail(material, x, height),
  );
}

/** Tongue-and-groove wainscot on a wall at z = 0. */
export function createBeadboard(material: Material, x: Pair, height: number): Object3D {
  return createGroup(
    splitRange(x, 0.095).map((board) =>
      createBox(material, board, [0, height - 0.02], [-0.01, 0.007], 0.006),
    ),
    createCapRail(material, x, height),
  );
}
