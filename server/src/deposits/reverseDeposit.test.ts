import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildTransferRequest } from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function setUpDeposit({
  reference = randomUUID(),
  name = 'Red Caribe',
} = {}) {
  const admin = await server.createAdmin();
  const distributor = await server.createDistributor({ name });
  const recordDeposit = () =>
    admin.api.funding.createDeposit({
      body: {
        client_request_id: randomUUID(),
        business_id: distributor.businessId,
        amount_minor: 500_000,
        reference,
        pin: admin.pin,
      },
    });
  const deposit = await recordDeposit();
  const reverseDeposit = (fields = {}, api = admin.api) =>
    api.deposits.reverseDeposit({
      params: { id: deposit.id },
      body: {
        client_request_id: randomUUID(),
        note: 'Mistyped',
        pin: admin.pin,
        ...fields,
      },
    });
  const listIds = async query =>
    (await admin.api.deposits.listDeposits({ query })).items.map(
      ({ id }) => id,
    );
  return {
    admin,
    distributor,
    deposit,
    recordDeposit,
    reverseDeposit,
    listIds,
  };
}

describe('reversing a deposit', () => {
  it('posts an entry linked to the deposit', async () => {
    const { distributor, deposit, reverseDeposit } = await setUpDeposit();

    await reverseDeposit();

    const { items } = await distributor.api.transactions.listTransactions({
      query: {},
    });
    expect(items).toMatchObject([
      {
        kind: 'deposit_reversal',
        txn_id: deposit.id,
        amount_minor: -500_000,
        balance_after_minor: 0,
        note: 'Mistyped',
      },
      { kind: 'deposit', txn_id: deposit.id },
    ]);
  });

  it('leaves a debt when the money has been passed on', async () => {
    const { distributor, reverseDeposit } = await setUpDeposit();
    const shop = await server.createShop({
      parent_business_id: distributor.businessId,
    });
    await distributor.api.transfers.createTransfer(
      buildTransferRequest(distributor, shop, 200_000),
    );

    await reverseDeposit();

    expect(await distributor.getBalance()).toBe(-200_000);
    expect(await shop.getBalance()).toBe(200_000);
  });

  it('frees the bank slip', async () => {
    const { recordDeposit, reverseDeposit } = await setUpDeposit();
    await expect(recordDeposit()).rejects.toMatchObject({
      code: 'reference_taken',
    });

    await reverseDeposit();

    expect(await recordDeposit()).toMatchObject({
      balance_after_minor: 500_000,
    });
  });

  it('is audited with its admin, amount and slip', async () => {
    const { admin, deposit, reverseDeposit } = await setUpDeposit();

    await reverseDeposit();

    const { items } = await admin.api.auditLog.listAuditEntries({
      query: { action: 'deposit_reversed', actor_user_id: admin.userId },
    });
    expect(items).toMatchObject([
      {
        business_name: 'Red Caribe',
        subject_name: deposit.reference,
        details: { amount_minor: 500_000 },
      },
    ]);
  });

  it('refuses a wrong PIN without consuming the request id', async () => {
    const { distributor, reverseDeposit } = await setUpDeposit();
    const client_request_id = randomUUID();

    await expect(
      reverseDeposit({ client_request_id, pin: '0000' }),
    ).rejects.toMatchObject({ code: 'wrong_pin' });
    expect(await distributor.getBalance()).toBe(500_000);

    await reverseDeposit({ client_request_id });
    expect(await distributor.getBalance()).toBe(0);
  });

  it('refuses a request id that was used with another note', async () => {
    const { reverseDeposit } = await setUpDeposit();
    const client_request_id = randomUUID();
    await reverseDeposit({ client_request_id });

    await expect(
      reverseDeposit({ client_request_id, note: 'Other' }),
    ).rejects.toMatchObject({ code: 'request_conflict' });
  });

  it('responds to parallel copies of one request with one reversal', async () => {
    const { distributor, reverseDeposit } = await setUpDeposit();
    const client_request_id = randomUUID();

    const results = await Promise.all(
      Array.from({ length: 8 }, () => reverseDeposit({ client_request_id })),
    );

    expect(results).toEqual(Array(8).fill(results[0]));
    expect(await distributor.getBalance()).toBe(0);
  });

  it('applies one of several requests that race on two servers', async () => {
    const { admin, distributor, reverseDeposit } = await setUpDeposit();
    const otherApi = (await server.startInstance()).createClient(admin.token);

    const outcomes = await Promise.all(
      [admin.api, otherApi, admin.api, otherApi].map(api =>
        reverseDeposit({}, api).then(
          () => 'reversed',
          error => error.code,
        ),
      ),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(3).fill('already_reversed'),
      'reversed',
    ]);
    expect(await distributor.getBalance()).toBe(0);
  });
});

describe('listing deposits', () => {
  it.each(['ÑANDU', 'saldo ñandú', 'zx 0048-812', 'ZX0048812'])(
    'finds a deposit by %j',
    async q => {
      const { deposit, distributor, reverseDeposit, listIds } =
        await setUpDeposit({ name: 'Saldo Ñandú', reference: 'ZX-0048812' });
      await reverseDeposit();

      expect(await listIds({ q, business_id: distributor.businessId })).toEqual(
        [deposit.id],
      );
    },
  );

  it('treats wildcards as text', async () => {
    const { listIds } = await setUpDeposit();

    expect(await listIds({ q: '%' })).toEqual([]);
  });

  it('filters by status', async () => {
    const { deposit, recordDeposit, reverseDeposit, listIds } =
      await setUpDeposit();
    await reverseDeposit();
    const correction = await recordDeposit();
    const { business_id } = deposit;

    expect(await listIds({ business_id, status: 'reversed' })).toEqual([
      deposit.id,
    ]);
    expect(await listIds({ business_id, status: 'recorded' })).toEqual([
      correction.id,
    ]);
  });

  it('filters by the day in the network time zone', async () => {
    server.clock.set('2027-09-08T02:23:00Z');
    const { deposit, listIds } = await setUpDeposit();

    expect(await listIds({ from: '2027-09-07', to: '2027-09-07' })).toEqual([
      deposit.id,
    ]);
    expect(await listIds({ from: '2027-09-08' })).toEqual([]);
  });

  it('pages through deposits that share a timestamp', async () => {
    const older = await setUpDeposit();
    const { admin, deposit, listIds } = await setUpDeposit();

    const firstPage = await admin.api.deposits.listDeposits({
      query: { limit: 1 },
    });

    expect(firstPage.items).toEqual([deposit]);
    expect(await listIds({ limit: 1, cursor: firstPage.next_cursor })).toEqual([
      older.deposit.id,
    ]);
  });
});
