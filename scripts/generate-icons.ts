import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { FAN_DECK_SHADES } from '../src/features/designs/fan-deck-shades';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');
const ICON_EDGE = 1024;
const BLADE_RADIANS = (25 * Math.PI) / 180;
/** The ring boundaries from the outside in, as fractions of the fan's radius. */
const RING_RADII = [1, 0.74, 0.48, 0.2];
const HALF_GAP = 0.012;

function formatPolarPoint(radius: number, angle: number): string {
  return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
}

function createChipPath(bladeIndex: number, ringIndex: number): string {
  const startAngle = (bladeIndex - FAN_DECK_SHADES.length / 2) * BLADE_RADIANS;
  const [outer, inner] = [RING_RADII[ringIndex] - HALF_GAP, RING_RADII[ringIndex + 1] + HALF_GAP].map(
    (radius) => ({
      radii: `${radius} ${radius}`,
      start: formatPolarPoint(radius, startAngle + HALF_GAP / radius),
      end: formatPolarPoint(radius, startAngle + BLADE_RADIANS - HALF_GAP / radius),
    }),
  );
  return `M${outer.start}A${outer.radii} 0 0 1 ${outer.end}L${inner.end}A${inner.radii} 0 0 0 ${inner.start}Z`;
}

/** `radius` is in pixels. */
function createFanSvg(radius: number): Buffer {
  const chips = FAN_DECK_SHADES.flatMap((shades, bladeIndex) =>
    shades.map((shade, ringIndex) => `<path fill="${shade}" d="${createChipPath(bladeIndex, ringIndex)}"/>`),
  );
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_EDGE}" height="${ICON_EDGE}">
    <g transform="translate(${ICON_EDGE / 2} ${ICON_EDGE / 2 + radius / 2}) scale(${radius})">
      ${chips.join('')}<circle cy="-0.03" r="0.085" fill="#8C3A44"/>
    </g></svg>`);
}

async function generateIcons(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(createFanSvg(490))
    .flatten({ background: '#FFFFFF' })
    .toFile(path.join(OUTPUT_DIRECTORY, 'icon.png'));
  // Android masks an adaptive icon to a circle of 61 % of its edge.
  await sharp(createFanSvg(320)).toFile(path.join(OUTPUT_DIRECTORY, 'adaptive-icon.png'));
}

void generateIcons();
