import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { ConfirmDialog, FormTextField, useFormSubmission } from '../../ui';
import { CURRENT_PASSWORD_FIELD } from '../auth/fieldProps';
import { currentPasswordRule } from '../auth/fieldRules';
import { deleteAccount } from './deletion';

const schema = z.object({ password: currentPasswordRule });

export function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const submission = useFormSubmission(form, {
    send: deleteAccount,
    errorFields: { password_incorrect: 'password' },
  });
  return (
    <ConfirmDialog
      visible
      destructive
      title="Delete your account?"
      message="This can’t be undone. Enter your password to confirm."
      confirmLabel="Delete for good"
      cancelLabel="Keep my account"
      loading={submission.isPending}
      error={submission.error}
      onConfirm={submission.submit}
      onCancel={onCancel}
    >
      <FormTextField
        control={form.control}
        name="password"
        {...CURRENT_PASSWORD_FIELD}
        returnKeyType="done"
      />
    </ConfirmDialog>
  );
}
