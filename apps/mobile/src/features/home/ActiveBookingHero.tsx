import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { colors } from '../../theme';
import { Badge, Column, HeroCard, Icon, Row, SectionLabel, Text, Vehicle } from '../../ui';
import {
  describeProgress,
  StatusTimeline,
  useTrackingQuery,
  useTrackingUpdates,
} from '../bookings';
import { getVehicleKind, serviceLabels } from '../services';

export function ActiveBookingHero({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const { id: bookingId, unreadMessageCount } = booking;
  const navigation = useNavigation();
  useTrackingUpdates(bookingId);
  const { headline, message } = describeProgress(
    booking,
    useTrackingQuery(bookingId).data?.etaMinutes,
  );
  const { title } = serviceLabels[booking.service];

  return (
    <HeroCard
      aria-label={`Track ${title}: ${headline}. ${message}`}
      onPress={() => navigation.navigate('Tracking', { bookingId })}
    >
      <Row gap="sm">
        <Column fill gap="xs" align="flex-start">
          <SectionLabel>{title}</SectionLabel>
          <Text variant="title" color="accentText">
            {headline}
          </Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
          {unreadMessageCount > 0 && (
            <Badge
              tone="accent"
              icon="chatbubble-ellipses"
              label={`${unreadMessageCount} unread`}
            />
          )}
        </Column>
        <Vehicle kind={getVehicleKind(booking)} width={84} />
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Row>
      <StatusTimeline status={booking.status} hideLabels />
    </HeroCard>
  );
}
