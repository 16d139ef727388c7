import { buildBooking } from '../../../test/builders';
import { isCashJob } from './job';

test('a cash job with a total of zero has nothing to collect', () => {
  const payment = { id: 'payment-1', method: 'cash', status: 'pending' } as const;
  expect(isCashJob(buildBooking({ payment, totalGhs: '0.00' }))).toBe(false);
});
