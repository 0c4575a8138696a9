/** A signed-in device. Any but the current one can be signed out. */

import type { Device } from '@ramal/core';
import Smartphone from 'lucide-react-native/icons/smartphone';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { useFormatters, useNow } from '../../hooks';
import { Badge, IconButton, IconTile, ListRow } from '../common';

type DeviceRowProps = { device: Device; name: string; onSignOut: () => void };

export function DeviceRow({ device, name, onSignOut }: DeviceRowProps) {
  const { t } = useTranslation();
  const now = useNow();
  const { formatRelativeTime } = useFormatters();

  if (device.is_current) {
    return (
      <ListRow
        leading={<IconTile icon={Smartphone} tone="brand" />}
        title={name}
        subtitle={<Badge tone="success" label={t('profile.devices.current')} />}
      />
    );
  }
  return (
    <ListRow
      leading={<IconTile icon={Smartphone} tone="neutral" />}
      title={name}
      subtitle={t('profile.devices.lastUsed', {
        relativeTime: formatRelativeTime(device.last_used_at, now),
      })}
      trailing={
        <IconButton
          icon={LogOut}
          label={t('profile.devices.signOutLabel', { name })}
          onPress={onSignOut}
        />
      }
    />
  );
}
