import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import type { Detail } from '../../components';
import { useFormatters } from '../../hooks';

/** Returns a function that loads a business's current balance and describes a change to it. */
export function useBalancePreview() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return async (businessId: string, changeMinor: number) => {
    const business = await services.businesses.getBusiness({
      params: { id: businessId },
    });
    const balanceAfterMinor = business.balance_minor + changeMinor;
    const details: Detail[] = [
      {
        label: t('businesses.balanceNow'),
        value: formatMoney(business.balance_minor),
      },
      {
        label: t('common.amount'),
        value: formatMoney(changeMinor, { showSign: true }),
        tone: changeMinor > 0 ? 'success' : 'danger',
        emphasized: true,
      },
      {
        label: t('businesses.balanceAfter'),
        value: formatMoney(balanceAfterMinor),
        emphasized: true,
      },
    ];
    return { business, balanceAfterMinor, details };
  };
}
