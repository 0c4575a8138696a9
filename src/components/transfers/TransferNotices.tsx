/** The transfers, reclaims and approvals that are in doubt, and then how each one ended. */

import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import {
  useTrackedTransfers,
  useTransferTracker,
} from '../../hooks/useTransferTracker';
import type { TransferOrder } from '../../services/network/transferTracker';
import { Notice } from '../common';

type TransferNoticesProps = {
  /** Defaults to every business. */
  businessId?: string;
};

export function TransferNotices({ businessId }: TransferNoticesProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { dismissResolutions } = useTransferTracker();
  const { inDoubtOrders, resolutions } = useTrackedTransfers(businessId);

  function describeOrder(order: TransferOrder): string {
    return t(`transfers.orders.${order.kind}`, {
      amount: formatMoney(order.amount_minor),
      name: order.business_name,
    });
  }

  return (
    <>
      {inDoubtOrders.map(order => (
        <Notice
          key={order.client_request_id}
          tone="warning"
          icon={Clock}
          title={describeOrder(order)}
          message={t('transfers.inDoubt')}
        />
      ))}
      {resolutions.map(({ order, result }) => (
        <Notice
          key={order.client_request_id}
          tone={result ? 'success' : 'danger'}
          title={describeOrder(order)}
          message={t(result ? 'transfers.completed' : 'transfers.voided')}
          action={{
            label: t('transfers.dismiss'),
            onPress: () => dismissResolutions(order.business_id),
          }}
        />
      ))}
    </>
  );
}
