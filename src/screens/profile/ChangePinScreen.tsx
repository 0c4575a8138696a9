/** Changes the transaction PIN, after checking the current one. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptNotice, NewPinPad, StepScreen } from '../../components/auth';
import { Button, PinPad, Spacer } from '../../components/common';
import { PinChangedResult } from '../../components/profile';
import { useServices } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { useSteps } from '../../hooks/useSteps';
import type { MainScreenProps } from '../../navigation/types';

export function ChangePinScreen({ navigation }: MainScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { step, progress, showNextStep } = useSteps(['currentPin', 'newPin']);
  const [currentPin, setCurrentPin] = useState('');
  const flowProps = { title: t('profile.pin.title'), progress };

  const verification = useAttempt(async (pin: string) => {
    await services.account.verifyPin({ body: { pin } });
    setCurrentPin(pin);
    showNextStep();
  });
  const change = useAttempt(async (pin: string) => {
    await services.account.changePin({
      body: { current_pin: currentPin, new_pin: pin },
    });
    showNextStep();
  });

  switch (step) {
    case 'currentPin':
      return (
        <StepScreen
          {...flowProps}
          heading={t('profile.pin.changeHeading')}
          message={t('profile.pin.changeMessage')}
        >
          <Spacer />
          <PinPad
            label={t('profile.pin.current')}
            loading={verification.isPending}
            error={verification.errorMessage ?? verification.lockout?.retryText}
            onComplete={verification.submit}
          />
          <Button
            variant="link"
            label={t('profile.pin.resetTitle')}
            onPress={() => navigation.replace('ResetPin')}
          />
        </StepScreen>
      );
    case 'newPin':
      return (
        <StepScreen
          {...flowProps}
          heading={t('auth.newPin.heading')}
          message={t('auth.newPin.message')}
        >
          <AttemptNotice attempt={change} />
          <Spacer />
          <NewPinPad loading={change.isPending} onComplete={change.submit} />
        </StepScreen>
      );
    default:
      return <PinChangedResult />;
  }
}
