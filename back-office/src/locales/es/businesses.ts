import type { businesses as english } from '../en/businesses';
import type { Translation } from '../types';

export const businesses: Translation<typeof english> = {
  subtitle:
    'Abre un distribuidor para ver sus negocios o busca en toda la red.',
  searchPlaceholder: 'Nombre, NIT, ciudad o responsable',
  distributor: 'Distribuidor',
  shop: 'Punto de venta',
  kind: 'Tipo',
  topLevel: 'Primer nivel',
  underParent: 'De {{name}}',
  kinds: {
    distributor: 'Distribuidores',
    shop: 'Puntos de venta',
  },
  statuses: {
    pending_activation: 'Invitado',
    active: 'Activo',
    suspended: 'Suspendido',
    removed: 'Retirado',
  },
  balances: {
    low: 'Bajo',
    owing: 'En deuda',
  },
  lastSale: 'Última venta',
  empty: 'Aún no hay distribuidores',
  emptyHint: 'Crea uno y le enviaremos la invitación a su responsable.',
  position: 'Ubicación en la red',
  fields: {
    name: 'Nombre del negocio',
    tax_id: 'NIT o documento',
    city: 'Ciudad',
    contact_name: 'Responsable',
    phone: 'Celular',
    email: 'Correo de ingreso',
  },
  invitationLanguage: 'Idioma de la invitación',
  emailLocked:
    'Para cambiar el correo de ingreso, invita a un nuevo responsable.',
  invalidTaxId: 'Escribe un NIT, como 900.123.456-8.',
  invalidPhone: 'Escribe los {{length}} dígitos.',
  creditLimit: 'Cupo',
  creditLimitDetail: 'Cupo de {{amount}}',
  allowance: 'Cupo para otorgar',
  allowanceHint: 'El máximo de crédito que puede dar entre todos sus negocios.',
  allowanceUsed: '{{amount}} en uso',
  allowanceEditHint:
    'Hay {{amount}} en uso. Un valor menor no quita cupos; solo impide dar más.',
  accruedCommission: 'Comisión acumulada',
  commissionHint: 'Se paga al cierre del día',
  soldInPeriod: 'Ventas propias, 30 días',
  details: 'Datos',
  createdAt: 'Creado',
  children: 'Sus negocios',
  noChildren: 'Aún no tiene negocios',
  noChildrenHint: 'El distribuidor afilia sus puntos de venta desde la app.',
  movements: 'Últimos movimientos',
  movement: 'Movimiento',
  noMovements: 'Aún no hay movimientos',
  notices: {
    invited: 'Enviamos la invitación a {{email}}. Aún no la han aceptado.',
    noOwner:
      'Nadie puede ingresar a este negocio. Invita a un nuevo responsable, o liquida su saldo y retíralo.',
    deletionRequested:
      'Su responsable pidió eliminar sus datos y ya no puede ingresar.',
    suspendedBy: {
      admin:
        'Suspendido por la administración. No puede vender, transferir ni pedir saldo.',
      distributor:
        'Suspendido por su distribuidor. No puede vender, transferir ni pedir saldo.',
    },
  },
  create: {
    distributor: 'Nuevo distribuidor',
    description:
      'El responsable recibe un correo con el código para activar la cuenta en la app. Después podrá recibir saldo.',
    submit: 'Crear e invitar',
    success: 'Invitación enviada a {{email}}',
  },
  addShop: {
    title: 'Afiliar un punto de venta',
  },
  edit: {
    title: 'Editar datos',
    success: 'Cambios guardados',
  },
  setAllowance: {
    title: 'Fijar cupo para otorgar',
  },
  setCreditLimit: {
    title: 'Fijar cupo',
    description:
      'Hasta cuánto puede vender {{name}} sin saldo. El cupo no se puede transferir.',
    current: 'Cupo actual',
    next: 'Cupo nuevo',
  },
  resendInvitation: {
    title: 'Reenviar invitación',
    description:
      'Enviaremos un código nuevo a {{email}}. El anterior dejará de servir.',
    success: 'Invitación enviada a {{email}}',
  },
  suspend: {
    title: 'Suspender',
    description:
      '{{name}} no podrá vender, transferir ni pedir saldo hasta que la administración lo reactive. Conserva su saldo, y los negocios que tenga siguen vendiendo.',
    success: '{{name}} quedó suspendido',
  },
  reactivate: {
    title: 'Reactivar',
    description: '{{name}} podrá volver a vender, transferir y pedir saldo.',
    success: '{{name}} está activo de nuevo',
  },
  promote: {
    title: 'Convertir en distribuidor',
    description:
      '{{name}} podrá afiliar negocios y darles saldo. Sigue en el mismo lugar de la red. No se puede deshacer.',
    success: '{{name}} ahora es distribuidor',
  },
  remove: {
    title: 'Retirar de la red',
    description:
      'El responsable de {{name}} pierde el acceso para siempre. El historial se conserva. No debe tener saldo, deuda ni negocios.',
    success: '{{name}} fue retirado',
  },
  move: {
    title: 'Trasladar a otro distribuidor',
    description:
      '{{name}} conserva su saldo, su deuda y su cupo. El nuevo distribuidor debe tener cupo suficiente para otorgar.',
    target: 'Nuevo distribuidor',
    toTopLevel: 'Sin distribuidor: dejarlo en el primer nivel',
    from: 'De',
    to: 'A',
    warning:
      'Si tiene una solicitud de saldo abierta, se cancela. La comisión ya ganada queda para {{name}}.',
    submit: 'Trasladar',
    success: '{{name}} fue trasladado',
  },
  inviteOwner: {
    title: 'Invitar a un nuevo responsable',
    description:
      'El nuevo responsable queda a cargo de {{name}}, con su saldo y su historial.',
    owner: 'Nuevo responsable',
    warning: '{{email}} pierde el acceso de inmediato.',
    submit: 'Cambiar responsable',
    success: 'Invitación enviada',
  },
  writeOff: {
    title: 'Condonar deuda',
    description: '{{name}} debe {{amount}}. La red asume lo que condones.',
    tooLarge: 'La deuda es de solo {{amount}}.',
    creditWarning:
      'Conserva un cupo de {{amount}}, así que puede volver a endeudarse.',
    success: 'Deuda condonada',
  },
  balanceNow: 'Saldo actual',
  balanceAfter: 'Saldo después',
  reason: 'Motivo',
  reasonHint: 'El negocio lo verá en su historial.',
  chooseDistributor: 'Elige un distribuidor.',
  searchByName: 'Busca por nombre',
};
