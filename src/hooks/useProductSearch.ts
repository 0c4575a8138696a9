import type { Product } from '@ramal/core';
import { useDeferredValue, useEffect, useMemo } from 'react';
import {
  getProductSearchText,
  searchOperatorGroups,
  type OperatorGroup,
} from '../utils/productSearch';

/** The rows that fill a phone's screen. */
const FIRST_SCREEN_ROW_COUNT = 9;
const INDEXING_BATCH_SIZE = 250;

function takeFirstScreen(groups: readonly OperatorGroup[]): OperatorGroup[] {
  const visibleGroups: OperatorGroup[] = [];
  let remainingRowCount = FIRST_SCREEN_ROW_COUNT;
  for (const group of groups) {
    if (remainingRowCount > 0) {
      visibleGroups.push({
        ...group,
        products: group.products.slice(0, remainingRowCount),
      });
      remainingRowCount -= group.products.length;
    }
  }
  return visibleGroups;
}

/**
 * Filters `groups` by `query` and `operatorName`. The render that follows a change of
 * either gets one screen of rows, and the rest follow in an interruptible render.
 */
export function useProductSearch(
  groups: readonly OperatorGroup[],
  query: string,
  operatorName?: string,
): OperatorGroup[] {
  const filterKey = JSON.stringify([query, operatorName]);
  const isFilterSettled = useDeferredValue(filterKey) === filterKey;
  const matchingGroups = useMemo(
    () =>
      searchOperatorGroups(
        groups.filter(
          group => !operatorName || group.operatorName === operatorName,
        ),
        query,
      ),
    [groups, operatorName, query],
  );
  return isFilterSettled ? matchingGroups : takeFirstScreen(matchingGroups);
}

/** Prepares the search text of `products` in short tasks, ahead of the first keystroke. */
export function useSearchIndexing(
  products: readonly Product[] | undefined,
): void {
  useEffect(() => {
    let timer = setTimeout(() => indexBatch(0), 0);

    function indexBatch(startIndex: number): void {
      const endIndex = startIndex + INDEXING_BATCH_SIZE;
      const batch = products?.slice(startIndex, endIndex) ?? [];
      batch.forEach(product => getProductSearchText(product));
      if (batch.length > 0) {
        timer = setTimeout(() => indexBatch(endIndex), 0);
      }
    }

    return () => clearTimeout(timer);
  }, [products]);
}
