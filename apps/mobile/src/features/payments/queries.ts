import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { usePaymentStore } from './paymentStore';

const POLL_INTERVAL_MS = 3000;

export function isPaymentPending({ status }: Schemas['Payment']): boolean {
  return status === 'initiated' || status === 'pending';
}

/** Polls while the payment is pending, since the socket may be down. */
export function usePaymentQuery(paymentId: string | undefined): UseQueryResult<Schemas['Payment']> {
  return useQuery({
    queryKey: queryKeys.payment(paymentId ?? ''),
    queryFn: paymentId ? () => getJson<Schemas['Payment']>(`/payments/${paymentId}`) : skipToken,
    refetchInterval: ({ state: { data } }) =>
      data && data.method !== 'cash' && isPaymentPending(data) ? POLL_INTERVAL_MS : false,
  });
}

export function useTrackedPayment(): Schemas['Payment'] | undefined {
  return usePaymentQuery(usePaymentStore((state) => state.trackedPayment?.id)).data;
}

export function cachePayment(payment: Schemas['Payment']): void {
  queryClient.setQueryData(queryKeys.payment(payment.id), payment);
}
