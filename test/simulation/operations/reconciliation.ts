import { listApplicableResolutions } from '@ramal/core/admin';
import type { Random } from '../../../dev/random';
import { callApi } from '../apiCalls';
import { submitMoneyRequest } from '../moneyRequests';
import type { Action, Simulation } from '../simulation';

export function checkSaleStatus(
  simulation: Simulation,
  random: Random,
  saleId: string,
) {
  return callApi(simulation, random, {
    actor: simulation.network.admin,
    send: api => api.discrepancies.checkSaleStatus({ params: { id: saleId } }),
  });
}

/** Races the order's own response and the scheduled status checks. */
export const checkPendingSale: Action = (simulation, random) => {
  const sale = simulation.sales.findLast(({ status }) => status === 'pending');
  return sale && checkSaleStatus(simulation, random, sale.id);
};

/** The provider takes back a succeeded order, whose commission may already be posted. */
export const reverseAndCheckSale: Action = async (simulation, random) => {
  const { provider, reversedOrders, sales } = simulation;
  const sale = sales.length > 0 ? random.pickItem(sales) : undefined;
  if (sale?.status === 'succeeded' && !reversedOrders.has(sale.reference)) {
    reversedOrders.add(sale.reference);
    provider.reverseOrder(sale.reference);
    await checkSaleStatus(simulation, random, sale.id);
  }
};

/** Two resolutions with different request ids race on the newest open discrepancy. */
export const resolveDiscrepancy: Action = async (simulation, random) => {
  const { admin } = simulation.network;
  const outcome = await callApi(simulation, random, {
    actor: admin,
    send: api =>
      api.discrepancies.listDiscrepancies({
        query: { status: 'open', limit: 1 },
      }),
  });
  const discrepancy = outcome.status === 'accepted' && outcome.result.items[0];
  if (!discrepancy) {
    return;
  }
  const resolutions = listApplicableResolutions(discrepancy);
  await Promise.all(
    [resolutions[0], random.pickItem(resolutions)].map(resolution =>
      submitMoneyRequest(simulation, random, {
        operation: 'discrepancy_resolution',
        actor: admin,
        expectedRefusals: ['discrepancy_already_resolved'],
        send: (api, client_request_id) =>
          api.discrepancies.resolveDiscrepancy({
            params: { id: discrepancy.id },
            body: { client_request_id, resolution, pin: admin.pin },
          }),
      }),
    ),
  );
};
