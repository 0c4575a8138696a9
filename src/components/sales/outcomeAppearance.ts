import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { TileAppearance } from '../../config/categories';
import type { SaleAttempt } from '../../services/sales/saleOrder';

export const OUTCOME_APPEARANCE: Record<SaleAttempt['status'], TileAppearance> =
  {
    in_doubt: { icon: Clock, tone: 'warning' },
    pending: { icon: Clock, tone: 'warning' },
    succeeded: { icon: Check, tone: 'success' },
    refunded: { icon: X, tone: 'danger' },
    voided: { icon: X, tone: 'danger' },
  };
