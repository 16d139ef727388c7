import { useQuery } from '@tanstack/react-query';
import { getJson } from '../api/client';
import { queryKeys } from '../api/queryKeys';
import type { Schemas } from '../api/types';
import { updateSessionUser } from '../stores/session';

const REFRESH_INTERVAL_MS = 60_000;

async function refreshUser(): Promise<Schemas['User']> {
  const user = await getJson<Schemas['User']>('/me');
  await updateSessionUser(user);
  return user;
}

/** Operations switch a user to driver mode in the database, and no event reports that. */
export function useUserRefresh(): void {
  useQuery({ queryKey: queryKeys.me, queryFn: refreshUser, refetchInterval: REFRESH_INTERVAL_MS });
}
