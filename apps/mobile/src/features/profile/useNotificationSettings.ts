import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { sendJson } from '../../api/client';
import { notificationSettingsQueryOptions } from '../../api/queries';
import { queryClient } from '../../api/queryClient';
import type { Schemas } from '../../api/types';

type Settings = Schemas['NotificationSettings'];

const PATH = '/me/notification-settings';
const { queryKey } = notificationSettingsQueryOptions;

interface NotificationSettingsState {
  query: UseQueryResult<Settings>;
  /** The settings being saved. Switches show them at once, and fall back if the save fails. */
  pendingSettings: Settings | undefined;
  saveError: unknown;
  saveSettings: (settings: Settings) => void;
}

export function useNotificationSettings(): NotificationSettingsState {
  const query = useQuery(notificationSettingsQueryOptions);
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
