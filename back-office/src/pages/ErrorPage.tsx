/** Shown when a page throws, or when its code cannot be loaded after an upgrade. */
import { Button, Center } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components';

export function ErrorPage() {
  const { t } = useTranslation();
  return (
    <Center component="main" h="100dvh">
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('navigation.pageFailed')}
        message={t('navigation.pageFailedHint')}
        action={
          <Button onClick={() => window.location.reload()}>
            {t('navigation.reload')}
          </Button>
        }
      />
    </Center>
  );
}
