import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { SPACING } from './theme';
import { useWindowLayout } from './use-window-layout';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconGlyph;
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen that has no content, or that failed, and says what to do next. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps): ReactElement {
  // Large text needs the illustration's space to keep the buttons in view.
  const { hasLargeText } = useWindowLayout();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!hasLargeText && illustration}
      {icon && <Icon icon={icon} color="secondaryText" size={40} />}
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.page,
  },
  text: { maxWidth: 350, textAlign: 'center' },
  actions: { width: '100%', maxWidth: 350, gap: SPACING.sm, marginTop: SPACING.md },
});
