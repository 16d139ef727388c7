import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildCard } from '../../../test/builders';
import { buildPage, fakeApi, getRequestBodies } from '../../../test/fakeApi';
import { renderScreen, setOnline } from '../../../test/render';
import { TopUpScreen } from './TopUpScreen';

async function renderTopUp({ gatewayEnabled = true, cards = [buildCard()] } = {}) {
  fakeApi.onGet('/config').reply(200, { gatewayEnabled, serverTime: new Date().toISOString() });
  fakeApi.onGet('/cards').reply(200, buildPage(cards));
  await renderScreen(TopUpScreen, { params: { amountGhs: '50.00' } });
  await screen.findByRole('radio', { name: /Mobile money/ });
}

const getPayButton = () => screen.getByRole('button', { name: 'Top up GH₵50.00' });

test('sends the network that the customer chose over the suggested one', async () => {
  await renderTopUp();
  fireEvent.changeText(screen.getByLabelText('Mobile money number'), '020 123 4567');
  fireEvent.press(screen.getByRole('radio', { name: 'AT' }));

  fireEvent.press(getPayButton());

  await waitFor(() =>
    expect(getRequestBodies('post', '/wallet/top-ups')).toEqual([
      { amountGhs: '50.00', payment: { method: 'momo', phone: '+233201234567', network: 'at' } },
    ]),
  );
});

test('refuses an incomplete mobile money number beside its field', async () => {
  await renderTopUp();
  fireEvent.changeText(screen.getByLabelText('Mobile money number'), '024 12');
  fireEvent.press(getPayButton());
  expect(await screen.findByText('Enter a Ghana number like 024 123 4567.')).toBeOnTheScreen();
});

test('disables an expired card', async () => {
  await renderTopUp({ cards: [buildCard({ expiryYear: 2020 })] });
  expect(screen.getByRole('radio', { name: /Visa ···· 4081/ })).toBeDisabled();
});

test('says that every method is unavailable without a gateway', async () => {
  await renderTopUp({ gatewayEnabled: false, cards: [] });
  expect(screen.getAllByText('Unavailable right now')).toHaveLength(2);
  expect(getPayButton()).toBeDisabled();
});

test('disables paying while offline', async () => {
  await renderTopUp();
  setOnline(false);
  expect(getPayButton()).toBeDisabled();
});
