import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  outline: 'text',
  destructive: 'onAccent',
  link: 'link',
  destructiveLink: 'error',
} as const satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const isLink = variant === 'link' || variant === 'destructiveLink';
  const labelColor = disabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.base,
        isLink ? styles.link : [styles.box, styles[variant], disabled && styles.disabled],
        style,
      ]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <Icon name={icon} color={colors[labelColor]} />
      )}
      <Text
        variant={isLink ? 'bodyStrong' : 'button'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={1.7}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  box: {
    minHeight: sizes.control,
    borderRadius: radii.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  primary: { backgroundColor: colors.accent },
  outline: { borderWidth: 1, borderColor: colors.outline },
  destructive: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.raised, borderColor: colors.raised },
});
