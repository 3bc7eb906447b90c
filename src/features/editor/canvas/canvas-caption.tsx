import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/text';
import { MAX_FONT_SCALE, RADIUS, SPACING, useThemeColors } from '../../../components/theme';
import { LIGHT_PREVIEW_LABELS, type LightPreview } from '../../../core/paint/light-preview';
import { useToolState } from '../session/session-context';
import type { AuxiliaryToolId } from '../session/tool-controller';

const HINTS: Partial<Record<AuxiliaryToolId, string>> = {
  eyedropper: 'Touch a color in the photo.',
  whitePoint: 'Tap something white, close to the wall.',
  perspective: 'Drag the four corners to match the wall’s angle.',
};

/** Says what a touch will do for a panel's tool, or else that the light is simulated. */
export function CanvasCaption({ lightPreview }: { lightPreview: LightPreview }): ReactElement | null {
  const colors = useThemeColors();
  const hint = useToolState(({ auxiliaryToolId }) => auxiliaryToolId && HINTS[auxiliaryToolId]);
  const isMagnifying = useToolState(({ guide }) => Boolean(guide.magnifiedPoint));
  const caption =
    hint ?? (lightPreview === 'photographed' ? null : `${LIGHT_PREVIEW_LABELS[lightPreview]} (approximate)`);
  if (!caption || isMagnifying) return null;
  return (
    <View style={[styles.caption, { backgroundColor: colors.overlay }]}>
      <Text variant="caption" color="onOverlay" maxFontSizeMultiplier={MAX_FONT_SCALE.bar}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    bottom: SPACING.sm,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
