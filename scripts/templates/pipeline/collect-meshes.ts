import { BufferAttribute, type BufferGeometry, Matrix4, type Object3D, Triangle, Vector3 } from 'three';
import { mergeGeometries } from 'three/examples/jsm/utils/BufferGeometryUtils.js';

import { createArray, Part } from '../modeling/part';
import { sampleRange } from '../modeling/random';
import type { Material } from '../modeling/types';

interface RenderMesh {
  readonly geometry: BufferGeometry;
  readonly material: Material;
  readonly matrices: Matrix4[];
}

/** Projects each triangle of a non-indexed geometry along its dominant axis. `axisOrder` ranks the axes as u, then v. */
function addBoxProjection(
  geometry: BufferGeometry,
  axisOrder: readonly number[],
  offset: readonly number[],
): void {
  const { position } = geometry.attributes;
  const uvs = new Float32Array(position.count * 2);
  const [triangle, normal] = [new Triangle(), new Vector3()];
  for (let first = 0; first < position.count; first += 3) {
    const magnitudes = triangle
      .setFromAttributeAndIndices(position, first, first + 1, first + 2)
      .getNormal(normal)
      .toArray()
      .map(Math.abs);
    const normalAxis = magnitudes.indexOf(Math.max(...magnitudes));
    const axes = axisOrder.filter((axis) => axis !== normalAxis);
    for (let vertex = first; vertex < first + 3; vertex++) {
      uvs.set(
        axes.map((axis, index) => position.getComponent(vertex, axis) + offset[index]),
        vertex * 2,
      );
    }
  }
  geometry.setAttribute('uv', new BufferAttribute(uvs, 2));
}

function addGrainProjection(geometry: BufferGeometry): void {
  geometry.computeBoundingBox();
  const size = geometry.boundingBox!.getSize(new Vector3()).toArray();
  const axesByLength = [0, 1, 2].sort((first, second) => size[second] - size[first]);
  addBoxProjection(geometry, axesByLength, [sampleRange(0, 10), sampleRange(0, 10)]);
}

/** A copy of the part's geometry, transformed by `matrix`, that has indices, uvs and colors. */
function bakeGeometry({ geometry: source, material }: Part, matrix: Matrix4): BufferGeometry {
  const needsProjection = material.texture && !source.hasAttribute('uv');
  const geometry = needsProjection && source.index ? source.toNonIndexed() : source.clone();
  const vertexCount = geometry.attributes.position.count;
  if (needsProjection && material.texture.followsGrain) addGrainProjection(geometry);
  geometry.applyMatrix4(matrix);
  if (needsProjection && !material.texture.followsGrain) addBoxProjection(geometry, [0, 2, 1], [0, 0]);
  if (!geometry.hasAttribute('uv'))
    geometry.setAttribute('uv', new BufferAttribute(new Float32Array(vertexCount * 2), 2));
  if (!geometry.hasAttribute('color')) {
    const shade = 1 - sampleRange(0, material.shadeVariation ?? 0);
    geometry.setAttribute('color', new BufferAttribute(new Float32Array(vertexCount * 3).fill(shade), 3));
  }
  return geometry.index ? geometry : geometry.setIndex(createArray(vertexCount, (index) => index));
}

function appendValue<Key, Value>(valuesByKey: Map<Key, Value[]>, key: Key, value: Value): void {
  if (!valuesByKey.has(key)) valuesByKey.set(key, []);
  valuesByKey.get(key)!.push(value);
}

/** Merges the parts under `root` by material, and groups instances by geometry. */
export function collectMeshes(root: Object3D): RenderMesh[] {
  const geometriesByMaterial = new Map<Material, BufferGeometry[]>();
  const instancesByGeometry = new Map<BufferGeometry, Part[]>();
  root.updateMatrixWorld();
  root.traverse((part) => {
    if (!(part instanceof Part)) return;
    if (part.isInstance) appendValue(instancesByGeometry, part.geometry, part);
    else appendValue(geometriesByMaterial, part.material, bakeGeometry(part, part.matrixWorld));
  });
  const mergedMeshes = [...geometriesByMaterial].flatMap(([material, geometries]) =>
    [true, false]
      .map((hasNormals) => geometries.filter((geometry) => geometry.hasAttribute('normal') === hasNormals))
      .filter((batch) => batch.length > 0)
      .map((batch) => ({ geometry: mergeGeometries(batch), material, matrices: [new Matrix4()] })),
  );
  const instancedMeshes = [...instancesByGeometry.values()].map((parts) => ({
    geometry: bakeGeometry(parts[0], new Matrix4()),
    material: parts[0].material,
    matrices: parts.map((part) => part.matrixWorld),
  }));
  return [...mergedMeshes, ...instancedMeshes];
}
