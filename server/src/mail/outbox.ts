/** Mail is queued in the transaction that causes it, and sent by a job until it is accepted. */
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Selectable } from 'kysely';
import { v7 as createUuid } from 'uuid';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import type { Tables } from '../database/tables';
import { decryptText, encryptText } from '../security/encryption';
import { createKeyedHash } from '../security/keyedHash';
import type { MailMessage } from './mailer';
import { renderMail, type MailContent } from './renderMail';

const BATCH_SIZE = 10;
const DEFAULT_LIFETIME_MS = 14 * DAY_MS;
/** How long a claimed message is hidden from other servers, should this one crash. */
const CLAIM_DURATION_MS = 2 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

interface OutgoingMail {
  recipient: { id: string; email: string };
  content: MailContent;
  /** When the message becomes useless, such as its code's expiry. */
  expiresAt?: Date;
}

function deriveOutboxKey({ settings }: ServerContext): Buffer {
  return Buffer.from(createKeyedHash(settings.secretKey, ['outbox']), 'hex');
}

export async function queueMail(
  context: ServerContext,
  db: Database,
  { recipient, content, expiresAt }: OutgoingMail,
): Promise<void> {
  const id = createUuid();
  const now = context.clock.now();
  const message: MailMessage = { to: recipient.email, ...renderMail(content) };
  const key = deriveOutboxKey(context);
  await db
    .insertInto('mail_outbox')
    .values({
      id,
      user_id: recipient.id,
      message_encrypted: encryptText(key, JSON.stringify(message), id),
      next_attempt_at: now,
      expires_at: expiresAt ?? addMilliseconds(now, DEFAULT_LIFETIME_MS),
    })
    .execute();
}

function claimDueMail({ db, clock }: ServerContext) {
  const now = clock.now();
  return db
    .with('due', query =>
      query
        .selectFrom('mail_outbox')
        .select('id')
        .where('next_attempt_at', '<=', now.toISOString())
        .orderBy('next_attempt_at')
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('mail_outbox')
    .from('due')
    .set({ next_attempt_at: addMilliseconds(now, CLAIM_DURATION_MS) })
    .whereRef('mail_outbox.id', '=', 'due.id')
    .returningAll('mail_outbox')
    .execute();
}

async function sendQueuedMail(
  context: ServerContext,
  mail: Selectable<Tables['mail_outbox']>,
): Promise<void> {
  const { db, clock, logger } = context;
  try {
    if (mail.expires_at > clock.now().toISOString()) {
      const key = deriveOutboxKey(context);
      const json = decryptText(key, mail.message_encrypted, mail.id);
      await context.mailer.sendMail(JSON.parse(json));
    } else {
      logger.warn({ mailId: mail.id }, 'Mail expired before it was sent');
    }
    await db.deleteFrom('mail_outbox').where('id', '=', mail.id).execute();
  } catch (error) {
    logger.warn({ err: error, mailId: mail.id }, 'Mail delivery failed');
    const delayMs = Math.min(
      2 ** (mail.attempt_count + 1) * SECOND_MS,
      MAX_RETRY_DELAY_MS,
    );
    await db
      .updateTable('mail_outbox')
      .set({
        attempt_count: mail.attempt_count + 1,
        next_attempt_at: addMilliseconds(clock.now(), delayMs),
      })
      .where('id', '=', mail.id)
      .execute();
  }
}

export async function sendDueMail(context: ServerContext): Promise<void> {
  const dueMail = await claimDueMail(context);
  // Ids sort by creation time. Sending in that order puts a resent code after the one it replaces.
  dueMail.sort((first, second) => first.id.localeCompare(second.id));
  for (const mail of dueMail) {
    await sendQueuedMail(context, mail);
  }
}
