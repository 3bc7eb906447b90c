import type { Object3D } from 'three';

import { createFabric } from '../materials/materials';
import { TICKING_STRIPE } from '../materials/patterns';
import { createBox } from '../modeling/boxes';
import { createGroup, setPose, splitRange } from '../modeling/part';
import type { Material } from '../modeling/types';
import { createPillow } from './cushions';
import { createBedcover } from './drapery';
import { createLegs } from './tables';

const COTTON: Material = { ...createFabric('#CBC7BF'), texture: undefined };

interface BedMaterials {
  readonly wood: Material;
  readonly headboard: Material;
  readonly shams: Material;
  readonly blanket: Material;
}

/** A made double bed, centered on x = 0, with its headboard at z = 0. */
export function createBed({ wood, headboard, shams, blanket }: BedMaterials): Object3D {
  const mattress = { halfWidth: 0.72, footZ: 2.02, top: 0.56 };
  return createGroup(
    createLegs(wood, [-0.72, 0.72], [0.15, 2.02], 0.16, 0.035),
    createBox(wood, [-0.81, 0.81], [0.15, 0.29], [0.05, 2.11], 0.015),
    createBox(wood, [-0.87, 0.87], [0, 1.19], [0, 0.07], 0.015),
    splitRange([-0.84, 0.84], 0.19).map((channel) =>
      createBox(headboard, channel, [0.3, 1.16], [0.02, 0.12], 0.045),
    ),
    createBox(COTTON, [-0.79, 0.79], [0.28, 0.55], [0.1, 2.09], 0.08),
    createBedcover(COTTON, { ...mattress, z: [0.78, 2.4], overhang: 0.38, lift: 0, thickness: 0.025 }),
    createBedcover(COTTON, { ...mattress, z: [0.7, 1.12], overhang: 0.35, lift: 0.022, thickness: 0.045 }),
    createBedcover(blanket, { ...mattress, z: [1.38, 1.98], overhang: 0.47, lift: 0.03, thickness: 0.018 }),
    [-1, 1].flatMap((side) => [
      setPose(createPillow(COTTON, [0.78, 0.54, 0.22]), [side * 0.4, 0.79, 0.25], [-17, 0, side]),
      setPose(createPillow(shams, [0.62, 0.48, 0.2]), [side * 0.35, 0.76, 0.43], [-24, side * -4, -side]),
    ]),
    setPose(
      createPillow(createFabric('#D8CDBA', TICKING_STRIPE), [0.62, 0.33, 0.16]),
      [0, 0.71, 0.61],
      [-26, 0, 1],
    ),
  );
}
