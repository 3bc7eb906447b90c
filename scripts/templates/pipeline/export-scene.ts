import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { type BufferGeometry, Color, MathUtils, Matrix4, Vector3 } from 'three';

import type { Size } from '../../../src/core/geometry/types';
import { SKY_IMAGE } from '../materials/sky';
import { createGroup } from '../modeling/part';
import { setRandomSeed } from '../modeling/random';
import type { Lighting, TemplateScene, Triple } from '../modeling/types';
import { getCameraMatrix, SENSOR_HEIGHT_MILLIMETERS } from './camera';
import { collectMeshes } from './collect-meshes';

const SUN_COLOR_HEX = '#FFF2DE';
const AMBIENT_COLOR_HEX = '#EBF2FF';

export interface RenderSettings extends Size {
  readonly sampleCount: number;
}

function parseLinearColor(hex: string): number[] {
  return new Color(hex).toArray();
}

function getLookAtMatrix(position: Triple, target: Triple): number[] {
  const eye = new Vector3(...position);
  return new Matrix4()
    .lookAt(eye, new Vector3(...target), new Vector3(0, 1, 0))
    .setPosition(eye)
    .toArray();
}

/** `properties` are attributes of Blender's light types. */
function describeLights(lighting: Lighting): object[] {
  const sun = {
    type: 'SUN',
    matrix: getLookAtMatrix(lighting.sunDirection, [0, 0, 0]),
    properties: {
      color: parseLinearColor(SUN_COLOR_HEX),
      energy: lighting.sunIrradiance,
      angle: MathUtils.degToRad(lighting.sunDiameterDegrees),
    },
  };
  const areaLights = lighting.areaLights.map(({ position, target, size: [width, height], radiance }) => ({
    type: 'AREA',
    matrix: getLookAtMatrix(position, target),
    properties: {
      color: parseLinearColor(AMBIENT_COLOR_HEX),
      energy: 4 * radiance * width * height,
      shape: 'RECTANGLE',
      size: width,
      size_y: height,
    },
  }));
  return [sun, ...areaLights];
}

function writeGeometry(geometry: BufferGeometry, filePrefix: string): void {
  writeFileSync(`${filePrefix}-index.bin`, Int32Array.from(geometry.index!.array));
  for (const [name, attribute] of Object.entries(geometry.attributes)) {
    writeFileSync(`${filePrefix}-${name}.bin`, attribute.array);
  }
}

/** Writes the input of render_scene.py into `directory`: scene.json, vertex buffers and images. */
export async function exportScene(
  scene: TemplateScene,
  settings: RenderSettings,
  directory: string,
): Promise<void> {
  setRandomSeed(1);
  const meshes = collectMeshes(createGroup(scene.createObjects()));
  meshes.forEach(({ geometry }, index) => writeGeometry(geometry, path.join(directory, `mesh-${index}`)));

  const images = [SKY_IMAGE, ...meshes.flatMap(({ material }) => material.texture ?? [])];
  for (const image of new Map(images.map((source) => [source.name, source])).values()) {
    await image
      .createImage()
      .removeAlpha()
      .png({ compressionLevel: 1 })
      .toFile(path.join(directory, `${image.name}.png`));
  }

  const description = {
    ...settings,
    regionCount: scene.paints.length,
    camera: {
      ...scene.camera,
      sensorHeight: SENSOR_HEIGHT_MILLIMETERS,
      matrix: getCameraMatrix(scene.camera).toArray(),
    },
    lights: describeLights(scene.lighting),
    world: {
      imageName: SKY_IMAGE.name,
      skyRadiance: scene.lighting.skyRadiance,
      ambientColor: parseLinearColor(AMBIENT_COLOR_HEX),
      ambientRadiance: scene.lighting.ambientRadiance,
    },
    meshes: meshes.map(({ geometry, material, matrices }) => ({
      hasNormals: geometry.hasAttribute('normal'),
      matrices: matrices.map((matrix) => matrix.toArray()),
      material: {
        ...material,
        color: parseLinearColor(material.colorHex),
        regionIndex: scene.paints.findIndex((paint) => paint === material),
      },
    })),
  };
  writeFileSync(path.join(directory, 'scene.json'), JSON.stringify(description));
}
