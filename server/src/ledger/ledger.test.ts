import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../test/support/fixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { HOUR_MS } from '../clock';
import { checkLedgerIntegrity } from './integrity';
import { postLedgerEntry } from './postLedgerEntry';
import { runWalletTransaction } from './walletTransaction';

const server = setUpTestServer();

function buildEntry(businessId) {
  return {
    businessId,
    txnId: randomUUID(),
    kind: 'adjustment',
    amountMinor: 1,
  };
}

/** Returns the integrity report after `statement`, which is then rolled back. */
async function checkIntegrityAfter(statement) {
  const transaction = await server.db.startTransaction().execute();
  try {
    await statement.execute(transaction);
    return await checkLedgerIntegrity(transaction);
  } finally {
    await transaction.rollback().execute();
  }
}

it.each([
  'UPDATE ledger_entries SET amount_minor = 1',
  'DELETE FROM ledger_entries',
  'TRUNCATE ledger_entries',
  "UPDATE network SET currency = 'USD'",
])('the database refuses %s', async statement => {
  await expect(sql.raw(statement).execute(server.db)).rejects.toThrow(
    'immutable data',
  );
});

describe('posting an entry', () => {
  it('requires the wallet lock', async () => {
    const [lockedShop, otherShop] = [
      await server.createShop(),
      await server.createShop(),
    ];

    await expect(
      runWalletTransaction(
        server.context,
        [lockedShop.businessId],
        transaction =>
          postLedgerEntry(transaction, buildEntry(otherShop.businessId)),
      ),
    ).rejects.toThrow('is not locked');
  });

  it('requires the current wallet version', async () => {
    const { businessId } = await server.createShop({ balance_minor: 1_000 });

    await expect(
      runWalletTransaction(server.context, [businessId], transaction => {
        transaction.wallets.get(businessId).version = 0;
        return postLedgerEntry(transaction, buildEntry(businessId));
      }),
    ).rejects.toThrow('is not at version 0');
  });

  it('keeps entry times in order when the clock goes back', async () => {
    const shop = await server.createShop({ balance_minor: 1_000 });
    server.clock.advance(-HOUR_MS);

    await server.depositBalance(shop.businessId, 1_000);

    const { items } = await shop.api.transactions.listTransactions({
      query: {},
    });
    expect(items[0].created_at).toBe(items[1].created_at);
  });

  it('notifies once when the balance falls below the threshold', async () => {
    const shop = await server.createShop({ balance_minor: 50_000 });
    const product = await server.createProduct();
    await shop.api.wallet.updateWallet({
      body: { low_balance_threshold_minor: 40_000 },
    });

    for (let saleIndex = 0; saleIndex < 3; saleIndex++) {
      await shop.api.sales.createSale(buildSaleRequest(product));
    }

    const notifications = await server.db
      .selectFrom('notifications')
      .select(['type', 'payload'])
      .where('user_id', '=', shop.userId)
      .execute();
    expect(notifications).toEqual([
      { type: 'low_balance', payload: { balance_minor: 31_000 } },
    ]);
  });
});

describe('the integrity check', () => {
  it('names a wallet that differs from its entries', async () => {
    const shop = await server.createShop({ balance_minor: 1_000 });
    const { id } = await shop.api.wallet.getWallet();

    const report = await checkIntegrityAfter(
      sql`UPDATE wallets SET balance_minor = 1001 WHERE id = ${id}`,
    );

    expect(report).toMatchObject({
      is_balanced: false,
      mismatched_wallet_ids: [id],
    });
  });

  it('finds money that no record explains', async () => {
    const { businessId } = await server.createShop({ balance_minor: 1_000 });

    const report = await checkIntegrityAfter(
      sql`DELETE FROM deposits WHERE business_id = ${businessId}`,
    );

    expect(report).toMatchObject({
      is_balanced: false,
      mismatched_wallet_ids: [],
    });
  });
});
