import { captureScreen } from '../support/captureScreen';
import {
  arrangeCustomer,
  GATEWAY_NUMBERS,
  getConfirmButton,
  openCheckout,
  payByMobileMoney,
} from '../support/checkout';
import { test } from '../support/fixtures';
import { expectHeading, expectText, getButton, getRadio } from '../support/locators';

test.slow();

test('mobile money', async ({ server, openApp }) => {
  const page = await openApp({ user: await arrangeCustomer(server) });
  await openCheckout(page);
  await payByMobileMoney(page, GATEWAY_NUMBERS.succeedsLate);
  const startTime = server.getTime().getTime();
  await server.advanceClock({ seconds: 45 });
  await captureScreen(page, 'payments-progress-pending');
  await getButton(page, 'Pay another way').click();
  await captureScreen(page, 'payments-progress-stop');
  await getButton(page, 'Keep waiting').click();
  await server.setTime(new Date(startTime + 5 * 60_000));
  await expectHeading(page, 'Payment timed out');
  await captureScreen(page, 'payments-progress-timeout');
  await server.advanceClock({ minutes: 5 });
  await expectHeading(page, 'The money is in your wallet');
  await captureScreen(page, 'payments-progress-late');
});

test('code and failure', async ({ server, openApp }) => {
  const page = await openApp({ user: await arrangeCustomer(server) });
  await openCheckout(page);
  await payByMobileMoney(page, GATEWAY_NUMBERS.asksForCode);
  await captureScreen(page, 'payments-progress-code');
  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await getButton(page, 'Submit code').click();
  await expectHeading(page, 'Payment failed');
  await captureScreen(page, 'payments-progress-failed');
});

test('no response, then a card', async ({ server, openApp }) => {
  const page = await openApp({ user: await arrangeCustomer(server) });
  await openCheckout(page);
  await getRadio(page, 'New card').click();
  await page.route('**/checkouts', (route) => route.fulfill({ status: 503 }), { times: 1 });
  await getConfirmButton(page).click();
  await expectText(page, 'Finish your payment');
  await captureScreen(page, 'payments-recovery-unconfirmed');

  const [cardPage] = await Promise.all([
    page.waitForEvent('popup'),
    getButton(page, 'Try again').click(),
  ]);
  await cardPage.close();
  await expectHeading(page, 'Finish on the card page');
  await captureScreen(page, 'payments-progress-card');
});
