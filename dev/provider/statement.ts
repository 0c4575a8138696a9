import {
  getCurrencyUnitMinor,
  getDayStart,
  getNetworkDay,
  type NetworkSettings,
} from '@ramal/core';
import type { OrderStore } from './orderStore';

/** Writes the deliveries of `now`'s network day in the statement format of docs/provider-protocol.md. */
export function formatStatement(
  store: OrderStore,
  network: NetworkSettings,
  now: Date,
): string {
  const dayStart = getDayStart(
    getNetworkDay(now, network.time_zone),
    network.time_zone,
  );
  const lines = [...store.pastDeliveries, ...store.deliveries]
    .filter(delivery => delivery.delivered_at >= dayStart)
    .map(delivery => {
      const valueMinor = delivery.amount_minor * delivery.delivered_quantity;
      const value = valueMinor / getCurrencyUnitMinor(network);
      return [
        delivery.reference,
        delivery.delivered_at.toISOString(),
        value.toFixed(network.currency_decimals),
        store.getStatus(delivery.reference).status,
      ].join();
    });
  return ['reference,date,amount,status', ...lines, ''].join('\r\n');
}
