import { buildUser } from '../../test/builders';
import {
  endSession,
  restoreSession,
  revokeSession,
  startSession,
  useSessionStore,
} from './session';

beforeEach(() => startSession({ token: 'test-token', user: buildUser() }));

test('a revocation that the user asked for is not an expiry when the socket reports it first', async () => {
  await revokeSession(() => endSession('expired'));
  expect(useSessionStore.getState().endReason).toBe('signed_out');
});

test('a refused revocation keeps the session', async () => {
  await expect(revokeSession(() => Promise.reject(new Error('refused')))).rejects.toThrow(
    'refused',
  );
  expect(useSessionStore.getState().token).toBe('test-token');
});

test('a restored session is not a new account', async () => {
  await startSession({ token: 'test-token', user: buildUser() }, { isNewAccount: true });
  await restoreSession();
  expect(useSessionStore.getState().isNewAccount).toBe(false);
});
