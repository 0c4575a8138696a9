/** The amount, its presets and the note of a transfer or a balance request. */

import { MAX_NOTE_LENGTH } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useAccount, useFieldProps, useFormatters } from '../../hooks';
import type { AmountForm } from '../../hooks/useAmountForm';
import { AmountField, Chip, Grid, TextField } from '../common';

type AmountPreset = { amountMinor: number; label?: string };

type AmountNoteFieldsProps = {
  form: AmountForm;
  noteHint: string;
  presets?: readonly AmountPreset[];
  readOnly?: boolean;
};

/** 50,000 to 200,000 COP, or 500.00 to 2,000.00 MXN. */
const DEFAULT_PRESETS = [50_000, 100_000, 200_000].map(amountMinor => ({
  amountMinor,
}));

export function AmountNoteFields({
  form,
  noteHint,
  presets = DEFAULT_PRESETS,
  readOnly = false,
}: AmountNoteFieldsProps) {
  const { t } = useTranslation();
  const { network } = useAccount();
  const { formatMoney } = useFormatters();
  const amount = useFieldProps(form.control, 'amount');
  const note = useFieldProps(form.control, 'note', () =>
    t('network.noteInvalid'),
  );

  function renderPreset({ amountMinor, label }: AmountPreset) {
    const amountText = formatMoney(amountMinor);
    return (
      <Chip
        key={amountMinor}
        label={label ?? amountText}
        selected={amount.value === amountText}
        onPress={() =>
          form.setValue('amount', amountText, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    );
  }

  return (
    <>
      <AmountField
        label={t('common.amount')}
        currency={network}
        editable={!readOnly}
        {...amount}
      />
      {!readOnly && presets.length > 0 && (
        <Grid columnCount={presets.length}>{presets.map(renderPreset)}</Grid>
      )}
      <TextField
        label={t('network.note')}
        hint={noteHint}
        maxLength={MAX_NOTE_LENGTH}
        editable={!readOnly}
        {...note}
      />
    </>
  );
}
