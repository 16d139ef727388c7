import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { openDrawerScreen } from '../../navigation/routes';
import { useUser } from '../../stores/session';
import { colors, serviceTints } from '../../theme';
import { Button, Header, ListGroup, ListRow, OfflineBadge, Screen, SectionLabel } from '../../ui';
import { CustomerSection } from './CustomerSection';
import { DriverSection } from './DriverSection';
import { ProfileCard } from './ProfileCard';
import { SignOutDialog } from './SignOutDialog';

export function ProfileScreen(): ReactElement {
  const navigation = useNavigation();
  const { role } = useUser();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <Screen header={<Header title="Profile" navigationButton="menu" trailing={<OfflineBadge />} />}>
      <ProfileCard />
      {role === 'driver' ? <DriverSection /> : <CustomerSection />}
      <SectionLabel>Account</SectionLabel>
      <ListGroup>
        <ListRow
          icon="notifications"
          iconColor={colors.warning}
          title="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="lock-closed"
          iconColor={serviceTints.cargo}
          title="Change password"
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon="help-buoy"
          iconColor={colors.info}
          title="Help"
          onPress={() => openDrawerScreen('Help')}
        />
      </ListGroup>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outline"
        onPress={() => setIsSigningOut(true)}
      />
      <Button
        label="Delete account"
        variant="destructiveLink"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <SignOutDialog visible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </Screen>
  );
}
