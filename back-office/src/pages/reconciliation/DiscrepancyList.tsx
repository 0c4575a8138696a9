/** The open or the resolved discrepancies, newest first. */
import { Badge, Button, SegmentedControl } from '@mantine/core';
import { FINDING_FIELD_LABELS, type Discrepancy } from '@ramal/core/admin';
import { CircleCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { z } from 'zod';
import { services } from '../../api';
import {
  CellText,
  EmptyState,
  PagedTable,
  Panel,
  type Column,
} from '../../components';
import { useFilters, useFormatters, useLocale } from '../../hooks';
import { SaleLink } from '../sales/SaleLink';
import { ResolveDiscrepancyDialog } from './ResolveDiscrepancyDialog';

const FILTER_SCHEMAS = { status: z.enum(['open', 'resolved']) };

export function DiscrepancyList() {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigate = useNavigate();
  const { formatDateTime, formatMoney } = useFormatters();
  const { filters, setFilters } = useFilters(FILTER_SCHEMAS);
  const [selectedDiscrepancy, setSelectedDiscrepancy] = useState<Discrepancy>();
  const status = filters.status ?? 'open';

  const columns: Column<Discrepancy>[] = [
    {
      header: t('discrepancies.cause'),
      render: ({ kind, created_at }) => (
        <CellText detail={formatDateTime(created_at)}>
          {t(`discrepancies.kinds.${kind}.title`)}
        </CellText>
      ),
    },
    {
      header: t('discrepancies.sale'),
      render: ({ sale_id, reference, business_name }) => (
        <CellText detail={business_name}>
          <SaleLink saleId={sale_id} reference={reference} />
        </CellText>
      ),
    },
    {
      header: FINDING_FIELD_LABELS.sale_value_minor[locale],
      kind: 'numeric',
      render: ({ sale_value_minor }) => formatMoney(sale_value_minor),
    },
    {
      header: FINDING_FIELD_LABELS.provider_value_minor[locale],
      kind: 'numeric',
      render: ({ provider_value_minor }) =>
        provider_value_minor === null ? '—' : formatMoney(provider_value_minor),
    },
    {
      header: t('discrepancies.amount'),
      kind: 'numeric',
      render: ({ amount_minor }) => (
        <CellText>{formatMoney(amount_minor)}</CellText>
      ),
    },
    {
      header: t('discrepancies.resolution'),
      kind: 'actions',
      render: discrepancy =>
        discrepancy.resolution ? (
          <Badge color="neutral">
            {t(`discrepancies.resolutions.${discrepancy.resolution}.done`)}
          </Badge>
        ) : (
          <Button
            variant="light"
            size="xs"
            onClick={() => setSelectedDiscrepancy(discrepancy)}
          >
            {t('discrepancies.resolve')}
          </Button>
        ),
    },
  ];

  return (
    <Panel
      title={t('discrepancies.title')}
      action={
        <SegmentedControl
          aria-label={t('common.status')}
          data={FILTER_SCHEMAS.status.options.map(value => ({
            value,
            label: t(`discrepancies.${value}.filter`),
          }))}
          value={status}
          onChange={value => setFilters({ status: value })}
        />
      }
    >
      <PagedTable
        label={t('discrepancies.title')}
        columns={columns}
        queryKey={['discrepancies', status]}
        fetchPage={page =>
          services.discrepancies.listDiscrepancies({
            query: { status, ...page },
          })
        }
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t(`discrepancies.${status}.emptyTitle`)}
            message={t('discrepancies.emptyMessage')}
          />
        }
        onRowClick={({ sale_id }) => navigate(`/sales/${sale_id}`)}
      />
      {selectedDiscrepancy && (
        <ResolveDiscrepancyDialog
          discrepancy={selectedDiscrepancy}
          onClose={() => setSelectedDiscrepancy(undefined)}
        />
      )}
    </Panel>
  );
}
