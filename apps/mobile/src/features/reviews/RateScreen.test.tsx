import { fireEvent, screen } from '@testing-library/react-native';
import { buildBooking } from '../../../test/builders';
import { buildError, fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { renderElement, renderScreen } from '../../../test/render';
import { setServerTime } from '../../lib/dates';
import { RateScreen } from './RateScreen';
import { ReviewCard } from './ReviewCard';

const REVIEW_PATH = '/bookings/booking-1/review';

async function submitRating(comment: string) {
  fakeApi.onGet('/bookings/booking-1').reply(200, buildBooking({ status: 'completed' }));
  await renderScreen(RateScreen, { params: { bookingId: 'booking-1' } });
  fireEvent.press(await screen.findByRole('radio', { name: /4 stars/ }));
  fireEvent.changeText(screen.getByLabelText('Comment (optional)'), comment);
  fireEvent.press(screen.getByRole('button', { name: 'Submit rating' }));
}

test('a comment of 501 characters is refused before any request', async () => {
  await submitRating('ɛ'.repeat(501));

  await screen.findByText('Use at most 500 characters.');
  expect(getRequestBodies('post', REVIEW_PATH)).toEqual([]);
});

test('a failed submission shows the reason and keeps the comment', async () => {
  fakeApi.onPost(REVIEW_PATH).reply(500, buildError('internal'));

  await submitRating('On time');

  await screen.findByText(/Something went wrong on our side/);
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('On time');
});

test.each([
  ['2027-01-18T08:59:00Z', 1],
  ['2027-01-18T09:00:00Z', 0],
])('at %s, a review from 11 January at 09:00 has %i Edit buttons', async (now, expectedCount) => {
  setServerTime(now);
  const review = {
    id: 'review-1',
    bookingId: 'booking-1',
    stars: 4,
    createdAt: '2027-01-11T09:00:00Z',
    editableUntil: '2027-01-18T09:00:00Z',
  };

  await renderElement(<ReviewCard booking={buildBooking({ status: 'completed', review })} />);

  expect(screen.queryAllByRole('button', { name: 'Edit rating' })).toHaveLength(expectedCount);
});
