import { sql } from 'kysely';
import { DAY_MS } from '../../server/src/clock';
import { START_TIME, type Simulation } from './simulation';

const OUTCOMES_QUERY = sql<{ name: string; row_count: number }>`
  SELECT 'sales: ' || CASE
    WHEN failure_reason = 'timeout' AND settled_at >= created_at + interval '24 hours'
      THEN 'refunded after 24 hours'
    WHEN delivered_quantity BETWEEN 1 AND quantity - 1 THEN 'partly delivered'
    ELSE concat_ws(', ', status, failure_reason)
  END AS name, count(*) AS row_count FROM sales GROUP BY 1
  UNION ALL SELECT 'sales on credit', count(*) FROM sales WHERE balance_after_minor < 0
  UNION ALL SELECT 'commission postings', count(*) FROM commissions
  UNION ALL SELECT concat('discrepancies: ', resolution), count(*) FROM discrepancies GROUP BY 1`;

/** Adds the counts that show which paths the run exercised. */
export async function recordOutcomeCounts({
  context,
  report,
}: Simulation): Promise<void> {
  const { rows } = await OUTCOMES_QUERY.execute(context.db);
  rows.forEach(row => report.incrementCount(row.name, row.row_count));

  const elapsedMs = context.clock.now().getTime() - Date.parse(START_TIME);
  report.incrementCount('simulated days', Math.floor(elapsedMs / DAY_MS));
}
