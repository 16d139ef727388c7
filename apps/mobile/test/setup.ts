import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { WebSocket as InMemoryWebSocket } from 'mock-socket';
import { installAdapters } from '../src/adapters';
import { queryClient } from '../src/api/queryClient';
import { setServerTime } from '../src/lib/dates';
import { useConnectionStore } from '../src/stores/connection';
import { endSession, useSessionStore } from '../src/stores/session';
import { createTestAdapters } from './adapters';
import { fakeApi } from './fakeApi';

configure({ asyncUtilTimeout: 10_000 });

// An infinite gcTime starts no timer that would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, retry: false, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(() => {
  Object.assign(globalThis, { WebSocket: InMemoryWebSocket });
  setServerTime(Date.now());
  installAdapters(createTestAdapters());
});

afterEach(async () => {
  await cleanupAsync();
  jest.useRealTimers();
  await endSession('signed_out');
  useSessionStore.setState(useSessionStore.getInitialState());
  useConnectionStore.setState(useConnectionStore.getInitialState());
  queryClient.clear();
  onlineManager.setOnline(true);
  fakeApi.reset();
  await AsyncStorage.clear();
});
