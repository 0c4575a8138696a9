/**
 * An amount of money. `value` is the text as typed, to be read with parseAmount.
 * It is formatted only on blur, because a separator is ambiguous until the
 * digits after it are known. Until then the parsed amount shows beside it.
 */

import { formatMoney, parseAmount, type CurrencySettings } from '@ramal/core';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

type AmountFieldProps = TextFieldProps & { currency: CurrencySettings };

export function AmountField({
  currency,
  onBlur,
  ...fieldProps
}: AmountFieldProps) {
  const locale = useLocale();
  const { value, onChangeText } = fieldProps;
  const amount = parseAmount(value, currency);
  const formattedValue = amount.ok
    ? formatMoney(amount.amountMinor, currency, locale)
    : value;
  const needsFormatting = formattedValue !== value;
  return (
    <TextField
      variant="numeric"
      inputMode={currency.currency_decimals > 0 ? 'decimal' : 'numeric'}
      autoComplete="off"
      placeholder={formatMoney(0, currency, locale)}
      trailing={
        needsFormatting && (
          <AppText
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={1.2}
            style={styles.preview}
          >
            {formattedValue}
          </AppText>
        )
      }
      {...fieldProps}
      onBlur={event => {
        if (needsFormatting) {
          onChangeText(formattedValue);
        }
        onBlur?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  preview: { paddingRight: 14 },
});
