/** Names the business to which a link limited the list, with a button that lifts the limit. */
import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { X } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { services } from '../../api';

interface BusinessFilterChipProps {
  businessId: string;
  onClear(): void;
}

export function BusinessFilterChip({
  businessId,
  onClear,
}: BusinessFilterChipProps) {
  const { t } = useTranslation();
  const { data: business } = useQuery({
    queryKey: ['businessName', businessId],
    queryFn: () =>
      services.businesses.getBusiness({ params: { id: businessId } }),
  });
  return (
    <Button
      variant="light"
      size="xs"
      radius="xl"
      w="fit-content"
      maw="100%"
      rightSection={<X size={16} aria-label={t('common.clearFilters')} />}
      onClick={onClear}
    >
      {t('common.business')}: {business?.name ?? '…'}
    </Button>
  );
}
