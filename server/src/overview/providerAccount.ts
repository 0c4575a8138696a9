/** Tracks the network's balance with the provider, and alerts the admins when it runs out. */
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { runOnOneServer } from '../jobs/runOnOneServer';
import { queueEmptyAccountMail } from './providerAccountMail';

const SCHEDULE = { name: 'provider_balance', intervalMs: MINUTE_MS };
/** Bounds the mail when a provider refuses orders while it reports enough funds. */
const MIN_MAIL_INTERVAL_MS = HOUR_MS;

async function markAccountEmpty(
  context: ServerContext,
  db: Database,
  requiredMinor: number,
): Promise<void> {
  const now = context.clock.now();
  const account = await db
    .updateTable('provider_account')
    .set({ empty_since: now, required_minor: requiredMinor })
    .where('empty_since', 'is', null)
    .returning('mailed_at')
    .executeTakeFirst();
  if (!account) {
    return;
  }
  context.logger.error({ requiredMinor }, 'Provider account is empty');
  const mailCutoff = subMilliseconds(now, MIN_MAIL_INTERVAL_MS).toISOString();
  if (account.mailed_at === null || account.mailed_at <= mailCutoff) {
    await db.updateTable('provider_account').set({ mailed_at: now }).execute();
    await queueEmptyAccountMail(context, db);
  }
}

/**
 * Raises the alert, unless it is already raised, until the balance reaches `requiredMinor`.
 * Never rejects, so that it cannot prevent a sale's refund.
 */
export async function reportEmptyAccount(
  context: ServerContext,
  requiredMinor: number,
): Promise<void> {
  try {
    await context.db
      .transaction()
      .execute(db => markAccountEmpty(context, db, requiredMinor));
  } catch (error) {
    context.logger.error({ err: error }, 'Provider account alert failed');
  }
}

async function storeProviderBalance(context: ServerContext): Promise<void> {
  const { db, clock, provider } = context;
  const requestedAt = clock.now().toISOString();
  const balanceMinor = await provider.getAccountBalance();
  await db
    .updateTable('provider_account')
    .set({ balance_minor: balanceMinor, checked_at: requestedAt })
    .execute();
  if (balanceMinor <= 0) {
    await reportEmptyAccount(context, 1);
    return;
  }
  // A balance requested before the alert was raised does not clear it.
  await db
    .updateTable('provider_account')
    .set({ empty_since: null })
    .where('empty_since', '<=', requestedAt)
    .where('required_minor', '<=', balanceMinor)
    .execute();
}

export function refreshProviderBalance(context: ServerContext): Promise<void> {
  return runOnOneServer(context, SCHEDULE, () => storeProviderBalance(context));
}

export function getProviderAccount(db: Database) {
  return db
    .selectFrom('provider_account')
    .select(['balance_minor', 'checked_at', 'empty_since'])
    .executeTakeFirstOrThrow();
}
