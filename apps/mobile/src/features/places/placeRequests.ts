import { sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';

/** Also refetches a list that is not on screen, so that it is current when it opens. */
export function refetchPlaces(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.places, refetchType: 'all' });
}

export async function setDefaultPlace(placeId: string): Promise<void> {
  await sendJson('post', `/places/${placeId}/default`);
  await refetchPlaces();
}

export async function deletePlace(placeId: string): Promise<void> {
  await sendJson('delete', `/places/${placeId}`);
  await refetchPlaces();
}
