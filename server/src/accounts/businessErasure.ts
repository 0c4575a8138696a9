/** Erases personal data from a business's record and from the records that quote it. */
import {
  buildSearchText,
  normalizeSearchText,
  type Business,
} from '@ramal/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { User } from './users';

type BusinessDetails = Pick<
  Business,
  'name' | 'tax_id' | 'contact_name' | 'phone' | 'city'
>;

/** Every column of free text, with the columns that name the businesses it concerns. */
const NOTE_COLUMNS = [
  {
    table: 'transfers',
    column: 'note',
    businessColumns: ['from_business_id', 'to_business_id'],
  },
  {
    table: 'balance_requests',
    column: 'note',
    businessColumns: ['business_id', 'distributor_id'],
  },
  {
    table: 'balance_requests',
    column: 'rejection_reason',
    businessColumns: ['business_id', 'distributor_id'],
  },
  {
    table: 'deposits',
    column: 'reversal_note',
    businessColumns: ['business_id'],
  },
  { table: 'adjustments', column: 'note', businessColumns: ['business_id'] },
  { table: 'discrepancies', column: 'note', businessColumns: ['business_id'] },
];

interface TextRow {
  id: string;
  text: string;
}

type TextPredicate = (text: string) => boolean;

function getMatchingIds(rows: TextRow[], isMatch: TextPredicate): string[] {
  return rows.filter(row => isMatch(row.text)).map(row => row.id);
}

async function eraseNotes(
  db: Database,
  businessId: string,
  isMatch: TextPredicate,
): Promise<void> {
  for (const { table, column, businessColumns } of NOTE_COLUMNS) {
    const { rows } = await sql<TextRow>`
      SELECT id, ${sql.ref(column)} AS text FROM ${sql.table(table)}
      WHERE ${businessId}::uuid IN (${sql.join(businessColumns.map(sql.ref))})
        AND ${sql.ref(column)} <> ''`.execute(db);
    await sql`
      UPDATE ${sql.table(table)} SET ${sql.ref(column)} = ''
      WHERE id = ANY (${getMatchingIds(rows, isMatch)})`.execute(db);
  }
}

/** Covers the notifications of the business's users, and others' notifications about it. */
async function deleteNotifications(
  db: Database,
  businessId: string,
  isMatch: TextPredicate,
): Promise<void> {
  const { rows } = await sql<TextRow>`
    SELECT id, payload::text AS text FROM notifications
    WHERE related_business_id = ${businessId}
      OR user_id = ANY (ARRAY(SELECT id FROM users WHERE business_id = ${businessId}))`.execute(
    db,
  );
  await sql`
    DELETE FROM notifications
    WHERE id = ANY (${getMatchingIds(rows, isMatch)})`.execute(db);
}

/** Folds case and accents and puts a space around each word, so that only whole words match. */
function normalizeWords(text: string): string {
  return ` ${normalizeSearchText(text)} `.replace(/[^\p{L}\p{N}]+/gu, ' ');
}

function mentionsUser(text: string, user: User): boolean {
  const words = normalizeWords(text);
  const hasNameOrEmail = [user.display_name, user.email]
    .map(normalizeWords)
    .some(phrase => phrase !== ' ' && words.includes(phrase));
  const hasPhone =
    user.phone !== '' && text.replace(/\D/g, '').includes(user.phone);
  return hasNameOrEmail || hasPhone;
}

async function updateDetails(
  db: Database,
  businessId: string,
  details: BusinessDetails,
): Promise<void> {
  await db
    .updateTable('businesses')
    .set({ ...details, search_text: buildSearchText(details) })
    .where('id', '=', businessId)
    .execute();
}

/** For a business that keeps another user: erases only the text that names `user`. */
export async function eraseMentions(
  db: Database,
  business: Business,
  user: User,
): Promise<void> {
  const { id, name, tax_id, city, contact_name, phone } = business;
  await updateDetails(db, id, {
    name,
    tax_id,
    city,
    contact_name: contact_name === user.display_name ? '' : contact_name,
    phone: phone === user.phone ? '' : phone,
  });
  await eraseNotes(db, id, text => mentionsUser(text, user));
  await deleteNotifications(db, id, text => mentionsUser(text, user));
}

/** For a business whose last user is erased. Lists then show it by the end of its id. */
export async function eraseBusinessData(
  db: Database,
  businessId: string,
): Promise<void> {
  await updateDetails(db, businessId, {
    name: `#${businessId.slice(-6).toUpperCase()}`,
    tax_id: '',
    contact_name: '',
    phone: '',
    city: '',
  });
  await eraseNotes(db, businessId, () => true);
  await deleteNotifications(db, businessId, () => true);

  // An unsettled sale still settles: its status is requested by reference.
  await db
    .updateTable('sales')
    .set({ target: null, version: sql`version + 1` })
    .where('business_id', '=', businessId)
    .where('target', 'is not', null)
    .execute();

  // An undelivered invitation names the distributor that sent it.
  const inviteeIds = db
    .selectFrom('users')
    .innerJoin('businesses', 'businesses.id', 'users.business_id')
    .select('users.id')
    .where('parent_business_id', '=', businessId)
    .where('users.password_hash', 'is', null);
  await db
    .deleteFrom('mail_outbox')
    .where('user_id', 'in', inviteeIds)
    .execute();
}
