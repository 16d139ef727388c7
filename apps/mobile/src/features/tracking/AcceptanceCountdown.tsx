import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatCountdown, formatTime } from '../../lib/dates';
import { useNow } from '../../lib/useNow';
import { Badge, Row, Text } from '../../ui';
import { isRefundable } from '../bookings';

interface AcceptanceCountdownProps {
  booking: Schemas['Booking'];
  deadline: string;
}

export function AcceptanceCountdown({ booking, deadline }: AcceptanceCountdownProps): ReactElement {
  const remainingMs = Date.parse(deadline) - useNow(1000);
  const timeLimit = booking.scheduledFor ? `by ${formatTime(deadline)} on the day` : 'in time';
  const outcome = isRefundable(booking) ? 'and refund you in full' : 'at no cost';
  return (
    <Row>
      {!booking.scheduledFor && (
        <Badge tone="warning" icon="timer-outline" label={formatCountdown(remainingMs)} />
      )}
      <Text variant="caption" color="textSecondary">
        If no driver accepts {timeLimit}, we cancel {outcome}.
      </Text>
    </Row>
  );
}
