import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSessionStore } from '../stores/session';
import { colors } from '../theme';
import { AuthStack } from './AuthStack';
import { navigationRef } from './routes';
import { SignedInStack } from './SignedInStack';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accentText,
    background: colors.canvas,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
  },
};

export function RootNavigator(): ReactElement {
  const user = useSessionStore((state) => state.user);
  // The key discards the history when the user or the role changes.
  return (
    <NavigationContainer
      key={user ? `${user.id} ${user.role}` : 'signed out'}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {user ? <SignedInStack /> : <AuthStack />}
    </NavigationContainer>
  );
}
