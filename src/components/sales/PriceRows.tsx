/** What a sale costs and earns the seller, and the balance and credit that it leaves. */

import type { WalletFunds } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import { DetailRow } from '../common';

type PriceRowsProps = {
  /** Undefined until the form has a valid amount. */
  price: { chargedMinor: number; earnedMinor: number } | undefined;
  funds: WalletFunds | undefined;
};

const UNKNOWN_AMOUNT = '–';

export function PriceRows({ price, funds }: PriceRowsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const balanceAfterMinor =
    (funds?.balance_minor ?? 0) - (price?.chargedMinor ?? 0);
  const creditLeftMinor = (funds?.credit_limit_minor ?? 0) + balanceAfterMinor;
  const isNegative = Boolean(price && funds) && balanceAfterMinor < 0;

  return (
    <>
      <DetailRow
        label={t('sale.youPay')}
        value={price ? formatMoney(price.chargedMinor) : UNKNOWN_AMOUNT}
        testID="sale-charge"
      />
      <DetailRow
        label={t('sale.youEarn')}
        value={price ? formatMoney(price.earnedMinor) : UNKNOWN_AMOUNT}
        valueColor={price && 'success'}
        testID="sale-earnings"
      />
      <DetailRow
        label={t('sale.balanceAfter')}
        value={price && funds ? formatMoney(balanceAfterMinor) : UNKNOWN_AMOUNT}
        valueColor={isNegative ? 'danger' : undefined}
        testID="sale-balance-after"
      />
      {isNegative && creditLeftMinor >= 0 && (
        <DetailRow
          label={t('sale.creditLeft')}
          value={formatMoney(creditLeftMinor)}
          testID="sale-credit-left"
        />
      )}
    </>
  );
}
