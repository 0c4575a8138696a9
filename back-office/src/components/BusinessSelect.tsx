/** Chooses a business by searching the network on the server. */
import { Loader, Select, type SelectProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { MAX_SEARCH_LENGTH, type Business } from '@ramal/core';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { services } from '../api';
import { useErrorMessage } from '../hooks';
import { CellText } from './DataTable';
import { SEARCH_DELAY_MS } from './Filters';

interface BusinessSelectProps extends Omit<SelectProps, 'value' | 'onChange'> {
  /** A business's id, or an empty string. */
  value: string;
  onChange(businessId: string): void;
  /** Offers only distributors, and disables those that have not activated. */
  distributorsOnly?: boolean;
  excludedIds?: (string | null)[];
  ref?: Ref<HTMLInputElement>;
}

export function BusinessSelect({
  value,
  onChange,
  distributorsOnly = false,
  excludedIds = [],
  ...selectProps
}: BusinessSelectProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [searchText, setSearchText] = useState('');
  const { data: selected } = useQuery({
    queryKey: ['business', value],
    queryFn: value
      ? () => services.businesses.getBusiness({ params: { id: value } })
      : skipToken,
  });
  // While a business is selected, the input holds its name rather than a search.
  const [q] = useDebouncedValue(
    searchText === selected?.name ? '' : searchText,
    SEARCH_DELAY_MS,
  );
  const kind = distributorsOnly ? 'distributor' : undefined;
  const matches = useQuery({
    queryKey: ['businessOptions', { q, kind }],
    queryFn: () => services.businesses.listBusinesses({ query: { q, kind } }),
    placeholderData: keepPreviousData,
  });

  const businesses = new Map(
    matches.data?.items.map(business => [business.id, business]),
  );
  excludedIds.forEach(id => id && businesses.delete(id));
  if (selected) {
    businesses.set(selected.id, selected);
  }

  function describeBusiness({ city, tax_id, status }: Business): string {
    const statusText =
      status !== 'active' && t(`businesses.statuses.${status}`);
    return [city, tax_id, statusText].filter(Boolean).join(' · ');
  }

  return (
    <Select
      searchable
      allowDeselect={false}
      maxLength={MAX_SEARCH_LENGTH}
      placeholder={t('businesses.searchByName')}
      nothingFoundMessage={
        matches.error
          ? getErrorMessage(matches.error)
          : t(matches.isFetching ? 'common.loading' : 'common.noMatches')
      }
      rightSection={
        matches.isPlaceholderData ? <Loader size="xs" /> : undefined
      }
      {...selectProps}
      data={[...businesses.values()].map(({ id, name, status }) => ({
        value: id,
        label: name,
        disabled: distributorsOnly && status === 'pending_activation',
      }))}
      filter={({ options }) => options}
      renderOption={({ option }) => {
        const business = businesses.get(option.value);
        return (
          <div>
            <CellText detail={business && describeBusiness(business)}>
              {option.label}
            </CellText>
          </div>
        );
      }}
      onSearchChange={setSearchText}
      value={value || null}
      onChange={businessId => onChange(businessId ?? '')}
    />
  );
}

export function BusinessFilter({
  value = '',
  ...props
}: Pick<BusinessSelectProps, 'onChange' | 'distributorsOnly'> & {
  value: string | undefined;
}) {
  const { t } = useTranslation();
  return (
    <BusinessSelect
      label={t(
        props.distributorsOnly ? 'businesses.distributor' : 'common.business',
      )}
      placeholder={t('common.all')}
      flex="1 1 11rem"
      clearable
      clearButtonProps={{
        'aria-label': t('common.clearSearch'),
        'aria-hidden': false,
        tabIndex: 0,
        size: 'md',
      }}
      value={value}
      {...props}
    />
  );
}
