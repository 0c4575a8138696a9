import type { BusinessDetail } from '@ramal/core/admin';
import { sql } from 'kysely';
import { LIVE_USER_STATUSES } from '../../accounts/users';
import { getAccruedCommission } from '../../commission/accruedCommission';
import type { Database } from '../../database/connection';
import { selectBusinesses } from '../businessQueries';
import { CREDIT_EXPOSURE_SUM } from '../credit';
import { createNotFoundError } from '../scope';

/** From the top-level distributor down to the business's parent. */
export async function listAncestors(
  db: Database,
  businessId: string,
): Promise<BusinessDetail['ancestors']> {
  const { rows } = await sql<BusinessDetail['ancestors'][number]>`
    WITH RECURSIVE path AS (
      SELECT id, name, parent_business_id, 0 AS distance FROM businesses WHERE id = ${businessId}
      UNION ALL
      SELECT parent.id, parent.name, parent.parent_business_id, path.distance + 1
      FROM path JOIN businesses parent ON parent.id = path.parent_business_id
    )
    SELECT id, name FROM path WHERE distance > 0 ORDER BY distance DESC`.execute(
    db,
  );
  return rows;
}

function getChildTotals(db: Database, businessId: string) {
  return db
    .selectFrom('businesses')
    .innerJoin('wallets', 'wallets.business_id', 'businesses.id')
    .select([
      sql<number>`count(*) FILTER (WHERE status <> 'removed')`.as(
        'child_count',
      ),
      CREDIT_EXPOSURE_SUM.as('credit_used_minor'),
    ])
    .where('parent_business_id', '=', businessId)
    .executeTakeFirstOrThrow();
}

export async function getBusinessDetail(
  db: Database,
  businessId: string,
): Promise<BusinessDetail> {
  const business = await selectBusinesses(db)
    .select(
      sql<BusinessDetail['owner_status']>`(
        SELECT status FROM users
        WHERE business_id = businesses.id AND status IN (${sql.join(LIVE_USER_STATUSES)})
        ORDER BY created_at DESC LIMIT 1
      )`.as('owner_status'),
    )
    .where('businesses.id', '=', businessId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const [childTotals, ancestors, commissionMinor] = await Promise.all([
    getChildTotals(db, businessId),
    listAncestors(db, businessId),
    getAccruedCommission(db, businessId),
  ]);
  return {
    ...business,
    ...childTotals,
    ancestors,
    accrued_commission_minor: commissionMinor,
  };
}
