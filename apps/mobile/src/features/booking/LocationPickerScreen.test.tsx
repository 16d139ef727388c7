import { fireEvent, screen } from '@testing-library/react-native';
import { createPermission } from '../../../test/adapters';
import { buildPlace } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { activateDraft, updateDraft, useDraftStore } from '../../stores/bookingDraft';
import { LocationPickerScreen } from './LocationPickerScreen';

const LABONE = { lat: 5.565, lng: -0.171 };

async function renderPicker(target: 'pickup' | 'drop') {
  await renderScreen(LocationPickerScreen, { params: { target } });
  await screen.findByRole('radio', { name: 'Home' });
}

beforeEach(() => {
  activateDraft('towing');
  fakeApi.onGet('/places').reply(200, buildPage([buildPlace()]));
  fakeApi.onGet('/geocoding/reverse').reply(200, { addressText: 'Labone' });
});

test('starts a missing pickup point at the phone’s position', async () => {
  jest.mocked(getAdapters().location.getCurrentPosition).mockResolvedValue({ ...LABONE, at: '' });
  await renderPicker('pickup');
  await screen.findByLabelText('Landmark (optional)');
  await screen.findByText('Labone');

  fireEvent.press(screen.getByRole('button', { name: 'Confirm pickup point' }));

  expect(useDraftStore.getState().drafts.towing?.pickup).toMatchObject(LABONE);
});

test('offers search and Settings when location access is blocked', async () => {
  Object.assign(getAdapters().location, createPermission('blocked'));
  await renderPicker('pickup');
  await screen.findByText('Labone');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('refuses a drop point that is the pickup point', async () => {
  updateDraft({ pickup: { ...LABONE, addressText: 'Labone' } });
  await renderPicker('drop');
  expect(screen.getByRole('button', { name: 'Confirm drop point' })).toBeDisabled();
});
