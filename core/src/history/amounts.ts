import type { Sale, Transaction } from '../contract';

/** The signed amount of the transaction's own ledger entry. A sale's refund is another entry. */
export function getBalanceChange(transaction: Transaction): number {
  return transaction.type === 'sale'
    ? -transaction.charged_minor
    : transaction.amount_minor;
}

/** The face value of the delivered units: 0 while pending and after a full refund. */
export function getDeliveredFaceValue(sale: Sale): number {
  return sale.amount_minor * (sale.delivered_quantity ?? 0);
}

export function getSaleEarnings(sale: Sale): number {
  return sale.status === 'succeeded'
    ? getDeliveredFaceValue(sale) - sale.charged_minor + sale.refunded_minor
    : 0;
}
