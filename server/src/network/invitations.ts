/** An invitation is an `invited` user, a single-use code and the mail that carries it. */
import { ApiError, type Locale, type Role } from '@ramal/core';
import { v7 as createUuid } from 'uuid';
import { countCodeRequest } from '../accounts/codeRequests';
import { issueCode } from '../accounts/oneTimeCodes';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { isUniqueViolation } from '../database/errors';
import { queueMail } from '../mail/outbox';
import { createKeyedHash } from '../security/keyedHash';
import { buildInvitationMail } from './invitationMail';

export interface Invitee {
  role: Role;
  /** Null for an admin. */
  business_id: string | null;
  display_name: string;
  phone: string;
  email: string;
  locale: Locale | null;
}

export function rethrowAsEmailTaken(error: unknown): never {
  if (isUniqueViolation(error, 'users_email_key')) {
    throw new ApiError('email_taken', 'email belongs to another account', {
      field: 'email',
    });
  }
  throw error;
}

export function findInvitedUser(db: Database, businessId: string) {
  return db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('business_id', '=', businessId)
    .where('status', '=', 'invited')
    .executeTakeFirst();
}

/** Replaces the user's code and any unsent mail that holds the previous one. `db` is a transaction. */
export async function sendInvitation(
  context: ServerContext,
  db: Database,
  userId: string,
): Promise<void> {
  const recipient = await db
    .selectFrom('users')
    .leftJoin('businesses', 'businesses.id', 'users.business_id')
    .leftJoin(
      'businesses as parent',
      'parent.id',
      'businesses.parent_business_id',
    )
    .select([
      'users.id',
      'users.email',
      'users.locale',
      'users.display_name',
      'businesses.name as business_name',
      'parent.name as distributor_name',
    ])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();

  // Counted apart from the codes that anyone can request, which must not block an invitation.
  const emailHash = createKeyedHash(context.settings.secretKey, [
    'invitation',
    recipient.email,
  ]);
  await countCodeRequest(context, db, emailHash);

  const { code, expiresAt } = await issueCode(context, db, {
    userId,
    purpose: 'invitation',
  });
  const content = buildInvitationMail(recipient.locale ?? 'es', code, {
    recipientName: recipient.display_name,
    businessName: recipient.business_name,
    distributorName: recipient.distributor_name,
  });
  await db.deleteFrom('mail_outbox').where('user_id', '=', userId).execute();
  await queueMail(context, db, { recipient, content, expiresAt });
}

/** Creates an invited user of any role and returns its id. `db` is a transaction. */
export async function inviteUser(
  context: ServerContext,
  db: Database,
  invitee: Invitee,
): Promise<string> {
  const id = createUuid();
  await db
    .insertInto('users')
    .values({
      ...invitee,
      id,
      status: 'invited',
      created_at: context.clock.now(),
    })
    .execute()
    .catch(rethrowAsEmailTaken);
  await sendInvitation(context, db, id);
  return id;
}
