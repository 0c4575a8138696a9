import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { queueMail } from '../../mail/outbox';
import type { User } from '../users';
import { accountMailTexts as en } from './en';
import { accountMailTexts as es } from './es';

const TEXTS = { en, es };

export function queueAccountMail(
  context: ServerContext,
  db: Database,
  recipient: User,
  template: keyof typeof en,
  issuedCode?: { code: string; expiresAt: Date },
): Promise<void> {
  const locale = recipient.locale ?? 'es';
  return queueMail(context, db, {
    recipient,
    content: { ...TEXTS[locale][template], locale, code: issuedCode?.code },
    expiresAt: issuedCode?.expiresAt,
  });
}
