import { ApiError, type Business, type CreateBusinessBody } from '@ramal/core';
import type { CreateDistributorBody } from '@ramal/core/admin';
import type { AdminUser, SessionUser } from '../accounts/sessions';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runWalletTransaction } from '../ledger/walletTransaction';
import { assertActive, assertDistributor } from './businessAssertions';
import { getBusiness } from './businessQueries';
import { getBusinessState } from './businessState';
import { assertWithinAllowance, verifyPinForCredit } from './credit';
import { insertBusiness, type NewBusiness } from './insertBusiness';
import { inviteUser } from './invitations';
import { parsePhone } from './parsePhone';
import { createNotFoundError } from './scope';

type NetworkPosition = Pick<
  NewBusiness,
  'parent_business_id' | 'is_distributor' | 'credit_allowance_minor'
>;

/** Writes the pending business, its owner's invitation and the audit entry. Returns the business's id. */
async function insertInvitedBusiness(
  context: ServerContext,
  db: Database,
  user: SessionUser,
  body: CreateBusinessBody,
  position: NetworkPosition,
): Promise<string> {
  const { name, tax_id, contact_name, city, credit_limit_minor } = body;
  const phone = parsePhone(context, body.phone);
  const businessId = await insertBusiness(context, db, {
    ...position,
    name,
    tax_id,
    contact_name,
    phone,
    city,
    credit_limit_minor,
    status: 'pending_activation',
  });
  await inviteUser(context, db, {
    role: position.is_distributor ? 'distributor' : 'seller',
    business_id: businessId,
    display_name: contact_name,
    phone,
    email: body.email,
    locale: body.locale ?? user.locale,
  });
  await recordAuditEntry(
    { db, now: context.clock.now() },
    {
      actorUserId: user.id,
      action: 'business_created',
      businessId,
      details: {
        credit_limit_minor,
        credit_allowance_minor: position.credit_allowance_minor,
      },
    },
  );
  return businessId;
}

function getParentId(user: SessionUser, body: CreateBusinessBody): string {
  const parentId = body.parent_business_id ?? user.business_id;
  if (!parentId) {
    throw new ApiError(
      'invalid_request',
      'parent_business_id is required of an admin',
      { field: 'parent_business_id' },
    );
  }
  if (user.role !== 'admin' && parentId !== user.business_id) {
    throw createNotFoundError();
  }
  return parentId;
}

export async function createChildBusiness(
  context: ServerContext,
  user: SessionUser,
  body: CreateBusinessBody,
): Promise<Business> {
  const parentId = getParentId(user, body);
  if (body.credit_limit_minor > 0) {
    await verifyPinForCredit(context, user, body.pin);
  }

  const businessId = await runWalletTransaction(
    context,
    [parentId],
    async transaction => {
      const parent = await getBusinessState(transaction.db, parentId);
      assertDistributor(parent);
      assertActive(parent);
      await assertWithinAllowance(
        transaction,
        parentId,
        body.credit_limit_minor,
      );
      return insertInvitedBusiness(context, transaction.db, user, body, {
        parent_business_id: parentId,
        is_distributor: false,
        credit_allowance_minor: 0,
      });
    },
  );
  context.changes.publish(`business:${businessId}`);
  return getBusiness(context.db, businessId);
}

export async function createTopLevelDistributor(
  context: ServerContext,
  admin: AdminUser,
  body: CreateDistributorBody,
): Promise<Business> {
  if (body.credit_limit_minor > 0) {
    await verifyPinForCredit(context, admin, body.pin);
  }
  const businessId = await context.db.transaction().execute(db =>
    insertInvitedBusiness(context, db, admin, body, {
      parent_business_id: null,
      is_distributor: true,
      credit_allowance_minor: body.credit_allowance_minor,
    }),
  );
  return getBusiness(context.db, businessId);
}
