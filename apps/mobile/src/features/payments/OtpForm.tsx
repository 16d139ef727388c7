import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { sendJson } from '../../api/client';
import type { Schemas } from '../../api/types';
import { removeCodeSeparators } from '../../lib/validation';
import { useIsOnline } from '../../stores/connection';
import { Button, Card, ErrorBanner, FormTextField, useFormSubmission } from '../../ui';
import { cachePayment } from './queries';

const schema = z.object({
  otp: z
    .string()
    .check(removeCodeSeparators(), z.minLength(1, 'Enter the code from the text message.')),
});

export function OtpForm({ payment }: { payment: Schemas['Payment'] }): ReactElement {
  const isOnline = useIsOnline();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { otp: '' } });
  const { submit, isPending, error } = useFormSubmission(form, {
    send: async (body) => cachePayment(await sendJson('post', `/payments/${payment.id}/otp`, body)),
  });
  return (
    <Card>
      <FormTextField
        control={form.control}
        name="otp"
        label="Code"
        hint={payment.nextAction?.displayText}
        icon="keypad-outline"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="done"
        maxLength={20}
        onSubmitEditing={submit}
      />
      <ErrorBanner error={error} />
      <Button label="Submit code" loading={isPending} disabled={!isOnline} onPress={submit} />
    </Card>
  );
}
