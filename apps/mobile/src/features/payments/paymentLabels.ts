import type { Schemas } from '../../api/types';
import { formatAmount } from '../../lib/money';
import { colors, type Tone } from '../../theme';
import type { IconName } from '../../ui';
import { mobileNetworks } from './mobileNetworks';

export const paymentMethods: Record<
  Schemas['PaymentMethod'],
  { label: string; icon: IconName; color: string }
> = {
  wallet: { label: 'Wallet', icon: 'wallet', color: colors.accentText },
  momo: { label: 'Mobile money', icon: 'phone-portrait', color: colors.warning },
  card: { label: 'Card', icon: 'card', color: colors.info },
  cash: { label: 'Pay later', icon: 'cash', color: colors.success },
};

export const paymentStatuses: Record<Schemas['PaymentStatus'], { label: string; tone: Tone }> = {
  initiated: { label: 'Pending', tone: 'warning' },
  pending: { label: 'Pending', tone: 'warning' },
  succeeded: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
  refunded: { label: 'Refunded', tone: 'info' },
};

const LATE_MONEY_NOTE = 'If the money still leaves your account, we add it to your wallet.';

const FAILURE_MESSAGES: Record<Schemas['PaymentFailureCode'], string> = {
  declined: 'The payment was declined, and you were not charged.',
  insufficient_funds: 'There isn’t enough money in that account. You were not charged.',
  otp_invalid: 'That code was not correct. You were not charged.',
  timed_out: `We didn’t get your approval in time. ${LATE_MONEY_NOTE}`,
  cancelled: `You stopped this payment. ${LATE_MONEY_NOTE}`,
  amount_mismatch: 'We received a different amount from the one we asked for.',
  currency_mismatch: 'The money arrived in another currency. Contact support to get it back.',
};

/** "MTN MoMo" where the network is known, otherwise the method's label. */
export function describePaymentMethod({
  method,
  network,
}: Pick<Schemas['Payment'], 'method' | 'network'>): string {
  return network ? mobileNetworks[network].productName : paymentMethods[method].label;
}

export function describeFailure({ failureCode, creditedGhs }: Schemas['Payment']): string {
  if (!creditedGhs) return FAILURE_MESSAGES[failureCode ?? 'declined'];
  const cause =
    failureCode === 'amount_mismatch'
      ? FAILURE_MESSAGES.amount_mismatch
      : 'Your money arrived after this payment had ended.';
  return `${cause} We added ${formatAmount(creditedGhs)} to your wallet.`;
}
