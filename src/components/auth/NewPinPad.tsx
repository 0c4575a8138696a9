/** Asks for a new transaction PIN twice. */

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from '../common';

type NewPinPadProps = {
  /** Called once both entries match. */
  onComplete: (pin: string) => void;
  loading?: boolean;
};

export function NewPinPad({ onComplete, loading }: NewPinPadProps) {
  const { t } = useTranslation();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [isMismatch, setIsMismatch] = useState(false);

  function handleEntry(pin: string) {
    const isRepetition = firstEntry !== null;
    setFirstEntry(isRepetition ? null : pin);
    setIsMismatch(isRepetition && pin !== firstEntry);
    if (pin === firstEntry) {
      onComplete(pin);
    }
  }

  return (
    <PinPad
      label={t(
        firstEntry === null && !loading
          ? 'auth.newPin.enter'
          : 'auth.newPin.repeat',
      )}
      hint={t('auth.newPin.hint')}
      error={isMismatch ? t('auth.newPin.mismatch') : undefined}
      loading={loading}
      onComplete={handleEntry}
    />
  );
}
