/** One transaction: its fields, its timeline and what can be done with it. */

import { getTransactionLabel } from '@ramal/core';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, QueryState } from '../../components/app';
import {
  IconButton,
  Screen,
  ScreenHeader,
  useSnackbar,
} from '../../components/common';
import { TransactionFields } from '../../components/history/TransactionFields';
import { TransactionHero } from '../../components/history/TransactionHero';
import { TransactionTimeline } from '../../components/history/TransactionTimeline';
import { useLocale, usePlatform, useTransaction } from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';

export function TransactionDetailScreen({
  navigation,
  route,
}: MainScreenProps<'TransactionDetail'>) {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const locale = useLocale();
  const showSnackbar = useSnackbar();
  const query = useTransaction(route.params.transactionId);
  const reference = query.data?.reference ?? undefined;

  function copyReference(text: string) {
    clipboard.copyText(text);
    showSnackbar(t('common.copied'));
  }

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
                onPress={() => copyReference(reference)}
              />
            ) : null
          }
        />
      }
      onRefresh={query.refetch}
      testID="transaction-detail"
    >
      <OfflineBanner />
      <QueryState query={query}>
        {transaction => (
          <>
            <TransactionHero transaction={transaction} />
            <TransactionFields transaction={transaction} />
            <TransactionTimeline transaction={transaction} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
