/** The names of transactions, shared by the app, the back office and exports. */
import type {
  FailureReason,
  LedgerEntryKind,
  Sale,
  SaleStatus,
  Transaction,
} from '../contract';
import { formatPhone, type Locale } from '../rules';
import { formatAccountNumber } from '../rules/accountNumber';

const ENGLISH_LABELS = {
  saleTitles: {
    airtime: (operator: string) => `${operator} airtime`,
    tv: (operator: string) => `${operator} prepaid`,
    pins: (operator: string) => `${operator} PIN`,
  },
  statuses: {
    pending: 'Pending',
    succeeded: 'Succeeded',
    refunded: 'Refunded',
  },
  kinds: {
    sale: 'Sale',
    sale_refund: 'Refund',
    transfer_in: 'Transfer received',
    transfer_out: 'Transfer sent',
    deposit: 'Deposit',
    deposit_reversal: 'Deposit reversed',
    commission: 'Commission',
    adjustment: 'Adjustment',
  },
  reclaimIn: 'Balance reclaimed',
  reclaimOut: 'Balance reclaimed',
  failures: {
    invalid_number: 'The operator says this number is not valid.',
    operator_unavailable: 'The operator was unavailable.',
    out_of_stock: 'The product was out of stock.',
    timeout: 'The operator did not answer in time.',
    reversed: 'The operator reversed this sale.',
  },
};

const SPANISH_LABELS: typeof ENGLISH_LABELS = {
  saleTitles: {
    airtime: operator => `Recarga ${operator}`,
    tv: operator => `${operator} prepago`,
    pins: operator => `Pin ${operator}`,
  },
  statuses: {
    pending: 'Pendiente',
    succeeded: 'Exitosa',
    refunded: 'Devuelta',
  },
  kinds: {
    sale: 'Venta',
    sale_refund: 'Devolución',
    transfer_in: 'Saldo recibido',
    transfer_out: 'Saldo enviado',
    deposit: 'Consignación',
    deposit_reversal: 'Consignación reversada',
    commission: 'Comisión',
    adjustment: 'Ajuste',
  },
  reclaimIn: 'Saldo recuperado',
  reclaimOut: 'Saldo retirado',
  failures: {
    invalid_number: 'El operador dice que el número no es válido.',
    operator_unavailable: 'El operador no estaba disponible.',
    out_of_stock: 'El producto estaba agotado.',
    timeout: 'El operador no respondió a tiempo.',
    reversed: 'El operador reversó esta venta.',
  },
};

const LABELS = { en: ENGLISH_LABELS, es: SPANISH_LABELS };

type SoldProduct = Pick<Sale, 'operator_name' | 'category_id'> & {
  product_name?: string;
};

/** Formats `Claro airtime` or `Recarga Claro`. */
export function formatSaleTitle(
  { operator_name, category_id, product_name = '' }: SoldProduct,
  locale: Locale,
): string {
  return category_id === 'other'
    ? `${operator_name} ${product_name}`.trim()
    : LABELS[locale].saleTitles[category_id](operator_name);
}

export function getSaleStatusLabel(status: SaleStatus, locale: Locale): string {
  return LABELS[locale].statuses[status];
}

export function getFailureMessage(
  reason: FailureReason,
  locale: Locale,
): string {
  return LABELS[locale].failures[reason];
}

function getLedgerKindLabel(kind: LedgerEntryKind, locale: Locale): string {
  return LABELS[locale].kinds[kind];
}

/** The label of the transaction's ledger kind, with reclaims distinguished from transfers. */
export function getTransactionLabel(
  transaction: Transaction,
  locale: Locale,
): string {
  if (transaction.type === 'sale') {
    return getLedgerKindLabel('sale', locale);
  }
  if (transaction.is_reclaim) {
    const { reclaimIn, reclaimOut } = LABELS[locale];
    return transaction.kind === 'transfer_in' ? reclaimIn : reclaimOut;
  }
  return getLedgerKindLabel(transaction.kind, locale);
}

/** Groups the digits of a sale's phone or account number. Null for a sale of PINs. */
export function formatSaleTarget({
  input_type,
  target,
}: Pick<Transaction, 'input_type' | 'target'>): string | null {
  if (!target) {
    return null;
  }
  return input_type === 'phone'
    ? formatPhone(target)
    : formatAccountNumber(target);
}
