import { randomUUID } from 'node:crypto';
import { addDays, getDayStart, getNetworkDay } from '@ramal/core';
import { readSheet } from 'read-excel-file/node';
import { beforeEach, describe, expect, test } from 'vitest';
import { COLOMBIAN_NETWORK } from '../../../dev/networks';
import { buildSaleRequest, PIN_PRODUCT } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { HOUR_MS, MINUTE_MS } from '../clock';
import { checkDueSales } from '../sales/statusChecks';

const INITIAL_BALANCE = 200_000;
const TIME_ZONE = COLOMBIAN_NETWORK.time_zone;

function buildStatement(...lines) {
  return Buffer.from(['reference,date,amount,status', ...lines].join('\n'));
}

describe('reconciling a statement', () => {
  const server = setUpTestServer();
  let shop;
  let day;

  function moveClockTo(hourOfDay) {
    const instantMs =
      getDayStart(day, TIME_ZONE).getTime() + hourOfDay * HOUR_MS;
    server.clock.advance(instantMs - server.clock.now().getTime());
  }

  // Each test has a network day of its own, so it sees no other test's sales.
  beforeEach(async () => {
    day = addDays(getNetworkDay(server.clock.now(), TIME_ZONE), 2);
    moveClockTo(12);
    shop = await server.createShop({ balance_minor: INITIAL_BALANCE });
  });

  async function createSale(productFields, saleFields) {
    const product = await server.createProduct(productFields);
    return shop.api.sales.createSale(buildSaleRequest(product, saleFields));
  }

  function buildLine({ reference }, amount = 10_000, status = 'delivered') {
    return [reference, day, amount, status].join();
  }

  async function previewStatement(body, period) {
    const { api } = await server.createAdmin();
    return api.reconciliations.previewReconciliation({
      body,
      query: { from_day: day, to_day: day, ...period },
    });
  }

  async function reconcileStatement(body, max_new_discrepancy_count = 100) {
    const { api } = await server.createAdmin();
    const run = await api.reconciliations.createReconciliation({
      body,
      query: { from_day: day, to_day: day, max_new_discrepancy_count },
    });
    const { items } = await api.reconciliations.listFindings({
      params: { id: run.id },
      query: {},
    });
    return { ...run, findings: items };
  }

  function listShopDiscrepancies() {
    return server.db
      .selectFrom('discrepancies')
      .selectAll()
      .where('business_id', '=', shop.businessId)
      .orderBy('sequence_number')
      .execute();
  }

  /** Resolves the shop's latest discrepancy and returns its sale. */
  async function resolveDiscrepancy(resolution) {
    const { id, sale_id } = (await listShopDiscrepancies()).at(-1);
    const { api, pin } = await server.createAdmin();
    await api.discrepancies.resolveDiscrepancy({
      params: { id },
      body: { client_request_id: randomUUID(), resolution, pin },
    });
    return shop.api.transactions.getTransaction({ params: { id: sale_id } });
  }

  test("the provider's own statement matches full, partial and failed sales", async () => {
    await createSale();
    server.provider.setMode('partial');
    await createSale(PIN_PRODUCT, { quantity: 5 });
    server.provider.setMode('fail');
    await createSale();

    const run = await reconcileStatement(
      Buffer.from(server.provider.getStatement(COLOMBIAN_NETWORK)),
    );

    expect(run).toMatchObject({
      matched_count: 2,
      matched_value_minor: 100_000,
      findings: [],
    });
  });

  test('finds different amounts and orders missing on either side, and moves no balance', async () => {
    const differentSale = await createSale();
    const missingSale = await createSale();

    const run = await reconcileStatement(
      buildStatement(
        buildLine(differentSale, 8_000),
        buildLine({ reference: 'X-1' }),
      ),
    );

    expect(run.findings).toMatchObject([
      {
        kind: 'amount_differs',
        sale_id: differentSale.id,
        sale_value_minor: 10_000,
        provider_value_minor: 8_000,
      },
      { kind: 'missing_at_provider', sale_id: missingSale.id },
      { kind: 'missing_in_network', reference: 'X-1', statement_row: 3 },
    ]);
    expect(run.new_discrepancy_count).toBe(2);
    expect(await shop.getBalance()).toBe(INITIAL_BALANCE - 19_000);
  });

  test('a delivery of a refunded sale opens a discrepancy', async () => {
    server.provider.setMode('fail');
    const sale = await createSale();

    await reconcileStatement(buildStatement(buildLine(sale)));

    expect(await listShopDiscrepancies()).toMatchObject([
      {
        kind: 'delivered_after_refund',
        source: 'statement',
        amount_minor: 9_500,
      },
    ]);
  });

  test("a reversed line cancels the order's delivered line", async () => {
    const sale = await createSale();

    await reconcileStatement(
      buildStatement(buildLine(sale, 10_000, 'reversed'), buildLine(sale)),
    );

    expect(await listShopDiscrepancies()).toMatchObject([
      { kind: 'reversed_after_success' },
    ]);
  });

  test('an order billed twice leaves nothing to charge the shop', async () => {
    const sale = await createSale();

    await reconcileStatement(buildStatement(buildLine(sale), buildLine(sale)));

    expect(await listShopDiscrepancies()).toMatchObject([
      { provider_value_minor: 20_000, amount_minor: 0 },
    ]);
  });

  test('an order pending on either side opens no discrepancy', async () => {
    const settledSale = await createSale();
    server.provider.setMode('lost_reply');
    const pendingSale = await createSale();

    const run = await reconcileStatement(
      buildStatement(
        buildLine(settledSale, 10_000, 'pending'),
        buildLine(pendingSale),
      ),
    );

    expect(run).toMatchObject({ unsettled_count: 2, new_discrepancy_count: 0 });
  });

  test('the preview counts the discrepancies and opens none', async () => {
    const sale = await createSale();

    const { totals } = await previewStatement(
      buildStatement(buildLine(sale, 0, 'failed')),
    );

    expect(totals.new_discrepancy_count).toBe(1);
    expect(await listShopDiscrepancies()).toEqual([]);
  });

  test('the preview lists the first 25 findings of each kind', async () => {
    await createSale();
    const lines = Array.from({ length: 30 }, (_, index) =>
      buildLine({ reference: `X-${index}` }),
    );

    const { findings } = await previewStatement(buildStatement(...lines));

    expect(findings.map(finding => finding.kind)).toEqual([
      'missing_at_provider',
      ...Array(25).fill('missing_in_network'),
    ]);
  });

  test('refuses to open more discrepancies than were previewed', async () => {
    const file = buildStatement(buildLine(await createSale()));
    const { totals } = await previewStatement(file);
    await createSale();

    await expect(
      reconcileStatement(file, totals.new_discrepancy_count),
    ).rejects.toMatchObject({ code: 'preview_outdated' });
    expect(await listShopDiscrepancies()).toEqual([]);
  });

  test('no later upload duplicates or reopens a reversal', async () => {
    const sale = await createSale();
    const file = buildStatement(buildLine(sale, 10_000, 'reversed'));
    await reconcileStatement(file);
    await reconcileStatement(file, 0);
    await resolveDiscrepancy('refund');

    await reconcileStatement(buildStatement(buildLine(sale)), 0);

    expect(await listShopDiscrepancies()).toMatchObject([
      { resolution: 'refund' },
    ]);
  });

  test('refunds the 2 of 5 PINs that the statement lacks, with their commission', async () => {
    const sale = await createSale(
      { ...PIN_PRODUCT, commission_bps: 100 },
      { quantity: 5 },
    );
    await reconcileStatement(buildStatement(buildLine(sale, 90_000)));

    expect(await resolveDiscrepancy('refund')).toMatchObject({
      status: 'succeeded',
      delivered_quantity: 3,
      refunded_minor: 2 * 29_100,
    });
    expect(
      await server.db
        .selectFrom('commission_accruals')
        .select('amount_minor')
        .where('business_id', '=', shop.businessId)
        .execute(),
    ).toEqual([{ amount_minor: 900 }]);
  });

  test("refunds a short top-up at the sale's own discount", async () => {
    await reconcileStatement(
      buildStatement(buildLine(await createSale(), 8_000)),
    );

    expect(await resolveDiscrepancy('refund')).toMatchObject({
      status: 'succeeded',
      refunded_minor: 1_900,
    });
  });

  describe('a further report on the same sale', () => {
    test.each([
      { reports: ['8000 refund', '0 refund'], expectedPaidMinor: 0 },
      { reports: ['8000 refund', '10000 charge'], expectedPaidMinor: 9_500 },
      { reports: ['8000 write_off', '0 refund'], expectedPaidMinor: 0 },
      {
        reports: ['4000 refund', '8000 charge', '6000 refund'],
        expectedPaidMinor: 5_700,
      },
      {
        reports: ['4000 refund', '8000 charge', '2000 refund'],
        expectedPaidMinor: 1_900,
      },
    ])(
      'leaves $expectedPaidMinor paid after $reports',
      async ({ reports, expectedPaidMinor }) => {
        const sale = await createSale();

        for (const [amount, resolution] of reports.map(report =>
          report.split(' '),
        )) {
          await reconcileStatement(buildStatement(buildLine(sale, amount)));
          await resolveDiscrepancy(resolution);
        }

        expect(await shop.getBalance()).toBe(
          INITIAL_BALANCE - expectedPaidMinor,
        );
      },
    );

    test('can charge a sale that was refunded as missing', async () => {
      const sale = await createSale();
      await reconcileStatement(buildStatement(buildLine({ reference: 'X-1' })));
      await resolveDiscrepancy('refund');

      await reconcileStatement(buildStatement(buildLine(sale)));
      await resolveDiscrepancy('charge');

      expect(await shop.getBalance()).toBe(INITIAL_BALANCE - 9_500);
    });

    test('opens nothing while a discrepancy is open', async () => {
      const sale = await createSale();
      await reconcileStatement(buildStatement(buildLine(sale, 8_000)));

      await reconcileStatement(buildStatement(buildLine(sale, 6_000)));

      expect(await listShopDiscrepancies()).toHaveLength(1);
    });

    test('opens nothing for a value that was written off', async () => {
      const file = buildStatement(buildLine(await createSale(), 8_000));
      await reconcileStatement(file);
      await resolveDiscrepancy('write_off');

      expect((await reconcileStatement(file)).new_discrepancy_count).toBe(0);
    });

    test('matches the value that a refund accepted', async () => {
      const file = buildStatement(buildLine(await createSale(), 8_000));
      await reconcileStatement(file);
      await resolveDiscrepancy('refund');

      expect(await reconcileStatement(file)).toMatchObject({
        matched_value_minor: 8_000,
        findings: [],
      });
    });
  });

  test("the period follows the network's time zone", async () => {
    const file = buildStatement(buildLine(await createSale()));
    moveClockTo(23.5);
    const lateSale = await createSale();
    moveClockTo(24);
    await createSale();

    const { findings } = await reconcileStatement(file);

    expect(findings).toMatchObject([{ sale_id: lateSale.id }]);
  });

  test('a sale after the cut-off time is not missing', async () => {
    const file = buildStatement(buildLine(await createSale()));
    moveClockTo(14.5);
    await createSale();

    const { totals } = await previewStatement(file, { cutoff_time: '14:30' });

    expect(totals.missing_at_provider_count).toBe(0);
  });

  test('a sale that settles after the period is not missing', async () => {
    const file = buildStatement(buildLine(await createSale()));
    moveClockTo(23.75);
    server.provider.setMode('pending');
    await createSale();
    server.clock.advance(20 * MINUTE_MS);
    server.provider.setMode('succeed');
    await checkDueSales(server.context);

    expect((await reconcileStatement(file)).findings).toEqual([]);
  });

  test('the preview names the days with sales that the file does not cover', async () => {
    const file = buildStatement(buildLine(await createSale()));
    moveClockTo(30);
    await createSale();

    const preview = await previewStatement(file, { to_day: addDays(day, 2) });

    expect(preview.uncovered_days).toEqual([addDays(day, 1)]);
  });

  test('exports every finding in the requested language', async () => {
    const lines = Array.from({ length: 2_001 }, (_, index) =>
      buildLine({ reference: `X-${index}` }),
    );
    const { id } = await reconcileStatement(buildStatement(...lines));
    const { api } = await server.createAdmin();

    const file = await api.reconciliations.exportFindings({
      params: { id },
      query: { locale: 'es' },
    });

    const [, ...rows] = await readSheet(file);
    expect(rows).toHaveLength(lines.length);
    expect(rows[0]).toEqual(['X-0', 'Falta en Ramal', 2, null, 10_000]);
  });

  test('past runs are listed newest first', async () => {
    const file = buildStatement(buildLine(await createSale()));
    const firstRun = await reconcileStatement(file);
    const secondRun = await reconcileStatement(file);

    const { api } = await server.createAdmin();
    const { items } = await api.reconciliations.listReconciliations({
      query: { limit: 2 },
    });

    expect(items.map(run => run.id)).toEqual([secondRun.id, firstRun.id]);
  });
});
