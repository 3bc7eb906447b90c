import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';

import { TEMPLATE_MODULE_BY_FILE_NAME } from '../../../assets/templates/modules';
import { type AsyncAction, useAsyncAction } from '../../components/use-async-action';
import { usePlatform } from '../../platform/platform-context';
import { useLibrary } from '../../storage/library-context';
import { useEditor } from '../editor/editor-context';
import { createTemplateDesign, listTemplateFiles } from './create-template-design';
import type { Template } from './types';

/** Copies a template into a new, unsaved design and opens it in the editor. */
export function useOpenTemplate(): AsyncAction<[Template]> {
  const platform = usePlatform();
  const library = useLibrary();
  const editor = useEditor();
  const navigation = useNavigation();

  return useAsyncAction(async (template: Template) => {
    const design = createTemplateDesign(template, library.getNextDesignName(), randomUUID);
    await Promise.all(
      listTemplateFiles(template).map(async (fileName) =>
        library.writeDesignFile(
          design.id,
          fileName,
          await platform.readAsset(TEMPLATE_MODULE_BY_FILE_NAME[fileName]),
        ),
      ),
    );
    // After Back during the copy, `replace` would remove Home from the stack.
    if (!navigation.isFocused()) return library.discardDraft(design.id);
    editor.openDesign(design, { isSaved: false });
    router.replace('/editor');
  }, 'Can’t open this template. Free up some storage and try again.');
}
