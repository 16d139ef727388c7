import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapters, type Unsubscribe } from '../../adapters';
import { hasErrorCode, isTransientError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import { uploadPhoto } from '../../api/media';
import { queryClient } from '../../api/queryClient';
import { queryKeys } from '../../api/queryKeys';
import { socket } from '../../api/socket';
import type { Schemas } from '../../api/types';
import { createUserStore } from '../../stores/createUserStore';
import { storeMessage } from './threadQuery';

type MessageRequest = Schemas['MessageRequest'];

export interface OutgoingMessage extends MessageRequest {
  /** The same on every attempt, so the server stores the message once. */
  requestId: string;
  /** The local file of a photo. `imageUrl` is set once it is uploaded. */
  photoUri?: string;
  /** `failed` is sent again on the next connection; `refused` only by the user. */
  state: 'sending' | 'failed' | 'refused';
  refusalText?: string;
}

export const useOutboxStore = createUserStore<{ messages: OutgoingMessage[] }>(
  'chatOutbox',
  AsyncStorage,
  { messages: [] },
);

const requestIdsInFlight = new Set<string>();

function findOutgoingMessage(requestId: string): OutgoingMessage | undefined {
  return useOutboxStore.getState().messages.find((message) => message.requestId === requestId);
}

function updateOutgoingMessage(requestId: string, changes: Partial<OutgoingMessage>): void {
  void useOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.requestId === requestId ? { ...message, ...changes } : message,
    ),
  }));
}

export function removeOutgoingMessage(requestId: string): void {
  void useOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.requestId !== requestId),
  }));
}

function receiveMessage(message: Schemas['Message']): void {
  storeMessage(message);
  if (message.requestId && findOutgoingMessage(message.requestId))
    removeOutgoingMessage(message.requestId);
}

async function sendFrame(requestId: string): Promise<void> {
  // Sign-out empties the outbox, also during an upload.
  const outgoing = findOutgoingMessage(requestId);
  if (!outgoing) return;
  const { bookingId, text, imageUrl } = outgoing;
  const data = { bookingId, text, imageUrl };
  receiveMessage({
    ...(await socket.send<Schemas['Message']>('message', data, requestId)),
    requestId,
  });
}

/** A photo uploads by itself, so it delays no text that was written after it. */
export async function deliverMessage(outgoing: OutgoingMessage): Promise<void> {
  const { requestId, bookingId, photoUri, imageUrl } = outgoing;
  if (requestIdsInFlight.has(requestId)) return;
  requestIdsInFlight.add(requestId);
  updateOutgoingMessage(requestId, { state: 'sending' });
  try {
    if (photoUri && !imageUrl)
      updateOutgoingMessage(requestId, { imageUrl: await uploadPhoto(photoUri) });
    await sendFrame(requestId);
  } catch (error) {
    if (isTransientError(error)) return updateOutgoingMessage(requestId, { state: 'failed' });
    updateOutgoingMessage(requestId, { state: 'refused', refusalText: getErrorMessage(error) });
    if (hasErrorCode(error, 'chat_read_only', 'not_found'))
      void queryClient.invalidateQueries({ queryKey: queryKeys.booking(bookingId) });
  } finally {
    requestIdsInFlight.delete(requestId);
  }
}

function deliverUnsentMessages(): void {
  for (const message of useOutboxStore.getState().messages)
    if (message.state !== 'refused') void deliverMessage(message);
}

export function sendMessage(
  bookingId: string,
  content: { text: string } | { photoUri: string },
): void {
  const requestId = getAdapters().system.createUuid();
  void useOutboxStore.setState(({ messages }) => ({
    messages: [...messages, { ...content, bookingId, requestId, state: 'sending' }],
  }));
  deliverUnsentMessages();
}

/** Receives messages and sends the stored outbox for one session, whichever screen is open. */
export function startChatSync(): Unsubscribe {
  void Promise.resolve(useOutboxStore.persist.rehydrate()).then(deliverUnsentMessages);
  const unsubscribes = [
    socket.subscribe('message:new', receiveMessage),
    socket.subscribe('connected', deliverUnsentMessages),
  ];
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
