import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { requestConfirmation } from '../../components/dialogs';
import { Text } from '../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../components/theme';
import { useAsyncAction } from '../../components/use-async-action';
import type { DesignDraft } from '../../core/library/types';
import { useLibrary } from '../../storage/library-context';
import { useEditor } from '../editor/editor-context';

interface DraftBannerProps {
  draft: DesignDraft;
  onContinue: () => void;
  onDiscarded: () => void;
}

export function DraftBanner({
  draft: { design, isSaved },
  onContinue,
  onDiscarded,
}: DraftBannerProps): ReactElement {
  const colors = useThemeColors();
  const editor = useEditor();
  const library = useLibrary();

  const discardAction = useAsyncAction(async () => {
    const message = isSaved
      ? 'The saved version stays as it is.'
      : 'This design was never saved, so it will be gone.';
    if (!(await requestConfirmation({ title: 'Discard unsaved changes?', message, confirmLabel: 'Discard' })))
      return;
    if (editor.state.getState().design?.id === design.id) editor.closeDesign();
    await library.discardDraft(design.id);
    onDiscarded();
  }, 'Couldn’t discard the changes.');

  return (
    <View style={[styles.banner, { backgroundColor: colors.fill }]}>
      <View style={styles.labels}>
        <Text variant="heading" numberOfLines={1}>
          {design.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          Unsaved changes
        </Text>
      </View>
      <Button variant="plain" label="Discard" onPress={() => discardAction.run()} />
      <Button variant="primary" label="Continue" onPress={onContinue} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  labels: { flex: 1, minWidth: 104 },
});
