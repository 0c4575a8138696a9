import {
  ApiError,
  getCreditExposure,
  type Business,
  type UpdateBusinessBody,
} from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { notifyBusiness } from '../ledger/events';
import { getLockedWallet } from '../ledger/walletTransaction';
import { assertActivated, assertDistributor } from './businessAssertions';
import {
  auditChange,
  changeBusiness,
  updateColumns,
  type BusinessChange,
} from './businessChange';
import { getBusiness } from './businessQueries';
import { getBusinessState, getManagedBusiness } from './businessState';
import {
  assertWithinAllowance,
  createPinRequiredError,
  verifyPinForCredit,
} from './credit';
import { updateDetails, updateLoginEmail } from './updateDetails';

function assertAdmin({ user }: BusinessChange, field: string): void {
  if (user.role !== 'admin') {
    throw new ApiError('forbidden', `Only an admin sets ${field}`, { field });
  }
}

async function suspendBusiness(change: BusinessChange): Promise<void> {
  const { transaction, user, business } = change;
  assertActivated(business);
  const suspendedBy = user.role === 'admin' ? 'admin' : 'distributor';
  // An admin's suspension replaces a distributor's, and never the other way round.
  if (
    business.suspended_by === 'admin' ||
    business.suspended_by === suspendedBy
  ) {
    return;
  }

  await updateColumns(change, {
    status: 'suspended',
    suspended_by: suspendedBy,
  });
  await auditChange(change, 'business_suspended');
  if (business.status === 'active') {
    await notifyBusiness(transaction, business.id, {
      type: 'business_suspended',
      payload: {},
    });
  }
}

async function reactivateBusiness(change: BusinessChange): Promise<void> {
  const { transaction, user, business } = change;
  assertActivated(business);
  if (business.status === 'active') {
    return;
  }
  if (business.suspended_by === 'admin' && user.role !== 'admin') {
    throw new ApiError(
      'suspended_by_admin',
      `Business ${business.id} was suspended by an admin`,
    );
  }

  await updateColumns(change, { status: 'active', suspended_by: null });
  await auditChange(change, 'business_reactivated');
  await notifyBusiness(transaction, business.id, {
    type: 'business_reactivated',
    payload: {},
  });
}

async function updateCreditLimit(
  change: BusinessChange,
  limitMinor: number,
): Promise<void> {
  const { transaction, business } = change;
  const previousLimitMinor = business.credit_limit_minor;
  if (limitMinor === previousLimitMinor) {
    return;
  }

  if (business.parent_business_id) {
    const { balance_minor } = getLockedWallet(transaction, business.id);
    await assertWithinAllowance(
      transaction,
      business.parent_business_id,
      getCreditExposure(limitMinor, balance_minor) -
        getCreditExposure(previousLimitMinor, balance_minor),
    );
  }
  await updateColumns(change, { credit_limit_minor: limitMinor });
  await auditChange(change, 'business_updated', {
    credit_limit_minor: limitMinor,
    previous_credit_limit_minor: previousLimitMinor,
  });
}

async function promoteBusiness(change: BusinessChange): Promise<void> {
  const { transaction, business } = change;
  if (business.is_distributor) {
    return;
  }
  assertAdmin(change, 'is_distributor');

  await updateColumns(change, { is_distributor: true });
  await transaction.db
    .updateTable('users')
    .set({ role: 'distributor' })
    .where('business_id', '=', business.id)
    .execute();
  await auditChange(change, 'business_promoted');
}

/** An allowance below the credit in use is accepted; it only stops further grants. */
async function updateCreditAllowance(
  change: BusinessChange,
  allowanceMinor: number,
): Promise<void> {
  const { transaction, business } = change;
  if (allowanceMinor === business.credit_allowance_minor) {
    return;
  }
  assertAdmin(change, 'credit_allowance_minor');
  // Read again, because the same request may have promoted the business.
  assertDistributor(await getBusinessState(transaction.db, business.id));

  await updateColumns(change, { credit_allowance_minor: allowanceMinor });
  await auditChange(change, 'business_updated', {
    credit_allowance_minor: allowanceMinor,
    previous_credit_allowance_minor: business.credit_allowance_minor,
  });
}

async function applyFields(
  change: BusinessChange,
  body: UpdateBusinessBody,
): Promise<void> {
  await updateDetails(change, body);
  if (body.email !== undefined) {
    await updateLoginEmail(change, body.email);
  }
  if (body.credit_limit_minor !== undefined) {
    await updateCreditLimit(change, body.credit_limit_minor);
  }
  if (body.is_distributor) {
    await promoteBusiness(change);
  }
  if (body.credit_allowance_minor !== undefined) {
    await updateCreditAllowance(change, body.credit_allowance_minor);
  }
  if (body.status === 'suspended') {
    await suspendBusiness(change);
  }
  if (body.status === 'active') {
    await reactivateBusiness(change);
  }
}

/** Applies every field of `body` or none. */
export async function updateBusiness(
  context: ServerContext,
  user: SessionUser,
  businessId: string,
  body: UpdateBusinessBody,
): Promise<Business> {
  const business = await getManagedBusiness(context.db, user, businessId);
  const requestedLimitMinor = body.credit_limit_minor ?? 0;
  const shouldVerifyPin =
    body.pin !== undefined || requestedLimitMinor > business.credit_limit_minor;
  if (shouldVerifyPin) {
    await verifyPinForCredit(context, user, body.pin);
  }

  await changeBusiness(context, user, business, async change => {
    // A concurrent request may have lowered the limit, which makes this one a raise.
    if (
      !shouldVerifyPin &&
      requestedLimitMinor > change.business.credit_limit_minor
    ) {
      throw createPinRequiredError();
    }
    await applyFields(change, body);
  });
  return getBusiness(context.db, businessId);
}
