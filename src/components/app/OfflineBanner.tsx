/** Renders only while the server is unreachable. */

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks';
import { Notice } from '../common';

type OfflineBannerProps = {
  /** Whether the screen shows saved data or keeps typed input. */
  variant?: 'data' | 'form';
};

export function OfflineBanner({ variant = 'data' }: OfflineBannerProps) {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Notice
      tone="warning"
      icon={WifiOff}
      message={t(`app.offlineBanner.${variant}`)}
      testID="offline-banner"
    />
  );
}
