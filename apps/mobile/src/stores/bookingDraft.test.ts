import AsyncStorage from '@react-native-async-storage/async-storage';
import { buildUser } from '../../test/builders';
import { setServerTime } from '../lib/dates';
import { activateDraft, updateDraft, useDraftStore } from './bookingDraft';
import { endSession, startSession } from './session';

const details = { goodsDescription: 'A fridge' };

beforeEach(async () => {
  await startSession({ token: 'test-token', user: buildUser() });
  activateDraft('cargo');
  updateDraft({ details });
});

test('keeps a draft while another service is open', () => {
  activateDraft('rubbish');
  activateDraft('cargo');
  expect(useDraftStore.getState().drafts.cargo).toMatchObject({ details });
});

test('discards a draft from the day before', () => {
  setServerTime(Date.now() + 24 * 60 * 60 * 1000);
  activateDraft('cargo');
  expect(useDraftStore.getState().drafts.cargo).toBeUndefined();
});

test('erases drafts from memory and storage at sign-out', async () => {
  await endSession('signed_out');
  expect(useDraftStore.getState().drafts).toEqual({});
  expect(await AsyncStorage.getItem('bookingDrafts')).toBeNull();
});
