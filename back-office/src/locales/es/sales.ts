import type { sales as english } from '../en/sales';
import type { Translation } from '../types';

export const sales: Translation<typeof english> = {
  subtitle: 'Todas las ventas de la red, desde la más reciente.',
  searchPlaceholder: 'Número o referencia',
  export: 'Exportar',
  exportFileName: 'ramal-ventas.xlsx',
  emptyTitle: 'Aún no hay ventas',
  emptyMessage: 'Aparecen aquí apenas venda un punto de venta con saldo.',
  reference: 'Referencia',
  faceValue: 'Valor',
  netCharge: 'Cobro neto',
  pinCount_one: '{{count}} pin',
  pinCount_other: '{{count}} pines',
  saleTitle: 'Venta {{reference}}',
  checkStatus: 'Consultar estado ahora',
  details: 'Detalle',
  target: 'Número',
  pinsOrdered: 'Pines pedidos',
  pinsDelivered: 'Pines entregados',
  pinsHidden:
    'Solo el negocio que hizo la venta puede ver los códigos de los pines.',
  soldBy: 'Vendida por',
  providerReference: 'Referencia del proveedor',
  charged: 'Cobrado al punto de venta',
  refunded: 'Devuelto al punto de venta',
  earnings: 'Ganancia del punto de venta',
  timelineTitle: 'Seguimiento',
  timeline: {
    charged: 'Saldo descontado',
    pending: 'Esperando al operador',
    delivered: 'Confirmada por el operador',
    failed: 'No se entregó',
    refunded: 'Saldo devuelto',
    posted: 'Saldo actualizado',
  },
  providerStatuses: {
    delivered: 'El proveedor dice que entregó esta venta.',
    failed: 'El proveedor dice que esta venta falló.',
    reversed: 'El proveedor dice que el operador reversó esta venta.',
    pending: 'El proveedor sigue procesando esta venta.',
    not_found: 'El proveedor no tiene registro de esta venta.',
    unknown:
      'El proveedor no dio una respuesta clara. Intenta de nuevo en un momento.',
  },
};
