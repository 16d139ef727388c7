import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import type { DeletionPreview } from './deletion';

function renderWithPreview(overrides: Partial<DeletionPreview>) {
  fakeApi.onGet('/me/deletion').reply(200, {
    openBookingCount: 0,
    openPaymentCount: 0,
    balanceGhs: '0.00',
    unconfirmedPaymentsGhs: '0.00',
    claimReference: 'CLAIM123',
    ...overrides,
  });
  return renderScreen(DeleteAccountScreen);
}

test('offers no deletion during a payment', async () => {
  await renderWithPreview({ openPaymentCount: 1 });

  expect(await screen.findByText(/A payment is still in progress/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});

test('gives the claim reference for a payment that may still arrive', async () => {
  await renderWithPreview({ unconfirmedPaymentsGhs: '45.00' });
  fireEvent.press(await screen.findByRole('button', { name: 'Copy reference' }));

  expect(await screen.findByText('Reference copied')).toBeOnTheScreen();
  expect(getAdapters().system.copyText).toHaveBeenCalledWith('CLAIM123');
});

test('shows no claim reference when no money remains', async () => {
  await renderWithPreview({});

  expect(await screen.findByText('Erased for good')).toBeOnTheScreen();
  expect(screen.queryByText('CLAIM123')).toBeNull();
});
