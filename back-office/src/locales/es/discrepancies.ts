import type { discrepancies as english } from '../en/discrepancies';
import type { Translation } from '../types';

export const discrepancies: Translation<typeof english> = {
  title: 'Discrepancias',
  panelTitle: 'Discrepancia',
  cause: 'Qué pasó',
  sale: 'Venta',
  amount: 'Saldo en juego',
  open: {
    filter: 'Abiertas',
    badge: 'Abierta',
    emptyTitle: 'No hay nada por resolver',
  },
  resolved: {
    filter: 'Resueltas',
    badge: 'Resuelta',
    emptyTitle: 'Aún no has resuelto ninguna',
  },
  emptyMessage:
    'Se abre una discrepancia cuando el proveedor contradice una venta terminada. Ningún saldo cambia hasta que la resuelvas.',
  kinds: {
    delivered_after_refund: {
      title: 'Entregada tras la devolución',
      explanation:
        'El punto de venta recuperó su saldo, pero el proveedor dice que sí entregó la venta. Consulta su estado antes de cobrar.',
    },
    reversed_after_success: {
      title: 'Reversada tras ser exitosa',
      explanation:
        'El punto de venta pagó esta venta, pero el proveedor dice que falló o se reversó.',
    },
    missing_at_provider: {
      title: 'Falta en el proveedor',
      explanation:
        'El punto de venta pagó esta venta, pero el proveedor no la registra. Confirma con el proveedor antes de devolver.',
    },
    amount_differs: {
      title: 'Valor diferente',
      explanation:
        'El proveedor reporta un valor entregado distinto al de la venta.',
    },
  },
  sources: {
    provider_response: 'Reportada por el proveedor',
    statement: 'Vista en un extracto',
  },
  resolutions: {
    charge: {
      action: 'Cobrar {{amount}}',
      effect: 'Se descuenta del saldo de {{name}} y se le avisa.',
      done: 'Cobrada',
    },
    refund: {
      action: 'Devolver {{amount}}',
      effect:
        'Se devuelve a {{name}}, se le avisa y se descuenta la comisión del distribuidor.',
      done: 'Devuelta',
    },
    write_off: {
      action: 'Cerrar sin mover saldo',
      effect: 'La red asume la diferencia y ningún saldo cambia.',
      done: 'Cerrada sin mover saldo',
    },
  },
  resolve: 'Resolver',
  resolveTitle: 'Resolver la venta {{reference}}',
  resolution: 'Solución',
  finalHint: 'Después no podrás cambiarla.',
  noteHint: 'Opcional. El punto de venta la ve junto a un cobro.',
  debtWarning: 'El negocio quedará con una deuda.',
  resolvedMessage: 'Discrepancia resuelta',
  resolvedAt: 'Resuelta',
  resolvedBy: 'Resuelta por',
};
