/** A searchable, filterable list of businesses under their totals. */

import { MAX_SEARCH_LENGTH, type BusinessFilters } from '@ramal/core';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters } from '../../hooks';
import { useBusinesses } from '../../hooks/useBusinesses';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { OfflineBanner, PagedList } from '../app';
import {
  Chip,
  ChipRow,
  EmptyState,
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
} from '../common';
import { SuspensionNotice } from '../network';
import { BusinessRow } from './BusinessRow';

const FILTERS = [
  { name: 'all', query: {} },
  { name: 'distributors', query: { kind: 'distributor' } },
  { name: 'low', query: { balance: 'low' } },
  { name: 'owing', query: { balance: 'owing' } },
  { name: 'suspended', query: { status: 'suspended' } },
  { name: 'pending', query: { status: 'pending_activation' } },
  { name: 'active', query: { status: 'active' } },
  { name: 'removed', query: { status: 'removed' } },
] as const satisfies { name: string; query: BusinessFilters }[];

export type BusinessFilterName = (typeof FILTERS)[number]['name'];

type BusinessListViewProps = {
  title: string;
  /** Narrows an admin's list to the children of one distributor. */
  parentId?: string;
  filterName: BusinessFilterName;
  onFilterChange: (filterName: BusinessFilterName) => void;
  onAdd: () => void;
  onBack?: () => void;
};

export function BusinessListView({
  title,
  parentId,
  filterName,
  onFilterChange,
  onAdd,
  onBack,
}: BusinessListViewProps) {
  const { t } = useTranslation();
  const { formatMoney, formatCount } = useFormatters();
  const isAdmin = useAccount().role === 'admin';
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const filters = FILTERS.filter(
    ({ name }) => isAdmin || name !== 'distributors',
  );
  const { query, queryKey, cachedMatches } = useBusinesses({
    ...FILTERS.find(({ name }) => name === filterName)?.query,
    q: searchQuery || undefined,
    parent_business_id: parentId,
  });
  const isFiltered = filterName !== 'all' || searchQuery !== '';
  const totals = query.data?.pages[0]?.totals;

  function clearFilters() {
    setSearchText('');
    onFilterChange('all');
  }

  return (
    <Screen
      scrollable={false}
      testID="businesses"
      header={
        <ScreenHeader
          title={title}
          subtitle={
            totals
              ? t(
                  isFiltered
                    ? 'businesses.filteredTotals'
                    : 'businesses.totals',
                  {
                    count: totals.business_count,
                    businessCount: formatCount(totals.business_count),
                    balance: formatMoney(totals.balance_minor),
                  },
                )
              : t('businesses.subtitle')
          }
          onBack={onBack}
          right={
            <IconButton
              variant="filled"
              icon={Plus}
              label={t('businesses.add')}
              onPress={onAdd}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        queryKey={queryKey}
        cachedItems={cachedMatches}
        renderItem={business => <BusinessRow business={business} />}
        header={
          <>
            <OfflineBanner />
            <SuspensionNotice />
            <SearchField
              label={t('businesses.search')}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ChipRow>
              {filters.map(({ name }) => (
                <Chip
                  key={name}
                  label={t(`businesses.filters.${name}`)}
                  selected={name === filterName}
                  onPress={() => onFilterChange(name)}
                />
              ))}
            </ChipRow>
          </>
        }
        empty={
          isFiltered ? (
            <EmptyState
              icon={SearchX}
              title={t('businesses.noMatches')}
              action={{ label: t('businesses.showAll'), onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon={Store}
              title={t('businesses.emptyTitle')}
              message={t('businesses.emptyMessage')}
              action={{ label: t('businesses.addFirst'), onPress: onAdd }}
            />
          )
        }
      />
    </Screen>
  );
}
