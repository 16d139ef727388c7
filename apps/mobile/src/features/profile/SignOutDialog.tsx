import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { signOut } from '../../api/signOut';
import { ConfirmDialog } from '../../ui';

interface SignOutDialogProps {
  visible: boolean;
  onCancel: () => void;
}

export function SignOutDialog({ visible, onCancel }: SignOutDialogProps): ReactElement {
  const mutation = useMutation({ mutationFn: signOut });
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
    />
  );
}
