import { sendJson } from '../../api/client';
import { invalidateKeys, queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

type Subscription = Schemas['Subscription'];

/** Refetches after a failure too, since a request without a response may have taken effect. */
async function sendAndRefetch(...request: Parameters<typeof sendJson>): Promise<void> {
  try {
    await sendJson(...request);
  } catch (error) {
    void refetchSubscriptions();
    throw error;
  }
  await refetchSubscriptions();
}

export function refetchSubscriptions(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.subscriptions, refetchType: 'all' });
}

async function cancelPickup({ bookingId }: Schemas['UpcomingPickup']): Promise<void> {
  await sendAndRefetch('post', `/bookings/${bookingId}/cancel`);
  void invalidateKeys(queryKeys.bookings, queryKeys.wallet);
}

export function resumeSubscription(id: string): Promise<void> {
  return sendAndRefetch('post', `/subscriptions/${id}/resume`);
}

/** A pickup that is already booked is skipped by cancelling its booking. */
export function skipNextPickup({ id, upcomingPickup, nextRunAt }: Subscription): Promise<void> {
  return upcomingPickup
    ? cancelPickup(upcomingPickup)
    : sendAndRefetch('post', `/subscriptions/${id}/skip`, { nextRunAt });
}

/** The booking goes first, so that its refusal leaves the subscription unchanged. */
export async function stopSubscription(
  { id, upcomingPickup }: Subscription,
  action: 'pause' | 'cancel',
  cancelsPickup: boolean,
): Promise<void> {
  if (upcomingPickup && cancelsPickup) await cancelPickup(upcomingPickup);
  await sendAndRefetch('post', `/subscriptions/${id}/${action}`);
}
