import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJson } from '../../api/client';
import { getAllItems } from '../../api/pagination';
import { invalidateKeys, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { isEnded } from '../bookings';

type Booking = Schemas['Booking'];

/** Every offer and open job. */
export const jobsQueryOptions = queryOptions({
  queryKey: queryKeys.jobs,
  queryFn: () => getAllItems<Booking>('/bookings', { scope: 'current' }),
});

export function useEarningsQuery(): UseQueryResult<Schemas['Earnings']> {
  return useQuery({
    queryKey: queryKeys.earnings,
    queryFn: () => getJson<Schemas['Earnings']>('/driver/earnings'),
  });
}

export async function refreshJobs(): Promise<void> {
  await invalidateKeys(queryKeys.bookings, queryKeys.driver);
}

export function removeOpenJob(bookingId: string): void {
  queryClient.setQueryData(jobsQueryOptions.queryKey, (jobs) =>
    jobs?.filter((job) => job.id !== bookingId),
  );
}

/** Shows the server's response at once, even if the connection drops before the next refetch. */
export function storeJob(job: Booking): void {
  queryClient.setQueryData(jobsQueryOptions.queryKey, (jobs) =>
    jobs?.map((other) => (other.id === job.id ? job : other)),
  );
  if (isEnded(job.status)) removeOpenJob(job.id);
  queryClient.setQueryData(queryKeys.booking(job.id), job);
  void refreshJobs();
}
