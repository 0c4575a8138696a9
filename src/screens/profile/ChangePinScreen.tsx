/** Changes the transaction PIN, after checking the current one. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPinStep, StepScreen } from '../../components/auth';
import { Button, PinPad, Spacer } from '../../components/common';
import { PinChangedResult } from '../../components/profile';
import { useServices } from '../../hooks';
import { useAttempt } from '../../hooks/useAttempt';
import { usePinLock } from '../../hooks/usePinLock';
import { usePinSubmission } from '../../hooks/usePinSubmission';
import { useSteps } from '../../hooks/useSteps';
import type { MainScreenProps } from '../../navigation/types';
import { recoverLostResponse } from '../../services';

export function ChangePinScreen({ navigation }: MainScreenProps<'ChangePin'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { step, progress, showNextStep } = useSteps(['currentPin', 'newPin']);
  const [currentPin, setCurrentPin] = useState('');
  const flowProps = { title: t('profile.pin.title'), progress };

  const pinLock = usePinLock();
  const verification = usePinSubmission(async (pin: string) => {
    await services.account.verifyPin({ body: { pin } });
    setCurrentPin(pin);
    showNextStep();
  });
  const change = useAttempt(async (pin: string) => {
    const body = { current_pin: currentPin, new_pin: pin };
    await recoverLostResponse(services.account.changePin({ body }), {
      replayErrorCode: 'wrong_pin',
      confirmChange: () => services.account.verifyPin({ body: { pin } }),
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
            hint={pinLock.reason}
            error={
              pinLock.isLocked
                ? undefined
                : (verification.wrongPinMessage ?? verification.failureMessage)
            }
            disabled={pinLock.isLocked}
            loading={verification.isPending}
            onComplete={verification.submitPin}
          />
          <Button
            variant="link"
            label={t('network.pin.forgot')}
            onPress={() => navigation.replace('ResetPin')}
          />
        </StepScreen>
      );
    case 'newPin':
      return (
        <NewPinStep
          {...flowProps}
          attempt={change}
          onComplete={change.submit}
        />
      );
    default:
      return <PinChangedResult />;
  }
}
