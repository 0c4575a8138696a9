/** Narrows a product list to one operator. */

import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { OperatorGroup } from '../../utils/productSearch';
import { Chip, ChipRow } from '../common';

type OperatorChipsProps = {
  groups: readonly OperatorGroup[];
  /** Undefined selects every operator. */
  selectedName: string | undefined;
  onSelect: (operatorName: string | undefined) => void;
};

/** The chips that fit a phone's width. The others render after the screen has appeared. */
const INITIAL_CHIP_COUNT = 5;

export const OperatorChips = memo(function MemoizedOperatorChips({
  groups,
  selectedName,
  onSelect,
}: OperatorChipsProps) {
  const { t } = useTranslation();
  const renderedGroups = useDeferredValue(
    groups,
    groups.slice(0, INITIAL_CHIP_COUNT),
  );
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        selected={!selectedName}
        onPress={() => onSelect(undefined)}
      />
      {renderedGroups.map(({ operatorName }) => (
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
