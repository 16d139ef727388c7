import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, getTintStyle, heroGradient, radii, spacing } from '../theme';
import { Glow } from './Glow';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  selected?: boolean;
  disabled?: boolean;
}

export function Card({ onPress, selected, disabled, style, ...props }: CardProps): ReactElement {
  const cardStyle = [styles.card, selected && styles.selected, disabled && styles.disabled, style];
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** The one glowing card of a screen. */
export function HeroCard({ children, style, ...props }: CardProps): ReactElement {
  return (
    <Card style={[styles.hero, style]} {...props}>
      <LinearGradient
        colors={heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Glow opacity={0.32} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radii.card,
    padding: 14,
    gap: spacing.md,
    overflow: 'hidden',
  },
  selected: { backgroundColor: colors.cardSelected, borderColor: colors.accent },
  disabled: { opacity: 0.55 },
  hero: { ...getTintStyle(colors.accent), padding: spacing.lg },
});
