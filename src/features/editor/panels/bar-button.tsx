import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconGlyph } from '../../../components/icon';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { Touchable } from '../../../components/touchable';
import { useWindowLayout } from '../../../components/use-window-layout';

interface BarButtonProps {
  label: string;
  icon: IconGlyph;
  /** Whether the button's panel is open. */
  isExpanded?: boolean;
  onPress: () => void;
}

/** A small button that opens a panel. With enlarged text it has no icon. */
export function BarButton({ label, icon, isExpanded, onPress }: BarButtonProps): ReactElement {
  const { fontScale } = useWindowLayout();
  const color = isExpanded ? 'accent' : 'text';
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.button}>
      {fontScale <= 1 && <Icon icon={icon} color={color} size={18} />}
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs } });
