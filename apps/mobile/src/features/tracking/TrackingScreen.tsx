import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Header, IconButton, MapScreen, Row, Text } from '../../ui';
import {
  BookingLoader,
  describePayment,
  DriverCard,
  isEnded,
  LiveRouteMap,
  StatusTimeline,
} from '../bookings';
import { NotificationsOffBanner } from '../notifications';
import { describeBooking } from '../services';
import { AcceptanceCountdown } from './AcceptanceCountdown';
import { ProgressHeadline } from './ProgressHeadline';
import { TrackingActions } from './TrackingActions';
import { TrackingSkeleton } from './TrackingSkeleton';
import { usePollingFallback } from './usePollingFallback';
import { useStatusFeedback } from './useStatusFeedback';

interface TrackingProps extends Pick<ScreenProps<'Tracking'>, 'navigation'> {
  booking: Schemas['Booking'];
}

function Tracking({ booking, navigation }: TrackingProps): ReactElement {
  const { id: bookingId, status, driver } = booking;
  const [focusKey, setFocusKey] = useState(0);
  useStatusFeedback(booking);
  usePollingFallback(booking);
  const isStopped = status === 'cancelled' || status === 'failed';

  return (
    <MapScreen
      map={<LiveRouteMap booking={booking} focusKey={focusKey} />}
      header={
        <Header
          trailing={
            <IconButton
              icon="scan-outline"
              label="Fit the route on the map"
              onPress={() => setFocusKey(focusKey + 1)}
            />
          }
        />
      }
      footer={<TrackingActions booking={booking} />}
    >
      <ProgressHeadline booking={booking} />
      {!isStopped && <StatusTimeline status={status} />}
      {!isEnded(status) && <NotificationsOffBanner asksOnMount />}
      {booking.acceptanceDeadline ? (
        <AcceptanceCountdown booking={booking} deadline={booking.acceptanceDeadline} />
      ) : null}
      {driver && status !== 'cancelled' && <DriverCard driver={driver} />}
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {describeBooking(booking)}
          {'\n'}
          <Text
            variant="bodyStrong"
            color={booking.payment.status === 'refunded' ? 'success' : 'text'}
          >
            {describePayment(booking)}
          </Text>
        </Text>
        <Button
          variant="link"
          label="Details"
          onPress={() => navigation.navigate('BookingDetail', { bookingId }, { pop: true })}
        />
      </Row>
    </MapScreen>
  );
}

export function TrackingScreen({ navigation, route }: ScreenProps<'Tracking'>): ReactElement {
  return (
    <BookingLoader
      bookingId={route.params.bookingId}
      title="Tracking"
      skeleton={<TrackingSkeleton />}
    >
      {(booking) => <Tracking key={booking.id} booking={booking} navigation={navigation} />}
    </BookingLoader>
  );
}
