import { fireEvent, screen } from '@testing-library/react-native';
import { createPermission } from '../../../test/adapters';
import { getRequestBodies } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { SignUpScreen } from './SignUpScreen';

const renderSignUp = () => renderScreen(SignUpScreen, { user: null });
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('sends nothing without a location', async () => {
  await renderSignUp();
  fireEvent.changeText(screen.getByLabelText('Full name'), 'Ama Boateng');
  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ama@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct horse');
  pressButton('Create account');

  expect(await screen.findByText('Add your location with Use GPS or Search.')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/sign-up')).toEqual([]);
});

test('reads no position when the permission prompt is refused', async () => {
  const { location } = getAdapters();
  Object.assign(location, createPermission('undetermined'), {
    requestPermission: async () => 'denied',
  });
  await renderSignUp();
  pressButton('Use GPS');

  expect(await screen.findByRole('button', { name: 'Allow' })).toBeOnTheScreen();
  expect(location.getCurrentPosition).not.toHaveBeenCalled();
});

test('opens the settings when location is blocked', async () => {
  Object.assign(getAdapters().location, createPermission('blocked'));
  await renderSignUp();
  pressButton('Settings');

  expect(getAdapters().system.openSettings).toHaveBeenCalled();
});

test('suggests search when the phone gets no GPS fix', async () => {
  jest.mocked(getAdapters().location.getCurrentPosition).mockRejectedValue(new Error('no fix'));
  await renderSignUp();
  pressButton('Use GPS');

  expect(await screen.findByText(/We couldn’t find you/)).toBeOnTheScreen();
});
