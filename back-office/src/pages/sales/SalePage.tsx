/** One sale, with its discrepancies and a status check on demand. */
import { Button, SimpleGrid } from '@mantine/core';
import { hasErrorCode } from '@ramal/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { RefreshCw } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { services } from '../../api';
import {
  BackLink,
  ErrorNotice,
  Notice,
  Page,
  QueryState,
} from '../../components';
import { useFormatters } from '../../hooks';
import { NotFoundPage } from '../NotFoundPage';
import { DiscrepancyPanel } from '../reconciliation/DiscrepancyPanel';
import { SaleDetails } from './SaleDetails';
import { SaleStatusBadge } from './SaleStatusBadge';
import { SaleTimeline } from './SaleTimeline';

const PENDING_REFETCH_INTERVAL_MS = 5_000;

/** Resolves with null when `id` belongs to another kind of transaction. */
async function fetchSale(id: string) {
  const [transaction, discrepancies] = await Promise.all([
    services.transactions.getTransaction({ params: { id } }),
    services.discrepancies.listDiscrepancies({ query: { sale_id: id } }),
  ]);
  return transaction.type === 'sale'
    ? { ...transaction, discrepancies: discrepancies.items }
    : null;
}

export function SalePage() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { id = '' } = useParams();
  const query = useQuery({
    queryKey: ['sale', id],
    queryFn: () => fetchSale(id),
    refetchInterval: ({ state }) =>
      state.data?.status === 'pending' && PENDING_REFETCH_INTERVAL_MS,
  });
  const statusCheck = useMutation({
    mutationFn: () =>
      services.discrepancies.checkSaleStatus({ params: { id } }),
  });
  const sale = query.data;
  const providerStatus = statusCheck.data?.provider_status;

  if (
    sale === null ||
    hasErrorCode(query.error, 'not_found') ||
    hasErrorCode(query.error, 'invalid_request')
  ) {
    return <NotFoundPage />;
  }
  return (
    <Page
      title={t('sales.saleTitle', { reference: sale?.reference ?? '' })}
      subtitle={sale && formatDateTime(sale.created_at)}
      badges={sale && <SaleStatusBadge status={sale.status} />}
      breadcrumbs={<BackLink to="/sales" label={t('navigation.sales')} />}
      actions={
        sale && (
          <Button
            variant="outline"
            leftSection={<RefreshCw size={18} />}
            loading={statusCheck.isPending}
            onClick={() => statusCheck.mutate()}
          >
            {t('sales.checkStatus')}
          </Button>
        )
      }
    >
      <ErrorNotice error={statusCheck.error} />
      {providerStatus && (
        <Notice tone={providerStatus === 'unknown' ? 'warning' : 'brand'}>
          {t(`sales.providerStatuses.${providerStatus}`)}
        </Notice>
      )}
      {sale?.discrepancies.map(discrepancy => (
        <DiscrepancyPanel key={discrepancy.id} discrepancy={discrepancy} />
      ))}
      <QueryState query={query}>
        {loadedSale =>
          loadedSale && (
            <SimpleGrid cols={{ base: 1, md: 2 }} spacing="sm">
              <SaleDetails sale={loadedSale} />
              <SaleTimeline sale={loadedSale} />
            </SimpleGrid>
          )
        }
      </QueryState>
    </Page>
  );
}
