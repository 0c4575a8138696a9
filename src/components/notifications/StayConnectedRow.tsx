/** The switch for Android's foreground service. */

import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../common';

type StayConnectedRowProps = {
  value: boolean;
  onChange: (value: boolean) => void;
  needsPermission?: boolean;
};

export function StayConnectedRow({
  value,
  onChange,
  needsPermission = false,
}: StayConnectedRowProps) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      icon={RadioTower}
      label={t('notifications.stayConnected')}
      description={
        needsPermission
          ? t('notifications.stayConnectedNeedsPermission')
          : t('notifications.stayConnectedHint')
      }
      value={value && !needsPermission}
      onChange={onChange}
      disabled={needsPermission}
    />
  );
}
