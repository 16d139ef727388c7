import { buildBooking } from '../../../test/builders';
import { findFeaturedBooking } from './featuredBooking';

const nextWeek = buildBooking({ id: 'next-week', scheduledFor: '2027-01-18T07:00:00Z' });
const tomorrow = buildBooking({ id: 'tomorrow', scheduledFor: '2027-01-12T07:00:00Z' });

test('the earliest booking is featured', () => {
  expect(findFeaturedBooking([nextWeek, tomorrow])).toBe(tomorrow);
});

test('a live job is featured before an earlier booking', () => {
  const liveJob = buildBooking({ status: 'en_route', scheduledFor: '2027-01-12T08:00:00Z' });

  expect(findFeaturedBooking([tomorrow, liveJob])).toBe(liveJob);
});
