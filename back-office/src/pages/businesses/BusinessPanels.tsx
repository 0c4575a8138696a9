/** The panels of a business's page. */
import { Anchor, Group, Text } from '@mantine/core';
import {
  formatPhone,
  getBalanceChange,
  getTransactionLabel,
  searchQuerySchema,
  type Transaction,
} from '@ramal/core';
import type { BusinessDetail } from '@ramal/core/admin';
import { ArrowLeftRight, Store } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { services } from '../../api';
import {
  CellText,
  DetailList,
  EmptyState,
  FilterBar,
  PagedTable,
  Panel,
  SearchFilter,
  type Column,
} from '../../components';
import { useFilters, useFormatters, useLocale } from '../../hooks';
import { BusinessTable } from './BusinessTable';

const MOVEMENT_PAGE_SIZE = 10;

interface BusinessPanelProps {
  business: BusinessDetail;
}

export function DetailsPanel({ business }: BusinessPanelProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const search = `?business_id=${business.id}`;
  return (
    <Panel title={t('businesses.details')}>
      <DetailList
        details={[
          {
            label: t('businesses.fields.contact_name'),
            value: business.contact_name,
          },
          { label: t('businesses.fields.email'), value: business.email },
          {
            label: t('businesses.fields.phone'),
            value: formatPhone(business.phone),
          },
          { label: t('businesses.fields.tax_id'), value: business.tax_id },
          { label: t('businesses.fields.city'), value: business.city },
          {
            label: t('businesses.createdAt'),
            value: formatDateTime(business.created_at),
          },
        ].filter(({ value }) => value)}
      />
      <Group mt="auto" pt="xs">
        <Anchor component={Link} to={`/sales${search}`}>
          {t('navigation.sales')}
        </Anchor>
        {business.is_distributor && (
          <Anchor component={Link} to={`/deposits${search}`}>
            {t('navigation.deposits')}
          </Anchor>
        )}
        <Anchor component={Link} to={`/audit-log${search}`}>
          {t('navigation.auditLog')}
        </Anchor>
      </Group>
    </Panel>
  );
}

export function ChildrenPanel({ business }: BusinessPanelProps) {
  const { t } = useTranslation();
  const { getCountOptions } = useFormatters();
  const { filters, setFilters, clearFilters } = useFilters({
    q: searchQuerySchema,
  });
  return (
    <Panel
      title={t('businesses.children')}
      action={
        <Text size="xs" c="dimmed">
          {t('overview.businessCount', getCountOptions(business.child_count))}
        </Text>
      }
    >
      {business.child_count > 0 && (
        <FilterBar>
          <SearchFilter
            placeholder={t('businesses.searchPlaceholder')}
            value={filters.q}
            onChange={q => setFilters({ q })}
          />
        </FilterBar>
      )}
      <BusinessTable
        label={t('businesses.children')}
        filters={{ ...filters, parent_business_id: business.id }}
        empty={
          <EmptyState
            icon={Store}
            tone="neutral"
            title={t('businesses.noChildren')}
            message={t('businesses.noChildrenHint')}
          />
        }
        onClearFilters={clearFilters}
      />
    </Panel>
  );
}

function describeTransaction(transaction: Transaction): string {
  return transaction.type === 'sale'
    ? transaction.reference
    : [transaction.counterparty_name, transaction.reference, transaction.note]
        .filter(Boolean)
        .join(' · ');
}

export function MovementsPanel({ business }: BusinessPanelProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDateTime, formatMoney } = useFormatters();
  const columns: Column<Transaction>[] = [
    {
      header: t('common.date'),
      kind: 'singleLine',
      render: row => formatDateTime(row.created_at),
    },
    {
      header: t('businesses.movement'),
      render: row => (
        <CellText detail={describeTransaction(row)}>
          {getTransactionLabel(row, locale)}
        </CellText>
      ),
    },
    {
      header: t('common.amount'),
      kind: 'numeric',
      render: row => (
        <CellText>
          {formatMoney(getBalanceChange(row), { showSign: true })}
        </CellText>
      ),
    },
    {
      header: t('businesses.balanceAfter'),
      kind: 'numeric',
      render: row => formatMoney(row.balance_after_minor),
    },
  ];
  return (
    <Panel title={t('businesses.movements')}>
      <PagedTable
        label={t('businesses.movements')}
        columns={columns}
        queryKey={['businessMovements', business.id]}
        fetchPage={({ cursor }) =>
          services.transactions.listTransactions({
            query: {
              business_id: business.id,
              limit: MOVEMENT_PAGE_SIZE,
              cursor,
            },
          })
        }
        empty={
          <EmptyState
            icon={ArrowLeftRight}
            tone="neutral"
            title={t('businesses.noMovements')}
          />
        }
      />
    </Panel>
  );
}
