import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FixedBar } from '../../components/fixed-bar';
import { CONTENT_COLUMN_STYLE, SIDE_PANEL_WIDTH, SPACING, useThemeColors } from '../../components/theme';
import { useLayoutSize } from '../../components/use-layout-size';
import { useWindowLayout } from '../../components/use-window-layout';
import type { Size } from '../../core/geometry/types';

interface PhotoLayoutProps {
  renderPhoto: (viewportSize: Size) => ReactNode;
  /** The controls. */
  children: ReactNode;
}

/** A photo on neutral gray, with controls below it, or beside it in landscape. */
export function PhotoLayout({ renderPhoto, children }: PhotoLayoutProps): ReactElement {
  const colors = useThemeColors();
  const { hasSidePanel } = useWindowLayout();
  const [viewportSize, handleLayout] = useLayoutSize();
  return (
    <View style={[styles.frame, hasSidePanel && styles.row]}>
      <View onLayout={handleLayout} style={[styles.viewport, { backgroundColor: colors.canvas }]}>
        <View style={styles.photo}>{viewportSize && renderPhoto(viewportSize)}</View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={hasSidePanel ? styles.sidePanel : styles.bottomPanel}
        contentContainerStyle={styles.panelContent}
      >
        <FixedBar style={styles.controls}>{children}</FixedBar>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  row: { flexDirection: 'row' },
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  bottomPanel: { flexGrow: 0, maxHeight: '60%' },
  sidePanel: { flexGrow: 0, width: SIDE_PANEL_WIDTH },
  panelContent: { flexGrow: 1, justifyContent: 'center' },
  controls: {
    ...CONTENT_COLUMN_STYLE,
    gap: SPACING.md,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.lg,
  },
});
