import { openBookings } from '../support/bookings';
import {
  arrangeCustomer,
  continueToCheckout,
  expectTracking,
  fillSchedule,
  getConfirmButton,
  listCurrentBookings,
  openServiceForm,
  scheduleBooking,
} from '../support/checkout';
import { expect, test } from '../support/fixtures';
import { expectText, getButton, getRadio } from '../support/locators';

test('acceptance 5: a time 30 minutes ahead is refused with the 60-minute minimum', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ user: await arrangeCustomer(server) });
  await openServiceForm(page);
  await getRadio(page, 'Schedule').click();

  await fillSchedule(page, '2027-01-11', '09:30');

  await expectText(page, 'Choose a time at least 60 minutes from now.');
  await expect(getButton(page, 'Set time')).toBeDisabled();
});

test('scenario 7: a time that became too soon is refused before any charge, and the draft is kept', async ({
  server,
  openApp,
}) => {
  const customer = await arrangeCustomer(server);
  const page = await openApp({ user: customer });
  await openServiceForm(page);
  await getRadio(page, 'Large').click();
  await scheduleBooking(page, '2027-01-11', '10:05');
  await continueToCheckout(page);
  await server.advanceClock({ minutes: 20 });

  await getConfirmButton(page).click();
  await expectText(page, 'Choose a time at least 60 minutes from now.');
  expect(await customer.getBalance()).toBe('100.00');

  await getButton(page, 'Change time').click();
  await getButton(page, 'Set time').click();
  await getConfirmButton(page).click();
  await expectTracking(page);
  expect(await listCurrentBookings(customer)).toMatchObject([
    { details: { size: 'large' }, scheduledFor: '2027-01-11T11:00:00Z' },
  ]);
});

test.describe('on London summer time', () => {
  const timezoneId = 'Europe/London';
  test.beforeEach(({ server }) => server.setTime(new Date('2027-07-05T09:00:00Z')));

  test('scenario 8: 06:30 Accra time reads 6:30 am on every screen', async ({
    server,
    openApp,
  }) => {
    const customer = await arrangeCustomer(server);
    const page = await openApp({ user: customer, timezoneId });
    const expectedTime = '6:30 am';

    await openServiceForm(page);
    await scheduleBooking(page, '2027-07-08', '06:30');
    await expectText(page, expectedTime);
    await continueToCheckout(page);
    await expectText(page, expectedTime);
    await getConfirmButton(page).click();
    await expectTracking(page);
    await expectText(page, expectedTime);
    await getButton(page, 'Back').click();
    await openBookings(page, 'Current');
    await expectText(page, expectedTime);

    expect(await listCurrentBookings(customer)).toMatchObject([
      { scheduledFor: '2027-07-08T06:30:00Z' },
    ]);
  });

  test('scenario 8: 05:30 Accra time is refused', async ({ server, openApp }) => {
    const page = await openApp({ user: await arrangeCustomer(server), timezoneId });
    await openServiceForm(page);
    await getRadio(page, 'Schedule').click();

    await fillSchedule(page, '2027-07-08', '05:30');

    await expectText(page, 'Choose a time between 6:00 am and 7:00 pm.');
  });
});

test('an empty driver list leads to scheduling, which finds an offline driver', async ({
  server,
  openApp,
}) => {
  const driver = await server.createDriver();
  await driver.sendRequest('PUT', '/driver/availability', { online: false });
  const page = await openApp({ user: await server.createCustomer() });
  await openServiceForm(page);
  await getButton(page, 'Choose a driver').click();
  await expectText(page, 'No drivers available now, try scheduling later.');

  await getButton(page, 'Schedule for later').click();
  await getButton(page, 'Set time').click();

  await expect(getButton(page, 'Continue with Kwame')).toBeVisible();
});
