import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button, callPhone, Column, Row } from '../../ui';
import { BookAgainButton } from '../booking/BookAgainButton';
import { getDriverFirstName, isEnded } from '../bookings';
import { CancelBookingButton } from './CancelBookingButton';

function ContactButtons({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const navigation = useNavigation();
  const { unreadMessageCount } = booking;
  const phone = booking.driver?.phone;
  return (
    <Row align="stretch">
      <Button
        icon="chatbubble-ellipses"
        label={unreadMessageCount > 0 ? `Chat · ${unreadMessageCount} new` : 'Chat'}
        onPress={() => navigation.navigate('Chat', { bookingId: booking.id })}
        style={styles.half}
      />
      <Button
        variant="outline"
        icon="call"
        label="Call"
        disabled={!phone}
        onPress={() => phone && callPhone(phone)}
        style={styles.half}
      />
    </Row>
  );
}

export function TrackingActions({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const navigation = useNavigation();
  const { id: bookingId, status } = booking;
  const needsRating = status === 'completed' && !booking.review;
  return (
    <Column gap="xs">
      {!isEnded(status) && status !== 'pending' && <ContactButtons booking={booking} />}
      {needsRating && (
        <Button
          icon="star"
          label={`Rate ${getDriverFirstName(booking)}`}
          onPress={() => navigation.navigate('Rate', { bookingId })}
        />
      )}
      {isEnded(status) && !needsRating && <BookAgainButton booking={booking} />}
      <CancelBookingButton booking={booking} />
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, paddingHorizontal: 4 } });
