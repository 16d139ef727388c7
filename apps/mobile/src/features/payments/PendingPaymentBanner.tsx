import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatAmount } from '../../lib/money';
import { Banner } from '../../ui';
import { isPaymentPending, useTrackedPayment } from './queries';

/** Leads back to a payment that the customer left before it ended. */
export function PendingPaymentBanner(): ReactElement | null {
  const navigation = useNavigation();
  const payment = useTrackedPayment();
  if (!payment) return null;

  const isPending = isPaymentPending(payment);
  if (!isPending && payment.status !== 'failed') return null;
  const outcome = isPending ? 'is waiting for your approval' : 'didn’t go through';
  return (
    <Banner
      tone={isPending ? 'warning' : 'error'}
      icon={isPending ? 'hourglass' : undefined}
      message={`Your ${formatAmount(payment.amountGhs)} payment ${outcome}.`}
      action={{
        label: 'View',
        onPress: () => navigation.navigate('PaymentProgress', { paymentId: payment.id }),
      }}
    />
  );
}
