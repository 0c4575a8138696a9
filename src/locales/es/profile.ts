import type { profile as english } from '../en/profile';
import type { Translation } from '../types';

export const profile: Translation<typeof english> = {
  security: 'Contraseña y dispositivos',
  language: 'Idioma',
  languageNotSaved: 'No pudimos guardar el idioma. Revisa tu conexión.',
  version: 'Ramal {{version}}',
  connectionRequired: 'Para esto necesitas conexión.',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar tu sesión?',
  signOutMessage:
    'Se borra todo lo guardado en este celular. Tu saldo y tu historial siguen en tu cuenta.',
  signOutSaleWarning:
    'Tienes una venta en proceso. Si cierras sesión ahora, revisa el historial antes de repetirla.',
  signOutTransferWarning:
    'Tienes una transferencia sin confirmar. Si cierras sesión ahora, revisa el historial antes de repetirla.',
  pin: {
    title: 'Clave de transacciones',
    changeHeading: 'Cambia tu clave',
    changeMessage: 'Primero confirma la que usas ahora.',
    current: 'Escribe tu clave actual',
    changed: 'Tu clave cambió',
    changedMessage: 'Usa la nueva de ahora en adelante.',
    resetTitle: 'Recuperar clave',
    confirmIdentity: 'Confirma que eres tú',
    resetMessage:
      'Escribe tu contraseña y te enviamos un código al correo para crear una clave nueva.',
    adminResetTitle: 'La clave de un administrador se cambia en el servidor',
    adminResetMessage:
      'Con tu clave se registran consignaciones, así que el correo no basta para cambiarla. Pídeselo a quien maneja el servidor de Ramal.',
  },
  password: {
    title: 'Cambiar contraseña',
    current: 'Contraseña actual',
    forgottenHint:
      'Si no la recuerdas, cierra sesión y toca “¿Olvidaste tu contraseña?”.',
    submit: 'Guardar contraseña',
    changed: 'Tu contraseña cambió.',
  },
  devices: {
    title: 'Sesiones abiertas',
    hint: '¿Perdiste un celular o no reconoces alguno? Cierra su sesión.',
    current: 'Este celular',
    unnamed: 'Dispositivo sin nombre',
    lastUsed: 'Usado {{relativeTime}}',
    signOutLabel: 'Cerrar sesión en {{name}}',
    signOutTitle: '¿Cerrar sesión en {{name}}?',
    signOutMessage:
      'Ya no podrá vender ni ver tu cuenta. Si alguien más puede saber tu contraseña, cámbiala también.',
    signedOut: 'Cerramos la sesión en ese dispositivo.',
  },
  lowBalance: {
    title: 'Aviso de saldo bajo',
    message:
      'Te avisamos cuando tu saldo baje de este valor, para que no te quedes sin vender.',
    amount: 'Avisarme por debajo de',
    off: 'Apagado',
    turnOff: 'Apagar el aviso',
    saved: 'Aviso guardado.',
    turnedOff: 'Aviso apagado.',
  },
};
