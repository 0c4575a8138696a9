/** Deletion requests with their due dates: those waiting, and those already erased. */
import { Badge, Button, SegmentedControl, Text } from '@mantine/core';
import { ERASURE_DELAY_DAYS } from '@ramal/core';
import { deletionStatusSchema, type DeletionRequest } from '@ramal/core/admin';
import { ShieldCheck } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import {
  BusinessLink,
  CellText,
  DateTimeCell,
  EmptyState,
  Page,
  PagedTable,
  Panel,
  type Column,
} from '../../components';
import { useFilters, useFormatters } from '../../hooks';
import { CancelDeletionDialog } from './CancelDeletionDialog';

export function DeletionRequestsPage() {
  const { t } = useTranslation();
  const { formatDay, formatMoney, getDay } = useFormatters();
  const {
    filters: { status = 'pending' },
    setFilters,
  } = useFilters({ status: deletionStatusSchema });
  const [requestToCancel, setRequestToCancel] = useState<DeletionRequest>();

  const columns: Column<DeletionRequest>[] = [
    {
      header: t('deletionRequests.person'),
      render: ({ display_name, email }) => (
        <CellText detail={email}>
          {display_name || t('deletionRequests.erasedPerson')}
        </CellText>
      ),
    },
    {
      header: t('common.business'),
      render: ({ business_id, business_name }) =>
        business_id ? (
          <BusinessLink id={business_id} name={business_name} />
        ) : (
          t('navigation.admin')
        ),
    },
    {
      header: t('deletionRequests.requestedAt'),
      secondary: true,
      render: request => <DateTimeCell instant={request.requested_at} />,
    },
    {
      header: t('deletionRequests.dueAt'),
      render: request => (
        <Badge color={status === 'pending' ? 'warning' : 'neutral'}>
          {formatDay(getDay(request.due_at))}
        </Badge>
      ),
    },
    {
      header: t('deletionRequests.balanceToSettle'),
      secondary: true,
      kind: 'numeric',
      render: ({ balance_minor }) =>
        balance_minor ? formatMoney(balance_minor) : '—',
    },
  ];
  const actionsColumn: Column<DeletionRequest> = {
    header: t('common.actions'),
    kind: 'actions',
    render: request =>
      request.is_cancellable ? (
        <Button
          variant="subtle"
          size="xs"
          px="xs"
          onClick={() => setRequestToCancel(request)}
        >
          {t('deletionRequests.cancel')}
        </Button>
      ) : (
        <Text size="xs" c="dimmed">
          {t('deletionRequests.notCancellable')}
        </Text>
      ),
  };

  return (
    <Page
      title={t('navigation.deletionRequests')}
      subtitle={t('deletionRequests.subtitle', { days: ERASURE_DELAY_DAYS })}
      actions={
        <SegmentedControl
          aria-label={t('common.status')}
          size="md"
          data={deletionStatusSchema.options.map(value => ({
            value,
            label: t(`deletionRequests.statuses.${value}`),
          }))}
          value={status}
          onChange={value => setFilters({ status: value })}
        />
      }
    >
      <Panel>
        <PagedTable
          key={status}
          label={t('navigation.deletionRequests')}
          columns={status === 'pending' ? [...columns, actionsColumn] : columns}
          queryKey={['deletionRequests', status]}
          fetchPage={page =>
            services.deletionRequests.listDeletionRequests({
              query: { status, ...page },
            })
          }
          empty={
            <EmptyState
              icon={ShieldCheck}
              title={t(`deletionRequests.empty.${status}`)}
              message={t('deletionRequests.emptyHint')}
            />
          }
        />
      </Panel>
      {requestToCancel && (
        <CancelDeletionDialog
          request={requestToCancel}
          onClose={() => setRequestToCancel(undefined)}
        />
      )}
    </Page>
  );
}
