import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/ApiError';
import { getJson, sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';
import { revokeSession } from '../../stores/session';
import { showToast } from '../../ui';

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
    await revokeSession(() => sendJson('post', PATH, request));
    showToast('Your account has been deleted.');
  } catch (error) {
    if (hasErrorCode(error, 'deletion_blocked')) await queryClient.invalidateQueries({ queryKey });
    // The dialog closes with the session, so it cannot show this refusal.
    if (hasErrorCode(error, 'unauthenticated'))
      showToast('Your session had ended, so nothing was deleted. Sign in and try again.', 'error');
    throw error;
  }
}
