import type { ReactElement } from 'react';
import { useDriverQuery } from '../../api/queries';
import type { Schemas } from '../../api/types';
import { getFirstName } from '../../lib/names';
import { useUser } from '../../stores/session';
import { Header, QueryState, Screen, useLastUpdatedLabel } from '../../ui';
import { isLive } from '../bookings';
import { NotificationBell, NotificationsOffBanner } from '../notifications';
import { AvailabilityCard } from './AvailabilityCard';
import { AwaitingVerification } from './AwaitingVerification';
import { HeroSkeleton } from './HeroSkeleton';
import { JobList } from './JobList';
import { LocationBanner } from './LocationBanner';
import { refreshJobs } from './queries';
import { UnsentChangesBanner } from './UnsentChangesBanner';
import { useJobsQuery } from './useJobs';

function VerifiedHome({ driver }: { driver: Schemas['Driver'] }): ReactElement {
  const jobsQuery = useJobsQuery();
  const hasLiveJob = jobsQuery.data?.some((job) => isLive(job.status)) ?? false;
  return (
    <>
      <AvailabilityCard driver={driver} hasLiveJob={hasLiveJob} />
      <UnsentChangesBanner />
      <LocationBanner hasLiveJob={hasLiveJob} />
      {driver.online && (
        <NotificationsOffBanner
          asksOnMount
          message="Notifications are off, so you may miss offers."
        />
      )}
      <QueryState query={jobsQuery}>{(jobs) => <JobList jobs={jobs} driver={driver} />}</QueryState>
    </>
  );
}

export function DriverHomeScreen(): ReactElement {
  const { name } = useUser();
  const query = useDriverQuery();
  return (
    <Screen
      onRefresh={refreshJobs}
      header={
        <Header
          navigationButton="menu"
          title={`Hello, ${getFirstName(name)}`}
          subtitle={useLastUpdatedLabel(query) ?? 'Driver mode'}
          trailing={<NotificationBell />}
        />
      }
    >
      <QueryState query={query} skeleton={<HeroSkeleton height={156} />}>
        {(driver) =>
          driver.verified ? (
            <VerifiedHome driver={driver} />
          ) : (
            <AwaitingVerification driver={driver} />
          )
        }
      </QueryState>
    </Screen>
  );
}
