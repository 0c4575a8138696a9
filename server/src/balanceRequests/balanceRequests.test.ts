import { describe, expect, it } from 'vitest';
import {
  buildApprovalRequest,
  createDistributorWithShop,
  listNotificationContents,
  requestBalance,
  WRONG_PIN,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = setUpTestServer();

const ALREADY_DECIDED = { code: 'request_already_decided' };

/** An open request for 20,000. Every approval reuses one request id. */
async function setUpRequest(options = {}) {
  const { distributor, shop } = await createDistributorWithShop(
    server,
    options,
  );
  const request = await requestBalance(shop, 20_000, 'Slip 4471');
  const { params, body } = buildApprovalRequest(request);
  const routes = distributor.api.balanceRequests;
  return {
    distributor,
    shop,
    request,
    approveRequest: (fields = {}, id = request.id) =>
      routes.approveBalanceRequest({
        params: { id },
        body: { ...body, ...fields },
      }),
    resolveApproval: () => routes.resolveApproval({ body }),
    rejectRequest: (reason = '') =>
      routes.rejectBalanceRequest({ params, body: { reason } }),
    cancelRequest: () =>
      shop.api.balanceRequests.cancelBalanceRequest({ params }),
  };
}

function listRequests({ api }, query = {}) {
  return api.balanceRequests.listBalanceRequests({ query });
}

describe('asking for balance', () => {
  it('notifies the distributor', async () => {
    const { distributor, request } = await setUpRequest();

    expect(await listNotificationContents(server, distributor.userId)).toEqual([
      {
        type: 'request_received',
        payload: {
          request_id: request.id,
          amount_minor: 20_000,
          business_name: 'Tienda La Esquina',
        },
      },
    ]);
  });

  it('is refused while a request is open', async () => {
    const { shop } = await setUpRequest();

    await expect(requestBalance(shop)).rejects.toMatchObject({
      code: 'request_already_open',
    });
  });

  it('is possible again after a cancellation', async () => {
    const { shop, cancelRequest } = await setUpRequest();
    await cancelRequest();

    expect(await requestBalance(shop)).toMatchObject({ status: 'open' });
  });

  it('is refused for a top-level distributor', async () => {
    await expect(
      requestBalance(await server.createDistributor()),
    ).rejects.toMatchObject({ code: 'no_distributor' });
  });

  it("goes to a sub-distributor's own parent", async () => {
    const { distributor, shop } = await setUpRequest({
      shop: { is_distributor: true },
    });

    const { items } = await listRequests(shop, { direction: 'outgoing' });

    expect(items).toMatchObject([{ distributor_id: distributor.businessId }]);
  });
});

describe('an approval', () => {
  it('transfers the amount', async () => {
    const { distributor, shop, approveRequest } = await setUpRequest();

    expect(await approveRequest()).toMatchObject({
      status: 'approved',
      transfer_id: expect.any(String),
      decided_by: distributor.userId,
    });
    expect(await shop.getBalance()).toBe(20_000);
  });

  it('needs the correct PIN', async () => {
    const { approveRequest } = await setUpRequest();

    await expect(approveRequest({ pin: WRONG_PIN })).rejects.toMatchObject({
      code: 'wrong_pin',
    });
  });

  it('leaves the request open when the balance is insufficient', async () => {
    const { shop, approveRequest } = await setUpRequest({
      distributor: { balance_minor: 19_999 },
    });

    await expect(approveRequest()).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
    expect((await listRequests(shop)).items).toMatchObject([
      { status: 'open' },
    ]);
  });

  it('is replayed by its request id', async () => {
    const { approveRequest } = await setUpRequest();
    const original = await approveRequest();

    expect(await approveRequest({ pin: WRONG_PIN })).toEqual(original);
  });

  it('cannot share its request id with another approval', async () => {
    const { shop, approveRequest } = await setUpRequest();
    await approveRequest();
    const nextRequest = await requestBalance(shop);

    await expect(approveRequest({}, nextRequest.id)).rejects.toMatchObject({
      code: 'request_conflict',
    });
  });

  it('is returned when its id is resolved', async () => {
    const { approveRequest, resolveApproval } = await setUpRequest();
    const request = await approveRequest();

    expect(await resolveApproval()).toEqual({ request });
  });

  it('is refused once its id is voided', async () => {
    const { approveRequest, resolveApproval } = await setUpRequest();

    expect(await resolveApproval()).toEqual({ request: null });
    await expect(approveRequest()).rejects.toMatchObject({
      code: 'request_voided',
    });
  });
});

describe('a rejection', () => {
  it('notifies the shop of the reason', async () => {
    const { shop, rejectRequest } = await setUpRequest();
    await rejectRequest('No payment yet');

    expect(await listNotificationContents(server, shop.userId)).toMatchObject([
      { type: 'request_rejected', payload: { reason: 'No payment yet' } },
    ]);
  });
});

describe('a request is decided once', () => {
  it.each([
    ['rejectRequest', 'approveRequest'],
    ['cancelRequest', 'approveRequest'],
    ['approveRequest', 'cancelRequest'],
    ['approveRequest', 'rejectRequest'],
  ])('after %s, %s is refused', async (firstAction, secondAction) => {
    const actions = await setUpRequest();
    await actions[firstAction]();

    await expect(actions[secondAction]()).rejects.toMatchObject(
      ALREADY_DECIDED,
    );
  });
});

describe('the list', () => {
  async function setUpHistory() {
    const { distributor, shop, rejectRequest } = await setUpRequest();
    await rejectRequest();
    server.clock.advance(1_000);
    return { distributor, openRequest: await requestBalance(shop, 5_000) };
  }

  it('filters by status and totals the open requests', async () => {
    const { distributor } = await setUpHistory();

    expect(
      await listRequests(distributor, { status: 'decided' }),
    ).toMatchObject({
      items: [{ status: 'rejected' }],
      open_totals: { request_count: 1, amount_minor: 5_000 },
    });
  });

  it('pages newest first', async () => {
    const { distributor } = await setUpHistory();

    const firstPage = await listRequests(distributor, { limit: 1 });
    const secondPage = await listRequests(distributor, {
      limit: 1,
      cursor: firstPage.next_cursor,
    });

    expect(firstPage.items).toMatchObject([{ status: 'open' }]);
    expect(secondPage).toMatchObject({
      items: [{ status: 'rejected' }],
      next_cursor: null,
    });
  });

  it("shows an admin every distributor's requests", async () => {
    const { openRequest } = await setUpHistory();

    const { items } = await listRequests(await server.createAdmin());

    expect(items).toContainEqual(openRequest);
  });
});
