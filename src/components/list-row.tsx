import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { SPACING, useThemeColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

type ListRowProps = Omit<TouchableProps, 'children' | 'style'> & {
  label: string;
  detail?: string;
  icon?: IconGlyph;
  leading?: ReactNode;
  /** Placed beside the pressable area, so it may hold controls. */
  trailing?: ReactNode;
  isDestructive?: boolean;
};

export function ListRow({
  label,
  detail,
  icon,
  leading,
  trailing,
  isDestructive = false,
  ...props
}: ListRowProps): ReactElement {
  const colors = useThemeColors();
  const color = isDestructive ? 'danger' : 'text';
  return (
    <View style={[styles.row, { borderTopColor: colors.hairline }]}>
      <Touchable aria-label={label} accessibilityHint={detail} style={styles.target} {...props}>
        {icon && <Icon icon={icon} color={color} />}
        {leading}
        <View style={styles.labels}>
          <Text color={color} numberOfLines={2}>
            {label}
          </Text>
          {detail ? (
            <Text variant="caption" color="secondaryText">
              {detail}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    minHeight: 54,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
});
