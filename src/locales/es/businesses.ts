import type { businesses as english } from '../en/businesses';
import type { Translation } from '../types';

export const businesses: Translation<typeof english> = {
  subtitle: 'Negocios afiliados',
  totals_one: '{{businessCount}} afiliado · {{balance}} en saldos',
  totals_other: '{{businessCount}} afiliados · {{balance}} en saldos',
  filteredTotals_one: '{{businessCount}} resultado · {{balance}} en saldos',
  filteredTotals_other: '{{businessCount}} resultados · {{balance}} en saldos',
  search: 'Buscar nombre, NIT o ciudad',
  filters: {
    all: 'Todos',
    distributors: 'Distribuidores',
    low: 'Con poco saldo',
    owing: 'Con deuda',
    suspended: 'Suspendidos',
    pending: 'Por activar',
    active: 'Activos',
    removed: 'Retirados',
  },
  statuses: {
    pending_activation: 'Por activar',
    active: 'Activo',
    suspended: 'Suspendido',
    removed: 'Retirado',
  },
  lastSale: 'Vendió {{relativeTime}}',
  noSales: 'Aún sin ventas',
  add: 'Afiliar punto de venta',
  addFirst: 'Afiliar el primero',
  emptyTitle: 'Aún no hay puntos de venta',
  emptyMessage:
    'Afilia un punto de venta y envíale saldo para que empiece a vender.',
  noMatches: 'Ningún negocio coincide',
  showAll: 'Ver todos',
  chooseDistributor: '¿Con cuál distribuidor?',
  noDistributors:
    'No encontramos distribuidores activos. Se crean en el panel de administración.',
  creditLimitOf: 'Cupo de {{amount}}',
  noCredit: 'Sin cupo',
  creditAllowance: 'Cupo para otorgar',
  affiliatedOn: 'Afiliado desde',
  details: 'Datos',
  moreActions: 'Más acciones',
  chartTitle: 'Ventas en 30 días',
  recentMovements: 'Últimos movimientos',
  suspendedBy: {
    distributor: 'No puede vender ni pedir saldo hasta que lo reactives.',
    admin:
      'Lo suspendió un administrador de la red. Solo un administrador puede reactivarlo.',
  },
  removedNotice: 'Este negocio fue retirado. Su historial se conserva.',
  topLevelNotice:
    'Su saldo viene de consignaciones registradas en el panel de administración.',
  invitation: {
    sentTo: 'Invitación enviada a {{email}}',
    explanation:
      'El código dura 7 días. Podrás transferirle saldo cuando active su cuenta.',
    resend: 'Reenviar invitación',
    correct: 'Corregir datos',
    resent: 'Enviamos otra invitación. El código anterior ya no sirve.',
  },
  suspend: {
    action: 'Suspender',
    title: '¿Suspender a {{name}}?',
    message:
      'No podrá vender, transferir ni pedir saldo hasta que lo reactives. Conserva su saldo.',
    done: 'Suspendiste a {{name}}',
  },
  reactivate: {
    action: 'Reactivar',
    title: '¿Reactivar a {{name}}?',
    message: 'Podrá volver a vender de inmediato.',
    done: 'Reactivaste a {{name}}',
  },
  remove: {
    action: 'Retirar',
    title: '¿Retirar a {{name}}?',
    message:
      'Sus usuarios pierden el acceso y se cancela su solicitud en espera. El historial se conserva. No se puede deshacer.',
    done: 'Retiraste a {{name}}',
  },
  fields: {
    name: 'Nombre del negocio',
    tax_id: 'NIT o cédula',
    city: 'Ciudad',
    contact_name: 'Nombre del responsable',
    phone: 'Celular',
    email: 'Correo de ingreso',
  },
  fieldErrors: {
    name: 'Escribe el nombre del negocio.',
    tax_id: 'Escribe el NIT o la cédula, como 900.123.456-8.',
    city: 'Escribe la ciudad.',
    contact_name: 'Escribe el nombre del responsable.',
    phone: 'Escribe un número de 10 dígitos.',
    email: 'Escribe un correo como nombre@ejemplo.com.',
  },
  form: {
    newTitle: 'Nuevo punto de venta',
    newSubtitle: 'Afiliado a {{name}}',
    editTitle: 'Editar negocio',
    invite: 'Guardar y enviar invitación',
    saved: 'Cambios guardados',
    emailHint: 'A este correo llega el código de invitación.',
    emailLocked: 'No se puede cambiar después de activar la cuenta.',
    creditLimit: 'Cupo',
    creditHint: 'Cuánto puede vender cuando se le acabe el saldo.',
    creditHintWithMax:
      'Cuánto puede vender cuando se le acabe el saldo. Puedes darle hasta {{max}}.',
    language: 'Idioma de la invitación',
    grantCredit: 'Dar cupo',
  },
};
