import { describe, expect, it } from 'vitest';
import { MEXICAN_NETWORK } from '../../../dev/networks';
import { collectOutcomes } from '../../../test/support/attempts';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  buildTransferRequest,
  createDistributorWithShop,
  listNotificationContents,
  WRONG_PIN,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { MINUTE_MS } from '../clock';

const server = setUpTestServer();

/** A transfer of 30,000 from a distributor that holds 100,000. Every call reuses its request id. */
async function setUpTransfer(options = {}) {
  const { distributor, shop } = await createDistributorWithShop(
    server,
    options,
  );
  const { body } = buildTransferRequest(distributor, shop, 30_000);
  const { transfers } = distributor.api;
  return {
    distributor,
    shop,
    body,
    sendTransfer: (fields = {}) =>
      transfers.createTransfer({ body: { ...body, ...fields } }),
    sendReclaim: (amountMinor, fields = {}) =>
      transfers.createTransfer(
        buildTransferRequest(shop, distributor, amountMinor, fields),
      ),
    resolveTransfer: () => transfers.resolveTransfer({ body }),
  };
}

describe('a transfer', () => {
  it('moves the amount and reports both balances', async () => {
    const { distributor, shop, sendTransfer } = await setUpTransfer();

    expect(await sendTransfer()).toMatchObject({
      from_balance_after_minor: 70_000,
      to_balance_after_minor: 30_000,
    });
    expect(await distributor.getBalance()).toBe(70_000);
    expect(await shop.getBalance()).toBe(30_000);
  });

  it('notifies the shop', async () => {
    const { shop, sendTransfer } = await setUpTransfer();
    await sendTransfer();

    expect(await listNotificationContents(server, shop.userId)).toMatchObject([
      { type: 'transfer_received', payload: { amount_minor: 30_000 } },
    ]);
  });

  it("cannot spend the sender's credit limit", async () => {
    const { sendTransfer } = await setUpTransfer({
      distributor: { credit_limit_minor: 50_000 },
    });

    await expect(sendTransfer({ amount_minor: 100_001 })).rejects.toMatchObject(
      { code: 'insufficient_balance' },
    );
  });

  it.each([0, -5_000, 1.5, 10 ** 12 + 1])(
    'refuses the amount %d',
    async amount_minor => {
      const { sendTransfer } = await setUpTransfer();

      await expect(sendTransfer({ amount_minor })).rejects.toMatchObject({
        code: 'invalid_request',
      });
    },
  );

  it('cannot fund a business before its activation', async () => {
    const { sendTransfer } = await setUpTransfer({
      shop: { status: 'pending_activation' },
    });

    await expect(sendTransfer()).rejects.toMatchObject({
      code: 'business_not_active',
    });
  });
});

describe('a reclaim', () => {
  it('notifies the shop of the author, amount and note', async () => {
    const { shop, sendReclaim } = await setUpTransfer({
      shop: { balance_minor: 50_000 },
    });
    await sendReclaim(5_000, { note: 'Sent twice' });

    expect(await listNotificationContents(server, shop.userId)).toMatchObject([
      {
        type: 'balance_reclaimed',
        payload: {
          amount_minor: 5_000,
          counterparty_name: 'Recargas del Valle',
          note: 'Sent twice',
        },
      },
    ]);
  });

  it('cannot take the balance below 0', async () => {
    const { sendReclaim } = await setUpTransfer({
      shop: { balance_minor: 1_000, credit_limit_minor: 50_000 },
    });

    await expect(sendReclaim(1_001)).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
  });
});

describe("an admin's transfer", () => {
  it('debits and notifies the parent', async () => {
    const { distributor, body } = await setUpTransfer();
    await (await server.createAdmin()).api.transfers.createTransfer({ body });

    expect(await distributor.getBalance()).toBe(70_000);
    expect(
      await listNotificationContents(server, distributor.userId),
    ).toMatchObject([
      { type: 'balance_adjusted', payload: { amount_minor: -30_000 } },
    ]);
  });

  it('runs only between a business and its parent', async () => {
    const { distributor } = await setUpTransfer();
    const admin = await server.createAdmin();
    const request = buildTransferRequest(
      distributor,
      await server.createShop(),
      1_000,
    );

    await expect(
      admin.api.transfers.createTransfer(request),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('wrong PINs', () => {
  async function setUpPinLock() {
    const transfer = await setUpTransfer();
    await collectOutcomes(
      [1, 2, 3].map(() => transfer.sendTransfer({ pin: WRONG_PIN })),
    );
    return transfer;
  }

  it('report the attempts left', async () => {
    const { sendTransfer } = await setUpTransfer();

    await expect(sendTransfer({ pin: WRONG_PIN })).rejects.toMatchObject({
      code: 'wrong_pin',
      details: { attempts_left: 2 },
    });
  });

  it('lock transfers for 15 minutes after the third', async () => {
    const { sendTransfer } = await setUpPinLock();

    await expect(sendTransfer()).rejects.toMatchObject({
      code: 'pin_locked',
      details: { retry_after_seconds: 900 },
    });
    server.clock.advance(15 * MINUTE_MS);
    expect(await sendTransfer()).toMatchObject({ amount_minor: 30_000 });
  });

  it('lock sales too', async () => {
    const { distributor } = await setUpPinLock();
    const request = buildSaleRequest(await server.createProduct());

    await expect(
      distributor.api.sales.createSale(request),
    ).rejects.toMatchObject({ code: 'pin_locked' });
  });
});

describe('a repeated client_request_id', () => {
  it('returns the original before the balance or the PIN is checked', async () => {
    const { sendTransfer } = await setUpTransfer({
      distributor: { balance_minor: 30_000 },
    });
    const original = await sendTransfer();

    expect(await sendTransfer({ pin: WRONG_PIN })).toEqual(original);
  });

  it('moves the amount once when sent in parallel', async () => {
    const { shop, sendTransfer } = await setUpTransfer();

    const transfers = await Promise.all(
      Array.from({ length: 8 }, () => sendTransfer()),
    );

    expect(new Set(transfers.map(transfer => transfer.id)).size).toBe(1);
    expect(await shop.getBalance()).toBe(30_000);
  });

  it('compares the normalized note', async () => {
    const { sendTransfer } = await setUpTransfer();
    const original = await sendTransfer({ note: 'Cash collected' });

    expect(await sendTransfer({ note: ' Cash  collected ' })).toEqual(original);
  });

  it.each([{ amount_minor: 1_000 }, { note: 'Other' }])(
    'is a conflict when sent with %j',
    async fields => {
      const { sendTransfer } = await setUpTransfer();
      await sendTransfer();

      await expect(sendTransfer(fields)).rejects.toMatchObject({
        code: 'request_conflict',
      });
    },
  );

  it('is usable after a refusal', async () => {
    const { sendTransfer } = await setUpTransfer();
    await expect(sendTransfer({ amount_minor: 200_000 })).rejects.toMatchObject(
      { code: 'insufficient_balance' },
    );

    expect(await sendTransfer()).toMatchObject({ amount_minor: 30_000 });
  });

  it('is independent in another business', async () => {
    const first = await setUpTransfer();
    const second = await setUpTransfer();
    await first.sendTransfer();
    await second.sendTransfer({
      client_request_id: first.body.client_request_id,
    });

    expect(await second.shop.getBalance()).toBe(30_000);
  });
});

describe('resolving a request id', () => {
  it('returns its transfer', async () => {
    const { sendTransfer, resolveTransfer } = await setUpTransfer();
    const transfer = await sendTransfer();

    expect(await resolveTransfer()).toEqual({ transfer });
  });

  it('voids an unused id permanently', async () => {
    const { sendTransfer, resolveTransfer } = await setUpTransfer();

    expect(await resolveTransfer()).toEqual({ transfer: null });
    await expect(sendTransfer()).rejects.toMatchObject({
      code: 'request_voided',
    });
  });
});

describe('in a currency with 2 decimals', () => {
  const mexicanServer = setUpTestServer({ network: MEXICAN_NETWORK });

  it.each([
    [99, 'invalid_amount'],
    [100, 'ok'],
  ])(
    'a transfer of %i minor units ends as %s',
    async (amountMinor, outcome) => {
      const { distributor, shop } =
        await createDistributorWithShop(mexicanServer);
      const request = buildTransferRequest(distributor, shop, amountMinor);

      expect(
        await collectOutcomes([
          distributor.api.transfers.createTransfer(request),
        ]),
      ).toEqual([outcome]);
    },
  );
});
