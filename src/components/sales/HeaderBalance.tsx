/** The balance at the end of a selling screen's header. */

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_SCALE } from '../../config/theme';
import { useFormatters, useWallet } from '../../hooks';
import { Stat } from '../common';

export const HeaderBalance = memo(function MemoizedHeaderBalance() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const wallet = useWallet().data;
  return wallet ? (
    <Stat
      align="right"
      label={t('common.balance')}
      value={formatMoney(wallet.balance_minor)}
      maxFontSizeMultiplier={MAX_TITLE_SCALE}
      testID="header-balance"
    />
  ) : null;
});
