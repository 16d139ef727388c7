import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../theme';
import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: 'card' | 'accent' | 'plain';
  unreadCount?: number;
}

export function IconButton({
  icon,
  label,
  variant = 'card',
  unreadCount = 0,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const appearance = props.disabled && variant === 'accent' ? 'card' : variant;
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      style={[styles.base, styles[appearance], props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={appearance === 'accent' ? colors.onAccent : colors.text} />
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.cardBorder },
  accent: { backgroundColor: colors.accent },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -2, right: -2 },
});
