import { useEffect, type ReactElement } from 'react';
import { getAdapters } from '../../adapters';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Header, OfflineBadge, OfflineBanner, QueryState, Screen } from '../../ui';
import { paymentMethods } from './paymentLabels';
import { reopenPaymentForm } from './paymentNavigation';
import { PaymentOutcome } from './PaymentOutcome';
import { saveLastChoice, untrackPayment, usePaymentStore } from './paymentStore';
import { PendingPayment } from './PendingPayment';
import { isPaymentPending, usePaymentQuery } from './queries';
import { StopPaymentButton } from './StopPaymentButton';

export function PaymentProgressScreen({
  navigation,
  route,
}: ScreenProps<'PaymentProgress'>): ReactElement {
  const { paymentId } = route.params;
  const paymentQuery = usePaymentQuery(paymentId);
  const payment = paymentQuery.data;
  const request = usePaymentStore((state) => state.trackedPayment?.request);
  const hasFailed = payment?.status === 'failed';
  const isPending = payment !== undefined && isPaymentPending(payment);

  useEffect(() => {
    if (!hasFailed) return;
    getAdapters().system.playHaptic('error');
    // Leaving the screen acknowledges the failure.
    return () => untrackPayment(paymentId);
  }, [hasFailed, paymentId]);

  const retry = (): void => {
    untrackPayment(paymentId);
    if (request) reopenPaymentForm(request);
  };
  const payFromWallet = (): void => {
    saveLastChoice('/checkouts', { method: 'wallet' });
    retry();
  };
  const renderFooter = (): ReactElement => {
    if (isPending)
      return (
        <>
          <OfflineBanner message="You can still approve. We’ll show the result when you’re back online." />
          <StopPaymentButton paymentId={paymentId} onStopped={retry} />
        </>
      );
    if (payment?.creditedGhs && request?.path === '/checkouts')
      return <Button label="Pay from wallet" onPress={payFromWallet} />;
    if (hasFailed && request && !payment.creditedGhs)
      return <Button label="Try again" onPress={retry} />;
    return <Button label="Done" onPress={navigation.goBack} />;
  };

  return (
    <Screen
      header={
        <Header
          title={payment ? paymentMethods[payment.method].label : 'Payment'}
          navigationButton="close"
          onNavigationPress={
            payment?.purpose === 'booking' ? () => navigation.popToTop() : undefined
          }
          trailing={<OfflineBadge />}
        />
      }
      footer={payment && renderFooter()}
    >
      <QueryState query={paymentQuery}>
        {(loaded) =>
          isPending ? <PendingPayment payment={loaded} /> : <PaymentOutcome payment={loaded} />
        }
      </QueryState>
    </Screen>
  );
}
