import { signOut, takeHousePhoto } from '../support/account';
import { arrangeBooking, TOWING_REQUEST } from '../support/bookings';
import { readDeviceLog, waitUntilCached } from '../support/deviceStorage';
import { DRIVER_PHONE, openJob } from '../support/driver';
import { expect, test } from '../support/fixtures';
import { expectText, getButton } from '../support/locators';

test('a driver takes a prepaid job through every stage and sees the earnings', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  const page = await openApp({ user: driver, ...DRIVER_PHONE });

  await getButton(page, 'Accept').click();
  await expectText(page, 'Paid, collect nothing');
  for (const label of ['En route', 'Arrived', 'Started', 'Completed', 'Complete job', 'Done'])
    await getButton(page, label).click();

  await expectText(page, 'GH₵20.00');
  const { statusHistory } = await customer.getBooking(booking.id);
  expect(statusHistory.map(({ status }) => status)).toEqual([
    'pending',
    'assigned',
    'en_route',
    'arrived',
    'in_progress',
    'completed',
  ]);
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expectText(page, 'Prepaid GH₵20.00');
});

test('going online explains location sharing, then reports a position', async ({
  server,
  openApp,
}) => {
  const driver = await server.createDriver({ isOnline: false });
  const page = await openApp({ user: driver });

  await page.getByRole('switch', { name: 'Online' }).click();
  await expectText(page, 'even with the screen off');
  await getButton(page, 'Continue').click();

  await expect
    .poll(() =>
      server.executeSql('SELECT online, lat FROM drivers WHERE user_id = $1', [driver.id]),
    )
    .toEqual([{ online: true, lat: 5.556 }]);
});

test('signing out takes the driver offline', async ({ server, openApp }) => {
  const driver = await server.createDriver();
  const page = await openApp({ user: driver, ...DRIVER_PHONE });

  await signOut(page);

  await expect
    .poll(() => server.executeSql('SELECT online FROM drivers WHERE user_id = $1', [driver.id]))
    .toEqual([{ online: false }]);
});

test('completing a cash job confirms the cash', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, {
    status: 'in_progress',
    request: { payment: { method: 'cash' } },
  });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);
  await expectText(page, 'Collect GH₵20.00 in cash');

  await getButton(page, 'Completed').click();
  await getButton(page, 'Cash received, complete job').click();

  await expect
    .poll(async () => (await customer.getBooking(booking.id)).payment.status)
    .toBe('succeeded');
});

test('a contactless job completes only with a proof photo', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server, {
    status: 'in_progress',
    request: { service: 'contactless' },
  });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);

  await getButton(page, 'Completed').click();
  await getButton(page, 'Complete job').click();
  await expectText(page, 'Add a photo to show that the rubbish was collected.');
  await takeHousePhoto(page);
  await getButton(page, 'Complete job').click();

  await expect
    .poll(() => customer.getBooking(booking.id))
    .toMatchObject({ status: 'completed', proofPhotoUrl: expect.any(String) });
});

test('a declined offer goes to the next driver', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  const nextDriver = await server.createDriver({ name: 'Yaw Owusu' });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });

  await getButton(page, 'Decline').click();

  await expectText(page, 'Waiting for offers');
  expect((await customer.getBooking(booking.id)).driverId).toBe(nextDriver.id);
});

test('an open offer that moves on hides the customer’s details', async ({ server, openApp }) => {
  const { driver } = await arrangeBooking(server);
  await server.createDriver({ name: 'Yaw Owusu' });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);

  await server.advanceClock({ minutes: 3, seconds: 5 });

  await expectText(page, 'This offer has moved on');
  await expect(page.getByText('Blue gate')).toHaveCount(0);
});

test('a driver who cannot finish gives a reason, and the customer is refunded', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'en_route' });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);

  await getButton(page, 'I can’t complete this job').click();
  await page.getByRole('radio', { name: 'Vehicle broke down' }).click();
  await getButton(page, 'End job').click();

  await expectText(page, 'You ended this job.');
  expect(await customer.getBooking(booking.id)).toMatchObject({
    status: 'failed',
    endNote: 'Vehicle broke down',
  });
  expect(await customer.getBalance()).toBe('100.00');
});

test('stage changes made offline survive a restart and are applied once', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'en_route' });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await waitUntilCached(page, booking.reference);
  await page.context().setOffline(true);
  await openJob(page);

  await getButton(page, 'Arrived').click();
  await getButton(page, 'Started').click();
  await page.reload();
  await expectText(page, 'Not sent yet: Arrived, Started.');
  expect((await customer.getBooking(booking.id)).status).toBe('en_route');
  await page.context().setOffline(false);

  await expect(page.getByText('Not sent yet')).toHaveCount(0);
  const { statusHistory } = await customer.getBooking(booking.id);
  expect(statusHistory.map(({ status }) => status).slice(2)).toEqual([
    'en_route',
    'arrived',
    'in_progress',
  ]);
});

test('a job that was cancelled while the driver was offline ends on their screen', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'assigned' });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);
  await page.context().setOffline(true);
  await getButton(page, 'En route').click();
  await expectText(page, 'Not sent yet: En route.');

  await customer.sendRequest('POST', `/bookings/${booking.id}/cancel`, {});
  await page.context().setOffline(false);

  await expectText(page, 'The customer cancelled this booking.');
  await expect(page.getByText('Not sent yet')).toHaveCount(0);
});

test('Navigate leads to the drop point once a tow has started', async ({ server, openApp }) => {
  const { driver } = await arrangeBooking(server, {
    status: 'in_progress',
    request: TOWING_REQUEST,
    balanceGhs: '1000.00',
  });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);

  await getButton(page, 'Navigate').click();

  expect(await readDeviceLog(page, 'directions')).toEqual([
    { lat: TOWING_REQUEST.dropLat, lng: TOWING_REQUEST.dropLng },
  ]);
});

test('operations switch a signed-in customer to driver mode, then verify them', async ({
  server,
  openApp,
}) => {
  const user = await server.createCustomer();
  const page = await openApp({ user });
  await expect(page.getByRole('tab', { name: 'Wallet' })).toBeVisible();

  await server.executeSql(`UPDATE users SET role = 'driver' WHERE id = $1`, [user.id]);
  await page.clock.fastForward('01:05');
  await expectText(page, 'Awaiting verification');
  await server.executeSql(
    `INSERT INTO drivers (user_id, verified, vehicle, services) VALUES ($1, true, 'Aboboyaa', '{rubbish}')`,
    [user.id],
  );
  await page.clock.fastForward('01:05');

  await expect(page.getByRole('switch', { name: 'Online' })).toBeVisible();
});
