/** What happened to a transaction, oldest first. */

import { buildTimeline, type TimelineEvent } from '@ramal/core';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { TileAppearance } from '../../config/categories';
import { useFormatters } from '../../hooks';
import type { CachedTransaction } from '../../services/queries/transactions';
import { IconTile, ListRow, RowGroup } from '../common';

const EVENT_APPEARANCE: Record<TimelineEvent['type'], TileAppearance> = {
  charged: { icon: Wallet, tone: 'neutral' },
  pending: { icon: Clock, tone: 'warning' },
  delivered: { icon: Check, tone: 'success' },
  failed: { icon: X, tone: 'danger' },
  refunded: { icon: Undo2, tone: 'brand' },
  posted: { icon: Wallet, tone: 'neutral' },
};

export function TransactionTimeline({
  transaction,
}: {
  transaction: CachedTransaction;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  // Built here instead of read from the response, so it follows live updates and works offline.
  const events = buildTimeline(transaction, transaction.ledger_entries);

  return (
    <RowGroup>
      {events.map(({ type, occurred_at }, index) => (
        <ListRow
          key={index}
          leading={<IconTile {...EVENT_APPEARANCE[type]} />}
          title={t(`history.timeline.${type}`)}
          subtitle={
            occurred_at && formatDateTime(occurred_at, { showSeconds: true })
          }
          testID="timeline-event"
        />
      ))}
    </RowGroup>
  );
}
