import type { profile as english } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof english> = {
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar tu sesión?',
  signOutMessage:
    'Se borra todo lo guardado en este celular. Tu saldo y tu historial siguen en tu cuenta.',
};
