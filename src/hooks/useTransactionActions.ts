import { canReprintReceipt, type Transaction } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { Button } from '../components/common';
import { getRepeatSaleParams } from '../services/sales/saleOrder';
import { useNow } from './useNow';
import { useAccount } from './useSession';
import { useShareReceipt } from './useShareReceipt';

type ButtonProps = ComponentProps<typeof Button>;

/** Returns the buttons that a transaction's detail offers at this moment. */
export function useTransactionActions(
  transaction: Transaction | undefined,
): ButtonProps[] {
  const { t } = useTranslation();
  const { business_id } = useAccount();
  const navigation = useNavigation();
  const now = useNow();
  const shareReceipt = useShareReceipt();
  const actions: ButtonProps[] = [];

  if (transaction?.type === 'refund') {
    actions.push({
      variant: 'outline',
      label: t('history.detail.viewSale'),
      onPress: () =>
        navigation.navigate('TransactionDetail', {
          transactionId: transaction.txn_id,
        }),
    });
  }
  if (transaction?.type !== 'sale') {
    return actions;
  }
  if (canReprintReceipt(transaction, now)) {
    actions.push({
      icon: Share2,
      label: t('history.detail.shareReceipt'),
      onPress: () => shareReceipt(transaction),
    });
  }
  if (
    transaction.business_id === business_id &&
    transaction.status !== 'pending'
  ) {
    actions.push({
      variant: 'outline',
      label: t('history.detail.sellAgain'),
      onPress: () =>
        navigation.navigate('SaleForm', getRepeatSaleParams(transaction)),
    });
  }
  return actions;
}
