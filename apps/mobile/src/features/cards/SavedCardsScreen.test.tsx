import { screen } from '@testing-library/react-native';
import { buildCard } from '../../../test/builders';
import { buildPage, fakeApi } from '../../../test/fakeApi';
import { renderScreen } from '../../../test/render';
import { getAdapters } from '../../adapters';
import { SavedCardsScreen } from './SavedCardsScreen';

test('keeps the card reference in the secure store', async () => {
  fakeApi.onGet('/cards').reply(200, buildPage([buildCard({ id: 'card-reference' })]));
  await renderScreen(SavedCardsScreen);
  await screen.findByText('Visa');
  expect(await getAdapters().secureStore.getItem('cards')).toContain('card-reference');
});

test('lists the stored cards without a connection', async () => {
  await getAdapters().secureStore.setItem('cards', JSON.stringify([buildCard()]));
  fakeApi.onGet('/cards').networkError();
  await renderScreen(SavedCardsScreen);
  expect(await screen.findByText('Visa')).toBeOnTheScreen();
});
