import { execFileSync, type ExecFileSyncOptions } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { TemplateScene } from '../modeling/types';
import { exportScene, type RenderSettings } from './export-scene';

export interface RenderPasses {
  /** Linear RGB. */
  readonly radiance: Float32Array;
  /** For each of the scene's paints, the fraction of each pixel that it covers. */
  readonly coverages: readonly Float32Array[];
}

interface RenderOptions extends RenderSettings {
  readonly denoiserPath: string;
  readonly threadCount: number;
}

function readPass(directory: string, name: string): Float32Array {
  return new Float32Array(new Uint8Array(readFileSync(path.join(directory, `${name}.f32`))).buffer);
}

export async function renderPasses(
  scene: TemplateScene,
  { denoiserPath, threadCount, ...settings }: RenderOptions,
): Promise<RenderPasses> {
  const directory = mkdtempSync(path.join(tmpdir(), `template-${scene.id}-`));
  const processOptions: ExecFileSyncOptions = { cwd: directory, stdio: ['ignore', 'ignore', 'inherit'] };
  try {
    await exportScene(scene, settings, directory);
    const blenderFlags = `--background --factory-startup --threads ${threadCount} --python-exit-code 1 --python`;
    execFileSync(
      'blender',
      [...blenderFlags.split(' '), path.join(import.meta.dirname, 'render_scene.py')],
      processOptions,
    );
    const denoiserArguments = [denoiserPath, settings.width, settings.height, threadCount].map(String);
    execFileSync(
      'python3',
      [path.join(import.meta.dirname, 'denoise_image.py'), ...denoiserArguments],
      processOptions,
    );
    return {
      radiance: readPass(directory, 'denoised'),
      coverages: scene.paints.map((_, index) => readPass(directory, `coverage-${index}`)),
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
