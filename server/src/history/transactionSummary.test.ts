import { expect, it } from 'vitest';
import { createHistoryScenario } from '../../../test/support/historyScenario';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

function getSummary(user, day) {
  return user.api.transactions.getTransactionSummary({
    query: { from: day, to: day },
  });
}

it('charges a pending sale without counting it as sold', async () => {
  const { shop, createSale } = await createHistoryScenario(server);
  await createSale({ mode: 'pending' });

  expect(await getSummary(shop)).toEqual({
    sale_count: 0,
    face_value_minor: 0,
    earnings_minor: 0,
    pending_count: 1,
    pending_charged_minor: 9_500,
    refunded_count: 0,
    opening_balance_minor: 0,
    lines: [
      { kind: 'sale', amount_minor: -9_500 },
      { kind: 'transfer_in', amount_minor: 500_000 },
    ],
    closing_balance_minor: 490_500,
  });
});

it('counts only the delivered units of a part-filled order', async () => {
  const { shop, createSale } = await createHistoryScenario(server);
  await createSale({ product: 'pins', quantity: 5, mode: 'partial' });

  expect(await getSummary(shop)).toMatchObject({
    sale_count: 1,
    face_value_minor: 90_000,
    earnings_minor: 2_700,
    closing_balance_minor: 412_700,
  });
});

it('puts a debit before midnight and its refund after on their own days', async () => {
  server.clock.set('2027-04-01T23:59:30-05:00');
  const { shop, createSale, settleSale } = await createHistoryScenario(server);
  await settleSale(await createSale({ mode: 'pending' }), 'fail');

  expect(await getSummary(shop, '2027-04-01')).toMatchObject({
    refunded_count: 1,
    closing_balance_minor: 490_500,
  });
  expect(await getSummary(shop, '2027-04-02')).toMatchObject({
    opening_balance_minor: 490_500,
    lines: [{ kind: 'sale_refund', amount_minor: 9_500 }],
    closing_balance_minor: 500_000,
  });
});

it('carries the balance through a day without entries', async () => {
  const { shop } = await createHistoryScenario(server);

  expect(await getSummary(shop, '2030-01-01')).toMatchObject({
    opening_balance_minor: 500_000,
    lines: [],
    closing_balance_minor: 500_000,
  });
});

it('reads sales and balances from one snapshot while sales commit', async () => {
  const { shop, createSale } = await createHistoryScenario(server);

  const summaries = await Promise.all(
    Array.from({ length: 20 }, async () => {
      await createSale();
      return getSummary(shop);
    }),
  );

  for (const summary of summaries) {
    const chargedCount = summary.sale_count + summary.pending_count;
    expect(summary).toMatchObject({
      opening_balance_minor: 0,
      closing_balance_minor: 500_000 - chargedCount * 9_500,
    });
  }
});
