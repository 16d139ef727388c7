import { readResetCode, submitSignIn } from '../support/account';
import { expect, test } from '../support/fixtures';
import { expectHeading, expectText, fillFields, getButton, getField } from '../support/locators';

const EMAIL = 'ama@example.com';

test('a wrong password is refused and the e-mail is kept', async ({ server, openApp }) => {
  await server.signUpUser({ email: EMAIL });
  const page = await openApp();
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, EMAIL, 'wrong password');

  await expectText(page, 'That e-mail and password don’t match.');
  await expect(getField(page, 'E-mail')).toHaveValue(EMAIL);
});

test('the e-mailed code sets a new password and signs in', async ({ server, openApp }) => {
  await server.signUpUser({ email: EMAIL });
  const page = await openApp();
  await getButton(page, 'Sign in').click();
  await fillFields(page, { 'E-mail': EMAIL });
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await fillFields(page, {
    '6-digit code': await readResetCode(server, EMAIL),
    'New password': 'battery staple',
  });
  await getButton(page, 'Save and sign in').click();

  await expectHeading(page, 'Hello, Ama');
  await expect(
    server.sendRequest('POST', '/auth/sign-in', { email: EMAIL, password: 'battery staple' }),
  ).resolves.toHaveProperty('token');
});

test('a network error does not sign the user out', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await page.route(/\/(me|config|places|wallet|bookings)\b/, (route) => route.abort());
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/me'),
  );
  await page.reload();
  await failedRequest;
  await expectHeading(page, 'Hello, Ama');
  await page.unrouteAll();
  await page.reload();

  await expectText(page, 'GH₵100.00');
});

test('an expired session leads to Sign-in with an explanation', async ({ server, openApp }) => {
  const user = await server.signUpUser({ email: EMAIL });
  await server.advanceClock({ hours: 24 * 400 });
  const page = await openApp({ user });

  await expectText(page, 'Your session has ended. Please sign in again.');
  await submitSignIn(page, EMAIL);
  await expectHeading(page, 'Hello, Ama');
});
