import type { Schemas } from '../../api/types';
import { formatAmount, parsePesewas } from '../../lib/money';

/** "Paid GH₵18.00", or what is due or was returned. */
export function describePayment({ payment, totalGhs }: Schemas['Booking']): string {
  const total = formatAmount(totalGhs);
  if (parsePesewas(totalGhs) === 0) return 'Nothing to pay';
  switch (payment.status) {
    case 'succeeded':
      return `Paid ${total}`;
    case 'refunded':
      return `${total} refunded to your wallet`;
    case 'failed':
      return 'Nothing was charged';
    // A booking exists before its payment succeeds only with Pay later.
    case 'initiated':
    case 'pending':
      return `Pay ${total} in cash`;
  }
}

/** Whether ending the booking would credit the wallet. */
export function isRefundable({ payment, totalGhs }: Schemas['Booking']): boolean {
  return payment.status === 'succeeded' && parsePesewas(totalGhs) > 0;
}
