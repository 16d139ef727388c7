import { buildBooking } from '../../../test/builders';
import { errorMessages } from '../../api/errorMessages';
import { applyStageChanges, getStartError } from './stages';

const NOW = Date.parse('2027-01-11T09:00:00Z');

test.each([
  ['en_route', 'arrived'],
  ['in_progress', 'in_progress'],
  ['failed', 'failed'],
] as const)('a job in %s with an unsent arrival shows as %s', (status, expectedStatus) => {
  const job = applyStageChanges(buildBooking({ status }), [
    { bookingId: 'booking-1', status: 'arrived' },
  ]);
  expect(job.status).toBe(expectedStatus);
});

test.each([
  ['2027-01-11T11:00:00Z', undefined],
  ['2027-01-11T11:00:01Z', errorMessages.start_too_early],
])('at 09:00, a job scheduled for %s has the start error %s', (scheduledFor, expected) => {
  expect(getStartError(buildBooking({ status: 'assigned', scheduledFor }), [], NOW)).toBe(expected);
});

test('a job cannot start while another is under way', () => {
  const otherJob = buildBooking({ id: 'booking-2', status: 'arrived' });
  expect(getStartError(buildBooking({ status: 'assigned' }), [otherJob], NOW)).toBe(
    errorMessages.driver_busy,
  );
});
