import { useDeferredValue, useMemo } from 'react';
import {
  searchOperatorGroups,
  type OperatorGroup,
} from '../utils/productSearch';

/** The rows that fit above a phone's keyboard. */
const FIRST_SCREEN_ROW_COUNT = 5;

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
 * Filters `groups` by `query` and `operatorName`. The first render, and the one after a change of
 * either, gets one screen of rows, and the rest follow in an interruptible render.
 */
export function useProductSearch(
  groups: readonly OperatorGroup[],
  query: string,
  operatorName?: string,
): OperatorGroup[] {
  const filterKey = JSON.stringify([query, operatorName]);
  const isFilterSettled = useDeferredValue(filterKey, '') === filterKey;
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

/** Keys results by index, so that a keystroke updates the mounted rows instead of replacing them. */
export function getResultKey(_result: unknown, index: number): string {
  return String(index);
}
