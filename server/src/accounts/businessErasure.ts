/** Erases personal data from a business's record and from the records that quote it. */
import type { Business } from '@ramal/core';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { buildSearchText } from '../network/insertBusiness';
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
  { table: 'discrepancies', column: 'note', businessColumns: ['business_id'] },
];

const ANY_TEXT_PATTERN = '_%';

/** Erases the business's notes, and others' notifications about it, that match a LIKE pattern. */
async function eraseMatchingText(
  db: Database,
  businessId: string,
  patterns: string[],
): Promise<void> {
  for (const { table, column, businessColumns } of NOTE_COLUMNS) {
    await sql`
      UPDATE ${sql.table(table)} SET ${sql.ref(column)} = ''
      WHERE ${businessId}::uuid IN (${sql.join(businessColumns.map(sql.ref))})
        AND ${sql.ref(column)} ILIKE ANY (${patterns})`.execute(db);
  }
  await db
    .deleteFrom('notifications')
    .where('related_business_id', '=', businessId)
    .where(sql<boolean>`payload::text ILIKE ANY (${patterns})`)
    .execute();
  await db
    .deleteFrom('notifications')
    .where(
      'user_id',
      'in',
      db.selectFrom('users').select('id').where('business_id', '=', businessId),
    )
    .where(sql<boolean>`payload::text ILIKE ANY (${patterns})`)
    .execute();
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
  const patterns = [user.display_name, user.phone, user.email]
    .filter(text => text !== '')
    .map(text => `%${text.replace(/[\\%_]/g, '\\$&')}%`);
  await eraseMatchingText(db, id, patterns);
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
  await eraseMatchingText(db, businessId, [ANY_TEXT_PATTERN]);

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
