/** One notification. Pressing it opens its record. */

import type { UserNotification } from '@ramal/core';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Store from 'lucide-react-native/icons/store';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import type { TileAppearance } from '../../config/categories';
import { useFormatters, useLocale, useOpenNotification } from '../../hooks';
import { formatNotification } from '../../services/notifications/notificationText';
import { IconTile, ListRow } from '../common';

const APPEARANCES: Record<UserNotification['type'], TileAppearance> = {
  transfer_received: { icon: ArrowDownLeft, tone: 'success' },
  balance_reclaimed: { icon: ArrowUpRight, tone: 'warning' },
  deposit_recorded: { icon: Landmark, tone: 'success' },
  deposit_reversed: { icon: Landmark, tone: 'danger' },
  commission_posted: { icon: Percent, tone: 'success' },
  balance_adjusted: { icon: Scale, tone: 'brand' },
  request_received: { icon: HandCoins, tone: 'warning' },
  request_approved: { icon: HandCoins, tone: 'brand' },
  request_rejected: { icon: HandCoins, tone: 'danger' },
  sale_succeeded: { icon: Check, tone: 'success' },
  sale_refunded: { icon: Undo2, tone: 'danger' },
  low_balance: { icon: BatteryLow, tone: 'danger' },
  business_suspended: { icon: Store, tone: 'danger' },
  business_reactivated: { icon: Store, tone: 'success' },
  deletion_requested: { icon: Store, tone: 'warning' },
  operator_unavailable: { icon: CircleSlash, tone: 'warning' },
  operator_available: { icon: CircleCheck, tone: 'success' },
};

type NotificationRowProps = { notification: UserNotification; now: Date };

export function NotificationRow({ notification, now }: NotificationRowProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatMoney, formatAge } = useFormatters();
  const openNotification = useOpenNotification();
  const text = formatNotification(notification, { t, locale, formatMoney });
  return (
    <ListRow
      leading={<IconTile {...APPEARANCES[notification.type]} />}
      title={text.title}
      subtitle={text.body}
      detail={formatAge(notification.created_at, now)}
      onPress={() => openNotification(notification)}
      testID="notification-row"
    />
  );
}
