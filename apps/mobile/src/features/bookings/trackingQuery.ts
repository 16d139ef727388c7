import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { socket, useSocketEvent } from '../../api/socket';
import type { Schemas } from '../../api/types';

type Tracking = Schemas['Tracking'];

function getCachedTracking(bookingId: string): Tracking | undefined {
  return queryClient.getQueryData(queryKeys.tracking(bookingId));
}

function isNewerThan(position: Tracking['position'], time: string): boolean {
  return position !== undefined && Date.parse(position.at) > Date.parse(time);
}

async function fetchTracking(bookingId: string): Promise<Tracking> {
  const tracking = await getJson<Tracking>(`/bookings/${bookingId}/tracking`);
  // An event may have overtaken this response.
  const position = getCachedTracking(bookingId)?.position;
  return tracking.position && isNewerThan(position, tracking.position.at)
    ? { ...tracking, position }
    : tracking;
}

function applyLocationEvent(event: Schemas['DriverLocationEvent']): void {
  const { bookingId, lat, lng, at, etaMinutes, distanceMeters, routeUpdatedAt } = event;
  const queryKey = queryKeys.tracking(bookingId);
  const cached = getCachedTracking(bookingId);
  if (isNewerThan(cached?.position, at)) return;

  queryClient.setQueryData<Tracking>(queryKey, {
    ...cached,
    position: { lat, lng, at },
    etaMinutes,
    distanceMeters,
  });
  if (routeUpdatedAt !== cached?.routeUpdatedAt)
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Re-renders its component on every position, so call it in a small one. */
export function useTrackingQuery(bookingId: string): UseQueryResult<Tracking> {
  return useQuery({
    queryKey: queryKeys.tracking(bookingId),
    queryFn: () => fetchTracking(bookingId),
    // Events reach only a mounted screen, so cached data may be from an earlier status.
    staleTime: 0,
  });
}

/** Keeps useTrackingQuery current from socket events, and never re-renders its own component. */
export function useTrackingUpdates(bookingId: string): void {
  useEffect(() => socket.joinBooking(bookingId), [bookingId]);
  useSocketEvent('driver:location', (event) => {
    if (event.bookingId === bookingId) applyLocationEvent(event);
  });
  useSocketEvent('booking:status', (event) => {
    if (event.bookingId === bookingId)
      void queryClient.invalidateQueries({ queryKey: queryKeys.tracking(bookingId) });
  });
}
