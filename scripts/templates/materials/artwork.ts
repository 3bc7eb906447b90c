import { createArray } from '../modeling/part';
import type { Texture } from '../modeling/types';
import { roughenEdges } from './patterns';
import { createSvgTexture, drawBackground, drawNoise } from './textures';

function createArtwork(name: string, paperHex: string, ...elements: string[]): Texture {
  const texture = createSvgTexture(
    name,
    1,
    drawBackground(paperHex),
    ...elements,
    drawNoise([7, 12], 5, [0.965, 0.99, 1]),
  );
  // Displacement leaves gaps along the border.
  return {
    ...texture,
    createImage: () => texture.createImage().extract({ left: 16, top: 16, width: 568, height: 568 }),
  };
}

function drawShape(outline: string, colorHex: string, opacity = 1): string {
  return `<path d="${outline}" fill="${colorHex}" opacity="${opacity}"/>`;
}

export const LANDSCAPE_PAINTING = createArtwork(
  'landscape-painting',
  '#DDD8CA',
  roughenEdges(
    110,
    0.011,
    drawShape('M-50 -50H650V110Q380 60 240 150T-50 170z', '#A9B6B8', 0.55),
    drawShape('M-50 -50H650V30Q300 10 -50 90z', '#93A4AB', 0.45),
    drawShape('M120 250Q300 130 650 200V290H120z', '#F2EBDC', 0.7),
    drawShape('M-50 280H650V380H-50z', '#E6D0B0', 0.6),
  ),
  roughenEdges(
    22,
    0.03,
    drawShape('M-50 350Q90 290 230 335T650 310V650H-50z', '#94A1A0'),
    drawShape('M-50 385Q160 390 330 355T650 375V650H-50z', '#66776F'),
    drawShape('M-50 375Q40 345 110 385T330 410L650 425V650H-50z', '#3E4D40'),
    drawShape('M-50 440Q240 400 650 420V650H-50z', '#B9A67E'),
    drawShape('M-50 470Q200 500 650 445V650H-50z', '#8D865C', 0.85),
    drawShape('M-50 550Q260 470 650 530V650H-50z', '#97704F', 0.8),
    drawShape('M-50 560Q280 600 650 550V650H-50z', '#55543A', 0.85),
  ),
  drawNoise([10, 70], 3, [0.9, 1, 1]),
);

export const ABSTRACT_PRINT = createArtwork(
  'abstract-print',
  '#E9E0D0',
  roughenEdges(
    7,
    0.04,
    drawShape('M90 520V300a150 115 0 0 1 300 0V520z', '#B9714D'),
    drawShape('M175 520V315a65 50 0 0 1 130 0V520z', '#E9E0D0'),
    drawShape('M280 520a125 110 0 0 1 250 0z', '#3B4240', 0.92),
    '<ellipse cx="440" cy="140" rx="76" ry="57" fill="#CFA660"/>',
  ),
);

export const BOTANICAL_PRINT = createArtwork(
  'botanical-print',
  '#ECE6D8',
  roughenEdges(
    6,
    0.05,
    '<path d="M280 550Q295 330 325 130" fill="none" stroke="#4F5A42" stroke-width="6"/>',
    ...createArray(11, (index) => {
      const angle = index === 10 ? -80 : index % 2 ? -28 : -152;
      const transform = `translate(${285 + index * 3.9} ${480 - index * 34}) rotate(${angle}) scale(${1 - index * 0.045})`;
      return `<g transform="${transform}">${drawShape('M0 0Q90 -48 195 0Q90 42 0 0', index % 3 ? '#6C7B5C' : '#8D9874', 0.92)}</g>`;
    }),
  ),
);
