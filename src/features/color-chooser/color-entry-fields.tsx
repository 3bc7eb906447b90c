import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../components/error-text';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { SPACING } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { useFontScale } from '../../components/use-font-scale';
import { describeColor } from '../../core/color/describe-color';
import { estimateLightReflectance } from '../../core/color/light-reflectance';
import type { PaintColor } from '../../core/color/types';
import { PaintIdentityFields } from './paint-identity-fields';
import type { ColorEntry } from './use-color-entry';

/** Points, at the default text size. */
const HEX_FIELD_WIDTH = 108;
const MIN_SUMMARY_WIDTH = 80;

interface ColorEntryFieldsProps {
  color: PaintColor | null;
  entry: ColorEntry;
  actions: ReactNode;
  isInitiallyExpanded: boolean;
}

/** The hex field and the color's name. Brand, name and code appear once the user types a hex or taps the name. */
export function ColorEntryFields({
  color,
  entry,
  actions,
  isInitiallyExpanded,
}: ColorEntryFieldsProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const widthScale = Math.max(1, useFontScale('content'));

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <TextField
          label="Hex color"
          value={entry.hexText}
          placeholder="#RRGGBB"
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
          selectTextOnFocus
          returnKeyType="done"
          onChangeText={(text) => {
            entry.setHexText(text);
            setIsExpanded(true);
          }}
          onSubmitEditing={entry.commitColor}
          onBlur={entry.commitTypedText}
          style={{ width: HEX_FIELD_WIDTH * widthScale, marginRight: SPACING.md }}
        />
        <Touchable
          aria-label="Paint details"
          aria-expanded={isExpanded}
          accessibilityHint={color ? describeColor(color) : undefined}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.summary, { minWidth: MIN_SUMMARY_WIDTH * widthScale }]}
        >
          <Text variant="label" numberOfLines={1}>
            {color ? describeColor(color) : 'No color yet'}
          </Text>
          <View style={styles.caption}>
            <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.captionText}>
              {color
                ? ((color.name && color.code) ?? `LRV about ${estimateLightReflectance(color.hex)}`)
                : 'Paint details'}
            </Text>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="secondaryText" size={14} />
          </View>
        </Touchable>
        <View style={styles.actions}>{actions}</View>
      </View>
      <ErrorText message={entry.hexError} />
      {isExpanded && (
        <PaintIdentityFields
          identity={entry.identity}
          onChange={entry.setIdentity}
          onCommit={entry.commitTypedText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  actions: { flexDirection: 'row', marginRight: -SPACING.md },
  summary: { flex: 1, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  captionText: { flexShrink: 1 },
});
