import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: undefined;
  Bookings: undefined;
  Wallet: undefined;
  Jobs: undefined;
  Earnings: undefined;
  Profile: undefined;
};

export type DrawerRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Subscriptions: undefined;
  SavedPlaces: undefined;
  SavedCards: undefined;
  Notifications: undefined;
  Help: undefined;
};

type BookingParams = { bookingId: string };

export type StackRoutes = {
  // Signed out
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };

  // Both roles
  Main: NavigatorScreenParams<DrawerRoutes> | undefined;
  Chat: BookingParams;
  EditProfile: undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  DeleteAccount: undefined;

  // Customer
  HomeSetup: undefined;
  PlaceForm: { placeId?: string } | undefined;
  ServiceForm: undefined;
  LocationPicker: { target: 'pickup' | 'drop' };
  DriverSelect: undefined;
  Checkout: undefined;
  TopUp: { amountGhs?: string; resumeSubscriptionId?: string; withNewCard?: boolean } | undefined;
  PaymentProgress: { paymentId: string };
  PaymentDetail: { paymentId: string };
  Tracking: BookingParams;
  Rate: BookingParams;
  BookingDetail: BookingParams;
  ReportProblem: BookingParams;
  SubscriptionForm: { subscriptionId?: string } | undefined;

  // Driver
  JobDetail: BookingParams;
  JobHistory: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types its hooks by declaration merging.
    interface RootParamList extends StackRoutes {}
  }
}

export const navigationRef = createNavigationContainerRef<StackRoutes>();

/** Closes every stack screen and shows a tab. */
export function openTab(name: keyof TabRoutes): void {
  navigationRef.navigate('Main', { screen: 'Tabs', params: { screen: name } }, { pop: true });
}

/** Closes every stack screen and shows a screen of the drawer. */
export function openDrawerScreen(name: keyof DrawerRoutes): void {
  navigationRef.navigate('Main', { screen: name }, { pop: true });
}
