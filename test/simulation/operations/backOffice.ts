import { callApi } from '../apiCalls';
import { submitMoneyRequest } from '../moneyRequests';
import type { Action } from '../simulation';

export const recordDeposit: Action = (simulation, random) => {
  const { admin, distributors } = simulation.network;
  const body = {
    business_id: random.pickItem(distributors).businessId,
    amount_minor: random.nextInteger(1, 750_000),
    pin: admin.pin,
  };
  return submitMoneyRequest(simulation, random, {
    operation: 'deposit',
    actor: admin,
    expectedRefusals: [],
    send: (api, client_request_id) =>
      api.funding.createDeposit({
        body: {
          ...body,
          client_request_id,
          reference: `SLIP-${client_request_id}`,
        },
      }),
  });
};

/** Sellers learn the new price only afterwards, so the sales in flight carry the old one. */
export const changePrice: Action = async (simulation, random) => {
  const { context, network } = simulation;
  const product = random.pickItem(
    network.products.filter(({ discount_bps }) => discount_bps !== null),
  );
  const body = {
    discount_bps: random.nextInteger(0, 900),
    commission_bps: random.nextInteger(0, 200),
  };
  await callApi(simulation, random, {
    actor: network.admin,
    send: api =>
      api.products.updateProduct({ params: { id: product.id }, body }),
  });
  network.products = await context.db
    .selectFrom('products')
    .selectAll()
    .orderBy('id')
    .execute();
};

export const reverseDeposit: Action = (simulation, random) => {
  const { network, requestHistories } = simulation;
  const deposit = requestHistories.findLast(
    ({ request }) => request.operation === 'deposit',
  )?.results[0];
  if (!deposit) {
    return;
  }
  return submitMoneyRequest(simulation, random, {
    operation: 'deposit_reversal',
    actor: network.admin,
    expectedRefusals: ['already_reversed'],
    send: (api, client_request_id) =>
      api.deposits.reverseDeposit({
        params: { id: deposit.id },
        body: { client_request_id, pin: network.admin.pin },
      }),
  });
};

export const writeOffDebt: Action = async (simulation, random) => {
  const { admin } = simulation.network;
  const lowestWallets = await simulation.context.db
    .selectFrom('wallets')
    .select('business_id')
    .orderBy('balance_minor')
    .limit(4)
    .execute();
  const params = { id: random.pickItem(lowestWallets).business_id };
  const body = { amount_minor: random.nextInteger(1, 10_000), pin: admin.pin };
  return submitMoneyRequest(simulation, random, {
    operation: 'debt_write_off',
    actor: admin,
    expectedRefusals: ['exceeds_debt', 'has_unsettled_sales'],
    send: (api, client_request_id) =>
      api.businessAdministration.writeOffDebt({
        params,
        body: { ...body, client_request_id },
      }),
  });
};

/** Clients learn the new parent only afterwards, so the requests in flight use the old one. */
export const moveShop: Action = async (simulation, random) => {
  const { admin, distributors, shops } = simulation.network;
  const params = { id: random.pickItem(shops).businessId };
  const body = {
    parent_business_id: random.pickItem(distributors).businessId,
    pin: admin.pin,
  };
  await submitMoneyRequest(simulation, random, {
    operation: 'business_move',
    actor: admin,
    expectedRefusals: [
      'credit_allowance_exceeded',
      'moved_concurrently',
      'parent_unchanged',
    ],
    send: (api, client_request_id) =>
      api.businessAdministration.moveBusiness({
        params,
        body: { ...body, client_request_id },
      }),
  });

  // All shops, because a late copy of a refused move may have moved another one.
  const rows = await simulation.context.db
    .selectFrom('businesses')
    .select(['id', 'parent_business_id'])
    .execute();
  for (const { id, parent_business_id } of rows) {
    const shop = shops.find(({ businessId }) => businessId === id);
    const parent = distributors.find(
      ({ businessId }) => businessId === parent_business_id,
    );
    if (shop && parent) {
      shop.parent = parent;
    }
  }
};
