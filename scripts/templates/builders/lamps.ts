import { MathUtils, type Object3D } from 'three';

import { BLACK_METAL, BRASS, createMatte, OPAL_GLASS } from '../materials/materials';
import { createGroup, setPose } from '../modeling/part';
import {
  createDisc,
  createEllipsoid,
  createLathe,
  createRod,
  createSurface,
  createTube,
} from '../modeling/surfaces';
import type { Material } from '../modeling/types';
import { createVessel } from './decor';

const SHADE_PAPER: Material = { ...createMatte('#F0E6D4'), translucency: 0.3, emission: 0.1 };

function createPleatedShade(bottomRadius: number, topRadius: number, height: number): Object3D {
  const pleatCount = 44;
  return createSurface(SHADE_PAPER, [pleatCount * 4, 1], [bottomRadius * 6, height], (u, v) => {
    const angle = u * 2 * Math.PI;
    const radius = MathUtils.lerp(bottomRadius, topRadius, v) * (1 + 0.022 * Math.sin(angle * pleatCount));
    return [radius * Math.sin(angle), v * height, radius * Math.cos(angle)];
  });
}

export function createTableLamp(baseMaterial: Material): Object3D {
  return createGroup(
    createVessel(baseMaterial, 'jar', 0.28),
    createRod(BRASS, [0, 0.24, 0], [0, 0.38, 0], 0.012),
    setPose(createPleatedShade(0.2, 0.11, 0.21), [0, 0.32, 0]),
  );
}

/** A ribbed paper lantern whose center hangs `drop` below the origin. */
export function createPaperLantern(radius: number, drop: number): Object3D {
  return createGroup(
    createDisc(BLACK_METAL, 0.05, [-0.02, 0]),
    createRod(BLACK_METAL, [0, 0, 0], [0, -drop, 0], 0.003),
    createSurface(SHADE_PAPER, [64, 160], [radius * 6, radius * 3], (u, v) => {
      const latitude = (v - 0.5) * 2.8;
      const distance = radius * (1 - 0.014 * Math.abs(Math.sin(v * Math.PI * 26)));
      const ringRadius = distance * Math.cos(latitude);
      return [
        -ringRadius * Math.sin(u * 2 * Math.PI),
        distance * 0.66 * Math.sin(latitude) - drop,
        -ringRadius * Math.cos(u * 2 * Math.PI),
      ];
    }),
  );
}

/** Crossed brass arms with a globe at each end, `drop` below the origin. */
export function createGlobeChandelier(drop: number): Object3D {
  return createGroup(
    createDisc(BRASS, 0.06, [-0.025, 0]),
    createRod(BRASS, [0, 0, 0], [0, -drop - 0.02, 0], 0.008),
    [0, 1, 2].map((index) => {
      const arm = createGroup(
        createRod(BRASS, [-0.36, 0, 0], [0.36, 0, 0], 0.006),
        [-1, 1].map((side) => createRod(BRASS, [side * 0.31, 0, 0], [side * 0.35, 0, 0], 0.016, 0.028)),
        [-1, 1].map((side) => createEllipsoid(OPAL_GLASS, [side * 0.4, 0, 0], [0.065, 0.065, 0.065])),
      );
      return setPose(arm, [0, index * 0.05 - drop, 0], [0, index * 60, (index - 1) * 13]);
    }),
  );
}

/** A metal dome whose rim hangs `drop` below the origin. */
export function createDomePendant(material: Material, drop: number): Object3D {
  const shade = createGroup(
    createLathe(material, [
      [0.175, 0],
      [0.165, 0.045],
      [0.115, 0.115],
      [0.04, 0.148],
      [0, 0.15],
    ]),
    createDisc(BRASS, 0.024, [0.14, 0.215]),
    createEllipsoid(OPAL_GLASS, [0, 0.035, 0], [0.045, 0.045, 0.045]),
  );
  return createGroup(
    createDisc(BRASS, 0.055, [-0.022, 0]),
    createRod(BRASS, [0, 0, 0], [0, 0.2 - drop, 0], 0.005),
    setPose(shade, [0, -drop, 0]),
  );
}

/** Mounted at the origin of a wall at z = 0. */
export function createGlobeSconce(): Object3D {
  return createGroup(
    setPose(createDisc(BRASS, 0.05, [0, 0.016]), [0, 0, 0], [90, 0, 0]),
    createTube(
      BRASS,
      [
        [0, 0, 0],
        [0, 0, 0.07],
        [0, 0.02, 0.105],
        [0, 0.07, 0.11],
      ],
      0.007,
    ),
    createRod(BRASS, [0, 0.05, 0.11], [0, 0.085, 0.11], 0.018, 0.03),
    createEllipsoid(OPAL_GLASS, [0, 0.14, 0.11], [0.066, 0.066, 0.066]),
  );
}

/** An outdoor lantern, mounted at the origin of a wall at z = 0. */
export function createWallLantern(): Object3D {
  const corners = [
    [-1, -1],
    [-1, 1],
    [1, -1],
    [1, 1],
  ];
  const lantern = createGroup(
    corners.map(([x, z]) =>
      createRod(BLACK_METAL, [x * 0.05, -0.2, z * 0.05], [x * 0.08, 0.1, z * 0.08], 0.009),
    ),
    createRod(BLACK_METAL, [0, 0.1, 0], [0, 0.2, 0], 0.135, 0.02),
    createDisc(BLACK_METAL, 0.08, [-0.22, -0.2]),
    createRod(OPAL_GLASS, [0, -0.2, 0], [0, 0.05, 0], 0.035),
  );
  return createGroup(
    setPose(lantern, [0, 0, 0.17]),
    createTube(
      BLACK_METAL,
      [
        [0, 0.1, 0],
        [0, 0.27, 0.08],
        [0, 0.2, 0.17],
      ],
      0.012,
    ),
    createRod(BLACK_METAL, [0, 0.1, 0], [0, 0.1, 0.04], 0.06),
  );
}
