import { sql } from 'kysely';
import type { Database } from '../database/connection';

/** Commission earned and not yet posted. `distributorId` is null for the whole network. */
export async function getAccruedCommission(
  db: Database,
  distributorId: string | null,
): Promise<number> {
  const { total_minor } = await db
    .selectFrom('commission_accruals')
    .select(sql<number>`coalesce(sum(amount_minor), 0)`.as('total_minor'))
    .$if(distributorId !== null, builder =>
      builder.where('distributor_id', '=', distributorId),
    )
    .executeTakeFirstOrThrow();
  return total_minor;
}
