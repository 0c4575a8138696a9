/** The discrepancies to resolve, above the statements reconciled so far. */
import { Button } from '@mantine/core';
import { Upload } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Page } from '../../components';
import { DiscrepancyList } from './DiscrepancyList';
import { StatementList } from './StatementList';

export function ReconciliationPage() {
  const { t } = useTranslation();
  return (
    <Page
      title={t('navigation.reconciliation')}
      subtitle={t('reconciliation.subtitle')}
      actions={
        <Button
          component={Link}
          to="/reconciliation/new"
          leftSection={<Upload size={18} />}
        >
          {t('reconciliation.upload.title')}
        </Button>
      }
    >
      <DiscrepancyList />
      <StatementList />
    </Page>
  );
}
