import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { useConfigQuery } from '../../api/queries';
import type { ScreenProps } from '../../navigation/routes';
import {
  EmptyState,
  FormTextField,
  Header,
  IntroCard,
  Screen,
  SubmitButton,
  useFormSubmission,
} from '../../ui';
import { SupportContacts } from '../help/SupportContacts';
import { EMAIL_FIELD } from './fieldProps';
import { emailRule } from './fieldRules';
import { sendResetCode } from './passwordReset';

const schema = z.object({ email: emailRule });

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const config = useConfigQuery().data;
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: route.params?.email ?? '' },
  });
  const submission = useFormSubmission(form, {
    send: sendResetCode,
    onSuccess: ({ email }) => navigation.navigate('ResetPassword', { email }),
    errorFields: { email_invalid: 'email' },
  });
  const header = <Header title="Forgot password" />;

  if (config?.passwordResetEnabled === false)
    return (
      <Screen header={header}>
        <EmptyState
          icon="mail-unread"
          title="We can’t e-mail you a code"
          message="Password reset by e-mail is off. Soako support can help you get back in."
        />
        <SupportContacts />
      </Screen>
    );

  return (
    <Screen header={header} footer={<SubmitButton label="Send code" submission={submission} />}>
      <IntroCard
        icon="key"
        title="Let’s get you back in"
        message="Enter the e-mail of your account and we’ll send you a 6-digit code."
      />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
