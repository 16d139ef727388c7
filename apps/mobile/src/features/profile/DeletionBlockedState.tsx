import type { ReactElement } from 'react';
import { openTab } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { colors } from '../../theme';
import { EmptyState } from '../../ui';
import type { DeletionPreview } from './deletion';

export function DeletionBlockedState({ preview }: { preview: DeletionPreview }): ReactElement {
  const isDriver = useUser().role === 'driver';
  const count = preview.openBookingCount;
  const noun = isDriver ? 'job' : 'booking';
  const reason =
    count > 0
      ? {
          message: `You have ${count} open ${noun}${count === 1 ? '' : 's'}. Come back when ${count === 1 ? 'it has' : 'they have'} ended.`,
          action: {
            label: `See my ${noun}s`,
            onPress: () => openTab(isDriver ? 'Jobs' : 'Bookings'),
          },
        }
      : {
          message: 'A payment is still in progress. Come back when it has ended, in a few minutes.',
        };
  return (
    <EmptyState
      icon="hourglass"
      iconColor={colors.warning}
      title="You can’t delete your account yet"
      {...reason}
    />
  );
}
