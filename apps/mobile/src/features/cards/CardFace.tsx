import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { colors, spacing } from '../../theme';
import { Badge, Card, Glow, HeroCard, Icon, Row, Text } from '../../ui';
import { describeExpiry, formatBrand, isCardExpired } from './cardLabels';

export function CardFace({ card }: { card: Schemas['SavedCard'] }): ReactElement {
  const Face = card.isDefault ? HeroCard : Card;
  return (
    <Face accessible style={styles.face}>
      {!card.isDefault && <Glow color={colors.info} opacity={0.24} />}
      <Row justify="space-between">
        <Text variant="header">{formatBrand(card.brand)}</Text>
        {card.isDefault && <Badge label="Default" tone="success" icon="checkmark" />}
      </Row>
      <Text variant="title" aria-label={`Ending in ${card.last4}`} style={styles.number}>
        •••• {card.last4}
      </Text>
      <Row justify="space-between">
        <Text variant="captionStrong" color={isCardExpired(card) ? 'error' : 'textSecondary'}>
          {describeExpiry(card)}
        </Text>
        <Icon name="hardware-chip" size={28} color={colors.warning} />
      </Row>
    </Face>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 172, padding: spacing.lg, justifyContent: 'space-between' },
  number: { letterSpacing: 3 },
});
