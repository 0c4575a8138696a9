import { Badge, Text } from '@mantine/core';
import type { Deposit } from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { BusinessLink, CellText, type Column } from '../../components';
import { useFormatters } from '../../hooks';

/** The columns that the overview and the deposits page share. */
export function useDepositColumns(): Column<Deposit>[] {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return [
    {
      header: t('businesses.distributor'),
      render: deposit => (
        <BusinessLink id={deposit.business_id} name={deposit.business_name} />
      ),
    },
    { header: t('deposits.slip'), render: deposit => deposit.reference },
    {
      header: t('common.status'),
      render: ({ reversed_at, reversal_note }) => (
        <>
          <Badge color={reversed_at ? 'neutral' : 'success'}>
            {t(
              reversed_at
                ? 'deposits.statuses.reversed'
                : 'deposits.statuses.recorded',
            )}
          </Badge>
          {reversal_note && (
            <Text
              size="xs"
              c="dimmed"
              maw="12rem"
              title={reversal_note}
              lineClamp={2}
            >
              {reversal_note}
            </Text>
          )}
        </>
      ),
    },
    {
      header: t('common.amount'),
      kind: 'numeric',
      render: deposit => (
        <CellText>{formatMoney(deposit.amount_minor)}</CellText>
      ),
    },
    {
      header: t('businesses.balanceAfter'),
      secondary: true,
      kind: 'numeric',
      render: deposit => formatMoney(deposit.balance_after_minor),
    },
  ];
}
