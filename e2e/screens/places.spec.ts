import { openFromDrawer } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { expectHeading, expectText, getButton } from '../support/locators';
import { createSubscription } from '../support/subscriptions';

test('Saved places', async ({ server, openApp }) => {
  const user = await server.signUpUser();
  await user.savePlace({ photoUrl: await user.uploadPhoto(), ghanaPostGps: 'GA-059-3733' });
  await user.savePlace({ label: 'Shop', addressText: 'Makola Market, Accra', landmark: undefined });
  await user.savePlace({
    label: 'Auntie Akosua’s new building at Pokuase',
    addressText: 'Nii Okaiman West Main Road, Pokuase ACP Estates, Ga North',
    landmark:
      'Third turn after the filling station, past the container shop, black gate with lions',
  });
  await createSubscription(user);
  const page = await openApp({ user });
  await openFromDrawer(page, 'Saved places');
  await captureScreen(page, 'places-list');
  await getButton(page, 'Delete Home').click();
  await expectHeading(page, 'Home is in use');
  await captureScreen(page, 'places-delete-in-use');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Delete Shop').click();
  await captureScreen(page, 'places-delete');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Edit Home').click();
  await captureScreen(page, 'places-form-edit');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add a place').click();
  await getButton(page, 'Save place').click();
  await expectText(page, 'Give this place a name.');
  await captureScreen(page, 'places-form-invalid');
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await expectText(page, 'You need a connection');
  await captureScreen(page, 'places-list-offline');
});

test('no saved places, with location and camera denied', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.signUpUser(),
    deviceAccess: { location: 'blocked', camera: 'blocked' },
  });
  await openFromDrawer(page, 'Saved places');
  await expectHeading(page, 'No saved places yet');
  await captureScreen(page, 'places-list-empty');
  await getButton(page, 'Add a place').click();
  await expect(getButton(page, 'Save place')).toBeEnabled();
  await captureScreen(page, 'places-form-denied');
});

for (const [name, path] of [
  ['Saved places', 'places'],
  ['Subscriptions', 'subscriptions'],
]) {
  test(`${name} while loading and after a failure`, async ({ server, openApp }) => {
    const page = await openApp({ user: await server.signUpUser() });
    await captureLoadStates(page, `${path}-list`, `/${path}`, () => openFromDrawer(page, name));
  });
}
