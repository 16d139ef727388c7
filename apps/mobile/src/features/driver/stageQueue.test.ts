import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { buildBooking, buildUser } from '../../../test/builders';
import { buildError, fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { endSession, useSessionStore } from '../../stores/session';
import {
  enqueueStageChange,
  flushStageQueue,
  SLOW_SEND_MS,
  STAGE_RETRY_INTERVAL_MS,
  startStageQueue,
  useStageQueue,
} from './stageQueue';

const bookingId = 'booking-1';
const STATUS_PATH = '/bookings/booking-1/status';

const listSentStatuses = () => getRequestBodies('post', STATUS_PATH).map(({ status }) => status);

beforeEach(() =>
  useSessionStore.setState({ token: 'test-token', user: buildUser({ role: 'driver' }) }),
);

test('sends changes in order', async () => {
  fakeApi.onPost(STATUS_PATH).reply(200, buildBooking());
  enqueueStageChange({ bookingId, status: 'arrived' });
  enqueueStageChange({ bookingId, status: 'in_progress' });

  await flushStageQueue();

  expect(listSentStatuses()).toEqual(['arrived', 'in_progress']);
});

test('sends a repeated change once', async () => {
  fakeApi.onPost(STATUS_PATH).reply(200, buildBooking());
  enqueueStageChange({ bookingId, status: 'arrived' });
  enqueueStageChange({ bookingId, status: 'arrived' });

  await flushStageQueue();

  expect(listSentStatuses()).toEqual(['arrived']);
});

test('holds later changes back while an earlier one gets no response', async () => {
  fakeApi.onPost(STATUS_PATH).networkError();
  enqueueStageChange({ bookingId, status: 'arrived' });
  enqueueStageChange({ bookingId, status: 'in_progress' });
  await flushStageQueue();
  expect(listSentStatuses()).toEqual(['arrived']);
  expect(useStageQueue.getState()).toMatchObject({ isStalled: true, changes: { length: 2 } });
});

test('shows a change as unsent while its request is slow', async () => {
  jest.useFakeTimers();
  fakeApi
    .onPost(STATUS_PATH)
    .withDelayInMs(2 * SLOW_SEND_MS)
    .reply(200, buildBooking());
  enqueueStageChange({ bookingId, status: 'arrived' });
  await jest.advanceTimersByTimeAsync(SLOW_SEND_MS + 1);
  expect(useStageQueue.getState().isStalled).toBe(true);
  await jest.advanceTimersByTimeAsync(SLOW_SEND_MS + 1);
  expect(useStageQueue.getState().isStalled).toBe(false);
});

test('sends the stored queue at start-up', async () => {
  const state = { changes: [{ bookingId, status: 'arrived' }], isStalled: true };
  await AsyncStorage.setItem('stageQueue', JSON.stringify({ state, version: 0 }));
  fakeApi.onPost(STATUS_PATH).reply(200, buildBooking());
  const stopQueue = startStageQueue();
  await waitFor(() => expect(listSentStatuses()).toEqual(['arrived']));
  stopQueue();
});

test('retries at an interval without a socket event', async () => {
  jest.useFakeTimers();
  fakeApi.onPost(STATUS_PATH).reply(503);
  const stopQueue = startStageQueue();
  await jest.advanceTimersByTimeAsync(0);
  enqueueStageChange({ bookingId, status: 'arrived' });
  await jest.advanceTimersByTimeAsync(STAGE_RETRY_INTERVAL_MS + 1);
  stopQueue();
  expect(listSentStatuses()).toEqual(['arrived', 'arrived']);
});

describe('after the server refuses a change', () => {
  beforeEach(async () => {
    fakeApi.onPost(STATUS_PATH).reply(409, buildError('status_transition_invalid'));
    fakeApi.onPost('/bookings/booking-2/status').reply(200, buildBooking({ id: 'booking-2' }));
    enqueueStageChange({ bookingId, status: 'en_route' });
    enqueueStageChange({ bookingId, status: 'arrived' });
    enqueueStageChange({ bookingId: 'booking-2', status: 'en_route' });
    await flushStageQueue();
  });

  test('drops the later changes of that job only', () => {
    expect(fakeApi.history.post.map(({ url }) => url)).toEqual([
      STATUS_PATH,
      '/bookings/booking-2/status',
    ]);
  });

  test('names the stage that was not saved', () => {
    expect(useStageQueue.getState().refusal?.message).toMatch('“En route” wasn’t saved');
  });
});

test('uploads a proof photo once across retries', async () => {
  fakeApi.onPost('/media').reply(201, { url: '/media/proof' });
  fakeApi.onPost(STATUS_PATH).networkError();
  enqueueStageChange({ bookingId, status: 'completed', proofPhotoUri: 'file:///proof.jpg' });
  await flushStageQueue();
  await flushStageQueue();
  expect(fakeApi.history.post.map(({ url }) => url)).toEqual(['/media', STATUS_PATH, STATUS_PATH]);
  expect(getRequestBodies('post', STATUS_PATH)[1].proofPhotoUrl).toBe('/media/proof');
});

test('sends nothing after a sign-out during the upload', async () => {
  fakeApi.onPost('/media').reply(async () => {
    await endSession('signed_out');
    return [201, { url: '/media/proof' }];
  });
  enqueueStageChange({ bookingId, status: 'completed', proofPhotoUri: 'file:///proof.jpg' });
  await flushStageQueue();
  expect(listSentStatuses()).toEqual([]);
});
