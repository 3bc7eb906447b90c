import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Chip } from '../../components/chip';
import { FixedBar } from '../../components/fixed-bar';
import { SPACING } from '../../components/theme';
import {
  TEXTURE_CATEGORIES,
  TEXTURE_CATEGORY_LABELS,
  type TextureCategory,
} from '../../core/texture/categories';

interface CategoryChipsProps {
  value: TextureCategory;
  labels?: typeof TEXTURE_CATEGORY_LABELS;
  onChange: (category: TextureCategory) => void;
  style?: StyleProp<ViewStyle>;
}

/** Every category at once, on as many lines as it takes. */
export function CategoryChips({
  value,
  labels = TEXTURE_CATEGORY_LABELS,
  onChange,
  style,
}: CategoryChipsProps): ReactElement {
  return (
    <FixedBar role="radiogroup" aria-label="Category" style={[styles.chips, style]}>
      {TEXTURE_CATEGORIES.map((category) => (
        <Chip
          key={category}
          label={labels[category]}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </FixedBar>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
});
