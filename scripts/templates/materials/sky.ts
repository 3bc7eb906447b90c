import sharp, { type Sharp } from 'sharp';
import { Color, MathUtils } from 'three';

import { sampleNoise } from '../modeling/random';
import type { ImageSource } from '../modeling/types';

const WIDTH = 4096;
const HEMISPHERE_HEIGHT = WIDTH / 4;
const HORIZON_COLOR = new Color('#DCE9EF');
const ZENITH_COLOR = new Color('#6199C6');
const CLOUD_COLOR = new Color('#FFFFFF');
const CLOUD_SHADOW_COLOR = new Color('#D3DAE6');

function getCloudDensity(x: number, z: number): number {
  let density = 0;
  for (let octave = 0; octave < 6; octave++) {
    const frequency = 1.7 * 2.15 ** octave;
    density += sampleNoise(x * frequency, z * frequency, 4.4 + octave) * 0.58 ** octave;
  }
  return density;
}

function createSkyImage(): Sharp {
  const pixels = new Uint8ClampedArray(WIDTH * HEMISPHERE_HEIGHT * 3);
  const color = new Color();
  for (let row = 0; row < HEMISPHERE_HEIGHT; row++) {
    const elevation = (1 - row / HEMISPHERE_HEIGHT) * (Math.PI / 2);
    const cloudDistance = Math.cos(elevation) / (Math.sin(elevation) + 0.22);
    for (let column = 0; column < WIDTH; column++) {
      const azimuth = (column / WIDTH) * 2 * Math.PI;
      const density = getCloudDensity(cloudDistance * Math.cos(azimuth), cloudDistance * Math.sin(azimuth));
      color
        .lerpColors(HORIZON_COLOR, ZENITH_COLOR, 1 - Math.exp(-3.6 * elevation ** 1.5))
        .lerp(CLOUD_COLOR, 0.92 * MathUtils.smoothstep(density, 0.02, 0.5))
        .lerp(CLOUD_SHADOW_COLOR, MathUtils.smoothstep(density, 0.36, 0.8))
        .convertLinearToSRGB()
        .multiplyScalar(255)
        .toArray(pixels, (row * WIDTH + column) * 3);
    }
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEMISPHERE_HEIGHT, channels: 3 } }).extend({
    bottom: HEMISPHERE_HEIGHT,
    background: HORIZON_COLOR.getStyle(),
  });
}

/** An equirectangular fair-weather sky. */
export const SKY_IMAGE: ImageSource = { name: 'sky', createImage: createSkyImage };
