import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBookingsQuery } from '../../api/bookingQueries';
import type { Schemas } from '../../api/types';
import { toAccraTime } from '../../lib/dates';
import { openTab } from '../../navigation/routes';
import { useIsOnline } from '../../stores/connection';
import { spacing } from '../../theme';
import {
  EmptyState,
  Header,
  OfflineBadge,
  PaginatedList,
  Screen,
  SegmentedControl,
  useLastUpdatedLabel,
} from '../../ui';
import { BookingRow } from './BookingRow';
import { getBookingTime } from './status';

const EMPTY_STATES = {
  current: {
    vehicle: 'rubbish',
    title: 'Nothing booked right now',
    message: 'Your next booking will show here.',
  },
  past: {
    vehicle: 'cargo',
    title: 'No past bookings yet',
    message: 'Finished jobs and their receipts are kept here.',
  },
} as const;

function formatBookingMonth(booking: Schemas['Booking']): string {
  const time = toAccraTime(getBookingTime(booking));
  return time.format(time.isSame(toAccraTime(), 'year') ? 'MMMM' : 'MMMM YYYY');
}

export function BookingsScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [scope, setScope] = useState<'current' | 'past'>('current');
  const queries = { current: useBookingsQuery('current'), past: useBookingsQuery('past') };
  const query = queries[scope];
  const currentCount = queries.current.data?.length;
  const currentLabel = currentCount
    ? `Current · ${currentCount}${queries.current.hasNextPage ? '+' : ''}`
    : 'Current';

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Bookings"
          subtitle={useLastUpdatedLabel(query)}
          navigationButton="menu"
          trailing={<OfflineBadge />}
        />
      }
    >
      <View style={styles.scopes}>
        <SegmentedControl
          label="Bookings to show"
          options={[
            { value: 'current', label: currentLabel },
            { value: 'past', label: 'Past' },
          ]}
          value={scope}
          onChange={setScope}
        />
      </View>
      <PaginatedList
        key={scope}
        query={query}
        getSectionTitle={scope === 'past' ? formatBookingMonth : undefined}
        renderItem={(booking) => (
          <BookingRow
            booking={booking}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        )}
        empty={
          <EmptyState
            {...EMPTY_STATES[scope]}
            action={
              isOnline ? { label: 'Book a service', onPress: () => openTab('Home') } : undefined
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scopes: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
