import { createSavedDesign, openTestLibrary } from '../../../test/library-fixtures';
import { EditorStore } from './editor-store';

test('a design that stays open follows its rename and closes on its deletion', async () => {
  const editor = new EditorStore({ hasTexture: () => true, onColorApplied: () => {} });
  editor.openDesign(await createSavedDesign(await openTestLibrary(), 'hall'), { isSaved: true });
  editor.followLibrary([{ id: 'hall', name: 'Landing' }]);
  expect(editor.state.getState().design?.name).toBe('Landing');
  editor.followLibrary([]);
  expect(editor.state.getState().design).toBeNull();
});
