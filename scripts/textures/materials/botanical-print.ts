import sharp from 'sharp';
import { RESOLUTION } from '../field';
import { drawUniform } from '../math';
import { scatterSites } from '../voronoi-layout';

interface Ink {
  readonly stem: string;
  readonly vein: string;
  /** Pairs of colors for the two halves of a leaf. */
  readonly leaves: readonly (readonly [string, string])[];
}

const PAPER_HEX = '#ece7da';
const BACKGROUND_INK: Ink = { stem: '#ccd0bd', vein: PAPER_HEX, leaves: [['#d3d7c5', '#dadccb']] };
const FOREGROUND_INK: Ink = {
  stem: '#77775a',
  vein: '#dfe0cc',
  leaves: [
    ['#5f7860', '#738a70'],
    ['#7e9479', '#92a58a'],
    ['#97a587', '#aab599'],
    ['#6e8779', '#869c8d'],
  ],
};

function createLeafSvg(x: number, y: number, degrees: number, length: number, ink: Ink): string {
  const [shadedHex, litHex] = ink.leaves[Math.floor(drawUniform(0, ink.leaves.length))];
  const bulge = drawUniform(17, 23);
  const bend = drawUniform(-14, 14);
  const midrib = `Q55 ${-bend / 3} 8 0`;
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${length / 100})">
    <path d="M8 0C25 ${-bulge} 68 ${-bulge} 100 ${bend}C68 ${bulge} 25 ${bulge} 8 0" fill="${litHex}"/>
    <path d="M8 0C25 ${bulge} 68 ${bulge} 100 ${bend}${midrib}" fill="${shadedHex}"/>
    <path d="M90 ${bend * 0.72}${midrib}" fill="none" stroke="${ink.vein}" stroke-width="1.3" opacity="0.7"/>
    <path d="M0 0H12" stroke="${ink.stem}" stroke-width="2.6"/></g>`;
}

/** A curved twig with alternate leaves, centered on (centerX, centerY). */
function createSprigSvg(centerX: number, centerY: number, length: number, ink: Ink): string {
  const nodeCount = Math.round(length / 15);
  const turn = drawUniform(2.5, 5.5) * (drawUniform() < 0.5 ? -1 : 1);
  const meanDegrees = drawUniform(-140, -40);
  let degrees = meanDegrees - (turn * nodeCount) / 2;
  let x = centerX - Math.cos((meanDegrees * Math.PI) / 180) * length * 0.66;
  let y = centerY - Math.sin((meanDegrees * Math.PI) / 180) * length * 0.66;
  let stemPath = `M${x} ${y}`;
  let leaves = '';
  for (let node = 1; node <= nodeCount; node++) {
    x += (Math.cos((degrees * Math.PI) / 180) * length) / nodeCount;
    y += (Math.sin((degrees * Math.PI) / 180) * length) / nodeCount;
    degrees += turn;
    stemPath += `L${x} ${y}`;
    const spread = node === nodeCount ? 0 : drawUniform(30, 52) * (node % 2 ? -1 : 1);
    if (node > 1)
      leaves += createLeafSvg(x, y, degrees + spread, drawUniform(50, 64) - (14 * node) / nodeCount, ink);
  }
  return `<path d="${stemPath}" fill="none" stroke="${ink.stem}" stroke-width="1.9" stroke-linecap="round"/>${leaves}`;
}

/** Olive sprigs in two layers, as periodic 8-bit sRGB pixels with three channels. */
export function renderBotanicalPrint(tileSize: number): Promise<Buffer> {
  const layers = [
    { ink: BACKGROUND_INK, spacing: 40, length: 105 },
    { ink: FOREGROUND_INK, spacing: 55, length: 125 },
  ].map(({ ink, spacing, length }) => {
    const sprigs = scatterSites(tileSize, spacing, spacing, 1, 200).map(({ x, y }) =>
      createSprigSvg(x, y, length, ink),
    );
    // Each sprig is repeated in the eight adjacent tiles, so that one that leaves an edge enters at the opposite edge.
    const offsets = [-tileSize, 0, tileSize];
    return sprigs.flatMap((sprig) =>
      offsets.flatMap((x) => offsets.map((y) => `<g transform="translate(${x} ${y})">${sprig}</g>`)),
    );
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RESOLUTION}" height="${RESOLUTION}"
    viewBox="0 0 ${tileSize} ${tileSize}">${layers.flat().join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: PAPER_HEX }).raw().toBuffer();
}
