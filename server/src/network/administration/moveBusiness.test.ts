import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { buildSaleRequest } from '../../../../test/support/fixtures';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { waitForLockWaiters } from '../../../../test/support/waitForLockWaiters';

const server = setUpTestServer();
let admin;
let otherInstance;

beforeAll(async () => {
  otherInstance = await server.startInstance();
});

beforeEach(async () => {
  admin = await server.createAdmin();
});

function moveBusiness(business, parent, fields = {}, api = admin.api) {
  return api.businessAdministration.moveBusiness({
    params: { id: business.businessId },
    body: {
      client_request_id: randomUUID(),
      parent_business_id: parent?.businessId ?? null,
      pin: admin.pin,
      ...fields,
    },
  });
}

function getDetail({ businessId }) {
  return admin.api.businessAdministration.getBusinessDetail({
    params: { id: businessId },
  });
}

async function setUpMove(shopFields = {}, targetFields = {}) {
  const source = await server.createDistributor({ balance_minor: 100_000 });
  const target = await server.createDistributor({
    name: 'Red Caribe',
    ...targetFields,
  });
  const shop = await server.createShop({
    parent_business_id: source.businessId,
    ...shopFields,
  });
  return { source, target, shop };
}

/** Starts both moves on separate servers, and lets neither write until both are waiting on a lock. */
async function raceMoves(firstMove, secondMove) {
  const otherApi = otherInstance.createClient(admin.token);
  const movedIds = [
    firstMove.business.businessId,
    secondMove.business.businessId,
  ];
  const requests = await server.db.transaction().execute(async db => {
    await db
      .selectFrom('businesses')
      .select('id')
      .where('id', 'in', movedIds)
      .forNoKeyUpdate()
      .execute();
    const moves = [
      moveBusiness(firstMove.business, firstMove.parent),
      moveBusiness(secondMove.business, secondMove.parent, {}, otherApi),
    ].map(move =>
      move.then(
        () => 'moved',
        error => error.code,
      ),
    );
    await waitForLockWaiters(server.db, 2);
    return moves;
  });
  return (await Promise.all(requests)).sort();
}

it('hands the shop and its balance to the new distributor alone', async () => {
  const { source, target, shop } = await setUpMove({ balance_minor: 30_000 });
  const params = { id: shop.businessId };

  await moveBusiness(shop, target);

  expect(await target.api.businesses.getBusiness({ params })).toMatchObject({
    parent_name: 'Red Caribe',
    balance_minor: 30_000,
  });
  await expect(
    source.api.businesses.getBusiness({ params }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

it('moves the credit in use from one allowance to the other', async () => {
  const { source, target, shop } = await setUpMove(
    { credit_limit_minor: 50_000 },
    { credit_allowance_minor: 50_000 },
  );

  await moveBusiness(shop, target);

  expect(await getDetail(source)).toMatchObject({
    child_count: 0,
    credit_used_minor: 0,
  });
  expect(await getDetail(target)).toMatchObject({
    child_count: 1,
    credit_used_minor: 50_000,
  });
});

it('counts a debt against the new allowance even without a credit limit', async () => {
  const { target, shop } = await setUpMove(
    { credit_limit_minor: 10_000 },
    { credit_allowance_minor: 9_499 },
  );
  await shop.api.sales.createSale(
    buildSaleRequest(await server.createProduct()),
  );
  await admin.api.businesses.updateBusiness({
    params: { id: shop.businessId },
    body: { credit_limit_minor: 0 },
  });

  await expect(moveBusiness(shop, target)).rejects.toMatchObject({
    code: 'credit_allowance_exceeded',
  });
});

it('cancels the request that is open with the previous distributor', async () => {
  const { target, shop } = await setUpMove();
  const { id } = await shop.api.balanceRequests.createBalanceRequest({
    body: { amount_minor: 20_000 },
  });

  await moveBusiness(shop, target);

  const { items } = await shop.api.balanceRequests.listBalanceRequests({
    query: {},
  });
  expect(items).toMatchObject([{ id, status: 'cancelled' }]);
});

it('leaves accrued commission with the distributor that earned it', async () => {
  const { source, target, shop } = await setUpMove({ balance_minor: 50_000 });
  const product = await server.createProduct({ commission_bps: 100 });
  await shop.api.sales.createSale(buildSaleRequest(product));

  await moveBusiness(shop, target);
  await shop.api.sales.createSale(
    buildSaleRequest(product, { amount_minor: 20_000 }),
  );

  expect((await getDetail(source)).accrued_commission_minor).toBe(100);
  expect((await getDetail(target)).accrued_commission_minor).toBe(200);
});

it('moves a distributor with its subtree', async () => {
  const { source, target, shop } = await setUpMove();

  await moveBusiness(source, target);

  expect((await getDetail(shop)).ancestors).toMatchObject([
    { id: target.businessId },
    { id: source.businessId },
  ]);
});

it('makes only a distributor top-level', async () => {
  const { source, shop } = await setUpMove();
  const child = await server.createDistributor({
    parent_business_id: source.businessId,
  });

  expect(await moveBusiness(child, null)).toMatchObject({
    parent_business_id: null,
  });
  await expect(moveBusiness(shop, null)).rejects.toMatchObject({
    code: 'not_distributor',
  });
});

it.each([
  ['a shop', () => server.createShop(), 'not_distributor'],
  [
    'not yet activated',
    () => server.createDistributor({ status: 'pending_activation' }),
    'business_not_active',
  ],
  [
    'removed',
    () => server.createDistributor({ status: 'removed' }),
    'business_not_active',
  ],
  ['unknown', () => ({ businessId: randomUUID() }), 'not_found'],
])('refuses a parent that is %s', async (_description, createParent, code) => {
  const shop = await server.createShop();

  await expect(moveBusiness(shop, await createParent())).rejects.toMatchObject({
    code,
  });
});

it('refuses a parent inside the moved subtree', async () => {
  const root = await server.createDistributor();
  const child = await server.createDistributor({
    parent_business_id: root.businessId,
  });
  const grandchild = await server.createDistributor({
    parent_business_id: child.businessId,
  });

  for (const parent of [root, child, grandchild]) {
    await expect(moveBusiness(root, parent)).rejects.toMatchObject({
      code: 'parent_is_descendant',
    });
  }
});

it('refuses a wrong PIN', async () => {
  const { target, shop } = await setUpMove();

  await expect(
    moveBusiness(shop, target, { pin: '0000' }),
  ).rejects.toMatchObject({ code: 'wrong_pin' });
});

it('does not repeat a replayed move that was undone since', async () => {
  const { source, target, shop } = await setUpMove();
  const client_request_id = randomUUID();
  await moveBusiness(shop, target, { client_request_id });
  await moveBusiness(shop, source);

  expect(await moveBusiness(shop, target, { client_request_id })).toMatchObject(
    { parent_business_id: source.businessId },
  );
});

it('is audited with the new distributor', async () => {
  const { target, shop } = await setUpMove();

  await moveBusiness(shop, target);

  const { items } = await admin.api.auditLog.listAuditEntries({
    query: { business_id: shop.businessId },
  });
  expect(items).toMatchObject([
    {
      action: 'business_moved',
      actor_user_id: admin.userId,
      subject_name: 'Red Caribe',
    },
  ]);
});

it('closes no cycle when two moves that share no wallet race', async () => {
  const first = await server.createDistributor();
  const second = await server.createDistributor();
  const firstChild = await server.createDistributor({
    parent_business_id: first.businessId,
  });
  const secondChild = await server.createDistributor({
    parent_business_id: second.businessId,
  });

  const outcomes = await raceMoves(
    { business: first, parent: secondChild },
    { business: second, parent: firstChild },
  );

  expect(outcomes).toEqual(['moved', 'parent_is_descendant']);
});

it('keeps within the allowance when two moves race for it', async () => {
  const parent = await server.createDistributor({
    credit_allowance_minor: 60_000,
  });
  const first = await server.createShop({ credit_limit_minor: 40_000 });
  const second = await server.createShop({ credit_limit_minor: 40_000 });

  const outcomes = await raceMoves(
    { business: first, parent },
    { business: second, parent },
  );

  expect(outcomes).toEqual(['credit_allowance_exceeded', 'moved']);
});

it('applies one of two moves that race for the same shop', async () => {
  const { target, shop } = await setUpMove();
  const otherTarget = await server.createDistributor();

  const outcomes = await raceMoves(
    { business: shop, parent: target },
    { business: shop, parent: otherTarget },
  );

  expect(outcomes).toEqual(['moved', 'moved_concurrently']);
});
