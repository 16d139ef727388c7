import { useEffect, type ReactElement } from 'react';
import { useConfigQuery } from '../api/queries';
import { CheckoutScreen } from '../features/booking/CheckoutScreen';
import { DriverSelectScreen } from '../features/booking/DriverSelectScreen';
import { LocationPickerScreen } from '../features/booking/LocationPickerScreen';
import { ServiceFormScreen } from '../features/booking/ServiceFormScreen';
import { BookingDetailScreen } from '../features/bookingdetail/BookingDetailScreen';
import { ChatScreen } from '../features/chat/ChatScreen';
import { startChatSync } from '../features/chat/outbox';
import { JobDetailScreen } from '../features/driver/JobDetailScreen';
import { JobHistoryScreen } from '../features/driver/JobHistoryScreen';
import { useDriverServices } from '../features/driver/useDriverServices';
import { useAlerts } from '../features/notifications/useAlerts';
import { PaymentDetailScreen } from '../features/payments/PaymentDetailScreen';
import { PaymentProgressScreen } from '../features/payments/PaymentProgressScreen';
import { PaymentRecovery } from '../features/payments/PaymentRecovery';
import { HomeSetupScreen } from '../features/places/HomeSetupScreen';
import { PlaceFormScreen } from '../features/places/PlaceFormScreen';
import { ReportProblemScreen } from '../features/problemreports/ReportProblemScreen';
import { ChangePasswordScreen } from '../features/profile/ChangePasswordScreen';
import { DeleteAccountScreen } from '../features/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../features/profile/EditProfileScreen';
import { NotificationSettingsScreen } from '../features/profile/NotificationSettingsScreen';
import { RateScreen } from '../features/reviews/RateScreen';
import { SubscriptionFormScreen } from '../features/subscriptions/SubscriptionFormScreen';
import { TrackingScreen } from '../features/tracking/TrackingScreen';
import { TopUpScreen } from '../features/wallet/TopUpScreen';
import { useSessionStore, useUser } from '../stores/session';
import { MainDrawer } from './MainDrawer';
import { Stack, useStackOptions } from './stack';
import { useUserRefresh } from './useUserRefresh';

export function SignedInStack(): ReactElement {
  const isCustomer = useUser().role === 'customer';
  const isNewAccount = useSessionStore((state) => state.isNewAccount);
  useUserRefresh();
  useAlerts();
  useDriverServices();
  useEffect(() => startChatSync(), []);
  // Keeps the offset to the server's clock current.
  useConfigQuery();

  return (
    <>
      <Stack.Navigator
        initialRouteName={isCustomer && isNewAccount ? 'HomeSetup' : 'Main'}
        screenOptions={useStackOptions()}
      >
        <Stack.Screen name="Main" component={MainDrawer} />
        <Stack.Screen name="Chat" component={ChatScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        {isCustomer ? (
          <>
            <Stack.Screen name="HomeSetup" component={HomeSetupScreen} />
            <Stack.Screen name="PlaceForm" component={PlaceFormScreen} />
            <Stack.Screen name="ServiceForm" component={ServiceFormScreen} />
            <Stack.Screen name="LocationPicker" component={LocationPickerScreen} />
            <Stack.Screen name="DriverSelect" component={DriverSelectScreen} />
            <Stack.Screen name="Checkout" component={CheckoutScreen} />
            <Stack.Screen name="TopUp" component={TopUpScreen} />
            <Stack.Screen name="PaymentProgress" component={PaymentProgressScreen} />
            <Stack.Screen name="PaymentDetail" component={PaymentDetailScreen} />
            <Stack.Screen name="Tracking" component={TrackingScreen} />
            <Stack.Screen name="Rate" component={RateScreen} />
            <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
            <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
            <Stack.Screen name="SubscriptionForm" component={SubscriptionFormScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="JobDetail" component={JobDetailScreen} />
            <Stack.Screen name="JobHistory" component={JobHistoryScreen} />
          </>
        )}
      </Stack.Navigator>
      {isCustomer && <PaymentRecovery />}
    </>
  );
}
