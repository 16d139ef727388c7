import { buildUser } from '../../test/builders';
import { buildError, fakeApi } from '../../test/fakeApi';
import { startSession, useSessionStore } from '../stores/session';
import { getJson } from './client';

beforeEach(() => startSession({ token: 'first-token', user: buildUser() }));

test('sends the session token', async () => {
  fakeApi.onGet('/wallet').reply(200, {});
  await getJson('/wallet');
  expect(fakeApi.history.get[0].headers.Authorization).toBe('Bearer first-token');
});

test("rejects with the server's error code and details", async () => {
  fakeApi.onGet('/wallet').reply(409, buildError('price_changed', { totalGhs: '25.00' }));
  await expect(getJson('/wallet')).rejects.toMatchObject({
    code: 'price_changed',
    details: { totalGhs: '25.00' },
  });
});

test('ends the session when the server refuses its token', async () => {
  fakeApi.onGet('/wallet').reply(401, buildError('unauthenticated'));
  await expect(getJson('/wallet')).rejects.toThrow();
  expect(useSessionStore.getState()).toMatchObject({ token: null, endReason: 'expired' });
});

test('keeps the session after a network error', async () => {
  fakeApi.onGet('/wallet').networkError();
  await expect(getJson('/wallet')).rejects.toMatchObject({ code: 'network' });
  expect(useSessionStore.getState().token).toBe('first-token');
});

test("keeps a new session when an earlier session's request is refused", async () => {
  fakeApi.onGet('/wallet').reply(async () => {
    await startSession({ token: 'second-token', user: buildUser() });
    return [401, buildError('unauthenticated')];
  });
  await expect(getJson('/wallet')).rejects.toThrow();
  expect(useSessionStore.getState().token).toBe('second-token');
});
