/** The tinted icon of a sale's category or of another kind of ledger entry. */

import type { Movement, Transaction } from '@ramal/core';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import Scale from 'lucide-react-native/icons/scale';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {
  CATEGORY_APPEARANCE,
  type TileAppearance,
} from '../../config/categories';
import { IconTile } from '../common';

const MOVEMENT_APPEARANCE: Record<Movement['kind'], TileAppearance> = {
  sale_refund: { icon: Undo2, tone: 'brand' },
  transfer_in: { icon: ArrowDownLeft, tone: 'success' },
  transfer_out: { icon: ArrowUpRight, tone: 'neutral' },
  deposit: { icon: Landmark, tone: 'success' },
  deposit_reversal: { icon: Landmark, tone: 'danger' },
  commission: { icon: Percent, tone: 'success' },
  adjustment: { icon: Scale, tone: 'neutral' },
};

export function TransactionTile({ transaction }: { transaction: Transaction }) {
  const appearance =
    transaction.type === 'sale'
      ? CATEGORY_APPEARANCE[transaction.category_id]
      : MOVEMENT_APPEARANCE[transaction.kind];
  return <IconTile {...appearance} />;
}
