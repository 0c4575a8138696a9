import {
  canAfford,
  getErrorMessage,
  type Product,
  type WalletFunds,
} from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useCountdown } from './useCountdown';
import { useFormatters } from './useFormatters';
import { useLocale } from './useLocale';
import { useIsOnline } from './useRuntime';
import { useAccount } from './useSession';

interface SaleRestriction {
  code:
    | 'suspended'
    | 'offline'
    | 'pin_locked'
    | 'unavailable'
    | 'insufficient_balance';
  message: string;
}

/** Returns why `product` cannot be sold now, or undefined. Unknown funds are left to the server. */
export function useSaleRestriction(
  product: Product,
  funds: WalletFunds | undefined,
  chargedMinor: number | undefined,
): SaleRestriction | undefined {
  const { t } = useTranslation();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { formatMoney } = useFormatters();
  const { business, pin_locked_until } = useAccount();
  const pinLock = useCountdown(pin_locked_until);

  if (business?.status !== 'active') {
    return { code: 'suspended', message: t('sale.form.suspended') };
  }
  if (!isOnline) {
    return { code: 'offline', message: t('sale.form.offline') };
  }
  if (pinLock.isRunning) {
    return {
      code: 'pin_locked',
      message: t('sale.form.pinLocked', { countdown: pinLock.text }),
    };
  }
  if (!product.available) {
    return {
      code: 'unavailable',
      message: getErrorMessage('unavailable', locale),
    };
  }
  if (funds && chargedMinor !== undefined && !canAfford(funds, chargedMinor)) {
    const shortfall = formatMoney(
      chargedMinor - funds.balance_minor - funds.credit_limit_minor,
    );
    return {
      code: 'insufficient_balance',
      message: t('sale.form.insufficientBalance', { shortfall }),
    };
  }
  return undefined;
}
