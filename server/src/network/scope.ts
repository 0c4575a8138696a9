/** Scope comes from the signed-in user alone. A record outside it is reported as not_found. */
import { ApiError, type Business } from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import type { Database } from '../database/connection';

type BusinessPosition = Pick<Business, 'id' | 'parent_business_id'>;

/** An admin manages every business; a distributor manages its direct children. */
export function canManageBusiness(
  user: SessionUser,
  business: BusinessPosition,
): boolean {
  return (
    user.role === 'admin' || business.parent_business_id === user.business_id
  );
}

function canViewBusiness(
  user: SessionUser,
  business: BusinessPosition,
): boolean {
  return business.id === user.business_id || canManageBusiness(user, business);
}

/** The same error for a missing record and for one outside the user's scope. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', "No such record in the caller's scope");
}

export async function assertCanViewBusiness(
  db: Database,
  user: SessionUser,
  businessId: string,
): Promise<void> {
  if (businessId === user.business_id) {
    return;
  }
  const business = await db
    .selectFrom('businesses')
    .select(['id', 'parent_business_id'])
    .where('id', '=', businessId)
    .executeTakeFirst();
  if (!business || !canViewBusiness(user, business)) {
    throw createNotFoundError();
  }
}
