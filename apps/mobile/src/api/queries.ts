// Queries that several features read. A feature keeps its own queries in its directory.
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { setServerTime } from '../lib/dates';
import { getJson } from './client';
import { getItems } from './pagination';
import { queryKeys } from './queryKeys';
import type { Schemas } from './types';

async function fetchConfig(): Promise<Schemas['Config']> {
  const config = await getJson<Schemas['Config']>('/config');
  setServerTime(config.serverTime);
  return config;
}

export function useConfigQuery(): UseQueryResult<Schemas['Config']> {
  return useQuery({
    queryKey: queryKeys.config,
    queryFn: fetchConfig,
  });
}

export function useWalletQuery(): UseQueryResult<Schemas['Wallet']> {
  return useQuery({
    queryKey: queryKeys.wallet,
    queryFn: () => getJson<Schemas['Wallet']>('/wallet'),
  });
}

export function usePlacesQuery(): UseQueryResult<Schemas['Place'][]> {
  return useQuery({
    queryKey: queryKeys.places,
    queryFn: () => getItems<Schemas['Place']>('/places'),
  });
}

export function usePricesQuery(): UseQueryResult<Schemas['PriceRule'][]> {
  return useQuery({
    queryKey: queryKeys.prices,
    queryFn: () => getItems<Schemas['PriceRule']>('/prices'),
  });
}

export function useSubscriptionsQuery(): UseQueryResult<Schemas['Subscription'][]> {
  return useQuery({
    queryKey: queryKeys.subscriptions,
    queryFn: () => getItems<Schemas['Subscription']>('/subscriptions'),
  });
}

// Operations verify and suspend drivers in the database, and no event reports that.
const DRIVER_REFRESH_INTERVAL_MS = 60_000;

export const driverQueryOptions = queryOptions({
  queryKey: queryKeys.driver,
  queryFn: () => getJson<Schemas['Driver']>('/driver'),
  refetchInterval: DRIVER_REFRESH_INTERVAL_MS,
});

export function useDriverQuery(): UseQueryResult<Schemas['Driver']> {
  return useQuery(driverQueryOptions);
}

export function useUnreadNotificationCount(): number {
  const query = useQuery({
    queryKey: queryKeys.unreadNotificationCount,
    queryFn: async () =>
      (await getJson<Schemas['NotificationPage']>('/notifications', { limit: 1 })).unreadCount,
  });
  return query.data ?? 0;
}

export const notificationSettingsQueryOptions = queryOptions({
  queryKey: queryKeys.notificationSettings,
  queryFn: () => getJson<Schemas['NotificationSettings']>('/me/notification-settings'),
});
