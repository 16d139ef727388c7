import { useEffect, useState, type ReactElement } from 'react';
import { errorMessages, getErrorMessage } from '../../api/errorMessages';
import { formatAmount, parsePesewas } from '../../lib/money';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../theme';
import { Banner, Button, ErrorBanner, Header, QueryState, Screen, Skeleton } from '../../ui';
import { PaymentFooter } from '../payments/PaymentFooter';
import { PaymentMethodPicker } from '../payments/PaymentMethodPicker';
import { usePaymentForm } from '../payments/usePaymentForm';
import { buildPriceRequest, useBookingPlan } from './bookingPlan';
import { CheckoutSummary } from './CheckoutSummary';
import { PromoField } from './PromoField';
import { useDriversQuery } from './queries';
import { isScheduleError } from './schedule';
import { ScheduleSheet } from './ScheduleSheet';
import { useCheckoutOptions } from './useCheckoutOptions';
import { useCheckoutQuote } from './useCheckoutQuote';

export function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>): ReactElement {
  const plan = useBookingPlan();
  const { details, scheduledFor, photos, driverId } = plan;
  const [isScheduling, setIsScheduling] = useState(false);
  const checkoutQuote = useCheckoutQuote(plan);
  const quote = checkoutQuote.query.data;
  const driversQuery = useDriversQuery(plan);
  // Book again has no chosen driver, and takes the nearest.
  const driver = driverId
    ? driversQuery.data?.find(({ id }) => id === driverId)
    : driversQuery.data?.[0];

  const priceRequest = buildPriceRequest(plan);
  const order = priceRequest &&
    quote &&
    driver && {
      ...priceRequest,
      details,
      scheduledFor,
      photos,
      promoCode: quote.promo?.code,
      driverId: driver.id,
      expectedTotalGhs: quote.totalGhs,
    };
  const path = '/checkouts';
  const options = useCheckoutOptions(plan.service, quote?.totalGhs);
  const payment = usePaymentForm({
    path,
    options,
    buildRequest: (choice) => order && { path, body: { ...order, payment: choice } },
  });
  const { clearError } = payment;
  useEffect(() => clearError(), [clearError, plan.updatedAt]);

  const renderNotice = (): ReactElement | undefined => {
    const scheduleError = [payment.error, driversQuery.error].find(isScheduleError);
    if (scheduleError) {
      const action = { label: 'Change time', onPress: () => setIsScheduling(true) };
      return <Banner tone="error" message={getErrorMessage(scheduleError)} action={action} />;
    }
    if (driver || !quote) return undefined;
    if (!driversQuery.data)
      return <ErrorBanner error={driversQuery.error} onRetry={() => driversQuery.refetch()} />;
    const message = driverId
      ? errorMessages.driver_unavailable
      : 'No drivers available now, try scheduling later.';
    const action = { label: 'Change', onPress: () => navigation.popTo('DriverSelect') };
    return <Banner tone="warning" message={message} action={action} />;
  };
  const isPaidNow = quote && parsePesewas(quote.totalGhs) > 0 && payment.option?.method !== 'cash';

  return (
    <Screen
      header={
        <Header
          title="Checkout"
          subtitle="Step 3 of 3 · Pay"
          trailing={
            <Button variant="link" label="Edit" onPress={() => navigation.popTo('ServiceForm')} />
          }
          progress={{ step: 3, stepCount: 3 }}
        />
      }
      footer={
        <PaymentFooter
          payment={payment}
          label={isPaidNow ? `Confirm and pay ${formatAmount(quote.totalGhs)}` : 'Confirm booking'}
          disabled={!order || checkoutQuote.isApplyingPromo}
          notice={renderNotice()}
        />
      }
    >
      <QueryState
        query={checkoutQuote.query}
        skeleton={<Skeleton height={180} radius={radii.card} />}
      >
        {(loadedQuote) => (
          <>
            <CheckoutSummary plan={plan} quote={loadedQuote} driverName={driver?.name} />
            <PromoField code={plan.promoCode} quote={checkoutQuote} />
          </>
        )}
      </QueryState>
      {(quote ?? checkoutQuote.query.isLoading) && (
        <PaymentMethodPicker options={options} payment={payment} />
      )}
      {isScheduling && (
        <ScheduleSheet scheduledFor={scheduledFor} onClose={() => setIsScheduling(false)} />
      )}
    </Screen>
  );
}
