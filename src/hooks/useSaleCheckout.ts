import {
  ApiError,
  getErrorDetails,
  priceSale,
  type ErrorCode,
  type Product,
  type ValidSaleInput,
} from '@ramal/core';
import type { QueryKey } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ACCOUNT_QUERY_KEY } from '../services/queries/account';
import { CATALOG_QUERY_KEY } from '../services/queries/catalog';
import { WALLET_QUERY_KEY } from '../services/queries/wallet';
import type { SaleOrder } from '../services/sales/saleOrder';
import { useRuntime } from './useRuntime';
import { useSaleTracker } from './useSaleTracker';
import { useSession } from './useSession';

/** The cached data that each refusal proves to be out of date. */
const STALE_QUERY_KEYS: Partial<Record<ErrorCode, QueryKey>> = {
  insufficient_balance: WALLET_QUERY_KEY,
  suspended: ACCOUNT_QUERY_KEY,
  pin_locked: ACCOUNT_QUERY_KEY,
  not_found: CATALOG_QUERY_KEY,
  unavailable: CATALOG_QUERY_KEY,
  price_changed: CATALOG_QUERY_KEY,
  invalid_number: CATALOG_QUERY_KEY,
  invalid_amount: CATALOG_QUERY_KEY,
};

export interface Checkout {
  phase: 'reviewing' | 'sending' | 'sent';
  /** Fixed when the review starts, so that the charge sent is the charge shown. */
  order: SaleOrder;
  /** The charge shown before the server reported a new price. */
  previousChargedMinor?: number;
  /** Why the last attempt was refused. */
  error?: unknown;
}

function applyRefusal(order: SaleOrder, error: unknown): Checkout {
  const chargedMinor = getErrorDetails(error).charged_minor;
  return chargedMinor === undefined
    ? { phase: 'reviewing', order, error }
    : {
        phase: 'reviewing',
        order: { ...order, charged_minor: chargedMinor },
        previousChargedMinor: order.charged_minor,
      };
}

/** Takes valid input through its review and sends it once. `checkout` is null until a review starts. */
export function useSaleCheckout(product: Product) {
  const { clock } = useRuntime();
  const { queryClient } = useSession();
  const tracker = useSaleTracker();
  const [checkout, setCheckout] = useState<Checkout | null>(null);
  // A ref, because a second tap can arrive before the next render.
  const isSubmitted = useRef(false);

  function startReview({
    target,
    amountMinor,
    quantity,
  }: ValidSaleInput): void {
    if (isSubmitted.current) {
      return;
    }
    const order: SaleOrder = {
      client_request_id: createUuid(),
      product_id: product.id,
      category_id: product.category_id,
      operator_name: product.operator_name,
      product_name: product.name,
      input_type: product.input_type,
      target,
      quantity,
      amount_minor: amountMinor,
      charged_minor: priceSale(product, amountMinor, quantity).chargedMinor,
      created_at: clock.getServerTime().toISOString(),
    };
    setCheckout({ phase: 'reviewing', order });
  }

  function cancelReview(): void {
    if (!isSubmitted.current) {
      setCheckout(null);
    }
  }

  async function submitOrder(): Promise<void> {
    if (!checkout || isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    const order = {
      ...checkout.order,
      created_at: clock.getServerTime().toISOString(),
    };
    setCheckout({ ...checkout, phase: 'sending', error: undefined });
    try {
      await tracker.submitSale(order);
      setCheckout({ phase: 'sent', order });
    } catch (error) {
      isSubmitted.current = false;
      setCheckout(applyRefusal(order, error));
      const queryKey =
        error instanceof ApiError && STALE_QUERY_KEYS[error.code];
      if (queryKey) {
        await queryClient.invalidateQueries({ queryKey });
      }
    }
  }

  return { checkout, startReview, cancelReview, submitOrder };
}
