import Columns from 'lucide-react-native/icons/columns-2';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FixedBar } from '../../../components/fixed-bar';
import type { IconGlyph } from '../../../components/icon';
import { Text } from '../../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { BarButton } from './bar-button';

export type PanelId = 'finish' | 'regions' | 'light' | 'options';

const PANEL_BUTTONS: readonly { id: PanelId; label: string; icon: IconGlyph }[] = [
  { id: 'regions', label: 'Regions', icon: Layers },
  { id: 'light', label: 'Light', icon: Sun },
  { id: 'options', label: 'Options', icon: Columns },
];

interface ViewBarProps {
  panelId: PanelId | null;
  showsOriginal: boolean;
  onPanelChange: (panelId: PanelId | null) => void;
  onToggleOriginal: () => void;
}

/** The bar under the canvas: the buttons of the design-wide panels, and the Before/After toggle. */
export const ViewBar = memo(function ViewBar({
  panelId,
  showsOriginal,
  onPanelChange,
  onToggleOriginal,
}: ViewBarProps): ReactElement {
  const colors = useThemeColors();
  return (
    <FixedBar style={styles.bar}>
      <View style={styles.buttons}>
        {PANEL_BUTTONS.map(({ id, ...button }) => (
          <BarButton
            key={id}
            {...button}
            isExpanded={id === panelId}
            onPress={() => onPanelChange(id === panelId ? null : id)}
          />
        ))}
      </View>
      <Touchable
        role="switch"
        aria-label="Before/After"
        aria-checked={showsOriginal}
        onPress={onToggleOriginal}
        style={styles.toggle}
      >
        {['Before', 'After'].map((label, index) => {
          const isCurrent = showsOriginal === (index === 0);
          return (
            <View key={label} style={[styles.segment, isCurrent && { backgroundColor: colors.background }]}>
              <Text variant="caption" color={isCurrent ? 'text' : 'secondaryText'}>
                {label}
              </Text>
            </View>
          );
        })}
      </Touchable>
    </FixedBar>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', paddingLeft: SPACING.page, paddingRight: SPACING.sm },
  buttons: { flexDirection: 'row', gap: SPACING.md },
  toggle: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  segment: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs + 2, borderRadius: RADIUS.control },
});
