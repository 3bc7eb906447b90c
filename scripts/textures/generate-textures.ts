import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { BUILT_IN_TEXTURE_DEFINITIONS } from '../../src/core/texture/built-in-definitions';
import { RESOLUTION } from './field';
import { flattenBroadTones } from './flatten-broad-tones';
import { MATERIAL_BY_TEXTURE_ID } from './material-by-texture-id';
import { seedRandom } from './math';
import { renderMaterial } from './render-material';
import { assertPeriodicity, shiftBorderToFlatLines } from './tile-border';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets/textures');
/** Smooth textures show JPEG blocks first and compress best, so they get the highest quality. */
const JPEG_QUALITIES = [95, 92, 89, 86, 82, 77];
const TARGET_BYTE_COUNT = 150_000;

/** Encodes at the highest quality that fits `TARGET_BYTE_COUNT`, or else at the lowest. */
async function encodeJpeg(pixels: Uint8ClampedArray, qualities = JPEG_QUALITIES): Promise<Buffer> {
  const [quality, ...lowerQualities] = qualities;
  const bytes = await sharp(pixels, { raw: { width: RESOLUTION, height: RESOLUTION, channels: 3 } })
    .jpeg({ quality, chromaSubsampling: '4:4:4', trellisQuantisation: true, quantisationTable: 2 })
    .toBuffer();
  return bytes.length <= TARGET_BYTE_COUNT || lowerQualities.length === 0
    ? bytes
    : encodeJpeg(pixels, lowerQualities);
}

/** Writes the textures whose id starts with one of `idPrefixes`, or all of them when it is empty. */
async function generateTextures(idPrefixes: readonly string[]): Promise<void> {
  const definitions = BUILT_IN_TEXTURE_DEFINITIONS.filter(
    ({ id }) => idPrefixes.length === 0 || idPrefixes.some((prefix) => id.startsWith(prefix)),
  );
  if (definitions.length === 0) throw new Error(`No texture id starts with any of: ${idPrefixes.join(', ')}`);
  for (const { id, category, widthMeters } of definitions) {
    seedRandom(crc32(id));
    const tileSize = widthMeters * 1000;
    const shadeTexel = await MATERIAL_BY_TEXTURE_ID[id](tileSize);
    assertPeriodicity(shadeTexel, tileSize);
    const litPixels = renderMaterial(shadeTexel, tileSize);
    // Real wallpaper repeats, and its background must stay one color.
    const pixels = category === 'wallpaper' ? litPixels : flattenBroadTones(litPixels);
    const bytes = await encodeJpeg(shiftBorderToFlatLines(pixels));
    await writeFile(path.join(OUTPUT_DIRECTORY, `${id}.jpg`), bytes);
    console.log(`${id}.jpg: ${Math.round(bytes.length / 1000)} kB`);
  }
}

await generateTextures(process.argv.slice(2));
