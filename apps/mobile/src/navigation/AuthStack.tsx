import type { ReactElement } from 'react';
import { ForgotPasswordScreen } from '../features/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../features/auth/ResetPasswordScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { SignUpScreen } from '../features/auth/SignUpScreen';
import { WelcomeScreen } from '../features/auth/WelcomeScreen';
import { useSessionStore } from '../stores/session';
import { Stack, useStackOptions } from './stack';

export function AuthStack(): ReactElement {
  const hasExpired = useSessionStore((state) => state.endReason === 'expired');
  return (
    <Stack.Navigator
      initialRouteName={hasExpired ? 'SignIn' : 'Welcome'}
      screenOptions={useStackOptions()}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
