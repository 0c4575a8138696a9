/** Signs in with a password, or asks for a one-time code. */

import { zodResolver } from '@hookform/resolvers/zod';
import {
  currentPasswordSchema,
  emailSchema,
  ERASURE_DELAY_DAYS,
  MAX_PASSWORD_LENGTH,
  normalizeEmail,
} from '@ramal/core';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { AttemptButton, EmailField } from '../../components/auth';
import {
  AppText,
  Button,
  Column,
  Notice,
  PasswordField,
  RamalMark,
  Row,
  Screen,
  SegmentedControl,
  Spacer,
} from '../../components/common';
import { MAX_TITLE_SCALE, SPACING } from '../../config/theme';
import { useFieldProps, useRuntime, useServices, useStore } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { useStartSession } from '../../hooks/useStartSession';
import type { AuthScreenProps } from '../../navigation/types';

const formSchema = z.discriminatedUnion('method', [
  z.object({
    method: z.literal('password'),
    email: emailSchema,
    password: currentPasswordSchema,
  }),
  z.object({
    method: z.literal('code'),
    email: emailSchema,
    password: z.string(),
  }),
]);

type FormValues = z.output<typeof formSchema>;

/** In a shorter window the extra padding would push the activation link off screen. */
const MIN_TALL_WINDOW_HEIGHT = 740;

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const services = useServices();
  const startSession = useStartSession();
  const { control, handleSubmit, setFocus, setValue } = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { method: 'password', email: '', password: '' },
  });
  const method = useWatch({ control, name: 'method' });
  const emailProps = useFieldProps(control, 'email');
  const passwordProps = useFieldProps(control, 'password', () =>
    t('auth.passwordRequired'),
  );
  const typedEmail = normalizeEmail(emailProps.value);

  const passwordSignIn = useAttempt(
    ({ email, password }: FormValues) =>
      startSession(device =>
        services.auth.signIn({ body: { email, password, ...device } }),
      ),
    typedEmail,
  );
  const codeRequest = useAttempt(async ({ email }: FormValues) => {
    await services.auth.requestSignInCode({ body: { email } });
    navigation.navigate('SignInCode', { email });
  }, typedEmail);
  const usesPassword = method === 'password';
  const attempt = usesPassword ? passwordSignIn : codeRequest;
  const submitForm = handleSubmit(attempt.submit);
  const sessionState = useStore(useRuntime().sessionManager.state);
  const signOutReason =
    sessionState.status === 'signedOut' && sessionState.reason;

  return (
    <Screen>
      <Column gap="lg" style={isTallWindow && styles.introduction}>
        <RamalMark />
        <Column gap="sm">
          <AppText
            role="heading"
            variant="largeTitle"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {t('auth.title')}
          </AppText>
          <AppText color="muted">{t('auth.subtitle')}</AppText>
        </Column>
      </Column>
      {signOutReason && (
        <Notice
          message={t(`auth.signOutReasons.${signOutReason}`, {
            days: ERASURE_DELAY_DAYS,
          })}
        />
      )}
      <SegmentedControl
        options={[
          { value: 'password', label: t('auth.password') },
          { value: 'code', label: t('auth.oneTimeCode') },
        ]}
        value={method}
        onChange={value => setValue('method', value)}
      />
      <EmailField
        {...emailProps}
        enterKeyHint={usesPassword ? 'next' : 'send'}
        onSubmitEditing={() =>
          usesPassword ? setFocus('password') : submitForm()
        }
        hint={usesPassword ? undefined : t('auth.oneTimeCodeHint')}
      />
      {usesPassword && (
        <Column gap="none">
          <PasswordField
            {...passwordProps}
            label={t('auth.password')}
            maxLength={MAX_PASSWORD_LENGTH}
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
          />
          <Row justify="flex-end" style={styles.forgotPassword}>
            <Button
              variant="link"
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: typedEmail })
              }
            />
          </Row>
        </Column>
      )}
      <AttemptButton
        attempt={attempt}
        label={t(usesPassword ? 'auth.signIn' : 'auth.sendCode')}
        onPress={submitForm}
      />
      {/* A phone with little memory kills the app while the user reads the mail. */}
      {!usesPassword && (
        <Button
          variant="link"
          label={t('auth.enterExistingCode')}
          onPress={handleSubmit(({ email }) =>
            navigation.navigate('SignInCode', { email }),
          )}
        />
      )}
      <Spacer />
      <Column gap="none">
        <AppText variant="caption" color="muted" align="center">
          {t('auth.invited')}
        </AppText>
        <Button
          variant="link"
          label={t('auth.activation.title')}
          onPress={() =>
            navigation.navigate('Activation', { email: typedEmail })
          }
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.xl, paddingBottom: SPACING.sm },
  forgotPassword: { marginBottom: -SPACING.md },
});
