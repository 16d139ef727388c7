import type { Schemas } from '@soako/mobile/src/api/types';
import { listPlaces } from './account';
import type { ApiUser } from './ApiUser';

/** 23 hours before the first Thursday pickup. */
export const AFTER_GENERATION = new Date('2027-01-13T08:00:00Z');

/** A small pickup at the default place every Thursday at 07:00, unless overridden. */
export async function createSubscription(
  user: ApiUser,
  overrides: Partial<Schemas['SubscriptionInput']> = {},
) {
  const [place] = await listPlaces(user);
  return user.sendRequest<Schemas['Subscription']>('POST', '/subscriptions', {
    placeId: place.id,
    size: 'small',
    weekday: 4,
    frequency: 'weekly',
    ...overrides,
  });
}
