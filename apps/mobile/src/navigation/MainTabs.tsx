import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BookingsScreen } from '../features/bookings/BookingsScreen';
import { DriverHomeScreen } from '../features/driver/DriverHomeScreen';
import { EarningsScreen } from '../features/driver/EarningsScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { WalletScreen } from '../features/wallet/WalletScreen';
import { useUser } from '../stores/session';
import { colors, textStyles } from '../theme';
import { Icon } from '../ui';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 58;
const TAB_ICONS = {
  Home: 'home',
  Bookings: 'receipt',
  Wallet: 'wallet',
  Jobs: 'briefcase',
  Earnings: 'stats-chart',
  Profile: 'person',
} as const;

export function MainTabs(): ReactElement {
  const isCustomer = useUser().role === 'customer';
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: textStyles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={focused ? TAB_ICONS[route.name] : `${TAB_ICONS[route.name]}-outline`}
            size={23}
            color={color}
          />
        ),
      })}
    >
      {isCustomer ? (
        <>
          <Tab.Screen name="Home" component={HomeScreen} />
          <Tab.Screen name="Bookings" component={BookingsScreen} />
          <Tab.Screen name="Wallet" component={WalletScreen} />
        </>
      ) : (
        <>
          <Tab.Screen name="Jobs" component={DriverHomeScreen} />
          <Tab.Screen name="Earnings" component={EarningsScreen} />
        </>
      )}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
