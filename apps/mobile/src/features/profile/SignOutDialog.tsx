import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { signOut } from '../../api/signOut';
import { Banner, ConfirmDialog } from '../../ui';
import { useOutboxStore } from '../chat/outbox';
import { useStageQueue } from '../driver/stageQueue';

interface SignOutDialogProps {
  visible: boolean;
  onCancel: () => void;
}

export function SignOutDialog({ visible, onCancel }: SignOutDialogProps): ReactElement {
  const mutation = useMutation({ mutationFn: signOut });
  const hasUnsentChanges = useStageQueue((state) => state.changes.length > 0);
  const hasUnsentMessages = useOutboxStore((state) => state.messages.length > 0);
  return (
    <ConfirmDialog
      visible={visible}
      destructive
      title="Sign out?"
      message="This phone will stop getting your alerts. Your bookings and balance stay in your account."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      loading={mutation.isPending}
      onConfirm={() => mutation.mutate()}
      onCancel={onCancel}
    >
      {(hasUnsentChanges || hasUnsentMessages) && (
        <Banner
          tone="warning"
          message={`Some ${hasUnsentChanges ? 'job updates' : 'messages'} aren’t sent yet. Signing out deletes them.`}
        />
      )}
    </ConfirmDialog>
  );
}
