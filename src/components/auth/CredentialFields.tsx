/** Text fields set up for a login e-mail and for a new password. */

import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../common';
import type { TextFieldProps } from '../common/TextField';

/** `error` only says that the value is invalid: each field supplies its own error text. */
type CredentialFieldProps = Omit<TextFieldProps, 'label'>;

export function EmailField({ error, ...fieldProps }: CredentialFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      error={error && t('auth.emailInvalid')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...fieldProps}
    />
  );
}

export function NewPasswordField({
  error,
  ...fieldProps
}: CredentialFieldProps) {
  const { t } = useTranslation();
  const lengthError =
    fieldProps.value.length > MAX_PASSWORD_LENGTH
      ? t('auth.passwordTooLong', { max: MAX_PASSWORD_LENGTH })
      : t('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH });
  return (
    <PasswordField
      label={t('auth.newPassword')}
      hint={t('auth.newPasswordHint', { min: MIN_PASSWORD_LENGTH })}
      error={error && lengthError}
      autoComplete="new-password"
      enterKeyHint="go"
      {...fieldProps}
    />
  );
}
