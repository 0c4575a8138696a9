import { ERASURE_DELAY_DAYS } from '@ramal/core';

const en = {
  title: 'Delete your Ramal account',
  introduction:
    'You don’t need the app. We’ll e-mail you a code to confirm that the account is yours.',
  consequences: [
    'Your account is deactivated at once, on every device.',
    `After ${ERASURE_DELAY_DAYS} days we erase your name, phone, e-mail and notifications. If you are your business’s last user, we also erase its details, notes and customers’ numbers.`,
    'Transaction amounts are kept for the network’s accounts, without your name.',
    'Any balance stays with the business, and your distributor is told to settle it.',
  ],
  email: 'E-mail',
  emailInvalid: 'Enter an e-mail like name@example.com.',
  sendCode: 'Send me the code',
  codeTitle: 'Check your e-mail',
  formatCodeSent: (email: string) =>
    `If ${email} has a Ramal account, we sent it a code that expires in 10 minutes.`,
  code: '6-digit code',
  codeInvalid: 'Enter the 6 digits of the code.',
  confirm: 'Delete my account',
  restart: 'Ask for another code',
  doneTitle: 'We received your request',
  formatDone: (day: string) =>
    `Your account is deactivated. We will erase your data on ${day}.`,
  doneHint:
    'We also e-mailed you a confirmation. If you change your mind before then, the network admin can cancel the request.',
};

const es: typeof en = {
  title: 'Elimina tu cuenta de Ramal',
  introduction:
    'No necesitas la app. Te enviaremos un código al correo para confirmar que la cuenta es tuya.',
  consequences: [
    'Tu cuenta se desactiva de inmediato en todos tus dispositivos.',
    `A los ${ERASURE_DELAY_DAYS} días borramos tu nombre, celular, correo y notificaciones. Si eres el último usuario de tu negocio, también borramos sus datos, sus notas y los números de sus clientes.`,
    'Los valores de los movimientos se conservan para las cuentas de la red, sin tu nombre.',
    'El saldo que quede sigue en el negocio, y le avisamos a tu distribuidor para que lo cuadre.',
  ],
  email: 'Correo',
  emailInvalid: 'Escribe un correo como nombre@ejemplo.com.',
  sendCode: 'Enviarme el código',
  codeTitle: 'Revisa tu correo',
  formatCodeSent: email =>
    `Si ${email} tiene una cuenta en Ramal, le enviamos un código que vence en 10 minutos.`,
  code: 'Código de 6 dígitos',
  codeInvalid: 'Escribe los 6 dígitos del código.',
  confirm: 'Eliminar mi cuenta',
  restart: 'Pedir otro código',
  doneTitle: 'Recibimos tu solicitud',
  formatDone: day =>
    `Tu cuenta quedó desactivada. Borraremos tus datos el ${day}.`,
  doneHint:
    'También te enviamos la confirmación al correo. Si cambias de opinión antes de esa fecha, el administrador de la red puede cancelar la solicitud.',
};

export const PAGE_TEXTS = { en, es };
