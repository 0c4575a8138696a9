import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  createDistributorWithShop,
  listNotificationContents,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { DAY_MS, HOUR_MS } from '../clock';
import { postDueCommissions } from './postCommissions';

const server = setUpTestServer();

/** A sale of 10,000 earns the distributor 150. Each test starts and ends at noon in Bogotá. */
async function setUpCommission() {
  const { distributor, shop } = await createDistributorWithShop(server, {
    distributor: { balance_minor: 0 },
    shop: { balance_minor: 100_000 },
  });
  const product = await server.createProduct({ commission_bps: 150 });
  return {
    distributor,
    sellAirtime: (amountMinor = 10_000) =>
      shop.api.sales.createSale(
        buildSaleRequest(product, { amount_minor: amountMinor }),
      ),
    getAccrued: async () =>
      (await distributor.api.businesses.getNetworkSummary())
        .accrued_commission_minor,
    async listPostedAmounts() {
      const { items } = await distributor.api.transactions.listTransactions({
        query: { type: 'commission' },
      });
      return items.map(item => item.amount_minor);
    },
  };
}

async function runJobAfter(elapsedMs) {
  server.clock.advance(elapsedMs);
  await postDueCommissions(server.context);
}

/** Adds a sale's commission to the accruals of `instant`'s day, or with `sign` -1 takes it back. */
function writeAccrual(sale, sign, instant) {
  return sql`SELECT add_sale_to_totals(sales, ${sign}, ${instant}) FROM sales WHERE id = ${sale.id}`.execute(
    server.db,
  );
}

describe('commission', () => {
  it('accrues floored for each sale', async () => {
    const { sellAirtime, getAccrued } = await setUpCommission();
    await sellAirtime(1_050);
    await sellAirtime(1_050);

    expect(await getAccrued()).toBe(30);
  });

  it('does not accrue for a failed sale', async () => {
    const { sellAirtime, getAccrued } = await setUpCommission();
    server.provider.setMode('fail');
    await sellAirtime();

    expect(await getAccrued()).toBe(0);
  });

  it('is posted as one entry when the network day ends', async () => {
    const { sellAirtime, getAccrued, listPostedAmounts } =
      await setUpCommission();
    await sellAirtime();
    await sellAirtime();

    await runJobAfter(12 * HOUR_MS - 1);
    expect(await listPostedAmounts()).toEqual([]);
    await runJobAfter(1);
    expect(await listPostedAmounts()).toEqual([300]);
    await runJobAfter(12 * HOUR_MS);
    expect(await listPostedAmounts()).toEqual([300]);
    expect(await getAccrued()).toBe(0);
  });

  it('notifies the distributor when it is posted', async () => {
    const { distributor, sellAirtime } = await setUpCommission();
    await sellAirtime();
    await runJobAfter(DAY_MS);

    expect(
      await listNotificationContents(server, distributor.userId),
    ).toMatchObject([
      { type: 'commission_posted', payload: { amount_minor: 150 } },
    ]);
  });

  it('covers the days on which the job did not run', async () => {
    const { sellAirtime, listPostedAmounts } = await setUpCommission();
    await sellAirtime();
    server.clock.advance(DAY_MS);
    await sellAirtime();
    await runJobAfter(2 * DAY_MS);

    expect(await listPostedAmounts()).toEqual([300]);
  });

  it('that commits after its day was posted waits for the next posting', async () => {
    const { sellAirtime, listPostedAmounts } = await setUpCommission();
    const sale = await sellAirtime();
    await runJobAfter(DAY_MS);
    await writeAccrual(sale, 1, sale.created_at);

    await runJobAfter(0);
    expect(await listPostedAmounts()).toEqual([150]);
    await runJobAfter(DAY_MS);
    expect(await listPostedAmounts()).toEqual([150, 150]);
  });

  it('is taken back by the next posting after a later refund', async () => {
    const { sellAirtime, listPostedAmounts } = await setUpCommission();
    const sale = await sellAirtime();
    await runJobAfter(DAY_MS);
    await writeAccrual(sale, -1, server.clock.now());
    await runJobAfter(DAY_MS);

    expect(await listPostedAmounts()).toEqual([-150, 150]);
  });
});
