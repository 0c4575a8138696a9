import type { CategoryId, Product } from '@ramal/core';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getCatalogQuery, getMostSoldQuery } from '../services/queries/catalog';
import {
  groupProductsByOperator,
  type OperatorGroup,
} from '../utils/productSearch';
import { useServices } from './useSession';

export function useCatalog() {
  return useQuery(getCatalogQuery(useServices()));
}

/** The groups of `categoryId`, or of every category. Empty until the catalog loads. */
export function useOperatorGroups(
  categoryId?: CategoryId,
): readonly OperatorGroup[] {
  const products = useCatalog().data?.products;
  return useMemo(
    () =>
      groupProductsByOperator(products ?? []).filter(
        group => !categoryId || group.categoryId === categoryId,
      ),
    [categoryId, products],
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
