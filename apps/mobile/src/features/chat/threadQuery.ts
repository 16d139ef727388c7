import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode, isTransientError } from '../../api/ApiError';
import { getAllItems } from '../../api/pagination';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { isEnded } from '../bookings';
import { EMPTY_THREAD, hasGap, listSyncedMessages, mergeMessages, type Thread } from './thread';

type Message = Schemas['Message'];

const CATCH_UP_RETRY_MS = 4000;

function getCachedThread(bookingId: string): Thread {
  return queryClient.getQueryData(queryKeys.messages(bookingId)) ?? EMPTY_THREAD;
}

/** Returns `synced` and every later message. */
async function fetchRemainingMessages(bookingId: string, synced: Message[]): Promise<Message[]> {
  const path = `/bookings/${bookingId}/messages`;
  try {
    return [
      ...synced,
      ...(await getAllItems<Message>(path, { after: synced.at(-1)?.id }, 'after')),
    ];
  } catch (error) {
    // The last synced message was erased with its sender's account.
    if (synced.length > 0 && hasErrorCode(error, 'invalid_request'))
      return fetchRemainingMessages(bookingId, []);
    throw error;
  }
}

async function fetchThread(bookingId: string): Promise<Thread> {
  const cached = getCachedThread(bookingId);
  const booking = queryClient.getQueryData<Schemas['Booking']>(queryKeys.booking(bookingId));
  // After a booking ends, a participant can delete their account and with it any synced message.
  const synced = booking && isEnded(booking.status) ? [] : listSyncedMessages(cached);
  const messages = await fetchRemainingMessages(bookingId, synced);

  const cachedIds = new Set(cached.messages.map((message) => message.id));
  const receivedDuringFetch = getCachedThread(bookingId).messages.filter(
    (message) => !cachedIds.has(message.id),
  );
  // The response is complete, so a sequence number that it skips will never arrive.
  const syncedSequence = messages.at(-1)?.sequence ?? 0;
  return mergeMessages({ messages, syncedSequence }, receivedDuringFetch);
}

/** Adds a message from the socket, and fetches any that are missing before it. */
export function storeMessage(message: Message): void {
  const queryKey = queryKeys.messages(message.bookingId);
  const thread = mergeMessages(getCachedThread(message.bookingId), [message]);
  queryClient.setQueryData(queryKey, thread);
  if (hasGap(thread)) void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

export function useThreadQuery(bookingId: string): UseQueryResult<Thread> {
  return useQuery({
    queryKey: queryKeys.messages(bookingId),
    queryFn: () => fetchThread(bookingId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      (state.error ? isTransientError(state.error) : hasGap(state.data ?? EMPTY_THREAD)) &&
      CATCH_UP_RETRY_MS,
  });
}
