import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createPermission } from '../../../test/adapters';
import { buildBooking, buildDriver, buildUser } from '../../../test/builders';
import { buildError, buildPage, fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { renderScreen, setOnline } from '../../../test/render';
import { getAdapters } from '../../adapters';
import type { Schemas } from '../../api/types';
import { JobDetailScreen } from './JobDetailScreen';
import { useStageQueue } from './stageQueue';

const STATUS_PATH = '/bookings/booking-1/status';

async function openJob(overrides: Partial<Schemas['Booking']>, driver = buildDriver()) {
  const job = buildBooking(overrides);
  fakeApi.onGet('/driver').reply(200, driver);
  fakeApi.onGet('/bookings').reply(200, buildPage([job]));
  fakeApi.onGet('/bookings/booking-1').reply(200, job);
  await renderScreen(JobDetailScreen, {
    user: buildUser({ id: 'driver-1', role: 'driver' }),
    params: { bookingId: job.id },
  });
  await screen.findByText('Navigate');
}

const pressButton = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const listQueuedStatuses = () => useStageQueue.getState().changes.map(({ status }) => status);

test('a double tap advances one stage', async () => {
  await openJob({ status: 'en_route' });
  const button = screen.getByRole('button', { name: 'Arrived' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText(/^Not sent yet/);
  expect(listQueuedStatuses()).toEqual(['arrived']);
});

test('returns to the server’s stage and gives the reason after a refusal', async () => {
  fakeApi.onPost(STATUS_PATH).reply(409, buildError('driver_busy'));
  await openJob({ status: 'assigned' });
  await pressButton('En route');
  await screen.findAllByText(/Finish your current job first/);
  expect(screen.getByRole('button', { name: 'En route' })).toBeOnTheScreen();
});

test('explains location sharing before the system’s prompt', async () => {
  Object.assign(getAdapters().location, createPermission('undetermined'));
  await openJob({ status: 'assigned' });
  await pressButton('En route');
  await screen.findByText(/even with the screen off/);
  expect(getAdapters().location.requestPermission).not.toHaveBeenCalled();
});

test('does not set off when the prompt is refused', async () => {
  Object.assign(getAdapters().location, createPermission('denied'));
  await openJob({ status: 'assigned' });
  await pressButton('En route');
  await pressButton('Continue');
  await waitFor(() => expect(getAdapters().location.requestPermission).toHaveBeenCalled());
  expect(listQueuedStatuses()).toEqual([]);
});

test('leads to Settings when location is blocked', async () => {
  Object.assign(getAdapters().location, createPermission('blocked'));
  await openJob({ status: 'assigned' });
  await pressButton('En route');
  await pressButton('Open Settings');
  expect(getAdapters().system.openSettings).toHaveBeenCalled();
});

test('setting off puts an offline driver online', async () => {
  await openJob({ status: 'assigned' }, buildDriver({ online: false }));
  await screen.findByText('Setting off puts you online.');
  await pressButton('En route');
  await waitFor(() =>
    expect(getRequestBodies('put', '/driver/availability')).toEqual([{ online: true }]),
  );
});

test('cannot accept an offer without a connection', async () => {
  await openJob({ status: 'pending' });
  setOnline(false);
  expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('reports that an accepted offer is no longer available', async () => {
  fakeApi.onPost(STATUS_PATH).reply(404, buildError('not_found'));
  await openJob({ status: 'pending' });
  await pressButton('Accept');
  expect(await screen.findByText('This offer is no longer available.')).toBeOnTheScreen();
});

test('keeps the reason when ending the job fails', async () => {
  fakeApi.onPost('/bookings/booking-1/abandon').networkError();
  await openJob({ status: 'arrived' });
  await pressButton('I can’t complete this job');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'The gate is locked');
  await pressButton('End job');
  await screen.findByText(/can’t reach Soako/);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The gate is locked');
});

test('calls the customer', async () => {
  await openJob({ status: 'assigned', customer: { name: 'Ama Boateng', phone: '+233240000001' } });
  await pressButton('Call');
  expect(getAdapters().system.openUrl).toHaveBeenCalledWith('tel:+233240000001');
});
