/** The fields that the business forms share. They read their form from a FormProvider. */
import { NativeSelect, TextInput, type TextInputProps } from '@mantine/core';
import {
  businessFieldsSchema,
  LANGUAGE_NAMES,
  LOCALES,
  MAX_NAME_LENGTH,
  normalizePhone,
  PHONE_LENGTH,
} from '@ramal/core';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAccount } from '../../hooks';

type FieldName = keyof typeof businessFieldsSchema.shape;

const ERROR_KEYS = {
  name: 'common.required',
  city: 'common.required',
  contact_name: 'common.required',
  tax_id: 'businesses.invalidTaxId',
  phone: 'businesses.invalidPhone',
  email: 'common.invalidEmail',
} as const;

export const localeSchema = z.enum(LOCALES);

/** The contract's fields, with the phone checked against the network's calling code. */
export function useBusinessFieldsSchema() {
  const { calling_code } = useAccount().network;
  return businessFieldsSchema.extend({
    phone: z
      .string()
      .transform(text => normalizePhone(text, calling_code))
      .pipe(z.string()),
  });
}

export function BusinessField({
  name,
  ...inputProps
}: TextInputProps & { name: FieldName }) {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({ name });
  const errorKey = ERROR_KEYS[name];
  const errorMessage =
    errorKey === 'common.required' && error?.type === 'too_big'
      ? t('common.tooLong', { length: MAX_NAME_LENGTH })
      : t(errorKey, { length: PHONE_LENGTH });
  return (
    <TextInput
      label={t(`businesses.fields.${name}`)}
      autoComplete="off"
      error={error && errorMessage}
      {...field}
      {...inputProps}
    />
  );
}

export function InvitationLanguageField() {
  const { t } = useTranslation();
  const { register } = useFormContext();
  return (
    <NativeSelect
      label={t('businesses.invitationLanguage')}
      data={LOCALES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
      {...register('locale')}
    />
  );
}

/** Every field of a business, for a two-column grid. */
export function BusinessFields({
  isEmailLocked = false,
}: {
  isEmailLocked?: boolean;
}) {
  return (
    <>
      <BusinessField name="name" data-autofocus />
      <BusinessField name="tax_id" />
      <BusinessField name="contact_name" />
      <BusinessField name="phone" type="tel" />
      <BusinessField name="city" />
      {!isEmailLocked && <BusinessField name="email" type="email" />}
    </>
  );
}
