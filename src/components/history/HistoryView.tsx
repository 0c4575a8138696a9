/** History for the user's own business or for one that they manage. */

import { MAX_SEARCH_LENGTH } from '@ramal/core';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { useLastSyncedText, useLocale, useTransactions } from '../../hooks';
import { useHistoryFilters } from '../../hooks/useHistoryFilters';
import { formatDateSelection, resolveDayRange } from '../../utils/datePresets';
import { OfflineBanner } from '../app';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  SearchField,
  type Action,
} from '../common';
import { ExportButton } from './ExportButton';
import { HistoryFilterBar } from './HistoryFilterBar';
import { TillSummary } from './TillSummary';
import { TransactionList } from './TransactionList';

type HistoryViewProps = {
  businessId?: string;
  businessName?: string;
  /** Offered while there are no transactions at all. */
  emptyAction?: Action;
  onBack?: () => void;
};

export function HistoryView({
  businessId,
  businessName,
  emptyAction,
  onBack,
}: HistoryViewProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const {
    today,
    selection,
    filters,
    isFiltered,
    updateSelection,
    clearSelection,
  } = useHistoryFilters(businessId);
  const { dataUpdatedAt } = useTransactions({ business_id: businessId });
  const lastSyncedText = useLastSyncedText(dataUpdatedAt);
  const subtitleParts = [businessName, dataUpdatedAt > 0 && lastSyncedText];
  // With no range chosen, the summary covers today.
  const summaryDates = selection.dates === 'all' ? 'today' : selection.dates;

  const empty = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title={t('history.empty.noMatchTitle')}
      message={t(
        filters.q ? 'history.empty.searchHint' : 'history.empty.noMatchMessage',
      )}
      action={{
        label: t('history.empty.clearFilters'),
        onPress: clearSelection,
      }}
    />
  ) : (
    <EmptyState
      icon={ReceiptText}
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={emptyAction}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={t('app.tabs.History')}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          onBack={onBack}
          right={<ExportButton filters={filters} today={today} />}
        />
      }
      testID="history"
    >
      <TransactionList
        filters={filters}
        empty={empty}
        header={
          <>
            <OfflineBanner />
            <SearchField
              label={t('history.search')}
              value={selection.searchText}
              maxLength={MAX_SEARCH_LENGTH}
              onChangeText={searchText => updateSelection({ searchText })}
            />
            <HistoryFilterBar
              selection={selection}
              today={today}
              onChange={updateSelection}
            />
            {!filters.q && (
              <TillSummary
                range={{
                  business_id: businessId,
                  ...resolveDayRange(summaryDates, today),
                }}
                rangeLabel={formatDateSelection(summaryDates, locale, t)}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
