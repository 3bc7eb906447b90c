import { createEditorDriver, type EditorDriver } from '../../../../test/editor-driver';
import { restartLibrary } from '../../../../test/library-fixtures';
import { ROOM } from '../../../../test/room-photo';
import { setTexture } from '../../../core/design/finishes';
import { listImagePaths } from '../../../core/library/design-references';
import { hasUnsavedChanges } from '../editor-store';

let driver: EditorDriver;
beforeEach(async () => {
  driver = await createEditorDriver();
  driver.tools.setTool('quick');
});
afterEach(() => driver.session.dispose());

test('Undo holds 50 steps, and an edit clears Redo', async () => {
  await driver.tapAt(ROOM.litWall);
  for (let step = 10; step < 70; step++) driver.editor.applyColor({ hex: `#0000${step}` });
  for (let step = 0; step < 60; step++) driver.editor.undoEdit();
  expect(driver.getRegion().finish).toMatchObject({ color: { hex: '#000019' }, opacity: 85 });
  driver.editor.redoEdit();
  expect(driver.getRegion().finish).toMatchObject({ color: { hex: '#000020' } });
  driver.editor.applyColor({ hex: '#FFFFFF' });
  expect(driver.editor.state.getState().history.future).toEqual([]);
});

test('Undo that would restore a deleted texture gives no finish', async () => {
  await driver.tapAt(ROOM.litWall);
  driver.editor.updateContent(setTexture([driver.getRegion().id], 'brick'));
  driver.editor.applyColor({ hex: '#FFFFFF' });
  driver.textureIds.clear();
  driver.editor.undoEdit();
  expect(driver.getRegion().finish).toEqual({ type: 'none' });
});

test('the draft of a never-saved design survives a restart with its masks, until a save supersedes it', async () => {
  await driver.tapAt(ROOM.litWall);
  await driver.session.writeDraft();
  const restarted = await restartLibrary(driver.library);
  const [{ design }] = await restarted.listDrafts();
  expect(design.content).toEqual(driver.getContent());
  expect(
    await Promise.all(listImagePaths(design).map((path) => restarted.readDesignFile(design.id, path))),
  ).toHaveLength(2);

  await driver.session.saveDesign('Hall');
  await driver.session.writeDraft();
  expect(await driver.library.listDrafts()).toEqual([]);
});

test('a write failure warns once and keeps the unsaved state for the next save', async () => {
  const failingWrite = jest.spyOn(driver.library, 'writeDesignFile').mockRejectedValue(new Error('ENOSPC'));
  await driver.tapAt(ROOM.litWall);
  driver.editor.applyColor({ hex: '#112233' });
  await driver.session.writeDraft();
  await driver.session.writeDraft();
  await expect(driver.session.saveDesign('Hall')).rejects.toThrow('ENOSPC');
  expect(driver.notices).toHaveLength(1);
  expect(hasUnsavedChanges(driver.editor.state.getState())).toBe(true);

  failingWrite.mockRestore();
  await driver.session.saveDesign('Hall');
  expect(hasUnsavedChanges(driver.editor.state.getState())).toBe(false);
  const restarted = await restartLibrary(driver.library);
  expect(await restarted.loadDesign(restarted.designs.getItems()[0].id)).toMatchObject({
    name: 'Hall',
    content: driver.getContent(),
  });
});
