import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { getErrorMessage } from '../../api/errorMessages';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  FormTextField,
  Header,
  IntroCard,
  Screen,
  showToast,
  SubmitButton,
  useFormSubmission,
} from '../../ui';
import { getNextFieldProps, NEW_PASSWORD_FIELD } from './fieldProps';
import { passwordRule, resetCodeRule } from './fieldRules';
import { resetPassword, sendResetCode } from './passwordReset';

const schema = z.object({ code: resetCodeRule, password: passwordRule });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '', password: '' },
  });
  const submission = useFormSubmission(form, {
    send: async (values) => {
      await resetPassword({ email, ...values });
      showToast('Password changed. You’re signed in.');
    },
    errorFields: { reset_code_invalid: 'code' },
  });
  const resend = useMutation({
    mutationFn: () => sendResetCode({ email }),
    onSuccess: () => showToast('Check your e-mail and use the newest code.'),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <Screen
      header={<Header title="Set a new password" />}
      footer={<SubmitButton label="Save and sign in" submission={submission} />}
    >
      <IntroCard
        icon="mail-open"
        title="Check your e-mail"
        message={`If ${email} has an account, its code is on the way. It works for 15 minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Button
        label="Send a new code"
        variant="link"
        loading={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </Screen>
  );
}
