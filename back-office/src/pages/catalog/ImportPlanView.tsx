/** What an import would do: its counts, then each product with its old and new values. */
import { Badge } from '@mantine/core';
import type { ImportPlan, ProductChange } from '@ramal/core/admin';
import { CircleCheck } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CellText,
  EmptyState,
  Panel,
  StatCard,
  StatGrid,
  type Column,
} from '../../components';
import { useFormatters } from '../../hooks';
import { PreviewTable } from '../uploads/PreviewTable';
import { ChangedFields } from './ChangedFields';

interface ImportPlanViewProps {
  plan: ImportPlan;
  /** Shown beside the changes, if there are any. */
  action: ReactNode;
}

const COUNT_NAMES = ['added', 'changed', 'unchanged', 'unlisted'] as const;

export function ImportPlanView({
  plan: { counts, changes },
  action,
}: ImportPlanViewProps) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();

  const columns: Column<ProductChange>[] = [
    {
      header: t('uploads.row'),
      kind: 'singleLine',
      render: change => change.row,
    },
    {
      header: t('catalog.product'),
      render: ({ fields }) => (
        <CellText detail={fields.provider_code}>
          {fields.operator_name} · {fields.name}
        </CellText>
      ),
    },
    {
      header: t('catalog.import.change'),
      render: ({ previous }) => (
        <Badge color={previous ? 'blue' : 'success'}>
          {t(previous ? 'catalog.import.edited' : 'catalog.import.new')}
        </Badge>
      ),
    },
    {
      header: t('catalog.import.details'),
      render: change => <ChangedFields change={change} />,
    },
  ];

  return (
    <>
      <StatGrid>
        {COUNT_NAMES.map(name => (
          <StatCard
            key={name}
            label={t(`catalog.import.counts.${name}.label`)}
            value={formatCount(counts[`${name}_count`])}
            detail={t(`catalog.import.counts.${name}.detail`)}
          />
        ))}
      </StatGrid>
      {changes.length === 0 ? (
        <Panel>
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('catalog.import.noChangesTitle')}
            message={t('catalog.import.noChangesMessage')}
          />
        </Panel>
      ) : (
        <Panel title={t('catalog.import.changes')} action={action}>
          <PreviewTable
            label={t('catalog.import.changes')}
            columns={columns}
            rows={changes}
          />
        </Panel>
      )}
    </>
  );
}
