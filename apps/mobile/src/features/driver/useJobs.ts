import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useBookingQuery, useBookingsQuery } from '../../api/bookingQueries';
import type { Schemas } from '../../api/types';
import { useUser } from '../../stores/session';
import { sortByUrgency } from '../bookings';
import { jobsQueryOptions } from './queries';
import { useStageQueue } from './stageQueue';
import { applyStageChanges } from './stages';

type Booking = Schemas['Booking'];

/** Offers and open jobs, with unsent stage changes applied. */
export function useJobsQuery(): UseQueryResult<Booking[]> {
  const userId = useUser().id;
  const changes = useStageQueue((state) => state.changes);
  const select = useCallback(
    (jobs: Booking[]) =>
      sortByUrgency(
        // A driver may still have bookings from their time as a customer.
        jobs.filter((job) => job.driverId === userId).map((job) => applyStageChanges(job, changes)),
      ),
    [userId, changes],
  );
  return useQuery({ ...jobsQueryOptions, select });
}

export function usePastJobsQuery(): UseInfiniteQueryResult<Booking[]> {
  const userId = useUser().id;
  const query = useBookingsQuery('past');
  return query.data
    ? { ...query, data: query.data.filter((job) => job.driverId === userId) }
    : query;
}

/** The job list is the source when it is newer, so a job that was never opened still opens offline. */
export function useJob(bookingId: string): { job?: Booking; query: UseQueryResult<Booking> } {
  const query = useBookingQuery(bookingId);
  const jobsQuery = useJobsQuery();
  const changes = useStageQueue((state) => state.changes);
  const listedJob = jobsQuery.data?.find((job) => job.id === bookingId);
  // An offer that a newer list lacks has moved on, and the customer's details go with it.
  const detailedJob = query.data?.status === 'pending' ? undefined : query.data;
  const isListNewer = jobsQuery.dataUpdatedAt > query.dataUpdatedAt;
  const job = isListNewer ? (listedJob ?? detailedJob) : query.data;
  return { job: job && applyStageChanges(job, changes), query };
}
