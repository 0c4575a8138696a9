/** One transaction in a list. Pressing it opens the detail. */

import {
  formatSaleTarget,
  formatSaleTitle,
  getBalanceChange,
  getTransactionLabel,
  maskAccountNumber,
  type Locale,
  type Movement,
  type Sale,
  type Transaction,
} from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale } from '../../hooks';
import { ListRow } from '../common';
import { SaleStatusBadge } from './SaleStatusBadge';
import { TransactionTile } from './TransactionTile';

type TransactionRowProps = {
  transaction: Transaction;
  /** Replaces the time of day, in lists that are not grouped by day. */
  dayText?: string;
};

function describeSale(sale: Sale, t: TFunction): string | null {
  if (sale.input_type === 'none') {
    return t('history.pinCount', {
      count: sale.delivered_quantity || sale.quantity,
    });
  }
  return sale.input_type === 'account' && sale.target
    ? maskAccountNumber(sale.target)
    : formatSaleTarget(sale);
}

function describeMovement(movement: Movement, locale: Locale): string | null {
  const { operator_name, category_id } = movement;
  return operator_name && category_id
    ? formatSaleTitle({ operator_name, category_id }, locale)
    : (movement.counterparty_name ?? movement.reference);
}

export const TransactionRow = memo(
  ({ transaction, dayText }: TransactionRowProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const locale = useLocale();
    const { formatMoney, formatTime } = useFormatters();
    const isSale = transaction.type === 'sale';
    const changeMinor = getBalanceChange(transaction);
    const description = [
      isSale
        ? describeSale(transaction, t)
        : describeMovement(transaction, locale),
      dayText ?? formatTime(transaction.created_at).replaceAll(' ', '\u00a0'),
    ]
      .filter(Boolean)
      .join(' · ');

    return (
      <ListRow
        leading={<TransactionTile transaction={transaction} />}
        title={
          isSale
            ? formatSaleTitle(transaction, locale)
            : getTransactionLabel(transaction, locale)
        }
        subtitle={[transaction.business_name, description]
          .filter(Boolean)
          .join('\n')}
        value={formatMoney(changeMinor, { showSign: true })}
        valueColor={changeMinor > 0 ? 'success' : 'text'}
        detail={isSale && <SaleStatusBadge status={transaction.status} />}
        onPress={() =>
          navigation.navigate('TransactionDetail', {
            transactionId: transaction.id,
          })
        }
        testID="transaction-row"
      />
    );
  },
);
