import { getCurrencyUnitMinor, type CurrencySettings } from '@ramal/core';
import type { OrderStore } from './orderStore';

/** Writes every delivery in the statement format of docs/provider-protocol.md. */
export function formatStatement(
  store: OrderStore,
  currency: CurrencySettings,
): string {
  const lines = store.deliveries.map(delivery => {
    const valueMinor = delivery.amount_minor * delivery.delivered_quantity;
    const value = valueMinor / getCurrencyUnitMinor(currency);
    return [
      delivery.reference,
      delivery.delivered_at.toISOString(),
      value.toFixed(currency.currency_decimals),
      store.getStatus(delivery.reference).status,
    ].join();
  });
  return ['reference,date,amount,status', ...lines, ''].join('\r\n');
}
