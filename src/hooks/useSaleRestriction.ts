import {
  canAfford,
  getErrorMessage,
  type Product,
  type WalletFunds,
} from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from './useFormatters';
import { useLocale } from './useLocale';
import { usePinLock } from './usePinLock';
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
  const { business } = useAccount();
  const pinLock = usePinLock();

  if (business?.status !== 'active') {
    return { code: 'suspended', message: t('sale.form.suspended') };
  }
  if (!isOnline) {
    return { code: 'offline', message: t('sale.form.offline') };
  }
  if (pinLock.reason) {
    return { code: 'pin_locked', message: pinLock.reason };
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
