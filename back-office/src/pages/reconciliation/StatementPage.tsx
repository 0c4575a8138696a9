/** A saved reconciliation: its totals and every order that did not match. */
import { Button, NativeSelect } from '@mantine/core';
import { hasErrorCode, type PageQuery } from '@ramal/core';
import {
  countFindings,
  FINDING_KIND_LABELS,
  FINDING_KINDS,
  type Finding,
} from '@ramal/core/admin';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { z } from 'zod';
import { services } from '../../api';
import {
  BackLink,
  DownloadButton,
  Page,
  PagedTable,
  Panel,
  QueryState,
} from '../../components';
import { useFilters, useFormatters, useLocale } from '../../hooks';
import { NotFoundPage } from '../NotFoundPage';
import { AllMatched } from './AllMatched';
import { StatementTotals } from './StatementTotals';
import { useFindingColumns } from './useFindingColumns';
import { usePeriodFormatter } from './usePeriodFormatter';

const FILTER_SCHEMAS = { kind: z.enum(FINDING_KINDS) };

export function StatementPage() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { id = '' } = useParams();
  const { formatDateTime } = useFormatters();
  const formatPeriod = usePeriodFormatter();
  const columns = useFindingColumns();
  const { filters, setFilters, clearFilters } = useFilters(FILTER_SCHEMAS);
  const query = useQuery({
    queryKey: ['reconciliation', id],
    queryFn: () =>
      services.reconciliations.getReconciliation({ params: { id } }),
  });
  const run = query.data;

  async function fetchFindings(page: PageQuery) {
    const { items, next_cursor } = await services.reconciliations.listFindings({
      params: { id },
      query: { ...filters, ...page },
    });
    return {
      items: items.map(finding => ({ ...finding, id: finding.reference })),
      next_cursor,
    };
  }

  if (
    hasErrorCode(query.error, 'not_found') ||
    hasErrorCode(query.error, 'invalid_request')
  ) {
    return <NotFoundPage />;
  }

  const kindFilter = (
    <NativeSelect
      aria-label={t('reconciliation.result')}
      data={[
        { value: '', label: t('reconciliation.allKinds') },
        ...FINDING_KINDS.map(value => ({
          value,
          label: FINDING_KIND_LABELS[value][locale],
        })),
      ]}
      value={filters.kind ?? ''}
      onChange={event => setFilters({ kind: event.target.value })}
    />
  );
  return (
    <Page
      title={run ? formatPeriod(run) : t('navigation.reconciliation')}
      subtitle={
        run &&
        [formatDateTime(run.created_at), run.created_by_name, run.file_name]
          .filter(Boolean)
          .join(' · ')
      }
      breadcrumbs={
        <BackLink to="/reconciliation" label={t('navigation.reconciliation')} />
      }
      actions={
        run &&
        countFindings(run) > 0 && (
          <>
            <DownloadButton
              fileName={t('reconciliation.exportFileName', { day: run.to_day })}
              fetchFile={() =>
                services.reconciliations.exportFindings({
                  params: { id },
                  query: { locale },
                })
              }
            >
              {t('reconciliation.export')}
            </DownloadButton>
            {run.new_discrepancy_count > 0 && (
              <Button component={Link} to="/reconciliation">
                {t('reconciliation.seeDiscrepancies')}
              </Button>
            )}
          </>
        )
      }
    >
      <QueryState query={query}>
        {totals => (
          <>
            <StatementTotals totals={totals} />
            <Panel
              title={t('reconciliation.findings')}
              action={countFindings(totals) > 0 && kindFilter}
            >
              <PagedTable<Finding & { id: string }>
                label={t('reconciliation.findings')}
                columns={columns}
                queryKey={['findings', id, filters]}
                fetchPage={fetchFindings}
                empty={<AllMatched />}
                onClearFilters={clearFilters}
              />
            </Panel>
          </>
        )}
      </QueryState>
    </Page>
  );
}
