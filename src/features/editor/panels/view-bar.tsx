import Columns from 'lucide-react-native/icons/columns-2';
import Layers from 'lucide-react-native/icons/layers';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../../../components/icon';
import { Text } from '../../../components/text';
import { RADIUS, SPACING, useThemeColors } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';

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

/** The foot of the canvas: panels about the whole picture, and the Before/After toggle. */
export function ViewBar({
  panelId,
  showsOriginal,
  onPanelChange,
  onToggleOriginal,
}: ViewBarProps): ReactElement {
  const colors = useThemeColors();
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {PANEL_BUTTONS.map(({ id, label, icon }) => {
        const color = id === panelId ? 'accent' : 'text';
        return (
          <Touchable
            key={id}
            aria-expanded={id === panelId}
            onPress={() => onPanelChange(id === panelId ? null : id)}
            style={styles.button}
          >
            <Icon icon={icon} color={color} size={18} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </Touchable>
        );
      })}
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
              <Text
                variant="caption"
                color={isCurrent ? 'text' : 'secondaryText'}
                maxFontSizeMultiplier={1.4}
              >
                {label}
              </Text>
            </View>
          );
        })}
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.md },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  toggle: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  segment: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs + 2, borderRadius: RADIUS.control },
});
