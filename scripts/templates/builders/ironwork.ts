import { type Object3D, Vector3 } from 'three';

import { BLACK_METAL } from '../materials/materials';
import { createArray, createGroup } from '../modeling/part';
import { createEllipsoid, createRod } from '../modeling/surfaces';
import type { Triple } from '../modeling/types';

/** A railing whose foot runs from `start` to `end`, level or along steps. */
export function createIronRailing(start: Triple, end: Triple, height: number): Object3D {
  const [startPoint, endPoint] = [new Vector3(...start), new Vector3(...end)];
  const barCount = Math.round(startPoint.distanceTo(endPoint) / 0.12);
  const getPoint = (fraction: number, rise: number): Triple => {
    const { x, y, z } = startPoint.clone().lerp(endPoint, fraction);
    return [x, y + rise, z];
  };
  return createGroup(
    createRod(BLACK_METAL, getPoint(0, height), getPoint(1, height), 0.022),
    [0.1, height - 0.12].map((rise) => createRod(BLACK_METAL, getPoint(0, rise), getPoint(1, rise), 0.012)),
    createArray(barCount, (index) =>
      createRod(BLACK_METAL, getPoint(index / barCount, -0.05), getPoint(index / barCount, height), 0.009),
    ),
    [0, 1].flatMap((fraction) => [
      createRod(BLACK_METAL, getPoint(fraction, -0.05), getPoint(fraction, height + 0.06), 0.024),
      createEllipsoid(BLACK_METAL, getPoint(fraction, height + 0.09), [0.04, 0.045, 0.04]),
    ]),
  );
}
