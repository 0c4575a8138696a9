import { buildSearchText } from '@ramal/core';
import { LIVE_USER_STATUSES } from '../accounts/users';
import type { ServerContext } from '../context';
import { appendEvent } from '../ledger/events';
import type { WalletTransaction } from '../ledger/walletTransaction';
import type { BusinessState } from './businessState';
import { inviteUser, type Invitee } from './invitations';

/**
 * Ends the access of a business's users and frees their e-mails. Returns their ids,
 * for `disconnectUsers` after the commit.
 */
export async function removeBusinessUsers(
  { db }: WalletTransaction,
  businessId: string,
): Promise<string[]> {
  const users = await db
    .updateTable('users')
    .set({ status: 'removed', password_hash: null, pin_hash: null })
    .where('business_id', '=', businessId)
    .where('status', 'in', LIVE_USER_STATUSES)
    .returning(['id', 'deletion_requested_at'])
    .execute();

  for (const { id, deletion_requested_at } of users) {
    await db.deleteFrom('sessions').where('user_id', '=', id).execute();
    await db.deleteFrom('one_time_codes').where('user_id', '=', id).execute();
    // The confirmation of a deletion request must still be sent; other mail holds a code that is now void.
    if (!deletion_requested_at) {
      await db.deleteFrom('mail_outbox').where('user_id', '=', id).execute();
    }
  }
  return users.map(user => user.id);
}

/** Closes the live connections of users whose sessions were deleted. */
export function disconnectUsers(
  { changes }: ServerContext,
  userIds: readonly string[],
): void {
  for (const userId of userIds) {
    changes.publish(`user:${userId}`);
  }
}

/** Removes a business's users and invites a new owner. Its balance and status stay as they are. */
export async function replaceOwner(
  context: ServerContext,
  transaction: WalletTransaction,
  business: BusinessState,
  owner: Omit<Invitee, 'role' | 'business_id'>,
): Promise<{ userId: string; removedUserIds: string[] }> {
  const removedUserIds = await removeBusinessUsers(transaction, business.id);
  const userId = await inviteUser(context, transaction.db, {
    ...owner,
    role: business.is_distributor ? 'distributor' : 'seller',
    business_id: business.id,
  });

  const contact = { contact_name: owner.display_name, phone: owner.phone };
  await transaction.db
    .updateTable('businesses')
    .set({
      ...contact,
      search_text: buildSearchText({ ...business, ...contact }),
    })
    .where('id', '=', business.id)
    .execute();
  await appendEvent(transaction, business.id, 'business', business.id);
  return { userId, removedUserIds };
}
