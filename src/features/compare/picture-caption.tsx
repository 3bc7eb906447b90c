import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/text';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../components/theme';
import { useFontScale } from '../../components/use-font-scale';

export function useCaptionHeight(): number {
  return SPACING.sm + TYPOGRAPHY.heading.lineHeight * useFontScale('bar');
}

/** Screen readers get `name` from the picture. */
export function PictureCaption({ name }: { name: string }): ReactElement {
  return (
    <Text
      aria-hidden
      variant="heading"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
      style={styles.caption}
    >
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { flexShrink: 1, paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
});
