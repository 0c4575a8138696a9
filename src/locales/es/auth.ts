import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  title: 'Ingresa a Ramal',
  subtitle: 'Vende recargas, TV y pines con tu saldo.',
  email: 'Correo',
  emailInvalid: 'Escribe un correo como nombre@ejemplo.com.',
  password: 'Contraseña',
  passwordRequired: 'Escribe tu contraseña.',
  signIn: 'Ingresar',
  forgotPassword: '¿Olvidaste tu contraseña?',
  invited: '¿Te invitó tu distribuidor?',
  retryIn: 'Intenta de nuevo en {{time}}',
  signOutReasons: {
    expired:
      'Tu sesión venció o se cerró desde otro dispositivo. Ingresa de nuevo.',
    deletionRequested:
      'Tu cuenta quedó desactivada y tus datos se borrarán en {{days}} días. Te enviamos la confirmación al correo.',
  },
  stepProgress: 'Paso {{step}} de {{total}}',

  oneTimeCode: 'Código',
  oneTimeCodeHint:
    'Te enviaremos un código al correo. No necesitas contraseña.',
  codeSignInTitle: 'Ingresar con código',
  sendCode: 'Enviarme el código',
  enterExistingCode: 'Ya tengo un código',
  checkEmail: 'Revisa tu correo',
  codeSent: 'Te enviamos un código a {{email}}.',
  codeSentIfKnown:
    'Si {{email}} tiene una cuenta activa en Ramal, le enviamos un código.',
  code: 'Código de {{length}} dígitos',
  codeHint: 'Vence en 10 minutos. Revisa también el correo no deseado.',
  codeIncomplete: 'Escribe los {{length}} dígitos.',
  resend: 'Reenviar código',
  resendIn: 'Reenviar código en {{time}}',
  codeResent: 'Te enviamos otro código. El anterior ya no sirve.',

  choosePassword: 'Crea tu contraseña',
  newPassword: 'Contraseña nueva',
  newPasswordHint: 'Mínimo {{min}} caracteres. Una frase corta sirve.',
  passwordTooShort: 'Usa mínimo {{min}} caracteres.',
  passwordTooLong: 'Usa máximo {{max}} caracteres.',
  otherDevicesSignOut:
    'Al guardarla, se cierra la sesión en tus otros dispositivos.',

  newPin: {
    heading: 'Crea tu clave',
    message:
      'Con estos 4 dígitos confirmas transferencias y otros movimientos de saldo.',
    enter: 'Escribe tu clave nueva',
    repeat: 'Escríbela otra vez',
    hint: 'No uses tu año de nacimiento ni 1234.',
    mismatch: 'Las claves no coinciden. Empieza otra vez.',
  },
  reset: {
    title: 'Recuperar contraseña',
    emailMessage:
      'Escribe tu correo y te enviamos un código para crear una nueva.',
    submit: 'Guardar e ingresar',
  },
  activation: {
    title: 'Activa tu cuenta',
    codeHeading: 'Te damos la bienvenida',
    codeMessage:
      'Escribe el correo al que te llegó la invitación y el código que trae.',
    codeHint:
      'Dura 7 días. Si no lo tienes, pídele a tu distribuidor que lo envíe de nuevo.',
    passwordMessage: 'La vas a usar con {{email}} para ingresar.',
    acceptPrivacy: 'Leí y acepto el aviso de privacidad',
    privacyRequired: 'Marca la casilla al final del aviso.',
    submit: 'Activar cuenta',
  },
};
