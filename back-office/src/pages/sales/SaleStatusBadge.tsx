/** A sale's status, as a word on its tone. */
import { Badge } from '@mantine/core';
import { getSaleStatusLabel, type SaleStatus } from '@ramal/core';
import { useLocale } from '../../hooks';

const STATUS_TONES = {
  succeeded: 'success',
  pending: 'warning',
  refunded: 'neutral',
};

export function SaleStatusBadge({ status }: { status: SaleStatus }) {
  const locale = useLocale();
  return (
    <Badge color={STATUS_TONES[status]}>
      {getSaleStatusLabel(status, locale)}
    </Badge>
  );
}
