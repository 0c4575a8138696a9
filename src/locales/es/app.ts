import type { app as english } from '../en/app';
import type { Translation } from '../types';

export const app: Translation<typeof english> = {
  tabs: {
    Home: 'Inicio',
    History: 'Historial',
    Sell: 'Vender',
    Requests: 'Solicitudes',
    Businesses: 'Negocios',
    Profile: 'Perfil',
  },
  roles: {
    admin: 'Administrador',
    distributor: 'Distribuidor',
    seller: 'Vendedor',
  },
  offlineBanner: {
    data: 'Estás sin conexión. Ves los datos guardados.',
    form: 'Estás sin conexión. Lo que escribiste queda guardado.',
  },
  notSavedTitle: 'Esto no está guardado en tu celular',
  notSavedMessage: 'Se cargará apenas vuelvas a tener conexión.',
  savedRowsOnly:
    'Estos son los resultados guardados en este celular. Puede haber más.',
  noResponse:
    'No pudimos conectarnos con Ramal. Revisa tu conexión e intenta de nuevo.',
  unexpectedError: 'Algo salió mal. Intenta de nuevo.',
  crashTitle: 'Algo salió mal',
  crashMessage:
    'Si estabas haciendo una venta o una transferencia, revisa el historial antes de repetirla.',
  synced: 'Actualizado {{relativeTime}}',
  lastSyncedToday: 'Actualizado hoy, {{time}}',
  lastSynced: 'Actualizado el {{dateTime}}',
  age: { now: 'Ahora', minutes: '{{minutes}} min', hours: '{{hours}} h' },
  justNow: 'hace un momento',
  minutesAgo: 'hace {{minutes}} min',
  hoursAgo: 'hace {{hours}} h',
  yesterday: 'ayer',
  onDay: 'el {{day}}',
};
