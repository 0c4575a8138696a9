/** The Sell tab: the categories and most-sold products, or the matches of a search across all of them. */

import type { Product } from '@ramal/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState } from '../../components/app';
import {
  CategoryGrid,
  CategoryGridSkeleton,
  MostSoldProducts,
  NoMatchingProducts,
  ProductRow,
} from '../../components/catalog';
import {
  Column,
  Screen,
  ScreenHeader,
  ScreenList,
  SearchField,
} from '../../components/common';
import { PinLockNotice, SuspensionNotice } from '../../components/network';
import { HeaderBalance, SaleOutcomeCards } from '../../components/sales';
import { useCatalog, useIsOnline, useLastSyncedText } from '../../hooks';
import { useOperatorGroups } from '../../hooks/useCatalog';
import { getResultKey, useProductSearch } from '../../hooks/useProductSearch';
import { useSaleTracker } from '../../hooks/useSaleTracker';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const catalog = useCatalog();
  const lastSyncedText = useLastSyncedText(catalog.dataUpdatedAt);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const allGroups = useOperatorGroups();
  const groups = useProductSearch(isSearching ? allGroups : [], query);
  const { submissionCount } = useSaleTracker();

  // The next customer starts from the categories, not from the previous search.
  useEffect(
    () => submissionCount.subscribe(() => setQuery('')),
    [submissionCount],
  );

  const overview = (
    <Column gap="lg">
      <SaleOutcomeCards />
      <CategoryGrid />
      <MostSoldProducts />
    </Column>
  );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('app.tabs.Sell')}
          subtitle={
            isOnline || !catalog.data ? t('catalog.prompt') : lastSyncedText
          }
          right={<HeaderBalance />}
        />
      }
    >
      <ScreenList<Product>
        items={groups.flatMap(group => group.products)}
        getKey={getResultKey}
        renderItem={product => <ProductRow product={product} showOperator />}
        onRefresh={catalog.refetch}
        header={
          <>
            <OfflineBanner />
            <SuspensionNotice />
            <PinLockNotice />
            <SearchField
              label={t('catalog.searchAll')}
              value={query}
              onChangeText={setQuery}
            />
          </>
        }
        empty={
          <QueryState query={catalog} skeleton={<CategoryGridSkeleton />}>
            {() =>
              isSearching ? (
                <NoMatchingProducts onClearSearch={() => setQuery('')} />
              ) : (
                overview
              )
            }
          </QueryState>
        }
      />
    </Screen>
  );
}
