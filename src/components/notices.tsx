import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { UserFacingError } from '../core/user-facing-error';
import { Text } from './text';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, RADIUS, SPACING, useThemeColors } from './theme';

const MIN_VISIBLE_MILLISECONDS = 2500;
const READING_MILLISECONDS_PER_CHARACTER = 75;

/** Shows `message` without blocking, and announces it to screen readers. */
export function showNotice(message: string): void {
  const visibilityTime = Math.max(
    MIN_VISIBLE_MILLISECONDS,
    message.length * READING_MILLISECONDS_PER_CHARACTER,
  );
  Toast.show({ text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Shows the message of a `UserFacingError`, and `fallbackMessage` for any other error. */
export function showErrorNotice(error: unknown, fallbackMessage: string): void {
  if (error instanceof UserFacingError) {
    showNotice(error.message);
  } else {
    console.warn(error);
    showNotice(fallbackMessage);
  }
}

function Notice({ message }: { message?: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.text }]}>
      <Text color="background">{message}</Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1, isVisible }) => isVisible && <Notice message={text1} />,
};

export function NoticeHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast type="notice" config={TOAST_CONFIG} topOffset={insets.top + MIN_TARGET_SIZE + SPACING.lg} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  notice: {
    maxWidth: MAX_CONTENT_WIDTH,
    marginHorizontal: SPACING.page,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
});
