import sharp from 'sharp';

import { createRoomPhoto, ROOM, ROOM_SIZE } from '../test/room-photo';
import { getButton, tapButton, tapMenuAction, tapRadio } from './support/controls';
import { choosePhoto, drawPolygon, enterHexColor, readCanvasColors, saveNewDesign } from './support/editor';
import { getMaxChannelDifference, readImageColors } from './support/pixels';
import { receiveSharedJpeg } from './support/share';
import { listStoredFiles } from './support/stored-files';
import { expect, test } from './support/test';

const SAMPLES = [ROOM.litWall, ROOM.shadedWall, ROOM.door, ROOM.floor];

function expectSameColors(actual: number[][], expected: number[][]) {
  expect(getMaxChannelDifference(actual.flat(), expected.flat())).toBeLessThanOrEqual(3);
}

test('acceptance 12: offline, a design is created, saved, reopened and shared as a JPEG', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(getButton(page, 'Choose from gallery')).toBeVisible();
  await context.setOffline(true);

  const photo = sharp(await createRoomPhoto()).withExif({
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
  });
  await choosePhoto(page, await photo.jpeg({ quality: 95 }).toBuffer());
  const originalColors = await readCanvasColors(page, SAMPLES);
  await drawPolygon(page);
  await enterHexColor(page, '#4A7C59');
  await saveNewDesign(page, 'Hall');
  await tapButton(page, 'Back');
  await tapButton(page, /^Hall/);
  const screenColors = await readCanvasColors(page, SAMPLES);
  expect(screenColors[0][1] - screenColors[0][0]).toBeGreaterThan(20);

  await tapButton(page, 'Light');
  await tapRadio(page, 'Warm lamp');
  await tapButton(page, 'Share');
  const plain = await receiveSharedJpeg(page, () => getButton(page, 'Share photo').dblclick());
  expect(plain).toMatchObject({ name: 'Hall.jpg', ...ROOM_SIZE });
  expectSameColors(await readImageColors(plain.bytes, SAMPLES), screenColors);

  await tapButton(page, 'Back');
  await tapMenuAction(page, 'Hall', 'Share');
  const sideBySide = await receiveSharedJpeg(page, () => tapButton(page, 'Share side by side'));
  expect(sideBySide.height).toBe(ROOM_SIZE.height);
  const rightSamples = SAMPLES.map(({ x, y }) => ({ x: x + sideBySide.width - ROOM_SIZE.width, y }));
  expectSameColors(await readImageColors(sideBySide.bytes, SAMPLES), originalColors);
  expectSameColors(await readImageColors(sideBySide.bytes, rightSamples), screenColors);
  expect(await listStoredFiles(page, 'exports/', 'cache')).toHaveLength(2);
});
