import {
  getBalanceChange,
  getDeliveredFaceValue,
  getFailureMessage,
  getSaleEarnings,
  getSaleStatusLabel,
  getTransactionLabel,
  type Locale,
  type Sale,
  type Transaction,
} from '@ramal/core';
import type { ExportColumn } from '../spreadsheets';

const ENGLISH_HEADERS = {
  date: 'Date',
  business: 'Business',
  type: 'Type',
  status: 'Status',
  reference: 'Reference',
  operator: 'Operator',
  product: 'Product',
  target: 'Number or account',
  quantity: 'Quantity',
  unitValue: 'Unit value',
  sold: 'Sold',
  earned: 'Earned',
  balanceChange: 'Balance change',
  balanceAfter: 'Balance after',
  providerReference: 'Operator reference',
  counterparty: 'From or to',
  note: 'Note',
};

const HEADERS: Record<Locale, typeof ENGLISH_HEADERS> = {
  en: ENGLISH_HEADERS,
  es: {
    date: 'Fecha',
    business: 'Negocio',
    type: 'Tipo',
    status: 'Estado',
    reference: 'Referencia',
    operator: 'Operador',
    product: 'Producto',
    target: 'Número o cuenta',
    quantity: 'Cantidad',
    unitValue: 'Valor unitario',
    sold: 'Vendido',
    earned: 'Ganancia',
    balanceChange: 'Movimiento de saldo',
    balanceAfter: 'Saldo después',
    providerReference: 'Referencia del operador',
    counterparty: 'Origen o destino',
    note: 'Nota',
  },
};

/** Returns a getter that leaves the cell empty for anything but a sale. */
function readFromSale<Value>(getValue: (sale: Sale) => Value) {
  return (row: Transaction) => (row.type === 'sale' ? getValue(row) : null);
}

function getNote(row: Transaction, locale: Locale): string | null {
  return row.type === 'sale'
    ? row.failure_reason && getFailureMessage(row.failure_reason, locale)
    : row.note;
}

/** The Sold, Earned and Balance change columns sum to the summary of the same range. */
export function createExportColumns(
  locale: Locale,
  isWholeNetwork: boolean,
): ExportColumn<Transaction>[] {
  const headers = HEADERS[locale];
  const columns: ExportColumn<Transaction>[] = [
    { header: headers.date, type: 'dateTime', getValue: row => row.created_at },
    {
      header: headers.business,
      type: 'text',
      getValue: row => row.business_name ?? null,
    },
    {
      header: headers.type,
      type: 'text',
      getValue: row => getTransactionLabel(row, locale),
    },
    {
      header: headers.status,
      type: 'text',
      width: 12,
      getValue: readFromSale(sale => getSaleStatusLabel(sale.status, locale)),
    },
    { header: headers.reference, type: 'text', getValue: row => row.reference },
    {
      header: headers.operator,
      type: 'text',
      getValue: row => row.operator_name,
    },
    {
      header: headers.product,
      type: 'text',
      getValue: readFromSale(sale => sale.product_name),
    },
    { header: headers.target, type: 'text', getValue: row => row.target },
    {
      header: headers.quantity,
      type: 'integer',
      getValue: readFromSale(sale => sale.quantity),
    },
    {
      header: headers.unitValue,
      type: 'money',
      getValue: readFromSale(sale => sale.amount_minor),
    },
    {
      header: headers.sold,
      type: 'money',
      getValue: readFromSale(getDeliveredFaceValue),
    },
    {
      header: headers.earned,
      type: 'money',
      getValue: readFromSale(getSaleEarnings),
    },
    {
      header: headers.balanceChange,
      type: 'money',
      getValue: getBalanceChange,
    },
    {
      header: headers.balanceAfter,
      type: 'money',
      getValue: row => row.balance_after_minor,
    },
    {
      header: headers.providerReference,
      type: 'text',
      getValue: readFromSale(sale => sale.provider_ref),
    },
    {
      header: headers.counterparty,
      type: 'text',
      getValue: row => (row.type === 'sale' ? null : row.counterparty_name),
    },
    {
      header: headers.note,
      type: 'text',
      width: 40,
      getValue: row => getNote(row, locale),
    },
  ];
  return columns.filter(
    column => isWholeNetwork || column.header !== headers.business,
  );
}
