/** The step that asks for a new transaction PIN twice. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AttemptStatus } from '../../hooks/useAttempt';
import { PinPad, Spacer } from '../common';
import { StepScreen, type StepFlowProps } from './StepScreen';

type NewPinStepProps = StepFlowProps & {
  /** Called once both entries match. */
  onComplete: (pin: string) => void;
  /** The call that saves the PIN, when `onComplete` makes one. */
  attempt?: AttemptStatus;
};

export function NewPinStep({
  onComplete,
  attempt,
  ...flowProps
}: NewPinStepProps) {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);
  const failureMessage = attempt?.lockout?.message ?? attempt?.errorMessage;

  function handleEntry(pin: string) {
    const isRepetition = firstEntry !== null;
    setFirstEntry(isRepetition ? null : pin);
    setIsMismatch(isRepetition && pin !== firstEntry);
    if (pin === firstEntry) {
      onComplete(pin);
    }
  }

  return (
    <StepScreen
      {...flowProps}
      heading={t('auth.newPin.heading')}
      message={t('auth.newPin.message')}
    >
      <Spacer />
      <PinPad
        label={t(
          firstEntry === null && !attempt?.isPending
            ? 'auth.newPin.enter'
            : 'auth.newPin.repeat',
        )}
        hint={t('auth.newPin.hint')}
        error={isMismatch ? t('auth.newPin.mismatch') : failureMessage}
        loading={attempt?.isPending}
        onComplete={handleEntry}
      />
    </StepScreen>
  );
}
