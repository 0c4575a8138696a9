/** One box per digit, for PINs and e-mailed codes. */
import { Input, PinInput } from '@mantine/core';
import { useId, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

interface DigitsInputProps {
  label: string;
  description?: string;
  length: number;
  /** Hides the digits, and stops the browser from offering a received code. */
  secret?: boolean;
  value: string;
  onChange(value: string): void;
  error?: string;
  disabled?: boolean;
  autoFocus?: boolean;
  /** The first box. */
  ref?: Ref<HTMLInputElement>;
}

export function DigitsInput({
  label,
  description,
  secret = false,
  error,
  ...inputProps
}: DigitsInputProps) {
  const { t } = useTranslation();
  const errorId = useId();
  return (
    <Input.Wrapper
      label={label}
      labelElement="div"
      description={description}
      error={error}
      errorProps={{ id: errorId, role: 'alert' }}
    >
      <PinInput
        {...inputProps}
        aria-label={label}
        type="number"
        size="md"
        gap={6}
        placeholder=""
        mask={secret}
        oneTimeCode={!secret}
        error={Boolean(error)}
        getInputProps={index => ({
          'aria-label': t('common.digitLabel', { label, number: index + 1 }),
          // A dialog that is opening looks for this attribute instead of `autoFocus`.
          'data-autofocus': (inputProps.autoFocus && index === 0) || undefined,
        })}
      />
    </Input.Wrapper>
  );
}
