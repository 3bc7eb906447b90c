import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { Chip } from './chip';
import { SPACING } from './theme';
import { useLayoutSize } from './use-layout-size';

interface ChipRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One scrolling line of radio chips that keeps the selected one in view. It extends over its parent's page margins. */
export function ChipRow<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [rowSize, handleRowLayout] = useLayoutSize();
  const [centerByValue, setCenterByValue] = useState<ReadonlyMap<Value, number>>(new Map());
  const selectedCenter = centerByValue.get(value);
  const rowWidth = rowSize?.width;
  useEffect(() => {
    if (selectedCenter && rowWidth)
      scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - rowWidth / 2) });
  }, [selectedCenter, rowWidth]);

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleRowLayout}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <View
            key={option.value ?? ''}
            onLayout={({ nativeEvent: { layout } }) =>
              setCenterByValue((centers) => new Map(centers).set(option.value, layout.x + layout.width / 2))
            }
          >
            <Chip
              label={option.label}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.page },
  chips: { flexDirection: 'row', gap: SPACING.xs, paddingHorizontal: SPACING.page },
});
