import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { Button, Column, Logo, Text } from '../../ui';
import { SunsetScene } from './SunsetScene';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <SunsetScene vehicle="rubbish" style={styles.scene} />
      <View style={[styles.logo, { top: top + spacing.lg }]}>
        <Logo />
      </View>
      <Column gap="xl" style={[styles.panel, { paddingBottom: bottom + spacing.lg }]}>
        <Column>
          <Text role="heading" variant="display">
            {'Rubbish gone,\nloads '}
            <Text variant="display" color="accentText">
              delivered
            </Text>
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1.3}>
            Book a verified driver in a minute and follow them to your gate.
          </Text>
        </Column>
        <Column>
          <Button label="Create account" onPress={() => navigation.navigate('SignUp')} />
          <Button label="Sign in" variant="outline" onPress={() => navigation.navigate('SignIn')} />
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  scene: { flexGrow: 1, minHeight: 280 },
  logo: { position: 'absolute', left: spacing.xl },
  panel: { padding: spacing.xl },
});
