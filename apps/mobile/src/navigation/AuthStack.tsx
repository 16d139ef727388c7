import type { ReactElement } from 'react';
import { useSessionStore } from '../stores/session';
import { Stack, useStackOptions } from './stack';
import { UnbuiltScreen } from './UnbuiltScreen';

export function AuthStack(): ReactElement {
  const hasExpired = useSessionStore((state) => state.endReason === 'expired');
  return (
    <Stack.Navigator
      initialRouteName={hasExpired ? 'SignIn' : 'Welcome'}
      screenOptions={useStackOptions()}
    >
      <Stack.Screen name="Welcome" component={UnbuiltScreen} />
      <Stack.Screen name="SignUp" component={UnbuiltScreen} />
      <Stack.Screen name="SignIn" component={UnbuiltScreen} />
      <Stack.Screen name="ForgotPassword" component={UnbuiltScreen} />
      <Stack.Screen name="ResetPassword" component={UnbuiltScreen} />
    </Stack.Navigator>
  );
}
