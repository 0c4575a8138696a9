/** The privacy notice, a copy of the user's data, and its deletion. */

import { DATA_EXPORT_ROW_LIMIT } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Column,
  Screen,
  ScreenHeader,
  useSnackbar,
} from '../../components/common';
import { DeletionRow, PrivacyNotice } from '../../components/profile';
import {
  useErrorMessage,
  useFormatters,
  useIsOnline,
  usePlatform,
  useServices,
} from '../../hooks';
import type { MainScreenProps } from '../../navigation/types';
import { readDataUrl } from '../../utils/readDataUrl';

export function PrivacyScreen({ navigation }: MainScreenProps<'Privacy'>) {
  const { t } = useTranslation();
  const services = useServices();
  const { share } = usePlatform();
  const isOnline = useIsOnline();
  const describeError = useErrorMessage();
  const { formatCount } = useFormatters();
  const showSnackbar = useSnackbar();
  const dataExport = useMutation({
    async mutationFn() {
      const file = await services.account.exportPersonalData();
      await share.shareFile({
        dataUrl: await readDataUrl(file, 'application/json'),
        fileName: t('privacy.exportFileName'),
      });
    },
    onError: error => showSnackbar(describeError(error), 'danger'),
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t('privacy.title')} onBack={navigation.goBack} />
      }
    >
      <AppText color="muted">{t('privacy.introduction')}</AppText>
      <PrivacyNotice />
      <Column gap="sm">
        <Button
          icon={Download}
          label={t('privacy.export')}
          loading={dataExport.isPending}
          disabledReason={
            isOnline ? undefined : t('profile.connectionRequired')
          }
          onPress={dataExport.mutate}
        />
        <AppText variant="caption" color="muted" align="center">
          {t('privacy.exportHint', {
            limit: formatCount(DATA_EXPORT_ROW_LIMIT),
          })}
        </AppText>
      </Column>
      <DeletionRow />
    </Screen>
  );
}
