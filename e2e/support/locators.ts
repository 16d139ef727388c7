import { expect, type Locator, type Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name: new RegExp(`^${name}`) });
}

export function getRadio(page: Page, name: string) {
  return page.getByRole('radio', { name: new RegExp(`^${name}`) });
}

/** Screens beneath the current one stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

export function expectText(page: Page, text: string | RegExp) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export function expectHeading(page: Page, name: string | RegExp) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}
