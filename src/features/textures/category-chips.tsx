import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  type ScrollViewInstance,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { Chip } from '../../components/chip';
import { MIN_TARGET_SIZE, SPACING } from '../../components/theme';
import {
  MATERIAL_CATEGORIES,
  TEXTURE_CATEGORIES,
  TEXTURE_CATEGORY_LABELS,
  type TextureCategory,
} from '../../core/texture/categories';

/** A row shows only a few chips, so My textures leads. */
const ROW_CATEGORIES = ['custom', ...MATERIAL_CATEGORIES] as const;

interface CategoryChipsProps {
  value: TextureCategory;
  onChange: (category: TextureCategory) => void;
}

function CategoryChip({
  category,
  value,
  onChange,
}: CategoryChipsProps & { category: TextureCategory }): ReactElement {
  return (
    <Chip
      label={TEXTURE_CATEGORY_LABELS[category]}
      isSelected={category === value}
      onPress={() => onChange(category)}
    />
  );
}

/** Every category at once, on as many lines as it takes. */
export function WrappingCategoryChips({
  style,
  ...props
}: CategoryChipsProps & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View role="radiogroup" aria-label="Category" style={[styles.chips, styles.wrapping, style]}>
      {TEXTURE_CATEGORIES.map((category) => (
        <CategoryChip key={category} category={category} {...props} />
      ))}
    </View>
  );
}

/** One line that scrolls to the selected category. */
export function ScrollingCategoryChips(props: CategoryChipsProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const [offsetByCategory, setOffsetByCategory] = useState<Partial<Record<TextureCategory, number>>>({});
  const selectedOffset = offsetByCategory[props.value] ?? 0;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - 3 * MIN_TARGET_SIZE) });
  }, [selectedOffset]);

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
      <View role="radiogroup" aria-label="Category" style={styles.chips}>
        {ROW_CATEGORIES.map((category) => (
          <View
            key={category}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByCategory((offsets) => ({ ...offsets, [category]: layout.x }))
            }
          >
            <CategoryChip category={category} {...props} />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0 },
});
