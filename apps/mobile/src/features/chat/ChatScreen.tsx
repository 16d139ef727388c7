import type { ReactElement } from 'react';
import { hasErrorCode } from '../../api/ApiError';
import { useBookingQuery } from '../../api/bookingQueries';
import { errorMessages } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import { getFirstName } from '../../lib/names';
import { useNow } from '../../lib/useNow';
import type { ScreenProps } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { Banner, EmptyState, Header, QueryState, Screen } from '../../ui';
import { ChatHeader } from './ChatHeader';
import { Composer } from './Composer';
import { Conversation, ConversationSkeleton } from './Conversation';
import { listQuickReplies } from './quickReplies';

const CLOCK_INTERVAL_MS = 30_000;

function BookingChat({ booking }: { booking: Schemas['Booking'] }): ReactElement {
  const isDriver = useUser().id !== booking.customerId;
  const now = useNow(CLOCK_INTERVAL_MS);
  const isReadOnly = booking.chatClosesAt !== undefined && Date.parse(booking.chatClosesAt) <= now;
  const contact = isDriver ? booking.customer : booking.driver;
  const contactName = contact ? getFirstName(contact.name) : 'your driver';
  const hint = isDriver
    ? `Ask ${contactName} for directions, or say when you’ll arrive.`
    : `Send ${contactName} directions or a photo of your gate.`;

  return (
    <Screen
      scroll={false}
      header={<ChatHeader booking={booking} contact={contact} />}
      footer={
        isReadOnly ? (
          <Banner tone="neutral" icon="lock-closed" message={errorMessages.chat_read_only} />
        ) : (
          <Composer
            bookingId={booking.id}
            quickReplies={listQuickReplies(isDriver, booking.status)}
          />
        )
      }
    >
      <Conversation bookingId={booking.id} emptyMessage={isReadOnly ? undefined : hint} />
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const query = useBookingQuery(route.params.bookingId);
  const isGone = hasErrorCode(query.error, 'not_found');
  if (query.data && !isGone) return <BookingChat key={query.data.id} booking={query.data} />;
  return (
    <Screen header={<Header title="Chat" />}>
      {isGone ? (
        <EmptyState
          icon="lock-closed"
          title="This chat is closed"
          message="The booking is no longer yours."
        />
      ) : (
        <QueryState query={query} skeleton={<ConversationSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
