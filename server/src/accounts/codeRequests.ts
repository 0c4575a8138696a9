/** E-mails one-time codes. Known and unknown addresses get the same response and the same limit. */
import { setTimeout as delay } from 'node:timers/promises';
import { ApiError } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql } from 'kysely';
import { HOUR_MS, SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { queueAccountMail } from './mail/accountMail';
import { issueCode, type CodePurpose } from './oneTimeCodes';
import { hashEmail } from './signInAttempts';
import { findUserByEmail } from './users';

const MAX_REQUESTS_PER_WINDOW = 10;
const WINDOW_MS = HOUR_MS;
/** Well above the cost of queueing a mail, which only a known address incurs. */
const MIN_RESPONSE_TIME_MS = 100;

interface CodeRequest {
  email: string;
  purpose: Exclude<CodePurpose, 'invitation'>;
}

/** Throws `too_many_codes` once `emailHash` is over its hourly limit. */
export async function countCodeRequest(
  context: ServerContext,
  db: Database,
  emailHash: string,
): Promise<void> {
  const now = context.clock.now();
  await db
    .deleteFrom('code_requests')
    .where('email_hash', '=', emailHash)
    .where('window_ends_at', '<=', now.toISOString())
    .execute();
  const counter = await db
    .insertInto('code_requests')
    .values({
      email_hash: emailHash,
      request_count: 1,
      window_ends_at: addMilliseconds(now, WINDOW_MS),
    })
    .onConflict(conflict =>
      conflict
        .column('email_hash')
        .doUpdateSet({ request_count: sql`code_requests.request_count + 1` }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();

  if (counter.request_count > MAX_REQUESTS_PER_WINDOW) {
    const remainingMs = Date.parse(counter.window_ends_at) - now.getTime();
    throw new ApiError(
      'too_many_codes',
      `Over ${MAX_REQUESTS_PER_WINDOW} code requests per hour for this email`,
      {
        retry_after_seconds: Math.ceil(remainingMs / SECOND_MS),
      },
    );
  }
}

async function queueCodeMail(
  context: ServerContext,
  db: Database,
  { email, purpose }: CodeRequest,
): Promise<void> {
  const user = await findUserByEmail(db, email);
  if (!user) {
    return;
  }
  // The response cannot say why no code arrives, so a mail does.
  if (user.deletion_requested_at) {
    await queueAccountMail(context, db, user, 'account_deactivated');
  } else if (user.status === 'active' || purpose === 'deletion') {
    const issuedCode = await issueCode(context, db, {
      userId: user.id,
      purpose,
    });
    await queueAccountMail(context, db, user, purpose, issuedCode);
  } else if (user.status === 'invited') {
    await queueAccountMail(context, db, user, 'activation_required');
  }
}

export async function requestCode(
  context: ServerContext,
  request: CodeRequest,
): Promise<void> {
  const minimumDelay = delay(MIN_RESPONSE_TIME_MS);
  await context.db.transaction().execute(async db => {
    await countCodeRequest(context, db, hashEmail(context, request.email));
    await queueCodeMail(context, db, request);
  });
  await minimumDelay;
}
