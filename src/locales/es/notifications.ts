import type { notifications as english } from '../en/notifications';
import type { Translation } from '../types';

export const notifications: Translation<typeof english> = {
  title: 'Notificaciones',
  unreadCount_one: '{{count}} sin leer',
  unreadCount_other: '{{count}} sin leer',
  allRead: 'Estás al día',
  markAllRead: 'Leer todas',
  new: 'Nuevas',
  earlier: 'Anteriores',
  emptyTitle: 'Aún no tienes notificaciones',
  offHint:
    'Las notificaciones están desactivadas, así que la app se actualiza cada 30 segundos.',
  turnOn: 'Activar',
  stayConnected: 'Mantener conexión',
  stayConnectedHint:
    'Recibe avisos al instante con la app cerrada. Gasta más batería.',
  stayConnectedNeedsPermission: 'Activa las notificaciones para usarla.',
  prompt: {
    title: 'Entérate de una vez',
    reasons: {
      seller:
        'Te avisamos cuando te llegue saldo, se resuelva una venta pendiente o se caiga un operador.',
      distributor:
        'Te avisamos cuando un punto de venta pida saldo, entre una consignación o se caiga un operador.',
      admin: 'Te avisamos cuando un operador se caiga o vuelva a funcionar.',
    },
    accept: 'Activar notificaciones',
    decline: 'Ahora no',
  },
  settings: {
    title: 'Ajustes de notificaciones',
    on: 'Activadas',
    off: 'Desactivadas',
    enabled: 'Notificaciones activadas',
    background: {
      connected: 'Te llegan al instante, aunque la app esté cerrada.',
      periodic: 'Con la app cerrada pueden tardar 15 minutos o más en llegar.',
      systemScheduled:
        'Con la app cerrada, tu iPhone decide cuándo buscarlas. Al abrir Ramal siempre quedas al día.',
    },
    system: 'Sonidos y alertas',
    systemHint: 'Abre los ajustes de tu celular',
  },
  service: {
    title: 'Mantener conexión está activo',
    body: 'Ramal está pendiente de tu saldo y tus ventas.',
  },
  channels: {
    balance: 'Saldo y cuenta',
    requests: 'Solicitudes de saldo',
    sales: 'Ventas pendientes',
    availability: 'Disponibilidad de operadores',
  },
  titles: {
    transfer_received: 'Recibiste {{amount}}',
    balance_reclaimed: 'Retiraron {{amount}} de tu saldo',
    deposit_recorded: 'Consignación recibida',
    deposit_reversed: 'Consignación reversada',
    commission_posted: 'Comisión abonada',
    balance_adjusted: 'Ajuste de saldo',
    request_approved: 'Solicitud aprobada',
    request_received: 'Nueva solicitud de saldo',
    request_rejected: 'Solicitud rechazada',
    sale_succeeded: 'La venta pendiente sí pasó',
    sale_refunded: 'Una venta no pasó',
    deletion_requested: '{{name}} cerró su cuenta',
    low_balance: 'Te queda poco saldo',
    business_suspended: 'Suspendieron tu negocio',
    business_reactivated: 'Tu negocio está activo de nuevo',
    operator_unavailable: '{{product}} no está disponible',
    operator_available: '{{product}} ya está disponible',
  },
  bodies: {
    transfer_received: 'De {{name}}',
    balance_reclaimed: 'Lo hizo {{name}}',
    credit: 'Sumamos {{amount}} a tu saldo',
    debit: 'Descontamos {{amount}} de tu saldo',
    request_received: '{{name}} pide {{amount}}',
    request_rejected: 'Pediste {{amount}}',
    sale: '{{product}}, {{amount}}',
    refund: 'Te devolvimos {{amount}}',
    deletion_requested: 'Liquida su saldo de {{amount}}',
    nothingToSettle: 'No tiene saldo por liquidar',
    low_balance: 'Te quedan {{amount}}',
    debt: 'Estás usando {{amount}} de tu cupo',
    business_suspended: 'No puedes vender hasta que lo reactiven',
    business_reactivated: 'Ya puedes volver a vender',
    operator_unavailable: 'Te avisamos cuando vuelva',
    operator_available: 'Ya puedes volver a vender',
  },
};
