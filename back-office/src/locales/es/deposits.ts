import type { deposits as english } from '../en/deposits';
import type { Translation } from '../types';

export const deposits: Translation<typeof english> = {
  subtitle:
    'Dinero recibido en el banco y abonado al saldo de un distribuidor.',
  searchPlaceholder: 'Comprobante o distribuidor',
  time: 'Hora',
  recordedBy: 'Registró',
  slip: 'Comprobante',
  slipHint:
    'El número del recibo del banco. Cada comprobante se registra una sola vez.',
  invalidSlip: 'Escribe el número del comprobante.',
  statuses: {
    recorded: 'Registrada',
    reversed: 'Reversada',
  },
  empty: 'Aún no hay consignaciones',
  emptyHint:
    'Registra la consignación de un distribuidor para que entre saldo a la red.',
  record: 'Registrar consignación',
  recorded: 'Consignación registrada',
  reverse: 'Reversar',
  reverseSlip: 'Reversar {{reference}}',
  reverseTitle: 'Reversar consignación',
  reverseDescription:
    'Descuenta {{amount}} a {{name}} y libera el comprobante {{reference}} para que lo registres bien.',
  debtWarning: '{{name}} ya usó este dinero y quedará debiendo {{amount}}.',
  reversed: 'Consignación reversada',
};
