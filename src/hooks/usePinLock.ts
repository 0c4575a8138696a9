import { useTranslation } from 'react-i18next';
import { useCountdown } from './useCountdown';
import { useAccount } from './useSession';

/** The lock that follows three wrong PINs. `reason` counts down, and is undefined when unlocked. */
export function usePinLock(): {
  isLocked: boolean;
  reason: string | undefined;
} {
  const { t } = useTranslation();
  const { isRunning, text } = useCountdown(useAccount().pin_locked_until);
  return {
    isLocked: isRunning,
    reason: isRunning
      ? t('network.pin.locked', { countdown: text })
      : undefined,
  };
}
