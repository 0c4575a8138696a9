/** Past reconciliations, newest first. */
import { Anchor, Badge } from '@mantine/core';
import { countFindings, type Reconciliation } from '@ramal/core/admin';
import { FileSpreadsheet } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { services } from '../../api';
import {
  CellText,
  EmptyState,
  PagedTable,
  Panel,
  type Column,
} from '../../components';
import { useFormatters } from '../../hooks';
import { usePeriodFormatter } from './usePeriodFormatter';

export function StatementList() {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { formatCount, formatDateTime, formatMoney } = useFormatters();
  const formatPeriod = usePeriodFormatter();

  const columns: Column<Reconciliation>[] = [
    {
      header: t('reconciliation.period'),
      render: run => (
        <CellText detail={run.file_name}>
          <Anchor component={Link} to={`/reconciliation/${run.id}`}>
            {formatPeriod(run)}
          </Anchor>
        </CellText>
      ),
    },
    {
      header: t('reconciliation.uploaded'),
      render: run =>
        `${formatDateTime(run.created_at)} · ${run.created_by_name}`,
    },
    {
      header: t('reconciliation.result'),
      render(run) {
        const count = countFindings(run);
        return count === 0 ? (
          <Badge color="success">{t('reconciliation.allMatched')}</Badge>
        ) : (
          <Badge color="warning">
            {t('reconciliation.findingCount', {
              count,
              number: formatCount(count),
            })}
          </Badge>
        );
      },
    },
    {
      header: t('reconciliation.matched'),
      kind: 'numeric',
      render: run => formatCount(run.matched_count),
    },
    {
      header: t('reconciliation.matchedValue'),
      kind: 'numeric',
      render: run => (
        <CellText>{formatMoney(run.matched_value_minor)}</CellText>
      ),
    },
  ];

  return (
    <Panel title={t('reconciliation.statements')}>
      <PagedTable
        label={t('reconciliation.statements')}
        columns={columns}
        queryKey={['reconciliations']}
        fetchPage={query =>
          services.reconciliations.listReconciliations({ query })
        }
        empty={
          <EmptyState
            icon={FileSpreadsheet}
            title={t('reconciliation.emptyTitle')}
            message={t('reconciliation.emptyMessage')}
          />
        }
        onRowClick={run => navigate(`/reconciliation/${run.id}`)}
      />
    </Panel>
  );
}
