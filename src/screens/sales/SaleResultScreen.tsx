/** The result of a sale. A pending one turns into its outcome in place. */

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components/common';
import { SaleOutcome } from '../../components/sales';
import { useWatchedRecord } from '../../hooks';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useSaleTracker, useTrackedSales } from '../../hooks/useSaleTracker';
import type { MainScreenProps } from '../../navigation/types';
import {
  getRepeatSaleParams,
  isFailed,
  isRecordedSale,
} from '../../services/sales/saleOrder';

export function SaleResultScreen({
  navigation,
  route,
}: MainScreenProps<'SaleResult'>) {
  const { t } = useTranslation();
  const { clientRequestId } = route.params;
  const tracker = useSaleTracker();
  const isVisible = useIsScreenVisible();
  const attempt = useTrackedSales().find(
    sale => sale.attempt.client_request_id === clientRequestId,
  )?.attempt;
  useWatchedRecord(attempt && isRecordedSale(attempt) ? attempt.id : undefined);

  useEffect(
    () => tracker.watchSale(clientRequestId),
    [clientRequestId, tracker],
  );

  useEffect(() => {
    if (isVisible && attempt) {
      tracker.markOutcomeSeen(attempt.client_request_id);
    }
  }, [attempt, isVisible, tracker]);

  return (
    <Screen
      testID="sale-result"
      footer={
        <>
          <Button
            label={t('sale.result.newSale')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Sell' })}
          />
          <Button
            variant="outline"
            label={t('app.tabs.Home')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </>
      }
    >
      {attempt && <SaleOutcome attempt={attempt} />}
      {attempt && isFailed(attempt) && (
        <Button
          variant="link"
          icon={RotateCcw}
          label={t('common.retry')}
          onPress={() =>
            navigation.replace('SaleForm', getRepeatSaleParams(attempt))
          }
        />
      )}
    </Screen>
  );
}
