import { buildBooking } from '../../../test/builders';
import { describePayment } from './payment';

test.each([
  ['wallet', 'succeeded', '20.00', 'Paid GH₵20.00'],
  ['momo', 'refunded', '20.00', 'GH₵20.00 refunded to your wallet'],
  ['cash', 'pending', '20.00', 'Pay GH₵20.00 in cash'],
  ['cash', 'failed', '20.00', 'Nothing was charged'],
  ['wallet', 'refunded', '0.00', 'Nothing to pay'],
] as const)(
  'a %s payment that is %s for %s reads "%s"',
  (method, status, totalGhs, expectedText) => {
    const booking = buildBooking({ totalGhs, payment: { id: 'payment-1', method, status } });

    expect(describePayment(booking)).toBe(expectedText);
  },
);
