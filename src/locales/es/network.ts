import type { network as english } from '../en/network';
import type { Translation } from '../types';

export const network: Translation<typeof english> = {
  note: 'Nota',
  noteInvalid: 'Quita los caracteres extraños de la nota.',
  amountTooSmall: 'El mínimo es {{min}}.',
  amountTooLarge: 'Saldo insuficiente: hay {{available}} disponibles.',
  restrictions: {
    offline: 'Para esto necesitas conexión.',
    suspended: 'Tu negocio está suspendido.',
    inDoubt: 'Falta confirmar el intento anterior.',
  },
  suspension: {
    title: 'Tu negocio está suspendido',
    distributor:
      'No puedes vender ni pedir saldo. Habla con {{distributor}} para que te reactive.',
    admin:
      'No puedes vender, transferir ni pedir saldo. Solo un administrador de la red puede reactivarte.',
  },
  pin: {
    enter: 'Escribe tu clave',
    forgot: '¿Olvidaste tu clave?',
    wrong_one: 'Clave incorrecta. Te queda {{count}} intento.',
    wrong_other: 'Clave incorrecta. Te quedan {{count}} intentos.',
    locked: 'Clave bloqueada. Intenta de nuevo en {{countdown}}.',
    lockedUntil:
      'Hasta las {{time}} no puedes vender ni transferir, por 3 claves incorrectas.',
  },
  summary: {
    distributorTitle: 'Tus puntos de venta',
    adminTitle: 'La red',
    networkBalance: 'Saldo en la red',
    shopSales: 'Sus ventas de hoy',
    businessCount: 'Negocios',
    commission: 'Comisión acumulada',
    commissionHint: 'La comisión se abona al saldo al terminar el día.',
    debt: 'Deuda',
    creditUsed: 'Cupo usado',
    creditUsedOf: '{{used}} de {{allowance}}',
    noAllowance: 'Sin cupo asignado',
    runningLow: 'Con poco saldo',
  },
};
