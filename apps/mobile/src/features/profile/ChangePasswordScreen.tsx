import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { sendJson } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { ScreenProps } from '../../navigation/routes';
import {
  FormTextField,
  Header,
  IntroCard,
  Screen,
  showToast,
  SubmitButton,
  useFormSubmission,
} from '../../ui';
import { CURRENT_PASSWORD_FIELD, getNextFieldProps, NEW_PASSWORD_FIELD } from '../auth/fieldProps';
import { currentPasswordRule, passwordRule } from '../auth/fieldRules';

const schema = z.object({ currentPassword: currentPasswordRule, newPassword: passwordRule });

function changePassword(request: Schemas['PasswordChangeRequest']): Promise<void> {
  return sendJson('put', '/me/password', request);
}

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const submission = useFormSubmission(form, {
    send: changePassword,
    onSuccess: () => {
      showToast('Password changed');
      navigation.goBack();
    },
    errorFields: { password_incorrect: 'currentPassword' },
  });

  return (
    <Screen
      header={<Header title="Change password" />}
      footer={<SubmitButton label="Save password" submission={submission} />}
    >
      <IntroCard
        icon="shield-checkmark"
        title="Keep your account safe"
        message="You stay signed in here. Every other phone is signed out."
      />
      <FormTextField
        control={form.control}
        name="currentPassword"
        {...CURRENT_PASSWORD_FIELD}
        label="Current password"
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        control={form.control}
        name="newPassword"
        {...NEW_PASSWORD_FIELD}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
    </Screen>
  );
}
