/** Every deposit, with the actions that record and reverse one. */
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { depositFiltersSchema, type Deposit } from '@ramal/core/admin';
import { Banknote } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import {
  BusinessFilter,
  DateTimeCell,
  DayRangeFilter,
  EmptyState,
  FilterBar,
  Page,
  PagedTable,
  Panel,
  SearchFilter,
  SelectFilter,
  type Column,
} from '../../components';
import { useFilters } from '../../hooks';
import { RecordDepositDialog } from './RecordDepositDialog';
import { ReverseDepositDialog } from './ReverseDepositDialog';
import { useDepositColumns } from './useDepositColumns';

const STATUSES = depositFiltersSchema.shape.status.unwrap().options;

export function DepositsPage() {
  const { t } = useTranslation();
  const { filters, setFilters, clearFilters } = useFilters(
    depositFiltersSchema.shape,
  );
  const [isRecording, recordDialog] = useDisclosure();
  const [depositToReverse, setDepositToReverse] = useState<Deposit>();

  const columns: Column<Deposit>[] = [
    {
      header: t('common.date'),
      render: deposit => <DateTimeCell instant={deposit.created_at} />,
    },
    ...useDepositColumns(),
    {
      header: t('deposits.recordedBy'),
      secondary: true,
      render: deposit => deposit.created_by_name,
    },
    {
      header: t('common.actions'),
      kind: 'actions',
      render: deposit =>
        !deposit.reversed_at && (
          <Button
            variant="subtle"
            size="xs"
            px="xs"
            aria-label={t('deposits.reverseSlip', {
              reference: deposit.reference,
            })}
            onClick={() => setDepositToReverse(deposit)}
          >
            {t('deposits.reverse')}
          </Button>
        ),
    },
  ];

  return (
    <Page
      title={t('navigation.deposits')}
      subtitle={t('deposits.subtitle')}
      actions={
        <Button onClick={recordDialog.open}>{t('deposits.record')}</Button>
      }
    >
      <FilterBar>
        <SearchFilter
          placeholder={t('deposits.searchPlaceholder')}
          value={filters.q}
          onChange={q => setFilters({ q })}
        />
        <BusinessFilter
          distributorsOnly
          value={filters.business_id}
          onChange={business_id => setFilters({ business_id })}
        />
        <SelectFilter
          label={t('common.status')}
          options={STATUSES.map(value => ({
            value,
            label: t(`deposits.statuses.${value}`),
          }))}
          value={filters.status}
          onChange={status => setFilters({ status })}
        />
        <DayRangeFilter value={filters} onChange={setFilters} />
      </FilterBar>
      <Panel>
        <PagedTable
          label={t('navigation.deposits')}
          columns={columns}
          queryKey={['deposits', filters]}
          fetchPage={page =>
            services.deposits.listDeposits({ query: { ...filters, ...page } })
          }
          empty={
            <EmptyState
              icon={Banknote}
              title={t('deposits.empty')}
              message={t('deposits.emptyHint')}
            />
          }
          onClearFilters={clearFilters}
        />
      </Panel>
      {isRecording && (
        <RecordDepositDialog
          businessId={filters.business_id}
          onClose={recordDialog.close}
        />
      )}
      {depositToReverse && (
        <ReverseDepositDialog
          deposit={depositToReverse}
          onClose={() => setDepositToReverse(undefined)}
        />
      )}
    </Page>
  );
}
