import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatDateTime } from '../../lib/dates';
import { ConfirmDialog, ListGroup, showToast, SwitchRow } from '../../ui';
import { skipNextPickup, stopSubscription } from './subscriptionRequests';

export type SubscriptionAction = 'skip' | 'pause' | 'cancel';

export interface SubscriptionChange {
  action: SubscriptionAction;
  /** As it was when the dialog opened, so that a retry acts on the same pickup. */
  subscription: Schemas['Subscription'];
}

const RESULT_MESSAGES = {
  skip: 'Pickup skipped',
  pause: 'Subscription paused',
  cancel: 'Subscription cancelled',
};

function getDialogText({ action, subscription }: SubscriptionChange): {
  title: string;
  message: string;
  confirmLabel: string;
} {
  const { upcomingPickup, nextRunAt } = subscription;
  switch (action) {
    case 'skip':
      return {
        title: 'Skip the next pickup?',
        message: `${formatDateTime(upcomingPickup?.scheduledFor ?? nextRunAt)} will be skipped, and ${upcomingPickup ? 'its price goes back to your wallet' : 'you won’t be charged for it'}. Later pickups continue.`,
        confirmLabel: 'Skip pickup',
      };
    case 'pause':
      return {
        title: 'Pause this subscription?',
        message: 'We won’t book or charge new pickups until you resume.',
        confirmLabel: 'Pause subscription',
      };
    case 'cancel':
      return {
        title: 'Cancel this subscription?',
        message: 'It ends for good, and we won’t book or charge new pickups.',
        confirmLabel: 'Cancel subscription',
      };
  }
}

export function SubscriptionDialog({
  change,
  onClose,
}: {
  change: SubscriptionChange;
  onClose: () => void;
}): ReactElement {
  const { action, subscription } = change;
  const [cancelsPickup, setCancelsPickup] = useState(false);
  const mutation = useMutation({
    mutationFn: () =>
      action === 'skip'
        ? skipNextPickup(subscription)
        : stopSubscription(subscription, action, cancelsPickup),
    onSuccess: () => {
      onClose();
      showToast(RESULT_MESSAGES[action]);
    },
  });
  const bookedPickup = action === 'skip' ? undefined : subscription.upcomingPickup;

  return (
    <ConfirmDialog
      visible
      {...getDialogText(change)}
      destructive={action === 'cancel'}
      cancelLabel="Keep it"
      loading={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutate()}
      onCancel={onClose}
    >
      {bookedPickup && (
        <ListGroup>
          <SwitchRow
            title="Also cancel the booked pickup"
            subtitle={`${formatDateTime(bookedPickup.scheduledFor)} is already paid. ${cancelsPickup ? 'The money goes back to your wallet.' : 'It will still go ahead.'}`}
            value={cancelsPickup}
            onValueChange={setCancelsPickup}
          />
        </ListGroup>
      )}
    </ConfirmDialog>
  );
}
