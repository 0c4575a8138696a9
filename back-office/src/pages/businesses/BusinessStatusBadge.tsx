/** A business's status, as a word and a colour. */
import { Badge } from '@mantine/core';
import type { BusinessStatus } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';

const STATUS_TONES: Record<BusinessStatus, Tone> = {
  pending_activation: 'warning',
  active: 'success',
  suspended: 'danger',
  removed: 'neutral',
};

export function BusinessStatusBadge({ status }: { status: BusinessStatus }) {
  const { t } = useTranslation();
  return (
    <Badge color={STATUS_TONES[status]}>
      {t(`businesses.statuses.${status}`)}
    </Badge>
  );
}
