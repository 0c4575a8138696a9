import type * as english from '../en/sale';
import type { Translation } from '../types';

export const sale: Translation<typeof english.sale> = {
  target: { phone: 'Número', account: 'Cuenta' },
  product: 'Producto',
  quantity: 'Cantidad',
  date: 'Fecha',
  reference: 'Referencia',
  customerPays: 'Tu cliente paga',
  youPay: 'Pagas',
  youEarn: 'Ganas',
  balanceAfter: 'Saldo después de la venta',
  creditLeft: 'Cupo restante',
  pinCount_one: '{{count}} pin',
  pinCount_other: '{{count}} pines',
  amountToTarget: '{{amount}} al {{target}}',
  form: {
    phone: 'Número de celular',
    repeatPhone: 'Repite el número',
    account: 'Número de suscriptor o de cuenta',
    accountLength: '{{min}} dígitos',
    accountLengthRange: '{{min}} a {{max}} dígitos',
    amountPerPin: 'Valor de cada pin',
    range: 'De {{min}} a {{max}}',
    errors: {
      phone_required: 'Escribe el número de tu cliente.',
      phone_invalid: 'Un celular tiene 10 dígitos. Este tiene {{digitCount}}.',
      phone_prefix:
        'Este número no es de {{operator}}. Confírmalo con tu cliente.',
      phone_repeat_required: 'Escribe el número otra vez.',
      phone_mismatch: 'Los dos números no coinciden.',
      account_required: 'Escribe el número de cuenta.',
      account_invalid: 'Usa solo dígitos, máximo 32.',
      account_length:
        'Las cuentas de {{operator}} son de {{accountLength}}. Esta tiene {{digitCount}}.',
      amount_below_minimum: 'El mínimo es {{min}}.',
      amount_above_maximum: 'El máximo es {{max}}.',
    },
    offline: 'Para vender necesitas conexión.',
    suspended: 'Un punto de venta suspendido no puede vender.',
    insufficientBalance: 'Saldo insuficiente. Te faltan {{shortfall}}.',
    goneTitle: 'Este producto ya no se vende',
    goneMessage: 'Lo retiraron del catálogo.',
    chooseAnother: 'Elegir otro producto',
  },
  summary: {
    title: 'Confirma con tu cliente',
    sell: 'Vender {{amount}}',
    sellAgain: 'Vender {{amount}} otra vez',
    sellAtNewPrice: 'Vender al nuevo precio',
    sending: 'Enviando…',
    repeatSold: 'Hiciste esta misma venta {{relativeTime}}.',
    repeatProduct: 'Vendiste este mismo producto {{relativeTime}}.',
    repeatPending:
      'Enviaste esta misma venta {{relativeTime}} y sigue en proceso.',
    priceChanged:
      'El precio cambió: ahora pagas {{current}} en vez de {{previous}}. Todavía no se ha descontado nada.',
    refused: '{{reason}} No se descontó saldo.',
  },
  result: {
    succeeded: { phone: 'Recarga enviada', account: 'Recarga enviada' },
    pinsSold_one: '{{count}} pin vendido',
    pinsSold_other: '{{count}} pines vendidos',
    partlySold: '{{delivered}} de {{quantity}} pines vendidos',
    pinSubtitle: '{{operator}} {{amount}} · referencia {{reference}}',
    partlyRefunded_one:
      'No se entregó {{count}} pin. Devolvimos {{amount}} a tu saldo.',
    partlyRefunded_other:
      'No se entregaron {{count}} pines. Devolvimos {{amount}} a tu saldo.',
    processing: 'En proceso',
    pendingSubtitle: 'Te avisamos cuando el operador responda.',
    pendingNotice:
      'No la vendas de nuevo. Si falla, {{amount}} vuelven a tu saldo.',
    inDoubtSubtitle: 'Estamos verificando si la venta se hizo.',
    inDoubtOfflineSubtitle:
      'Se cayó la conexión. Verificamos esta venta apenas vuelva.',
    inDoubtNotice:
      'No la repitas todavía. Te avisamos el resultado y solo pagas si se hizo.',
    failed: 'Venta fallida',
    voidedSubtitle: 'No llegó al operador y no se enviará después.',
    refunded: 'Saldo devuelto: {{amount}} volvieron a tu saldo.',
    notCharged: 'No se descontó saldo.',
    status: 'Estado',
    sent: 'Enviada',
    youPaid: 'Pagaste',
    youEarned: 'Ganaste',
    copyReference: 'Copiar referencia',
    shareReceipt: 'Compartir recibo',
    newSale: 'Nueva venta',
    announcement: '{{outcome}}: {{description}}.',
  },
};

export const pinCodes: Translation<typeof english.pinCodes> = {
  position: 'Código {{position}} de {{pinCount}}',
  reveal: 'Mostrar código {{position}}',
  hide: 'Ocultar código {{position}}',
  copy: 'Copiar código {{position}}',
  share: 'Compartir código {{position}}',
  offline:
    'Para ver estos códigos necesitas conexión. Están a salvo y puedes abrirlos desde el historial.',
  missing:
    'El operador no envió el código. Dale a tu distribuidor la referencia {{reference}}.',
  code: 'Código: {{code}}',
  serial: 'Serial: {{serial}}',
  expiry: 'Vence: {{day}}',
  reference: 'Referencia: {{reference}}',
};

export const receipt: Translation<typeof english.receipt> = {
  title: 'Recibo de venta',
  providerReference: 'Aprobación',
  total: 'TOTAL',
  thanks: 'Gracias por tu compra',
};
