/** The fields of the business form. */

import {
  getCreditExposure,
  LANGUAGE_NAMES,
  LOCALES,
  MAX_NAME_LENGTH,
  type Business,
} from '@ramal/core';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useAccount, useFieldProps, useFormatters } from '../../hooks';
import { useNetworkSummary } from '../../hooks/useBusinesses';
import {
  isEmailEditable,
  type BusinessFormApi,
} from '../../hooks/useBusinessForm';
import {
  AmountField,
  AppText,
  Column,
  PhoneField,
  SegmentedControl,
  TextField,
} from '../common';

type BusinessFieldsProps = {
  form: BusinessFormApi;
  /** Undefined for a new business. */
  business: Business | undefined;
};

type TextFieldName =
  'name' | 'tax_id' | 'city' | 'contact_name' | 'phone' | 'email';

/** A field supplies its own error text. An error from the server is already a text for the user. */
function useTextField(
  form: BusinessFormApi,
  name: TextFieldName,
  nextField: TextFieldName | 'credit_limit_minor',
) {
  const { t } = useTranslation();
  const fieldProps = useFieldProps(form.control, name, message =>
    form.getFieldState(name).error?.type === 'server'
      ? message
      : t(`businesses.fieldErrors.${name}`),
  );
  return {
    ...fieldProps,
    label: t(`businesses.fields.${name}`),
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  } as const;
}

const NAME_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  maxLength: MAX_NAME_LENGTH,
} as const;

export function BusinessFields({ form, business }: BusinessFieldsProps) {
  const { t } = useTranslation();
  const { network } = useAccount();
  const emailInputRef = useRef<TextInput>(null);
  const canEditEmail = isEmailEditable(business);
  const name = useTextField(form, 'name', 'tax_id');
  const taxId = useTextField(form, 'tax_id', 'city');
  const city = useTextField(form, 'city', 'contact_name');
  const contactName = useTextField(form, 'contact_name', 'phone');
  const phone = useTextField(
    form,
    'phone',
    canEditEmail ? 'email' : 'credit_limit_minor',
  );
  const email = useTextField(form, 'email', 'credit_limit_minor');
  const { field: locale } = useController({
    control: form.control,
    name: 'locale',
  });

  // Not form.setFocus, which waits for a timer. Never the credit limit, which an extra digit would change.
  function handlePhoneComplete() {
    if (canEditEmail) {
      emailInputRef.current?.focus();
    }
  }

  return (
    <>
      <TextField {...NAME_PROPS} {...name} />
      <TextField autoCapitalize="characters" autoCorrect={false} {...taxId} />
      <TextField {...NAME_PROPS} {...city} />
      <TextField {...NAME_PROPS} {...contactName} />
      <PhoneField
        variant="text"
        callingCode={network.calling_code}
        onComplete={handlePhoneComplete}
        {...phone}
      />
      <TextField
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        editable={canEditEmail}
        hint={t(
          canEditEmail
            ? 'businesses.form.emailHint'
            : 'businesses.form.emailLocked',
        )}
        {...email}
        ref={input => {
          email.ref(input);
          emailInputRef.current = input;
        }}
      />
      <CreditLimitField form={form} business={business} />
      {!business && (
        <Column gap="sm">
          <AppText variant="label">{t('businesses.form.language')}</AppText>
          <SegmentedControl
            options={LOCALES.map(value => ({
              value,
              label: LANGUAGE_NAMES[value],
            }))}
            value={locale.value}
            onChange={locale.onChange}
          />
        </Column>
      )}
    </>
  );
}

function CreditLimitField({ form, business }: BusinessFieldsProps) {
  const { t } = useTranslation();
  const { network, role } = useAccount();
  const { formatMoney } = useFormatters();
  const summary = useNetworkSummary().data;
  const creditLimit = useFieldProps(form.control, 'credit_limit_minor');

  function buildHint(): string {
    // An admin's summary covers the network, and not this business's distributor.
    if (!summary || role === 'admin') {
      return t('businesses.form.creditHint');
    }
    const unusedAllowanceMinor = Math.max(
      summary.credit_allowance_minor - summary.credit_used_minor,
      0,
    );
    const exposureMinor = business
      ? getCreditExposure(business.credit_limit_minor, business.balance_minor)
      : 0;
    return t('businesses.form.creditHintWithMax', {
      max: formatMoney(unusedAllowanceMinor + exposureMinor),
    });
  }

  return (
    <AmountField
      variant="text"
      label={t('businesses.form.creditLimit')}
      hint={buildHint()}
      currency={network}
      {...creditLimit}
    />
  );
}
