/** A paged list of businesses. A row opens the business, one level further down the tree. */
import { Text } from '@mantine/core';
import type { Business, BusinessQuery } from '@ramal/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { services } from '../../api';
import {
  BusinessLink,
  CellText,
  PagedTable,
  type Column,
} from '../../components';
import { useFormatters } from '../../hooks';
import { BusinessStatusBadge } from './BusinessStatusBadge';

interface BusinessTableProps {
  label: string;
  filters: Partial<BusinessQuery>;
  empty: ReactNode;
  onClearFilters?(): void;
}

export function BusinessTable({ filters, ...tableProps }: BusinessTableProps) {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { formatDateTime, formatMoney } = useFormatters();

  const columns: Column<Business>[] = [
    {
      header: t('common.business'),
      render: ({ id, name, contact_name, city }) => (
        <CellText detail={[contact_name, city].filter(Boolean).join(' · ')}>
          <BusinessLink id={id} name={name} />
        </CellText>
      ),
    },
    {
      header: t('businesses.kind'),
      render: ({ is_distributor, parent_name }) => (
        <>
          {t(is_distributor ? 'businesses.distributor' : 'businesses.shop')}
          {parent_name && !filters.parent_business_id && (
            <Text size="xs" c="dimmed">
              {t('businesses.underParent', { name: parent_name })}
            </Text>
          )}
        </>
      ),
    },
    {
      header: t('common.status'),
      render: ({ status }) => <BusinessStatusBadge status={status} />,
    },
    {
      header: t('businesses.lastSale'),
      kind: 'singleLine',
      secondary: true,
      render: ({ last_sale_at }) =>
        last_sale_at ? formatDateTime(last_sale_at) : '—',
    },
    filters.kind === 'top_level' || filters.kind === 'distributor'
      ? {
          header: t('businesses.allowance'),
          secondary: true,
          kind: 'numeric',
          render: business => formatMoney(business.credit_allowance_minor),
        }
      : {
          header: t('businesses.creditLimit'),
          secondary: true,
          kind: 'numeric',
          render: business => formatMoney(business.credit_limit_minor),
        },
    {
      header: t('common.balance'),
      kind: 'numeric',
      render: ({ balance_minor }) => (
        <Text inherit fw={600} c={balance_minor < 0 ? 'danger' : undefined}>
          {formatMoney(balance_minor)}
        </Text>
      ),
    },
  ];

  return (
    <PagedTable
      {...tableProps}
      columns={columns}
      queryKey={['businesses', filters]}
      fetchPage={page =>
        services.businesses.listBusinesses({ query: { ...filters, ...page } })
      }
      onRowClick={({ id }) => navigate(`/distributors/${id}`)}
    />
  );
}
