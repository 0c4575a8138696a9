/** A sale's status as a word on its colour. */

import { getSaleStatusLabel, type SaleStatus } from '@ramal/core';
import type { Tone } from '../../config/theme';
import { useLocale } from '../../hooks';
import { Badge } from '../common';

type SaleStatusBadgeProps = { status: SaleStatus; testID?: string };

const STATUS_TONES: Record<SaleStatus, Tone> = {
  pending: 'warning',
  succeeded: 'success',
  refunded: 'neutral',
};

export function SaleStatusBadge({ status, testID }: SaleStatusBadgeProps) {
  const label = getSaleStatusLabel(status, useLocale());
  return <Badge label={label} tone={STATUS_TONES[status]} testID={testID} />;
}
