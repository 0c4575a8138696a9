import { expect, type Page } from '@playwright/test';

/** Picks a file in the page's drop zone. */
export async function chooseFile(
  page: Page,
  content: string | Buffer,
  name = 'upload.csv',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Elegir) / }).click();
  await (
    await fileChooser
  ).setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

/** Starts on the Catalog page and returns to it. */
export async function importCatalog(page: Page, content: string | Buffer) {
  await page.getByRole('link', { name: 'Import', exact: true }).click();
  await chooseFile(page, content);
  await page.getByRole('button', { name: /^Apply/ }).click();
  await expect(page.getByText('Catalog imported')).toBeVisible();
}

/** Starts on the Reconciliation page and stops at the unsaved result for one network `day`. */
export async function compareStatement(
  page: Page,
  content: string | Buffer,
  day: string,
) {
  await page.getByRole('link', { name: 'Upload statement' }).click();
  await chooseFile(page, content, 'statement.csv');
  await expect(page.getByText('statement.csv')).toBeVisible();
  await page.getByLabel('First day').fill(day);
  await page.getByLabel('Last day').fill(day);
  await page.getByRole('button', { name: 'Compare' }).click();
}
