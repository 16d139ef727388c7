import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { updateUser } from '../../api/updateUser';
import { formatPhoneNumber } from '../../lib/phone';
import type { ScreenProps } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import {
  Avatar,
  Column,
  DiscardGuard,
  FormTextField,
  Header,
  HeroCard,
  Screen,
  showToast,
  SubmitButton,
  Text,
  useFormSubmission,
} from '../../ui';
import { getNextFieldProps, NAME_FIELD, PHONE_FIELD } from '../auth/fieldProps';
import { nameRule, optionalPhoneRule } from '../auth/fieldRules';

const schema = z.object({ name: nameRule, phone: optionalPhoneRule });

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: user.name, phone: formatPhoneNumber(user.phone ?? '') },
  });
  const name = useWatch({ control: form.control, name: 'name' });
  const submission = useFormSubmission(form, {
    send: updateUser,
    onSuccess: () => {
      showToast('Profile saved');
      navigation.goBack();
    },
    errorFields: { phone_invalid: 'phone' },
  });

  return (
    <Screen
      header={<Header title="Edit profile" />}
      footer={<SubmitButton label="Save changes" submission={submission} />}
    >
      <HeroCard style={{ alignItems: 'center' }}>
        <Avatar name={name.trim() || user.name} size={84} />
        <Column gap="none">
          <Text variant="caption" color="textSecondary" align="center">
            You sign in with
          </Text>
          <Text variant="bodyStrong" align="center">
            {user.email}
          </Text>
        </Column>
      </HeroCard>
      <FormTextField
        control={form.control}
        name="name"
        {...NAME_FIELD}
        {...getNextFieldProps(() => form.setFocus('phone'))}
      />
      <FormTextField
        control={form.control}
        name="phone"
        {...PHONE_FIELD}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <DiscardGuard enabled={form.formState.isDirty && submission.isUnsent} />
    </Screen>
  );
}
