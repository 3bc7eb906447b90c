import sharp from 'sharp';

import { convertLinearToSrgb, convertRgbToLab } from '../src/core/color/lab';
import { createRegion, DEFAULT_OPACITY, EMPTY_CONTENT } from '../src/core/design/defaults';
import { convertHexToLinear } from '../src/core/paint/linear-color';
import { renderDesign } from '../src/rendering/draw-design';
import { readRgbaImage } from '../src/rendering/image-sampling';
import { createSceneLoader } from '../src/rendering/scene-loader';
import { createRgbaImage } from './rgba-image-fixture';

export const [WIDTH, HEIGHT] = [192, 144];
/** The rows of the wall in `createRoom`. */
export const [WALL_TOP, WALL_BOTTOM] = [20, 112];

/** The encoded color of a surface with albedo `hex` under `light`. */
export function shadeSurface(hex, light) {
  return convertHexToLinear(hex).map((albedo) => 255 * convertLinearToSrgb((albedo + 0.02) * light));
}

/** A ceiling, a wall, a white baseboard and a wooden floor. By default the light fades to the right. */
export function createRoom(getWallHex, getLight = (x, y) => 0.75 - (0.3 * x) / WIDTH) {
  return createRgbaImage(WIDTH, HEIGHT, (x, y) => {
    if (y >= WALL_BOTTOM + 6) return shadeSurface('#8A6240', getLight(x, y));
    if (y < WALL_TOP) return shadeSurface('#EEEEEA', 0.75 * getLight(x, y));
    return shadeSurface(y < WALL_BOTTOM ? getWallHex(x, y) : '#EDECE8', getLight(x, y));
  });
}

export function wrapInSharp({ pixels, width, height }) {
  return sharp(pixels, { raw: { width, height, channels: 4 } });
}

export function createPolygon(...coordinates) {
  return { kind: 'polygon', points: coordinates.map(([x, y]) => ({ x, y })) };
}

export function createBox(left, top, right, bottom) {
  return createPolygon([left, top], [right, top], [right, bottom], [left, bottom]);
}

export const WHOLE_WALL = createBox(0, WALL_TOP, WIDTH, WALL_BOTTOM);

export function createPaintedRegion(base, hex, opacity = DEFAULT_OPACITY) {
  return {
    ...createRegion('id', 'Wall', 'polygon', base),
    finish: { type: 'color', color: { hex }, opacity },
  };
}

export function createTexturedRegion(base, textureId, options = {}) {
  const finish = { type: 'texture', textureId, scale: 100, rotation: 0, opacity: 100, ...options };
  return { ...createRegion('id', 'Wall', 'polygon', base), finish };
}

/** Opens `photo` in the real renderer. Each of `files` is a mask or a texture 1 m wide. All are images or bytes. */
export async function openPhoto(photo, files = {}, onDamagedMask = undefined) {
  const readFile = async (name) => {
    const file = { photo, ...files }[name];
    if (!file) throw new Error(`No file is named ${name}`);
    return new Uint8Array(file.pixels ? await wrapInSharp(file).png().toBuffer() : file);
  };
  const loader = await createSceneLoader(
    {
      onDamagedMask,
      readDesignFile: (_, path) => readFile(path),
      readTexture: async (id) => (files[id] ? { bytes: await readFile(id), widthMeters: 1 } : null),
    },
    { id: 'design', baseImagePath: 'photo' },
  );
  const renderRegions = async (regions, { maxEdge, lightPreview, ...lighting } = {}) => {
    const content = { ...EMPTY_CONTENT, regions, lighting: { ...EMPTY_CONTENT.lighting, ...lighting } };
    const image = renderDesign(await loader.loadScene(content, { lightPreview }), maxEdge);
    const result = readRgbaImage(image, Infinity);
    image.dispose();
    return result;
  };
  return { loader, renderRegions };
}

export function getRgb({ pixels, width }, x, y) {
  const offset = (y * width + x) * 4;
  return [pixels[offset], pixels[offset + 1], pixels[offset + 2]];
}

export function getLab(image, x, y) {
  return convertRgbToLab(...getRgb(image, x, y));
}

/** `getValue(x, y)` for each pixel of a rectangle. */
export function mapPixels(left, top, right, bottom, getValue) {
  const width = right - left;
  return Array.from({ length: width * (bottom - top) }, (_, index) =>
    getValue(left + (index % width), top + Math.floor(index / width)),
  );
}

export function getRange(values) {
  return Math.max(...values) - Math.min(...values);
}
