import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { type ColorToken, RADIUS, SPACING, useThemeColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'accent' | 'danger' | 'overlay';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorToken; background?: ColorToken }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'fill' },
  plain: { foreground: 'text' },
  accent: { foreground: 'accent' },
  danger: { foreground: 'danger', background: 'fill' },
  overlay: { foreground: 'onOverlay', background: 'overlay' },
};

type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconGlyph;
  variant?: ButtonVariant;
  isBusy?: boolean;
};

function ButtonFrame({
  label,
  variant,
  isBusy = false,
  style,
  onPress,
  ...props
}: Omit<ButtonProps, 'icon'> & { variant: ButtonVariant; children: ReactNode }): ReactElement {
  const colors = useThemeColors();
  const { background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.control, background && { backgroundColor: colors[background] }, style]}
      {...props}
    />
  );
}

export function Button({ icon, variant = 'secondary', style, ...props }: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { foreground } = VARIANT_COLORS[variant];
  return (
    <ButtonFrame variant={variant} style={[styles.labeled, style]} {...props}>
      <View style={[styles.content, props.isBusy && styles.hidden]}>
        {icon && <Icon icon={icon} color={foreground} size={20} />}
        <Text variant="label" color={foreground} style={styles.label}>
          {props.label}
        </Text>
      </View>
      {props.isBusy && (
        <ActivityIndicator aria-hidden color={colors[foreground]} style={StyleSheet.absoluteFill} />
      )}
    </ButtonFrame>
  );
}

/** A button whose `label` is only its accessible name. */
export function IconButton({
  icon,
  variant = 'plain',
  ...props
}: ButtonProps & { icon: IconGlyph }): ReactElement {
  const colors = useThemeColors();
  const { foreground } = VARIANT_COLORS[variant];
  return (
    <ButtonFrame variant={variant} {...props}>
      {props.isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon icon={icon} color={foreground} />
      )}
    </ButtonFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  labeled: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  content: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  // A busy button keeps its size, so its neighbors do not move.
  hidden: { opacity: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
