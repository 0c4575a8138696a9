/** The menu row that changes the account's language. The app switches before the server responds. */

import {
  LANGUAGE_NAMES,
  LOCALES,
  type Account,
  type Locale,
} from '@ramal/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale, useServices } from '../../hooks';
import { ACCOUNT_QUERY_KEY } from '../../services/queries/account';
import { MenuRow, OptionSheet, useSnackbar } from '../common';

export function LanguageRow() {
  const { t } = useTranslation();
  const services = useServices();
  const queryClient = useQueryClient();
  const currentLocale = useLocale();
  const showSnackbar = useSnackbar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function cacheLocale(locale: Locale) {
    queryClient.setQueryData<Account>(
      ACCOUNT_QUERY_KEY,
      account => account && { ...account, locale },
    );
  }

  const { mutate: saveLocale } = useMutation({
    mutationFn: ({ locale }: { locale: Locale; previousLocale: Locale }) =>
      services.account.updateAccount({ body: { locale } }),
    onMutate: ({ locale }) => cacheLocale(locale),
    // Repeated because an account fetched in the meantime holds the previous locale.
    onSuccess: (_account, { locale }) => cacheLocale(locale),
    onError(_error, { previousLocale }) {
      cacheLocale(previousLocale);
      showSnackbar(
        t('profile.languageNotSaved', { lng: previousLocale }),
        'danger',
      );
    },
  });

  return (
    <>
      <MenuRow
        icon={Languages}
        label={t('profile.language')}
        value={LANGUAGE_NAMES[currentLocale]}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        title={t('profile.language')}
        options={LOCALES.map(value => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={currentLocale}
        onSelect={locale =>
          saveLocale({ locale, previousLocale: currentLocale })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
