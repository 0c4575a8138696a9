import type { Locale } from '@ramal/core';
import type { MailContent } from '../mail/renderMail';

export interface InvitationDetails {
  recipientName: string;
  /** Null for an admin's invitation. */
  businessName: string | null;
  /** Null when the network itself invites. */
  distributorName: string | null;
}

type InvitationText = Omit<MailContent, 'locale' | 'code'>;

const TEXTS: Record<Locale, (details: InvitationDetails) => InvitationText> = {
  en: ({ recipientName, businessName, distributorName }) => ({
    subject: 'Your invitation to Ramal',
    paragraphs: [
      `Hello, ${recipientName}.`,
      businessName
        ? `${distributorName ?? 'The network'} has invited you to sell top-ups and PINs with Ramal as ${businessName}.`
        : 'You have been invited to administer the network in Ramal.',
      businessName
        ? 'Open the Ramal app, tap “Activate your account”, and enter this e-mail address with this code:'
        : 'Open the back office, choose “I have an invitation”, and enter this e-mail address with this code:',
    ],
    footnote:
      'The code works once and expires in 7 days. Don’t share it with anyone. If you weren’t expecting this invitation, ignore this message.',
  }),
  es: ({ recipientName, businessName, distributorName }) => ({
    subject: 'Tu invitación a Ramal',
    paragraphs: [
      `Hola, ${recipientName}.`,
      businessName
        ? `${distributorName ?? 'La red'} te invitó a vender recargas y pines con Ramal a nombre de ${businessName}.`
        : 'Te invitaron a administrar la red en Ramal.',
      businessName
        ? 'Abre la app de Ramal, toca “Activa tu cuenta” y escribe este correo con este código:'
        : 'Abre el panel de administración, elige “Tengo una invitación” y escribe este correo con este código:',
    ],
    footnote:
      'El código sirve una sola vez y vence en 7 días. No lo compartas con nadie. Si no esperabas esta invitación, ignora este mensaje.',
  }),
};

export function buildInvitationMail(
  locale: Locale,
  code: string,
  details: InvitationDetails,
): MailContent {
  return { locale, code, ...TEXTS[locale](details) };
}
