import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { SPACING, useThemeColors } from '../../components/theme';

/** Gives one column on a phone and two on a landscape tablet. */
const MIN_COLUMN_WIDTH = 440;

export function SettingsSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.section, { borderTopColor: colors.hairline }]}>
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ValueRow({
  label,
  value,
  isTotal = false,
}: {
  label: string;
  value: string;
  isTotal?: boolean;
}): ReactElement {
  const variant = isTotal ? 'label' : 'body';
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} color={isTotal ? 'text' : 'secondaryText'} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{value}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexBasis: MIN_COLUMN_WIDTH,
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: SPACING.page,
    gap: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  row: { flexDirection: 'row', gap: SPACING.lg },
  label: { flex: 1 },
});
