import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildError, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { getAdapters, type Position } from '../../adapters';
import { HomeSetupScreen } from './HomeSetupScreen';

const GATE = { lat: 5.57, lng: 0 };

const getSaveButton = () => screen.getByRole('button', { name: 'Save home' });
const dragPin = () => fireEvent(screen.getByLabelText('Your home'), 'dragEnd', GATE);

async function renderHomeSetup() {
  fakeApi.onGet('/geocoding/reverse').reply(200, { addressText: 'Anumansa Street, Osu' });
  await renderScreen(HomeSetupScreen);
  await screen.findByText('Anumansa Street');
}

test('leaves the camera in position when the pin is dragged', async () => {
  await renderHomeSetup();
  const expectedFocusPoints = screen.getByLabelText('Map').props.focusPoints;
  dragPin();
  await screen.findByText('Anumansa Street');

  expect(screen.getByLabelText('Map').props.focusPoints).toEqual(expectedFocusPoints);
});

test('ignores a GPS fix that arrives after the user moved the pin', async () => {
  let deliverPosition = (_: Position) => {};
  const getCurrentPosition = jest.mocked(getAdapters().location.getCurrentPosition);
  getCurrentPosition.mockReturnValue(new Promise((resolve) => (deliverPosition = resolve)));
  await renderHomeSetup();
  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await waitFor(() => expect(getCurrentPosition).toHaveBeenCalled());
  dragPin();
  await act(async () => deliverPosition({ lat: 5.6, lng: -0.2, at: '2027-01-11T09:00:00Z' }));
  await screen.findByText('Anumansa Street');

  expect(screen.getByLabelText('Your home').props.coordinates).toEqual(GATE);
});

test('cannot save a pin outside Ghana', async () => {
  await renderHomeSetup();
  fakeApi.onGet('/geocoding/reverse').reply(422, buildError('location_outside_ghana'));
  dragPin();

  expect(await screen.findByText(/outside Ghana/)).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();
});

test('cannot save while the photo is uploading', async () => {
  fakeApi.onPost('/media').reply(() => new Promise(() => {}));
  await renderHomeSetup();
  fireEvent.press(screen.getByRole('button', { name: 'Gallery' }));

  await waitFor(() => expect(getSaveButton()).toBeDisabled());
});
