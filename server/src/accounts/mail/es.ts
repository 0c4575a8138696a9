import { ERASURE_DELAY_DAYS } from '@ramal/core';
import type { accountMailTexts as english } from './en';

const CODE_FOOTNOTE =
  'El código sirve una sola vez y vence en 10 minutos. No lo compartas: nadie de Ramal te lo va a pedir. Si no lo pediste, ignora este mensaje.';
const IGNORE_FOOTNOTE = 'Si no pediste un código, ignora este mensaje.';

export const accountMailTexts: typeof english = {
  sign_in: {
    subject: 'Tu código para ingresar a Ramal',
    paragraphs: ['Escribe este código para ingresar.'],
    footnote: CODE_FOOTNOTE,
  },
  password_reset: {
    subject: 'Tu código para cambiar tu contraseña de Ramal',
    paragraphs: ['Escribe este código para crear una contraseña nueva.'],
    footnote: CODE_FOOTNOTE,
  },
  pin_reset: {
    subject: 'Tu código para cambiar tu clave de transacciones',
    paragraphs: [
      'Escribe este código en la app para crear una clave de transacciones nueva.',
    ],
    footnote:
      'El código sirve una sola vez y vence en 10 minutos. Si no lo pediste, alguien conoce tu contraseña: cámbiala ya.',
  },
  deletion: {
    subject: 'Tu código para eliminar tu cuenta de Ramal',
    paragraphs: [
      'Escribe este código en la página de eliminación para cerrar tu cuenta y borrar tus datos.',
    ],
    footnote: CODE_FOOTNOTE,
  },
  activation_required: {
    subject: 'Primero activa tu cuenta de Ramal',
    paragraphs: [
      'Pediste un código, pero tu cuenta todavía no está activa y por eso no tiene contraseña.',
      'Abre Ramal, toca “Activa tu cuenta” y escribe el código de 8 dígitos de tu invitación.',
      'Si no encuentras la invitación o ya pasaron más de 7 días, pídele a quien te invitó que la envíe de nuevo.',
    ],
    footnote: IGNORE_FOOTNOTE,
  },
  account_deactivated: {
    subject: 'Tu cuenta de Ramal está desactivada',
    paragraphs: [
      'Pediste un código, pero esta cuenta está desactivada y sus datos se van a borrar.',
      'Si quieres conservarla, habla con tu distribuidor o con el administrador de la red para cancelar la eliminación.',
    ],
    footnote: IGNORE_FOOTNOTE,
  },
  password_changed: {
    subject: 'Tu contraseña de Ramal cambió',
    paragraphs: [
      'Tu contraseña cambió y cerramos la sesión en tus otros dispositivos.',
    ],
    footnote:
      'Si no fuiste tú, usa ya “¿Olvidaste tu contraseña?” en la app y avísale a tu distribuidor.',
  },
  pin_changed: {
    subject: 'Tu clave de transacciones cambió',
    paragraphs: ['La clave de transacciones de tu cuenta de Ramal cambió.'],
    footnote:
      'Si no fuiste tú, cambia ya tu contraseña y avísale a tu distribuidor.',
  },
  deletion_requested: {
    subject: 'Recibimos tu solicitud de eliminación',
    paragraphs: [
      `Tu cuenta de Ramal quedó desactivada. Borraremos tus datos personales en ${ERASURE_DELAY_DAYS} días.`,
      'Los valores de tus movimientos se conservan, sin tu nombre. El saldo que quede sigue en el negocio: cuádralo con tu distribuidor.',
    ],
    footnote:
      'Si cambias de opinión o no fuiste tú, el administrador de la red puede cancelar la solicitud hasta entonces.',
  },
  deletion_cancelled: {
    subject: 'Tu solicitud de eliminación se canceló',
    paragraphs: [
      'El administrador de la red canceló tu solicitud de eliminación. No se borró nada y ya puedes volver a usar Ramal.',
    ],
    footnote: 'Si todavía quieres borrar tus datos, puedes pedirlo de nuevo.',
  },
};
