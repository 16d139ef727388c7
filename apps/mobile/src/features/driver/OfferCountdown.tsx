import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatCountdown, formatDateTime } from '../../lib/dates';
import { useNow } from '../../lib/useNow';
import { colors } from '../../theme';
import { Badge, Icon, Row, Text } from '../../ui';

const MAX_COUNTDOWN_MS = 60 * 60 * 1000;

export function OfferCountdown({ offer }: { offer: Schemas['Booking'] }): ReactElement {
  const now = useNow(1000);
  // With no other driver to take it, an unanswered offer stays open until the acceptance deadline.
  const deadline = [offer.offerExpiresAt, offer.acceptanceDeadline].find(
    (time) => time && Date.parse(time) > now,
  );
  const remainingMs = deadline ? Date.parse(deadline) - now : 0;
  const isDistant = remainingMs > MAX_COUNTDOWN_MS;
  return (
    <Row wrap justify="space-between" gap="sm">
      <Badge label={offer.scheduledFor ? 'Scheduled offer' : 'New offer'} tone="accent" />
      <Row role="timer" gap="xs">
        <Icon name="time-outline" size={17} color={colors.warning} />
        <Text
          variant={isDistant ? 'captionStrong' : 'cardTitle'}
          color="warning"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {isDistant ? `Until ${formatDateTime(deadline)}` : formatCountdown(remainingMs)}
        </Text>
      </Row>
    </Row>
  );
}
