import { takeHousePhoto } from '../support/account';
import { arrangeBooking, TOWING_REQUEST } from '../support/bookings';
import { captureScreen } from '../support/captureScreen';
import { insertMessages } from '../support/chat';
import { DRIVER_PHONE, openJob } from '../support/driver';
import { expect, test } from '../support/fixtures';
import { captureLoadStates } from '../support/loadStates';
import { expectText, getButton } from '../support/locators';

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
  await getButton(page, 'Continue').click();
  await expectText(page, 'Waiting for offers');
  await captureScreen(page, 'driver-home-empty');

  await page.getByRole('tab', { name: 'Earnings' }).click();
  await expectText(page, 'This week');
  await captureScreen(page, 'driver-earnings-empty');
  await getButton(page, /Job history/).click();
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
  await getButton(page, 'Turn on').click();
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
    await getButton(page, /Job history/).click();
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
  await getButton(page, 'Accept').click();
  await getButton(page, 'En route').click();
  await expect(page.getByRole('img', { name: 'Driver’s position' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Arrived', exact: true })).toBeEnabled();
  await captureScreen(page, 'driver-job-en-route');

  await getButton(page, 'Back').click();
  await page.getByRole('switch', { name: 'Online' }).click();
  await captureScreen(page, 'driver-home-go-offline');
  await getButton(page, 'Stay online').click();
  await getButton(page, /Home debris/).click();
  await expectText(page, 'You can start this job 2 hours before its time.');
  await captureScreen(page, 'driver-job-too-early');
  await getButton(page, 'Back').click();

  await openJob(page);
  await page.context().setOffline(true);
  await getButton(page, 'Arrived').click();
  await expectText(page, 'Not sent yet');
  await expect(page.getByRole('button', { name: 'Started', exact: true })).toBeEnabled();
  await captureScreen(page, 'driver-job-unsent');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'driver-home-offline');
  await page.context().setOffline(false);
  await openJob(page);
  await getButton(page, 'Started').click();
  await getButton(page, 'Completed').click();
  await takeHousePhoto(page);
  await captureScreen(page, 'driver-job-complete-photo');
  await getButton(page, 'Complete job').click();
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
  await getButton(page, 'Details').click();
  await captureScreen(page, 'driver-job-details');
  await getButton(page, 'Close').click();
  await getButton(page, 'Completed').click();
  await captureScreen(page, 'driver-job-complete-cash');
  await getButton(page, 'Close').click();
  await getButton(page, 'I can’t complete this job').click();
  await getButton(page, 'End job').click();
  await expectText(page, 'Choose a reason');
  await captureScreen(page, 'driver-job-abandon-invalid');
  await page.getByRole('radio', { name: 'Road is blocked' }).click();
  await getButton(page, 'End job').click();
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
  await getButton(page, /Job history/).click();
  await expectText(page, 'Yesterday');
  await captureScreen(page, 'driver-history-list');
  await page.context().setOffline(true);
  await getButton(page, 'Back').click();
  await expectText(page, 'Last updated');
  await captureScreen(page, 'driver-earnings-offline');
});
