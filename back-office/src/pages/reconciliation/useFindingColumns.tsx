import { Badge } from '@mantine/core';
import {
  FINDING_FIELD_LABELS,
  FINDING_KIND_LABELS,
  type Finding,
} from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';
import { CellText, type Column } from '../../components';
import { useFormatters, useLocale } from '../../hooks';
import { SaleLink } from '../sales/SaleLink';

/** The columns of the orders that do not match, in a preview and in a saved run. */
export function useFindingColumns(): Column<Finding>[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney } = useFormatters();
  const formatValue = (valueMinor: number | null) =>
    valueMinor === null ? '—' : formatMoney(valueMinor);
  return [
    {
      header: t('sales.reference'),
      render: ({ sale_id, reference, business_name }) => (
        <CellText detail={business_name}>
          {sale_id ? (
            <SaleLink saleId={sale_id} reference={reference} />
          ) : (
            reference
          )}
        </CellText>
      ),
    },
    {
      header: t('reconciliation.result'),
      render: ({ kind }) => FINDING_KIND_LABELS[kind][locale],
    },
    {
      header: FINDING_FIELD_LABELS.statement_row[locale],
      kind: 'singleLine',
      render: ({ statement_row }) => statement_row ?? '—',
    },
    {
      header: t('discrepancies.panelTitle'),
      render({ discrepancy_id, discrepancy_resolved_at }) {
        if (discrepancy_resolved_at) {
          return (
            <Badge color="neutral">{t('discrepancies.resolved.badge')}</Badge>
          );
        }
        return discrepancy_id ? (
          <Badge color="danger">{t('discrepancies.open.badge')}</Badge>
        ) : (
          '—'
        );
      },
    },
    {
      header: FINDING_FIELD_LABELS.sale_value_minor[locale],
      kind: 'numeric',
      render: finding => formatValue(finding.sale_value_minor),
    },
    {
      header: FINDING_FIELD_LABELS.provider_value_minor[locale],
      kind: 'numeric',
      render: finding => formatValue(finding.provider_value_minor),
    },
  ];
}
