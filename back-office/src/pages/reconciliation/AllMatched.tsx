/** Shown in place of the findings when a statement has none. */
import { CircleCheck } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';

export function AllMatched() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('reconciliation.allMatched')}
      message={t('reconciliation.allMatchedMessage')}
    />
  );
}
