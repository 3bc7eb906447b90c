import { type Object3D, Vector3 } from 'three';
import { mergeVertices } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { createRoundedBoxGeometry } from '../modeling/boxes';
import { createArray, createGroup, Part } from '../modeling/part';
import { sampleCreases, sampleNoise, sampleRange } from '../modeling/random';
import { createSurface, createTube } from '../modeling/surfaces';
import type { Material, Pair, Triple } from '../modeling/types';

/** A closed loop around the square from -1 to 1. */
function traceSquare(pointsPerSide: number): Pair[] {
  const steps = createArray(pointsPerSide, (index) => -Math.cos((Math.PI * index) / pointsPerSide));
  return [
    ...steps.map((step): Pair => [step, -1]),
    ...steps.map((step): Pair => [1, step]),
    ...steps.map((step): Pair => [-step, 1]),
    ...steps.map((step): Pair => [-1, -step]),
    [-1, -1],
  ];
}

/** A knife-edge pillow, centered on the origin and facing +z. */
export function createPillow(material: Material, [width, height, thickness]: Triple): Object3D {
  const seed = sampleRange(0, 100);
  const getPoint = (x: number, y: number, side: number): Triple => {
    const fullness = Math.max(0, (1 - Math.abs(x) ** 2.4) * (1 - Math.abs(y) ** 2.4)) ** 0.48;
    const seamPuckers =
      sampleNoise(x * 7, y * 1.2, seed) * y ** 4 + sampleNoise(x * 1.2, y * 7, seed + 9) * x ** 4;
    const relief =
      0.2 * sampleNoise(x * 1.3, y * 1.3, seed) -
      0.13 * sampleCreases(x * 1.5, y * 1.1, seed) +
      0.3 * seamPuckers;
    const topSag = 0.07 * Math.exp(-5 * x ** 2) * Math.max(0, y) ** 2;
    return [
      (width / 2) * (x * (0.91 + 0.09 * y ** 2) + 0.035 * sampleNoise(x, y * 1.7, seed + 3)),
      (height / 2) * (y * (0.93 + 0.07 * x ** 2) - topSag + 0.035 * sampleNoise(x * 1.7, y, seed + 5)),
      (thickness / 2) *
        (side * fullness * (1 - 0.18 * y + relief) + 0.22 * sampleNoise(x * 1.2, y * 1.2, seed + 7)),
    ];
  };
  return createGroup(
    [-1, 1].map((side) =>
      createSurface(material, [64, 64], [width, height], (u, v) =>
        getPoint(side * easeEdges(u), easeEdges(v), side),
      ),
    ),
    createTube(
      material,
      traceSquare(12).map(([x, y]) => getPoint(x, y, 0)),
      0.0035,
    ),
  );
}

/** Maps 0..1 to -1..1 with finer steps near the ends, where a pillow curves most. */
function easeEdges(fraction: number): number {
  return 0.45 * (2 * fraction - 1) - 0.55 * Math.cos(Math.PI * fraction);
}

/** A piped box cushion, centered on the origin, whose top and bottom bulge by `crown`. */
export function createCushion(material: Material, size: Triple, crown: number): Object3D {
  const seed = sampleRange(0, 100);
  const radius = Math.min(0.04, size[1] * 0.35);
  const halfSize = new Vector3(...size).multiplyScalar(0.5);
  const deformPoint = (point: Vector3): Triple => {
    const { x, y, z } = point.clone().divide(halfSize);
    const dome = (1 - Math.abs(x) ** 3) * (1 - Math.abs(z) ** 3);
    const puckers = 0.007 * sampleNoise(point.x * 19, point.z * 3, seed) * z ** 4;
    const relief =
      0.014 * sampleNoise(point.x * 4, point.z * 4, seed) -
      0.009 * sampleCreases(point.x * 3, point.z * 5, seed) +
      puckers;
    const sideBulge = 0.012 * (1 - y ** 2);
    return [
      point.x + x * sideBulge,
      point.y + y * (crown * dome + relief * Math.min(1, crown / 0.03)),
      point.z + z * (sideBulge + puckers * 0.6),
    ];
  };
  const geometry = mergeVertices(createRoundedBoxGeometry(size, radius, 3, 40).deleteAttribute('normal'));
  const { position } = geometry.attributes;
  for (let vertex = 0; vertex < position.count; vertex++) {
    position.setXYZ(vertex, ...deformPoint(new Vector3().fromBufferAttribute(position, vertex)));
  }
  geometry.computeVertexNormals();
  const core = halfSize.clone().subScalar(radius);
  const pipings = [-1, 1].map((y) => {
    const points = traceSquare(14).map(([x, z]) => {
      const corner = new Vector3(x, y, z).multiply(halfSize);
      const center = corner.clone().clamp(core.clone().negate(), core);
      return deformPoint(corner.sub(center).setLength(radius).add(center));
    });
    return createTube(material, points, 0.0045);
  });
  return createGroup(new Part(geometry, material), pipings);
}
