import Constants from 'expo-constants';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { ProgressDialog } from './progress-dialog';
import { SettingsSection, ValueRow } from './settings-section';
import { StorageSection } from './storage-section';
import { useBackupActions } from './use-backup-actions';

export function SettingsScreen(): ReactElement {
  const { createBackup, restoreBackup, progress } = useBackupActions();
  return (
    <Screen title="Settings" isTab>
      <ScrollView contentContainerStyle={styles.content}>
        <SettingsSection title="Backup">
          <Text color="secondaryText">
            Put your saved designs, palettes, textures and paint catalogs in one zip file, in a folder you
            choose. Restore only adds: it never replaces anything.
          </Text>
          <View style={styles.actions}>
            <Button
              label="Back up"
              icon={Archive}
              variant="primary"
              onPress={createBackup}
              style={styles.action}
            />
            <Button label="Restore" icon={ArchiveRestore} onPress={restoreBackup} style={styles.action} />
          </View>
        </SettingsSection>
        <StorageSection isBusy={progress !== null} />
        <SettingsSection title="Privacy">
          <Text color="secondaryText">
            This app has no account, collects nothing and sends nothing anywhere. It removes the location and
            camera details from every photo you add.
          </Text>
        </SettingsSection>
        <SettingsSection title="About">
          <ValueRow label="Version" value={Constants.expoConfig?.version ?? ''} />
          <Text variant="caption" color="secondaryText">
            The color catalog is derived from Robert Ridgway’s Color Standards and Color Nomenclature (1912)
            and the ISCC–NBS color names, from the color-name-lists collection (CC0).
          </Text>
          <Text variant="caption" color="secondaryText">
            Newsreader by Production Type and Libre Franklin by Impallari Type (SIL Open Font License 1.1).
            Icons by Lucide (ISC License).
          </Text>
        </SettingsSection>
      </ScrollView>
      {progress && <ProgressDialog {...progress} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.sm },
  action: { flexGrow: 1 },
});
