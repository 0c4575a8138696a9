import { useTranslation } from 'react-i18next';
import { usePinLock } from './usePinLock';
import { useIsOnline } from './useRuntime';
import { useAccount } from './useSession';
import { useTrackedTransfers } from './useTransferTracker';

/** Returns why the user cannot change anything in the network now, or undefined. */
export function useActionRestriction(): string | undefined {
  const { t } = useTranslation();
  const offlineRestriction = useOfflineRestriction();
  const isSuspended = useAccount().business?.status === 'suspended';
  return isSuspended ? t('network.restrictions.suspended') : offlineRestriction;
}

/** For the actions that a suspended business keeps: cancelling and rejecting requests. */
export function useOfflineRestriction(): string | undefined {
  const { t } = useTranslation();
  return useIsOnline() ? undefined : t('network.restrictions.offline');
}

/** Returns why no balance can move to or from a child business now, or undefined. */
export function useTransferRestriction(businessId: string): string | undefined {
  const { t } = useTranslation();
  const actionRestriction = useActionRestriction();
  const pinLock = usePinLock();
  const { inDoubtOrders } = useTrackedTransfers(businessId);
  return inDoubtOrders.length > 0
    ? t('network.restrictions.inDoubt')
    : (actionRestriction ?? pinLock.reason);
}
