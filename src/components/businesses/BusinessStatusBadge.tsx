/** A business's status as a word and a colour. */

import type { BusinessStatus } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../config/theme';
import { Badge } from '../common';

type BusinessStatusBadgeProps = { status: BusinessStatus };

const STATUS_TONES: Record<BusinessStatus, Tone> = {
  pending_activation: 'warning',
  active: 'success',
  suspended: 'danger',
  removed: 'neutral',
};

export function BusinessStatusBadge({ status }: BusinessStatusBadgeProps) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={STATUS_TONES[status]}
      label={t(`businesses.statuses.${status}`)}
    />
  );
}
