import { buildSearchText, type Business } from '@ramal/core';
import { v7 as createUuid } from 'uuid';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';

/** 10,000 COP or 100.00 MXN: about one top-up. */
const DEFAULT_LOW_BALANCE_THRESHOLD_MINOR = 10_000;

export type NewBusiness = Pick<
  Business,
  | 'name'
  | 'tax_id'
  | 'city'
  | 'contact_name'
  | 'parent_business_id'
  | 'phone'
  | 'status'
  | 'is_distributor'
  | 'credit_limit_minor'
  | 'credit_allowance_minor'
>;

/** Inserts a business with an empty wallet and returns its id. `db` is a transaction. */
export async function insertBusiness(
  { clock, network }: ServerContext,
  db: Database,
  business: NewBusiness,
): Promise<string> {
  const id = createUuid();
  const now = clock.now();
  await db
    .insertInto('businesses')
    .values({
      ...business,
      id,
      search_text: buildSearchText(business),
      created_at: now,
    })
    .execute();
  await db
    .insertInto('wallets')
    .values({
      id: createUuid(),
      business_id: id,
      currency: network.currency,
      low_balance_threshold_minor: DEFAULT_LOW_BALANCE_THRESHOLD_MINOR,
      updated_at: now,
    })
    .execute();
  return id;
}
