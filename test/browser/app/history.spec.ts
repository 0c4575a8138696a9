import { XLSX_CONTENT_TYPE } from '@ramal/core';
import { readSheet } from 'read-excel-file/node';
import { createHistoryScenario } from '../../support/historyScenario';
import {
  expect,
  expectAccessible,
  readDeviceOutput,
  readStoredText,
  setAirplaneMode,
  test,
} from '../support';
import { advanceToNextNoon, openHistory, selectFilter } from './historySteps';
import { recordRequests, waitForFirstSync } from './liveSteps';

/** Yesterday: a transfer, and a failed top-up with its refund. Today: a TV sale and a top-up. */
async function createTwoDayHistory(server) {
  const yesterday = advanceToNextNoon(server);
  const scenario = await createHistoryScenario(server);
  const failedSale = await scenario.createSale({
    target: '3117770001',
    amount_minor: 5_000,
    mode: 'fail',
  });
  const today = advanceToNextNoon(server);
  await scenario.createSale({ product: 'tv' });
  await scenario.createSale();
  return { ...scenario, failedSale, yesterday, today };
}

const getSearchField = page =>
  page.getByRole('searchbox', { name: 'Search number or reference' });

async function scrollUntilVisible(page, locator) {
  await expect(async () => {
    await page.getByTestId('history-list').evaluate(list => {
      list.scrollTop = list.scrollHeight;
    });
    await expect(locator).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
}

test("groups transactions by the network's day", async ({
  server,
  openPhone,
}) => {
  const page = await openPhone((await createTwoDayHistory(server)).shop);
  const rows = await openHistory(page);
  const headings = page.getByTestId('history-list').getByRole('heading');

  await expect(rows.or(headings)).toHaveText([
    'Today',
    /Claro airtime310 555 0142 · 12:00\sPM−\$9,500Succeeded/,
    /DirecTV prepaid•••• 4471.*−\$28,800Succeeded/,
    'Yesterday',
    /RefundClaro airtime.*\+\$4,750/,
    /Claro airtime311 777 0001.*−\$4,750Refunded/,
    /Transfer receivedRecargas del Valle.*\+\$500,000/,
  ]);
  await expectAccessible(page);
});

test('filters by days chosen in the date picker', async ({
  server,
  openPhone,
}) => {
  const { shop, yesterday } = await createTwoDayHistory(server);
  const page = await openPhone(shop);
  const rows = await openHistory(page);

  await selectFilter(page, 'date', 'Choose dates');
  await page.getByLabel('First day').fill('2027-01-01');
  await page.getByRole('radio', { name: /^To / }).click();
  await page.getByLabel('Last day').fill(yesterday);
  await page.getByRole('button', { name: /^Show Jan 1/ }).click();

  await expect(rows).toHaveText([/Refund/, /311 777 0001/, /Transfer/]);
});

test('opens a till summary that adds up', async ({ server, openPhone }) => {
  const { shop, createSale } = await createTwoDayHistory(server);
  await createSale({ amount_minor: 2_000, mode: 'pending' });
  const page = await openPhone(shop);
  await openHistory(page);

  await selectFilter(page, 'date', 'Last 7 days');
  await page.getByTestId('summary-strip').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Sales2Sold$40,000Earned$1,700');
  await expect(sheet).toContainText('1 sale is still pending. Its $1,900');
  await expect(sheet.getByTestId('balance-breakdown')).toHaveText(
    [
      'Opening balance$0',
      'Charged for sales−$44,950',
      'Refunds+$4,750',
      'Transfers in+$500,000',
      'Closing balance$459,800',
    ].join(''),
  );
  await expectAccessible(page);
});

test('adds a new sale to the rows and the summary without refetching the list', async ({
  server,
  openPhone,
}) => {
  const { shop, createSale } = await createTwoDayHistory(server);
  const page = await openPhone(shop);
  await waitForFirstSync(page);
  const rows = await openHistory(page);
  const summary = page.getByTestId('summary-strip');
  await expect(summary).toContainText('Sold$40,000');
  const requests = recordRequests(page);

  await createSale({ amount_minor: 2_000 });

  await expect(rows.first()).toContainText('−$1,900Succeeded');
  await expect(summary).toContainText('Sold$42,000');
  expect(requests.map(request => request.url()).join()).not.toContain(
    '/transactions?',
  );
});

test('shares the chosen range as a spreadsheet', async ({
  server,
  openPhone,
}) => {
  const { shop, today } = await createTwoDayHistory(server);
  const page = await openPhone(shop);
  await openHistory(page);
  await selectFilter(page, 'date', 'Today');

  await page.getByRole('button', { name: 'Export to Excel' }).click();

  const readSharedFile = async () =>
    (await readDeviceOutput(page)).sharedFiles[0];
  await expect
    .poll(readSharedFile)
    .toMatchObject({ fileName: `ramal-history-${today}.xlsx` });
  const [prefix, base64] = (await readSharedFile()).dataUrl.split(',');
  expect(prefix).toBe(`data:${XLSX_CONTENT_TYPE};base64`);
  expect(await readSheet(Buffer.from(base64, 'base64'))).toEqual([
    expect.arrayContaining(['Number or account']),
    expect.arrayContaining(['3105550142']),
    expect.arrayContaining(['001234564471']),
  ]);
});

test('filters the saved rows after a restart with no connection', async ({
  server,
  openPhone,
}) => {
  const { shop, failedSale } = await createTwoDayHistory(server);
  const page = await openPhone(shop);
  await expect.poll(() => readStoredText(page)).toContain(failedSale.reference);
  await setAirplaneMode(page, true);
  await page.reload();

  const rows = await openHistory(page);
  await expect(rows).toHaveCount(5);
  await expect(page.getByTestId('history')).toContainText('Last synced today');
  await getSearchField(page).fill('4471');
  await expect(rows).toHaveText([/DirecTV/]);

  const notice = page.getByText('saved on this phone were searched');
  await expect(notice).toBeVisible();
  await setAirplaneMode(page, false);
  await expect(notice).toBeHidden();
});

test('resumes paging when the connection returns', async ({
  server,
  openPhone,
}) => {
  const { shop } = await createHistoryScenario(server);
  for (let index = 0; index < 55; index++) {
    await server.depositBalance(shop.businessId, 1_000);
  }
  const page = await openPhone(shop);
  const rows = await openHistory(page);
  await rows.first().waitFor();
  const notice = page.getByText('We couldn’t load the rest of the list.');
  await setAirplaneMode(page, true);
  await scrollUntilVisible(page, notice);

  await setAirplaneMode(page, false);
  await scrollUntilVisible(page, rows.filter({ hasText: 'Transfer received' }));

  await expect(notice).toBeHidden();
});
