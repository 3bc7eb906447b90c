import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { Text } from './text';
import { MIN_TARGET_SIZE, RADIUS, SPACING, TYPOGRAPHY, useThemeColors } from './theme';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
};

export function TextField({ label, error, style, ...props }: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant="caption" color="secondaryText">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.text, borderColor: error ? colors.danger : colors.outline },
        ]}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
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
