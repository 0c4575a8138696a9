/** Edits to a business's contact details and to its pending invitation. */
import { ApiError, buildSearchText, type Business } from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import {
  auditChange,
  changeBusiness,
  updateColumns,
  type BusinessChange,
} from './businessChange';
import { getBusiness } from './businessQueries';
import { getManagedBusiness } from './businessState';
import {
  findInvitedUser,
  rethrowAsEmailTaken,
  sendInvitation,
} from './invitations';
import { parsePhone } from './parsePhone';

const DETAIL_FIELDS = [
  'name',
  'tax_id',
  'contact_name',
  'phone',
  'city',
] as const;

type Details = Pick<Business, (typeof DETAIL_FIELDS)[number]>;

export async function updateDetails(
  change: BusinessChange,
  fields: Partial<Details>,
): Promise<void> {
  const { context, transaction, business } = change;
  const details: Details = {
    name: fields.name ?? business.name,
    tax_id: fields.tax_id ?? business.tax_id,
    contact_name: fields.contact_name ?? business.contact_name,
    phone:
      fields.phone === undefined
        ? business.phone
        : parsePhone(context, fields.phone),
    city: fields.city ?? business.city,
  };
  const changedFields = DETAIL_FIELDS.filter(
    field => details[field] !== business[field],
  );
  if (changedFields.length === 0) {
    return;
  }

  await updateColumns(change, {
    ...details,
    search_text: buildSearchText(details),
  });
  await transaction.db
    .updateTable('users')
    .set({ display_name: details.contact_name, phone: details.phone })
    .where('business_id', '=', business.id)
    .where('status', '=', 'invited')
    .execute();
  await auditChange(change, 'business_updated', { fields: changedFields });
}

/** Readdresses the invitation. After activation that would transfer the account, so it is refused. */
export async function updateLoginEmail(
  change: BusinessChange,
  email: string,
): Promise<void> {
  const { context, transaction, user, business } = change;
  const { db } = transaction;
  if (email === (await getBusiness(db, business.id)).email) {
    return;
  }

  const invitee = await findInvitedUser(db, business.id);
  const mayReaddress =
    business.status === 'pending_activation' || user.role === 'admin';
  if (!invitee || !mayReaddress) {
    throw new ApiError('email_locked', 'email is fixed after activation', {
      field: 'email',
    });
  }

  await db
    .updateTable('users')
    .set({ email })
    .where('id', '=', invitee.id)
    .execute()
    .catch(rethrowAsEmailTaken);
  await sendInvitation(context, db, invitee.id);
  await auditChange(change, 'invitation_resent', { fields: ['email'] });
}

export async function resendInvitation(
  context: ServerContext,
  user: SessionUser,
  businessId: string,
): Promise<Business> {
  const business = await getManagedBusiness(context.db, user, businessId);
  await changeBusiness(context, user, business, async change => {
    const { db } = change.transaction;
    const invitee = await findInvitedUser(db, businessId);
    if (!invitee) {
      throw new ApiError(
        'no_invitation',
        `Business ${businessId} has no invited user`,
      );
    }
    await sendInvitation(context, db, invitee.id);
    await auditChange(change, 'invitation_resent');
  });
  return getBusiness(context.db, businessId);
}
