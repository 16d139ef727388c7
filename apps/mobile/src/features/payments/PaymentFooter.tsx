import type { ReactElement, ReactNode } from 'react';
import { useIsOnline } from '../../stores/connection';
import { Banner, Button, ErrorBanner, Footnote, OfflineBanner } from '../../ui';
import { paymentMethods } from './paymentLabels';
import { PendingPaymentBanner } from './PendingPaymentBanner';
import { isPaymentPending, useTrackedPayment } from './queries';
import { useIsRetryingPayment, useIsSendingPayment } from './sendPayment';
import type { PaymentForm } from './usePaymentForm';

interface PaymentFooterProps {
  payment: PaymentForm;
  label: string;
  disabled?: boolean;
  /** Replaces the submission's error. */
  notice?: ReactNode;
}

/** The pay button, with the reason whenever it is disabled. Only one payment is open at a time. */
export function PaymentFooter({
  payment,
  label,
  disabled,
  notice,
}: PaymentFooterProps): ReactElement {
  const { option } = payment;
  const isOnline = useIsOnline();
  const isSending = useIsSendingPayment() || payment.isPending;
  const isRetrying = useIsRetryingPayment();
  const trackedPayment = useTrackedPayment();
  const hasOpenPayment = trackedPayment !== undefined && isPaymentPending(trackedPayment);
  return (
    <>
      {isRetrying ? (
        <Banner
          tone="warning"
          icon="cloud-offline"
          message="Connection lost. We’ll keep trying, and you can only be charged once."
        />
      ) : (
        <OfflineBanner message="You need a connection to pay." />
      )}
      {hasOpenPayment && <PendingPaymentBanner />}
      {isOnline && !isSending && (notice ?? <ErrorBanner error={payment.error} />)}
      {option && (
        // On a small phone the selected row may be scrolled out of view.
        <Footnote
          icon={paymentMethods[option.method].icon}
          iconColor={paymentMethods[option.method].color}
        >
          {option.title}
        </Footnote>
      )}
      <Button
        label={label}
        loading={isSending}
        disabled={!isSending && (disabled || !isOnline || hasOpenPayment || !option)}
        onPress={payment.submit}
      />
    </>
  );
}
