import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../clock';
import { refreshLedgerCheck } from './ledgerCheck';

async function getOverview(server) {
  return (await server.createAdmin()).api.overview.getOverview();
}

async function findAlert(server, type) {
  return (await getOverview(server)).alerts.find(alert => alert.type === type);
}

async function setUpShop(server) {
  const shop = await server.createShop({ balance_minor: 100_000 });
  const product = await server.createProduct();
  return {
    shop,
    createSale: () => shop.api.sales.createSale(buildSaleRequest(product)),
  };
}

describe('a new network', () => {
  const server = setUpTestServer();

  it('has zero totals and lists the first steps', async () => {
    expect(await getOverview(server)).toMatchObject({
      today: {
        day: '2027-03-10',
        sale_count: 0,
        refunded_count: 0,
        face_value_minor: 0,
      },
      business_count: 0,
      balance_minor: 0,
      ledger_check: null,
      provider_account: null,
      alerts: [{ type: 'no_products' }, { type: 'no_distributors' }],
    });
  });
});

describe('a running network', () => {
  const server = setUpTestServer();

  it('totals succeeded sales by network day', async () => {
    server.clock.set('2027-09-07T02:23:00Z');
    const { createSale } = await setUpShop(server);
    await createSale();
    server.clock.advance(DAY_MS);
    await createSale();
    await createSale();
    server.provider.setMode('fail');
    await createSale();

    const { today, days } = await getOverview(server);

    expect(today).toEqual({
      day: '2027-09-07',
      sale_count: 2,
      refunded_count: 1,
      face_value_minor: 20_000,
    });
    expect(days.map(day => day.face_value_minor)).toEqual([
      ...Array(28).fill(0),
      10_000,
      20_000,
    ]);
  });

  it('counts the businesses and their balances', async () => {
    const before = await getOverview(server);

    await server.createDistributor({ balance_minor: 70_000 });

    expect(await getOverview(server)).toMatchObject({
      business_count: before.business_count + 1,
      balance_minor: before.balance_minor + 70_000,
    });
  });

  it('reports a pending sale only after 10 minutes', async () => {
    const { createSale } = await setUpShop(server);
    server.provider.setMode('pending');
    const sale = await createSale();
    expect(await findAlert(server, 'overdue_sales')).toBeUndefined();

    server.clock.advance(11 * MINUTE_MS);

    expect(await findAlert(server, 'overdue_sales')).toMatchObject({
      count: 1,
      since: sale.created_at,
    });
  });

  it('reports open discrepancies with the money at stake', async () => {
    const sale = await (await setUpShop(server)).createSale();
    await server.db
      .insertInto('discrepancies')
      .values({
        sale_id: sale.id,
        business_id: sale.business_id,
        source: 'statement',
        sale_value_minor: 10_000,
        amount_minor: 9_500,
        created_at: server.clock.now(),
      })
      .execute();

    expect(await findAlert(server, 'open_discrepancies')).toMatchObject({
      count: 1,
      amount_minor: 9_500,
    });
  });

  it('reports an operator only when none of its products is available', async () => {
    await server.createProduct({
      operator_name: 'Tigo',
      provider_available: false,
    });
    const lastProduct = await server.createProduct({ operator_name: 'Tigo' });
    expect(await findAlert(server, 'operator_unavailable')).toBeUndefined();

    await server.updateProduct(lastProduct.id, { provider_available: false });

    expect(await findAlert(server, 'operator_unavailable')).toMatchObject({
      operator_name: 'Tigo',
      category_id: 'airtime',
    });
  });

  it('reports a debt only beyond the credit limit', async () => {
    const shop = await server.createShop({ credit_limit_minor: 10_000 });
    await shop.api.sales.createSale(
      buildSaleRequest(await server.createProduct()),
    );
    expect(await findAlert(server, 'debts_over_limit')).toBeUndefined();

    const admin = await server.createAdmin();
    await admin.api.businesses.updateBusiness({
      params: { id: shop.businessId },
      body: { credit_limit_minor: 5_000 },
    });

    expect(await findAlert(server, 'debts_over_limit')).toMatchObject({
      count: 1,
      amount_minor: 9_500,
    });
  });

  it('shows the stored result of the ledger check', async () => {
    server.clock.advance(HOUR_MS);

    await refreshLedgerCheck(server.context);

    expect((await getOverview(server)).ledger_check).toEqual({
      is_balanced: true,
      checked_at: server.clock.now().toISOString(),
    });
  });

  it('names the business whose balance differs from its entries', async () => {
    const { businessId } = await server.createShop();
    const setBalance = balanceMinor =>
      sql`UPDATE wallets SET balance_minor = ${balanceMinor} WHERE business_id = ${businessId}`.execute(
        server.db,
      );
    server.clock.advance(HOUR_MS);

    await setBalance(700);
    await refreshLedgerCheck(server.context);
    await setBalance(0);

    expect((await getOverview(server)).alerts[0]).toEqual({
      type: 'ledger_unbalanced',
      difference_minor: 700,
      business_id: businessId,
    });
  });
});
