import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useThemeColors } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  icon?: IconGlyph;
  isSelected: boolean;
  /** `radio` is one of several values and `checkbox` is an independent option. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, isSelected, role = 'radio', ...props }: ChipProps): ReactElement {
  const colors = useThemeColors();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable role={role} aria-label={label} aria-checked={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.fill }]}>
        {icon && <Icon icon={icon} color={foreground} size={16} />}
        <Text variant="caption" color={foreground} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});
