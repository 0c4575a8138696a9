import { readSheet } from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createHistoryScenario } from '../../../test/support/historyScenario';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { MEXICAN_NETWORK } from '../../../dev/networks';
import { postDeposit } from '../deposits/postDeposit';
import { runWalletTransaction } from '../ledger/walletTransaction';
import { exportTransactions } from './exportTransactions';

/** Returns each row as an object keyed by the column headers. */
async function readExport(user, query = { locale: 'en' }) {
  const [headers, ...rows] = await readSheet(
    await user.api.transactions.exportTransactions({ query }),
  );
  return rows.map(row =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
}

describe('in a COP network', () => {
  const server = setUpTestServer();

  it("keeps an account number's leading zeros", async () => {
    const { shop, createSale } = await createHistoryScenario(server);
    await createSale({ product: 'tv' });

    expect((await readExport(shop))[0]['Number or account']).toBe(
      '001234564471',
    );
  });

  it('writes a note that looks like a formula as text', async () => {
    const { shop, createTransfer } = await createHistoryScenario(server);
    await createTransfer(1_000, '=1+1');

    expect((await readExport(shop))[0].Note).toBe('=1+1');
  });

  it("writes times in the network's time zone", async () => {
    const { shop } = await createHistoryScenario(server);

    expect((await readExport(shop))[0].Date).toEqual(
      new Date('2027-03-10T12:00:00Z'),
    );
  });

  it.each([
    ['en', { Type: 'Deposit' }],
    ['es', { Tipo: 'Consignación' }],
  ])("defaults to the user's language, %s", async (locale, expectedCells) => {
    const shop = await server.createShop({ locale, balance_minor: 1_000 });

    expect(await readExport(shop, {})).toMatchObject([expectedCells]);
  });

  it('applies the filters', async () => {
    const { shop, createSale } = await createHistoryScenario(server);
    await createSale();
    const { reference } = await createSale({ mode: 'fail' });

    expect(
      await readExport(shop, { locale: 'en', status: 'failed' }),
    ).toMatchObject([{ Reference: reference, Status: 'Refunded' }]);
  });

  it('holds no PIN code', async () => {
    const { shop, createSale } = await createHistoryScenario(server);
    const { id, reference } = await createSale({ product: 'pins' });
    const { pins } = await shop.api.sales.revealPinCodes({ params: { id } });

    const exportedText = JSON.stringify(await readExport(shop));

    expect(exportedText).toContain(reference);
    expect(exportedText).not.toContain(pins[0].code);
  });

  it("names each row's business in an admin's export", async () => {
    const { reference } = await (
      await createHistoryScenario(server)
    ).createSale();

    expect(
      await readExport(await server.createAdmin(), {
        locale: 'en',
        q: reference,
      }),
    ).toMatchObject([{ Business: 'Tienda La Esquina' }]);
  });

  it('writes each row once across batches', async () => {
    const rowCount = 520;
    const distributor = await server.createDistributor();
    await runWalletTransaction(
      server.context,
      [distributor.businessId],
      async transaction => {
        for (let index = 0; index < rowCount; index++) {
          await postDeposit(transaction, {
            business_id: distributor.businessId,
            amount_minor: 1,
            reference: `SLIP-${index}`,
            created_by: distributor.userId,
          });
        }
      },
    );

    const rows = await readExport(distributor);

    expect(rows.map(row => row['Balance after'])).toEqual(
      Array.from({ length: rowCount }, (_, index) => rowCount - index),
    );
  });

  it('refuses more rows than the limit before it starts the file', async () => {
    const { shop, createSale } = await createHistoryScenario(server);
    await createSale();

    await expect(
      exportTransactions(
        server.context,
        { business_id: shop.businessId },
        'en',
        1,
      ),
    ).rejects.toMatchObject({ code: 'export_too_large' });
  });
});

describe('in an MXN network', () => {
  const server = setUpTestServer({ network: MEXICAN_NETWORK });

  it('writes amounts in pesos and centavos', async () => {
    const { shop, createSale } = await createHistoryScenario(server);
    await createSale({ amount_minor: 10_050 });

    expect((await readExport(shop))[0]).toMatchObject({
      Sold: 100.5,
      Earned: 5.02,
      'Balance change': -95.48,
      'Balance after': 4904.52,
    });
  });
});
