import type { CategoryId, Product } from '@ramal/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getCatalogQuery, getMostSoldQuery } from '../services/queries/catalog';
import {
  groupProductsByOperator,
  rankOperatorGroups,
  type OperatorGroup,
} from '../utils/productSearch';
import { useServices } from './useSession';

export function useCatalog() {
  return useQuery(getCatalogQuery(useServices()));
}

/** The groups of every category. Empty until the catalog loads. */
export function useOperatorGroups(): readonly OperatorGroup[] {
  return groupProductsByOperator(useCatalog().data?.products ?? []);
}

/** The groups of `categoryId`, most sold first. The ranking is read once, so rows never reorder during a tap. */
export function useCategoryGroups(categoryId: CategoryId): OperatorGroup[] {
  const groups = useOperatorGroups();
  const queryClient = useQueryClient();
  const { queryKey } = getMostSoldQuery(useServices());
  const [mostSoldIds] = useState(
    () => queryClient.getQueryData(queryKey)?.product_ids ?? [],
  );
  return useMemo(
    () =>
      rankOperatorGroups(
        groups.filter(group => group.categoryId === categoryId),
        mostSoldIds,
      ),
    [categoryId, groups, mostSoldIds],
  );
}

/** Refreshed when the screen gains focus with a stale list. */
export function useMostSoldProducts(): Product[] {
  const products = useCatalog().data?.products;
  const { data } = useQuery({
    ...getMostSoldQuery(useServices()),
    enabled: useIsFocused(),
  });
  return useMemo(
    () =>
      data?.product_ids.flatMap(
        id => products?.find(product => product.id === id) ?? [],
      ) ?? [],
    [data, products],
  );
}
