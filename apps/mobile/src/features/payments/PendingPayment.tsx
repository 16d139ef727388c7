import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { formatPhoneNumber } from '../../lib/phone';
import { spacing } from '../../theme';
import { Button, Column, ErrorBanner, Footnote, Text, useAnnouncement } from '../../ui';
import { ApprovalHelp } from './ApprovalHelp';
import { openCardPage } from './cardPage';
import { CountdownRing } from './CountdownRing';
import { OtpForm } from './OtpForm';

function describeStep(payment: Schemas['Payment']): { title: string; message: string } {
  const amount = formatAmount(payment.amountGhs);
  // No-break spaces keep the number on one line.
  const phone = formatPhoneNumber(payment.phone ?? '').replaceAll(' ', '\u00A0');
  const result = payment.purpose === 'booking' ? 'We book' : 'We top up your wallet';
  if (payment.nextAction?.type === 'submit_otp')
    return {
      title: 'Enter your code',
      message: `To pay ${amount}, enter the code that was sent to ${phone || 'you'}.`,
    };
  if (payment.nextAction?.type === 'redirect')
    return {
      title: 'Finish on the card page',
      message: `Pay ${amount} on the secure page. ${result} as soon as your bank confirms.`,
    };
  if (payment.method === 'momo')
    return {
      title: 'Approve on your phone',
      message: `We requested ${amount} from ${phone}. ${result} as soon as you approve.`,
    };
  return {
    title: 'Waiting for your bank',
    message: `We requested ${amount} from your card. ${result} as soon as your bank confirms.`,
  };
}

export function PendingPayment({ payment }: { payment: Schemas['Payment'] }): ReactElement {
  const { title, message } = describeStep(payment);
  useAnnouncement(title);
  const cardPage = useMutation({ mutationFn: openCardPage });
  const cardPageUrl = payment.nextAction?.url;
  const needsCode = payment.nextAction?.type === 'submit_otp';
  return (
    <>
      <CountdownRing payment={payment} />
      <Column gap="xs" style={{ paddingVertical: spacing.sm }}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {needsCode && <OtpForm payment={payment} />}
      {!needsCode && payment.network && <ApprovalHelp network={payment.network} />}
      {cardPageUrl ? (
        <Button
          label="Open card page"
          icon="open-outline"
          onPress={() => cardPage.mutate(cardPageUrl)}
        />
      ) : null}
      <ErrorBanner error={cardPage.error} />
      <Footnote icon="lock-closed">
        {payment.method === 'momo'
          ? 'Soako never asks for your PIN'
          : 'Soako never sees your card number'}
      </Footnote>
    </>
  );
}
