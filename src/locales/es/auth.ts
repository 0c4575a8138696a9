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
  lockedOut: 'Demasiados intentos fallidos. Espera 5 minutos.',
  retryIn: 'Intenta de nuevo en {{time}}',
  signOutReasons: {
    expired:
      'Tu sesión venció o se cerró desde otro dispositivo. Ingresa de nuevo.',
  },
};
