import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../api/types';
import { formatDay } from '../../lib/dates';
import { useUser } from '../../stores/session';
import { spacing } from '../../theme';
import { Column, Text, useAnnouncement } from '../../ui';
import { MessageBubble, OutgoingBubble } from './MessageBubble';
import type { OutgoingMessage } from './outbox';

type Item = Schemas['Message'] | OutgoingMessage;

interface MessageListProps {
  messages: Schemas['Message'][];
  outgoing: OutgoingMessage[];
}

function getDay(item: Item | undefined): string | undefined {
  return item && ('sentAt' in item ? formatDay(item.sentAt) : 'Today');
}

export function MessageList({ messages, outgoing }: MessageListProps): ReactElement {
  const userId = useUser().id;
  const listRef = useRef<FlashListRef<Item>>(null);
  const items = [...messages, ...outgoing];
  const lastMessage = messages.at(-1);
  useAnnouncement(lastMessage?.senderId === userId ? undefined : lastMessage?.text);

  const scrollToEnd = (): void => listRef.current?.scrollToEnd({ animated: false });
  // The list follows new messages only near its end, but the user's own must always show.
  const lastRequestId = outgoing.at(-1)?.requestId;
  useEffect(() => {
    if (lastRequestId) scrollToEnd();
  }, [lastRequestId]);

  const renderItem = ({ item, index }: { item: Item; index: number }): ReactElement => (
    <Column gap="none" style={styles.item}>
      {getDay(item) !== getDay(items[index - 1]) && (
        <Text variant="caption" color="textSecondary" align="center" style={styles.day}>
          {getDay(item)}
        </Text>
      )}
      {'sentAt' in item ? (
        <MessageBubble message={item} isOwn={item.senderId === userId} />
      ) : (
        <OutgoingBubble message={item} />
      )}
    </Column>
  );

  return (
    <FlashList
      ref={listRef}
      role="log"
      aria-label="Messages"
      tabIndex={0}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => ('id' in item ? item.id : item.requestId)}
      maintainVisibleContentPosition={{
        startRenderingFromBottom: true,
        autoscrollToBottomThreshold: 0.3,
      }}
      // The keyboard and a growing composer shrink the list.
      onLayout={scrollToEnd}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  day: { paddingVertical: spacing.md },
});
