import { buildBooking } from '../../../test/builders';
import { sortByUrgency } from './status';

const nextWeek = buildBooking({ id: 'next-week', scheduledFor: '2027-01-18T07:00:00Z' });
const tomorrow = buildBooking({ id: 'tomorrow', scheduledFor: '2027-01-12T07:00:00Z' });

test('the earliest booking comes first', () => {
  expect(sortByUrgency([nextWeek, tomorrow])).toEqual([tomorrow, nextWeek]);
});

test('a live job comes before an earlier booking', () => {
  const liveJob = buildBooking({ status: 'en_route', scheduledFor: '2027-01-12T08:00:00Z' });

  expect(sortByUrgency([nextWeek, tomorrow, liveJob])).toEqual([liveJob, tomorrow, nextWeek]);
});
