/** Renders a query's data, or its loading or error state. */
import { Button, Skeleton, Stack } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../hooks';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

const SKELETON_ROWS = Array.from({ length: 6 }, (_, index) => (
  <Skeleton key={index} height={32} radius="sm" />
));

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

export function QueryState<Data>({
  query,
  skeleton = SKELETON_ROWS,
  children,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (query.data !== undefined) {
    return (
      <>
        {query.isError && (
          <Notice tone="warning">{t('common.refreshFailed')}</Notice>
        )}
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    return (
      <div role="alert">
        <EmptyState
          icon={CloudOff}
          tone="danger"
          title={t('common.loadFailed')}
          message={getErrorMessage(query.error)}
          action={
            <Button variant="outline" onClick={() => query.refetch()}>
              {t('common.retry')}
            </Button>
          }
        />
      </div>
    );
  }
  return (
    <Stack role="status" aria-label={t('common.loading')} gap="sm">
      {skeleton}
    </Stack>
  );
}
