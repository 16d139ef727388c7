import { endSession } from '../stores/session';
import { api } from './client';

const SIGN_OUT_TIMEOUT_MS = 5000;

/** Revokes the session on the server, and leaves this phone signed out even when that fails. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([
    api.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS }),
  ]);
  await endSession('signed_out');
}
