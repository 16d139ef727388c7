import { openFromDrawer } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { expectHeading, expectText, getButton } from '../support/locators';
import { AFTER_GENERATION, createSubscription } from '../support/subscriptions';

test('a first subscription', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUpUser() });
  await openFromDrawer(page, 'Subscriptions');
  await expectHeading(page, 'Never miss bin day');
  await captureScreen(page, 'subscriptions-list-empty');
  await getButton(page, 'New subscription').click();
  await captureScreen(page, 'subscriptions-form-no-place');
  await getButton(page, 'Add a place').click();
  await getButton(page, 'Save place').click();
  await expectText(page, 'First pickup');
  await page.getByText('Home saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'subscriptions-form');
  await page.getByLabel('Time', { exact: true }).fill('05:30');
  await expectText(page, 'Choose a time between');
  await captureScreen(page, 'subscriptions-form-invalid');
});

test('a booked pickup and a pause for a short balance', async ({ server, openApp }) => {
  const user = await server.createCustomer({ balanceGhs: '50.00' });
  await createSubscription(user);
  const page = await openApp({ user });
  await openFromDrawer(page, 'Subscriptions');
  await expectText(page, 'Active');
  await captureScreen(page, 'subscriptions-list');
  await getButton(page, 'Skip next').click();
  await captureScreen(page, 'subscriptions-skip');
  await getButton(page, 'Keep it').click();

  await server.setTime(AFTER_GENERATION);
  await createSubscription(user, {
    size: 'large',
    frequency: 'fortnightly',
    weekday: 3,
    timeOfDay: '17:30',
    contactless: true,
  });
  await server.advanceClock({ minutes: 1 });
  await page.reload();
  await openFromDrawer(page, 'Subscriptions');
  await getButton(page, 'Top up and resume').waitFor();
  await captureScreen(page, 'subscriptions-list-booked');
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'subscriptions-pause');
  await getButton(page, 'Keep it').click();
  await getButton(page, 'Cancel').first().click();
  await page.getByRole('switch', { name: 'Also cancel' }).click();
  await captureScreen(page, 'subscriptions-cancel');
  await getButton(page, 'Keep it').click();
  await page.getByText('Pays for each pickup').scrollIntoViewIfNeeded();
  await captureScreen(page, 'subscriptions-list-paused');
  await page.context().setOffline(true);
  await expectText(page, 'You need a connection');
  await captureScreen(page, 'subscriptions-list-offline');
});
