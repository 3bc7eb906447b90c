import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../components/error-text';
import { FieldRow, TextField } from '../../components/text-field';
import { SPACING } from '../../components/theme';
import { createPaintColor } from '../../core/color/paint-color';
import type { PaintColor } from '../../core/color/types';
import { WALL_COLORS } from '../../core/color/wall-colors';
import { HuePicker } from './hue-picker';
import type { ColorEntry } from './use-color-entry';

const CHANNEL_LABELS = ['Red', 'Green', 'Blue'];

interface PickerViewProps {
  color: PaintColor | null;
  entry: ColorEntry;
  onPreview: (color: PaintColor) => void;
  onChange: (color: PaintColor) => void;
}

export function PickerView({ color, entry, onPreview, onChange }: PickerViewProps): ReactElement {
  const identity = entry.typedIdentity ?? {};
  return (
    <View style={styles.view}>
      <HuePicker
        hex={(color ?? WALL_COLORS[0]).hex}
        onPreview={(hex) => onPreview(createPaintColor(hex, identity))}
        onChange={(hex) => onChange(createPaintColor(hex, identity))}
      />
      <FieldRow>
        {CHANNEL_LABELS.map((label, channelIndex) => (
          <TextField
            key={label}
            label={label}
            value={entry.channelTexts[channelIndex]}
            placeholder="0–255"
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={(newText) =>
              entry.setChannelTexts(
                entry.channelTexts.map((text, index) => (index === channelIndex ? newText : text)),
              )
            }
            onBlur={entry.commitTypedText}
            style={styles.field}
          />
        ))}
      </FieldRow>
      <ErrorText message={entry.channelError} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: SPACING.sm, marginTop: SPACING.xs },
  field: { flex: 1 },
});
