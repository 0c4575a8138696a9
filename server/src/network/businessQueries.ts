import type { Business } from '@ramal/core';
import type { Database } from '../database/connection';

/** Selects the API's business record. Callers filter on `businesses` and `wallets`. */
export function selectBusinesses(db: Database) {
  return db
    .selectFrom('businesses')
    .innerJoin('wallets', 'wallets.business_id', 'businesses.id')
    .select(query => [
      'businesses.id',
      'businesses.parent_business_id',
      'businesses.name',
      'businesses.tax_id',
      'businesses.contact_name',
      'businesses.phone',
      'businesses.city',
      'businesses.status',
      'businesses.suspended_by',
      'businesses.is_distributor',
      'businesses.credit_limit_minor',
      'businesses.credit_allowance_minor',
      'businesses.created_at',
      'wallets.balance_minor',
      'wallets.low_balance_threshold_minor',
      'wallets.event_sequence as version',
      query
        .selectFrom('businesses as parent')
        .select('parent.name')
        .whereRef('parent.id', '=', 'businesses.parent_business_id')
        .as('parent_name'),
      query
        .selectFrom('users')
        .select('users.email')
        .whereRef('users.business_id', '=', 'businesses.id')
        .where('users.status', 'in', ['invited', 'active'])
        .orderBy('users.created_at', 'desc')
        .limit(1)
        .as('email'),
      query
        .selectFrom('daily_sales')
        .select('daily_sales.last_sale_at')
        .whereRef('daily_sales.business_id', '=', 'businesses.id')
        .where('daily_sales.sale_count', '>', 0)
        .orderBy('daily_sales.day', 'desc')
        .limit(1)
        .as('last_sale_at'),
    ]);
}

/** Does not check scope. */
export function getBusiness(db: Database, id: string): Promise<Business> {
  return selectBusinesses(db)
    .where('businesses.id', '=', id)
    .executeTakeFirstOrThrow();
}
