/** The detail rows that the states of the sale result share. */

import {
  formatSaleTarget,
  formatSaleTitle,
  getSaleEarnings,
  type Sale,
} from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale, useWallet } from '../../hooks';
import {
  isRecordedSale,
  type SaleAttempt,
} from '../../services/sales/saleOrder';
import { DetailRow } from '../common';

export function OrderRows({ attempt }: { attempt: SaleAttempt }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney } = useFormatters();
  return (
    <>
      <DetailRow
        label={t('sale.product')}
        value={formatSaleTitle(attempt, locale)}
      />
      {attempt.input_type === 'none' ? (
        <DetailRow
          label={t('sale.quantity')}
          value={String(attempt.quantity)}
        />
      ) : (
        <DetailRow
          label={t(`sale.target.${attempt.input_type}`)}
          value={formatSaleTarget(attempt) ?? ''}
        />
      )}
      <DetailRow
        label={t('common.amount')}
        value={formatMoney(attempt.amount_minor * attempt.quantity)}
      />
      {isRecordedSale(attempt) && (
        <DetailRow label={t('sale.reference')} value={attempt.reference} />
      )}
    </>
  );
}

export function PaymentRows({ sale }: { sale: Sale }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return (
    <>
      <DetailRow
        label={t('sale.result.youPaid')}
        value={formatMoney(sale.charged_minor - sale.refunded_minor)}
        testID="result-paid"
      />
      <DetailRow
        label={t('sale.result.youEarned')}
        value={formatMoney(getSaleEarnings(sale))}
        valueColor="success"
      />
      <BalanceRow />
    </>
  );
}

export function BalanceRow() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const wallet = useWallet().data;
  return wallet ? (
    <DetailRow
      label={t('common.balance')}
      value={formatMoney(wallet.balance_minor)}
      testID="result-balance"
    />
  ) : null;
}
