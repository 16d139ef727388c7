import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';
import { sendJson } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { ScreenProps } from '../../navigation/routes';
import { startSession } from '../../stores/session';
import {
  Button,
  DiscardGuard,
  FieldError,
  FormTextField,
  Header,
  Screen,
  SubmitButton,
  useFormSubmission,
} from '../../ui';
import { useLocationPin } from '../places/useLocationPin';
import {
  EMAIL_FIELD,
  getNextFieldProps,
  NAME_FIELD,
  NEW_PASSWORD_FIELD,
  PHONE_FIELD,
} from './fieldProps';
import { emailRule, nameRule, optionalPhoneRule, passwordRule } from './fieldRules';
import { SignUpLocationCard } from './SignUpLocationCard';

const schema = z.object({
  name: nameRule,
  email: emailRule,
  password: passwordRule,
  phone: optionalPhoneRule,
  location: z.object(
    { lat: z.number(), lng: z.number() },
    'Add your location with Use GPS or Search.',
  ),
});

async function signUp({ phone, ...values }: z.output<typeof schema>): Promise<void> {
  const request: Schemas['SignUpRequest'] = { ...values, phone: phone || undefined };
  const session = await sendJson<Schemas['Session']>('post', '/auth/sign-up', request);
  await startSession(session, { isNewAccount: true });
}

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', email: '', password: '', phone: '' },
  });
  const { control, formState } = form;
  const pin = useLocationPin(undefined, (location) =>
    form.setValue('location', location, { shouldValidate: true }),
  );
  const submission = useFormSubmission(form, {
    send: signUp,
    errorFields: {
      email_invalid: 'email',
      email_taken: 'email',
      phone_invalid: 'phone',
      location_outside_ghana: 'location',
    },
  });

  return (
    <Screen
      header={<Header title="Create your account" subtitle="It takes less than a minute" />}
      footer={
        <>
          <FieldError message={formState.errors.location?.message} />
          <SubmitButton label="Create account" submission={submission} />
        </>
      }
    >
      <SignUpLocationCard pin={pin} />
      <FormTextField
        control={control}
        name="name"
        {...NAME_FIELD}
        {...getNextFieldProps(() => form.setFocus('email'))}
      />
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_FIELD}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={control}
        name="password"
        {...NEW_PASSWORD_FIELD}
        label="Password"
        {...getNextFieldProps(() => form.setFocus('phone'))}
      />
      <FormTextField
        control={control}
        name="phone"
        {...PHONE_FIELD}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      <Button
        label="I already have an account"
        variant="link"
        onPress={() => navigation.navigate('SignIn', undefined, { pop: true })}
      />
      <DiscardGuard enabled={formState.isDirty && submission.isUnsent} />
    </Screen>
  );
}
