import { fillSignUp, signUp, submitSignIn, takeHousePhoto } from '../support/account';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { expectHeading, expectText, fillFields, getButton } from '../support/locators';

test('Welcome and Sign-up', async ({ openApp }) => {
  const page = await openApp();
  await expectHeading(page, 'Rubbish gone');
  await captureScreen(page, 'auth-welcome');
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'auth-sign-up-empty');
  await fillFields(page, { 'E-mail': 'ama@', Password: 'short', Phone: '024' });
  await getButton(page, 'Create account').click();
  await expectText(page, 'Enter your name.');
  await captureScreen(page, 'auth-sign-up-invalid');
});

test('Sign-up with location denied, and address search', async ({ openApp }) => {
  const page = await openApp({ deviceAccess: { location: 'blocked' } });
  await fillSignUp(page);
  await captureScreen(page, 'auth-sign-up-location-denied');
  await getButton(page, 'Search').click();
  await captureScreen(page, 'places-search-start');
  await fillFields(page, { 'Area, street or landmark': 'zzzz' });
  await expectHeading(page, 'No match');
  await captureScreen(page, 'places-search-empty');
  await page.route('**/geocoding/search*', (route) => route.abort(), { times: 1 });
  await fillFields(page, { 'Area, street or landmark': 'ada' });
  await expectText(page, 'We can’t reach Soako');
  await captureScreen(page, 'places-search-error');
  await getButton(page, 'Retry').click();
  await expectText(page, '© OpenStreetMap');
  await captureScreen(page, 'places-search-results');
  await page.getByRole('button', { name: 'Adabraka' }).first().click();
  await page.context().setOffline(true);
  await getButton(page, 'Create account').click();
  await expectText(page, 'We can’t reach Soako');
  await captureScreen(page, 'auth-sign-up-offline');
});

test('Home Setup', async ({ openApp }) => {
  const page = await openApp();
  await signUp(page);
  await expect(getButton(page, 'Save home')).toBeEnabled();
  await captureScreen(page, 'places-home-setup');
  await fillFields(page, { Landmark: 'Blue gate, opposite the pharmacy' });
  await page.route('**/media', (route) => route.abort(), { times: 3 });
  await takeHousePhoto(page);
  await expect(getButton(page, 'Retry')).toBeInViewport();
  await captureScreen(page, 'places-home-setup-upload-failed');
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'House photo 1')).toBeVisible();
  await captureScreen(page, 'places-home-setup-filled');
});

test('Sign-in and password reset', async ({ server, openApp }) => {
  const user = await server.signUpUser({ email: 'ama@example.com' });
  await user.sendRequest('POST', '/auth/sign-out');
  const page = await openApp({ user });
  await expectText(page, 'Your session has ended');
  await captureScreen(page, 'auth-sign-in-expired');
  await page.reload();
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth-sign-in');
  await submitSignIn(page, 'ama@example.com', 'wrong password');
  await expectText(page, 'don’t match');
  await captureScreen(page, 'auth-sign-in-refused');
  await getButton(page, 'Forgot password?').click();
  await captureScreen(page, 'auth-forgot-password');
  await getButton(page, 'Send code').click();
  await server.advanceClock({ minutes: 20 });
  await fillFields(page, { '6-digit code': '123 456', 'New password': 'battery staple' });
  await getButton(page, 'Save and sign in').click();
  await expectText(page, 'That code is wrong');
  await captureScreen(page, 'auth-reset-password-refused');
});

test('Forgot password on a server without mail', async ({ server, openApp }) => {
  const config = await server.sendRequest<object>('GET', '/config');
  const page = await openApp();
  await page.route('**/config', (route) =>
    route.fulfill({ json: { ...config, passwordResetEnabled: false } }),
  );
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password?').click();
  await expectText(page, 'Call support');
  await captureScreen(page, 'auth-forgot-password-unavailable');
});
