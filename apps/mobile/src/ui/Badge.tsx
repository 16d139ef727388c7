import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, getTintStyle, radii, spacing, toneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const color = toneColors[tone];
  return (
    <View style={[styles.badge, getTintStyle(color)]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="label" style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing for a count of zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  count: {
    minWidth: 20,
    height: 20,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
