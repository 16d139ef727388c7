import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { EmptyState, Header, QueryState, Screen } from '../../ui';
import { isEnded } from '../bookings';
import { EndedJob } from './EndedJob';
import { HeroSkeleton } from './HeroSkeleton';
import { OpenJob } from './OpenJob';
import { useJob } from './useJobs';

export function JobDetailScreen({ route }: ScreenProps<'JobDetail'>): ReactElement {
  const { job, query } = useJob(route.params.bookingId);
  const userId = useUser().id;
  // An old notification may name a booking that the driver made as a customer.
  const hasMoved =
    hasErrorCode(query.error, 'not_found') || (query.data && query.data.driverId !== userId);
  if (job && !hasMoved)
    return isEnded(job.status) ? <EndedJob job={job} /> : <OpenJob key={job.id} job={job} />;
  return (
    <Screen header={<Header title="Job" />}>
      {hasMoved ? (
        <EmptyState
          icon="swap-horizontal"
          title="This offer has moved on"
          message="Stay online for the next one."
          action={{ label: 'Back to jobs', onPress: () => openTab('Jobs') }}
        />
      ) : (
        <QueryState query={{ ...query, data: undefined }} skeleton={<HeroSkeleton height={280} />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
