import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './text';
import { MAX_FONT_SCALE, SPACING, useThemeColors } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Underlined tabs that choose one of a few values. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const colors = useThemeColors();
  return (
    <View role="tablist" aria-label={label} style={[styles.list, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderBottomColor: isSelected ? colors.accent : 'transparent' }]}
          >
            <Text
              variant="label"
              color={isSelected ? 'accent' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.page },
  tab: { alignItems: 'center', justifyContent: 'center', borderBottomWidth: 2 },
});
