import { buildUser } from '../../test/builders';
import { buildError, fakeApi } from '../../test/fakeApi';
import { getAdapters } from '../adapters';
import { startSession, useSessionStore } from '../stores/session';
import { sendPendingRevocations, signOut } from './signOut';

const readStoredTokens = () => getAdapters().secureStore.getItem('pendingRevocations');
const listSentAuthorizations = () =>
  fakeApi.history.post.map((request) => request.headers?.Authorization);

describe('after a sign-out without a connection', () => {
  beforeEach(async () => {
    await startSession({ token: 'first-token', user: buildUser() });
    fakeApi.onPost('/auth/sign-out').networkError();
    await signOut();
    fakeApi.resetHistory();
  });

  test('has ended the session on the phone', () => {
    expect(useSessionStore.getState()).toMatchObject({ token: null, endReason: 'signed_out' });
  });

  test('keeps the token while the server is unreachable', async () => {
    await sendPendingRevocations();
    expect(await readStoredTokens()).toBe('["first-token"]');
  });

  test('revokes the stored token, and not the next user’s', async () => {
    await startSession({ token: 'second-token', user: buildUser({ id: 'customer-2' }) });
    fakeApi.onPost('/auth/sign-out').reply(204);

    await sendPendingRevocations();

    expect(listSentAuthorizations()).toEqual(['Bearer first-token']);
  });

  test('does not send a revoked token again', async () => {
    fakeApi.onPost('/auth/sign-out').reply(204);

    await sendPendingRevocations();
    await sendPendingRevocations();

    expect(listSentAuthorizations()).toEqual(['Bearer first-token']);
  });

  test('removes a token that has expired', async () => {
    fakeApi.onPost('/auth/sign-out').reply(401, buildError('unauthenticated'));
    await sendPendingRevocations();
    expect(await readStoredTokens()).toBeNull();
  });

  test('keeps the next user signed in when the stored token has expired', async () => {
    await startSession({ token: 'second-token', user: buildUser({ id: 'customer-2' }) });
    fakeApi.onPost('/auth/sign-out').reply(401, buildError('unauthenticated'));
    await sendPendingRevocations();
    expect(useSessionStore.getState().token).toBe('second-token');
  });
});
