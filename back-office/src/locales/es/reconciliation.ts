import type { reconciliation as english } from '../en/reconciliation';
import type { Translation } from '../types';

export const reconciliation: Translation<typeof english> = {
  subtitle: 'Compara las ventas de la red con lo que entregó el proveedor.',
  statements: 'Extractos',
  period: 'Periodo',
  periodUntil: '{{days}}, corte {{time}}',
  uploaded: 'Cargado',
  result: 'Resultado',
  matched: 'Coinciden',
  matchedValue: 'Valor conciliado',
  matchedDetail: '{{amount}} entregados',
  export: 'Exportar diferencias',
  exportFileName: 'ramal-diferencias-{{day}}.xlsx',
  findings: 'Diferencias',
  allKinds: 'Todas las diferencias',
  findingCount_one: '{{number}} diferencia',
  findingCount_other: '{{number}} diferencias',
  seeDiscrepancies: 'Ver discrepancias abiertas',
  allMatched: 'Todo coincide',
  allMatchedMessage:
    'El extracto y las ventas de la red cuadran en este periodo.',
  emptyTitle: 'Aún no hay extractos',
  emptyMessage:
    'Carga el extracto del proveedor para compararlo con tus ventas.',
  kindDetails: {
    amount_differs: 'Incluye las reversadas',
    missing_at_provider: 'Vendidas, pero no en el extracto',
    missing_in_network: 'Revísalas con el proveedor',
  },
  unsettledNotice_one: '{{number}} venta seguía pendiente y no se comparó.',
  unsettledNotice_other:
    '{{number}} ventas seguían pendientes y no se compararon.',
  upload: {
    title: 'Cargar extracto',
    subtitle: 'Ves el resultado antes de guardarlo. Ningún saldo cambia.',
    fromDay: 'Primer día',
    toDay: 'Último día',
    cutoffTime: 'Hora de corte (opcional)',
    periodHint:
      'Escribe los días que cubre el extracto, en hora de {{timeZone}}: toda venta de esos días que no traiga cuenta como faltante. Si se generó antes de terminar el último día, agrega la hora de corte.',
    invalidPeriod:
      'Debe ser igual o posterior al primer día, con máximo {{maxDays}} días.',
    compare: 'Comparar',
    uncoveredDays:
      'El extracto no trae líneas de estos días con ventas: {{days}}. Revisa el periodo antes de guardar.',
    sampleHint:
      'Estas son las primeras de cada tipo. Guarda para verlas todas.',
    save_zero: 'Guardar resultado',
    save_one: 'Guardar y abrir {{number}} discrepancia',
    save_other: 'Guardar y abrir {{number}} discrepancias',
    saved: 'Conciliación guardada',
    guide: {
      columns:
        'Una fila por pedido, con las columnas Referencia (la de Ramal, como 7K4M-92QD), Fecha y Valor.',
      amount:
        'Valor es el total entregado al cliente, sumando todas las unidades y antes del descuento del proveedor.',
      status:
        'La columna Estado es opcional: Entregada, Fallida, Reversada o Pendiente. Sin ella, todas las filas cuentan como entregadas.',
    },
  },
};
