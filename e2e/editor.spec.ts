import { createRoomPhoto, ROOM } from '../test/room-photo';
import { dragSlider, getButton, renameItem, tapButton, tapRadio, tapTab } from './support/controls';
import {
  dragOnImage,
  drawPolygon,
  enterHexColor,
  locateImagePoints,
  openPhoto,
  readCanvasColors,
  readWallColor,
  saveNewDesign,
  tapImage,
} from './support/editor';
import { getMaxChannelDifference } from './support/pixels';
import { expect, test } from './support/test';
import { dragFinger, pinchFingers } from './support/touch';

const REGION_ROW = /, finish: /;

test('acceptance 2: a polygon painted #4A7C59 is green, keeps its shading and is listed', async ({
  page,
}) => {
  await openPhoto(page);
  const samples = [ROOM.litWall, ROOM.shadedWall, ROOM.door, ROOM.floor];
  const original = await readCanvasColors(page, samples);
  await tapTab(page, 'Polygon');
  await tapImage(page, [...ROOM.wallCorners, ROOM.wallCorners[0]]);
  await enterHexColor(page, '#4A7C59');

  const [lit, shaded, ...outside] = await readCanvasColors(page, samples);
  for (const [red, green, blue] of [lit, shaded]) expect(green - Math.max(red, blue)).toBeGreaterThan(20);
  expect(lit[1] - shaded[1]).toBeGreaterThan(10);
  expect(outside).toEqual(original.slice(2));

  await page.getByRole('switch', { name: 'Before/After' }).tap();
  await expect.poll(() => readCanvasColors(page, samples)).toEqual(original);
  await tapButton(page, 'Regions');
  await expect(getButton(page, REGION_ROW)).toHaveCount(1);
});

test('acceptance 3: Done after two points shows a notice and creates no region', async ({ page }) => {
  await openPhoto(page);
  const points = [ROOM.litWall, ROOM.shadedWall];
  const original = await readCanvasColors(page, points);
  await drawPolygon(page, points);

  await expect(page.getByRole('alert')).toHaveText('A polygon needs at least 3 points.');
  await expect.poll(() => readCanvasColors(page, points)).toEqual(original);
  await tapButton(page, 'Regions');
  await expect(page.getByText('No regions yet.')).toBeVisible();
});

test('acceptance 4: Quick select stops at the door frame at 30 and spreads live at 80', async ({ page }) => {
  await openPhoto(page);
  await tapTab(page, 'Quick select');
  await expect(page.getByRole('slider', { name: 'Tolerance' })).toHaveAttribute('aria-valuenow', '30');
  const samples = [ROOM.litWall, ROOM.doorFrame, ROOM.door, ROOM.floor];
  const original = await readCanvasColors(page, samples);
  const getHighlights = async () =>
    (await readCanvasColors(page, samples)).map(
      (color, index) => getMaxChannelDifference(color, original[index]) > 20,
    );

  await tapImage(page, [ROOM.litWall]);
  await expect.poll(getHighlights).toEqual([true, false, false, false]);
  await dragSlider(page, 'Tolerance', 80, () =>
    expect.poll(getHighlights).toEqual([true, true, true, false]),
  );
  await expect(page.getByRole('slider', { name: 'Tolerance' })).toHaveAttribute('aria-valuenow', '80');
  await tapButton(page, 'Undo');
  await expect.poll(getHighlights).toEqual([true, false, false, false]);
});

test('acceptance 5: Remove paint keeps the region and restores the photo, and Undo restores the blue', async ({
  page,
}) => {
  await openPhoto(page);
  const readWall = () => readWallColor(page);
  const original = await readWall();
  await drawPolygon(page);
  await enterHexColor(page, '24c');
  const painted = await readWall();
  expect(painted[2] - painted[0]).toBeGreaterThan(100);

  await tapButton(page, 'More colors');
  await tapButton(page, 'Remove paint');
  await tapButton(page, 'Regions');
  await expect(getButton(page, 'Wall 1, finish: None')).toBeVisible();
  await expect.poll(readWall).toEqual(original);
  await tapButton(page, 'Undo');
  await expect.poll(readWall).toEqual(painted);
});

test('two taps turn a navy wall off-white, and opacity, light and the Eraser adjust it', async ({ page }) => {
  await openPhoto(page, await createRoomPhoto('#27364F'));
  const readWall = () => readWallColor(page);
  const original = await readWall();
  await tapImage(page, [ROOM.litWall]);
  await tapRadio(page, 'Warm White');
  await expect.poll(async () => Math.min(...(await readWall()))).toBeGreaterThan(180);
  const painted = await readWall();

  await tapButton(page, 'More colors');
  await dragSlider(page, 'Opacity', 0, () => expect.poll(readWall).toEqual(original));
  await tapButton(page, 'Undo');
  await tapButton(page, 'Light');
  await tapRadio(page, 'Warm lamp');
  await expect.poll(async () => (await readWall())[2]).toBeLessThan(painted[2] - 10);
  await tapRadio(page, 'As photographed');
  await dragSlider(page, 'Brightness', -100);
  await expect.poll(async () => (await readWall())[1]).toBeLessThan(painted[1] - 20);
  await tapButton(page, 'Done');

  await tapTab(page, 'Eraser');
  await dragOnImage(page, [
    { x: 200, y: 200 },
    { x: 340, y: 200 },
  ]);
  await expect.poll(readWall).toEqual(original);
});

test('a typed color is applied on every exit from the finish panel', async ({ page }) => {
  await openPhoto(page);
  await drawPolygon(page);
  await saveNewDesign(page);
  // As on a phone, a dispatched click leaves the focus in the field.
  async function typeHexAndClick(hex: string, buttonName: string) {
    await page.getByLabel('Hex color').fill(hex);
    await page.getByLabel('Color name').fill(`Before ${buttonName}`);
    await getButton(page, buttonName).dispatchEvent('click');
  }

  await tapButton(page, 'More colors');
  for (const [buttonName, hex] of Object.entries({ Regions: '#4A7C59', Done: '#BC7257' })) {
    await typeHexAndClick(hex, buttonName);
    await expect(getButton(page, `Wall 1, finish: Before ${buttonName}`)).toBeVisible();
    await tapButton(page, 'More colors');
  }
  await typeHexAndClick('#27364F', 'Save');
  await expect(getButton(page, 'Paint details')).toContainText('Before Save');
  await typeHexAndClick('#A3B09A', 'Back');
  await expect(page.getByRole('dialog', { name: 'Save your changes?' })).toBeVisible();
});

test('a pinch zooms without marking, and a mouse draws a lasso', async ({ page }) => {
  await openPhoto(page);
  await tapTab(page, 'Lasso');
  const [center, ...corners] = await locateImagePoints(page, [{ x: 280, y: 100 }, ...ROOM.wallCorners]);
  const [wall, floor] = await readCanvasColors(page, [ROOM.litWall, ROOM.floor]);

  await pinchFingers(page, center, 40, 200);
  await expect.poll(() => readCanvasColors(page, [ROOM.floor])).toEqual([wall]);
  await expect(getButton(page, 'Undo')).toBeDisabled();

  await page.mouse.move(corners[0].x, corners[0].y);
  await page.mouse.wheel(0, 2000);
  await expect.poll(() => readCanvasColors(page, [ROOM.floor])).toEqual([floor]);
  await page.mouse.down();
  for (const { x, y } of corners) await page.mouse.move(x, y, { steps: 2 });
  await page.mouse.up();
  await page.getByRole('radio', { name: 'Navy', exact: true }).click();
  await expect.poll(async () => (await readWallColor(page))[0]).toBeLessThan(90);
});

test('the region panel paints several regions, hides, renames and reorders', async ({ page }) => {
  await openPhoto(page);
  const samples = [ROOM.litWall, ROOM.door];
  const readIsDark = async () => (await readCanvasColors(page, samples)).map(([red]) => red < 90);
  for (const point of samples) {
    await tapImage(page, [point]);
    await tapRadio(page, 'Sage');
  }
  await tapButton(page, 'Regions');
  await page.getByRole('checkbox', { name: 'Include Wall 1' }).tap();
  await tapRadio(page, 'Navy');
  await expect.poll(readIsDark).toEqual([true, true]);

  await tapButton(page, 'Hide Wall 1');
  await expect.poll(readIsDark).toEqual([false, true]);
  await renameItem(page, 'Wall 2', 'Door');

  const handle = (await page.getByLabel('Drag Wall 1').boundingBox())!;
  await dragFinger(
    page,
    [20, 21, 22, 60, 100].map((offset) => ({ x: handle.x + 20, y: handle.y + offset })),
  );
  await expect(getButton(page, REGION_ROW)).toHaveText([/Door/, /Wall 1/]);
});
