import { sendDueMail } from '../../server/src/mail/outbox';
import type { TestServer } from './testServer';

const CODE_PATTERN = /^\d{6,8}$/m;

/** Sends all the mail that is due, however many batches that takes. */
export async function deliverMail({ context, db, clock }: TestServer) {
  const dueMailQuery = db
    .selectFrom('mail_outbox')
    .select('id')
    .where('next_attempt_at', '<=', clock.now().toISOString());
  while (await dueMailQuery.executeTakeFirst()) {
    await sendDueMail(context);
  }
}

/** Returns the code in the oldest mail to `email` that has one and has not been read. */
export async function waitForMailedCode(
  smtp: TestServer['smtp'],
  email: string,
) {
  const mail = await smtp.waitForMail({ to: email, text: CODE_PATTERN });
  return String(mail.text.match(CODE_PATTERN));
}

/** As `waitForMailedCode`, without waiting for the mail job. */
export async function readMailedCode(server: TestServer, email: string) {
  await deliverMail(server);
  return waitForMailedCode(server.smtp, email);
}

/** Returns a code or PIN of the same length that differs from `digits`. */
export function createWrongDigits(digits: string) {
  return `${(Number(digits[0]) + 1) % 10}${digits.slice(1)}`;
}
