import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { SavedCardsScreen } from '../features/cards/SavedCardsScreen';
import { HelpScreen } from '../features/help/HelpScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { SavedPlacesScreen } from '../features/places/SavedPlacesScreen';
import { SubscriptionsScreen } from '../features/subscriptions/SubscriptionsScreen';
import { useUser } from '../stores/session';
import { colors } from '../theme';
import { DrawerContent } from './DrawerContent';
import { MainTabs } from './MainTabs';
import type { DrawerRoutes } from './routes';

const Drawer = createDrawerNavigator<DrawerRoutes>();

export function MainDrawer(): ReactElement {
  const isCustomer = useUser().role === 'customer';
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width: 300 },
        overlayColor: colors.scrim,
      }}
    >
      <Drawer.Screen name="Tabs" component={MainTabs} />
      {isCustomer && (
        <>
          <Drawer.Screen name="Subscriptions" component={SubscriptionsScreen} />
          <Drawer.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Drawer.Screen name="SavedCards" component={SavedCardsScreen} />
        </>
      )}
      <Drawer.Screen name="Notifications" component={NotificationsScreen} />
      <Drawer.Screen name="Help" component={HelpScreen} />
    </Drawer.Navigator>
  );
}
