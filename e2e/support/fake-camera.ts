import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { convertHexToRgb } from '../../src/core/color/hex';
import { test as base } from './test';

const CAMERA_SIZE = { width: 640, height: 480 };
/** Top-left, top-right, bottom-left, bottom-right. The last is a white sheet under warm light. */
export const CAMERA_QUADRANT_COLORS = ['#C8502D', '#4A7C59', '#3A63B0', '#F0DCB4'];
/** A 16-pixel square at the center alternates between these once a second. */
export const CAMERA_CENTER_COLORS = ['#7A3E8C', '#20A0A0'];

const CENTER_RADIUS = 8;

/** BT.601, limited range. */
function convertHexToYuv(hex: string): number[] {
  const [red, green, blue] = convertHexToRgb(hex).map((channel) => channel / 255);
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return [16 + 219 * luma, 128 + (224 * (blue - luma)) / 1.772, 128 + (224 * (red - luma)) / 1.402].map(
    Math.round,
  );
}

function encodeFrame(centerHex: string): Buffer {
  const { width, height } = CAMERA_SIZE;
  const colors = [...CAMERA_QUADRANT_COLORS, centerHex].map(convertHexToYuv);
  const planes = [1, 2, 2].map((subsampling, planeIndex) => {
    const planeWidth = width / subsampling;
    return Uint8Array.from({ length: (planeWidth * height) / subsampling }, (_, index) => {
      const x = ((index % planeWidth) + 0.5) * subsampling - width / 2;
      const y = (Math.floor(index / planeWidth) + 0.5) * subsampling - height / 2;
      const isCenter = Math.max(Math.abs(x), Math.abs(y)) < CENTER_RADIUS;
      return colors[isCenter ? 4 : Number(x > 0) + 2 * Number(y > 0)][planeIndex];
    });
  });
  return Buffer.concat([Buffer.from('FRAME\n'), ...planes]);
}

/** Runs in a Chromium whose camera plays the colors above. Permission is denied until a test grants it. */
export const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, runWorker) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'fake-camera-'));
      const videoPath = path.join(directory, 'camera.y4m');
      const header = `YUV4MPEG2 W${CAMERA_SIZE.width} H${CAMERA_SIZE.height} F1:1 Ip A1:1 C420jpeg\n`;
      await writeFile(videoPath, [header, ...CAMERA_CENTER_COLORS.map(encodeFrame)]);
      const cameraArguments = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
        '--deny-permission-prompts',
      ];
      await runWorker({ ...launchOptions, args: [...(launchOptions.args ?? []), ...cameraArguments] });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],
});
