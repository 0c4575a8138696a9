/** The four categories, each with the number of operators in it. */

import { CATEGORY_IDS, type CategoryId } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CATEGORY_APPEARANCE } from '../../config/categories';
import { useOperatorGroups } from '../../hooks/useCatalog';
import { Grid, ShortcutCard, Skeleton } from '../common';

const CARD_HEIGHT = 136;

export function CategoryGrid() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useOperatorGroups();

  function describeCategory(categoryId: CategoryId): string {
    const count = groups.filter(
      group => group.categoryId === categoryId,
    ).length;
    return categoryId === 'other'
      ? t('catalog.otherSubtitle')
      : t(`catalog.operatorCount.${categoryId}`, { count });
  }

  return (
    <Grid columnCount={2}>
      {CATEGORY_IDS.map(categoryId => (
        <ShortcutCard
          key={categoryId}
          {...CATEGORY_APPEARANCE[categoryId]}
          title={t(`catalog.categories.${categoryId}`)}
          subtitle={describeCategory(categoryId)}
          onPress={() => navigation.navigate('ProductList', { categoryId })}
          testID={`category-${categoryId}`}
        />
      ))}
    </Grid>
  );
}

export function CategoryGridSkeleton() {
  return (
    <Grid columnCount={2}>
      {CATEGORY_IDS.map(categoryId => (
        <Skeleton key={categoryId} height={CARD_HEIGHT} />
      ))}
    </Grid>
  );
}
