/** The callers of the access matrix, the network that they belong to, and the shape of a row. */
import type { ErrorCode } from '@ramal/core';
import type { fullContract } from '../../dev/apiClient';
import { buildSaleRequest, PIN_PRODUCT } from '../support/fixtures';
import {
  buildTransferRequest,
  requestBalance,
} from '../support/networkFixtures';
import type { TestServer } from '../support/testServer';

/** In calling order: a caller that may change the owner's records comes after those that may not. */
export const CALLER_NAMES = [
  'nobody',
  'unrelated',
  'sibling',
  'grandparent',
  'owner',
  'parent',
  'admin',
] as const;

/**
 * `sees_owner` is a success whose response holds the owner's business id, user id or e-mail,
 * and `ok` is a success whose response holds none of them.
 */
type Outcome = 'sees_owner' | 'ok' | ErrorCode;

type Outcomes = Record<(typeof CALLER_NAMES)[number], Outcome>;

/**
 * grandparent > parent > owner and sibling, which are shops. `unrelated` is another top-level
 * distributor. The owner has received a transfer, sold a PIN and has an open balance request.
 */
export async function createScenario(server: TestServer) {
  const grandparent = await server.createDistributor({
    balance_minor: 1_000_000,
  });
  const parent = await server.createDistributor({
    parent_business_id: grandparent.businessId,
    balance_minor: 1_000_000,
  });
  const [owner, sibling, unrelated, admin, product] = await Promise.all([
    server.createShop({ parent_business_id: parent.businessId }),
    server.createShop({
      parent_business_id: parent.businessId,
      balance_minor: 50_000,
    }),
    server.createDistributor({ balance_minor: 50_000 }),
    server.createAdmin(),
    server.createProduct(PIN_PRODUCT),
  ]);
  const transferRequest = buildTransferRequest(parent, owner, 100_000);
  await parent.api.transfers.createTransfer(transferRequest);
  await requestBalance(owner);

  return {
    server,
    /** Has no token. Its other fields only fill request bodies. */
    nobody: { ...admin, token: '', api: server.api },
    unrelated,
    sibling,
    grandparent,
    owner,
    parent,
    admin,
    product,
    transferRequest,
    sale: await owner.api.sales.createSale(buildSaleRequest(product)),
  };
}

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

export type Caller = Scenario['admin'];

export interface AccessRow {
  expected: Outcomes;
  /** Sends a valid request, addressed to the owner's records if the route can address any. */
  sendRequest(caller: Caller, scenario: Scenario): Promise<unknown>;
}

export type AccessRows<Resource extends keyof typeof fullContract> = Record<
  keyof (typeof fullContract)[Resource],
  AccessRow
>;

function createSignedInOutcomes(outcome: Outcome): Outcomes {
  return {
    nobody: 'unauthorized',
    unrelated: outcome,
    sibling: outcome,
    grandparent: outcome,
    owner: outcome,
    parent: outcome,
    admin: outcome,
  };
}

export const SIGNED_IN = createSignedInOutcomes('ok');
export const PUBLIC: Outcomes = { ...SIGNED_IN, nobody: 'ok' };
export const NO_USER = createSignedInOutcomes('unauthorized');
export const NOT_FOUND = createSignedInOutcomes('not_found');

/** Each caller gets its own records. */
export const OWN_RECORDS: Outcomes = { ...SIGNED_IN, owner: 'sees_owner' };
export const OWN_WALLET: Outcomes = { ...OWN_RECORDS, admin: 'forbidden' };

export const OWNER_AND_MANAGERS: Outcomes = {
  ...NOT_FOUND,
  owner: 'sees_owner',
  parent: 'sees_owner',
  admin: 'sees_owner',
};
/** As OWNER_AND_MANAGERS, for a response that holds no ids. */
export const VIEWERS: Outcomes = {
  ...NOT_FOUND,
  owner: 'ok',
  parent: 'ok',
  admin: 'ok',
};
export const MANAGERS: Outcomes = { ...OWNER_AND_MANAGERS, owner: 'forbidden' };
export const NO_SELLERS: Outcomes = {
  ...SIGNED_IN,
  sibling: 'forbidden',
  owner: 'forbidden',
};

export const ADMIN: Outcomes = {
  ...createSignedInOutcomes('forbidden'),
  admin: 'ok',
};
export const ADMIN_SEES_OWNER: Outcomes = { ...ADMIN, admin: 'sees_owner' };
