/** Replaces a forgotten transaction PIN, given the password and an e-mailed code. */

import { zodResolver } from '@hookform/resolvers/zod';
import { accountRoutes, MAX_PASSWORD_LENGTH } from '@ramal/core';
import { useQueryClient } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AttemptButton,
  CodeStep,
  NewPinStep,
  StepScreen,
} from '../../components/auth';
import {
  EmptyState,
  PasswordField,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { PinChangedResult } from '../../components/profile';
import { useAccount, useFieldProps, useServices } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { useSteps } from '../../hooks/useSteps';
import type { MainScreenProps } from '../../navigation/types';
import { recoverLostResponse } from '../../services';
import { ACCOUNT_QUERY_KEY } from '../../services/queries/account';

export function ResetPinScreen({ navigation }: MainScreenProps<'ResetPin'>) {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const { email, role } = useAccount();
  const { step, progress, showNextStep } = useSteps([
    'password',
    'code',
    'pin',
  ]);
  const [verifiedCode, setVerifiedCode] = useState('');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(accountRoutes.requestPinResetCode.body),
    defaultValues: { password: '' },
  });
  const passwordProps = useFieldProps(control, 'password', () =>
    t('auth.passwordRequired'),
  );
  const password = passwordProps.value;
  const flowProps = { title: t('profile.pin.resetTitle'), progress };

  const requestCode = () =>
    services.account.requestPinResetCode({ body: { password } });
  const codeRequest = useAttempt(() => requestCode().then(showNextStep));
  const submitPassword = handleSubmit(() => codeRequest.submit());

  async function verifyCode(code: string) {
    await services.auth.verifyCode({
      body: { email, code, purpose: 'pin_reset' },
    });
    setVerifiedCode(code);
    showNextStep();
  }

  async function confirmReset(pin: string) {
    await services.account.verifyPin({ body: { pin } });
    return services.account.getAccount();
  }

  const reset = useAttempt(async (pin: string, isRetryInDoubt) => {
    const body = { password, code: verifiedCode, new_pin: pin };
    const account = await recoverLostResponse(
      services.account.resetPin({ body }),
      {
        replayErrorCode: 'invalid_code',
        confirmChange: isRetryInDoubt ? () => confirmReset(pin) : undefined,
      },
    );
    queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
    showNextStep();
  });

  if (role === 'admin') {
    return (
      <Screen
        header={
          <ScreenHeader title={flowProps.title} onBack={navigation.goBack} />
        }
      >
        <EmptyState
          icon={ShieldCheck}
          title={t('profile.pin.adminResetTitle')}
          message={t('profile.pin.adminResetMessage')}
        />
      </Screen>
    );
  }

  switch (step) {
    case 'password':
      return (
        <StepScreen
          {...flowProps}
          heading={t('profile.pin.confirmIdentity')}
          message={t('profile.pin.resetMessage')}
          footer={
            <AttemptButton
              attempt={codeRequest}
              label={t('auth.sendCode')}
              onPress={submitPassword}
            />
          }
        >
          <PasswordField
            {...passwordProps}
            autoFocus
            label={t('auth.password')}
            hint={t('profile.password.forgottenHint')}
            maxLength={MAX_PASSWORD_LENGTH}
            enterKeyHint="send"
            onSubmitEditing={() => submitPassword()}
          />
        </StepScreen>
      );
    case 'code':
      return (
        <CodeStep
          {...flowProps}
          message={t('auth.codeSent', { email })}
          submitLabel={t('common.continue')}
          submitCode={verifyCode}
          resendCode={requestCode}
        />
      );
    case 'pin':
      return (
        <NewPinStep {...flowProps} attempt={reset} onComplete={reset.submit} />
      );
    default:
      return <PinChangedResult />;
  }
}
