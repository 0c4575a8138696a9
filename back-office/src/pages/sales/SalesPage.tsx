/** Searches and exports the sales of the whole network. */
import {
  daySchema,
  formatSaleTarget,
  getSaleStatusLabel,
  idSchema,
  saleStatusSchema,
  searchQuerySchema,
  type PageQuery,
  type Transaction,
} from '@ramal/core';
import { ReceiptText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { services } from '../../api';
import {
  BusinessFilter,
  CellText,
  DayRangeFilter,
  DownloadButton,
  EmptyState,
  FilterBar,
  Page,
  PagedTable,
  Panel,
  SearchFilter,
  SelectFilter,
  type Column,
} from '../../components';
import { useFilters, useFormatters, useLocale } from '../../hooks';
import { SaleLink } from './SaleLink';
import { SaleStatusBadge } from './SaleStatusBadge';

type ListedSale = Extract<Transaction, { type: 'sale' }>;

const FILTER_SCHEMAS = {
  q: searchQuerySchema,
  status: saleStatusSchema,
  business_id: idSchema,
  from: daySchema,
  to: daySchema,
};

export function SalesPage() {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigate = useNavigate();
  const { formatDateTime, formatMoney } = useFormatters();
  const { filters, setFilters, clearFilters } = useFilters(FILTER_SCHEMAS);
  const query = { ...filters, type: 'sale' } as const;
  const isRangeInverted = Boolean(
    filters.from && filters.to && filters.to < filters.from,
  );

  async function fetchSales(page: PageQuery) {
    if (isRangeInverted) {
      return { items: [], next_cursor: null };
    }
    const { items, next_cursor } = await services.transactions.listTransactions(
      { query: { ...query, ...page } },
    );
    return { items: items.filter(item => item.type === 'sale'), next_cursor };
  }

  const businessColumn: Column<ListedSale> = {
    header: t('common.business'),
    render: sale => sale.business_name,
  };
  const columns: Column<ListedSale>[] = [
    {
      header: t('sales.reference'),
      kind: 'singleLine',
      render: sale => (
        <CellText detail={formatDateTime(sale.created_at)}>
          <SaleLink saleId={sale.id} reference={sale.reference} />
        </CellText>
      ),
    },
    ...(filters.business_id ? [] : [businessColumn]),
    {
      header: t('catalog.product'),
      render: sale => (
        <CellText
          detail={
            formatSaleTarget(sale) ??
            (sale.input_type === 'none' &&
              t('sales.pinCount', { count: sale.quantity }))
          }
        >
          {sale.operator_name} · {sale.product_name}
        </CellText>
      ),
    },
    {
      header: t('common.status'),
      render: sale => <SaleStatusBadge status={sale.status} />,
    },
    {
      header: t('sales.faceValue'),
      kind: 'numeric',
      render: sale => (
        <CellText>{formatMoney(sale.amount_minor * sale.quantity)}</CellText>
      ),
    },
    {
      header: t('sales.netCharge'),
      kind: 'numeric',
      render: sale => formatMoney(sale.charged_minor - sale.refunded_minor),
    },
  ];

  return (
    <Page
      title={t('navigation.sales')}
      subtitle={t('sales.subtitle')}
      actions={
        <DownloadButton
          disabled={isRangeInverted}
          fileName={t('sales.exportFileName')}
          fetchFile={() =>
            services.transactions.exportTransactions({
              query: { ...query, locale },
            })
          }
        >
          {t('sales.export')}
        </DownloadButton>
      }
    >
      <FilterBar>
        <SearchFilter
          placeholder={t('sales.searchPlaceholder')}
          value={filters.q}
          onChange={q => setFilters({ q })}
        />
        <BusinessFilter
          value={filters.business_id}
          onChange={business_id => setFilters({ business_id })}
        />
        <SelectFilter
          label={t('common.status')}
          options={saleStatusSchema.options.map(value => ({
            value,
            label: getSaleStatusLabel(value, locale),
          }))}
          value={filters.status}
          onChange={status => setFilters({ status })}
        />
        <DayRangeFilter value={filters} onChange={setFilters} />
      </FilterBar>
      <Panel>
        <PagedTable
          label={t('navigation.sales')}
          columns={columns}
          queryKey={['sales', filters]}
          fetchPage={fetchSales}
          empty={
            <EmptyState
              icon={ReceiptText}
              title={t('sales.emptyTitle')}
              message={t('sales.emptyMessage')}
            />
          }
          onClearFilters={clearFilters}
          onRowClick={sale => navigate(`/sales/${sale.id}`)}
        />
      </Panel>
    </Page>
  );
}
