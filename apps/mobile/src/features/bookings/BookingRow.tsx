import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatDate, formatDateTime, toAccraTime } from '../../lib/dates';
import { formatAmount } from '../../lib/money';
import { spacing } from '../../theme';
import { Card, Column, Row, Text, VehicleTile } from '../../ui';
import { describeBooking, getVehicleKind } from '../services';
import { getBookingTime } from './status';
import { StatusBadge } from './StatusBadge';

/** With its year, a date leaves no room for the time. */
function formatRowTime(time: string): string {
  return toAccraTime(time).isSame(toAccraTime(), 'year') ? formatDateTime(time) : formatDate(time);
}

interface BookingRowProps {
  booking: Schemas['Booking'];
  /** Defaults to the booking's date and time. */
  subtitle?: string;
  onPress: () => void;
}

export function BookingRow({
  booking,
  subtitle = formatRowTime(getBookingTime(booking)),
  onPress,
}: BookingRowProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="sm">
        <VehicleTile kind={getVehicleKind(booking)} />
        <Column fill gap="xs">
          <Row gap="sm" justify="space-between" align="flex-start">
            <Text variant="bodyStrong">{describeBooking(booking)}</Text>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.amount}>
              {formatAmount(booking.totalGhs)}
            </Text>
          </Row>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
            <StatusBadge status={booking.status} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md }, amount: { flexShrink: 0 } });
