/** A money field. Its value is the typed text, which it reformats on blur to show how it was read. */
import { TextInput, type TextInputProps } from '@mantine/core';
import { parseAmount } from '@ramal/core';
import type { Ref } from 'react';
import { useAccount, useFormatters } from '../hooks';

interface AmountInputProps extends Omit<
  TextInputProps,
  'value' | 'onChange' | 'onBlur'
> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  ref?: Ref<HTMLInputElement>;
}

export function AmountInput({
  value,
  onChange,
  onBlur,
  ...inputProps
}: AmountInputProps) {
  const { network } = useAccount();
  const { formatMoney } = useFormatters();

  function reformatAmount() {
    const result = parseAmount(value, network);
    if (result.ok) {
      onChange(formatMoney(result.amountMinor));
    }
    onBlur?.();
  }

  return (
    <TextInput
      inputMode={network.currency_decimals > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      placeholder={formatMoney(0)}
      {...inputProps}
      value={value}
      onChange={event => onChange(event.target.value)}
      onFocus={event => event.target.select()}
      onBlur={reformatAmount}
    />
  );
}
