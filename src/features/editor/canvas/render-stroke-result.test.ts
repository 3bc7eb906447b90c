import {
  createBox,
  createPaintedRegion,
  createRoom,
  getLab,
  getRgb,
  openPhoto,
  WALL_BOTTOM,
  WALL_TOP,
  WIDTH,
} from '../../../../test/wall-scene';
import { computeDeltaE2000 } from '../../../core/color/lab-difference';
import { EMPTY_CONTENT } from '../../../core/design/defaults';
import { readRgbaImage } from '../../../rendering/image-sampling';
import { renderStrokeResult } from './render-stroke-result';

const ROOM = createRoom(() => '#D8D2C4');
const WALL = createPaintedRegion(createBox(0, WALL_TOP, 100, WALL_BOTTOM), '#4A7C59');
const UPPER_REGION = createPaintedRegion(createBox(150, WALL_TOP, WIDTH, WALL_BOTTOM), '#BC7257');
const STROKE_Y = 60;
const STROKE = { kind: 'stroke', radius: 8, points: [20, 180].map((x) => ({ x, y: STROKE_Y })) };

test.each([
  ['subtract', 50],
  ['add', 125],
])('under a stroke, the preview of "%s" matches the committed edit', async (operation, changedX) => {
  const { loader, renderRegions } = await openPhoto(ROOM);
  const original = await renderRegions([WALL, UPPER_REGION]);
  const mask = await loader.getMask(WALL.mask);
  const scene = await loader.loadScene({ ...EMPTY_CONTENT, regions: [WALL, UPPER_REGION] });
  const preview = readRgbaImage(renderStrokeResult(scene, mask, operation, WIDTH), WIDTH);
  const editedWall = { ...WALL, mask: { ...WALL.mask, edits: [{ operation, shape: STROKE }] } };
  const expected = await renderRegions([editedWall, UPPER_REGION]);

  expect(getRgb(preview, changedX, STROKE_Y)).not.toEqual(getRgb(original, changedX, STROKE_Y));
  for (const x of [50, 125, 170]) {
    expect(computeDeltaE2000(getLab(preview, x, STROKE_Y), getLab(expected, x, STROKE_Y))).toBeLessThan(1.5);
  }
});
