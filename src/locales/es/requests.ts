import type { requests as english } from '../en/requests';
import type { Translation } from '../types';

export const requests: Translation<typeof english> = {
  waiting: '{{requestCount}} en espera · {{amount}}',
  distributorSubtitle: 'El saldo que piden los puntos de venta',
  sellerSubtitle: 'Saldo que pides a {{name}}',
  new: 'Nueva solicitud',
  views: {
    open: 'En espera',
    decided: 'Resueltas',
    sent: 'Mías',
  },
  statuses: {
    open: 'En espera',
    approved: 'Aprobada',
    rejected: 'Rechazada',
    cancelled: 'Cancelada',
  },
  has: 'tiene {{amount}}',
  owes: 'debe {{amount}}',
  addressedTo: 'a {{name}}',
  rejectionReason: 'Motivo: {{reason}}',
  empty: {
    open: {
      title: 'Nada en espera',
      message: 'Cuando un punto de venta pida saldo, lo apruebas aquí.',
    },
    decided: {
      title: 'Aún no hay solicitudes resueltas',
      message:
        'Aquí quedan las solicitudes aprobadas, rechazadas y canceladas.',
    },
    sent: {
      title: 'Aún no has pedido saldo',
      message: 'Cuando te quede poco, pídele saldo a tu distribuidor.',
    },
  },
  approve: {
    action: 'Aprobar',
    title: 'Aprobar {{amount}}',
    done: 'Transferiste {{amount}} a {{name}}',
  },
  reject: {
    action: 'Rechazar',
    title: '¿Rechazar esta solicitud?',
    message:
      'Le avisaremos a {{name}} que su solicitud de {{amount}} fue rechazada.',
    reason: 'Motivo',
    done: 'Solicitud rechazada',
  },
  cancel: {
    action: 'Cancelar solicitud',
    title: '¿Cancelar esta solicitud?',
    message: '{{name}} ya no podrá aprobar estos {{amount}}.',
    done: 'Solicitud cancelada',
  },
  form: {
    title: 'Pedir saldo',
    subtitle: 'A {{name}}',
    noteHint:
      'Opcional. Cuenta cómo pagaste o escribe el número del comprobante.',
    send: 'Enviar solicitud',
    sent: 'Solicitud enviada a {{name}}',
    alreadyOpen: 'Tu solicitud de {{amount}} sigue en espera.',
    oneAtATime: 'Solo puedes tener una solicitud en espera.',
    seeRequest: 'Ver solicitud',
  },
};
