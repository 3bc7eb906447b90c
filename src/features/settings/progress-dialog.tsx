import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay } from '../../components/overlay';
import { Text } from '../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../components/theme';

export interface TaskProgress {
  readonly label: string;
  readonly percent: number;
}

/** Blocks the app, because the library accepts no change during a backup or a restore. */
export function ProgressDialog({ label, percent }: TaskProgress): ReactElement {
  const colors = useThemeColors();
  return (
    <Overlay label={label} alignment="center" onClose={() => {}} style={styles.dialog}>
      <Text role="heading" variant="title">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={{ backgroundColor: colors.hairline }}
      >
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
      <Text color="secondaryText">Keep the app open until this finishes.</Text>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '90%', maxWidth: 400, padding: SPACING.page, gap: SPACING.lg, borderRadius: RADIUS.sheet },
  bar: { height: 4 },
});
