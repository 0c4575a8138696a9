import { randomBytes, randomUUID } from 'node:crypto';
import {
  ApiError,
  buildTimeline,
  canAfford,
  CATEGORY_IDS,
  createSaleReference,
  getBalanceChange,
  matchesTransactionFilters,
  priceSale,
  SALE_FIELD_ERROR_CODES,
  SALE_REFERENCE_LENGTH,
  validateSaleInput,
  type CreateSaleBody,
  type Sale,
} from '@ramal/core';
import {
  buildWallet,
  getCatalogVersion,
  getRecord,
  getTimestamp,
  listTransactions,
  postEntry,
  postMovement,
  type MemoryState,
  type MemoryUser,
} from './state';
import type { MemoryHandlers } from './types';

const SALE_RESPONSE_TIMEOUT_MS = 10_000;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

function debitSale(
  state: MemoryState,
  { account, business }: MemoryUser,
  body: CreateSaleBody,
): Sale {
  const product = getRecord(state.products, body.product_id);
  const input = validateSaleInput(product, body, state.network.calling_code);
  if (account.pin_locked_until && account.pin_locked_until > getTimestamp()) {
    throw new ApiError('pin_locked', 'The transaction PIN is locked');
  }
  if (business.status !== 'active') {
    throw new ApiError('suspended', 'The business is not active');
  }
  if (!product.available) {
    throw new ApiError('unavailable', 'The product is unavailable');
  }
  if (!input.ok) {
    throw new ApiError(SALE_FIELD_ERROR_CODES[input.field], input.error);
  }
  const { chargedMinor } = priceSale(
    product,
    input.amountMinor,
    input.quantity,
  );
  if ((body.expected_charged_minor ?? chargedMinor) !== chargedMinor) {
    throw new ApiError(
      'price_changed',
      'The charge differs from expected_charged_minor',
      { charged_minor: chargedMinor },
    );
  }
  if (!canAfford(business, chargedMinor)) {
    throw new ApiError(
      'insufficient_balance',
      'The charge exceeds the balance plus the credit limit',
    );
  }
  const sale: Sale = {
    ...postEntry(state, business, -chargedMinor),
    type: 'sale',
    client_request_id: body.client_request_id,
    user_id: account.id,
    reference: createSaleReference(randomBytes(SALE_REFERENCE_LENGTH)),
    product_id: product.id,
    category_id: product.category_id,
    operator_name: product.operator_name,
    product_name: product.name,
    input_type: product.input_type,
    target: input.target,
    quantity: input.quantity,
    delivered_quantity: null,
    amount_minor: input.amountMinor,
    charged_minor: chargedMinor,
    refunded_minor: 0,
    status: 'pending',
    provider_ref: null,
    failure_reason: null,
    settled_at: null,
    version: 1,
  };
  state.transactions.unshift(sale);
  state.salesByRequestId.set(body.client_request_id, sale);
  return sale;
}

function settleSale(
  state: MemoryState,
  { business }: MemoryUser,
  sale: Sale,
): void {
  const { failure, maxDeliveredQuantity } = state.provider;
  const deliveredQuantity = failure
    ? 0
    : Math.min(sale.quantity, maxDeliveredQuantity);
  sale.status = failure ? 'refunded' : 'succeeded';
  sale.failure_reason = failure;
  sale.delivered_quantity = deliveredQuantity;
  sale.refunded_minor =
    (sale.charged_minor / sale.quantity) * (sale.quantity - deliveredQuantity);
  sale.settled_at = getTimestamp();
  sale.version += 1;
  business.version += 1;
  if (sale.refunded_minor > 0) {
    const { id, reference, operator_name, category_id, refunded_minor } = sale;
    postMovement(state, business, {
      type: 'refund',
      kind: 'sale_refund',
      txn_id: id,
      amount_minor: refunded_minor,
      reference,
      operator_name,
      category_id,
    });
  }
  if (sale.input_type === 'none') {
    state.pinCodesBySaleId.set(
      sale.id,
      Array.from({ length: deliveredQuantity }, () => ({ code: randomUUID() })),
    );
  }
}

export const saleHandlers: MemoryHandlers<'sales'> &
  MemoryHandlers<'catalog'> &
  MemoryHandlers<'wallet'> &
  MemoryHandlers<'transactions'> = {
  getWallet: ({ state, user }) => buildWallet(state, user.business),

  getCatalog: ({ state }) => ({
    version: getCatalogVersion(state),
    categories: CATEGORY_IDS.map((id, sort) => ({ id, name: id, sort })),
    products: state.products,
  }),

  getMostSoldProducts({ state, user }) {
    const soldIds = listTransactions(state, user.business).flatMap(item =>
      item.type === 'sale' ? item.product_id : [],
    );
    const countSales = (productId: string) =>
      soldIds.filter(id => id === productId).length;
    return {
      product_ids: [...new Set(soldIds)].sort(
        (left, right) => countSales(right) - countSales(left),
      ),
    };
  },

  async createSale({ state, user, body }) {
    const original = state.salesByRequestId.get(body.client_request_id);
    if (original === null) {
      throw new ApiError('request_voided', 'client_request_id is voided');
    }
    if (original) {
      return original;
    }
    const sale = debitSale(state, user, body);
    const { delayMs } = state.provider;
    const settlement = waitForDelay(delayMs).then(() =>
      settleSale(state, user, sale),
    );
    await (delayMs < SALE_RESPONSE_TIMEOUT_MS
      ? settlement
      : waitForDelay(SALE_RESPONSE_TIMEOUT_MS));
    return sale;
  },

  resolveSale({ state, body }) {
    const sale = state.salesByRequestId.get(body.client_request_id) ?? null;
    state.salesByRequestId.set(body.client_request_id, sale);
    return { sale };
  },

  revealPinCodes({ state, user, params }) {
    const sale = getRecord(listTransactions(state, user.business), params.id);
    return { pins: state.pinCodesBySaleId.get(sale.id) ?? [] };
  },

  listTransactions: ({ state, user, query }) => ({
    items: state.transactions.filter(item =>
      matchesTransactionFilters(
        item,
        { business_id: user.business.id, ...query },
        state.network,
      ),
    ),
    next_cursor: null,
  }),

  getTransaction({ state, user, params }) {
    const transactions = listTransactions(state, user.business);
    const transaction = getRecord(transactions, params.id);
    const entries = transactions
      .filter(
        item =>
          item === transaction ||
          (item.type === 'refund' && item.txn_id === params.id),
      )
      .map(item => ({
        ...item,
        kind: item.type === 'sale' ? item.type : item.kind,
        amount_minor: getBalanceChange(item),
      }))
      .reverse();
    return {
      ...transaction,
      business_name: user.business.name,
      created_by_name: user.account.display_name,
      ledger_entries: entries,
      timeline: buildTimeline(transaction, entries),
    };
  },
};
