import { fireEvent, screen } from '@testing-library/react-native';
import { buildBooking } from '../../test/builders';
import { buildPage, fakeApi } from '../../test/fakeApi';
import { renderScreen, setOnline } from '../../test/render';
import { useBookingsQuery } from '../api/bookingQueries';
import { PaginatedList } from './PaginatedList';
import { Text } from './Text';

function BookingList() {
  return (
    <PaginatedList
      query={useBookingsQuery('past')}
      renderItem={(booking) => <Text>{booking.id}</Text>}
      empty={<Text>No bookings</Text>}
    />
  );
}

test('loads the next page when the end of the list is visible', async () => {
  fakeApi
    .onGet('/bookings')
    .reply(({ params }) => [
      200,
      params.cursor
        ? buildPage([buildBooking({ id: 'second' })])
        : buildPage([buildBooking({ id: 'first' })], 'cursor-1'),
    ]);
  await renderScreen(BookingList);
  expect(await screen.findByText('second')).toBeOnTheScreen();
});

test('shows a failure as an error that Retry clears', async () => {
  fakeApi.onGet('/bookings').networkErrorOnce().onGet('/bookings').reply(200, buildPage([]));
  await renderScreen(BookingList);
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('No bookings')).toBeOnTheScreen();
});

test('says that the phone is offline when nothing is cached', async () => {
  setOnline(false);
  await renderScreen(BookingList);
  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
});
