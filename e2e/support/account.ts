import type { Schemas } from '@soako/mobile/src/api/types';
import { expect, type Page } from '@playwright/test';
import type { ApiUser } from './ApiUser';
import { fillFields, getButton, getField } from './locators';
import { PASSWORD, type TestServer } from './TestServer';

/** From Welcome. Leaves the location unset and the form unsent. */
export async function fillSignUp(page: Page, overrides: Record<string, string> = {}) {
  await getButton(page, 'Create account').click();
  await fillFields(page, {
    'Full name': 'Ama Boateng',
    'E-mail': 'ama@example.com',
    Password: PASSWORD,
    ...overrides,
  });
}

/** From Welcome to Home Setup, with the GPS location. */
export async function signUp(page: Page, overrides: Record<string, string> = {}) {
  await fillSignUp(page, overrides);
  await getButton(page, 'Use GPS').click();
  await expect(page.getByText('Where are you?')).toBeHidden();
  await getButton(page, 'Create account').click();
}

/** On Sign-in. */
export async function submitSignIn(page: Page, email: string, password = PASSWORD) {
  await fillFields(page, { 'E-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
}

/** From a screen with the menu button. Ends on Welcome. */
export async function signOut(page: Page) {
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(getButton(page, 'Create account')).toBeVisible();
}

/** In the open address search. */
export async function chooseAddress(page: Page, name: string) {
  await getField(page, 'Area, street or landmark').fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function openFromDrawer(page: Page, name: string) {
  await getButton(page, 'Open menu').click();
  await page.getByRole('button', { name: new RegExp(`^${name}( \\d+)?$`) }).click();
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openFromProfile(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await getButton(page, name).click();
}

export async function takeHousePhoto(page: Page) {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
}

export async function readResetCode(server: TestServer, email: string) {
  const readMail = () => server.sendRequest<string>('GET', `/dev/mail?to=${email}`);
  await expect.poll(readMail).toMatch(/\d{6}/);
  return /\d{6}/.exec(await readMail())![0];
}

export async function listPlaces(user: ApiUser) {
  return (await user.sendRequest<Schemas['PlacePage']>('GET', '/places')).items;
}
