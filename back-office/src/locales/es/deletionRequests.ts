import type { deletionRequests as english } from '../en/deletionRequests';
import type { Translation } from '../types';

export const deletionRequests: Translation<typeof english> = {
  subtitle:
    'La cuenta se cierra de inmediato y sus datos personales se borran {{days}} días después.',
  statuses: {
    pending: 'En espera',
    erased: 'Borradas',
  },
  person: 'Persona',
  erasedPerson: 'Cuenta borrada',
  requestedAt: 'Solicitada',
  dueAt: 'Fecha de borrado',
  balanceToSettle: 'Por liquidar',
  empty: {
    pending: 'No hay solicitudes en espera',
    erased: 'No se ha borrado ninguna cuenta',
  },
  emptyHint: 'Cada persona pide la eliminación desde su perfil en la app.',
  notCancellable: 'Sin cuenta que restaurar',
  cancel: 'Cancelar solicitud',
  cancelTitle: 'Cancelar la solicitud de eliminación',
  cancelDescription:
    'Hazlo solo si {{name}} te lo pidió. La cuenta vuelve a abrir con la misma contraseña y lo confirmamos a {{email}}.',
  restore: 'Restaurar cuenta',
  restored: 'Cuenta restaurada',
};
