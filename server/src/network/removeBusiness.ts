import { ApiError, type Business } from '@ramal/core';
import { sql } from 'kysely';
import type { SessionUser } from '../accounts/sessions';
import { cancelOpenRequest } from '../balanceRequests/decideRequest';
import { getAccruedCommission } from '../commission/accruedCommission';
import type { ServerContext } from '../context';
import { getLockedWallet } from '../ledger/walletTransaction';
import {
  auditChange,
  changeBusiness,
  updateColumns,
  type BusinessChange,
} from './businessChange';
import { getBusiness } from './businessQueries';
import { getManagedBusiness } from './businessState';
import { disconnectUsers, removeBusinessUsers } from './businessUsers';

/** In the order in which they are reported. */
const REFUSAL_CODES = [
  'has_balance',
  'has_debt',
  'has_unsettled_sales',
  'has_unposted_commission',
  'has_children',
] as const;

async function assertRemovable({
  transaction,
  business: { id },
}: BusinessChange): Promise<void> {
  const { balance_minor } = getLockedWallet(transaction, id);
  const openItems = await transaction.db
    .selectNoFrom([
      sql<boolean>`EXISTS (
        SELECT FROM sales WHERE business_id = ${id} AND settled_at IS NULL
      )`.as('has_unsettled_sales'),
      sql<boolean>`EXISTS (
        SELECT FROM businesses WHERE parent_business_id = ${id} AND status <> 'removed'
      )`.as('has_children'),
    ])
    .executeTakeFirstOrThrow();
  const commissionMinor = await getAccruedCommission(transaction.db, id);

  const conditions = {
    has_balance: balance_minor > 0,
    has_debt: balance_minor < 0,
    has_unposted_commission: commissionMinor !== 0,
    ...openItems,
  };
  const code = REFUSAL_CODES.find(candidate => conditions[candidate]);
  if (code) {
    throw new ApiError(code, `Business ${id} cannot be removed: ${code}`);
  }
}

export async function removeBusiness(
  context: ServerContext,
  user: SessionUser,
  businessId: string,
): Promise<Business> {
  const business = await getManagedBusiness(context.db, user, businessId);
  // A repeated request succeeds, because a phone may resend it after a lost response.
  if (business.status === 'removed') {
    return getBusiness(context.db, businessId);
  }

  const userIds = await changeBusiness(
    context,
    user,
    business,
    async change => {
      await assertRemovable(change);
      await cancelOpenRequest(change.transaction, businessId, user.id);
      await updateColumns(change, {
        status: 'removed',
        suspended_by: null,
        credit_limit_minor: 0,
        credit_allowance_minor: 0,
      });
      await auditChange(change, 'business_removed');
      return removeBusinessUsers(change.transaction, businessId);
    },
  );
  disconnectUsers(context, userIds);
  return getBusiness(context.db, businessId);
}
