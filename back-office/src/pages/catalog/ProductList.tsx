/** The searchable table of products, with the dialogs that its rows open. */
import { Anchor } from '@mantine/core';
import { CATEGORY_IDS, categoryIdSchema, searchQuerySchema } from '@ramal/core';
import {
  CATEGORY_LABELS,
  PRODUCT_FIELD_LABELS,
  PRODUCT_STATUSES,
  type AdminProduct,
} from '@ramal/core/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { services } from '../../api';
import {
  CellText,
  FilterBar,
  PagedTable,
  Panel,
  SearchFilter,
  SelectFilter,
  type Column,
} from '../../components';
import { useFilters, useFormatters, useLocale } from '../../hooks';
import { EmptyCatalog } from './EmptyCatalog';
import { ProductActions } from './ProductActions';
import { ProductDialog } from './ProductDialog';
import { ProductStatusBadge } from './ProductStatusBadge';
import { RetireProductDialog } from './RetireProductDialog';

const FILTER_SCHEMAS = {
  q: searchQuerySchema,
  category_id: categoryIdSchema,
  status: z.enum(PRODUCT_STATUSES),
};

export function ProductList() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney, formatPercent } = useFormatters();
  const { filters, setFilters, clearFilters } = useFilters(FILTER_SCHEMAS);
  const [editedProduct, setEditedProduct] = useState<AdminProduct>();
  const [retiringProduct, setRetiringProduct] = useState<AdminProduct>();

  function formatValue({
    face_value_minor,
    min_minor,
    max_minor,
  }: AdminProduct): string {
    return [face_value_minor, min_minor, max_minor]
      .filter(amountMinor => amountMinor !== null)
      .map(amountMinor => formatMoney(amountMinor))
      .join(' – ');
  }

  const columns: Column<AdminProduct>[] = [
    {
      header: t('catalog.product'),
      render: product => (
        <CellText
          detail={`${CATEGORY_LABELS[product.category_id][locale]} · ${product.provider_code}`}
        >
          <Anchor
            component="button"
            c="inherit"
            ta="left"
            onClick={() => setEditedProduct(product)}
          >
            {product.operator_name} · {product.name}
          </Anchor>
        </CellText>
      ),
    },
    {
      header: t('common.status'),
      render: product => <ProductStatusBadge product={product} />,
    },
    {
      header: PRODUCT_FIELD_LABELS.face_value_minor[locale],
      kind: 'numeric',
      render: formatValue,
    },
    {
      header: t('catalog.shopPrice'),
      kind: 'numeric',
      render: ({ discount_bps, cost_minor_or_rate }) =>
        discount_bps === null
          ? formatMoney(cost_minor_or_rate)
          : t('catalog.discountValue', {
              percent: formatPercent(discount_bps),
            }),
    },
    {
      header: PRODUCT_FIELD_LABELS.commission_bps[locale],
      kind: 'numeric',
      render: product => formatPercent(product.commission_bps),
    },
    {
      header: t('common.actions'),
      kind: 'actions',
      render: product => (
        <ProductActions
          product={product}
          onEdit={() => setEditedProduct(product)}
          onRetire={() => setRetiringProduct(product)}
        />
      ),
    },
  ];

  return (
    <>
      <FilterBar>
        <SearchFilter
          placeholder={t('catalog.searchPlaceholder')}
          value={filters.q}
          onChange={q => setFilters({ q })}
        />
        <SelectFilter
          label={PRODUCT_FIELD_LABELS.category_id[locale]}
          emptyLabel={t('catalog.allCategories')}
          options={CATEGORY_IDS.map(value => ({
            value,
            label: CATEGORY_LABELS[value][locale],
          }))}
          value={filters.category_id}
          onChange={category_id => setFilters({ category_id })}
        />
        <SelectFilter
          label={t('common.status')}
          emptyLabel={t('catalog.statusFilters.current')}
          options={PRODUCT_STATUSES.map(value => ({
            value,
            label: t(`catalog.statusFilters.${value}`),
          }))}
          value={filters.status}
          onChange={status => setFilters({ status })}
        />
      </FilterBar>
      <Panel>
        <PagedTable
          label={t('catalog.products')}
          columns={columns}
          queryKey={['products', filters]}
          fetchPage={page =>
            services.products.listProducts({ query: { ...filters, ...page } })
          }
          empty={<EmptyCatalog />}
          onClearFilters={clearFilters}
          onRowClick={product => setEditedProduct(product)}
        />
      </Panel>
      {editedProduct && (
        <ProductDialog
          product={editedProduct}
          onClose={() => setEditedProduct(undefined)}
        />
      )}
      {retiringProduct && (
        <RetireProductDialog
          product={retiringProduct}
          onClose={() => setRetiringProduct(undefined)}
        />
      )}
    </>
  );
}
