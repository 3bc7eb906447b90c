import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from './chip';
import { SPACING } from './theme';

interface ChipRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One scrolling line of radio chips. It extends over its parent's page margins. */
export function ChipRow<Value extends string | null>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value ?? ''}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.page },
  chips: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.page },
});
