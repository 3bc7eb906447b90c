import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FixedBar } from './fixed-bar';
import { playSelectionHaptic } from './haptics';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { SPACING, useThemeColors } from './theme';
import { Touchable } from './touchable';
import { useWindowLayout } from './use-window-layout';

export interface IconTab<Value> {
  value: Value;
  label: string;
  icon: IconGlyph;
}

interface IconTabsProps<Value> {
  label: string;
  tabs: readonly IconTab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A bar of labeled icons at the bottom of a screen. Enlarged labels take two lines, and it scrolls if still too wide. */
export function IconTabs<Value>({ label, tabs, value, onChange }: IconTabsProps<Value>): ReactElement {
  const colors = useThemeColors();
  const isTextEnlarged = useWindowLayout().fontScale > 1;
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderTopColor: colors.hairline }]}
      contentContainerStyle={styles.list}
    >
      <FixedBar role="tablist" aria-label={label} style={styles.list}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          const color = isSelected ? 'accent' : 'secondaryText';
          return (
            <Touchable
              key={tab.label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(tab.value);
              }}
              style={[styles.tab, { borderTopColor: isSelected ? colors.accent : 'transparent' }]}
            >
              <Icon icon={tab.icon} color={color} />
              <Text variant="tab" color={color} style={styles.label}>
                {isTextEnlarged ? tab.label.replace(' ', '\n') : tab.label}
              </Text>
            </Touchable>
          );
        })}
      </FixedBar>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderTopWidth: StyleSheet.hairlineWidth },
  list: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 1 },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: SPACING.sm - 2,
    paddingBottom: SPACING.xs + 2,
    borderTopWidth: 2,
  },
  label: { textAlign: 'center' },
});
