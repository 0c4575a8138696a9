import { formatSaleTarget } from '@ramal/core';
import type { TFunction } from 'i18next';
import {
  isFailed,
  type SaleAttempt,
  type SaleOrder,
} from '../services/sales/saleOrder';
import type { Formatters } from './formatters';

/** Formats `$10,000 to 310 555 0142` or `2 PINs · $60,000`. */
export function describeOrder(
  order: SaleOrder,
  t: TFunction,
  { formatMoney }: Formatters,
): string {
  const amount = formatMoney(order.amount_minor * order.quantity);
  const target = formatSaleTarget(order);
  return target === null
    ? `${t('sale.pinCount', { count: order.quantity })} · ${amount}`
    : t('sale.amountToTarget', { amount, target });
}

/** Names the state of `attempt`: `Top-up sent`, `3 of 5 PINs sold`, `Processing` or `Sale failed`. */
export function describeOutcome(attempt: SaleAttempt, t: TFunction): string {
  if (attempt.status !== 'succeeded') {
    return t(
      isFailed(attempt) ? 'sale.result.failed' : 'sale.result.processing',
    );
  }
  if (attempt.input_type !== 'none') {
    return t(`sale.result.succeeded.${attempt.input_type}`);
  }
  const { quantity } = attempt;
  const delivered = attempt.delivered_quantity ?? quantity;
  return delivered < quantity
    ? t('sale.result.partlySold', { delivered, quantity })
    : t('sale.result.pinsSold', { count: quantity });
}
