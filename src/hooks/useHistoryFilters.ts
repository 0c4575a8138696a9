import { normalizeTypedText, type TransactionFilters } from '@ramal/core';
import { useState } from 'react';
import { resolveDayRange, type DateSelection } from '../utils/datePresets';
import { useDebouncedValue } from './useDebouncedValue';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** What the user has chosen in History's controls. */
export type HistorySelection = Pick<TransactionFilters, 'type' | 'status'> & {
  dates: DateSelection;
  searchText: string;
};

const EMPTY_SELECTION: HistorySelection = { dates: 'all', searchText: '' };

export function useHistoryFilters(businessId: string | undefined) {
  const today = useFormatters().getDay(useNow());
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const searchText = normalizeTypedText(selection.searchText);
  const debouncedSearchText = useDebouncedValue(searchText);

  const chosenFilters: TransactionFilters = {
    ...resolveDayRange(selection.dates, today),
    type: selection.type,
    status: selection.status,
    // Clearing the search applies without the delay.
    q: (searchText && debouncedSearchText) || undefined,
  };

  return {
    today,
    selection,
    filters: { ...chosenFilters, business_id: businessId },
    isFiltered: Object.values(chosenFilters).some(Boolean),
    updateSelection: (changes: Partial<HistorySelection>) =>
      setSelection(current => ({ ...current, ...changes })),
    clearSelection: () => setSelection(EMPTY_SELECTION),
  };
}
