import { callApi } from '../apiCalls';
import { submitMoneyRequest } from '../moneyRequests';
import type { Action } from '../simulation';

export const recordDeposit: Action = (simulation, random) => {
  const { admin, distributors } = simulation.network;
  const body = {
    business_id: random.pickItem(distributors).businessId,
    amount_minor: random.nextInteger(1, 900_000),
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
