import type { Page } from '@playwright/test';
import { addDays, getNetworkDay } from '@ramal/core';
import type { TestServer } from '../../support/testServer';
import { openTab } from '../support';

/** Moves the shared clock to noon of the next day in Bogotá, and returns that day. */
export function advanceToNextNoon({ clock, context }: TestServer): string {
  const day = addDays(getNetworkDay(clock.now(), context.network.time_zone), 1);
  clock.set(`${day}T12:00:00-05:00`);
  return day;
}

/** Opens the History tab and returns its rows. */
export async function openHistory(page: Page) {
  await openTab(page, 'History');
  return page.getByTestId('history').getByTestId('transaction-row');
}

export async function selectFilter(
  page: Page,
  filter: 'date' | 'type' | 'status',
  optionName: string,
) {
  await page.getByTestId(`${filter}-filter`).click();
  const option = page.getByRole('radio', { name: optionName, exact: true });
  await option.click();
  await option.waitFor({ state: 'hidden' });
}
