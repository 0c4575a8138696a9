/** Narrows a product list to one operator. */

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorGroup } from '../../utils/productSearch';
import { Chip, ChipRow } from '../common';

type OperatorChipsProps = {
  groups: readonly OperatorGroup[];
  /** Undefined selects every operator. */
  selectedName: string | undefined;
  onSelect: (operatorName: string | undefined) => void;
};

export const OperatorChips = memo(function MemoizedOperatorChips({
  groups,
  selectedName,
  onSelect,
}: OperatorChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        selected={!selectedName}
        onPress={() => onSelect(undefined)}
      />
      {groups.map(({ operatorName }) => (
        <Chip
          key={operatorName}
          label={operatorName}
          selected={operatorName === selectedName}
          onPress={() => onSelect(operatorName)}
        />
      ))}
    </ChipRow>
  );
});
