import { beforeAll, describe, expect, it } from 'vitest';
import {
  createHistoryScenario,
  listAllTransactions,
} from '../../../test/support/historyScenario';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

const getIds = transactions => transactions.map(({ id }) => id);
const getTypes = transactions => transactions.map(({ type }) => type);

describe('filters', () => {
  const sales = {};
  let scenario;

  const listShopTransactions = query =>
    listAllTransactions(scenario.shop, query);

  beforeAll(async () => {
    scenario = await createHistoryScenario(server);
    const { createSale } = scenario;
    sales.succeeded = await createSale({ target: '3105550142' });
    sales.refunded = await createSale({ target: '3117770001', mode: 'fail' });
    sales.pending = await createSale({ product: 'tv', mode: 'pending' });
  });

  it('lists entries of the same millisecond in reverse ledger order', async () => {
    const transactions = await listShopTransactions({ limit: 2 });

    expect(transactions.map(item => item.wallet_version)).toEqual([
      5, 4, 3, 2, 1,
    ]);
  });

  it.each([
    ['sale', 3],
    ['refund', 1],
    ['transfer', 1],
    ['commission', 0],
  ])('lists only the type %s', async (type, expectedCount) => {
    expect(getTypes(await listShopTransactions({ type }))).toEqual(
      Array(expectedCount).fill(type),
    );
  });

  it.each([
    ['pending', 'pending'],
    ['created', 'pending'],
    ['refunded', 'refunded'],
    ['failed', 'refunded'],
  ])('responds to status=%s with the %s sale', async (status, saleName) => {
    expect(await listShopTransactions({ status })).toEqual([sales[saleName]]);
  });

  it.each([
    '3105550142',
    '310 555 0142',
    '(310) 555-0142',
    '+57 310 555 0142',
    '573105550142',
    '\u202a+57 310\u00a0555\u20110142\u202c',
    '310 55',
    '+57 310',
    '0142',
  ])('finds a phone number from %j', async q => {
    expect(await listShopTransactions({ q })).toEqual([sales.succeeded]);
  });

  it.each(['0012 3456 4471', '0012', '•••• 4471'])(
    'finds an account number from %j',
    async q => {
      expect(await listShopTransactions({ q })).toEqual([sales.pending]);
    },
  );

  it('finds a reference in lower case and without its dash', async () => {
    const q = sales.succeeded.reference.toLowerCase().replace('-', '');

    expect(await listShopTransactions({ q })).toEqual([sales.succeeded]);
  });

  it("finds a sale by the provider's reference", async () => {
    const q = sales.succeeded.provider_ref.toLowerCase();

    expect(await listShopTransactions({ q })).toEqual([sales.succeeded]);
  });

  it('finds a refund together with its sale', async () => {
    expect(getTypes(await listShopTransactions({ q: '3117770001' }))).toEqual([
      'refund',
      'sale',
    ]);
  });

  it('finds a deposit by its bank slip', async () => {
    const { distributor } = scenario;
    const deposits = await listAllTransactions(distributor, {
      type: 'deposit',
    });
    const q = deposits[0].reference.toUpperCase().replace('-', ' ');

    expect(await listAllTransactions(distributor, { q })).toEqual(deposits);
  });

  it.each(['%', '3_0', '+', "310'", '555', '31055501429'])(
    'finds nothing for %j',
    async q => {
      expect(await listShopTransactions({ q })).toEqual([]);
    },
  );

  it('ignores a blank search', async () => {
    expect(await listShopTransactions({ q: '  ' })).toHaveLength(5);
  });

  it('keeps the searched number out of the log', async () => {
    await listShopTransactions({ q: '3105550142' });

    expect(server.logLines.join()).not.toContain('3105550142');
  });

  it.each([
    ['from', { from: '2027-03-11', to: '2027-03-10' }],
    ['to', { to: '2027-02-30' }],
    ['type', { type: 'sales' }],
    ['status', { status: 'done' }],
    ['cursor', { cursor: 'abc' }],
  ])('rejects an invalid %s', async (field, query) => {
    await expect(
      scenario.shop.api.transactions.listTransactions({ query }),
    ).rejects.toMatchObject({
      code: 'invalid_request',
      details: { field },
    });
  });
});

describe('scope', () => {
  it("lets a distributor read a direct child's History", async () => {
    const { distributor, shop, createSale } =
      await createHistoryScenario(server);
    await createSale();

    expect(
      await listAllTransactions(distributor, { business_id: shop.businessId }),
    ).toEqual(await listAllTransactions(shop));
  });

  it("does not find another business's sale or refund by its reference", async () => {
    const { distributor, createSale } = await createHistoryScenario(server);
    const { reference } = await createSale({ mode: 'fail' });

    expect(await listAllTransactions(distributor, { q: reference })).toEqual(
      [],
    );
  });

  it.each(['listTransactions', 'getTransactionSummary', 'exportTransactions'])(
    '%s hides a business from its child, its sibling and its grandparent',
    async routeName => {
      const createChild = parent =>
        server.createDistributor({ parent_business_id: parent.businessId });
      const grandparent = await server.createDistributor();
      const parent = await createChild(grandparent);
      const business = await createChild(parent);
      const query = { business_id: business.businessId };

      for (const { api } of [
        await createChild(business),
        await createChild(parent),
        grandparent,
      ]) {
        await expect(
          api.transactions[routeName]({ query }),
        ).rejects.toMatchObject({ code: 'not_found' });
      }
    },
  );

  it('pages an admin through every ledger entry of the network once', async () => {
    await createHistoryScenario(server);
    const entries = await server.db
      .selectFrom('ledger_entries')
      .select('id')
      .execute();

    const transactions = await listAllTransactions(await server.createAdmin(), {
      limit: 2,
    });

    expect(getIds(transactions).sort()).toEqual(getIds(entries).sort());
  });

  it("names the business in an admin's search results", async () => {
    const sale = await (await createHistoryScenario(server)).createSale();

    expect(
      await listAllTransactions(await server.createAdmin(), {
        q: sale.reference,
      }),
    ).toEqual([{ ...sale, business_name: 'Tienda La Esquina' }]);
  });
});

it('neither repeats nor skips a row when a sale arrives between pages', async () => {
  const { shop, createSale } = await createHistoryScenario(server);
  await createSale();
  const expected = await listAllTransactions(shop);
  const { listTransactions } = shop.api.transactions;

  const firstPage = await listTransactions({ query: { limit: 1 } });
  await createSale();
  const secondPage = await listTransactions({
    query: { cursor: firstPage.next_cursor },
  });

  expect([...firstPage.items, ...secondPage.items]).toEqual(expected);
});

it('files a sale at 02:23 UTC on 8 September under 7 September in Bogotá', async () => {
  server.clock.set('2027-09-08T02:23:00Z');
  const { shop, createSale } = await createHistoryScenario(server);
  const sale = await createSale();
  const listSales = day =>
    listAllTransactions(shop, { type: 'sale', from: day, to: day });

  expect(await listSales('2027-09-07')).toEqual([sale]);
  expect(await listSales('2027-09-08')).toEqual([]);
});
