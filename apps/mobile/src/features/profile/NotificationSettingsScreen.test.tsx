import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const PATH = '/me/notification-settings';
const SETTINGS = {
  bookingUpdates: true,
  chatMessages: true,
  paymentUpdates: true,
  subscriptionUpdates: true,
};

test('turns a switch back and says why when the save fails', async () => {
  fakeApi.onGet(PATH).reply(200, SETTINGS);
  fakeApi.onPut(PATH).networkError();
  await renderScreen(NotificationSettingsScreen);
  fireEvent.press(await screen.findByRole('switch', { name: /Payments/ }));

  expect(await screen.findByText(/We can’t reach Soako/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Payments/ })).toBeChecked();
});
