import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { FixedBar } from './fixed-bar';
import { Text } from './text';
import { SPACING, useThemeColors } from './theme';

interface ScreenProps {
  title: string;
  /** A tab's root has a large title and no Back button, and leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

/** Goes to the previous screen, or to Home when a link opened the current one. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Screen({
  title,
  isTab = false,
  onBack = navigateBack,
  actions,
  children,
}: ScreenProps): ReactElement {
  const colors = useThemeColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.background }]}>
      <SafeAreaView edges={isTab ? ['top', 'left', 'right'] : undefined} style={styles.fill}>
        <FixedBar style={[styles.header, isTab && styles.tabHeader]}>
          {!isTab && <IconButton label="Back" icon={ArrowLeft} onPress={() => onBack()} />}
          <Text role="heading" variant={isTab ? 'display' : 'title'} numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {actions}
        </FixedBar>
        <View style={styles.fill}>{children}</View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, paddingRight: SPACING.sm },
  tabHeader: { paddingLeft: SPACING.page, paddingTop: SPACING.page, paddingBottom: SPACING.sm },
  // Newsreader sits high in its line box.
  title: { flex: 1, paddingTop: SPACING.xs },
});
