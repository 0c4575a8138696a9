/** A transaction's amount and, for a sale, its status and what that means. */

import { getFailureMessage, type Sale, type Transaction } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale } from '../../hooks';
import { Column, DisplayText, Notice } from '../common';
import { SaleStatusBadge } from './SaleStatusBadge';
import { TransactionTile } from './TransactionTile';

function SaleNotice({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const locale = useLocale();
  if (sale.status === 'pending') {
    return (
      <Notice
        tone="brand"
        message={t('history.detail.pending', {
          amount: formatMoney(sale.charged_minor),
        })}
      />
    );
  }
  return (
    sale.failure_reason && (
      <Notice
        tone="neutral"
        message={getFailureMessage(sale.failure_reason, locale)}
      />
    )
  );
}

export function TransactionHero({ transaction }: { transaction: Transaction }) {
  const { formatMoney } = useFormatters();
  const isSale = transaction.type === 'sale';
  const unitCount = isSale
    ? transaction.delivered_quantity || transaction.quantity
    : 1;

  return (
    <>
      <Column align="center" gap="xs">
        <TransactionTile transaction={transaction} />
        <DisplayText align="center" testID="transaction-amount">
          {formatMoney(transaction.amount_minor * unitCount, {
            showSign: !isSale,
          })}
        </DisplayText>
        {isSale && (
          <SaleStatusBadge
            status={transaction.status}
            testID="transaction-status"
          />
        )}
      </Column>
      {isSale && <SaleNotice sale={transaction} />}
    </>
  );
}
