import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { sendJson } from '../../api/client';
import type { Schemas } from '../../api/types';
import { limitCharacters } from '../../lib/validation';
import { Chip, ConfirmDialog, FormTextField, Row, useFormSubmission } from '../../ui';
import { storeJob } from './queries';
import { flushStageQueue } from './stageQueue';

const MAX_REASON_CHARACTERS = 300;
const COMMON_REASONS = ['Vehicle broke down', 'Nobody there', 'Road is blocked', 'Load is too big'];

const abandonSchema = z.object({
  reason: z
    .string()
    .check(
      z.trim(),
      z.minLength(1, 'Choose a reason or write your own.'),
      limitCharacters(MAX_REASON_CHARACTERS),
    ),
});

async function abandonJob(bookingId: string, request: Schemas['AbandonRequest']): Promise<void> {
  // The stage that the server holds decides whether the job is cancelled or not completed.
  await flushStageQueue();
  storeJob(await sendJson('post', `/bookings/${bookingId}/abandon`, request));
}

interface AbandonJobDialogProps {
  bookingId: string;
  visible: boolean;
  onCancel: () => void;
}

export function AbandonJobDialog({ bookingId, ...props }: AbandonJobDialogProps): ReactElement {
  const form = useForm({ resolver: zodResolver(abandonSchema), defaultValues: { reason: '' } });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const { submit, isPending, error } = useFormSubmission(form, {
    send: (request) => abandonJob(bookingId, request),
  });
  return (
    <ConfirmDialog
      {...props}
      destructive
      title="End this job?"
      message="The customer sees your reason and gets a full refund. You earn nothing for this job."
      confirmLabel="End job"
      cancelLabel="Keep job"
      loading={isPending}
      error={error}
      onConfirm={submit}
    >
      <Row wrap role="radiogroup" aria-label="Common reasons" gap="none" style={{ columnGap: 8 }}>
        {COMMON_REASONS.map((label) => (
          <Chip
            key={label}
            label={label}
            selected={label === reason}
            onPress={() => form.setValue('reason', label, { shouldValidate: true })}
          />
        ))}
      </Row>
      <FormTextField control={form.control} name="reason" label="Reason" returnKeyType="done" />
    </ConfirmDialog>
  );
}
