/** The inputs that a product's `input_type` and pricing call for. */

import {
  getCurrencyUnitMinor,
  MAX_PIN_QUANTITY,
  validateSaleTarget,
  type Product,
} from '@ramal/core';
import { memo, useEffect, useRef, type RefObject } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';
import { useAccount, useFieldProps, useFormatters } from '../../hooks';
import {
  describeAccountLength,
  type SaleFormApi,
} from '../../hooks/useSaleForm';
import { listAmountPresets } from '../../utils/amountPresets';
import { readSaleAmount } from '../../utils/saleForm';
import {
  AmountField,
  Chip,
  Column,
  Grid,
  PhoneField,
  QuantityStepper,
  TextField,
} from '../common';

type SaleFieldsProps = { form: SaleFormApi; product: Product };

type AmountInputProps = SaleFieldsProps & {
  amountInputRef: RefObject<TextInput | null>;
};

/** Memoized, so that a keystroke renders only its own field and the price. */
export const SaleFields = memo(function MemoizedSaleFields(
  props: SaleFieldsProps,
) {
  const amountInputRef = useRef<TextInput>(null);
  const { input_type, face_value_minor } = props.product;
  return (
    <>
      {input_type === 'phone' && (
        <PhoneFields {...props} amountInputRef={amountInputRef} />
      )}
      {input_type === 'account' && <AccountField {...props} />}
      {face_value_minor === null && (
        <OpenAmountField {...props} amountInputRef={amountInputRef} />
      )}
      {input_type === 'none' && <QuantityField {...props} />}
    </>
  );
});

function PhoneFields({ form, product, amountInputRef }: AmountInputProps) {
  const { t } = useTranslation();
  const callingCode = useAccount().network.calling_code;
  const repeatInputRef = useRef<TextInput>(null);
  const { control, trigger, clearErrors } = form;
  const phone = useFieldProps(control, 'target');
  const repeatedPhone = useFieldProps(control, 'repeatedTarget');
  const isValid = validateSaleTarget(product, phone.value, callingCode).ok;
  const isMatch = phone.value === repeatedPhone.value;

  // The form revalidates only the edited field, but either one can fix a mismatch.
  useEffect(() => {
    if (isMatch && repeatedPhone.error) {
      clearErrors('repeatedTarget');
    }
  }, [clearErrors, isMatch, repeatedPhone.error]);

  // Not form.setFocus: it waits for a timer, so fast keystrokes would stay in the full field.
  function handlePhoneComplete() {
    if (validateSaleTarget(product, form.getValues('target'), callingCode).ok) {
      repeatInputRef.current?.focus();
    } else {
      void trigger('target');
    }
  }

  function handleRepeatComplete() {
    if (form.getValues('repeatedTarget') !== phone.value) {
      void trigger('repeatedTarget');
    } else if (product.face_value_minor === null) {
      amountInputRef.current?.focus();
    } else {
      Keyboard.dismiss();
    }
  }

  return (
    <>
      <PhoneField
        {...phone}
        label={t('sale.form.phone')}
        callingCode={callingCode}
        autoFocus={phone.value === ''}
        valid={isValid}
        onComplete={handlePhoneComplete}
      />
      <PhoneField
        {...repeatedPhone}
        ref={input => {
          repeatedPhone.ref(input);
          repeatInputRef.current = input;
        }}
        label={t('sale.form.repeatPhone')}
        callingCode={callingCode}
        valid={isValid && isMatch}
        onComplete={handleRepeatComplete}
      />
    </>
  );
}

function AccountField({ form, product }: SaleFieldsProps) {
  const { t } = useTranslation();
  const { network } = useAccount();
  const account = useFieldProps(form.control, 'target');
  const lengthHint = describeAccountLength(product, t);
  return (
    <TextField
      {...account}
      variant="numeric"
      inputMode="numeric"
      autoComplete="off"
      autoFocus={account.value === ''}
      label={t('sale.form.account')}
      hint={lengthHint}
      valid={
        lengthHint !== undefined &&
        validateSaleTarget(product, account.value, network.calling_code).ok
      }
    />
  );
}

function OpenAmountField({ form, product, amountInputRef }: AmountInputProps) {
  const { t } = useTranslation();
  const { network } = useAccount();
  const { formatMoney } = useFormatters();
  const field = useFieldProps(form.control, 'amount');
  const amount = readSaleAmount(product, field.value, network);
  const minMinor = product.min_minor ?? 0;
  const maxMinor = product.max_minor ?? 0;

  function selectPreset(amountMinor: number) {
    form.setValue('amount', formatMoney(amountMinor), {
      shouldDirty: true,
      shouldValidate: true,
    });
    Keyboard.dismiss();
  }

  return (
    <Column gap="md">
      <AmountField
        {...field}
        ref={input => {
          field.ref(input);
          amountInputRef.current = input;
        }}
        currency={network}
        label={t(
          product.input_type === 'none'
            ? 'sale.form.amountPerPin'
            : 'common.amount',
        )}
        hint={t('sale.form.range', {
          min: formatMoney(minMinor),
          max: formatMoney(maxMinor),
        })}
      />
      <Grid columnCount={3} gap="sm">
        {listAmountPresets(
          minMinor,
          maxMinor,
          getCurrencyUnitMinor(network),
        ).map(amountMinor => (
          <Chip
            key={amountMinor}
            label={formatMoney(amountMinor)}
            selected={amount.ok && amount.amountMinor === amountMinor}
            onPress={() => selectPreset(amountMinor)}
          />
        ))}
      </Grid>
    </Column>
  );
}

function QuantityField({ form }: SaleFieldsProps) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'quantity' });
  return (
    <QuantityStepper
      label={t('sale.quantity')}
      hint={t('sale.form.range', { min: 1, max: MAX_PIN_QUANTITY })}
      value={field.value}
      min={1}
      max={MAX_PIN_QUANTITY}
      onChange={field.onChange}
    />
  );
}
