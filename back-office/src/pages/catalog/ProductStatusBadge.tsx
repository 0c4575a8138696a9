/** Whether a product can be sold, and who decided it. */
import { Badge } from '@mantine/core';
import type { AdminProduct } from '@ramal/core/admin';
import { useTranslation } from 'react-i18next';

const STATUS_TONES = {
  available: 'success',
  alwaysOn: 'blue',
  providerDown: 'warning',
  switchedOff: 'danger',
  retired: 'neutral',
};

function getProductStatus(product: AdminProduct): keyof typeof STATUS_TONES {
  if (product.retired_at) {
    return 'retired';
  }
  if (product.availability_override !== null) {
    return product.availability_override ? 'alwaysOn' : 'switchedOff';
  }
  return product.provider_available ? 'available' : 'providerDown';
}

export function ProductStatusBadge({ product }: { product: AdminProduct }) {
  const { t } = useTranslation();
  const status = getProductStatus(product);
  return (
    <Badge color={STATUS_TONES[status]}>
      {t(`catalog.statuses.${status}`)}
    </Badge>
  );
}
