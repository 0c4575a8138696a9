/** Locates the app's buttons and fields by their exact accessible names. */
import type { Page } from '@playwright/test';

/** The focused screen. Preloaded tabs are in the DOM too, and only role locators skip them. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function pressButton(page: Page, name: string) {
  await getButton(page, name).click();
}

export async function fillField(page: Page, name: string, value: string) {
  await getField(page, name).fill(value);
}
