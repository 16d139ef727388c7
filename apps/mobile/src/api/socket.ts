import { useEffect, useEffectEvent } from 'react';
import { useConnectionStore } from '../stores/connection';
import { endSession } from '../stores/session';
import { invalidateQueriesOnEvents } from './eventInvalidation';
import { SocketClient, type SocketEvents } from './SocketClient';

export const socket = new SocketClient();

invalidateQueriesOnEvents(socket);
socket.subscribe('connected', () => useConnectionStore.setState({ isSocketConnected: true }));
socket.subscribe('disconnected', () => useConnectionStore.setState({ isSocketConnected: false }));
socket.subscribe('revoked', () => void endSession('expired'));

export function useSocketEvent<Event extends keyof SocketEvents>(
  event: Event,
  listener: (data: SocketEvents[Event]) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.subscribe(event, (data) => handleEvent(data)), [event]);
}
