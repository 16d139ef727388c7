import type { ComponentProps, ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { colors } from '../../theme';
import { EmptyState, useAnnouncement } from '../../ui';
import { PaymentFacts } from './PaymentFacts';
import { describeFailure } from './paymentLabels';

function describeOutcome(payment: Schemas['Payment']): ComponentProps<typeof EmptyState> {
  const amount = formatAmount(payment.amountGhs);
  if (payment.status !== 'failed')
    return {
      icon: 'checkmark-circle',
      iconColor: colors.success,
      ...(payment.purpose === 'top_up'
        ? { title: 'Wallet topped up', message: `${amount} is in your wallet and ready to use.` }
        : { title: 'Payment received', message: `You paid ${amount}.` }),
    };

  const failure = describeFailure(payment);
  const message = payment.purpose === 'booking' ? `${failure} No booking was made.` : failure;
  if (payment.creditedGhs)
    return {
      icon: 'wallet',
      iconColor: colors.info,
      title: 'The money is in your wallet',
      message,
    };
  if (payment.failureCode === 'timed_out')
    return { icon: 'hourglass', iconColor: colors.warning, title: 'Payment timed out', message };
  return { icon: 'close-circle', iconColor: colors.error, title: 'Payment failed', message };
}

export function PaymentOutcome({ payment }: { payment: Schemas['Payment'] }): ReactElement {
  const outcome = describeOutcome(payment);
  useAnnouncement(outcome.title);
  return (
    <>
      <EmptyState {...outcome} />
      <PaymentFacts payment={payment} />
    </>
  );
}
