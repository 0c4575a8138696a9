/** The controls above a list. They pair with `useFilters`. */
import {
  CloseButton,
  Group,
  NativeSelect,
  TextInput,
  type NativeSelectProps,
} from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { daySchema, MAX_SEARCH_LENGTH } from '@ramal/core';
import { Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const SEARCH_DELAY_MS = 250;

interface FilterProps {
  label: string;
  value: string | undefined;
  onChange(value: string): void;
}

export function FilterBar({ children }: { children: ReactNode }) {
  return (
    <Group role="search" gap="sm" align="flex-start">
      {children}
    </Group>
  );
}

export function SearchFilter({
  placeholder,
  value = '',
  onChange,
}: Omit<FilterProps, 'label'> & { placeholder: string }) {
  const { t } = useTranslation();
  // The text as typed, shown until the field loses focus.
  const [draft, setDraft] = useState<string>();
  const submitSearch = useDebouncedCallback(onChange, SEARCH_DELAY_MS);
  const text = draft ?? value;
  return (
    <TextInput
      role="searchbox"
      label={t('common.search')}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
      flex={{ base: '1 1 100%', md: '3 1 15rem' }}
      leftSection={<Search size={18} />}
      rightSection={
        text && (
          <CloseButton
            aria-label={t('common.clearSearch')}
            onClick={() => onChange('')}
          />
        )
      }
      value={text}
      onChange={event => {
        setDraft(event.target.value);
        submitSearch(event.target.value);
      }}
      onBlur={() => {
        submitSearch.flush();
        setDraft(undefined);
      }}
    />
  );
}

interface SelectFilterProps extends FilterProps {
  options: NonNullable<NativeSelectProps['data']>;
  /** The option that removes the filter. */
  emptyLabel?: string;
}

export function SelectFilter({
  label,
  value = '',
  onChange,
  options,
  emptyLabel,
}: SelectFilterProps) {
  const { t } = useTranslation();
  return (
    <NativeSelect
      label={label}
      flex="1 1 9.5rem"
      data={[{ value: '', label: emptyLabel ?? t('common.all') }, ...options]}
      value={value}
      onChange={event => onChange(event.target.value)}
    />
  );
}

function DayFilter({
  label,
  value = '',
  onChange,
  error,
}: FilterProps & { error?: string }) {
  // Holds the incomplete years (0002, 0020, 0202) that the input reports during typing.
  const [draft, setDraft] = useState<string>();
  return (
    <TextInput
      type="date"
      label={label}
      error={error}
      max="2999-12-31"
      w="9.75rem"
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.value);
        onChange(daySchema.safeParse(target.value).data ?? '');
      }}
      onBlur={() => setDraft(undefined)}
    />
  );
}

interface DayRange {
  from?: string;
  to?: string;
}

export function DayRangeFilter({
  value: { from, to },
  onChange,
}: {
  value: DayRange;
  onChange(changes: DayRange): void;
}) {
  const { t } = useTranslation();
  return (
    <Group gap="sm" align="flex-start" wrap="nowrap">
      <DayFilter
        label={t('common.fromDay')}
        value={from}
        onChange={day => onChange({ from: day })}
      />
      <DayFilter
        label={t('common.toDay')}
        value={to}
        error={
          from && to && to < from ? t('common.invalidDayRange') : undefined
        }
        onChange={day => onChange({ to: day })}
      />
    </Group>
  );
}
