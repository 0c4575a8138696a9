import {
  addDays,
  getNetworkDay,
  SALES_CHART_DAY_COUNT,
  type DailySales,
} from '@ramal/core';
import type { ServerContext } from '../context';

/** Oldest first and ending today, with zeros for days without sales. Does not check scope. */
export async function listDailySales(
  { db, clock, network }: ServerContext,
  businessId: string,
): Promise<DailySales[]> {
  const today = getNetworkDay(clock.now(), network.time_zone);
  const firstDay = addDays(today, 1 - SALES_CHART_DAY_COUNT);
  const rows = await db
    .selectFrom('daily_sales')
    .select(['day', 'sale_count', 'face_value_minor'])
    .where('business_id', '=', businessId)
    .where('day', '>=', firstDay)
    .execute();

  const rowsByDay = new Map(rows.map(row => [row.day, row]));
  return Array.from({ length: SALES_CHART_DAY_COUNT }, (_, index) => {
    const day = addDays(firstDay, index);
    return rowsByDay.get(day) ?? { day, sale_count: 0, face_value_minor: 0 };
  });
}
