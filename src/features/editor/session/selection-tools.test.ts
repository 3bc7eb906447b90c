import { createEditorDriver, createPoints, type EditorDriver } from '../../../../test/editor-driver';
import { ROOM } from '../../../../test/room-photo';

let driver: EditorDriver;
beforeEach(async () => {
  driver = await createEditorDriver();
});
afterEach(() => driver.session.dispose());

function getCoveredSurfaces() {
  return Promise.all([ROOM.litWall, ROOM.shadedWall, ROOM.door, ROOM.floor].map(driver.isCovered));
}

test('Smart select queues early taps, and each added or subtracted surface is one undo step', async () => {
  for (const point of [ROOM.litWall, ROOM.floor]) {
    void driver.sendPointer('down', point);
    void driver.sendPointer('up', point);
  }
  await driver.tools.waitUntilIdle();
  expect(await getCoveredSurfaces()).toEqual([true, true, false, true]);

  driver.tools.setOptions({ markingMode: 'subtract' });
  await driver.dragThrough(createPoints([200, 740], [300, 740], [400, 740]));
  expect(await getCoveredSurfaces()).toEqual([true, true, false, false]);
  await driver.tools.undoEdit();
  expect(await getCoveredSurfaces()).toEqual([true, true, false, true]);
});

test('after a finish, a tap elsewhere starts a region and a tap on the paint selects it', async () => {
  for (const point of [ROOM.litWall, ROOM.door]) {
    await driver.tapAt(point);
    driver.editor.applyColor({ hex: '#112233' });
  }
  await driver.tapAt(ROOM.shadedWall);
  expect(driver.getContent().regions).toHaveLength(2);
  expect(driver.getRegion().name).toBe('Wall 1');
});

test.each(['smart', 'quick'] as const)(
  'a barrier cuts the last %s selection until it is removed',
  async (toolId) => {
    driver.tools.setTool(toolId);
    await driver.tapAt(ROOM.litWall);
    driver.tools.setAuxiliaryTool('barrier');
    await driver.dragThrough(createPoints([5, 300], [595, 300]));
    expect(await getCoveredSurfaces()).toEqual([true, false, false, false]);
    expect(driver.getUndoStepCount()).toBe(2);
    await driver.tapAt({ x: 200, y: 305 });
    expect(await getCoveredSurfaces()).toEqual([true, true, false, false]);
  },
);

test('a tolerance drag previews live and is one undo step', async () => {
  driver.tools.setTool('quick');
  await driver.tapAt(ROOM.litWall);
  for (const tolerance of [40, 60, 80]) await driver.tools.adjustSelection('quick', tolerance, true);
  expect(driver.editor.state.getState().previewContent?.regions[0].mask.base).toMatchObject({
    request: { tolerance: 80 },
  });
  await driver.tools.adjustSelection('quick', 80, false);
  expect(await getCoveredSurfaces()).toEqual([true, true, true, false]);
  expect([driver.getUndoStepCount(), driver.notices]).toEqual([2, []]);
});

test('a fill of more than 90 % warns and can be undone', async () => {
  driver.tools.setTool('quick');
  await driver.tools.adjustSelection('quick', 100, false);
  await driver.tapAt(ROOM.doorFrame);
  expect(driver.notices).toEqual(['Selection covers almost the whole photo']);
  await driver.tools.undoEdit();
  expect(driver.getContent().regions).toEqual([]);
});

test('a brush that stays inside edges stops at the floor', async () => {
  driver.tools.setTool('eraser');
  driver.tools.setOptions({ brushOperation: 'add', brushSize: 80, staysInsideEdges: true });
  await driver.dragThrough(createPoints([100, 640], [300, 640]));
  expect(await Promise.all(createPoints([200, 652], [200, 670]).map(driver.isCovered))).toEqual([
    true,
    false,
  ]);
});

test('the eyedropper paints with the photo’s color, and Match lighting stores its point', async () => {
  await driver.tapAt(ROOM.litWall);
  driver.tools.setAuxiliaryTool('eyedropper');
  await driver.dragThrough([ROOM.door, ROOM.floor]);
  driver.tools.setAuxiliaryTool('whitePoint');
  await driver.tapAt(ROOM.door);
  expect(driver.getRegion().finish).toMatchObject({
    color: { hex: expect.stringMatching(/^#4[9AB]3[2-4]2[1-4]$/) },
  });
  expect(driver.getContent().lighting.whitePoint).toEqual(ROOM.door);
  expect(driver.tools.state.getState().auxiliaryToolId).toBeNull();
});
