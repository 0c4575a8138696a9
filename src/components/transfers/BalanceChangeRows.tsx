/** Both sides' balances before and after a transfer. */

import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters } from '../../hooks';
import { DetailRow } from '../common';

type Party = { name: string; balanceMinor: number | undefined };

type BalanceChangeRowsProps = {
  parent: Party;
  child: Party;
  /** Negative for a reclaim. At 0 only the balances show. */
  childChangeMinor?: number;
};

export function BalanceChangeRows({
  parent,
  child,
  childChangeMinor = 0,
}: BalanceChangeRowsProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isAdmin = useAccount().role === 'admin';

  function formatChange({ balanceMinor }: Party, changeMinor: number): string {
    if (balanceMinor === undefined) {
      return '…';
    }
    return changeMinor === 0
      ? formatMoney(balanceMinor)
      : `${formatMoney(balanceMinor)} → ${formatMoney(balanceMinor + changeMinor)}`;
  }

  return (
    <>
      <DetailRow
        label={isAdmin ? parent.name : t('transfers.yourBalance')}
        value={formatChange(parent, -childChangeMinor)}
        testID="parent-balance"
      />
      <DetailRow
        label={child.name}
        value={formatChange(child, childChangeMinor)}
        testID="child-balance"
      />
    </>
  );
}
