/** One category's products, grouped by operator, with a search field and operator chips. */

import type { CategoryId } from '@ramal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState } from '../../components/app';
import {
  NoMatchingProducts,
  OperatorChips,
  ProductRow,
} from '../../components/catalog';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  ScreenSectionList,
  SearchField,
} from '../../components/common';
import { HeaderBalance } from '../../components/sales';
import { CATEGORY_APPEARANCE } from '../../config/categories';
import {
  useCatalog,
  useIsOnline,
  useLastSyncedText,
  useWatchedRecord,
} from '../../hooks';
import { useCategoryGroups } from '../../hooks/useCatalog';
import { getResultKey, useProductSearch } from '../../hooks/useProductSearch';
import type { MainScreenProps } from '../../navigation/types';

export function ProductListScreen({
  navigation,
  route,
}: MainScreenProps<'ProductList'>) {
  const { t } = useTranslation();
  const { categoryId } = route.params;
  const isOnline = useIsOnline();
  const catalog = useCatalog();
  const lastSyncedText = useLastSyncedText(catalog.dataUpdatedAt);
  const [query, setQuery] = useState('');
  const [operatorName, setOperatorName] = useState<string>();

  const groups = useCategoryGroups(categoryId);
  const sections = useProductSearch(groups, query, operatorName).map(
    (group, index) => ({
      key: getResultKey(group, index),
      title: group.operatorName,
      data: group.products,
    }),
  );

  function clearFilters() {
    setQuery('');
    setOperatorName(undefined);
  }

  const emptyState =
    groups.length > 0 ? (
      <NoMatchingProducts onClearSearch={clearFilters} />
    ) : (
      <EmptyState
        {...CATEGORY_APPEARANCE[categoryId]}
        title={t('catalog.emptyTitle')}
        message={t('catalog.emptyMessage')}
        action={{
          label: t('catalog.otherCategories'),
          onPress: navigation.goBack,
        }}
      />
    );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t(`catalog.categories.${categoryId}`)}
          subtitle={
            isOnline || !catalog.data
              ? t('catalog.chooseProduct')
              : lastSyncedText
          }
          onBack={navigation.goBack}
          right={<HeaderBalance />}
        />
      }
    >
      <WatchedCategory categoryId={categoryId} />
      <ScreenSectionList
        sections={sections}
        getKey={getResultKey}
        renderItem={product => <ProductRow product={product} />}
        onRefresh={catalog.refetch}
        header={
          <>
            <OfflineBanner />
            <SearchField
              label={t('catalog.searchCategory')}
              value={query}
              onChangeText={setQuery}
            />
            {groups.length > 1 && (
              <OperatorChips
                groups={groups}
                selectedName={operatorName}
                onSelect={setOperatorName}
              />
            )}
          </>
        }
        empty={<QueryState query={catalog}>{() => emptyState}</QueryState>}
      />
    </Screen>
  );
}

/** A component of its own, so that losing focus does not render the list again. */
function WatchedCategory({ categoryId }: { categoryId: CategoryId }) {
  useWatchedRecord(categoryId);
  return null;
}
