import {
  businessFieldsSchema,
  emailSchema,
  LOCALES,
  TRANSACTION_PIN_LENGTH,
} from '@ramal/core';
import { z } from 'zod';
import { storeTransactionPin } from '../accounts/pinChanges';
import { getUser } from '../accounts/users';
import type { Database } from '../database/connection';
import { inviteUser, sendInvitation } from '../network/invitations';
import { createRandomDigits } from '../security/randomDigits';
import { parseOptions, runWithContext, type Command } from './command';

const invitationOptionsSchema = z.object({
  email: emailSchema,
  name: businessFieldsSchema.shape.contact_name,
  locale: z.enum(LOCALES).default('es'),
});

function findAdmin(db: Database, email: string, status: 'invited' | 'active') {
  return db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'admin')
    .where('email', '=', email)
    .where('status', '=', status)
    .executeTakeFirst();
}

/** Run again for the same e-mail, it replaces an unused invitation. */
export const inviteAdmin: Command = async (dependencies, args) => {
  const { email, name, locale } = parseOptions(args, invitationOptionsSchema);
  return runWithContext(dependencies, async context => {
    await context.db.transaction().execute(async db => {
      const invitedAdmin = await findAdmin(db, email, 'invited');
      if (invitedAdmin) {
        await sendInvitation(context, db, invitedAdmin.id);
        return;
      }
      await inviteUser(context, db, {
        role: 'admin',
        business_id: null,
        display_name: name,
        phone: '',
        email,
        locale,
      });
    });
    return `The invitation to ${email} is queued. A running server sends it.`;
  });
};

/** The PIN is generated, so that it never appears in a shell's history. */
export const resetAdminPin: Command = async (dependencies, args) => {
  const { email } = parseOptions(args, z.object({ email: emailSchema }));
  return runWithContext(dependencies, async context => {
    const admin = await findAdmin(context.db, email, 'active');
    if (!admin) {
      throw new Error(`No active admin has the e-mail ${email}`);
    }
    const pin = createRandomDigits(TRANSACTION_PIN_LENGTH);
    const user = await getUser(context.db, admin.id);
    await context.db.transaction().execute(db =>
      storeTransactionPin(context, db, user, {
        pin,
        action: 'pin_reset',
        actorUserId: null,
      }),
    );
    return `The new transaction PIN of ${email} is ${pin}`;
  });
};
