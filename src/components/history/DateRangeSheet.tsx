/** Picks a first and a last day with the phone's date picker. */

import { formatDayRange } from '@ramal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useLocale, usePlatform, useTheme } from '../../hooks';
import type { DayRange } from '../../utils/datePresets';
import { logError } from '../../utils/logError';
import { Button, Chip, Grid, Sheet } from '../common';

type DateRangeSheetProps = {
  visible: boolean;
  /** The range being edited, which takes effect on `onApply`. */
  range: DayRange;
  maxDay: string;
  onChange: (range: DayRange) => void;
  onApply: () => void;
  onClose: () => void;
};

type Bound = keyof DayRange;

const BOUNDS: Bound[] = ['from', 'to'];

/** Moving one bound past the other moves both. */
function moveBound(range: DayRange, bound: Bound, day: string): DayRange {
  const movedRange = { ...range, [bound]: day };
  return movedRange.from <= movedRange.to ? movedRange : { from: day, to: day };
}

export function DateRangeSheet({
  visible,
  range,
  maxDay,
  onChange,
  onApply,
  onClose,
}: DateRangeSheetProps) {
  const { t } = useTranslation();
  const { datePicker } = usePlatform();
  const { colors } = useTheme();
  const { formatDay } = useFormatters();
  const locale = useLocale();
  const [activeBound, setActiveBound] = useState<Bound>('from');
  const isInline = datePicker.presentation === 'inline';

  async function editBound(bound: Bound) {
    setActiveBound(bound);
    if (!isInline) {
      const day = await datePicker.pickDate({
        value: range[bound],
        maxDate: maxDay,
      });
      if (day) {
        onChange(moveBound(range, bound, day));
      }
    }
  }

  return (
    <Sheet
      visible={visible}
      title={t('history.dates.presets.custom')}
      onClose={onClose}
      onHidden={() => setActiveBound('from')}
      footer={
        <Button
          label={t('history.dates.apply', {
            range: formatDayRange(range.from, range.to, locale),
          })}
          onPress={onApply}
        />
      }
    >
      <Grid columnCount={2} gap="sm">
        {BOUNDS.map(bound => (
          <Chip
            key={bound}
            label={t(`history.dates.${bound}`, {
              day: formatDay(range[bound], 'short'),
            })}
            selected={isInline && bound === activeBound}
            dropdown={!isInline}
            onPress={() => editBound(bound).catch(logError)}
          />
        ))}
      </Grid>
      {isInline && (
        <datePicker.Calendar
          value={range[activeBound]}
          maxDate={maxDay}
          locale={locale}
          accentColor={colors.primary}
          accessibilityLabel={t(`history.dates.calendar.${activeBound}`)}
          onChange={day => onChange(moveBound(range, activeBound, day))}
        />
      )}
    </Sheet>
  );
}
