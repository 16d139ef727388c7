import { expectText, takeHousePhoto } from '../support/account';
import { arrangeBooking, TOWING_REQUEST, waitUntilCached } from '../support/bookings';
import { DRIVER_PHONE, openJob, pressButton, readDeviceLog } from '../support/driver';
import { expect, test } from '../support/fixtures';

test('a driver takes a prepaid job through every stage and sees the earnings', async ({
  server,
  openApp,
}) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  const page = await openApp({ user: driver, ...DRIVER_PHONE });

  await pressButton(page, 'Accept');
  await expectText(page, 'Paid, collect nothing');
  for (const label of ['En route', 'Arrived', 'Started', 'Completed', 'Complete job', 'Done'])
    await pressButton(page, label);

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
  await pressButton(page, 'Continue');

  await expect
    .poll(() =>
      server.executeSql('SELECT online, lat FROM drivers WHERE user_id = $1', [driver.id]),
    )
    .toEqual([{ online: true, lat: 5.556 }]);
});

test('signing out takes the driver offline', async ({ server, openApp }) => {
  const driver = await server.createDriver();
  const page = await openApp({ user: driver, ...DRIVER_PHONE });

  await pressButton(page, 'Open menu');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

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

  await pressButton(page, 'Completed');
  await pressButton(page, 'Cash received, complete job');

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

  await pressButton(page, 'Completed');
  await pressButton(page, 'Complete job');
  await expectText(page, 'Add a photo to show that the rubbish was collected.');
  await takeHousePhoto(page);
  await pressButton(page, 'Complete job');

  await expect
    .poll(() => customer.getBooking(booking.id))
    .toMatchObject({ status: 'completed', proofPhotoUrl: expect.any(String) });
});

test('a declined offer goes to the next driver', async ({ server, openApp }) => {
  const { customer, driver, booking } = await arrangeBooking(server);
  const nextDriver = await server.createDriver({ name: 'Yaw Owusu' });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });

  await pressButton(page, 'Decline');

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

  await pressButton(page, 'I can’t complete this job');
  await page.getByRole('radio', { name: 'Vehicle broke down' }).click();
  await pressButton(page, 'End job');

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

  await pressButton(page, 'Arrived');
  await pressButton(page, 'Started');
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
  await pressButton(page, 'En route');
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

  await pressButton(page, 'Navigate');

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
