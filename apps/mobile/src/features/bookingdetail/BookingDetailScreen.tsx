import type { ReactElement } from 'react';
import { useBookingQuery } from '../../api/bookingQueries';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  Card,
  Column,
  DetailRow,
  Header,
  HeroCard,
  OfflineBadge,
  QueryState,
  Row,
  Screen,
  SectionLabel,
  Text,
  useLastUpdatedLabel,
  Vehicle,
} from '../../ui';
import { BookAgainButton } from '../booking/BookAgainButton';
import { describeProgress, isEnded, StatusBadge } from '../bookings';
import { ProblemReportList } from '../problemreports/ProblemReportList';
import { ReviewCard } from '../reviews/ReviewCard';
import { describeBooking, getVehicleKind } from '../services';
import { BookingPhotos } from './BookingPhotos';
import { DriverSection } from './DriverSection';
import { listJobFields } from './fields';
import { PaymentSection } from './PaymentSection';
import { StatusHistory } from './StatusHistory';

function BookingSections({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  return (
    <>
      <HeroCard>
        <Row>
          <Column fill gap="sm" align="flex-start">
            <StatusBadge status={booking.status} />
            <Text variant="header">{describeBooking(booking)}</Text>
          </Column>
          <Vehicle kind={getVehicleKind(booking)} width={104} />
        </Row>
        <Text color="textSecondary">{describeProgress(booking).message}</Text>
      </HeroCard>
      {booking.status === 'completed' && <ReviewCard booking={booking} />}
      <SectionLabel>Details</SectionLabel>
      <Card>
        {listJobFields(booking).map((field) => (
          <DetailRow key={field.label} {...field} />
        ))}
      </Card>
      <BookingPhotos booking={booking} />
      <DriverSection booking={booking} />
      <PaymentSection booking={booking} />
      <SectionLabel>Timeline</SectionLabel>
      <StatusHistory history={booking.statusHistory} />
      <SectionLabel>Support</SectionLabel>
      <ProblemReportList bookingId={booking.id} />
    </>
  );
}

export function BookingDetailScreen({
  navigation,
  route,
}: ScreenProps<'BookingDetail'>): ReactElement {
  const { bookingId } = route.params;
  const query = useBookingQuery(bookingId);
  const booking = query.data;
  return (
    <Screen
      header={
        <Header
          title="Booking"
          subtitle={useLastUpdatedLabel(query) ?? (booking && `Reference ${booking.reference}`)}
          trailing={<OfflineBadge />}
        />
      }
      footer={
        booking &&
        (isEnded(booking.status) ? (
          <BookAgainButton booking={booking} />
        ) : (
          <Button
            icon="navigate"
            label="Track booking"
            onPress={() => navigation.navigate('Tracking', { bookingId }, { pop: true })}
          />
        ))
      }
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.bookings })}
    >
      <QueryState query={query}>{(data) => <BookingSections booking={data} />}</QueryState>
    </Screen>
  );
}
