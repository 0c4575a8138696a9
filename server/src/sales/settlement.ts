/** Decides what a provider's response means for a sale. Null leaves the sale pending. */
import type { FailureReason, PinCode, Sale } from '@ramal/core';
import type {
  DeliveredOutcome,
  OrderOutcome,
  ProviderFailureReason,
  StatusOutcome,
} from '../provider/provider';
import { NOT_FOUND_GRACE_MS, SETTLEMENT_TIMEOUT_MS } from './schedule';

export interface Settlement {
  deliveredQuantity: number;
  pins: PinCode[];
  providerRef: string | null;
  failureReason: FailureReason | null;
}

/** A seller is never told about the network's own account with the provider. */
const FAILURE_REASONS: Record<ProviderFailureReason, FailureReason> = {
  invalid_number: 'invalid_number',
  operator_unavailable: 'operator_unavailable',
  out_of_stock: 'out_of_stock',
  account_empty: 'operator_unavailable',
  expired: 'timeout',
};

function createFailure(failureReason: FailureReason): Settlement {
  return { deliveredQuantity: 0, pins: [], providerRef: null, failureReason };
}

/** A delivery that does not fit the order is treated like an unreadable response. */
function createDelivery(
  sale: Sale,
  { deliveredQuantity, pins, providerRef }: DeliveredOutcome,
): Settlement | null {
  const isPinSale = sale.input_type === 'none';
  if (
    deliveredQuantity < 1 ||
    deliveredQuantity > sale.quantity ||
    (isPinSale && pins.length !== deliveredQuantity)
  ) {
    return null;
  }
  return {
    deliveredQuantity,
    pins: isPinSale ? pins : [],
    providerRef,
    failureReason: null,
  };
}

function interpretOutcome(
  sale: Sale,
  outcome: OrderOutcome | StatusOutcome,
  ageMs: number,
): Settlement | null {
  switch (outcome.status) {
    case 'delivered':
      return createDelivery(sale, outcome);
    case 'failed':
      return createFailure(FAILURE_REASONS[outcome.reason]);
    case 'reversed':
      return createFailure('reversed');
    case 'not_sent':
      return createFailure('operator_unavailable');
    case 'not_found':
      return ageMs >= NOT_FOUND_GRACE_MS ? createFailure('timeout') : null;
    case 'pending':
    case 'unknown':
      return null;
  }
}

/** `ageMs` is the sale's age when the provider was asked, not when it responded. */
export function decideSettlement(
  sale: Sale,
  outcome: OrderOutcome | StatusOutcome,
  ageMs: number,
): Settlement | null {
  const settlement = interpretOutcome(sale, outcome, ageMs);
  if (!settlement && ageMs >= SETTLEMENT_TIMEOUT_MS) {
    return createFailure('timeout');
  }
  return settlement;
}
