/** The date, type and status chips, with the sheet that each one opens. */

import {
  getSaleStatusLabel,
  saleStatusSchema,
  TRANSACTION_TYPES,
} from '@ramal/core';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks';
import type { HistorySelection } from '../../hooks/useHistoryFilters';
import {
  DATE_PRESETS,
  formatDateSelection,
  resolveDayRange,
  type DateSelection,
} from '../../utils/datePresets';
import { Chip, ChipRow, Column, OptionSheet } from '../common';
import { DateRangeSheet } from './DateRangeSheet';

type HistoryFilterBarProps = {
  selection: HistorySelection;
  today: string;
  onChange: (changes: Partial<HistorySelection>) => void;
};

type SheetName = 'dates' | 'customDates' | 'type' | 'status';

export function HistoryFilterBar({
  selection: { dates, type, status },
  today,
  onChange,
}: HistoryFilterBarProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [draftRange, setDraftRange] = useState({ from: today, to: today });
  const closeSheet = () => setOpenSheet(null);

  function selectDates(option: DateSelection | 'custom') {
    if (option === 'custom') {
      setDraftRange(
        resolveDayRange(dates, today) ?? { from: today, to: today },
      );
      setOpenSheet('customDates');
    } else {
      onChange({ dates: option });
    }
  }

  function applyDraftRange() {
    closeSheet();
    onChange({ dates: draftRange });
  }

  return (
    <Column>
      <ChipRow>
        <Chip
          dropdown
          icon={Calendar}
          label={
            dates === 'all'
              ? t('history.dates.title')
              : formatDateSelection(dates, locale, t)
          }
          selected={dates !== 'all'}
          onPress={() => setOpenSheet('dates')}
          testID="date-filter"
        />
        <Chip
          dropdown
          label={type ? t(`history.types.${type}`) : t('history.fields.type')}
          selected={type !== undefined}
          onPress={() => setOpenSheet('type')}
          testID="type-filter"
        />
        <Chip
          dropdown
          label={
            status
              ? getSaleStatusLabel(status, locale)
              : t('history.fields.status')
          }
          selected={status !== undefined}
          onPress={() => setOpenSheet('status')}
          testID="status-filter"
        />
      </ChipRow>
      <OptionSheet
        visible={openSheet === 'dates'}
        title={t('history.dates.title')}
        options={[...DATE_PRESETS, 'custom' as const].map(value => ({
          value,
          label: t(`history.dates.presets.${value}`),
        }))}
        value={typeof dates === 'string' ? dates : 'custom'}
        onSelect={selectDates}
        onClose={closeSheet}
      />
      <DateRangeSheet
        visible={openSheet === 'customDates'}
        range={draftRange}
        maxDay={today}
        onChange={setDraftRange}
        onApply={applyDraftRange}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'type'}
        title={t('history.fields.type')}
        options={[
          { value: undefined, label: t('history.allTypes') },
          ...TRANSACTION_TYPES.map(value => ({
            value,
            label: t(`history.types.${value}`),
          })),
        ]}
        value={type}
        onSelect={value => onChange({ type: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        visible={openSheet === 'status'}
        title={t('history.fields.status')}
        options={[
          { value: undefined, label: t('history.allStatuses') },
          ...saleStatusSchema.options.map(value => ({
            value,
            label: getSaleStatusLabel(value, locale),
          })),
        ]}
        value={status}
        onSelect={value => onChange({ status: value })}
        onClose={closeSheet}
      />
    </Column>
  );
}
