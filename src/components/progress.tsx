import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from './text';
import { RADIUS, SPACING, useThemeColors } from './theme';

const APPEARANCE_DELAY_MILLISECONDS = 250;

/** A spinner over the center of its parent. It appears after a delay, so quick work shows none. */
export function Progress({ label }: { label: string }): ReactElement | null {
  const colors = useThemeColors();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <View style={styles.frame}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        style={[styles.badge, { backgroundColor: colors.overlay }]}
      >
        <ActivityIndicator aria-hidden color={colors.onOverlay} />
        <Text variant="label" color="onOverlay">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.control,
  },
});
