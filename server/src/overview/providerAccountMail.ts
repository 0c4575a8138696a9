import type { Locale } from '@ramal/core';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { queueMail } from '../mail/outbox';
import type { MailContent } from '../mail/renderMail';

const TEXTS: Record<Locale, Omit<MailContent, 'locale'>> = {
  en: {
    subject: 'The provider account is empty',
    paragraphs: [
      'The network’s account with the provider has run out of funds, so sales are failing. Shops get their balance back and are told that the operator is unavailable.',
      'Top up the account with the provider. Sales resume by themselves.',
    ],
    footnote: 'You receive this message because you are a network admin.',
  },
  es: {
    subject: 'La cuenta con el proveedor está sin fondos',
    paragraphs: [
      'La cuenta de la red con el proveedor se quedó sin fondos y las ventas están fallando. A los puntos de venta se les devuelve el saldo y se les dice que el operador no está disponible.',
      'Recarga la cuenta con el proveedor. Las ventas se reanudan solas.',
    ],
    footnote: 'Recibes este mensaje porque administras la red.',
  },
};

export async function queueEmptyAccountMail(
  context: ServerContext,
  db: Database,
): Promise<void> {
  const admins = await db
    .selectFrom('users')
    .select(['id', 'email', 'locale'])
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .execute();
  for (const recipient of admins) {
    const locale = recipient.locale ?? 'es';
    await queueMail(context, db, {
      recipient,
      content: { ...TEXTS[locale], locale },
    });
  }
}
