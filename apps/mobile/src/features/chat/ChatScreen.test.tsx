import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildBooking } from '../../../test/builders';
import { buildError, buildPage, fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { FakeSocketServer, TEST_SOCKET_URL } from '../../../test/FakeSocketServer';
import { renderScreen } from '../../../test/render';
import { queryClient } from '../../api/queryClient';
import { socket } from '../../api/socket';
import type { Schemas } from '../../api/types';
import { useConnectionStore } from '../../stores/connection';
import { endSession } from '../../stores/session';
import { ChatScreen } from './ChatScreen';
import { startChatSync, useOutboxStore } from './outbox';

const MESSAGES_PATH = '/bookings/booking-1/messages';
const PAGE_SIZE = 3;

let socketServer: FakeSocketServer;
let storedMessages: Schemas['Message'][];
let isHttpFailing: boolean;
let stopChatSync: () => void;

function buildMessage(sequence: number, overrides = {}): Schemas['Message'] {
  return {
    id: `message-${sequence}`,
    bookingId: 'booking-1',
    senderId: 'driver-1',
    sequence,
    text: `Text ${sequence}`,
    sentAt: '2027-01-10T08:00:00Z',
    ...overrides,
  };
}

function listStoredMessages({ params }: { params?: { after?: string } }): [number, unknown] {
  if (isHttpFailing) return [503, undefined];
  const startIndex = storedMessages.findIndex(({ id }) => id === params?.after) + 1;
  if (params?.after && startIndex === 0) return [400, buildError('invalid_request')];
  const items = storedMessages.slice(startIndex, startIndex + PAGE_SIZE);
  const hasNextPage = startIndex + PAGE_SIZE < storedMessages.length;
  return [200, buildPage(items, hasNextPage ? items.at(-1)!.id : null)];
}

beforeEach(() => {
  socketServer = new FakeSocketServer();
  storedMessages = [];
  isHttpFailing = false;
  stopChatSync = startChatSync();
  fakeApi.onGet(MESSAGES_PATH).reply(listStoredMessages);
  fakeApi.onPost(`${MESSAGES_PATH}/read`).reply(204);
});

afterEach(() => {
  stopChatSync();
  act(() => socket.disconnect());
  socketServer.stop();
});

async function connectSocket() {
  socket.connect(TEST_SOCKET_URL, 'test-token');
  await waitFor(() => expect(useConnectionStore.getState().isSocketConnected).toBe(true));
}

async function openChat(overrides: Partial<Schemas['Booking']> = {}) {
  fakeApi
    .onGet('/bookings/booking-1')
    .reply(200, buildBooking({ status: 'en_route', ...overrides }));
  await connectSocket();
  await renderScreen(ChatScreen, { params: { bookingId: 'booking-1' } });
  await screen.findByText(storedMessages[0]?.text ?? 'No messages yet');
}

function publishMessage(sequence: number) {
  storedMessages.push(buildMessage(sequence));
  act(() => socketServer.emit('message:new', buildMessage(sequence)));
}

function typeAndSend(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

const listSentFrames = () => socketServer.frames.filter(({ event }) => event === 'message');

// The list recycles its cells, so their order in the tree is not their order on screen.
function getCellIndex(element: ReturnType<typeof screen.getByText>): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

function expectSequences(expected: number[]) {
  return waitFor(() => {
    const texts = screen
      .getAllByText(/^Text \d+$/)
      .sort((a, b) => getCellIndex(a) - getCellIndex(b));
    expect(texts.map((text) => text.props.children)).toEqual(
      expected.map((sequence) => `Text ${sequence}`),
    );
  });
}

test('scenario 13: three missed messages, a failed catch-up and a live one show once, in order', async () => {
  await openChat();
  act(() => socket.disconnect());
  storedMessages.push(buildMessage(1), buildMessage(2), buildMessage(3));
  isHttpFailing = true;
  await connectSocket();
  await waitFor(() =>
    expect(queryClient.getQueryState(['messages', 'booking-1'])?.status).toBe('error'),
  );

  isHttpFailing = false;
  publishMessage(4);

  await expectSequences([1, 2, 3, 4]);
});

test('catches up from the last message before a gap', async () => {
  storedMessages = [buildMessage(1)];
  await openChat();
  storedMessages.push(buildMessage(2));
  publishMessage(3);
  await expectSequences([1, 2, 3]);
  expect(fakeApi.history.get.findLast(({ url }) => url === MESSAGES_PATH)?.params.after).toBe(
    'message-1',
  );
});

test('does not fetch again for a gap that the server’s response also has', async () => {
  storedMessages = [buildMessage(1), buildMessage(3)];
  await openChat();
  fakeApi.resetHistory();
  publishMessage(4);
  await expectSequences([1, 3, 4]);
  expect(fakeApi.history.get.map(({ url }) => url)).not.toContain(MESSAGES_PATH);
});

test('drops cached messages that were erased on the server', async () => {
  storedMessages = [buildMessage(1), buildMessage(2)];
  await openChat();
  storedMessages.pop();
  await connectSocket();
  await expectSequences([1]);
});

test('marks the newest received message as read', async () => {
  storedMessages = [buildMessage(1), buildMessage(2, { senderId: 'customer-1' })];
  await openChat();
  await waitFor(() =>
    expect(getRequestBodies('post', `${MESSAGES_PATH}/read`)).toEqual([{ sequence: 1 }]),
  );
});

test('sends a message again under the same requestId when its ack was lost', async () => {
  await openChat();
  socketServer.getAck = () => null;
  typeAndSend('Text 1');
  await screen.findByText('Sending…');
  await waitFor(() => expect(listSentFrames()).toHaveLength(1));
  act(() => socket.disconnect());
  await screen.findByText('Not sent');

  storedMessages = [
    buildMessage(1, { senderId: 'customer-1', requestId: listSentFrames()[0].requestId }),
  ];
  socketServer.getAck = () => ({ data: storedMessages[0] });
  await connectSocket();

  await waitFor(() => expect(useOutboxStore.getState().messages).toEqual([]));
  await expectSequences([1]);
  expect(listSentFrames()[1].requestId).toBe(listSentFrames()[0].requestId);
});

test('keeps a refused message with the reason', async () => {
  await openChat();
  socketServer.getAck = () => buildError('rate_limited');
  typeAndSend('Are you close?');
  expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
  expect(screen.getByText('Are you close?')).toBeOnTheScreen();
});

test('offers the photo sources outside a modal', async () => {
  await openChat();
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  await screen.findByText('Gallery');
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('keeps a photo whose upload failed', async () => {
  fakeApi.onPost('/media').networkError();
  await openChat();
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  fireEvent.press(await screen.findByText('Gallery'));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test.each([
  ['blank text', ' \n '],
  ['1,001 characters', 'a'.repeat(1001)],
])('disables Send for %s', async (_, text) => {
  await openChat();
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('has no composer after the chat has closed', async () => {
  await openChat({ status: 'completed', chatClosesAt: '2020-01-01T00:00:00Z' });
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('empties the outbox at sign-out', async () => {
  await openChat();
  act(() => socket.disconnect());
  typeAndSend('Two bags');
  await screen.findByText('Not sent');
  await screen.unmountAsync();
  await endSession('signed_out');
  expect(useOutboxStore.getState().messages).toEqual([]);
});
