import type { auth as english } from '../en/auth';
import type { Translation } from '../types';

export const auth: Translation<typeof english> = {
  backOffice: 'Administración',
  tagline: 'Toda la red, desde la consignación hasta la última venta.',
  signInTitle: 'Ingresa a la administración',
  signInHint:
    'Para administradores de la red. Los distribuidores y puntos de venta usan la app.',
  email: 'Correo',
  password: 'Contraseña',
  togglePassword: 'Mostrar u ocultar lo que escribiste',
  signIn: 'Ingresar',
  sessionExpired: 'Tu sesión terminó. Ingresa para seguir donde ibas.',
  adminsOnly:
    'La administración es solo para administradores de la red. Usa la app de Ramal en tu celular.',
  locked: 'Demasiados intentos fallidos. Intenta de nuevo en {{time}}.',
  forgotPassword: '¿Olvidaste tu contraseña?',
  haveInvitation: 'Tengo una invitación',
  backToSignIn: 'Volver al ingreso',
  resetTitle: 'Restablece tu contraseña',
  resetHint: 'Te enviaremos un código para crear una nueva.',
  sendCode: 'Enviar código',
  codeSent: 'Si {{email}} tiene una cuenta, el código va en camino.',
  code: 'Código',
  resendCode: 'Enviar otro código',
  codeResent: 'Enviamos un código nuevo.',
  incompleteDigits: 'Escribe los {{length}} dígitos.',
  newPassword: 'Contraseña nueva',
  passwordHint: 'Mínimo {{length}} caracteres.',
  invalidPassword: 'Usa entre {{min}} y {{max}} caracteres.',
  savePassword: 'Guardar e ingresar',
  activateTitle: 'Activa tu cuenta',
  activateHint: 'Usa el código del correo de invitación.',
  invitationCode: 'Código de invitación',
  pin: 'Clave de transacciones',
  pinHint:
    'Confirma cada acción que mueve dinero. Solo quien opera el servidor puede restablecerla.',
  repeatPin: 'Repite la clave',
  pinMismatch: 'Las dos claves son distintas.',
  privacyNotice:
    'Ramal guarda tu nombre, tu correo, tus sesiones y un registro de lo que haces aquí, para operar la red y responder por su dinero. Puedes pedir la eliminación de tus datos desde tu perfil en la app.',
  acceptPrivacy: 'Acepto este uso de mis datos',
  privacyRequired: 'Acepta para continuar.',
  activate: 'Activar cuenta',
};
