import { addDays, getNetworkDay, SALES_CHART_DAY_COUNT } from '@ramal/core';
import type { Alert, Overview } from '@ramal/core/admin';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { listRecordAlerts } from './alerts';
import { findLedgerCheck } from './ledgerCheck';
import { getProviderAccount } from './providerAccount';

const NO_SALES = { sale_count: 0, refunded_count: 0, face_value_minor: 0 };

async function getNetworkSales({ db, clock, network }: ServerContext) {
  const today = getNetworkDay(clock.now(), network.time_zone);
  const firstDay = addDays(today, 1 - SALES_CHART_DAY_COUNT);
  const rows = await db
    .selectFrom('daily_sales')
    .select([
      'day',
      sql<number>`sum(sale_count)`.as('sale_count'),
      sql<number>`sum(refunded_count)`.as('refunded_count'),
      sql<number>`sum(face_value_minor)`.as('face_value_minor'),
    ])
    .where('day', '>=', firstDay)
    .groupBy('day')
    .execute();
  const getDaySales = (day: string) =>
    rows.find(row => row.day === day) ?? { day, ...NO_SALES };
  return {
    today: getDaySales(today),
    yesterday: getDaySales(addDays(today, -1)),
    days: Array.from({ length: SALES_CHART_DAY_COUNT }, (_, index) =>
      getDaySales(addDays(firstDay, index)),
    ),
  };
}

function getBalanceTotals(db: Database) {
  return db
    .selectNoFrom([
      sql<number>`(SELECT count(*) FROM businesses WHERE status <> 'removed')`.as(
        'business_count',
      ),
      sql<number>`(SELECT coalesce(sum(balance_minor), 0) FROM wallets)`.as(
        'balance_minor',
      ),
    ])
    .executeTakeFirstOrThrow();
}

export async function getOverview(context: ServerContext): Promise<Overview> {
  const { db } = context;
  const [{ today, yesterday, days }, recordAlerts] = await Promise.all([
    getNetworkSales(context),
    listRecordAlerts(context),
  ]);
  const ledgerCheck = await findLedgerCheck(db);
  const { balance_minor, checked_at, empty_since } =
    await getProviderAccount(db);

  const alerts: Alert[] = [];
  if (ledgerCheck && !ledgerCheck.is_balanced) {
    alerts.push({ type: 'ledger_unbalanced', ...ledgerCheck });
  }
  if (empty_since) {
    alerts.push({ type: 'provider_empty', since: empty_since });
  } else if (checked_at && balance_minor < yesterday.face_value_minor) {
    alerts.push({
      type: 'provider_low',
      daily_sales_minor: yesterday.face_value_minor,
    });
  }

  return {
    today,
    days,
    ...(await getBalanceTotals(db)),
    ledger_check: ledgerCheck ?? null,
    provider_account: checked_at ? { balance_minor, checked_at } : null,
    alerts: [...alerts, ...recordAlerts],
  };
}
