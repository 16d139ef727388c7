import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { sendJson } from '../../api/client';
import { usePaginatedQuery } from '../../api/pagination';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import type { Schemas } from '../../api/types';

/** Marks the inbox as read once it is on screen. Its rows stay highlighted until the user leaves. */
export function useInbox(): UseInfiniteQueryResult<Schemas['Notification'][]> {
  const query = usePaginatedQuery<Schemas['Notification']>(
    queryKeys.notificationList,
    '/notifications',
  );
  const { mutate: markAllRead } = useMutation({
    mutationFn: () => sendJson('post', '/notifications/read'),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.unreadNotificationCount }),
  });

  const isCurrent = useIsFocused() && query.isSuccess && query.fetchStatus === 'idle';
  const hasUnread = query.data?.some((notification) => !notification.isRead);
  useEffect(() => {
    if (isCurrent && hasUnread) markAllRead();
  }, [isCurrent, hasUnread, markAllRead]);

  useFocusEffect(
    useCallback(
      () => () => void queryClient.invalidateQueries({ queryKey: queryKeys.notificationList }),
      [],
    ),
  );
  return query;
}
