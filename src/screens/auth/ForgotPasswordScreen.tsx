/** Resets a forgotten password with an e-mailed code, then signs in. */

import { zodResolver } from '@hookform/resolvers/zod';
import { authRoutes, normalizeEmail } from '@ramal/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AttemptButton,
  CodeStep,
  EmailField,
  NewPasswordStep,
  StepScreen,
} from '../../components/auth';
import { Button } from '../../components/common';
import { useFieldProps, useServices } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { useStartSession } from '../../hooks/useStartSession';
import { useSteps } from '../../hooks/useSteps';
import type { AuthScreenProps } from '../../navigation/types';

export function ForgotPasswordScreen({
  route,
}: AuthScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { auth } = useServices();
  const startSession = useStartSession();
  const { step, progress, showNextStep } = useSteps([
    'email',
    'code',
    'password',
  ]);
  const [verifiedCode, setVerifiedCode] = useState('');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(authRoutes.requestPasswordResetCode.body),
    defaultValues: route.params,
  });
  const emailProps = useFieldProps(control, 'email');
  const email = normalizeEmail(emailProps.value);
  const flowProps = { title: t('auth.reset.title'), progress };

  const requestCode = () => auth.requestPasswordResetCode({ body: { email } });
  const codeRequest = useAttempt(() => requestCode().then(showNextStep), email);
  const submitEmail = handleSubmit(() => codeRequest.submit());

  async function verifyCode(code: string) {
    await auth.verifyCode({ body: { email, code, purpose: 'password_reset' } });
    setVerifiedCode(code);
    showNextStep();
  }

  function resetPassword(password: string) {
    return startSession(
      device =>
        auth.resetPassword({
          body: { email, code: verifiedCode, password, ...device },
        }),
      { email, password },
    );
  }

  switch (step) {
    case 'email':
      return (
        <StepScreen
          {...flowProps}
          heading={t('auth.forgotPassword')}
          message={t('auth.reset.emailMessage')}
          footer={
            <AttemptButton
              attempt={codeRequest}
              label={t('auth.sendCode')}
              onPress={submitEmail}
            />
          }
        >
          <EmailField
            {...emailProps}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => submitEmail()}
          />
          <Button
            variant="link"
            label={t('auth.enterExistingCode')}
            onPress={handleSubmit(showNextStep)}
          />
        </StepScreen>
      );
    case 'code':
      return (
        <CodeStep
          {...flowProps}
          message={t('auth.codeSentIfKnown', { email })}
          submitLabel={t('common.continue')}
          submitCode={verifyCode}
          resendCode={requestCode}
        />
      );
    default:
      return (
        <NewPasswordStep
          {...flowProps}
          message={t('auth.otherDevicesSignOut')}
          submitLabel={t('auth.reset.submit')}
          submitPassword={resetPassword}
        />
      );
  }
}
