import { waitFor } from '@testing-library/react-native';
import { FakeSocketServer, TEST_SOCKET_URL } from '../../test/FakeSocketServer';
import { useConnectionStore } from '../stores/connection';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { socket } from './socket';

const LIST_KEYS = {
  current: queryKeys.bookingList('current'),
  past: queryKeys.bookingList('past'),
  transactions: queryKeys.walletTransactions,
};

let socketServer: FakeSocketServer;

beforeEach(async () => {
  socketServer = new FakeSocketServer();
  socket.connect(TEST_SOCKET_URL, 'test-token');
  await waitFor(() => expect(useConnectionStore.getState().isSocketConnected).toBe(true));
  for (const queryKey of Object.values(LIST_KEYS)) queryClient.setQueryData(queryKey, {});
});

afterEach(() => {
  socket.disconnect();
  socketServer.stop();
});

function listInvalidatedNames() {
  return Object.entries(LIST_KEYS)
    .filter(([, queryKey]) => queryClient.getQueryState(queryKey)?.isInvalidated)
    .map(([name]) => name);
}

test.each([
  ['pending', ['current', 'transactions']],
  ['en_route', ['current']],
  ['cancelled', ['current', 'past', 'transactions']],
] as const)('status %s invalidates the lists %j', async (status, expectedNames) => {
  socketServer.emit('booking:status', { bookingId: 'booking-1', status });
  await waitFor(() => expect(listInvalidatedNames()).toEqual(expectedNames));
});
