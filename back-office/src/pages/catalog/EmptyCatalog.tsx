/** Shown in place of a list while the network has no products. */
import { Button } from '@mantine/core';
import { LayoutGrid } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState } from '../../components';

export function EmptyCatalog() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={LayoutGrid}
      title={t('catalog.emptyTitle')}
      message={t('catalog.emptyMessage')}
      action={
        <Button component={Link} to="/catalog/import" variant="outline">
          {t('catalog.import.title')}
        </Button>
      }
    />
  );
}
