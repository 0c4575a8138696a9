/** Says until when wrong PINs have locked sales and transfers. Renders nothing otherwise. */

import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useAccount, useFormatters } from '../../hooks';
import { usePinLock } from '../../hooks/usePinLock';
import { Notice } from '../common';

export function PinLockNotice() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { pin_locked_until } = useAccount();
  const { isLocked } = usePinLock();
  if (!isLocked || !pin_locked_until) {
    return null;
  }
  // A time instead of a countdown, because screen readers announce each change of a notice.
  return (
    <Notice
      tone="warning"
      icon={Lock}
      message={t('network.pin.lockedUntil', {
        time: formatTime(pin_locked_until),
      })}
    />
  );
}
