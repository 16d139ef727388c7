import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../test/builders';
import { buildError, fakeApi } from '../test/fakeApi';
import { FakeSocketServer } from '../test/FakeSocketServer';
import { renderApp } from '../test/render';
import { getAdapters } from './adapters';
import { queryClient } from './api/queryClient';
import { queryKeys } from './api/queryKeys';
import { navigationRef } from './navigation/routes';
import { endSession } from './stores/session';

const WALLET = { balanceGhs: '185.00' };

let socketServer: FakeSocketServer;

beforeEach(() => {
  socketServer = new FakeSocketServer();
});

afterEach(() => socketServer.stop());

const waitForRoute = (name: string) =>
  waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe(name));

async function renderAppWithStoredWallet() {
  await renderApp();
  act(() => void queryClient.setQueryData(queryKeys.wallet, WALLET));
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain('185.00'));
}

async function quitApp() {
  await screen.unmountAsync();
  queryClient.clear();
}

test('opens Welcome without a session', async () => {
  await renderApp({ user: null });
  await waitForRoute('Welcome');
});

test('opens Home from a stored session while the server is unreachable', async () => {
  fakeApi.onAny().networkError();
  await renderApp();
  await waitForRoute('Home');
});

test('switches to driver mode when the server reports that role', async () => {
  fakeApi.onGet('/me').reply(200, buildUser({ role: 'driver' }));
  await renderApp();
  await waitForRoute('Jobs');
});

test('opens Sign-in when the session has expired', async () => {
  fakeApi.onGet('/me').reply(401, buildError('unauthenticated'));
  await renderApp();
  await waitForRoute('SignIn');
});

test('removes the stored token when the session ends', async () => {
  await renderApp();

  await act(() => endSession('signed_out'));

  expect(await getAdapters().secureStore.getItem('session')).toBeNull();
});

test('removes the cached data from memory and storage when the session ends', async () => {
  await renderAppWithStoredWallet();

  await act(() => endSession('signed_out'));

  expect(queryClient.getQueryData(queryKeys.wallet)).toBeUndefined();
  expect(await AsyncStorage.getItem('queryCache')).toBeNull();
});

test('restores cached data after a restart', async () => {
  await renderAppWithStoredWallet();
  await quitApp();
  await renderApp();
  expect(queryClient.getQueryData(queryKeys.wallet)).toEqual(WALLET);
});

test("does not restore another user's cached data", async () => {
  await renderAppWithStoredWallet();
  await quitApp();
  await renderApp({ user: buildUser({ id: 'customer-2' }) });
  expect(queryClient.getQueryData(queryKeys.wallet)).toBeUndefined();
});
