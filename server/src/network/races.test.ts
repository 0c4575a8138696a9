/**
 * Each request runs on a server of its own, so that PostgreSQL's locks decide
 * the race and not one process's wallet queue.
 */
import { beforeAll, describe, expect, it } from 'vitest';
import { collectOutcomes } from '../../../test/support/attempts';
import { buildSaleRequest } from '../../../test/support/fixtures';
import {
  buildApprovalRequest,
  buildTransferRequest,
  createDistributorWithShop,
  deleteBusiness,
  patchBusiness,
  requestBalance,
} from '../../../test/support/networkFixtures';
import { setUpTestServer } from '../../../test/support/setUpTestServer';
import { waitForLockWaiters } from '../../../test/support/waitForLockWaiters';
import { DAY_MS } from '../clock';
import { postDueCommissions } from '../commission/postCommissions';

const server = setUpTestServer();

let instances;
let product;

beforeAll(async () => {
  instances = await Promise.all(
    [1, 2, 3].map(() => server.startInstance({ DATABASE_POOL_SIZE: '3' })),
  );
  product = await server.createProduct({
    discount_bps: 0,
    commission_bps: 100,
  });
});

function connectUser(instance, user) {
  return { ...user, api: instance.createClient(user.token) };
}

/**
 * Holds the wallet lock of `business` until every request is queued on it, in the
 * order given, and `whileQueued` has run. Resolves with their outcomes.
 */
async function raceOnWallet(
  business,
  requestSenders,
  whileQueued = async () => {},
) {
  const outcomes = [];
  await server.db.transaction().execute(async db => {
    await db
      .selectFrom('wallets')
      .select('id')
      .where('business_id', '=', business.businessId)
      .forNoKeyUpdate()
      .execute();
    for (const [index, sendRequest] of requestSenders.entries()) {
      outcomes.push(collectOutcomes([sendRequest(instances[index])]));
      await waitForLockWaiters(server.db, index + 1);
    }
    await whileQueued();
  });
  return (await Promise.all(outcomes)).flat();
}

function prepareSale(shop) {
  return instance =>
    connectUser(instance, shop).api.sales.createSale(buildSaleRequest(product));
}

function prepareTransfer(distributor, request) {
  return instance =>
    connectUser(instance, distributor).api.transfers.createTransfer(request);
}

function prepareLimitChange(distributor, shop, limitMinor) {
  return instance =>
    patchBusiness(connectUser(instance, distributor), shop, {
      credit_limit_minor: limitMinor,
      pin: distributor.pin,
    });
}

it('crossing transfers and reclaims on three levels all complete', async () => {
  const { distributor: top, shop: middle } = await createDistributorWithShop(
    server,
    {
      shop: { is_distributor: true, balance_minor: 100_000 },
    },
  );
  const bottom = await server.createShop({
    parent_business_id: middle.businessId,
    balance_minor: 100_000,
  });
  const requestSenders = Array.from({ length: 10 }).flatMap(() => [
    prepareTransfer(top, buildTransferRequest(top, middle, 3_000)),
    prepareTransfer(top, buildTransferRequest(middle, top, 1_000)),
    prepareTransfer(middle, buildTransferRequest(middle, bottom, 700)),
    prepareTransfer(middle, buildTransferRequest(bottom, middle, 200)),
  ]);

  await Promise.all(
    requestSenders.map((sendRequest, index) =>
      sendRequest(instances[index % 3]),
    ),
  );

  const balances = await Promise.all(
    [top, middle, bottom].map(business => business.getBalance()),
  );
  expect(balances).toEqual([80_000, 115_000, 105_000]);
});

it('a transfer whose id is voided during its lock wait moves nothing', async () => {
  const { distributor, shop } = await createDistributorWithShop(server);
  const request = buildTransferRequest(distributor, shop, 1_000);

  const outcomes = await raceOnWallet(
    shop,
    [prepareTransfer(distributor, request)],
    () => distributor.api.transfers.resolveTransfer(request),
  );

  expect(outcomes).toEqual(['request_voided']);
  expect(await shop.getBalance()).toBe(0);
});

describe('two approvals and a cancellation', () => {
  it.each([
    [['approve', 'approve', 'cancel'], 20_000],
    [['cancel', 'approve', 'approve'], 0],
  ])(
    'in the order %j decide the request once',
    async (order, expectedBalanceMinor) => {
      const { distributor, shop } = await createDistributorWithShop(server);
      const { id } = await requestBalance(shop);
      const requestSenders = {
        approve: instance =>
          connectUser(
            instance,
            distributor,
          ).api.balanceRequests.approveBalanceRequest(
            buildApprovalRequest({ id }),
          ),
        cancel: instance =>
          connectUser(instance, shop).api.balanceRequests.cancelBalanceRequest({
            params: { id },
          }),
      };

      const outcomes = await raceOnWallet(
        shop,
        order.map(name => requestSenders[name]),
      );

      expect(outcomes).toEqual([
        'ok',
        'request_already_decided',
        'request_already_decided',
      ]);
      expect(await shop.getBalance()).toBe(expectedBalanceMinor);
    },
  );
});

describe('a sale and a reclaim of the same 10,000', () => {
  it.each([[['sale', 'reclaim']], [['reclaim', 'sale']]])(
    'in the order %j spend it once',
    async order => {
      const { distributor, shop } = await createDistributorWithShop(server, {
        shop: { balance_minor: 10_000 },
      });
      const requestSenders = {
        sale: prepareSale(shop),
        reclaim: prepareTransfer(
          distributor,
          buildTransferRequest(shop, distributor, 10_000),
        ),
      };

      const outcomes = await raceOnWallet(
        shop,
        order.map(name => requestSenders[name]),
      );

      expect(outcomes).toEqual(['ok', 'insufficient_balance']);
      expect(await shop.getBalance()).toBe(0);
    },
  );
});

describe('a transfer and a removal', () => {
  it.each([
    [['transfer', 'removal'], 'has_balance'],
    [['removal', 'transfer'], 'business_not_active'],
  ])('in the order %j refuse the second with %s', async (order, code) => {
    const { distributor, shop } = await createDistributorWithShop(server);
    const requestSenders = {
      transfer: prepareTransfer(
        distributor,
        buildTransferRequest(distributor, shop, 1_000),
      ),
      removal: instance =>
        deleteBusiness(connectUser(instance, distributor), shop),
    };

    expect(
      await raceOnWallet(
        shop,
        order.map(name => requestSenders[name]),
      ),
    ).toEqual(['ok', code]);
  });
});

describe('an allowance of 10,000', () => {
  async function setUpAllowance() {
    const branch = await createDistributorWithShop(server, {
      distributor: { credit_allowance_minor: 10_000 },
    });
    const sibling = await server.createShop({
      parent_business_id: branch.distributor.businessId,
    });
    return { ...branch, sibling };
  }

  it('is granted once to two shops that are raised together', async () => {
    const { distributor, shop, sibling } = await setUpAllowance();

    const outcomes = await raceOnWallet(distributor, [
      prepareLimitChange(distributor, shop, 10_000),
      prepareLimitChange(distributor, sibling, 10_000),
    ]);

    expect(outcomes).toEqual(['ok', 'credit_allowance_exceeded']);
  });

  it.each([
    [
      ['spend', 'zero', 'grant'],
      ['ok', 'ok', 'credit_allowance_exceeded'],
    ],
    [
      ['zero', 'spend', 'grant'],
      ['ok', 'insufficient_balance', 'ok'],
    ],
  ])(
    'granted and then raced as %j ends as %j',
    async (order, expectedOutcomes) => {
      const { distributor, shop, sibling } = await setUpAllowance();
      await prepareLimitChange(distributor, shop, 10_000)(server);
      const requestSenders = {
        spend: prepareSale(shop),
        zero: prepareLimitChange(distributor, shop, 0),
        grant: prepareLimitChange(distributor, sibling, 10_000),
      };

      const outcomes = await raceOnWallet(
        shop,
        order.map(name => requestSenders[name]),
      );

      expect(outcomes).toEqual(expectedOutcomes);
      expect(
        await distributor.api.businesses.getNetworkSummary(),
      ).toMatchObject({ credit_used_minor: 10_000 });
    },
  );
});

it('two servers post a commission once', async () => {
  const { distributor, shop } = await createDistributorWithShop(server, {
    shop: { balance_minor: 10_000 },
  });
  await prepareSale(shop)(server);
  server.clock.advance(DAY_MS);
  const runJob = instance => postDueCommissions(instance.context);

  expect(await raceOnWallet(distributor, [runJob, runJob])).toEqual([
    'ok',
    'ok',
  ]);
  expect(await distributor.getBalance()).toBe(100_100);
});
