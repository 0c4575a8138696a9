/** The required note that explains a correction to the business it affects. */
import { TextInput } from '@mantine/core';
import { createTextSchema, MAX_NOTE_LENGTH } from '@ramal/core';
import type { UseFormRegisterReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export const reasonSchema = createTextSchema(MAX_NOTE_LENGTH).min(1);

export function ReasonInput({
  isInvalid,
  ...field
}: UseFormRegisterReturn & { isInvalid: boolean }) {
  const { t } = useTranslation();
  return (
    <TextInput
      label={t('businesses.reason')}
      description={t('businesses.reasonHint')}
      autoComplete="off"
      data-autofocus
      error={isInvalid && t('common.required')}
      {...field}
      maxLength={MAX_NOTE_LENGTH}
    />
  );
}
