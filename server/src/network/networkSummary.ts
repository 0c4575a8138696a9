import {
  getNetworkDay,
  type DailySales,
  type NetworkSummary,
} from '@ramal/core';
import { sql } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import { getAccruedCommission } from '../commission/accruedCommission';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { buildBusinessFilter, IS_LOW_ON_BALANCE } from './businessFilters';
import { selectBusinesses } from './businessQueries';
import { CREDIT_EXPOSURE_SUM } from './credit';
import { selectBusinessTotals } from './listBusinesses';

const LOW_BALANCE_PREVIEW_COUNT = 3;

/** `distributorId` is null for the whole network. Includes businesses removed since their sales. */
async function getSalesOfDay(
  db: Database,
  distributorId: string | null,
  day: string,
): Promise<DailySales> {
  const totals = await db
    .selectFrom('daily_sales')
    .select([
      sql<number>`coalesce(sum(sale_count), 0)`.as('sale_count'),
      sql<number>`coalesce(sum(face_value_minor), 0)`.as('face_value_minor'),
    ])
    .where('day', '=', day)
    .$if(distributorId !== null, builder =>
      builder
        .innerJoin('businesses', 'businesses.id', 'daily_sales.business_id')
        .where('businesses.parent_business_id', '=', distributorId),
    )
    .executeTakeFirstOrThrow();
  return { day, ...totals };
}

/** `distributorId` is null for the sum of every distributor's allowance. */
async function getCreditAllowance(
  db: Database,
  distributorId: string | null,
): Promise<number> {
  const { total_minor } = await db
    .selectFrom('businesses')
    .select(
      sql<number>`coalesce(sum(credit_allowance_minor), 0)`.as('total_minor'),
    )
    .$if(distributorId !== null, builder =>
      builder.where('id', '=', distributorId),
    )
    .executeTakeFirstOrThrow();
  return total_minor;
}

function getBalanceTotals(db: Database, user: SessionUser) {
  return selectBusinessTotals(db, buildBusinessFilter(user))
    .select([
      CREDIT_EXPOSURE_SUM.as('credit_used_minor'),
      sql<number>`coalesce(sum(greatest(-wallets.balance_minor, 0)), 0)`.as(
        'debt_minor',
      ),
      sql<number>`count(*) FILTER (WHERE ${IS_LOW_ON_BALANCE})`.as(
        'low_balance_count',
      ),
    ])
    .executeTakeFirstOrThrow();
}

function listLowestBalances(db: Database, user: SessionUser) {
  return selectBusinesses(db)
    .where(buildBusinessFilter(user, { balance: 'low' }))
    .orderBy('wallets.balance_minor')
    .orderBy('businesses.id')
    .limit(LOW_BALANCE_PREVIEW_COUNT)
    .execute();
}

export async function getNetworkSummary(
  { db, clock, network }: ServerContext,
  user: SessionUser,
): Promise<NetworkSummary> {
  const day = getNetworkDay(clock.now(), network.time_zone);
  const [totals, today, commissionMinor, allowanceMinor, lowestBalances] =
    await Promise.all([
      getBalanceTotals(db, user),
      getSalesOfDay(db, user.business_id, day),
      getAccruedCommission(db, user.business_id),
      getCreditAllowance(db, user.business_id),
      listLowestBalances(db, user),
    ]);
  return {
    ...totals,
    today,
    accrued_commission_minor: commissionMinor,
    credit_allowance_minor: allowanceMinor,
    low_balance_businesses: lowestBalances,
  };
}
