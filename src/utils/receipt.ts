/** A customer's receipt for a till printer. It shows face values only, never the shop's cost or balance. */

import {
  formatSaleTarget,
  type Business,
  type Locale,
  type NetworkSettings,
  type Sale,
} from '@ramal/core';
import type { TFunction } from 'i18next';
import { createFormatters } from './formatters';

export const RECEIPT_COLUMN_COUNT = 32;

const SEPARATOR_LINE = '-'.repeat(RECEIPT_COLUMN_COUNT);

/** The longest run that ends at a word boundary, or else a full line of one long word. */
const LINE_PATTERN = new RegExp(
  `\\S.{0,${RECEIPT_COLUMN_COUNT - 1}}(?=\\s|$)|\\S{${RECEIPT_COLUMN_COUNT}}`,
  'gu',
);

interface ReceiptOptions {
  shop: Pick<Business, 'name' | 'city'> | null;
  network: NetworkSettings;
  locale: Locale;
  t: TFunction;
}

function wrapText(text: string): string[] {
  return text.match(LINE_PATTERN) ?? [];
}

function centerText(text: string): string[] {
  return wrapText(text).map(line =>
    line.padStart(Math.floor((RECEIPT_COLUMN_COUNT + line.length) / 2)),
  );
}

/** Aligns `value` right, under `label` if both do not fit one line. */
function formatField(label: string, value: string): string[] {
  if (label.length + value.length < RECEIPT_COLUMN_COUNT) {
    return [label + value.padStart(RECEIPT_COLUMN_COUNT - label.length)];
  }
  return [
    label,
    ...wrapText(value).map(line => line.padStart(RECEIPT_COLUMN_COUNT)),
  ];
}

export function formatReceipt(
  sale: Sale,
  { shop, network, locale, t }: ReceiptOptions,
): string {
  const { formatMoney, formatDateTime } = createFormatters(network, locale, t);
  const quantity = sale.delivered_quantity ?? sale.quantity;
  return [
    shop ? [...centerText(shop.name), ...centerText(shop.city)] : [],
    centerText(t('receipt.title')),
    SEPARATOR_LINE,
    wrapText(sale.operator_name),
    wrapText(sale.product_name),
    sale.input_type === 'none'
      ? formatField(
          t('sale.quantity'),
          `${quantity} x ${formatMoney(sale.amount_minor)}`,
        )
      : formatField(
          t(`sale.target.${sale.input_type}`),
          formatSaleTarget(sale) ?? '',
        ),
    formatField(t('sale.date'), formatDateTime(sale.created_at)),
    formatField(t('sale.reference'), sale.reference),
    sale.provider_ref
      ? formatField(t('receipt.providerReference'), sale.provider_ref)
      : [],
    SEPARATOR_LINE,
    formatField(t('receipt.total'), formatMoney(sale.amount_minor * quantity)),
    SEPARATOR_LINE,
    centerText(t('receipt.thanks')),
  ]
    .flat()
    .join('\n');
}
