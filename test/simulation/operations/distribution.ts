/** What distributors do to their businesses. The admin sometimes acts in their place. */
import type {
  BalanceRequest,
  ErrorCode,
  UpdateBusinessBody,
} from '@ramal/core';
import type { Random } from '../../../dev/random';
import { callApi } from '../apiCalls';
import { submitMoneyRequest } from '../moneyRequests';
import type { Actor, ChildActor } from '../network';
import type { Action, Simulation } from '../simulation';

/** `not_found` is the response about a shop that has moved to another distributor. */
const MANAGER_REFUSALS: ErrorCode[] = ['not_found', 'suspended'];

function pickManager(
  { network }: Simulation,
  random: Random,
  child: ChildActor,
): Actor {
  return random.nextBoolean(0.1) ? network.admin : child.parent;
}

export const transferOrReclaimBalance: Action = (simulation, random) => {
  const child = random.pickItem(simulation.network.children);
  const actor = pickManager(simulation, random, child);
  const isReclaim = random.nextBoolean(0.3);
  const [sender, receiver] = isReclaim
    ? [child, child.parent]
    : [child.parent, child];
  const body = {
    from_business_id: sender.businessId,
    to_business_id: receiver.businessId,
    amount_minor: random.nextInteger(1, isReclaim ? 80_000 : 200_000),
    pin: actor.pin,
  };
  return submitMoneyRequest(simulation, random, {
    operation: 'transfer',
    actor,
    expectedRefusals: [...MANAGER_REFUSALS, 'insufficient_balance'],
    send: (api, client_request_id) =>
      api.transfers.createTransfer({ body: { ...body, client_request_id } }),
    resolve: async (api, client_request_id) =>
      (await api.transfers.resolveTransfer({ body: { client_request_id } }))
        .transfer,
  });
};

type Decision = (
  simulation: Simulation,
  random: Random,
  child: ChildActor,
  request: BalanceRequest,
) => Promise<unknown>;

const approveRequest: Decision = (simulation, random, child, { id }) => {
  const actor = pickManager(simulation, random, child);
  return submitMoneyRequest(simulation, random, {
    operation: 'approval',
    actor,
    expectedRefusals: [
      ...MANAGER_REFUSALS,
      'insufficient_balance',
      'request_already_decided',
    ],
    send: (api, client_request_id) =>
      api.balanceRequests.approveBalanceRequest({
        params: { id },
        body: { client_request_id, pin: actor.pin },
      }),
    resolve: async (api, client_request_id) =>
      (
        await api.balanceRequests.resolveApproval({
          body: { client_request_id },
        })
      ).request,
  });
};

const rejectRequest: Decision = (simulation, random, child, { id }) =>
  callApi(simulation, random, {
    actor: pickManager(simulation, random, child),
    expectedRefusals: [...MANAGER_REFUSALS, 'request_already_decided'],
    send: api =>
      api.balanceRequests.rejectBalanceRequest({ params: { id }, body: {} }),
  });

const cancelRequest: Decision = (simulation, random, child, { id }) =>
  callApi(simulation, random, {
    actor: child,
    expectedRefusals: ['request_already_decided'],
    send: api => api.balanceRequests.cancelBalanceRequest({ params: { id } }),
  });

/** A business asks for balance, and up to three decisions race on its latest request. */
export const requestBalance: Action = async (simulation, random) => {
  const child = random.pickItem(simulation.network.children);
  const body = { amount_minor: random.nextInteger(1, 200_000) };
  await callApi(simulation, random, {
    actor: child,
    expectedRefusals: [...MANAGER_REFUSALS, 'request_already_open'],
    send: api => api.balanceRequests.createBalanceRequest({ body }),
  });
  const outcome = await callApi(simulation, random, {
    actor: child,
    send: api =>
      api.balanceRequests.listBalanceRequests({
        query: { direction: 'outgoing', status: 'open' },
      }),
  });
  const request = outcome.status === 'accepted' && outcome.result.items[0];
  if (request) {
    const decisions = Array.from({ length: random.nextInteger(1, 3) }, () =>
      random.pickItem([
        approveRequest,
        approveRequest,
        approveRequest,
        rejectRequest,
        cancelRequest,
      ]),
    );
    await Promise.all(
      decisions.map(decide => decide(simulation, random, child, request)),
    );
  }
};

function updateBusiness(
  simulation: Simulation,
  random: Random,
  {
    actor,
    child,
    body,
  }: { actor: Actor; child: ChildActor; body: UpdateBusinessBody },
) {
  return callApi(simulation, random, {
    actor,
    expectedRefusals: [
      ...MANAGER_REFUSALS,
      'credit_allowance_exceeded',
      'suspended_by_admin',
    ],
    send: api =>
      api.businesses.updateBusiness({ params: { id: child.businessId }, body }),
  });
}

export const changeCreditLimit: Action = (simulation, random) => {
  const child = random.pickItem(simulation.network.children);
  const actor = pickManager(simulation, random, child);
  const body = {
    credit_limit_minor: random.nextInteger(0, 4) * 40_000,
    pin: actor.pin,
  };
  return updateBusiness(simulation, random, { actor, child, body });
};

/** The suspension lasts for one request, so that it races with the sales in flight. */
export const suspendBusiness: Action = async (simulation, random) => {
  const child = random.pickItem(simulation.network.children);
  const actor = pickManager(simulation, random, child);
  await updateBusiness(simulation, random, {
    actor,
    child,
    body: { status: 'suspended' },
  });
  await updateBusiness(simulation, random, {
    actor,
    child,
    body: { status: 'active' },
  });
};
