import { revokeSession, useSessionStore } from '../stores/session';
import { api } from './client';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Revokes the session on the server, and leaves this phone signed out even when that fails. */
export async function signOut(): Promise<void> {
  const options = { timeout: SIGN_OUT_TIMEOUT_MS };
  // Otherwise customers could book the driver until the last position grows stale.
  if (useSessionStore.getState().user?.role === 'driver')
    await Promise.allSettled([api.put('/driver/availability', { online: false }, options)]);
  await revokeSession(() => Promise.allSettled([api.post('/auth/sign-out', undefined, options)]));
}
