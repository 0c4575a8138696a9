/** Fields and links that the signed-out forms share. */
import { Anchor, PasswordInput, TextInput } from '@mantine/core';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@ramal/core';
import type { ComponentProps } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DigitsInput } from '../../components';

interface FieldProps<Fields extends FieldValues, Values> {
  control: Control<Fields, unknown, Values>;
  name: FieldPathByValue<Fields, string>;
}

export function EmailField<Fields extends FieldValues, Values>(
  props: FieldProps<Fields, Values>,
) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(props);
  return (
    <TextInput
      type="email"
      label={t('auth.email')}
      autoComplete="username"
      autoFocus
      error={fieldState.error && t('common.invalidEmail')}
      {...field}
    />
  );
}

export function NewPasswordField<Fields extends FieldValues, Values>(
  props: FieldProps<Fields, Values>,
) {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController(props);
  return (
    <PasswordInput
      label={t('auth.newPassword')}
      autoComplete="new-password"
      visibilityToggleButtonProps={{ 'aria-label': t('auth.togglePassword') }}
      description={
        !error && t('auth.passwordHint', { length: MIN_PASSWORD_LENGTH })
      }
      error={
        error &&
        t('auth.invalidPassword', {
          min: MIN_PASSWORD_LENGTH,
          max: MAX_PASSWORD_LENGTH,
        })
      }
      {...field}
    />
  );
}

/** `error` replaces the default message for an invalid value. */
export function DigitsField<Fields extends FieldValues, Values>({
  control,
  name,
  error,
  ...inputProps
}: FieldProps<Fields, Values> &
  Omit<ComponentProps<typeof DigitsInput>, 'value' | 'onChange'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <DigitsInput
      {...inputProps}
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={
        fieldState.error &&
        (error ?? t('auth.incompleteDigits', { length: inputProps.length }))
      }
    />
  );
}

export function SignInLink() {
  const { t } = useTranslation();
  return (
    <Anchor component={Link} to="/sign-in">
      {t('auth.backToSignIn')}
    </Anchor>
  );
}
