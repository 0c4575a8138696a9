import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  listNotificationContents,
  WRONG_PIN,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

/** A deposit of 500,000. Every call reuses its request id. */
async function setUpDeposit(distributorFields = {}) {
  const admin = await server.createAdmin();
  const distributor = await server.createDistributor(distributorFields);
  const body = {
    client_request_id: randomUUID(),
    business_id: distributor.businessId,
    amount_minor: 500_000,
    reference: randomUUID(),
    pin: admin.pin,
  };
  return {
    distributor,
    sendDeposit: (fields = {}) =>
      admin.api.funding.createDeposit({ body: { ...body, ...fields } }),
  };
}

describe('a deposit', () => {
  it('funds the distributor and reports the resulting balance', async () => {
    const { distributor, sendDeposit } = await setUpDeposit({
      balance_minor: 1_000,
    });

    expect(await sendDeposit()).toMatchObject({ balance_after_minor: 501_000 });
    expect(await distributor.getBalance()).toBe(501_000);
  });

  it('notifies the distributor', async () => {
    const { distributor, sendDeposit } = await setUpDeposit();
    await sendDeposit();

    expect(
      await listNotificationContents(server, distributor.userId),
    ).toMatchObject([
      { type: 'deposit_recorded', payload: { amount_minor: 500_000 } },
    ]);
  });

  it('is recorded once when its request is sent in parallel', async () => {
    const { distributor, sendDeposit } = await setUpDeposit();

    const [first, second] = await Promise.all([sendDeposit(), sendDeposit()]);

    expect(second).toEqual(first);
    expect(await distributor.getBalance()).toBe(500_000);
  });

  it('is a conflict when its request id is reused for another amount', async () => {
    const { sendDeposit } = await setUpDeposit();
    await sendDeposit();

    await expect(sendDeposit({ amount_minor: 1 })).rejects.toMatchObject({
      code: 'request_conflict',
    });
  });

  it('is refused for a live slip, however it is typed', async () => {
    await (await setUpDeposit()).sendDeposit({ reference: '004471-ab' });
    const { sendDeposit } = await setUpDeposit();

    await expect(sendDeposit({ reference: '4471 AB' })).rejects.toMatchObject({
      code: 'reference_taken',
    });
  });

  it('needs the correct PIN', async () => {
    const { sendDeposit } = await setUpDeposit();

    await expect(sendDeposit({ pin: WRONG_PIN })).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  });

  it('is refused before the distributor activates', async () => {
    const { sendDeposit } = await setUpDeposit({
      status: 'pending_activation',
    });

    await expect(sendDeposit()).rejects.toMatchObject({
      code: 'business_not_active',
    });
  });

  it('is refused for a shop', async () => {
    const { sendDeposit } = await setUpDeposit();
    const { businessId } = await server.createShop();

    await expect(
      sendDeposit({ business_id: businessId }),
    ).rejects.toMatchObject({ code: 'not_distributor' });
  });
});
