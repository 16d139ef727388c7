import type { ReactElement } from 'react';
import { useConfigQuery } from '../api/queries';
import { BookingDetailScreen } from '../features/bookingdetail/BookingDetailScreen';
import { ReportProblemScreen } from '../features/problemreports/ReportProblemScreen';
import { RateScreen } from '../features/reviews/RateScreen';
import { TrackingScreen } from '../features/tracking/TrackingScreen';
import { useSessionStore, useUser } from '../stores/session';
import { MainDrawer } from './MainDrawer';
import { Stack, useStackOptions } from './stack';
import { UnbuiltScreen } from './UnbuiltScreen';
import { useUserRefresh } from './useUserRefresh';

export function SignedInStack(): ReactElement {
  const isCustomer = useUser().role === 'customer';
  const isNewAccount = useSessionStore((state) => state.isNewAccount);
  useUserRefresh();
  // Keeps the offset to the server's clock current.
  useConfigQuery();

  return (
    <Stack.Navigator
      initialRouteName={isCustomer && isNewAccount ? 'HomeSetup' : 'Main'}
      screenOptions={useStackOptions()}
    >
      <Stack.Screen name="Main" component={MainDrawer} />
      <Stack.Screen name="Chat" component={UnbuiltScreen} />
      <Stack.Screen name="EditProfile" component={UnbuiltScreen} />
      <Stack.Screen name="ChangePassword" component={UnbuiltScreen} />
      <Stack.Screen name="NotificationSettings" component={UnbuiltScreen} />
      <Stack.Screen name="DeleteAccount" component={UnbuiltScreen} />
      {isCustomer ? (
        <>
          <Stack.Screen name="HomeSetup" component={UnbuiltScreen} />
          <Stack.Screen name="PlaceForm" component={UnbuiltScreen} />
          <Stack.Screen name="ServiceForm" component={UnbuiltScreen} />
          <Stack.Screen name="LocationPicker" component={UnbuiltScreen} />
          <Stack.Screen name="DriverSelect" component={UnbuiltScreen} />
          <Stack.Screen name="Checkout" component={UnbuiltScreen} />
          <Stack.Screen name="TopUp" component={UnbuiltScreen} />
          <Stack.Screen name="PaymentProgress" component={UnbuiltScreen} />
          <Stack.Screen name="PaymentDetail" component={UnbuiltScreen} />
          <Stack.Screen name="Tracking" component={TrackingScreen} />
          <Stack.Screen name="Rate" component={RateScreen} />
          <Stack.Screen name="BookingDetail" component={BookingDetailScreen} />
          <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
          <Stack.Screen name="SubscriptionForm" component={UnbuiltScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="JobDetail" component={UnbuiltScreen} />
          <Stack.Screen name="JobHistory" component={UnbuiltScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
