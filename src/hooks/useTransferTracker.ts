import {
  getTransferTracker,
  type TransferTracker,
} from '../services/network/transferTracker';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useStore } from './useStore';

export function useTransferTracker(): TransferTracker {
  return getTransferTracker(useSession(), useRuntime().isOnline);
}

/** The orders in doubt and the undismissed outcomes, of one child business or of all. */
export function useTrackedTransfers(businessId?: string) {
  const tracker = useTransferTracker();
  const isIncluded = (order: { business_id: string }) =>
    businessId === undefined || order.business_id === businessId;
  return {
    inDoubtOrders: useStore(tracker.inDoubtOrders).filter(isIncluded),
    resolutions: useStore(tracker.resolutions).filter(({ order }) =>
      isIncluded(order),
    ),
  };
}
