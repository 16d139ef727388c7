import { arrangeBooking, expectMarkerAt, openTracking } from '../support/bookings';
import { CountingProxy } from '../support/CountingProxy';
import { expect, test } from '../support/fixtures';

const MAX_BYTES_PER_MINUTE = 8000;
const MINUTE_COUNT = 3;
const POSITIONS_PER_MINUTE = 6;
const ACHIMOTA = { lat: 5.612, lng: -0.223 };

test('a minute of tracking uses less than 8 kB', async ({ server, openApp }) => {
  test.slow();
  await server.importAccraRoads();
  const { customer, driver, booking } = await arrangeBooking(server, { status: 'assigned' });
  await driver.reportPosition(ACHIMOTA);
  await driver.advanceBooking(booking.id, 'en_route');
  const proxy = new CountingProxy(new URL(server.url));
  const page = await openApp({ user: customer, apiUrl: await proxy.start() });
  // A phone gets its map from Google, not from the server.
  await page.route('**/dev/map/roads*', (route) => route.abort());
  await openTracking(page);
  await expect(page.getByText('Live', { exact: true })).toBeVisible();

  const initialByteCount = proxy.byteCount;
  for (let index = 1; index <= MINUTE_COUNT * POSITIONS_PER_MINUTE; index++) {
    // Fires the app's timers, so that heartbeats are counted.
    await page.clock.fastForward(10_000);
    await server.advanceClock({ seconds: 10 });
    const position = {
      lat: ACHIMOTA.lat - index * 0.0005432,
      lng: ACHIMOTA.lng + index * 0.0003217,
    };
    const hasNewRoute = index % POSITIONS_PER_MINUTE === 0;
    await Promise.all([
      hasNewRoute && page.waitForResponse('**/tracking'),
      driver.reportPosition(position),
    ]);
    await expectMarkerAt(page, position);
  }

  const bytesPerMinute = Math.round((proxy.byteCount - initialByteCount) / MINUTE_COUNT);
  console.log(`bytes per minute of tracking: ${bytesPerMinute}`);
  expect(bytesPerMinute).toBeLessThan(MAX_BYTES_PER_MINUTE);
});
