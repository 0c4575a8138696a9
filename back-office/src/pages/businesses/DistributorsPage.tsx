/** The top of the network's tree. With any filter set, it searches every level. */
import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { businessRoutes, businessStatusSchema } from '@ramal/core';
import { Network } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterBar,
  Page,
  Panel,
  SearchFilter,
  SelectFilter,
} from '../../components';
import { useFilters } from '../../hooks';
import { BusinessTable } from './BusinessTable';
import { NewBusinessDialog } from './NewBusinessDialog';

const filtersSchema = businessRoutes.listBusinesses.query.pick({
  q: true,
  kind: true,
  status: true,
  balance: true,
});
const KINDS = ['distributor', 'shop'] as const;
const BALANCES = filtersSchema.shape.balance.unwrap().options;

export function DistributorsPage() {
  const { t } = useTranslation();
  const { filters, setFilters, clearFilters } = useFilters(filtersSchema.shape);
  const [isCreating, createDialog] = useDisclosure();
  const isFiltered = Boolean(filters.q || filters.status || filters.balance);

  return (
    <Page
      title={t('navigation.distributors')}
      subtitle={t('businesses.subtitle')}
      actions={
        <Button onClick={createDialog.open}>
          {t('businesses.create.distributor')}
        </Button>
      }
    >
      <FilterBar>
        <SearchFilter
          placeholder={t('businesses.searchPlaceholder')}
          value={filters.q}
          onChange={q => setFilters({ q })}
        />
        <SelectFilter
          label={t('businesses.kind')}
          emptyLabel={t(isFiltered ? 'common.all' : 'businesses.topLevel')}
          options={KINDS.map(value => ({
            value,
            label: t(`businesses.kinds.${value}`),
          }))}
          value={filters.kind}
          onChange={kind => setFilters({ kind })}
        />
        <SelectFilter
          label={t('common.status')}
          options={businessStatusSchema.options.map(value => ({
            value,
            label: t(`businesses.statuses.${value}`),
          }))}
          value={filters.status}
          onChange={status => setFilters({ status })}
        />
        <SelectFilter
          label={t('common.balance')}
          options={BALANCES.map(value => ({
            value,
            label: t(`businesses.balances.${value}`),
          }))}
          value={filters.balance}
          onChange={balance => setFilters({ balance })}
        />
      </FilterBar>
      <Panel>
        <BusinessTable
          label={t('navigation.distributors')}
          filters={isFiltered ? filters : { kind: filters.kind ?? 'top_level' }}
          empty={
            <EmptyState
              icon={Network}
              title={t('businesses.empty')}
              message={t('businesses.emptyHint')}
            />
          }
          onClearFilters={clearFilters}
        />
      </Panel>
      {isCreating && <NewBusinessDialog onClose={createDialog.close} />}
    </Page>
  );
}
