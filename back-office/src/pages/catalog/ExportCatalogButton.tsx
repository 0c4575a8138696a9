/** Downloads the catalog as a spreadsheet in the admin's language. */
import { useTranslation } from 'react-i18next';
import { services } from '../../api';
import { DownloadButton } from '../../components';
import { useLocale } from '../../hooks';

export function ExportCatalogButton({ label }: { label: string }) {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <DownloadButton
      fileName={t('catalog.exportFileName')}
      fetchFile={() =>
        services.catalogFiles.exportCatalog({ query: { locale } })
      }
    >
      {label}
    </DownloadButton>
  );
}
