/** Every operator, with buttons that switch all of its products at once. */
import { Badge, Button, Group } from '@mantine/core';
import { PRODUCT_FIELD_LABELS, type Operator } from '@ramal/core/admin';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CellText,
  DataTable,
  Panel,
  QueryState,
  type Column,
} from '../../components';
import { useFormatters, useLocale } from '../../hooks';
import { EmptyCatalog } from './EmptyCatalog';
import { operatorsQuery } from './operatorsQuery';
import {
  SwitchOperatorDialog,
  type OperatorSwitch,
} from './SwitchOperatorDialog';

const STATUS_TONES = {
  available: 'success',
  partlyAvailable: 'warning',
  providerDown: 'warning',
  switchedOff: 'danger',
};

function getOperatorStatus({
  product_count,
  available_count,
  switched_off_count,
}: Operator): keyof typeof STATUS_TONES {
  if (available_count > 0) {
    return available_count === product_count ? 'available' : 'partlyAvailable';
  }
  return switched_off_count === product_count ? 'switchedOff' : 'providerDown';
}

export function OperatorList() {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatCount } = useFormatters();
  const [operatorSwitch, setOperatorSwitch] = useState<OperatorSwitch>();
  const query = useQuery(operatorsQuery);

  const columns: Column<Operator>[] = [
    {
      header: PRODUCT_FIELD_LABELS.operator_name[locale],
      render: operator => <CellText>{operator.operator_name}</CellText>,
    },
    {
      header: t('catalog.operators.availableProducts'),
      kind: 'singleLine',
      render: operator =>
        t('catalog.operators.availableCount', {
          available: formatCount(operator.available_count),
          total: formatCount(operator.product_count),
        }),
    },
    {
      header: t('common.status'),
      render(operator) {
        const status = getOperatorStatus(operator);
        return (
          <Badge color={STATUS_TONES[status]}>
            {t(`catalog.statuses.${status}`)}
          </Badge>
        );
      },
    },
    {
      header: t('common.actions'),
      kind: 'actions',
      render: operator => (
        <Group gap="xs" justify="flex-end" wrap="nowrap">
          {operator.switched_off_count > 0 && (
            <Button
              variant="subtle"
              size="xs"
              onClick={() => setOperatorSwitch({ operator, direction: 'on' })}
            >
              {t('catalog.operators.on.action')}
            </Button>
          )}
          {operator.switched_off_count < operator.product_count && (
            <Button
              variant="subtle"
              size="xs"
              color="danger"
              onClick={() => setOperatorSwitch({ operator, direction: 'off' })}
            >
              {t('catalog.operators.off.action')}
            </Button>
          )}
        </Group>
      ),
    },
  ];

  return (
    <Panel>
      <QueryState query={query}>
        {({ operators }) =>
          operators.length === 0 ? (
            <EmptyCatalog />
          ) : (
            <DataTable
              label={t('catalog.operators.title')}
              columns={columns}
              rows={operators}
              getRowKey={operator => operator.operator_name}
            />
          )
        }
      </QueryState>
      {operatorSwitch && (
        <SwitchOperatorDialog
          {...operatorSwitch}
          onClose={() => setOperatorSwitch(undefined)}
        />
      )}
    </Panel>
  );
}
