import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { formatAmount } from '../../lib/money';
import { Card, Column, Row, Text, VehicleTile } from '../../ui';
import { describeBooking, getVehicleKind } from '../services';
import { getBookingTime } from './status';
import { StatusBadge } from './StatusBadge';

interface BookingRowProps {
  booking: Schemas['Booking'];
  /** Defaults to the booking's date and time. */
  subtitle?: string;
  onPress: () => void;
}

export function BookingRow({
  booking,
  subtitle = formatDateTime(getBookingTime(booking)),
  onPress,
}: BookingRowProps): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <VehicleTile kind={getVehicleKind(booking)} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{describeBooking(booking)}</Text>
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        <Column gap="xs" align="flex-end">
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.3}>
            {formatAmount(booking.totalGhs)}
          </Text>
          <StatusBadge status={booking.status} />
        </Column>
      </Row>
    </Card>
  );
}
