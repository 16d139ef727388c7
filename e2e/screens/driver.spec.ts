import { expectText, takeHousePhoto } from '../support/account';
import { arrangeBooking, TOWING_REQUEST } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { insertMessages } from '../support/chat';
import { DRIVER_PHONE, openJob, pressButton } from '../support/driver';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';

const LONG_NAME = 'Nana Akosua Ɔsɛi O’Brien-Kwakyɛ Boatemaa';

test('before the first job', async ({ server, openApp }) => {
  const driver = await server.createDriver({ isOnline: false });
  await server.executeSql('UPDATE drivers SET verified = false');
  const page = await openApp({ user: driver });
  await expectText(page, 'Awaiting verification');
  await captureScreen(page, 'driver-home-unverified');

  await server.executeSql('UPDATE drivers SET verified = true');
  await page.reload();
  await expectText(page, 'No jobs right now');
  await captureScreen(page, 'driver-home-off-duty');
  await page.getByRole('switch', { name: 'Online' }).click();
  await captureScreen(page, 'driver-home-location-explanation');
  await pressButton(page, 'Continue');
  await expectText(page, 'Waiting for offers');
  await captureScreen(page, 'driver-home-empty');

  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expectText(page, 'This week');
  await captureScreen(page, 'driver-earnings-empty');
  await pressButton(page, /Job history/);
  await expectText(page, 'No finished jobs yet');
  await captureScreen(page, 'driver-history-empty');
});

test('permissions blocked', async ({ server, openApp }) => {
  const page = await openApp({
    user: await server.createDriver(),
    deviceAccess: { location: 'blocked', notifications: 'blocked' },
  });
  await expectText(page, 'Your location is off');
  await captureScreen(page, 'driver-home-permissions-denied');
  await pressButton(page, 'Turn on');
  await captureScreen(page, 'driver-home-location-blocked');
});

test('loading and errors', async ({ server, openApp }) => {
  const { driver } = await arrangeBooking(server);
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await captureLoadStates(page, 'driver-home', '/driver');
  await captureLoadStates(page, 'driver-earnings', '/driver/earnings', () =>
    page.getByRole('tab', { name: 'Earnings' }).click(),
  );
  await captureLoadStates(page, 'driver-history', '/bookings', async () => {
    await page.getByRole('tab', { name: 'Earnings' }).click();
    await pressButton(page, /Job history/);
  });
});

test('a job from offer to completion', async ({ server, openApp }) => {
  test.slow();
  await server.importAccraRoads();
  const customer = await server.createCustomer({ balanceGhs: '5000.00' });
  const driver = await server.createDriver();
  await server.executeSql('UPDATE drivers SET rating_avg = 4.9, rating_count = 212');
  const place = await customer.savePlace({
    photoUrl: await customer.uploadPhoto(),
    ghanaPostGps: 'GA-059-3733',
  });
  const debrisJob = await customer.createBooking(driver, {
    service: 'debris',
    details: { debrisType: 'home', size: 'small' },
    scheduledFor: '2027-01-11T14:00:00Z',
  });
  await driver.advanceBooking(debrisJob.id, 'assigned');
  await insertMessages(server, debrisJob.id, [[customer, 'The gate is open']]);
  await customer.createBooking(driver, { placeId: place.id });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await expectText(page, 'New offer');
  await captureScreen(page, 'driver-home-offer');

  await openJob(page);
  await expectText(page, / min · /);
  await captureScreen(page, 'driver-job-offer');
  await pressButton(page, 'Accept');
  await pressButton(page, 'En route');
  await expect(page.getByRole('img', { name: 'Driver’s position' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Arrived', exact: true })).toBeEnabled();
  await captureScreen(page, 'driver-job-en-route');

  await pressButton(page, 'Back');
  await page.getByRole('switch', { name: 'Online' }).click();
  await captureScreen(page, 'driver-home-go-offline');
  await pressButton(page, 'Stay online');
  await pressButton(page, /Home debris/);
  await expectText(page, 'You can start this job 2 hours before its time.');
  await captureScreen(page, 'driver-job-too-early');
  await pressButton(page, 'Back');

  await openJob(page);
  await page.context().setOffline(true);
  await pressButton(page, 'Arrived');
  await expectText(page, 'Not sent yet');
  await expect(page.getByRole('button', { name: 'Started', exact: true })).toBeEnabled();
  await captureScreen(page, 'driver-job-unsent');
  await pressButton(page, 'Back');
  await captureScreen(page, 'driver-home-offline');
  await page.context().setOffline(false);
  await openJob(page);
  await pressButton(page, 'Started');
  await pressButton(page, 'Completed');
  await takeHousePhoto(page);
  await captureScreen(page, 'driver-job-complete-photo');
  await pressButton(page, 'Complete job');
  await expect(page.getByRole('button', { name: 'Proof photo', exact: true })).toBeVisible();
  await captureScreen(page, 'driver-job-completed');
});

test('a cash tow that is abandoned', async ({ server, openApp }) => {
  await server.importAccraRoads();
  const customer = await server.createCustomer({ name: LONG_NAME });
  const driver = await server.createDriver();
  const job = await customer.createBooking(driver, {
    ...TOWING_REQUEST,
    payment: { method: 'cash' },
    photos: [await customer.uploadPhoto()],
  });
  await driver.advanceBooking(job.id, 'in_progress');
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);
  await expectText(page, / min · /);
  await captureScreen(page, 'driver-job-towing');
  await pressButton(page, 'Details');
  await captureScreen(page, 'driver-job-details');
  await pressButton(page, 'Close');
  await pressButton(page, 'Completed');
  await captureScreen(page, 'driver-job-complete-cash');
  await pressButton(page, 'Close');
  await pressButton(page, 'I can’t complete this job');
  await pressButton(page, 'End job');
  await expectText(page, 'Choose a reason');
  await captureScreen(page, 'driver-job-abandon-invalid');
  await page.getByRole('radio', { name: 'Road is blocked' }).click();
  await pressButton(page, 'End job');
  await expectText(page, 'You ended this job.');
  await captureScreen(page, 'driver-job-failed');
});

test('an offer that moves on', async ({ server, openApp }) => {
  const { driver, booking } = await arrangeBooking(server);
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await openJob(page);
  await driver.sendRequest('POST', `/bookings/${booking.id}/decline`);
  await expectText(page, 'This offer has moved on');
  await captureScreen(page, 'driver-job-moved');
});

test('a week of earnings', async ({ server, openApp }) => {
  const customer = await server.createCustomer({ balanceGhs: '5000.00' });
  const driver = await server.createDriver();
  const tankSizesByDay = [
    ['small'],
    ['medium', 'small'],
    ['large'],
    ['large', 'medium'],
    ['small', 'medium'],
  ] as const;
  for (const [dayIndex, tankSizes] of tankSizesByDay.entries()) {
    if (dayIndex > 0) await server.advanceClock({ hours: 24 });
    await driver.reportPosition({ lat: 5.5655, lng: -0.187 });
    for (const [index, tankSize] of tankSizes.entries()) {
      const job = await customer.createBooking(driver, {
        service: 'sewage',
        details: { tankSize },
        payment: { method: index === 0 ? 'wallet' : 'cash' },
      });
      await driver.advanceBooking(job.id, 'completed');
    }
  }
  await customer.createBooking(driver, {
    service: 'supply',
    details: { item: 'stone', quantity: 10 },
    payment: { method: 'cash' },
    scheduledFor: '2027-01-20T07:00:00Z',
  });
  const page = await openApp({ user: driver, ...DRIVER_PHONE });
  await expectText(page, 'GH₵1,500.00');
  await captureScreen(page, 'driver-home-scheduled-offer');
  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expectText(page, '8 jobs');
  await captureScreen(page, 'driver-earnings-week');
  await pressButton(page, /Job history/);
  await expectText(page, 'Yesterday');
  await captureScreen(page, 'driver-history-list');
  await page.context().setOffline(true);
  await pressButton(page, 'Back');
  await expectText(page, 'Last updated');
  await captureScreen(page, 'driver-earnings-offline');
});
