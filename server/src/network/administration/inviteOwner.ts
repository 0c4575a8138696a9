/** Replacing an owner transfers control of the business's balance, so it is confirmed like a money action. */
import type { Business } from '@ramal/core';
import type { InviteOwnerBody } from '@ramal/core/admin';
import type { AdminUser } from '../../accounts/sessions';
import { verifyTransactionPin } from '../../accounts/transactionPin';
import { getUser, type User } from '../../accounts/users';
import { recordAuditEntry } from '../../audit/auditLog';
import type { ServerContext } from '../../context';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../../ledger/clientRequests';
import { runWalletTransaction } from '../../ledger/walletTransaction';
import { createNotActiveError } from '../businessAssertions';
import { getBusiness } from '../businessQueries';
import { getBusinessState } from '../businessState';
import { disconnectUsers, replaceOwner } from '../businessUsers';
import { parsePhone } from '../parsePhone';

async function executeInvitation(
  context: ServerContext,
  request: ClientRequest,
  businessId: string,
  body: InviteOwnerBody,
): Promise<User> {
  const admin = request.user;
  await verifyTransactionPin(context, admin.id, body.pin);

  const { userId, removedUserIds } = await runWalletTransaction(
    context,
    [businessId],
    async transaction => {
      const business = await getBusinessState(transaction.db, businessId);
      if (business.status === 'removed') {
        throw createNotActiveError(business);
      }
      const replacement = await replaceOwner(context, transaction, business, {
        display_name: body.contact_name,
        phone: body.phone,
        email: body.email,
        locale: body.locale ?? admin.locale,
      });
      await claimClientRequest(transaction.db, request, replacement.userId);
      await recordAuditEntry(transaction, {
        actorUserId: admin.id,
        action: 'owner_invited',
        businessId,
        subjectId: replacement.userId,
      });
      return replacement;
    },
  );
  disconnectUsers(context, removedUserIds);
  return getUser(context.db, userId);
}

export async function inviteOwner(
  context: ServerContext,
  admin: AdminUser,
  businessId: string,
  body: InviteOwnerBody,
): Promise<Business> {
  const phone = parsePhone(context, body.phone);
  const request: ClientRequest = {
    user: admin,
    clientRequestId: body.client_request_id,
    operation: 'owner_invitation',
  };
  await executeOnce(
    context.db,
    request,
    {
      loadResult: userId => getUser(context.db, userId),
      matchesRequest: owner =>
        owner.business_id === businessId &&
        owner.email === body.email &&
        owner.display_name === body.contact_name &&
        owner.phone === phone,
    },
    () => executeInvitation(context, request, businessId, { ...body, phone }),
  );
  return getBusiness(context.db, businessId);
}
