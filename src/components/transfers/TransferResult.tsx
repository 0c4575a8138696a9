/** A completed transfer or reclaim, with the balances that it left. */

import type { Business, Transfer } from '@ramal/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks';
import { useTransferTracker } from '../../hooks/useTransferTracker';
import { Button, Card, DetailRow, ResultHero, Screen } from '../common';
import { BalanceChangeRows } from './BalanceChangeRows';

type TransferResultProps = { business: Business; transfer: Transfer };

export function TransferResult({ business, transfer }: TransferResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatDateTime } = useFormatters();
  const { dismissResolutions } = useTransferTracker();
  const direction = transfer.is_reclaim ? 'reclaim' : 'transfer';
  const [parentBalanceMinor, childBalanceMinor] = transfer.is_reclaim
    ? [transfer.to_balance_after_minor, transfer.from_balance_after_minor]
    : [transfer.from_balance_after_minor, transfer.to_balance_after_minor];

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        dismissResolutions(business.id),
      ),
    [business.id, dismissResolutions, navigation],
  );

  return (
    <Screen
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      testID="transfer-result"
    >
      <ResultHero
        icon={Check}
        tone="success"
        title={t(`transfers.${direction}.resultTitle`)}
        subtitle={t(`transfers.${direction}.resultSubtitle`, {
          amount: formatMoney(transfer.amount_minor),
          name: business.name,
        })}
      />
      <Card>
        <BalanceChangeRows
          parent={{
            name: business.parent_name ?? '',
            balanceMinor: parentBalanceMinor,
          }}
          child={{ name: business.name, balanceMinor: childBalanceMinor }}
        />
        <DetailRow
          label={t('transfers.date')}
          value={formatDateTime(transfer.created_at)}
        />
        {transfer.note !== '' && (
          <DetailRow label={t('network.note')} value={transfer.note} />
        )}
      </Card>
    </Screen>
  );
}
