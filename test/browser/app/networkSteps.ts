/** The steps of managing a network, as a distributor takes them in English. */
import type { Page } from '@playwright/test';
import { expect, openTab } from '../support';
import { enterPin } from './accountSteps';
import { fillField, pressButton } from './controls';

export const SHOP_NAME = 'Tienda La Esquina';

export function getBusinessRow(page: Page, name: string) {
  return page.getByTestId('businesses').getByRole('button', { name });
}

export async function openBusiness(page: Page, name = SHOP_NAME) {
  await openTab(page, 'Businesses');
  await getBusinessRow(page, name).click();
}

export async function pressSheetButton(
  page: Page,
  sheetTitle: string | RegExp,
  name: string,
) {
  await page
    .getByRole('dialog', { name: sheetTitle })
    .getByRole('button', { name, exact: true })
    .click();
}

/** Chooses an action in the menu of the open business, and confirms it. */
export async function confirmMenuAction(page: Page, action: string) {
  await pressButton(page, 'More actions');
  await pressButton(page, action);
  await pressSheetButton(page, /\?$/, action);
}

export async function fillBusinessForm(page: Page, email: string) {
  await fillField(page, 'Business name', 'Papelería El Sol');
  await fillField(page, 'Tax ID', '901.234.567-1');
  await fillField(page, 'City', 'Palmira');
  await fillField(page, 'Owner’s name', 'Rosa Peña');
  await fillField(page, 'Phone', '+57 300 123 4567');
  await fillField(page, 'Login e-mail', email);
}

/** Fills the open transfer or reclaim form, and confirms it with `pin`. */
export async function submitTransfer(page: Page, amount: string, pin: string) {
  await fillField(page, 'Amount', amount);
  await pressButton(page, 'Continue');
  await enterPin(page, pin);
}

export async function expectVisibleText(page: Page, text: string | RegExp) {
  await expect(
    page.getByText(text).filter({ visible: true }).last(),
  ).toBeVisible();
}

/** Lets matching requests reach the server, and then drops their responses. */
export async function dropResponses(page: Page, urlPattern: string) {
  await page.route(urlPattern, async route => {
    await route.fetch();
    await route.abort();
  });
}
