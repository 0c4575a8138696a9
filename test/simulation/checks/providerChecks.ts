/** Compares the sales with the provider's own logs. */
import { sql } from 'kysely';
import type { Simulation } from '../simulation';

interface ChargedSale {
  reference: string;
  target: string | null;
  amount_minor: number;
  quantity: number;
  charged_minor: number;
  /** What the ledger took for the sale, after refunds and its discrepancies' adjustments. */
  paid_minor: number;
  was_refunded_after_24_hours: boolean | null;
  has_discrepancy: boolean;
  has_write_off: boolean | null;
}

const CHARGED_SALES_QUERY = sql<ChargedSale>`
  WITH totals AS (SELECT txn_id, sum(amount_minor) AS amount_minor FROM ledger_entries GROUP BY 1)
  SELECT s.reference, s.target, s.amount_minor, s.quantity, s.charged_minor,
    -sale_total.amount_minor - coalesce(sum(adjustment.amount_minor), 0) AS paid_minor,
    s.failure_reason = 'timeout' AND s.settled_at >= s.created_at + interval '24 hours'
      AS was_refunded_after_24_hours,
    count(d.id) > 0 AS has_discrepancy, bool_or(d.resolution = 'write_off') AS has_write_off
  FROM sales s
  LEFT JOIN totals sale_total ON sale_total.txn_id = s.id
  LEFT JOIN discrepancies d ON d.sale_id = s.id
  LEFT JOIN totals adjustment ON adjustment.txn_id = d.id
  GROUP BY s.id, sale_total.amount_minor`;

function checkOrders(
  { provider, report }: Simulation,
  sales: ChargedSale[],
): void {
  const unmatchedSales = new Map(sales.map(sale => [sale.reference, sale]));
  for (const order of provider.orders) {
    const sale = unmatchedSales.get(order.reference);
    unmatchedSales.delete(order.reference);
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
}

function checkDeliveries(
  { provider, report, reversedOrders }: Simulation,
  sales: ChargedSale[],
): void {
  const deliveredQuantities = new Map(
    provider.deliveries
      .filter(({ reference }) => !reversedOrders.has(reference))
      .map(delivery => [delivery.reference, delivery.delivered_quantity]),
  );
  for (const sale of sales) {
    const deliveredQuantity = deliveredQuantities.get(sale.reference) ?? 0;
    const expectedMinor =
      (sale.charged_minor / sale.quantity) * deliveredQuantity;
    if (sale.paid_minor !== expectedMinor && !sale.has_write_off) {
      report.addViolation('charges match the delivery log', {
        sale,
        deliveredQuantity,
      });
    }
    if (
      sale.has_discrepancy &&
      !sale.was_refunded_after_24_hours &&
      !reversedOrders.has(sale.reference)
    ) {
      report.addViolation(
        'only a reversal or a 24-hour refund leads to a discrepancy',
        { sale, deliveredQuantity },
      );
    }
  }
}

export async function checkProviderLogs(simulation: Simulation): Promise<void> {
  const { rows } = await CHARGED_SALES_QUERY.execute(simulation.context.db);
  checkOrders(simulation, rows);
  checkDeliveries(simulation, rows);
}
