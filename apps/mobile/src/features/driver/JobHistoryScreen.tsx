import type { ReactElement } from 'react';
import { formatDay, formatTime } from '../../lib/dates';
import { openTab, type ScreenProps } from '../../navigation/routes';
import {
  EmptyState,
  Header,
  OfflineBadge,
  PaginatedList,
  Screen,
  useLastUpdatedLabel,
} from '../../ui';
import { BookingRow, getBookingTime } from '../bookings';
import { isCashJob } from './job';
import { usePastJobsQuery } from './useJobs';

export function JobHistoryScreen({ navigation }: ScreenProps<'JobHistory'>): ReactElement {
  const query = usePastJobsQuery();
  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Job history"
          subtitle={useLastUpdatedLabel(query)}
          trailing={<OfflineBadge />}
        />
      }
    >
      <PaginatedList
        query={query}
        getSectionTitle={(job) => formatDay(getBookingTime(job))}
        renderItem={(job) => (
          <BookingRow
            booking={job}
            subtitle={`${formatTime(getBookingTime(job))} · ${isCashJob(job) ? 'Cash' : 'Prepaid'}`}
            onPress={() => navigation.navigate('JobDetail', { bookingId: job.id })}
          />
        )}
        empty={
          <EmptyState
            vehicle="cargo"
            title="No finished jobs yet"
            message="Every job you finish is listed here."
            action={{ label: 'Go to jobs', onPress: () => openTab('Jobs') }}
          />
        }
      />
    </Screen>
  );
}
