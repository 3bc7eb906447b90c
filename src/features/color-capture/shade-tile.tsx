import Pipette from 'lucide-react-native/icons/pipette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/icon';
import { SelectionRing } from '../../components/selection-ring';
import { ColorPatch } from '../../components/swatch';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { describeColor } from '../../core/color/describe-color';

interface ShadeTileProps {
  hex: string;
  /** True for the color under the finger, false for an extracted shade. */
  isPicked: boolean;
  isSelected: boolean;
  onPress: () => void;
}

/** A paint chip with its hex. Four fill a row. */
export function ShadeTile({ hex, isPicked, isSelected, onPress }: ShadeTileProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={`${isPicked ? 'Picked color' : describeColor({ hex })}, ${hex}`}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={styles.target}
    >
      <SelectionRing isSelected={isSelected}>
        <ColorPatch hex={hex} style={styles.patch} />
      </SelectionRing>
      <View style={styles.caption}>
        <Text
          variant="caption"
          color={isSelected ? 'text' : 'secondaryText'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.hex}
        >
          {hex}
        </Text>
        {isPicked && <Icon icon={Pipette} size={12} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: '25%', paddingBottom: SPACING.xs },
  patch: { height: 34 },
  caption: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  hex: { flex: 1 },
});
