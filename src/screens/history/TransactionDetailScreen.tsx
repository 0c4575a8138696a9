/** One transaction: its fields, its timeline and what can be done with it. */

import { getTransactionLabel } from '@ramal/core';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState } from '../../components/app';
import {
  Button,
  IconButton,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { TransactionFields } from '../../components/history/TransactionFields';
import { TransactionHero } from '../../components/history/TransactionHero';
import { TransactionTimeline } from '../../components/history/TransactionTimeline';
import { PinCodeCards } from '../../components/sales';
import {
  useAccount,
  useLocale,
  useTransaction,
  useWatchedRecord,
} from '../../hooks';
import { useTextActions } from '../../hooks/useTextActions';
import { useTransactionActions } from '../../hooks/useTransactionActions';
import type { MainScreenProps } from '../../navigation/types';
import { hasPinCodes } from '../../services/sales/saleOrder';

export function TransactionDetailScreen({
  navigation,
  route,
}: MainScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const { business_id } = useAccount();
  const { copyText } = useTextActions();
  const locale = useLocale();
  const query = useTransaction(route.params.transactionId);
  const reference = query.data?.reference ?? undefined;
  const actions = useTransactionActions(query.data);
  useWatchedRecord(route.params.transactionId);

  return (
    <Screen
      header={
        <ScreenHeader
          title={
            query.data
              ? getTransactionLabel(query.data, locale)
              : t('history.detail.title')
          }
          subtitle={reference}
          onBack={navigation.goBack}
          right={
            reference ? (
              <IconButton
                icon={Copy}
                label={t('history.detail.copyReference')}
                onPress={() => copyText(reference)}
              />
            ) : null
          }
        />
      }
      footer={
        actions.length > 0 &&
        actions.map(action => <Button key={action.label} {...action} />)
      }
      onRefresh={query.refetch}
      testID="transaction-detail"
    >
      <OfflineBanner />
      <QueryState query={query}>
        {transaction => (
          <>
            <TransactionHero transaction={transaction} />
            {transaction.type === 'sale' &&
              hasPinCodes(transaction) &&
              transaction.business_id === business_id && (
                <PinCodeCards sale={transaction} />
              )}
            <TransactionFields transaction={transaction} />
            <TransactionTimeline transaction={transaction} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
