/** Renders a query's data or, while it has none, its loading, offline or error state. */

import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage, useIsOnline } from '../../hooks';
import { EmptyState, ErrorState, SkeletonRows } from '../common';

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** A placeholder shaped like the content. Defaults to list rows. */
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

export function QueryState<Data>({
  query: { data, error, refetch },
  skeleton = <SkeletonRows />,
  children: renderData,
}: QueryStateProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const describeError = useErrorMessage();

  if (data !== undefined) {
    return renderData(data);
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('app.notSavedTitle')}
        message={t('app.notSavedMessage')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return error ? (
    <ErrorState message={describeError(error)} onRetry={refetch} />
  ) : (
    skeleton
  );
}
