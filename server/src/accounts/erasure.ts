/** The job that erases the people whose deletion requests are due. Amounts and ids stay. */
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { appendEvent } from '../ledger/events';
import { eraseBusinessData, eraseMentions } from './businessErasure';
import { ERASURE_DELAY_MS, getErasureDueTime } from './deletion';
import { revokeAccess } from './sessions';
import { hashEmail } from './signInAttempts';
import { LIVE_USER_STATUSES, type User } from './users';
import { runUserTransaction } from './userTransaction';

const BATCH_SIZE = 100;

async function erasePersonalData(
  context: ServerContext,
  db: Database,
  user: User,
): Promise<void> {
  await db
    .updateTable('users')
    .set({
      status: 'erased',
      display_name: '',
      phone: '',
      email: '',
      locale: null,
      password_hash: null,
      pin_hash: null,
      pin_failed_count: 0,
      pin_locked_until: null,
    })
    .where('id', '=', user.id)
    .execute();
  await revokeAccess(db, user.id);
  for (const table of [
    'mail_outbox',
    'notice_reads',
    'notifications',
  ] as const) {
    await db.deleteFrom(table).where('user_id', '=', user.id).execute();
  }
  const emailHash = hashEmail(context, user.email);
  for (const table of ['sign_in_attempts', 'code_requests'] as const) {
    await db.deleteFrom(table).where('email_hash', '=', emailHash).execute();
  }
}

/** Extends the request to the person's earlier, removed accounts and returns their ids. */
async function scheduleEarlierAccounts(
  db: Database,
  user: User,
): Promise<string[]> {
  const accounts = await db
    .updateTable('users')
    .set({ deletion_requested_at: user.deletion_requested_at })
    .where('email', '=', user.email)
    .where('status', '=', 'removed')
    .returning('id')
    .execute();
  return accounts.map(account => account.id);
}

async function hasLiveUser(db: Database, businessId: string): Promise<boolean> {
  const liveUser = await db
    .selectFrom('users')
    .select('id')
    .where('business_id', '=', businessId)
    .where('status', 'in', LIVE_USER_STATUSES)
    .executeTakeFirst();
  return liveUser !== undefined;
}

async function eraseAccount(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const earlierAccountIds = await runUserTransaction(
    context,
    userId,
    async transaction => {
      const { db, now, user, business } = transaction;
      // Another server or a cancellation may have come first.
      if (
        user.status === 'erased' ||
        !user.deletion_requested_at ||
        getErasureDueTime(user.deletion_requested_at) > now
      ) {
        return [];
      }
      await erasePersonalData(context, db, user);
      if (business) {
        if (await hasLiveUser(db, business.id)) {
          await eraseMentions(db, business, user);
        } else {
          await eraseBusinessData(db, business.id);
        }
        await appendEvent(transaction, business.id, 'business', business.id);
      }
      await recordAuditEntry(transaction, {
        actorUserId: null,
        action: 'account_erased',
        businessId: user.business_id,
        subjectId: userId,
      });
      return scheduleEarlierAccounts(db, user);
    },
  );
  for (const accountId of earlierAccountIds) {
    await eraseAccount(context, accountId);
  }
}

export async function eraseDueAccounts(context: ServerContext): Promise<void> {
  const cutoff = subMilliseconds(context.clock.now(), ERASURE_DELAY_MS);
  const dueUsers = await context.db
    .selectFrom('users')
    .select('id')
    .where('deletion_requested_at', '<=', cutoff.toISOString())
    .where('status', '<>', 'erased')
    .orderBy('deletion_requested_at')
    .limit(BATCH_SIZE)
    .execute();
  for (const { id } of dueUsers) {
    await eraseAccount(context, id).catch(error =>
      context.logger.error({ err: error, userId: id }, 'Erasure failed'),
    );
  }
}
