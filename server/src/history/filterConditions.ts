/** History's filters as SQL conditions. `matchesTransactionFilters` is the clients' equivalent. */
import {
  parseTransactionSearch,
  type NetworkSettings,
  type SaleStatus,
  type TransactionFilters,
  type TransactionSearch,
  type TransactionType,
} from '@ramal/core';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { matchCreationDays } from '../database/timeFilters';

type Condition = RawBuilder<SqlBool>;
type OptionalCondition = Condition | '' | null | undefined;

const SALE_STATUS_CONDITIONS: Record<SaleStatus, Condition> = {
  pending: sql`sales.settled_at IS NULL`,
  succeeded: sql`sales.status = 'succeeded'`,
  refunded: sql`sales.status = 'refunded'`,
};

export function matchAll(conditions: OptionalCondition[]): Condition {
  return sql`(${sql.join([sql`true`, ...conditions.filter(Boolean)], sql` AND `)})`;
}

function matchAny(conditions: OptionalCondition[]): Condition {
  return sql`(${sql.join([sql`false`, ...conditions.filter(Boolean)], sql` OR `)})`;
}

export function matchWallet(businessId: string): Condition {
  return sql`wallet_id = (SELECT id FROM wallets WHERE business_id = ${businessId})`;
}

/** A range, because the planner underestimates LIKE. ':' is the character after '9'. */
function matchTargetPrefix(digits: string): Condition {
  return sql`(sales.target >= ${digits} AND sales.target < ${`${digits}:`})`;
}

function matchSaleSearch({
  saleReference,
  targetPrefixes,
  targetSuffix,
}: TransactionSearch): Condition {
  return matchAny([
    saleReference && sql`sales.reference = ${saleReference}`,
    targetSuffix && sql`right(sales.target, 4) = ${targetSuffix}`,
    ...targetPrefixes.map(matchTargetPrefix),
  ]);
}

function matchMovementSearch(
  type: TransactionType,
  search: TransactionSearch,
  businessId: string | undefined,
): Condition {
  switch (type) {
    case 'refund': {
      const saleIds = sql`SELECT id FROM sales WHERE ${matchAll([
        sql`sales.refunded_minor > 0`,
        businessId && sql`sales.business_id = ${businessId}`,
        matchSaleSearch(search),
      ])}`;
      // With IN, a short prefix makes the planner read the whole network's entries for one business.
      return businessId
        ? sql`txn_id = ANY(ARRAY(${saleIds}))`
        : sql`txn_id IN (${saleIds})`;
    }
    case 'deposit':
      return sql`txn_id IN (SELECT id FROM deposits WHERE
        ltrim(upper(regexp_replace(reference, '[^0-9A-Za-z]', '', 'g')), '0') = ${search.slipReference})`;
    default:
      return sql`false`;
  }
}

/**
 * With `=`, the planner drops `column` from ORDER BY and may then serve a large business
 * from the network's time index, which is slow once that business stops selling.
 */
function matchOwner(column: string, id: string): Condition {
  return sql`${sql.ref(column)} = ANY(${[id]})`;
}

/** The condition on the `sales` table for every filter except `type`. */
export function matchSales(
  filters: TransactionFilters,
  network: NetworkSettings,
): Condition {
  const { business_id, status, q } = filters;
  const search = q && parseTransactionSearch(q, network.calling_code);
  return matchAll([
    business_id && matchOwner('sales.business_id', business_id),
    matchCreationDays('sales', filters, network.time_zone),
    status && SALE_STATUS_CONDITIONS[status],
    search &&
      matchAny([
        matchSaleSearch(search),
        ...search.providerReferences.map(
          text => sql<SqlBool>`sales.provider_ref = ${text}`,
        ),
      ]),
  ]);
}

/** The condition on the `ledger_entries` of `type`. `walletId` belongs to `filters.business_id`. */
export function matchMovements(
  type: TransactionType,
  walletId: string | undefined,
  filters: TransactionFilters,
  network: NetworkSettings,
): Condition {
  const { business_id, status = 'succeeded', q } = filters;
  if (status !== 'succeeded') {
    return sql`false`;
  }
  return matchAll([
    walletId && matchOwner('wallet_id', walletId),
    matchCreationDays('ledger_entries', filters, network.time_zone),
    q &&
      matchMovementSearch(
        type,
        parseTransactionSearch(q, network.calling_code),
        business_id,
      ),
  ]);
}
