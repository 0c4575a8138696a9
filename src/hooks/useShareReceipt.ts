import type { Sale } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { formatReceipt } from '../utils/receipt';
import { useLocale } from './useLocale';
import { useAccount } from './useSession';
import { useTextActions } from './useTextActions';

/** Returns a function that opens the share sheet with a succeeded sale's receipt. */
export function useShareReceipt(): (sale: Sale) => void {
  const { t } = useTranslation();
  const locale = useLocale();
  const { business, network } = useAccount();
  const { shareText } = useTextActions();
  return sale => {
    const shop = business?.id === sale.business_id ? business : null;
    shareText(formatReceipt(sale, { shop, network, locale, t }));
  };
}
