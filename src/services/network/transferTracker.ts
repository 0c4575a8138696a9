/** Sends transfers, reclaims and approvals at most once, and keeps the outcomes of those that were in doubt. */

import type { BalanceRequest, Transfer } from '@ramal/core';
import { memoizeByKey } from '../../utils/memoizeByKey';
import { createStore, type ReadonlyStore } from '../../utils/store';
import type { AppServices } from '../appServices';
import { createInDoubtRequestStore } from '../inDoubtRequests';
import { cacheBalanceRequest } from '../queries/balanceRequests';
import { BUSINESSES_QUERY_KEY } from '../queries/businesses';
import { TRANSACTIONS_QUERY_KEY } from '../queries/transactions';
import { WALLET_QUERY_KEY } from '../queries/wallet';
import type { Session } from '../session/session';

export type TransferDirection = 'transfer' | 'reclaim';

export type TransferOrder = {
  client_request_id: string;
  parent_business_id: string;
  /** The child's id and name. */
  business_id: string;
  business_name: string;
  amount_minor: number;
} & (
  | { kind: TransferDirection; note: string }
  | { kind: 'approval'; balance_request_id: string }
);

interface OrderResult {
  transfer?: Transfer;
  request?: BalanceRequest;
}

interface TransferResolution {
  order: TransferOrder;
  /** Null if the request id was voided, so that no balance moved. */
  result: OrderResult | null;
}

export interface TransferTracker {
  inDoubtOrders: ReadonlyStore<readonly TransferOrder[]>;
  /** The outcomes of orders that were in doubt, until the user dismisses them. */
  resolutions: ReadonlyStore<readonly TransferResolution[]>;
  dismissResolutions(businessId: string): void;
  /** Resolves with null if the order is in doubt. Rejects only if no balance moved. */
  submitOrder(order: TransferOrder, pin: string): Promise<OrderResult | null>;
}

async function sendOrder(
  services: AppServices,
  order: TransferOrder,
  pin: string,
): Promise<OrderResult> {
  const { client_request_id, parent_business_id, business_id } = order;
  if (order.kind === 'approval') {
    const request = await services.balanceRequests.approveBalanceRequest({
      params: { id: order.balance_request_id },
      body: { client_request_id, pin },
    });
    return { request };
  }

  const isReclaim = order.kind === 'reclaim';
  const transfer = await services.transfers.createTransfer({
    body: {
      client_request_id,
      from_business_id: isReclaim ? business_id : parent_business_id,
      to_business_id: isReclaim ? parent_business_id : business_id,
      amount_minor: order.amount_minor,
      note: order.note,
      pin,
    },
  });
  return { transfer };
}

async function resolveOrder(
  services: AppServices,
  { kind, client_request_id }: TransferOrder,
): Promise<OrderResult | null> {
  const body = { client_request_id };
  if (kind === 'approval') {
    const { request } = await services.balanceRequests.resolveApproval({
      body,
    });
    return request && { request };
  }
  const { transfer } = await services.transfers.resolveTransfer({ body });
  return transfer && { transfer };
}

function createTransferTracker(
  session: Session,
  isOnline: ReadonlyStore<boolean>,
): TransferTracker {
  const { services, queryClient } = session;
  const resolutions = createStore<readonly TransferResolution[]>([]);

  function cacheResult(result: OrderResult): void {
    if (result.request) {
      cacheBalanceRequest(queryClient, result.request);
    }
    for (const queryKey of [
      WALLET_QUERY_KEY,
      BUSINESSES_QUERY_KEY,
      TRANSACTIONS_QUERY_KEY,
    ]) {
      void queryClient.invalidateQueries({ queryKey });
    }
  }

  function dismissResolutions(businessId: string): void {
    resolutions.setValue(
      resolutions
        .getValue()
        .filter(({ order }) => order.business_id !== businessId),
    );
  }

  const orderStore = createInDoubtRequestStore<TransferOrder, OrderResult>({
    session,
    isOnline,
    storageKey: 'inDoubtTransfers',
    resolveRequest: order => resolveOrder(services, order),
    onResolved(order, result) {
      if (result) {
        cacheResult(result);
      }
      resolutions.setValue([...resolutions.getValue(), { order, result }]);
    },
  });

  return {
    inDoubtOrders: orderStore.requests,
    resolutions,
    dismissResolutions,
    async submitOrder(order, pin) {
      dismissResolutions(order.business_id);
      const result = await orderStore.sendRequest(order, () =>
        sendOrder(services, order, pin),
      );
      if (result) {
        cacheResult(result);
      }
      return result;
    },
  };
}

export const getTransferTracker = memoizeByKey(createTransferTracker);
