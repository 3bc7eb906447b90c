import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text } from '../../components/text';
import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../components/theme';

export function useCaptionHeight(): number {
  return (
    SPACING.sm + TYPOGRAPHY.heading.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE.bar)
  );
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
