import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';
import { sendJson } from '../../api/client';
import { errorMessages } from '../../api/errorMessages';
import type { Schemas } from '../../api/types';
import type { ScreenProps } from '../../navigation/routes';
import { startSession, useSessionStore } from '../../stores/session';
import { radii } from '../../theme';
import {
  Banner,
  Button,
  FormTextField,
  Header,
  Row,
  Screen,
  SubmitButton,
  useFormSubmission,
} from '../../ui';
import { CURRENT_PASSWORD_FIELD, EMAIL_FIELD, getNextFieldProps } from './fieldProps';
import { emailRule, passwordRule } from './fieldRules';
import { SunsetScene } from './SunsetScene';

const schema = z.object({ email: emailRule, password: passwordRule });

async function signIn(request: Schemas['SignInRequest']): Promise<void> {
  await startSession(await sendJson<Schemas['Session']>('post', '/auth/sign-in', request));
}

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const hasExpired = useSessionStore((state) => state.endReason === 'expired');
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmission(form, {
    send: signIn,
    errorFields: { email_invalid: 'email', credentials_invalid: 'password' },
  });

  return (
    <Screen
      header={
        <Header
          title="Welcome back"
          subtitle="Sign in to book, pay and track"
          navigationButton={navigation.canGoBack() ? 'back' : 'none'}
        />
      }
      footer={<SubmitButton label="Sign in" submission={submission} />}
    >
      {hasExpired && <Banner icon="time" message={errorMessages.unauthenticated} />}
      <SunsetScene vehicle="supply" style={styles.scene} />
      <FormTextField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        control={form.control}
        name="password"
        {...CURRENT_PASSWORD_FIELD}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <Row justify="space-between" wrap>
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
        <Button
          label="Create an account"
          variant="link"
          onPress={() => navigation.navigate('SignUp', undefined, { pop: true })}
        />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: 140, maxHeight: 280, borderRadius: radii.card },
});
