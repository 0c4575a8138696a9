/** The menu row that sets the balance below which the business is alerted. */

import { parseAmount } from '@ramal/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAccount,
  useErrorMessage,
  useFormatters,
  useIsOnline,
  useServices,
  useWallet,
} from '../../hooks';
import { cacheWallet } from '../../services/queries/wallet';
import {
  AmountField,
  AppText,
  Button,
  MenuRow,
  Notice,
  Sheet,
  useSnackbar,
} from '../common';

export function LowBalanceRow() {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const describeError = useErrorMessage();
  const showSnackbar = useSnackbar();
  const { formatMoney } = useFormatters();
  const { network, business } = useAccount();
  const thresholdMinor =
    (useWallet().data ?? business)?.low_balance_threshold_minor ?? 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [amountText, setAmountText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amount = parseAmount(amountText, network);

  const update = useMutation({
    mutationFn: (amountMinor: number) =>
      services.wallet.updateWallet({
        body: { low_balance_threshold_minor: amountMinor },
      }),
    onSuccess(wallet, amountMinor) {
      cacheWallet(queryClient, wallet);
      setIsSheetVisible(false);
      showSnackbar(
        t(
          amountMinor > 0
            ? 'profile.lowBalance.saved'
            : 'profile.lowBalance.turnedOff',
        ),
      );
    },
  });

  function openSheet() {
    update.reset();
    setAmountText(thresholdMinor > 0 ? formatMoney(thresholdMinor) : '');
    setIsSubmitted(false);
    setIsSheetVisible(true);
  }

  function submitAmount() {
    setIsSubmitted(true);
    if (amount.ok) {
      update.mutate(amount.amountMinor);
    }
  }

  return (
    <>
      <MenuRow
        icon={BatteryLow}
        label={t('profile.lowBalance.title')}
        value={
          thresholdMinor > 0
            ? formatMoney(thresholdMinor)
            : t('profile.lowBalance.off')
        }
        onPress={openSheet}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('profile.lowBalance.title')}
        dismissible={!update.isPending}
        onClose={() => setIsSheetVisible(false)}
        footer={
          <>
            <Button
              label={t('common.save')}
              loading={update.isPending}
              disabledReason={
                isOnline ? undefined : t('profile.connectionRequired')
              }
              onPress={submitAmount}
            />
            {thresholdMinor > 0 && (
              <Button
                variant="link"
                label={t('profile.lowBalance.turnOff')}
                disabled={update.isPending || !isOnline}
                onPress={() => update.mutate(0)}
              />
            )}
          </>
        }
      >
        <AppText color="muted">{t('profile.lowBalance.message')}</AppText>
        <AmountField
          label={t('profile.lowBalance.amount')}
          currency={network}
          value={amountText}
          onChangeText={setAmountText}
          onSubmitEditing={submitAmount}
          selectTextOnFocus
          error={
            isSubmitted && !amount.ok
              ? t(`common.amountErrors.${amount.error}`)
              : undefined
          }
        />
        {update.error && (
          <Notice tone="danger" message={describeError(update.error)} />
        )}
      </Sheet>
    </>
  );
}
