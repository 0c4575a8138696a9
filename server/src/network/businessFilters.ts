/** Conditions on `businesses` joined with `wallets`. */
import { parseBusinessSearch, type BusinessFilters } from '@ramal/core';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import type { Tables } from '../database/tables';

type Condition = Expression<SqlBool>;

const where = expressionBuilder<Tables, 'businesses' | 'wallets'>();

export const IS_LOW_ON_BALANCE = where.and([
  where('businesses.status', '=', 'active'),
  where(
    'wallets.balance_minor',
    '<',
    where.ref('wallets.low_balance_threshold_minor'),
  ),
]);

const BALANCE_CONDITIONS = {
  low: IS_LOW_ON_BALANCE,
  owing: where('wallets.balance_minor', '<', 0),
};

const KIND_CONDITIONS = {
  top_level: where('businesses.parent_business_id', 'is', null),
  distributor: where('businesses.is_distributor', '=', true),
  shop: where('businesses.is_distributor', '=', false),
};

function buildContainsCondition(text: string): Condition {
  const escapedText = text.replace(/[\\%_]/g, '\\$&');
  return where('businesses.search_text', 'like', `%${escapedText}%`);
}

function buildSearchCondition(searchText: string): Condition {
  return where.or(
    parseBusinessSearch(searchText).map(terms =>
      where.and(terms.map(buildContainsCondition)),
    ),
  );
}

/** Always limited to the businesses that `user` manages. */
export function buildBusinessFilter(
  user: SessionUser,
  query: BusinessFilters = {},
): Condition {
  const conditions: Condition[] = [
    query.status
      ? where('businesses.status', '=', query.status)
      : where('businesses.status', '<>', 'removed'),
  ];
  if (user.role !== 'admin') {
    conditions.push(
      where('businesses.parent_business_id', '=', user.business_id),
    );
  }
  if (query.parent_business_id) {
    conditions.push(
      where('businesses.parent_business_id', '=', query.parent_business_id),
    );
  }
  if (query.balance) {
    conditions.push(BALANCE_CONDITIONS[query.balance]);
  }
  if (query.kind) {
    conditions.push(KIND_CONDITIONS[query.kind]);
  }
  if (query.q) {
    conditions.push(buildSearchCondition(query.q));
  }
  return where.and(conditions);
}
