import type { Sale } from '@ramal/core';

const REPEAT_WINDOW_MS = 5 * 60_000;

/** What the seller confirmed. `charged_minor` is the charge that they were shown. */
export type SaleOrder = Pick<
  Sale,
  | 'client_request_id'
  | 'product_id'
  | 'category_id'
  | 'operator_name'
  | 'product_name'
  | 'input_type'
  | 'target'
  | 'quantity'
  | 'amount_minor'
  | 'charged_minor'
  | 'created_at'
>;

/** An order that the server has not acknowledged, or has voided. */
type UnrecordedSale = SaleOrder &
  ({ status: 'in_doubt' } | { status: 'voided' });

/** A sale in any state that the phone can observe. */
export type SaleAttempt = Sale | UnrecordedSale;

export function isRecordedSale(attempt: SaleAttempt): attempt is Sale {
  return attempt.status !== 'in_doubt' && attempt.status !== 'voided';
}

export function isSettled({ status }: SaleAttempt): boolean {
  return status !== 'in_doubt' && status !== 'pending';
}

export function isFailed({ status }: SaleAttempt): boolean {
  return status === 'voided' || status === 'refunded';
}

export function hasPinCodes(attempt: SaleAttempt): boolean {
  return attempt.status === 'succeeded' && attempt.input_type === 'none';
}

/** The sale form's parameters for repeating `attempt`, without a number that the operator rejected. */
export function getRepeatSaleParams(attempt: SaleAttempt) {
  const isTargetInvalid =
    isRecordedSale(attempt) && attempt.failure_reason === 'invalid_number';
  return {
    productId: attempt.product_id,
    prefill: {
      target: isTargetInvalid ? null : attempt.target,
      amountMinor: attempt.amount_minor,
      quantity: attempt.quantity,
    },
  };
}

/** Returns the latest sale of the last 5 minutes with the product, target and amount of `order`. */
export function findRepeatedSale(
  order: SaleOrder,
  attempts: readonly SaleAttempt[],
  now: Date,
): SaleAttempt | undefined {
  // `attempts` can also hold an earlier, pending copy of a failed sale.
  const failedIds = attempts
    .filter(isFailed)
    .map(attempt => attempt.client_request_id);
  const ignoredIds = new Set([order.client_request_id, ...failedIds]);
  return attempts
    .filter(
      attempt =>
        !ignoredIds.has(attempt.client_request_id) &&
        attempt.product_id === order.product_id &&
        attempt.target === order.target &&
        attempt.amount_minor === order.amount_minor &&
        now.getTime() - Date.parse(attempt.created_at) < REPEAT_WINDOW_MS,
    )
    .sort(
      (left, right) =>
        Date.parse(right.created_at) - Date.parse(left.created_at),
    )[0];
}
