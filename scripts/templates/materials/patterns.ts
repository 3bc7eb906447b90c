import { createArray } from '../modeling/part';
import { createSvgTexture, drawBackground, drawNoise } from './textures';

/** Displaces `elements` by up to `amplitude` units of noise, like yarn or a brush. */
export function roughenEdges(amplitude: number, frequency: number, ...elements: string[]): string {
  const id = `rough-${amplitude}`;
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="-50" y="-50" width="700" height="700">
    <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4"/>
    <feDisplacementMap in="SourceGraphic" scale="${amplitude}" xChannelSelector="R" yChannelSelector="G"/>
    </filter><g filter="url(#${id})">${elements.join('')}</g>`;
}

export const TRELLIS_RUG = createSvgTexture(
  'trellis-rug',
  1.3,
  roughenEdges(
    15,
    0.09,
    ...createArray(9, (index) => {
      const x = index * 200 - 600;
      return `<path d="M${x - 40} -60l480 720M${x + 440} -60l-480 720" stroke="#6B625A" stroke-width="5"/>`;
    }),
  ),
  drawNoise([130, 130], 2, [0.78, 0.94, 1]),
  drawNoise([9, 9], 3, [0.92, 1, 1]),
);

export const JUTE = createSvgTexture(
  'jute',
  0.7,
  ...createArray(30, (row) => `<path d="M0 ${row * 20 + 10}h600" stroke="#C2B9AB" stroke-width="5"/>`),
  drawNoise([50, 30], 2, [0.7, 0.96, 1]),
  drawNoise([2, 24], 2, [0.84, 1, 1]),
);

export const TICKING_STRIPE = createSvgTexture(
  'ticking-stripe',
  0.4,
  ...createArray(
    8,
    (index) => `<path d="M${index * 75 + 20} 0v600m16 0v-600" stroke="#6A6C70" stroke-width="8"/>`,
  ),
  drawNoise([16, 140], 2, [0.86, 0.98, 1]),
);

function drawDiamond(x: number, y: number, radius: number, colorHex: string): string {
  return `<path d="M${x - radius} ${y}L${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}z" fill="${colorHex}"/>`;
}

export const KILIM = createSvgTexture(
  'kilim',
  0.75,
  drawBackground('#A2735E'),
  roughenEdges(
    9,
    0.15,
    ...['#DCCBB0', '#5F6A72', '#B9805F', '#DCCBB0', '#8F4B3A', '#5F6A72'].map((colorHex, index) =>
      drawDiamond(300, 300, 200 - index * 33, colorHex),
    ),
    ...[0, 600].flatMap((y) => [170, 300, 430].map((x) => drawDiamond(x, y, 52, '#D6BE9A'))),
    '<path d="M45 -30v660M555 -30v660" stroke="#5F6A72" stroke-width="62"/>',
    ...[45, 555].flatMap((x) => createArray(11, (index) => drawDiamond(x, index * 60, 21, '#DCCBB0'))),
  ),
  drawNoise([5, 110], 3, [0.76, 0.96, 1]),
);
