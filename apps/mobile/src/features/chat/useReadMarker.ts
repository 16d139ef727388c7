import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { sendJson } from '../../api/client';
import { invalidateKeys } from '../../api/queryClient';
import { OPEN_BOOKING_KEYS, queryKeys } from '../../api/queryKeys';
import { useConnectionStore } from '../../stores/connection';
import { useUser } from '../../stores/session';
import { listSyncedMessages, type Thread } from './thread';

/** Marks the other participant's messages as read while the chat is visible. */
export function useReadMarker(bookingId: string, thread: Thread): void {
  const userId = useUser().id;
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppActive;
  // A marker that failed is sent again after a reconnect.
  const isSocketConnected = useConnectionStore((state) => state.isSocketConnected);
  const { mutate: markRead } = useMutation({
    mutationFn: (sequence: number) =>
      sendJson('post', `/bookings/${bookingId}/messages/read`, { sequence }),
    onSuccess: () => {
      void invalidateKeys(...OPEN_BOOKING_KEYS, queryKeys.notifications);
    },
  });

  const sequence = listSyncedMessages(thread)
    .filter((message) => message.senderId !== userId)
    .at(-1)?.sequence;
  useEffect(() => {
    if (isVisible && sequence) markRead(sequence);
  }, [isVisible, isSocketConnected, sequence, markRead]);
}
