import type { transfers as english } from '../en/transfers';
import type { Translation } from '../types';

export const transfers: Translation<typeof english> = {
  transfer: {
    title: 'Transferir saldo',
    subtitle: 'A {{name}}',
    sheetTitle: 'Transferir {{amount}}',
    resultTitle: 'Saldo transferido',
    resultSubtitle: '{{amount}} a {{name}}',
  },
  reclaim: {
    title: 'Recuperar saldo',
    subtitle: 'De {{name}}',
    sheetTitle: 'Recuperar {{amount}}',
    resultTitle: 'Saldo recuperado',
    resultSubtitle: '{{amount}} de {{name}}',
  },
  yourBalance: 'Tu saldo',
  date: 'Fecha',
  wholeBalance: 'Todo el saldo: {{amount}}',
  noteHint: 'Opcional. El punto de venta lo verá.',
  orders: {
    transfer: 'Transferencia de {{amount}} a {{name}}',
    reclaim: 'Recuperación de {{amount}} de {{name}}',
    approval: 'Aprobación de {{amount}} para {{name}}',
  },
  inDoubt: 'Estamos confirmando si se hizo. No la repitas.',
  completed: 'Sí se hizo.',
  voided: 'No se hizo y no se movió saldo. Puedes intentar de nuevo.',
  dismiss: 'Entendido',
};
