/** The menu row that signs out, with its confirmation. */

import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../hooks';
import { useTrackedSales } from '../../hooks/useSaleTracker';
import { useTrackedTransfers } from '../../hooks/useTransferTracker';
import { isSettled } from '../../services/sales/saleOrder';
import { ConfirmSheet, MenuRow, Notice } from '../common';

export function SignOutRow() {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasUnsettledSale = useTrackedSales().some(
    ({ attempt }) => !isSettled(attempt),
  );
  const hasTransferInDoubt = useTrackedTransfers().inDoubtOrders.length > 0;
  return (
    <>
      <MenuRow
        icon={LogOut}
        label={t('profile.signOut')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('profile.signOutTitle')}
        message={t('profile.signOutMessage')}
        confirmLabel={t('profile.signOut')}
        onConfirm={() => sessionManager.signOut()}
        onClose={() => setIsSheetVisible(false)}
      >
        {(hasUnsettledSale || hasTransferInDoubt) && (
          <Notice
            tone="warning"
            message={t(
              hasUnsettledSale
                ? 'profile.signOutSaleWarning'
                : 'profile.signOutTransferWarning',
            )}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
