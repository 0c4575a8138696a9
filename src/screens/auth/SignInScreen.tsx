/** Signs in with an e-mail and a password. */

import { zodResolver } from '@hookform/resolvers/zod';
import {
  currentPasswordSchema,
  emailSchema,
  MAX_PASSWORD_LENGTH,
} from '@ramal/core';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import {
  AppText,
  Button,
  Column,
  Notice,
  PasswordField,
  RamalMark,
  Screen,
  TextField,
} from '../../components/common';
import { SPACING } from '../../config/theme';
import { useErrorMessage, useFieldProps } from '../../hooks';
import { useSignIn } from '../../hooks/useSignIn';
import type { AuthScreenProps } from '../../navigation/types';

const formSchema = z.object({
  email: emailSchema,
  password: currentPasswordSchema,
});

export function SignInScreen({ route }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const describeError = useErrorMessage();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const emailProps = useFieldProps(control, 'email', () =>
    t('auth.emailInvalid'),
  );
  const passwordProps = useFieldProps(control, 'password', () =>
    t('auth.passwordRequired'),
  );
  const { signIn, isPending, error, lockoutCountdown } = useSignIn(
    emailProps.value,
  );
  const submitForm = handleSubmit(signIn);
  const signOutReason = route.params?.signOutReason;

  return (
    <Screen>
      <Column gap="lg" style={styles.introduction}>
        <RamalMark />
        <Column gap="sm">
          <AppText role="heading" variant="largeTitle">
            {t('auth.title')}
          </AppText>
          <AppText color="muted">{t('auth.subtitle')}</AppText>
        </Column>
      </Column>
      {signOutReason && (
        <Notice message={t(`auth.signOutReasons.${signOutReason}`)} />
      )}
      <TextField
        {...emailProps}
        label={t('auth.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        {...passwordProps}
        label={t('auth.password')}
        maxLength={MAX_PASSWORD_LENGTH}
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
      />
      {error && <Notice tone="danger" message={describeError(error)} />}
      {lockoutCountdown.isRunning && (
        <Notice tone="warning" icon={Lock} message={t('auth.lockedOut')} />
      )}
      <Button
        label={t('auth.signIn')}
        loading={isPending}
        disabledReason={
          lockoutCountdown.isRunning
            ? t('auth.retryIn', { time: lockoutCountdown.text })
            : undefined
        }
        onPress={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
});
