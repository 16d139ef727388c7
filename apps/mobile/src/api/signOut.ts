import { getAdapters } from '../adapters';
import { createSerialTask } from '../lib/createSerialTask';
import { revokeSession, useSessionStore } from '../stores/session';
import { hasErrorCode } from './ApiError';
import { api } from './client';

const REQUEST_TIMEOUT_MS = 5000;

/** Tokens that this phone has signed out of, and that the server may still accept and push to. */
const STORAGE_KEY = 'pendingRevocations';

async function readPendingTokens(): Promise<string[]> {
  return JSON.parse((await getAdapters().secureStore.getItem(STORAGE_KEY)) ?? '[]') as string[];
}

async function updatePendingTokens(update: (tokens: string[]) => string[]): Promise<void> {
  const { secureStore } = getAdapters();
  const tokens = update(await readPendingTokens());
  if (tokens.length === 0) await secureStore.removeItem(STORAGE_KEY);
  else await secureStore.setItem(STORAGE_KEY, JSON.stringify(tokens));
}

/** Resolves to whether the server no longer accepts `token`. */
async function revokeToken(token: string): Promise<boolean> {
  try {
    const headers = { Authorization: `Bearer ${token}` };
    await api.post('/auth/sign-out', undefined, { headers, timeout: REQUEST_TIMEOUT_MS });
    return true;
  } catch (error) {
    return hasErrorCode(error, 'unauthenticated');
  }
}

async function revokeOrStoreToken(token: string): Promise<void> {
  if (!(await revokeToken(token))) await updatePendingTokens((tokens) => [...tokens, token]);
}

async function revokePendingTokens(): Promise<void> {
  for (const token of await readPendingTokens())
    if (await revokeToken(token))
      await updatePendingTokens((tokens) => tokens.filter((other) => other !== token));
}

/** Never rejects: a token stays stored until a later call revokes it. */
export const sendPendingRevocations = createSerialTask(() =>
  revokePendingTokens().catch(() => undefined),
);

/** Signs this phone out. A revocation that fails is left to `sendPendingRevocations`. */
export async function signOut(): Promise<void> {
  const { token, user } = useSessionStore.getState();
  if (!token) return;
  // Otherwise customers could book the driver until the last position grows stale.
  if (user?.role === 'driver')
    await Promise.allSettled([
      api.put('/driver/availability', { online: false }, { timeout: REQUEST_TIMEOUT_MS }),
    ]);
  await revokeSession(() => Promise.allSettled([revokeOrStoreToken(token)]));
}
