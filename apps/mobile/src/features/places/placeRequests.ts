import { sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

/** Also refetches a list that is not on screen, so that it is current when it opens. */
function refetchPlaces(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.places, refetchType: 'all' });
}

/** Replaces the place `placeId`, or creates one without it. */
export async function savePlace(input: Schemas['PlaceInput'], placeId?: string): Promise<void> {
  await (placeId
    ? sendJson('put', `/places/${placeId}`, input)
    : sendJson('post', '/places', input));
  await refetchPlaces();
}

export async function setDefaultPlace(placeId: string): Promise<void> {
  await sendJson('post', `/places/${placeId}/default`);
  await refetchPlaces();
}

export async function deletePlace(placeId: string): Promise<void> {
  await sendJson('delete', `/places/${placeId}`);
  await refetchPlaces();
}
