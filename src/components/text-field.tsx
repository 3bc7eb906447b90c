import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { ErrorText } from './error-text';
import { Text } from './text';
import { MAX_FONT_SCALE, MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY, useThemeColors } from './theme';
import { useFontScale } from './use-font-scale';

/** Points, at the default text size. */
const MIN_FIELD_WIDTH = 84;

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  error,
  style,
  value,
  onChangeText,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const minWidth = MIN_FIELD_WIDTH * useFontScale('content');
  // Inside an Overlay, `value` arrives one commit after a keystroke, and TextInput would revert the text meanwhile.
  const [draft, setDraft] = useState({ value, text: value });
  if (draft.value !== value) setDraft({ value, text: value });
  return (
    <View style={[styles.field, { minWidth }, style]}>
      <Text aria-hidden variant="caption" color="secondaryText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={draft.text}
        onChangeText={(text) => {
          setDraft({ value, text });
          onChangeText?.(text);
        }}
        maxFontSizeMultiplier={MAX_FONT_SCALE.content}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.text, borderColor: error ? colors.danger : colors.outline },
        ]}
        {...props}
      />
      <ErrorText message={error} />
    </View>
  );
}

/** Fields side by side. They wrap when large text would not fit. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { gap: SPACING.xs },
  input: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 2 * MIN_TARGET_SIZE, textAlignVertical: 'top' },
});
