import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { Banner, Column, EmptyState, QueryState, Skeleton } from '../../ui';
import { MessageList } from './MessageList';
import { useOutboxStore } from './outbox';
import { EMPTY_THREAD } from './thread';
import { useThreadQuery } from './threadQuery';
import { useReadMarker } from './useReadMarker';

export function ConversationSkeleton(): ReactElement {
  return (
    <Column
      fill
      accessible
      role="progressbar"
      aria-label="Loading"
      justify="flex-end"
      style={styles.skeleton}
    >
      <Skeleton width="70%" height={72} radius={radii.card} />
      <Column align="flex-end">
        <Skeleton width="55%" height={52} radius={radii.card} />
      </Column>
      <Skeleton width="45%" height={52} radius={radii.card} />
    </Column>
  );
}

interface ConversationProps {
  bookingId: string;
  emptyMessage: string | undefined;
}

export function Conversation({ bookingId, emptyMessage }: ConversationProps): ReactElement {
  const query = useThreadQuery(bookingId);
  const thread = query.data ?? EMPTY_THREAD;
  useReadMarker(bookingId, thread);

  // A catch-up can deliver the user's own message before the outbox learns that it was stored.
  const storedRequestIds = new Set(thread.messages.map((message) => message.requestId));
  const outgoing = useOutboxStore((state) => state.messages).filter(
    (message) => message.bookingId === bookingId && !storedRequestIds.has(message.requestId),
  );

  if (thread.messages.length + outgoing.length === 0)
    return (
      <ScrollView tabIndex={0} contentContainerStyle={styles.placeholder}>
        <QueryState query={query} skeleton={<ConversationSkeleton />}>
          {() => <EmptyState icon="chatbubbles" title="No messages yet" message={emptyMessage} />}
        </QueryState>
      </ScrollView>
    );
  return (
    <>
      {query.isError && (
        <Column style={styles.banner}>
          <Banner
            tone="warning"
            message="Some messages may be missing."
            action={{ label: 'Retry', onPress: () => void query.refetch() }}
          />
        </Column>
      )}
      <MessageList messages={thread.messages} outgoing={outgoing} />
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: spacing.lg },
  placeholder: { flexGrow: 1 },
  banner: { paddingHorizontal: spacing.lg },
});
