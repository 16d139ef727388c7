import type { Schemas } from '../../api/types';

type Message = Schemas['Message'];

export interface Thread {
  /** In sequence order. */
  messages: Message[];
  /** No message up to this sequence number is missing. Later ones may have gaps before them. */
  syncedSequence: number;
}

export const EMPTY_THREAD: Thread = { messages: [], syncedSequence: 0 };

/** Adds messages that arrived in any order, each once. */
export function mergeMessages(thread: Thread, received: Message[]): Thread {
  const messagesBySequence = new Map(
    [...thread.messages, ...received].map((message) => [message.sequence, message]),
  );
  let { syncedSequence } = thread;
  while (messagesBySequence.has(syncedSequence + 1)) syncedSequence++;
  return {
    messages: [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence),
    syncedSequence,
  };
}

export function hasGap({ messages, syncedSequence }: Thread): boolean {
  return (messages.at(-1)?.sequence ?? 0) > syncedSequence;
}

export function listSyncedMessages({ messages, syncedSequence }: Thread): Message[] {
  return messages.filter((message) => message.sequence <= syncedSequence);
}
