import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useCallback, useRef } from 'react';

import { Button, IconButton } from '../../components/button';
import { navigateBack, Screen } from '../../components/screen';
import { SPACING } from '../../components/theme';
import type { Design } from '../../core/design/types';
import type { ColorChooserHandle } from '../color-chooser/color-chooser';
import { ShareButton } from '../export/share-button';
import { useEditorState } from './editor-context';
import { hasUnsavedChanges } from './editor-store';
import { EditorWorkspace } from './editor-workspace';
import { useSession, useToolState } from './session/session-context';
import { hasOpenPolygon } from './session/tool-controller';
import { SessionGate } from './session-gate';
import { useSaveDesign } from './use-save-design';
import { useUnsavedChangesPrompt } from './use-unsaved-changes-prompt';

function Editor({ design }: { design: Design }): ReactElement {
  const { tools } = useSession();
  const isPolygonOpen = useToolState(hasOpenPolygon);
  const canUndo = useEditorState(({ history }) => history.past.length > 0);
  const canRedo = useEditorState(({ history }) => history.future.length > 0);
  const needsSave = useEditorState((state) => hasUnsavedChanges(state) || !state.isSaved);
  const saveAction = useSaveDesign();
  useUnsavedChangesPrompt(saveAction.run);
  // On a phone, a tap on a button does not blur a field, so each way out of the finish panel applies its text.
  const chooserRef = useRef<ColorChooserHandle>(null);
  const commitTypedText = useCallback(() => chooserRef.current?.commitTypedText(), []);

  function leaveEditor(): void {
    commitTypedText();
    // The unsaved-changes prompt takes effect with the next render.
    requestAnimationFrame(navigateBack);
  }

  return (
    <Screen
      title={design.name}
      onBack={leaveEditor}
      actions={
        <>
          <IconButton
            label="Undo"
            icon={Undo}
            disabled={!canUndo && !isPolygonOpen}
            onPress={() => tools.undoEdit()}
          />
          <IconButton label="Redo" icon={Redo} disabled={!canRedo} onPress={() => tools.redoEdit()} />
          <ShareButton designName={design.name} onOpen={commitTypedText} />
          <Button
            label="Save"
            isBusy={saveAction.isRunning}
            variant={needsSave ? 'accent' : 'plain'}
            style={{ paddingHorizontal: SPACING.sm }}
            onPress={() => {
              commitTypedText();
              void saveAction.run();
            }}
          />
        </>
      }
    >
      <EditorWorkspace design={design} chooserRef={chooserRef} onLeavePanel={commitTypedText} />
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  return <SessionGate>{(design) => <Editor design={design} />}</SessionGate>;
}
