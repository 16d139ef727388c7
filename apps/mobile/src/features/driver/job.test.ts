import { buildBooking } from '../../../test/builders';
import { isCashJob } from './job';

const payment = { id: 'payment-1', method: 'cash', status: 'pending' } as const;

test('a cash job with a total above zero has cash to collect', () => {
  expect(isCashJob(buildBooking({ payment, totalGhs: '0.01' }))).toBe(true);
});

test('a cash job with a total of zero has nothing to collect', () => {
  expect(isCashJob(buildBooking({ payment, totalGhs: '0.00' }))).toBe(false);
});
