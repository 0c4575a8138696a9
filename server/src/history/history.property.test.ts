import {
  addDays,
  getBalanceChange,
  getDeliveredFaceValue,
  getNetworkDay,
  getSaleEarnings,
  matchesTransactionFilters,
  TRANSACTION_TYPES,
} from '@ramal/core';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createHistoryScenario,
  listAllTransactions,
} from '../../../test/support/historyScenario';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { COLOMBIAN_NETWORK, MEXICAN_NETWORK } from '../../../dev/networks';
import { HOUR_MS } from '../clock';

const SEED = 20270310;
const FIRST_DAY = '2027-03-09';
const OPERATION_COUNT = 80;

const createOptional = arbitrary =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });

// Whole hours from noon, so that some entries fall exactly on midnight.
const delayArbitrary = fc
  .constantFrom(0, 0, 1, 2, 6)
  .map(hours => hours * HOUR_MS);
const outcomeArbitrary = fc.constantFrom('succeed', 'partial', 'fail');
const saleArbitrary = fc.oneof(
  fc.record({
    target: fc.constantFrom('3105550142', '3105559999', '3127770142'),
    amount_minor: fc.integer({ min: 1_000, max: 200_000 }),
  }),
  fc.record({
    product: fc.constant('pins'),
    quantity: fc.integer({ min: 1, max: 5 }),
  }),
);
const operationArbitrary = fc.record({
  kind: fc.constantFrom('sale', 'sale', 'delayedSale', 'transfer', 'reclaim'),
  delayMs: delayArbitrary,
  sale: saleArbitrary,
  mode: outcomeArbitrary,
  amountMinor: fc.integer({ min: 100, max: 90_000 }),
});
const dayArbitrary = createOptional(
  fc.nat(12).map(offset => addDays(FIRST_DAY, offset)),
);
const rangeArbitrary = fc
  .record({ from: dayArbitrary, to: dayArbitrary })
  .filter(({ from, to }) => !(from > to));

async function applyOperation(scenario, { kind, sale, mode, amountMinor }) {
  if (kind === 'sale') {
    await scenario.createSale({ ...sale, mode });
  } else if (kind === 'delayedSale') {
    const pendingSale = await scenario.createSale({ ...sale, mode: 'pending' });
    await scenario.settleSale(pendingSale, mode, 7 * HOUR_MS);
  } else {
    await scenario.createTransfer(
      kind === 'reclaim' ? -amountMinor : amountMinor,
    );
  }
}

const sumBy = (items, getValue) =>
  items.reduce((total, item) => total + getValue(item), 0);

/** Computes the summary row by row, without the server's daily totals. */
function summarizeRows(transactions, { from = '0', to = '9' }, timeZone) {
  const getDay = item => getNetworkDay(item.created_at, timeZone);
  const rowsUntilEnd = transactions.filter(item => getDay(item) <= to);
  const rows = rowsUntilEnd.filter(item => getDay(item) >= from);
  const listSales = status =>
    rows.filter(item => item.type === 'sale' && item.status === status);
  const lines = {};
  for (const row of rows) {
    const kind = row.kind ?? 'sale';
    lines[kind] = (lines[kind] ?? 0) + getBalanceChange(row);
  }
  return {
    sale_count: listSales('succeeded').length,
    face_value_minor: sumBy(listSales('succeeded'), getDeliveredFaceValue),
    earnings_minor: sumBy(listSales('succeeded'), getSaleEarnings),
    pending_count: listSales('pending').length,
    pending_charged_minor: sumBy(
      listSales('pending'),
      sale => sale.charged_minor,
    ),
    refunded_count: listSales('refunded').length,
    opening_balance_minor: sumBy(
      transactions.filter(item => getDay(item) < from),
      getBalanceChange,
    ),
    lines,
    closing_balance_minor: sumBy(rowsUntilEnd, getBalanceChange),
  };
}

describe.each([COLOMBIAN_NETWORK, MEXICAN_NETWORK])(
  'a random History in $currency',
  network => {
    const server = setUpTestServer({ network });
    const users = {};

    beforeAll(async () => {
      const scenario = await createHistoryScenario(server, 20_000_000);
      for (const operation of fc.sample(operationArbitrary, {
        seed: SEED,
        numRuns: OPERATION_COUNT,
      })) {
        server.clock.advance(operation.delayMs);
        await applyOperation(scenario, operation);
      }
      await scenario.createSale({ mode: 'pending' });
      users.shop = scenario.shop;
      users.admin = await server.createAdmin();
    });

    it('includes a refund on a later day than its sale', async () => {
      const transactions = await listAllTransactions(users.shop);
      const getDay = instant => getNetworkDay(instant, network.time_zone);

      expect(
        transactions.some(
          item =>
            item.refunded_minor > 0 &&
            getDay(item.settled_at) > getDay(item.created_at),
        ),
      ).toBe(true);
    });

    describe.each(['shop', 'admin'])('read by the %s', userName => {
      it('pages through the same rows that the app would filter', async () => {
        const user = users[userName];
        const transactions = await listAllTransactions(user, { limit: 200 });
        const queryArbitrary = fc.record({
          type: createOptional(fc.constantFrom('sale', ...TRANSACTION_TYPES)),
          status: createOptional(
            fc.constantFrom('pending', 'succeeded', 'refunded'),
          ),
          q: createOptional(
            fc.constantFrom(
              '310',
              '0142',
              '+57 312 777 0142',
              transactions[0].reference,
            ),
          ),
          limit: fc.integer({ min: 3, max: 40 }),
        });

        await fc.assert(
          fc.asyncProperty(
            rangeArbitrary,
            queryArbitrary,
            async (range, rest) => {
              const query = { ...range, ...rest };
              expect(await listAllTransactions(user, query)).toEqual(
                transactions.filter(item =>
                  matchesTransactionFilters(item, query, network),
                ),
              );
            },
          ),
          { seed: SEED, numRuns: 60 },
        );
      });

      it('summarizes any range to the sum of its rows', async () => {
        const user = users[userName];
        const transactions = await listAllTransactions(user, { limit: 200 });

        await fc.assert(
          fc.asyncProperty(rangeArbitrary, async query => {
            const summary = await user.api.transactions.getTransactionSummary({
              query,
            });
            const lines = Object.fromEntries(
              summary.lines.map(line => [line.kind, line.amount_minor]),
            );
            expect({ ...summary, lines }).toEqual(
              summarizeRows(transactions, query, network.time_zone),
            );
          }),
          { seed: SEED, numRuns: 40 },
        );
      });
    });
  },
);
