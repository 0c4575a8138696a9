/** The menu row that requests data deletion, with a sheet that names the consequences. */

import { ERASURE_DELAY_DAYS } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useFormatters,
  useIsOnline,
  useRuntime,
  useWallet,
} from '../../hooks';
import { ConfirmSheet, MenuRow, Notice } from '../common';

export function DeletionRow() {
  const { t } = useTranslation();
  const { sessionManager } = useRuntime();
  const isOnline = useIsOnline();
  const describeError = useErrorMessage();
  const { formatMoney } = useFormatters();
  const balanceMinor = useWallet().data?.balance_minor ?? 0;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: () => sessionManager.requestDeletion(),
  });

  return (
    <>
      <MenuRow
        destructive
        icon={Trash2}
        label={t('privacy.deletion.request')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        destructive
        visible={isSheetVisible}
        title={t('privacy.deletion.title')}
        message={t('privacy.deletion.message', { days: ERASURE_DELAY_DAYS })}
        confirmLabel={t('privacy.deletion.confirm')}
        loading={deletion.isPending}
        error={deletion.error ? describeError(deletion.error) : undefined}
        disabledReason={isOnline ? undefined : t('profile.connectionRequired')}
        onConfirm={deletion.mutate}
        onClose={() => setIsSheetVisible(false)}
        onHidden={deletion.reset}
      >
        {balanceMinor !== 0 && (
          <Notice
            tone="warning"
            message={t(
              balanceMinor > 0
                ? 'privacy.deletion.balanceWarning'
                : 'privacy.deletion.debtWarning',
              {
                amount: formatMoney(Math.abs(balanceMinor)),
              },
            )}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
