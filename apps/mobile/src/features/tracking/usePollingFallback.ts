import { useEffect } from 'react';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { useConnectionStore } from '../../stores/connection';
import { isEnded } from '../bookings';

const POLLING_INTERVAL_MS = 15_000;

/** Keeps an open booking current on a network that carries requests but not the socket. */
export function usePollingFallback({ id: bookingId, status }: Schemas['Booking']): void {
  const isSocketDown = useConnectionStore((state) => state.isOnline && !state.isSocketConnected);
  const shouldPoll = isSocketDown && !isEnded(status);
  useEffect(() => {
    if (!shouldPoll) return;
    const timer = setInterval(() => {
      for (const queryKey of [queryKeys.booking(bookingId), queryKeys.tracking(bookingId)])
        void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldPoll, bookingId]);
}
