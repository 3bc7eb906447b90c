import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { measureGains } from './pipeline/quantize-passes';
import { renderPasses } from './pipeline/render-passes';
import { describeTemplate, updateManifest, writeImages } from './pipeline/write-assets';
import { TEMPLATE_SCENES } from './template-scenes';

const ASPECT_RATIO = 3 / 4;

function parseCount(flag: string, text: string): number {
  if (!/^[1-9]\d*$/.test(text))
    throw new RangeError(`--${flag} must be a positive integer, received "${text}"`);
  return Number(text);
}

async function generateTemplates(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      denoiser: { type: 'string', default: process.env.OIDN_LIBRARY },
      height: { type: 'string', default: '1600' },
      samples: { type: 'string', default: '32' },
      threads: { type: 'string', default: String(availableParallelism()) },
      'output-directory': {
        type: 'string',
        default: path.join(import.meta.dirname, '../../assets/templates'),
      },
    },
  });
  if (!values.denoiser)
    throw new Error('Set --denoiser or OIDN_LIBRARY to the path of the Open Image Denoise library');
  const sceneIds = TEMPLATE_SCENES.map((scene) => scene.id);
  const unknownId = positionals.find((id) => !sceneIds.includes(id));
  if (unknownId)
    throw new RangeError(`Unknown template id "${unknownId}", expected one of: ${sceneIds.join(', ')}`);

  const height = parseCount('height', values.height);
  const options = {
    width: Math.round(height * ASPECT_RATIO),
    height,
    sampleCount: parseCount('samples', values.samples),
    threadCount: parseCount('threads', values.threads),
    denoiserPath: path.resolve(values.denoiser),
  };
  const outputDirectory = values['output-directory'];
  mkdirSync(outputDirectory, { recursive: true });
  for (const scene of TEMPLATE_SCENES) {
    if (positionals.length > 0 && !positionals.includes(scene.id)) continue;
    const startTime = performance.now();
    const template = describeTemplate(scene, options);
    const passes = await renderPasses(scene, options);
    const gains = measureGains(passes, scene);
    await writeImages(template, passes, gains, outputDirectory);
    await updateManifest(template, sceneIds, outputDirectory);
    const seconds = Math.round((performance.now() - startTime) / 1000);
    console.log(`${scene.id}: ${seconds} s, RGB gains ${gains.map((gain) => gain.toFixed(2)).join(' ')}`);
  }
}

generateTemplates().catch((error: Error) => {
  console.error(error);
  process.exitCode = 1;
});
