import type { QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useConnectionStore } from '../stores/connection';
import { endSession } from '../stores/session';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { SocketClient, type SocketEvents } from './SocketClient';

export const socket = new SocketClient();

const { bookings, cards, driver, notifications, payments, subscriptions, wallet } = queryKeys;

function invalidateOnEvent(event: keyof SocketEvents, keys: QueryKey[]): void {
  socket.subscribe(event, () => {
    for (const queryKey of keys) void queryClient.invalidateQueries({ queryKey });
  });
}

invalidateOnEvent('booking:status', [bookings, wallet, driver, subscriptions]);
invalidateOnEvent('payment:status', [payments, wallet, cards, bookings]);
invalidateOnEvent('notification:new', [notifications, wallet, subscriptions, bookings]);
invalidateOnEvent('message:new', [bookings]);

socket.subscribe('connected', () => {
  useConnectionStore.setState({ isSocketConnected: true });
  void queryClient.invalidateQueries({ predicate: (query) => query.queryKey[0] !== 'lookup' });
});
socket.subscribe('disconnected', () => useConnectionStore.setState({ isSocketConnected: false }));
socket.subscribe('revoked', () => void endSession('expired'));

export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  listener: (data: SocketEvents[Event]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(event, (data) => handleEvent(data)), [event]);
}
