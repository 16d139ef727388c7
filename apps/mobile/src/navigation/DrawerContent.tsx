import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadNotificationCount } from '../api/queries';
import { SignOutDialog } from '../features/profile/SignOutDialog';
import { useUser } from '../stores/session';
import { colors, getTintFill, radii, sizes, spacing } from '../theme';
import {
  Avatar,
  Badge,
  Column,
  CountBadge,
  Divider,
  Glow,
  Icon,
  Logo,
  Row,
  Text,
  Touchable,
  type IconName,
} from '../ui';
import type { DrawerRoutes } from './routes';

const DRAWER_ITEMS: Record<keyof DrawerRoutes, { label: string; icon: IconName }> = {
  Tabs: { label: 'Home', icon: 'home-outline' },
  Subscriptions: { label: 'Subscriptions', icon: 'repeat-outline' },
  SavedPlaces: { label: 'Saved places', icon: 'location-outline' },
  SavedCards: { label: 'Saved cards', icon: 'card-outline' },
  Notifications: { label: 'Notifications', icon: 'notifications-outline' },
  Help: { label: 'Help', icon: 'help-circle-outline' },
};

interface DrawerRowProps {
  label: string;
  icon: IconName;
  isActive?: boolean;
  unreadCount?: number;
  onPress: () => void;
}

function DrawerRow({
  label,
  icon,
  isActive,
  unreadCount = 0,
  onPress,
}: DrawerRowProps): ReactElement {
  return (
    <Touchable
      accessibilityState={{ selected: isActive }}
      onPress={onPress}
      style={[styles.row, isActive && styles.activeRow]}
    >
      <Icon name={icon} size={22} color={isActive ? colors.accentText : colors.textSecondary} />
      <Text variant="bodyStrong" color={isActive ? 'accentText' : 'text'} style={styles.fill}>
        {label}
      </Text>
      <CountBadge count={unreadCount} />
    </Touchable>
  );
}

export function DrawerContent({ state, navigation }: DrawerContentComponentProps): ReactElement {
  const user = useUser();
  const { top, bottom } = useSafeAreaInsets();
  const unreadCount = useUnreadNotificationCount();
  const homeTab = user.role === 'driver' ? 'Jobs' : 'Home';
  const isOpen = useDrawerStatus() === 'open';
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <View aria-hidden={!isOpen} style={styles.fill}>
      <View style={styles.glow}>
        <Glow opacity={0.22} />
      </View>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.sm },
        ]}
      >
        <Column gap="xl" style={styles.header}>
          <Row justify="space-between" wrap>
            <Logo />
            <Badge label={user.role === 'driver' ? 'Driver' : 'Customer'} tone="accent" />
          </Row>
          <Row>
            <Avatar name={user.name} />
            <Column fill gap="none">
              <Text variant="cardTitle" numberOfLines={2}>
                {user.name}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {user.email}
              </Text>
            </Column>
          </Row>
        </Column>
        <Divider />
        <Column gap="xs" style={styles.items}>
          {state.routeNames.map((name, index) => (
            <DrawerRow
              key={name}
              {...DRAWER_ITEMS[name as keyof DrawerRoutes]}
              isActive={index === state.index}
              unreadCount={name === 'Notifications' ? unreadCount : 0}
              onPress={() => {
                navigation.navigate(name, name === 'Tabs' ? { screen: homeTab } : undefined);
                navigation.closeDrawer();
              }}
            />
          ))}
        </Column>
        <Divider />
        <DrawerRow label="Sign out" icon="log-out-outline" onPress={() => setIsSigningOut(true)} />
      </ScrollView>
      <SignOutDialog visible={isSigningOut} onCancel={() => setIsSigningOut(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  glow: { position: 'absolute', left: 0, right: 0, height: 240 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  header: { padding: spacing.sm },
  items: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  activeRow: { backgroundColor: getTintFill(colors.accent) },
});
