/** Downloads the filtered transactions as .xlsx and opens the share sheet with the file. */

import { XLSX_CONTENT_TYPE, type TransactionFilters } from '@ramal/core';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import {
  useErrorMessage,
  useIsOnline,
  useLocale,
  usePlatform,
  useServices,
} from '../../hooks';
import { readDataUrl } from '../../utils/readDataUrl';
import { IconButton, useSnackbar } from '../common';

type ExportButtonProps = { filters: TransactionFilters; today: string };

export function ExportButton({ filters, today }: ExportButtonProps) {
  const { t } = useTranslation();
  const { share } = usePlatform();
  const services = useServices();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const describeError = useErrorMessage();
  const { from, to = today } = filters;
  const days = from && from !== to ? `${from}_${to}` : to;

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const file = await services.transactions.exportTransactions({
        query: { ...filters, locale },
      });
      await share.shareFile({
        dataUrl: await readDataUrl(file, XLSX_CONTENT_TYPE),
        fileName: t('history.exportFileName', { days }),
      });
    },
    onError: error => showSnackbar(describeError(error), 'danger'),
  });

  return (
    <IconButton
      icon={Download}
      label={t('history.export')}
      loading={isPending}
      onPress={() =>
        isOnline ? mutate() : showSnackbar(t('history.exportOffline'))
      }
    />
  );
}
