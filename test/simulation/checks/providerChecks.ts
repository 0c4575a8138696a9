/** Compares the sales with the provider's own logs. */
import { DAY_MS } from '../../../server/src/clock';
import type { Simulation } from '../simulation';

export async function checkProviderLogs({
  context,
  provider,
  report,
}: Simulation): Promise<void> {
  const sales = await context.db.selectFrom('sales').selectAll().execute();
  const unorderedSales = new Map(sales.map(sale => [sale.reference, sale]));
  for (const order of provider.orders) {
    const sale = unorderedSales.get(order.reference);
    unorderedSales.delete(order.reference);
    if (
      sale?.target !== order.target ||
      sale.amount_minor !== order.amount_minor ||
      sale.quantity !== order.quantity
    ) {
      report.addViolation(
        'each order is received once and matches a sale',
        order,
      );
    }
  }

  const deliveries = new Map(
    provider.deliveries.map(delivery => [delivery.reference, delivery]),
  );
  for (const sale of sales) {
    const delivery = deliveries.get(sale.reference);
    const ageMs =
      Date.parse(sale.settled_at ?? '') - Date.parse(sale.created_at);
    const hasTimedOut = sale.failure_reason === 'timeout' && ageMs >= DAY_MS;
    if (
      sale.delivered_quantity !== (delivery?.delivered_quantity ?? 0) &&
      !hasTimedOut
    ) {
      report.addViolation('charges match the delivery log', { sale, delivery });
    }
  }
}
