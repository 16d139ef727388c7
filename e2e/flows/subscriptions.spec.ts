import type { Page } from '@playwright/test';
import { openFromDrawer } from '../support/account';
import { expect, test as base } from '../support/fixtures';
import type { ApiUser } from '../support/ApiUser';
import { expectHeading, expectText, getButton } from '../support/locators';
import { AFTER_GENERATION, createSubscription } from '../support/subscriptions';

const test = base.extend<{ balanceGhs: string; subscriber: ApiUser; page: Page }>({
  balanceGhs: ['100.00', { option: true }],
  subscriber: async ({ server, balanceGhs }, provide) => {
    const user = await server.createCustomer({ balanceGhs });
    await createSubscription(user);
    await provide(user);
  },
  page: async ({ subscriber, openApp }, provide) => {
    const page = await openApp({ user: subscriber });
    await openFromDrawer(page, 'Subscriptions');
    await provide(page);
  },
});

const getCard = (page: Page) => page.getByRole('group', { name: /^Every/ });
const getNextDate = (page: Page) => getCard(page).getByRole('listitem').first();

test('a new subscription lists its next dates', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await openFromDrawer(page, 'Subscriptions');
  await getButton(page, 'New subscription').click();
  for (const name of ['Large', 'Every 2 weeks', 'Saturday'])
    await page.getByRole('radio', { name }).click();
  await page.getByLabel('Time', { exact: true }).fill('09:30');
  await expectText(page, 'First pickup: Sat 16 Jan, 9:30 am');
  await getButton(page, 'Start subscription').click();

  await expect(getCard(page)).toContainText(/Every other Saturday\s*9:30 am/);
  await expect(getCard(page)).toContainText('Large rubbish pickup · GH₵45.00');
  await expect(getCard(page).getByRole('listitem')).toHaveText([
    'Sat16Jan',
    'Sat30Jan',
    'Sat13Feb',
    'Sat27Feb',
  ]);
});

test('subscribing from Home asks for the notification permission', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await getButton(page, /^Set up a regular pickup/).click();
  await getButton(page, 'Start subscription').click();

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('preview.permission.notifications')))
    .toBe('granted');
});

test('retrying after a lost response creates one subscription', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await openFromDrawer(page, 'Subscriptions');
  await getButton(page, 'New subscription').click();
  await page.route('**/subscriptions', async (route) => {
    const response = await route.fetch();
    await (route.request().method() === 'POST' ? route.abort() : route.fulfill({ response }));
  });
  await getButton(page, 'Start subscription').click();
  await expectText(page, 'We can’t reach Soako');
  await getButton(page, 'Start subscription').click();

  await expectText(page, 'Subscription started');
  await expect(getCard(page)).toHaveCount(1);
  await page.unrouteAll({ behavior: 'wait' });
});

test('a subscription moves to a newly added place', async ({ page }) => {
  await getButton(page, 'Edit').click();
  await getButton(page, 'Add a place').click();
  await getButton(page, 'Shop').click();
  await getButton(page, 'Save place').click();
  await page.getByRole('radio', { name: 'Shop' }).click();
  await getButton(page, 'Save changes').click();

  await expect(getCard(page)).toContainText('Shop ·');
});

test('skipping moves the next pickup by one week', async ({ page }) => {
  await getButton(page, 'Skip next').click();
  await getButton(page, 'Skip pickup').click();

  await expect(getNextDate(page)).toHaveAccessibleName('Thu 21 Jan, 7:00 am');
});

test('skipping a booked pickup refunds it and keeps the following one', async ({
  server,
  subscriber,
  page,
}) => {
  await server.setTime(AFTER_GENERATION);
  await expectText(page, 'Booked and paid');
  await getButton(page, 'Skip next').click();
  await getButton(page, 'Skip pickup').click();

  await expect(getNextDate(page)).toHaveAccessibleName('Thu 21 Jan, 7:00 am');
  expect(await subscriber.getBalance()).toBe('100.00');
});

test('a paused subscription charges nothing and resumes from the next future date', async ({
  server,
  subscriber,
  page,
}) => {
  await getButton(page, 'Pause').click();
  await getButton(page, 'Pause subscription').click();
  await expect(getCard(page)).toContainText('Paused');
  await server.advanceClock({ hours: 4 * 24 });
  await getButton(page, 'Resume').click();

  await expect(getNextDate(page)).toHaveAccessibleName('Thu 21 Jan, 7:00 am');
  expect(await subscriber.getBalance()).toBe('100.00');
});

test.describe('cancelling with a booked pickup', () => {
  const getPickupSwitch = (page: Page) =>
    page.getByRole('switch', { name: 'Also cancel the booked pickup' });

  test.beforeEach(async ({ server, page }) => {
    await server.setTime(AFTER_GENERATION);
    await expectText(page, 'Booked and paid');
    await getButton(page, 'Cancel').click();
  });

  test('keeps the pickup by default', async ({ subscriber, page }) => {
    await expect(getPickupSwitch(page)).not.toBeChecked();

    await getButton(page, 'Cancel subscription').click();

    await expectHeading(page, 'Never miss bin day');
    expect(await subscriber.getBalance()).toBe('80.00');
  });

  test('refunds the pickup on request', async ({ subscriber, page }) => {
    await getPickupSwitch(page).check();

    await getButton(page, 'Cancel subscription').click();

    await expectHeading(page, 'Never miss bin day');
    expect(await subscriber.getBalance()).toBe('100.00');
  });
});

test.describe('with an empty wallet', () => {
  test.use({ balanceGhs: '0' });

  test('acceptance 10: the generation pauses the subscription and sends a notification', async ({
    server,
    page,
  }) => {
    await expect(getCard(page)).toContainText('Active');
    await server.setTime(AFTER_GENERATION);

    await expect(getCard(page)).toContainText('Paused because your wallet didn’t cover a pickup.');
    await openFromDrawer(page, 'Notifications');
    await expectText(page, 'Subscription paused');
    expect(
      await server.executeSql('SELECT id FROM bookings WHERE subscription_id IS NOT NULL'),
    ).toEqual([]);
  });

  test('a top-up resumes the paused subscription', async ({ server, subscriber, page }) => {
    await server.setTime(AFTER_GENERATION);
    await getButton(page, 'Top up and resume').click();
    await getButton(page, 'Top up GH₵20.00').click();
    await expectText(page, /Approve/);
    await server.advanceClock({ seconds: 5 });
    await getButton(page, 'Done').click();

    await expect(getCard(page)).toContainText('Active');
    await server.advanceClock({ minutes: 1 });
    await expectText(page, 'Booked and paid');
    expect(await subscriber.getBalance()).toBe('0.00');
  });
});
