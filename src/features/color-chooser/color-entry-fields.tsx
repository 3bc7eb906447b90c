import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { TextField } from '../../components/text-field';
import { SPACING } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import { clampValue } from '../../core/clamp';
import { describeColor } from '../../core/color/describe-color';
import { estimateLightReflectance } from '../../core/color/light-reflectance';
import type { PaintColor } from '../../core/color/types';
import { PaintIdentityFields } from './paint-identity-fields';
import type { ColorEntry } from './use-color-entry';

const HEX_FIELD_WIDTH = 108;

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
  const { fontScale } = useWindowDimensions();

  function commitUnlessEmpty(): void {
    if (entry.hexText !== '') entry.commitColor();
  }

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
          onBlur={commitUnlessEmpty}
          style={{ width: HEX_FIELD_WIDTH * clampValue(fontScale, 1, 1.75) }}
        />
        <Touchable
          aria-label="Paint details"
          aria-expanded={isExpanded}
          accessibilityHint={color ? describeColor(color) : undefined}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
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
      {entry.hexError ? (
        <Text role="alert" variant="caption" color="danger">
          {entry.hexError}
        </Text>
      ) : null}
      {isExpanded && (
        <PaintIdentityFields
          identity={entry.identity}
          onChange={entry.setIdentity}
          onCommit={commitUnlessEmpty}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  actions: { flexDirection: 'row', gap: SPACING.xs },
  summary: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  captionText: { flexShrink: 1 },
});
