import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../utils/formatters';
import { useLocale } from './useLocale';
import { useAccount } from './useSession';

/** Formatters for the network's currency and time zone, in the user's language. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { network } = useAccount();
  const locale = useLocale();
  return useMemo(
    () => createFormatters(network, locale, t),
    [network, locale, t],
  );
}
