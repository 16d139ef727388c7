import { create } from 'zustand';
import { getAdapters } from '../adapters';
import type { Schemas } from '../api/types';

const STORAGE_KEY = 'session';

type EndReason = 'signed_out' | 'expired';

interface SessionState {
  token: string | null;
  user: Schemas['User'] | null;
  /** The session began with a sign-up, so Home Setup comes first. */
  isNewAccount: boolean;
  /** Why the last session ended. */
  endReason: EndReason | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  user: null,
  isNewAccount: false,
  endReason: null,
}));

let isRevokingSession = false;

const cleanups: (() => unknown)[] = [];

/** Every store that holds a user's data registers its reset here, at module scope. */
export function registerSessionCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

/** Needs no network: the user is stored with the token. */
export async function restoreSession(): Promise<void> {
  const storedSession = await getAdapters().secureStore.getItem(STORAGE_KEY);
  if (!storedSession) return;
  const session = JSON.parse(storedSession) as Schemas['Session'];
  // Android can start the app again in a process that still holds the state of a sign-up.
  useSessionStore.setState({ ...session, isNewAccount: false });
}

export async function startSession(
  session: Schemas['Session'],
  { isNewAccount = false } = {},
): Promise<void> {
  await getAdapters().secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
  useSessionStore.setState({ ...session, isNewAccount, endReason: null });
}

/** Ignores a user other than the signed-in one, such as a late response after sign-out. */
export async function updateSessionUser(user: Schemas['User']): Promise<void> {
  const { token, user: currentUser } = useSessionStore.getState();
  if (user.id !== currentUser?.id) return;
  useSessionStore.setState({ user });
  await getAdapters().secureStore.setItem(STORAGE_KEY, JSON.stringify({ token, user }));
}

/** Removes the session and all of its data from this phone. */
export async function endSession(reason: EndReason): Promise<void> {
  if (!useSessionStore.getState().token) return;
  const endReason = isRevokingSession ? 'signed_out' : reason;
  useSessionStore.setState({ token: null, user: null, isNewAccount: false, endReason });
  await Promise.allSettled([
    getAdapters().secureStore.removeItem(STORAGE_KEY),
    ...cleanups.map(async (cleanup) => cleanup()),
  ]);
}

/**
 * Sends a request that revokes the session, and ends the session if it resolves.
 * The socket can report the revocation before the response arrives, and that is not an expiry.
 */
export async function revokeSession(sendRequest: () => Promise<unknown>): Promise<void> {
  isRevokingSession = true;
  try {
    await sendRequest();
  } finally {
    isRevokingSession = false;
  }
  await endSession('signed_out');
}

/** For screens of the signed-in navigator, which unmounts when the session ends. */
export function useUser(): Schemas['User'] {
  const user = useSessionStore((state) => state.user);
  if (!user) throw new Error('useUser was called without a session');
  return user;
}
