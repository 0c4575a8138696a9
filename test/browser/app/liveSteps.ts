import type { Page, Request } from '@playwright/test';
import { expect, readStoredText } from '../support';

const FIRST_SYNC_KEYS = [
  'syncCursor',
  'catalog',
  'notifications',
  'unfiltered',
];

/** Waits until the cursor and everything that it covers is in the stored cache. */
export async function waitForFirstSync(page: Page) {
  await expect(async () => {
    const storedText = await readStoredText(page);
    FIRST_SYNC_KEYS.forEach(key => expect(storedText).toContain(`"${key}"`));
    expect(storedText).not.toContain('"isInvalidated":true');
  }).toPass({ intervals: [100] });
}

/** Returns a list that receives the page's API requests from now on. */
export function recordRequests(page: Page): Request[] {
  const requests: Request[] = [];
  page.on('request', request => {
    if (request.url().includes('/api/')) {
      requests.push(request);
    }
  });
  return requests;
}
