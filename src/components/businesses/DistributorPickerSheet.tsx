/** Asks an admin which distributor a new business belongs to. */

import { MAX_SEARCH_LENGTH, type Business } from '@ramal/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusinesses } from '../../hooks/useBusinesses';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useDeferredAction } from '../../hooks/useDeferredAction';
import { QueryState } from '../app';
import {
  AppText,
  Avatar,
  ListRow,
  RowGroup,
  SearchField,
  Sheet,
} from '../common';

type DistributorPickerSheetProps = {
  visible: boolean;
  onClose: () => void;
  /** Called once the sheet has closed. */
  onSelect: (distributor: Business) => void;
};

export function DistributorPickerSheet({
  visible,
  onClose,
  onSelect,
}: DistributorPickerSheetProps) {
  const { t } = useTranslation();
  const { deferAction, runDeferredAction } = useDeferredAction();

  function selectDistributor(distributor: Business) {
    deferAction(() => onSelect(distributor));
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('businesses.chooseDistributor')}
      onClose={onClose}
      onHidden={runDeferredAction}
    >
      <DistributorOptions onSelect={selectDistributor} />
    </Sheet>
  );
}

function DistributorOptions({
  onSelect,
}: Pick<DistributorPickerSheetProps, 'onSelect'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { query } = useBusinesses({
    kind: 'distributor',
    status: 'active',
    q: useDebouncedValue(searchText.trim()) || undefined,
  });
  const distributors = query.data?.pages[0]?.items ?? [];

  return (
    <>
      <SearchField
        label={t('businesses.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState query={query}>
        {() =>
          distributors.length > 0 ? (
            <RowGroup>
              {distributors.map(distributor => (
                <ListRow
                  key={distributor.id}
                  leading={<Avatar name={distributor.name} />}
                  title={distributor.name}
                  subtitle={distributor.city}
                  chevron
                  onPress={() => onSelect(distributor)}
                />
              ))}
            </RowGroup>
          ) : (
            <AppText color="muted">{t('businesses.noDistributors')}</AppText>
          )
        }
      </QueryState>
    </>
  );
}
