/** The newest deposits, with a link to the full list. */
import { Anchor } from '@mantine/core';
import type { Deposit } from '@ramal/core/admin';
import { Banknote } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DataTable, EmptyState, Panel, type Column } from '../../components';
import { useDepositColumns } from '../deposits/useDepositColumns';
import { useRecentTimeFormatter } from './useRecentTimeFormatter';

export function LatestDeposits({
  deposits,
  today,
}: {
  deposits: Deposit[];
  today: string;
}) {
  const { t } = useTranslation();
  const formatRecentTime = useRecentTimeFormatter(today);
  const columns: Column<Deposit>[] = [
    {
      header: t('deposits.time'),
      kind: 'singleLine',
      render: deposit => formatRecentTime(deposit.created_at),
    },
    ...useDepositColumns(),
  ];
  return (
    <Panel
      title={t('overview.latestDeposits')}
      action={
        <Anchor component={Link} to="/deposits">
          {t('common.seeAll')}
        </Anchor>
      }
    >
      {deposits.length === 0 ? (
        <EmptyState
          icon={Banknote}
          tone="neutral"
          title={t('deposits.empty')}
          message={t('deposits.emptyHint')}
        />
      ) : (
        <DataTable
          label={t('overview.latestDeposits')}
          columns={columns}
          rows={deposits}
          getRowKey={deposit => deposit.id}
        />
      )}
    </Panel>
  );
}
