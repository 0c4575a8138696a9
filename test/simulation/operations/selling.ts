import { isDeepStrictEqual } from 'node:util';
import { priceSale } from '@ramal/core';
import { buildSaleRequest } from '../../support/fixtures';
import { callApi } from '../apiCalls';
import { submitMoneyRequest } from '../moneyRequests';
import type { Action } from '../simulation';

export const sellProduct: Action = async (simulation, random) => {
  const actor = random.pickItem(simulation.network.businesses);
  const product = random.pickItem(simulation.network.products);
  const amountMinor =
    product.face_value_minor ?? random.nextInteger(1_000, 30_000);
  const quantity = product.input_type === 'none' ? random.nextInteger(1, 5) : 1;
  const { chargedMinor } = priceSale(product, amountMinor, quantity);
  const { body } = buildSaleRequest(product, {
    amount_minor: amountMinor,
    quantity,
    expected_charged_minor: chargedMinor,
  });

  const sale = await submitMoneyRequest(simulation, random, {
    operation: 'sale',
    actor,
    expectedRefusals: ['insufficient_balance', 'price_changed', 'suspended'],
    send: (api, client_request_id) =>
      api.sales.createSale({ body: { ...body, client_request_id } }),
    resolve: async (api, client_request_id) =>
      (await api.sales.resolveSale({ body: { client_request_id } })).sale,
  });
  if (!sale) {
    return;
  }
  simulation.sales.push(sale);
  if (sale.charged_minor !== chargedMinor) {
    simulation.report.addViolation(
      'a sale charges the price that the seller saw',
      { body, sale },
    );
  }
};

export const revealPinCodes: Action = async (simulation, random) => {
  const { network, provider, report, sales } = simulation;
  const sale = sales.findLast(
    ({ input_type, status }) => input_type === 'none' && status === 'succeeded',
  );
  const actor = network.businesses.find(
    ({ userId }) => userId === sale?.user_id,
  );
  if (!sale || !actor) {
    return;
  }
  const outcome = await callApi(simulation, random, {
    actor,
    send: api => api.sales.revealPinCodes({ params: { id: sale.id } }),
  });
  const delivery = provider.deliveries.findLast(
    ({ reference }) => reference === sale.reference,
  );
  if (
    outcome.status === 'accepted' &&
    !isDeepStrictEqual(outcome.result.pins, delivery?.pins)
  ) {
    report.addViolation('revealed codes are the delivered ones', sale);
  }
};
