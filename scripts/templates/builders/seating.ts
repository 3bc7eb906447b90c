import type { Object3D } from 'three';

import { createBox } from '../modeling/boxes';
import {
  createArray,
  createGroup,
  createRange,
  getMidpoint,
  insetRange,
  setPose,
  splitRange,
} from '../modeling/part';
import { createDisc, createRod } from '../modeling/surfaces';
import type { Material } from '../modeling/types';
import { createCushion } from './cushions';
import { createLegs } from './tables';

/** Centered on x = 0, with its back at z = 0. The seat is 0.47 m high. */
export function createSofa(fabric: Material, wood: Material, width: number): Object3D {
  const x = createRange(0, width);
  const seats = splitRange(insetRange(x, 0.16), 0.9);
  const seatWidth = seats[0][1] - seats[0][0] - 0.015;
  return createGroup(
    createLegs(wood, insetRange(x, 0.1), [0.1, 0.82], 0.15, 0.026),
    createBox(wood, insetRange(x, 0.015), [0.135, 0.175], [0.02, 0.9], 0.008),
    createBox(fabric, insetRange(x, 0.02), [0.17, 0.31], [0.02, 0.91], 0.025),
    createBox(fabric, insetRange(x, 0.04), [0.2, 0.76], [0, 0.17], 0.05),
    insetRange(x, 0.08).map((armX) =>
      setPose(createCushion(fabric, [0.46, 0.14, 0.92], 0.012), [armX, 0.4, 0.47], [0, 0, 90]),
    ),
    seats.map((seat) =>
      setPose(createCushion(fabric, [seatWidth, 0.14, 0.74], 0.035), [getMidpoint(seat), 0.38, 0.58]),
    ),
    seats.map((seat) =>
      setPose(
        createCushion(fabric, [seatWidth, 0.13, 0.46], 0.06),
        [getMidpoint(seat), 0.68, 0.26],
        [77, 0, 0],
      ),
    ),
  );
}

/** An open wooden frame with loose cushions, centered on the origin and facing +z. */
export function createLoungeChair(upholstery: Material, wood: Material): Object3D {
  const back = createGroup(
    [0.06, 0.5].map((y) => createBox(wood, [-0.3, 0.3], createRange(y, 0.045), [-0.09, -0.065], 0.01)),
    createArray(6, (index) =>
      createRod(wood, [index * 0.11 - 0.275, 0.06, -0.078], [index * 0.11 - 0.275, 0.5, -0.078], 0.009),
    ),
    setPose(createCushion(upholstery, [0.56, 0.09, 0.46], 0.028), [0, 0.33, 0], [90, 0, 0]),
  );
  return createGroup(
    [-0.32, 0.32].flatMap((x) => [
      createRod(wood, [x, 0, 0.34], [x, 0.55, 0.26], 0.013, 0.022),
      createRod(wood, [x, 0, -0.42], [x, 0.51, -0.24], 0.013, 0.022),
      createRod(wood, [x, 0.29, 0.3], [x, 0.24, -0.33], 0.019),
      setPose(
        createBox(wood, [-0.032, 0.032], [-0.013, 0.013], [-0.35, 0.34], 0.013),
        [x, 0.54, 0],
        [-4.5, 0, 0],
      ),
    ]),
    createBox(wood, [-0.32, 0.32], [0.265, 0.31], [0.28, 0.305], 0.008),
    setPose(createCushion(upholstery, [0.57, 0.11, 0.58], 0.025), [0, 0.35, 0.04], [-5, 0, 0]),
    setPose(back, [0, 0.28, -0.2], [-18, 0, 0]),
  );
}

export function createStool(wood: Material, height: number): Object3D {
  const stretcherY = height * 0.35;
  return createGroup(
    createDisc(wood, 0.17, [height - 0.04, height]),
    createArray(4, (index) => {
      const leg = createRod(wood, [0.2, 0, 0], [0.11, height - 0.03, 0], 0.014, 0.02);
      const stretcher = createRod(wood, [0.168, stretcherY, 0], [0, stretcherY, 0.168], 0.01);
      return setPose(createGroup(leg, stretcher), [0, 0, 0], 45 + index * 90);
    }),
  );
}

export function createBench(upholstery: Material, wood: Material, width: number): Object3D {
  const x = createRange(0, width);
  return createGroup(
    createLegs(wood, insetRange(x, 0.08), [-0.13, 0.13], 0.34, 0.023),
    createBox(wood, x, [0.32, 0.36], [-0.19, 0.19], 0.01),
    setPose(createCushion(upholstery, [width - 0.02, 0.07, 0.37], 0.014), [0, 0.395, 0]),
  );
}
