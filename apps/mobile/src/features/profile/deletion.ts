import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/ApiError';
import { getJson, sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { endSession, useSessionStore } from '../../stores/session';

export type DeletionPreview = Schemas['DeletionPreview'];

const PATH = '/me/deletion';
const queryKey = queryKeys.deletionPreview;

/** Each visit loads it anew, because the user decides on this balance. */
export function useDeletionPreviewQuery(): UseQueryResult<DeletionPreview> {
  return useQuery({
    queryKey,
    queryFn: () => getJson<DeletionPreview>(PATH),
    gcTime: 0,
    staleTime: 0,
  });
}

export function isDeletionBlocked(preview: DeletionPreview): boolean {
  return preview.openBookingCount > 0 || preview.openPaymentCount > 0;
}

export async function deleteAccount(request: Schemas['DeletionRequest']): Promise<void> {
  try {
    await sendJson('post', PATH, request);
  } catch (error) {
    if (hasErrorCode(error, 'deletion_blocked')) await queryClient.invalidateQueries({ queryKey });
    throw error;
  }
  await endSession('signed_out');
  // The socket can report the revoked session before the response arrives.
  useSessionStore.setState({ endReason: 'signed_out' });
}
