/** The empty state of a product search. */

import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common';

type NoMatchingProductsProps = { onClearSearch: () => void };

export function NoMatchingProducts({ onClearSearch }: NoMatchingProductsProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('catalog.noMatchTitle')}
      message={t('catalog.noMatchMessage')}
      action={{ label: t('catalog.showAll'), onPress: onClearSearch }}
    />
  );
}
