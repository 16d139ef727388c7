import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getAdapters } from '../../adapters';
import { sendJson } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessages';
import { driverQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';
import { showToast } from '../../ui';

/** `mutate(true)` goes online. */
export function useAvailability(): UseMutationResult<Schemas['Driver'], Error, boolean> {
  const { queryKey } = driverQueryOptions;
  return useMutation({
    mutationFn: (online) => sendJson('put', '/driver/availability', { online }),
    onSuccess: async (driver) => {
      // A refetch that began earlier would bring back the old value.
      await queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, driver);
      getAdapters().system.playHaptic('selection');
    },
    onError: (error) => {
      showToast(getErrorMessage(error), 'error');
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
