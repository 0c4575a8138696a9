/** The steps of a sale, as a seller takes them in English. */
import type { Page } from '@playwright/test';
import { VALID_PHONE } from '../../support/fixtures';
import type { TestServer } from '../../support/testServer';
import { expect, openTab } from '../support';
import { getButton, getField } from './controls';

type ProductFields = Parameters<TestServer['createProduct']>[0];

/** Creates a product that a search finds among those of other tests. */
export function createNamedProduct(
  server: TestServer,
  fields: ProductFields = {},
) {
  return server.createProduct({
    ...fields,
    name: `Plan ${crypto.randomUUID().slice(0, 8)}`,
  });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function openSaleForm(
  page: Page,
  product: { id: string; name: string },
) {
  await openTab(page, 'Sell');
  await page
    .getByRole('searchbox', { name: 'Search all products' })
    .fill(product.name);
  await page.getByTestId(`product-${product.id}`).click();
}

export async function fillTopUp(
  page: Page,
  { phone = VALID_PHONE, amount = '10000' } = {},
) {
  await getField(page, 'Phone number').fill(phone);
  await getField(page, 'Repeat the number').fill(phone);
  await getField(page, 'Amount').fill(amount);
}

/** Confirms the form and then the summary sheet. */
export async function confirmSale(page: Page) {
  await getButton(page, 'Confirm').click();
  await getButton(page, /^Sell \$/).click();
}

export async function sellTopUp(
  page: Page,
  product: { id: string; name: string },
) {
  await openSaleForm(page, product);
  await fillTopUp(page);
  await confirmSale(page);
}

export async function expectResult(page: Page, title: string) {
  await expect(page.getByTestId('sale-result').getByRole('heading')).toHaveText(
    title,
  );
}
