import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getJson, sendJson } from '../../api/client';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

type Settings = Schemas['NotificationSettings'];

const PATH = '/me/notification-settings';
const queryKey = queryKeys.notificationSettings;

interface NotificationSettingsState {
  query: UseQueryResult<Settings>;
  /** The settings being saved. Switches show them at once, and fall back if the save fails. */
  pendingSettings: Settings | undefined;
  saveError: unknown;
  saveSettings: (settings: Settings) => void;
}

export function useNotificationSettings(): NotificationSettingsState {
  const query = useQuery({ queryKey, queryFn: () => getJson<Settings>(PATH) });
  const mutation = useMutation({
    // One scope sends quick changes in order, so the last one wins.
    scope: { id: PATH },
    mutationFn: (settings: Settings) => sendJson<Settings>('put', PATH, settings),
    onSuccess: async (settings) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, settings);
    },
  });
  return {
    query,
    pendingSettings: mutation.isPending ? mutation.variables : undefined,
    saveError: mutation.error,
    saveSettings: mutation.mutate,
  };
}
