/** Accepts an invitation: its code, a password, a transaction PIN and the privacy notice. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AttemptButton,
  InvitationCodeStep,
  NewPasswordStep,
  NewPinStep,
  StepScreen,
} from '../../components/auth';
import { CheckboxRow } from '../../components/common';
import { PrivacyNotice } from '../../components/profile';
import { useServices } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { useStartSession } from '../../hooks/useStartSession';
import { useSteps } from '../../hooks/useSteps';
import type { AuthScreenProps } from '../../navigation/types';

export function ActivationScreen({ route }: AuthScreenProps<'Activation'>) {
  const { t } = useTranslation();
  const services = useServices();
  const startSession = useStartSession();
  const { step, progress, showNextStep } = useSteps([
    'code',
    'password',
    'pin',
    'privacy',
  ]);
  const [fields, setFields] = useState({
    email: route.params.email,
    code: '',
    password: '',
    pin: '',
  });
  const [isAccepted, setIsAccepted] = useState(false);
  const flowProps = { title: t('auth.activation.title'), progress };

  const activation = useAttempt(() =>
    startSession(
      device =>
        services.activation.activateAccount({
          body: { ...fields, ...device, accept_privacy: true },
        }),
      { email: fields.email, password: fields.password },
    ),
  );

  function completeStep(stepFields: Partial<typeof fields>) {
    setFields({ ...fields, ...stepFields });
    showNextStep();
  }

  switch (step) {
    case 'code':
      return (
        <InvitationCodeStep
          {...flowProps}
          initialValues={fields}
          onVerified={completeStep}
        />
      );
    case 'password':
      return (
        <NewPasswordStep
          {...flowProps}
          message={t('auth.activation.passwordMessage', {
            email: fields.email,
          })}
          initialPassword={fields.password}
          submitLabel={t('common.continue')}
          submitPassword={async password => completeStep({ password })}
        />
      );
    case 'pin':
      return (
        <NewPinStep {...flowProps} onComplete={pin => completeStep({ pin })} />
      );
    default:
      return (
        <StepScreen
          {...flowProps}
          heading={t('privacy.noticeTitle')}
          message={t('privacy.introduction')}
          footer={
            <AttemptButton
              attempt={activation}
              label={t('auth.activation.submit')}
              disabledReason={
                isAccepted ? undefined : t('auth.activation.privacyRequired')
              }
              onPress={activation.submit}
            />
          }
        >
          <PrivacyNotice />
          <CheckboxRow
            label={t('auth.activation.acceptPrivacy')}
            value={isAccepted}
            onChange={setIsAccepted}
          />
        </StepScreen>
      );
  }
}
