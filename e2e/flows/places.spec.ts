import type { Page } from '@playwright/test';
import { chooseAddress, listPlaces, openFromDrawer } from '../support/account';
import { expect, test } from '../support/fixtures';
import { expectHeading, expectText, fillFields, getButton, getField } from '../support/locators';
import { createSubscription } from '../support/subscriptions';

test('a place found by search is added to the list', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await openFromDrawer(page, 'Saved places');
  await getButton(page, 'Add a place').click();
  await getButton(page, 'Search an area or landmark').click();
  await chooseAddress(page, 'East Legon');
  await getButton(page, 'Work').click();
  await getButton(page, 'Save place').click();

  await expect(page.getByRole('group', { name: 'Work' })).toContainText('East Legon');
});

test('editing a place changes its landmark and keeps its address', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await openFromDrawer(page, 'Saved places');
  await getButton(page, 'Edit Home').click();
  await fillFields(page, { Landmark: 'Red gate' });
  await getButton(page, 'Save place').click();

  await expect(page.getByRole('group', { name: 'Home' })).toContainText(
    /Anumansa Street, Osu.*Red gate/,
  );
});

test('an invalid GhanaPostGPS address is refused under its field', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.createCustomer() });
  await openFromDrawer(page, 'Saved places');
  await getButton(page, 'Edit Home').click();
  await fillFields(page, { GhanaPostGPS: 'near the market' });
  await getButton(page, 'Save place').click();

  await expect(page.getByText('Enter a GhanaPostGPS address like GA-059-3733.')).toBeInViewport();
});

test.describe('leaving an edited place', () => {
  async function leaveEditedPlace(page: Page) {
    await openFromDrawer(page, 'Saved places');
    await getButton(page, 'Edit Home').click();
    await fillFields(page, { Landmark: 'Red gate' });
    await getButton(page, 'Back').click();
  }

  test('Keep editing keeps the typed text', async ({ server, openApp }) => {
    const page = await openApp({ user: await server.createCustomer() });
    await leaveEditedPlace(page);

    await getButton(page, 'Keep editing').click();

    await expect(getField(page, 'Landmark')).toHaveValue('Red gate');
  });

  test('Discard leaves the place unchanged, also after Keep editing', async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ user: await server.createCustomer() });
    await leaveEditedPlace(page);
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Back').click();

    await getButton(page, 'Discard').click();

    await expect(page.getByRole('group', { name: 'Home' })).toContainText('Blue gate');
  });
});

test('another place becomes the default', async ({ server, openApp }) => {
  const user = await server.createCustomer();
  await user.savePlace({ label: 'Shop' });
  const page = await openApp({ user });
  await openFromDrawer(page, 'Saved places');
  await getButton(page, 'Make default').click();

  await expect(page.getByRole('group', { name: 'Shop' })).toContainText('Default');
});

test('a place is deleted after a confirmation', async ({ server, openApp }) => {
  const user = await server.createCustomer();
  const page = await openApp({ user });
  await openFromDrawer(page, 'Saved places');
  await getButton(page, 'Delete Home').click();
  await getButton(page, 'Delete place').click();

  await expectHeading(page, 'No saved places yet');
  expect(await listPlaces(user)).toEqual([]);
});

test('a place that a subscription uses leads to Subscriptions instead of deletion', async ({
  server,
  openApp,
}) => {
  const user = await server.createCustomer();
  await createSubscription(user);
  const page = await openApp({ user });
  await openFromDrawer(page, 'Saved places');
  await getButton(page, 'Delete Home').click();
  await expectText(page, 'A subscription uses this place');
  await getButton(page, 'Open subscriptions').click();

  await expectHeading(page, 'Subscriptions');
});
