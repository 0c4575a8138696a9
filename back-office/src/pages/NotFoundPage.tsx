/** Shown for an address that matches no page. */
import { Button } from '@mantine/core';
import { Compass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { EmptyState, Page, Panel } from '../components';

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('navigation.notFound')}>
      <Panel>
        <EmptyState
          icon={Compass}
          title={t('navigation.notFoundHint')}
          action={
            <Button component={Link} to="/">
              {t('navigation.goToOverview')}
            </Button>
          }
        />
      </Panel>
    </Page>
  );
}
