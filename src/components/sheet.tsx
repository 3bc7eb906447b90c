import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { FixedBar } from './fixed-bar';
import { Overlay } from './overlay';
import { Text } from './text';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from './theme';

interface SheetProps {
  title: string;
  /** A tall sheet has a fixed height and no padding, and its children scroll themselves. */
  isTall?: boolean;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet, open while it is mounted. */
export function Sheet({ title, isTall = false, footer, onClose, children }: SheetProps): ReactElement {
  return (
    <Overlay
      label={title}
      alignment="flex-end"
      onClose={onClose}
      style={[styles.sheet, isTall && styles.fill]}
    >
      <FixedBar style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
          {title}
        </Text>
        <IconButton label="Close" icon={X} onPress={onClose} />
      </FixedBar>
      {isTall ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      <SafeAreaView edges={['bottom']}>
        {footer && <FixedBar style={styles.footer}>{footer}</FixedBar>}
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.page,
    paddingTop: SPACING.md,
  },
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page, gap: SPACING.md },
  footer: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.md, gap: SPACING.sm },
});
