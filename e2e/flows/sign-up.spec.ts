import {
  chooseAddress,
  fillSignUp,
  openFromProfile,
  signUp,
  submitSignIn,
  takeHousePhoto,
} from '../support/account';
import { OSU } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { expectHeading, expectText, fillFields, getButton, getField } from '../support/locators';

const SELECT_PLACES = `SELECT places.* FROM places JOIN users ON users.id = user_id WHERE email = 'ama@example.com'`;

test('acceptance 1: sign-up with a GPS location leads to Home Setup, and saving creates a default place', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signUp(page);
  await expectHeading(page, 'Where is home?');
  await getButton(page, 'Save home').click();

  await expectHeading(page, 'Hello, Ama');
  expect(await server.executeSql(SELECT_PLACES)).toMatchObject([
    { label: 'Home', ...OSU, is_default: true },
  ]);
});

test('Home Setup saves the dragged pin, the landmark, the GhanaPostGPS address and the photo', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signUp(page);
  await page.getByRole('img', { name: 'Your home' }).hover();
  await page.mouse.down();
  await page.mouse.move(300, 150, { steps: 5 });
  await page.mouse.up();
  await fillFields(page, { Landmark: 'Blue gate', GhanaPostGPS: 'ga 059 3733' });
  await takeHousePhoto(page);
  await expect(getButton(page, 'House photo 1')).toBeVisible();
  await getButton(page, 'Save home').click();

  await expectHeading(page, 'Hello, Ama');
  const [place] = await server.executeSql(SELECT_PLACES);
  expect(place).toMatchObject({ landmark: 'Blue gate', ghana_post_gps: 'GA-059-3733' });
  expect(place.photo_url).toMatch(/^\/media\//);
  expect(place.lng).toBeGreaterThan(OSU.lng);
});

test('skipping Home Setup saves no place', async ({ server, openApp }) => {
  const page = await openApp();
  await signUp(page);
  await getButton(page, 'Skip').click();

  await expectHeading(page, 'Hello, Ama');
  expect(await server.executeSql(SELECT_PLACES)).toEqual([]);
});

test('a failed photo upload keeps the draft and succeeds on Retry', async ({ openApp }) => {
  const page = await openApp();
  await signUp(page);
  await fillFields(page, { Landmark: 'Blue gate' });
  await page.route('**/media', (route) => route.abort(), { times: 3 });
  await takeHousePhoto(page);
  await expectText(page, 'The photo wasn’t sent.');
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'House photo 1')).toBeVisible();
  await expect(getField(page, 'Landmark')).toHaveValue('Blue gate');
});

test('with location denied, sign-up offers address search only', async ({ openApp }) => {
  const page = await openApp({ deviceAccess: { location: 'blocked' } });
  await fillSignUp(page);
  await expectText(page, 'Location access is off');
  await expect(getButton(page, 'Use GPS')).toBeHidden();
  await getButton(page, 'Search').click();
  await chooseAddress(page, 'Madina');
  await getButton(page, 'Create account').click();

  await expectHeading(page, 'Where is home?');
  await expectText(page, 'Madina');
});

test('a GPS location outside Ghana is refused with the reason', async ({ openApp }) => {
  const page = await openApp({
    permissions: ['geolocation'],
    geolocation: { latitude: 51.5, longitude: -0.12 },
  });
  await signUp(page);
  await expectText(page, 'That location is outside Ghana');
  await expect(getField(page, 'Full name')).toHaveValue('Ama Boateng');
});

test('a taken e-mail is refused under its field', async ({ server, openApp }) => {
  await server.signUpUser({ email: 'ama@example.com' });
  const page = await openApp();
  await signUp(page);

  await expectText(page, 'This e-mail already has an account');
  await expect(getField(page, 'E-mail')).toBeFocused();
});

test('scenario 19: a name is shown as typed, and the e-mail signs in in any case', async ({
  openApp,
}) => {
  const name = "Ɔsɛi O'Brien-Kwakyɛ";
  const page = await openApp();
  await signUp(page, { 'Full name': name, 'E-mail': ' Ama@Example.COM ' });
  await getButton(page, 'Skip').click();
  await openFromProfile(page, 'Sign out');
  await expectText(page, name);
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, 'AMA@example.com');

  await expectHeading(page, 'Hello, Ɔsɛi');
});

test('scenario 19: address search interprets no wildcard', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Create account').click();
  await getButton(page, 'Search').click();
  await fillFields(page, { 'Area, street or landmark': '100%_' });

  await expectHeading(page, 'No match for “100%_”');
});
